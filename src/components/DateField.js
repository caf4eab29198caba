import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { readDate } from '../domain/dateInput.js';
import { isRealDay, shiftDays, shiftMonths } from '../domain/days.js';
import { LIMITS } from '../domain/limits.js';
import { formatDay, formatDistance, formatShortDay, locale } from '../i18n/format.js';
import { selectToday } from '../redux/selectors.js';
import { SPACE } from '../theme/index.js';
import AppText from './AppText.js';
import Chip from './Chip.js';
import DayPickerButton from './DayPickerButton';
import TextField from './TextField.js';

const SHORTCUTS = [
  ['days3', shiftDays, 3],
  ['week', shiftDays, 7],
  ['month', shiftMonths, 1],
  ['months6', shiftMonths, 6],
  ['year', shiftMonths, 12],
];

/** `value` is text for `readDate`: what was typed, or the ISO day that a chip or the picker chose. */
export default function DateField({ label, value, onChange, error, ...input }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const [typed, setTyped] = useState(null);
  const { date, problem, options } = readDate(value, { today, locale });
  const tone = !date ? 'muted' : date < today ? 'expired' : 'brand';

  function type(text) {
    setTyped(text);
    onChange(text);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={value !== typed && isRealDay(value) ? formatShortDay(value) : value}
        onChangeText={type}
        error={error}
        placeholder={t('form.placeholders.date')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        right={<DayPickerButton label={t('form.date.pick')} day={date} onPick={onChange} />}
        {...input}
      />
      {!error && (
        <AppText variant={date ? 'label' : 'body'} tone={tone} aria-live="polite">
          {date
            ? t('form.date.echo', { day: formatDay(date), distance: formatDistance(date, today) })
            : t(`form.date.unread.${problem}`, LIMITS)}
        </AppText>
      )}
      <View style={styles.chips}>
        {options
          ? options.map((day) => <Chip key={day} label={formatDay(day)} onPress={() => onChange(day)} />)
          : SHORTCUTS.map(([name, shift, count]) => (
              <Chip
                key={name}
                label={t(`form.date.chips.${name}`)}
                selected={date === shift(today, count)}
                onPress={() => onChange(shift(today, count))}
              />
            ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
