import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { fromLocalDate, toLocalDate } from '../domain/days.js';
import { readClock } from '../services/clock.js';
import { useTheme } from '../theme/index.js';
import { present } from './dialogs.js';
import IconButton from './IconButton.js';
import PickerDialog from './PickerDialog.js';

/** Opens the platform's calendar at `day`, or at today without one. */
export default function DayPickerButton({ label, day, onPick }) {
  const { t } = useTranslation();
  const colors = useTheme();

  const picker = (date, setDate) => (
    <DateTimePicker
      mode="date"
      display="inline"
      accentColor={colors.brand}
      value={date}
      onValueChange={(event, picked) => setDate(picked)}
    />
  );

  async function open() {
    Keyboard.dismiss();
    const value = toLocalDate(day ?? readClock().today);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ value, onValueChange: (event, picked) => onPick(fromLocalDate(picked)) });
      return;
    }
    const picked = await present(PickerDialog, { title: t('form.date.pickTitle'), initial: value, picker });
    if (picked) onPick(fromLocalDate(picked));
  }

  return <IconButton icon="calendar-outline" label={label} onPress={open} />;
}
