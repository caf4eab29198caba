import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectReadOnly, selectRefused, selectUnsent } from '../redux/selectors.js';
import { signIn } from '../redux/sessionActions.js';
import { useSyncStatus } from '../redux/syncStatus.js';
import { SPACE } from '../theme/index.js';
import Banner from './Banner.js';

/** Says that the device is read-only, or, unless `quiet`, that it is not syncing or holds refused items. */
function SyncBanner({ quiet }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const readOnly = useSelector(selectReadOnly);
  const count = useSelector(selectUnsent);
  const refused = useSelector(selectRefused).length;
  const { offline, failed } = useSyncStatus();

  if (readOnly) {
    return (
      <Banner
        icon="lock-closed-outline"
        message={[t(`sync.${readOnly}`), count > 0 && t('sync.unsent', { count })].filter(Boolean).join(' ')}
        actionLabel={t('sync.signInAgain')}
        // Signing in closes every screen, and with it whatever a form holds.
        onAction={quiet ? undefined : () => dispatch(signIn())}
        style={styles.banner}
      />
    );
  }
  if (quiet) return null;
  if (offline || failed) {
    const parts = [t(offline ? 'sync.offline' : 'sync.failed'), count > 0 && t('sync.waiting', { count })];
    return (
      <Banner
        icon="cloud-offline-outline"
        message={parts.filter(Boolean).join(' · ')}
        style={styles.banner}
      />
    );
  }
  // A refused item is in no list and has no reminders, and its message may have come with nobody looking.
  if (refused === 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message={t('sync.refusedItems', { count: refused })}
      actionLabel={t('sync.review')}
      onAction={() => navigation.navigate('Refused')}
      style={styles.banner}
    />
  );
}

export default memo(SyncBanner);

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm } });
