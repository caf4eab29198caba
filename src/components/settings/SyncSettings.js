import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { formatMoment } from '../../i18n/format.js';
import { selectLastSyncedAt, selectRefused, selectUnsent } from '../../redux/selectors.js';
import { syncNow } from '../../redux/sessionActions.js';
import { showToast } from '../../redux/slices/toastSlice.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Row from '../Row.js';

export default function SyncSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const unsent = useSelector(selectUnsent);
  const refused = useSelector(selectRefused).length;
  const [syncing, setSyncing] = useState(false);

  async function sync() {
    setSyncing(true);
    const finished = await dispatch(syncNow());
    setSyncing(false);
    dispatch(showToast(t(finished ? 'settings.sync.done' : 'settings.sync.failed')));
  }

  const subtitle = [
    lastSyncedAt ? formatMoment(lastSyncedAt) : t('settings.sync.never'),
    unsent > 0 && t('sync.waiting', { count: unsent }),
  ];
  return (
    <Card padded={false}>
      <Row
        icon={unsent > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
        title={t('settings.sync.last')}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        right={<Button kind="plain" label={t('settings.sync.now')} busy={syncing} onPress={sync} />}
      />
      <Row
        icon="phone-portrait-outline"
        title={t('settings.devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
      {refused > 0 && (
        <Row
          icon="alert-circle-outline"
          title={t('settings.refused.title')}
          bubble={refused}
          onPress={() => navigation.navigate('Refused')}
        />
      )}
    </Card>
  );
}
