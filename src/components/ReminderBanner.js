import { useTranslation } from 'react-i18next';
import Banner from './Banner.js';
import { useReminderControls } from './useReminderControls.js';

export default function ReminderBanner() {
  const { t } = useTranslation();
  const { plan, permission, fix } = useReminderControls();
  const isOff = permission && permission !== 'granted';
  const problem = isOff ? permission : plan.failures > 0 && 'failed';
  if (!problem) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message={t(`reminders.banner.${problem}`)}
      actionLabel={t(`reminders.fix.${problem}`)}
      onAction={fix}
    />
  );
}
