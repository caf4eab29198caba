import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SelectField from '../../components/SelectField.js';
import TextField from '../../components/TextField.js';
import { SPACE } from '../../theme/index.js';
import { useLargeText } from '../../utils/useLargeText.js';

const UNITS = ['pcs', 'packs', 'g', 'kg', 'ml', 'l', 'oz', 'lb', 'tablets', 'capsules'];
// Stored units are trimmed, so none can equal this.
const OWN_UNIT = ' own';

/** The quantity, and a unit from the list or of the person's own. */
export default function AmountFields({ form }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const [typesUnit, setTypesUnit] = useState(false);
  const { unit } = form.draft;
  const units = new Set(['', ...UNITS, ...form.labels.units, typesUnit ? '' : unit]);
  const options = [
    ...[...units].map((value) => ({ value, label: value || t('form.units.none') })),
    { value: OWN_UNIT, label: t('form.units.other') },
  ];

  function choose(value) {
    setTypesUnit(value === OWN_UNIT);
    form.change({ unit: value === OWN_UNIT ? '' : value });
  }

  return (
    <>
      <View style={[styles.pair, !stacked && styles.sideBySide]}>
        <View style={!stacked && styles.half}>
          <TextField {...form.textField('quantity')} inputMode="decimal" selectTextOnFocus />
        </View>
        <View style={!stacked && styles.half}>
          <SelectField
            label={t('form.fields.unit')}
            value={typesUnit ? OWN_UNIT : unit}
            options={options}
            onChange={choose}
          />
        </View>
      </View>
      {typesUnit && (
        <TextField
          {...form.textField('unit')}
          label={t('form.units.own')}
          placeholder={t('form.placeholders.unit')}
          autoCapitalize="none"
          autoFocus
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACE.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, minWidth: 0 },
});
