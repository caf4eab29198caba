import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { selectUnsent } from '../../redux/selectors.js';
import { deleteAccount, signOut, syncNow } from '../../redux/sessionActions.js';
import { SPACE, useTheme } from '../../theme/index.js';
import Card from '../Card.js';
import { confirm, present } from '../dialogs.js';
import Row from '../Row.js';
import DeleteAccountDialog from './DeleteAccountDialog.js';

export default function AccountSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const colors = useTheme();
  const store = useStore();
  const [leaving, setLeaving] = useState(false);

  async function askToSignOut() {
    setLeaving(true);
    await dispatch(syncNow());
    const count = selectUnsent(store.getState());
    const agreed = await confirm({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      danger: count > 0,
    });
    if (agreed) await dispatch(signOut());
    setLeaving(false);
  }

  async function askToDelete() {
    if (!(await present(DeleteAccountDialog))) return;
    setLeaving(true);
    await dispatch(deleteAccount());
    setLeaving(false);
  }

  return (
    <Card padded={false}>
      <Row
        icon="log-out-outline"
        title={t('settings.signOut.label')}
        disabled={leaving}
        onPress={askToSignOut}
      />
      <Row
        danger
        icon="trash-outline"
        title={t('settings.deleteAccount.label')}
        disabled={leaving}
        onPress={askToDelete}
      />
      {leaving && (
        <ActivityIndicator
          color={colors.brand}
          aria-label={t('common.loading')}
          style={{ padding: SPACE.sm }}
        />
      )}
    </Card>
  );
}
