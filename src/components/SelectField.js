import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { useTheme } from '../theme/index.js';
import Field from './Field.js';
import { useInputStyles } from './inputStyles.js';

// iOS draws the picker as a wheel, which is otherwise 216 points tall.
const WHEEL = { height: 110, fontSize: 16 };

export default function SelectField({ label, value, options, onChange, error, hint }) {
  const styles = useInputStyles();
  const colors = useTheme();
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.box, styles.withArrow]}>
        <Picker
          aria-label={label}
          selectedValue={value}
          // By position, because a browser turns every value into text.
          onValueChange={(_, index) => onChange(options[index].value)}
          dropdownIconColor={colors.muted}
          itemStyle={{ ...WHEEL, color: colors.text }}
          style={styles.input}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}
