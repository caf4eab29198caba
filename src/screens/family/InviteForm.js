import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { sendInvite } from '../../api/family.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import TextField from '../../components/TextField.js';
import { explainFailure } from '../../redux/explainFailure.js';
import { showToast } from '../../redux/slices/toastSlice.js';
import { useFamilyChange } from '../../redux/useFamily.js';

export default function InviteForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [email, setEmail] = useState('');
  const change = useFamilyChange();

  function type(text) {
    setEmail(text);
    if (change.isError) change.reset();
  }

  function invite() {
    if (change.isPending) return;
    change.mutate(() => sendInvite(email.trim()), {
      onSuccess(sent) {
        setEmail('');
        dispatch(showToast(t('paid.family.invited', { email: sent.email })));
      },
    });
  }

  return (
    <Card>
      <TextField
        label={t('paid.family.email')}
        hint={t('paid.family.emailHint')}
        error={change.error ? explainFailure(change.error) : undefined}
        value={email}
        onChangeText={type}
        onSubmitEditing={invite}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t('paid.family.invite')}
        icon="person-add-outline"
        busy={change.isPending}
        onPress={invite}
      />
    </Card>
  );
}
