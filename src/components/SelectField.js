import { Picker } from '@react-native-picker/picker';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SPACE, useTheme } from '../theme/index.js';
import AppText from './AppText.js';
import { present } from './dialogs.js';
import Field from './Field.js';
import Icon from './Icon';
import { useInputStyles } from './inputStyles.js';
import PickerDialog from './PickerDialog.js';
import Tappable from './Tappable.js';

function OptionPicker({ label, value, options, onChange, style }) {
  const colors = useTheme();
  return (
    <Picker
      // Android's picker passes on this spelling only.
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      // By position, because a browser turns every value into text.
      onValueChange={(_, index) => options[index] && onChange(options[index].value)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

/** iOS draws the picker as a wheel. In a scrolling form, a scroll would turn it, so it gets a dialog. */
function WheelButton({ label, value, options, onChange }) {
  const colors = useTheme();
  const text = options.find((option) => option.value === value)?.label;

  async function open() {
    Keyboard.dismiss();
    const picked = await present(PickerDialog, {
      title: label,
      initial: value,
      picker: (shown, show) => <OptionPicker label={label} value={shown} options={options} onChange={show} />,
    });
    if (picked !== undefined && picked !== value) onChange(picked);
  }

  return (
    <Tappable label={label} aria-valuetext={text} onPress={open} style={styles.wheelButton}>
      <AppText variant="input" style={styles.chosen}>
        {text}
      </AppText>
      <Icon name="chevron-down" size={18} color={colors.muted} />
    </Tappable>
  );
}

const Control = Platform.OS === 'ios' ? WheelButton : OptionPicker;

export default function SelectField({ error, hint, ...control }) {
  const input = useInputStyles();
  return (
    <Field label={control.label} error={error} hint={hint}>
      <View style={[input.box, input.withArrow, Boolean(error) && input.wrong]}>
        <Control {...control} style={input.input} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  wheelButton: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  chosen: { flex: 1 },
});
