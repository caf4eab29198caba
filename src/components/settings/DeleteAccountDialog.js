import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { explainFailure } from '../../redux/explainFailure.js';
import { deleteAccount } from '../../redux/sessionActions.js';
import Button from '../Button.js';
import DialogFrame from '../DialogFrame.js';
import TextField from '../TextField.js';

export default function DeleteAccountDialog({ title, close }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({ mutationFn: () => dispatch(deleteAccount()).then(close) });
  const word = t('settings.deleteAccount.word');

  const footer = (
    <>
      <Button
        kind="danger"
        label={t('settings.deleteAccount.label')}
        disabled={typed.trim().toUpperCase() !== word}
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button kind="plain" label={t('common.cancel')} disabled={deletion.isPending} onPress={() => close()} />
    </>
  );
  return (
    <DialogFrame title={title} message={t('settings.deleteAccount.message')} footer={footer}>
      <TextField
        label={t('settings.deleteAccount.prompt', { word })}
        error={deletion.error && explainFailure(deletion.error)}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </DialogFrame>
  );
}
