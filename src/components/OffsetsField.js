import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../domain/limits.js';
import { withOffset, withTypedOffset } from '../domain/offsets.js';
import { makeStyles, SPACE } from '../theme/index.js';
import Chip from './Chip.js';
import Field from './Field.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

const PRESETS = [0, 1, 3, 7, 14, 30, 90, 180];

/** Chips for the days before a date on which to remind. `value` is an array of whole days. */
export default function OffsetsField({ label, value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState();
  const shown = [...new Set([...PRESETS, ...value])].sort((a, b) => a - b);

  function apply(result) {
    setProblem(result.problem);
    if (result.offsets) onChange(result.offsets);
  }

  const toggle = (offset) =>
    apply(
      value.includes(offset) ? { offsets: value.filter((o) => o !== offset) } : withOffset(value, offset),
    );

  function addTyped() {
    if (!typed?.trim()) return;
    const result = withTypedOffset(value, typed);
    apply(result);
    if (result.offsets) setTyped(null);
  }

  return (
    <Field
      label={label}
      error={problem ? t(`form.problems.reminderOffsets.${problem}`, LIMITS) : error}
      hint={value.length > 0 ? t('form.offsets.hint', { max: LIMITS.offsets }) : t('form.offsets.none')}
    >
      <View style={styles.chips}>
        {shown.map((offset) => (
          <Chip
            key={offset}
            label={offset === 0 ? t('form.offsets.onTheDay') : t('form.offsets.days', { count: offset })}
            selected={value.includes(offset)}
            onPress={() => toggle(offset)}
          />
        ))}
        {typed === null && <Chip icon="add" label={t('form.offsets.other')} onPress={() => setTyped('')} />}
      </View>
      {typed !== null && (
        <TextField
          label={t('form.offsets.otherLabel')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={addTyped}
          onBlur={addTyped}
          inputMode="numeric"
          autoFocus
          right={<IconButton icon="checkmark" label={t('form.offsets.add')} onPress={addTyped} />}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
}));
