import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import DialogFrame from './DialogFrame.js';

/** Holds one of iOS's pickers, drawn by `picker(value, setValue)`. Nothing counts until Done. */
export default function PickerDialog({ title, initial, picker, close }) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initial);
  const footer = (
    <>
      <Button label={t('common.done')} onPress={() => close(value)} />
      <Button kind="plain" label={t('common.cancel')} onPress={() => close()} />
    </>
  );
  return (
    <DialogFrame title={title} footer={footer}>
      {picker(value, setValue)}
    </DialogFrame>
  );
}
