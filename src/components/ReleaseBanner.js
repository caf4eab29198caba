import { useTranslation } from 'react-i18next';
import { createSignal, useSignal } from '../utils/signal.js';
import Banner from './Banner.js';

/** Holds the function that switches to a downloaded release, once there is one. */
export const waitingRelease = createSignal(null);

export default function ReleaseBanner() {
  const { t } = useTranslation();
  const switchToRelease = useSignal(waitingRelease);
  if (!switchToRelease) return null;
  return (
    <Banner
      icon="sparkles-outline"
      tone="brand"
      message={t('home.release')}
      actionLabel={t('home.update')}
      onAction={() => switchToRelease()}
    />
  );
}
