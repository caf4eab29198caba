import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';
import Chip from './Chip.js';
import Field from './Field.js';

export default function Choice({ label, value, options, onChange, error, hint }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
