import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { selectUnsent } from '../../redux/selectors.js';
import { signOut, syncNow } from '../../redux/sessionActions.js';
import { selectWaitingPhotos } from '../../redux/slices/photosSlice.js';
import { useTheme } from '../../theme/index.js';
import Card from '../Card.js';
import { confirm, present } from '../dialogs.js';
import Row from '../Row.js';
import DeleteAccountDialog from './DeleteAccountDialog.js';

export default function AccountSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const colors = useTheme();
  const store = useStore();
  const [busy, setBusy] = useState(false);

  async function showBusyDuring(action) {
    setBusy(true);
    await dispatch(action);
    setBusy(false);
  }

  async function askToSignOut() {
    await showBusyDuring(syncNow());
    const state = store.getState();
    const count = selectUnsent(state) + Object.keys(selectWaitingPhotos(state)).length;
    const agreed = await confirm({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      danger: count > 0,
    });
    if (agreed) await showBusyDuring(signOut());
  }

  return (
    <Card padded={false}>
      <Row
        acts
        icon="log-out-outline"
        title={t('settings.signOut.label')}
        right={busy && <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />}
        disabled={busy}
        onPress={askToSignOut}
      />
      <Row
        danger
        icon="trash-outline"
        title={t('settings.deleteAccount.label')}
        disabled={busy}
        onPress={() => present(DeleteAccountDialog, { title: t('settings.deleteAccount.title') })}
      />
    </Card>
  );
}
