import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import DialogFrame from './DialogFrame.js';
import TextField from './TextField.js';

/** Asks for one number. `read(text)` gives the `{ value }` to close with, or an `{ error }` to show. */
export default function NumberDialog({ title, confirmLabel, initial = '', read, close, ...input }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [error, setError] = useState();

  function type(typed) {
    setText(typed);
    setError(undefined);
  }

  function confirm() {
    const result = read(text);
    if (result.error) setError(result.error);
    else close(result.value);
  }

  const footer = (
    <>
      <Button label={confirmLabel} onPress={confirm} />
      <Button kind="plain" label={t('common.cancel')} onPress={() => close()} />
    </>
  );
  return (
    <DialogFrame title={title} footer={footer}>
      <TextField
        value={text}
        error={error}
        onChangeText={type}
        onSubmitEditing={confirm}
        selectTextOnFocus
        autoFocus
        {...input}
      />
    </DialogFrame>
  );
}
