import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import { askBeforePageCloses } from '../../services/pageClosing';
import { BAR_TEXT_SCALE } from '../../utils/useLargeText.js';
import { askToDiscard } from './askToDiscard.js';

// Most saves are over sooner, and a spinner would only flicker.
const SPINNER_AFTER_MS = 200;

/**
 * A screen with Save, which asks before a changed form is left.
 * `onSave(fields)` resolves to whether they were saved, and then `onSaved()` leaves.
 */
export default function FormScreen({ form, changed, onSave, onSaved, ...screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const stage = useRef('editing');

  const unsaved = changed || form.touched.length > 0;
  useEffect(() => (unsaved ? askBeforePageCloses() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    const leave = stage.current === 'saved' || (await askToDiscard());
    if (leave) navigation.dispatch(data.action);
  });

  async function save() {
    const fields = stage.current === 'editing' && form.validate();
    if (!fields) return;
    Keyboard.dismiss();
    stage.current = 'saving';
    const slow = setTimeout(() => setBusy(true), SPINNER_AFTER_MS);
    const saved = await onSave(fields);
    clearTimeout(slow);
    stage.current = saved ? 'saved' : 'editing';
    if (saved) onSaved();
    else setBusy(false);
  }

  const footer = (
    <>
      {form.faulty.length > 0 && (
        <AppText variant="label" tone="expired" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {t('form.check', { fields: form.faulty.map((name) => t(`form.fields.${name}`)).join(', ') })}
        </AppText>
      )}
      <Button label={t('common.save')} onPress={save} busy={busy} />
    </>
  );
  return <Screen {...screen} footer={footer} />;
}
