import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import DialogFrame from '../DialogFrame.js';
import TextField from '../TextField.js';

export default function DeleteAccountDialog({ close }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const word = t('settings.deleteAccount.word');

  const footer = (
    <>
      <Button
        kind="danger"
        label={t('settings.deleteAccount.label')}
        disabled={typed.trim().toUpperCase() !== word}
        onPress={() => close(true)}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={() => close()} />
    </>
  );
  return (
    <DialogFrame
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      footer={footer}
    >
      <TextField
        label={t('settings.deleteAccount.prompt', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </DialogFrame>
  );
}
