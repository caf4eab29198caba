import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../domain/limits.js';
import { withOffset, withTypedOffset } from '../domain/offsets.js';
import { SPACE } from '../theme/index.js';
import Chip from './Chip.js';
import { present } from './dialogs.js';
import Field from './Field.js';
import NumberDialog from './NumberDialog.js';

const PRESETS = [0, 1, 3, 7, 14, 30, 90, 180];

/** Chips for the days before a date on which to remind. `value` is an array of whole days. */
export default function OffsetsField({ label, value, onChange, error, hint }) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState();
  const shown = [...new Set([...PRESETS, ...value])].sort((a, b) => a - b);
  const worded = ({ offsets, problem }) => ({
    value: offsets,
    error: problem && t(`form.problems.reminderOffsets.${problem}`, LIMITS),
  });

  function apply(result) {
    setRefusal(result.error);
    if (result.value) onChange(result.value);
  }

  const toggle = (offset) =>
    apply(
      value.includes(offset)
        ? { value: value.filter((other) => other !== offset) }
        : worded(withOffset(value, offset)),
    );

  async function addOther() {
    const offsets = await present(NumberDialog, {
      title: t('form.offsets.otherTitle'),
      label: t('form.offsets.otherLabel'),
      confirmLabel: t('form.offsets.add'),
      inputMode: 'numeric',
      read: (text) => worded(withTypedOffset(value, text)),
    });
    apply({ value: offsets });
  }

  return (
    <Field
      label={label}
      error={refusal ?? error}
      hint={value.length > 0 ? (hint ?? t('form.offsets.hint', LIMITS)) : t('form.offsets.none')}
    >
      <View role="group" aria-label={label} style={styles.chips}>
        {shown.map((offset) => (
          <Chip
            key={offset}
            label={t('form.offsets.days', { count: offset })}
            selected={value.includes(offset)}
            onPress={() => toggle(offset)}
          />
        ))}
        <Chip icon="add" label={t('form.offsets.other')} onPress={addOther} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
