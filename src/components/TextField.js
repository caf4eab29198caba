import { useContext, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../theme/index.js';
import Field from './Field.js';
import { FocusedFieldContext } from './FieldScrollView.js';
import { useInputStyles } from './inputStyles.js';

export default function TextField({ label, error, hint, right, style, ...props }) {
  const styles = useInputStyles();
  const colors = useTheme();
  const field = useRef();
  const follow = useContext(FocusedFieldContext);
  return (
    <Field ref={field} label={label} error={error} hint={hint}>
      <View style={[styles.box, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onFocus={() => follow(field, true)}
          onBlur={() => follow(field, false)}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {right}
      </View>
    </Field>
  );
}
