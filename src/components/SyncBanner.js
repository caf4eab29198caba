import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectReadOnly, selectUnsent } from '../redux/selectors.js';
import { signIn } from '../redux/sessionActions.js';
import { useSyncStatus } from '../redux/syncStatus.js';
import { SPACE } from '../theme/index.js';
import Banner from './Banner.js';

/** Says that the device is read-only, or, unless `quiet`, that it is not syncing. */
export default function SyncBanner({ quiet }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const count = useSelector(selectUnsent);
  const { offline, failed } = useSyncStatus();

  if (readOnly) {
    return (
      <Banner
        icon="lock-closed-outline"
        tone="expired"
        message={[t(`sync.${readOnly}`), count > 0 && t('sync.unsent', { count })].filter(Boolean).join(' ')}
        actionLabel={t('sync.signInAgain')}
        onAction={() => dispatch(signIn())}
        style={styles.banner}
      />
    );
  }
  if (quiet || !(offline || failed)) return null;
  const parts = [t(offline ? 'sync.offline' : 'sync.failed'), count > 0 && t('sync.waiting', { count })];
  return (
    <Banner icon="cloud-offline-outline" message={parts.filter(Boolean).join(' · ')} style={styles.banner} />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm } });
