import { useContext, useRef, useState } from 'react';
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
  const [focused, setFocused] = useState(false);

  function changeFocus(gained) {
    setFocused(gained);
    follow(field, gained);
  }

  return (
    <Field ref={field} label={label} error={error} hint={hint}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, styles.noRing, props.multiline && styles.multiline, style]}
          {...props}
        />
        {right}
      </View>
    </Field>
  );
}
