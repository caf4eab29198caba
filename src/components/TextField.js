import { TextInput, View } from 'react-native';
import { useTheme } from '../theme/index.js';
import Field from './Field.js';
import { useInputStyles } from './inputStyles.js';

export default function TextField({ label, error, hint, right, style, ...props }) {
  const styles = useInputStyles();
  const colors = useTheme();
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.box, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {right}
      </View>
    </Field>
  );
}
