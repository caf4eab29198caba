import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { fromLocalDate, toLocalDate } from '../domain/days.js';
import { useTheme } from '../theme/index.js';
import Button from './Button.js';
import DialogFrame from './DialogFrame.js';
import { present } from './dialogs.js';
import IconButton from './IconButton.js';

function CalendarDialog({ initial, close }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const [date, setDate] = useState(initial);
  return (
    <DialogFrame
      title={t('form.date.pickTitle')}
      footer={
        <>
          <Button kind="plain" label={t('common.cancel')} onPress={() => close()} />
          <Button label={t('common.done')} onPress={() => close(date)} />
        </>
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={colors.brand}
        value={date}
        onValueChange={(event, picked) => setDate(picked)}
      />
    </DialogFrame>
  );
}

/** Opens the platform's calendar at `day`, or at today without one. */
export default function DayPickerButton({ label, day, onPick }) {
  async function open() {
    Keyboard.dismiss();
    const value = day ? toLocalDate(day) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ value, onValueChange: (event, picked) => onPick(fromLocalDate(picked)) });
      return;
    }
    const picked = await present(CalendarDialog, { initial: value });
    if (picked) onPick(fromLocalDate(picked));
  }

  return <IconButton icon="calendar-outline" label={label} onPress={open} />;
}
