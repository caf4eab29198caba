import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { partsOf, shiftMonths, toLocalDate } from '../../domain/days.js';
import { firstOfMonth, weeksOf } from '../../domain/monthGrid.js';
import { formatDay, formatMonth } from '../../i18n/format.js';
import { makeStyles, SPACE, TOUCH, useTheme } from '../../theme/index.js';
import { BAR_TEXT_SCALE } from '../../utils/useLargeText.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon';
import IconButton from '../IconButton.js';
import Tappable from '../Tappable.js';
import { useReminderControls } from '../useReminderControls.js';

const MARKS = ['today', 'due', 'reminder'];

function Month({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { when, comingOf } = useReminderControls();
  const [month, setMonth] = useState(firstOfMonth(item.date));
  // expo-localization counts from 1 for Sunday, and some browsers do not say.
  const weeks = weeksOf(month, (getCalendars()[0].firstWeekday ?? 2) - 1);
  const weekdays = t('calendar.weekdays').split(' ');
  const markedDays = {
    today: [when.today],
    due: [item.date],
    reminder: comingOf(item).map(({ day }) => day),
  };
  const nameOf = (mark) => t(`reminders.calendar.${mark === 'due' ? item.kind : mark}`);

  function renderDay(day, index) {
    if (!day) return <View key={index} style={styles.cell} />;
    const marks = MARKS.filter((mark) => markedDays[mark].includes(day));
    return (
      <View
        key={day}
        style={styles.cell}
        accessible
        role="img"
        aria-label={[formatDay(day), ...marks.map(nameOf)].join(', ')}
      >
        <View style={[styles.day, [...marks].reverse().map((mark) => styles[mark])]}>
          <AppText maxFontSizeMultiplier={BAR_TEXT_SCALE} tone={marks.includes('due') ? 'onBrand' : 'text'}>
            {partsOf(day)[2]}
          </AppText>
        </View>
        {marks.includes('reminder') && <View style={styles.dot} />}
      </View>
    );
  }

  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label={t('reminders.calendar.previous')}
          onPress={() => setMonth(shiftMonths(month, -1))}
        />
        <AppText variant="strong" maxFontSizeMultiplier={BAR_TEXT_SCALE} aria-live="polite">
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('reminders.calendar.next')}
          onPress={() => setMonth(shiftMonths(month, 1))}
        />
      </View>
      <View style={styles.week} aria-hidden>
        {weeks[1].map((day) => (
          <AppText key={day} variant="meta" tone="muted" maxFontSizeMultiplier={1} style={styles.weekday}>
            {weekdays[toLocalDate(day).getDay()]}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week.find(Boolean)} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
      <View style={styles.legend}>
        {MARKS.map((mark) => (
          <View key={mark} style={styles.key}>
            <View style={[styles.swatch, styles[mark]]} />
            <AppText variant="meta" tone="muted">
              {nameOf(mark)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

export default function ItemCalendar({ item }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Tappable
        label={t('reminders.calendar.title')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.bar}
      >
        <AppText variant="strong">{t('reminders.calendar.title')}</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color={colors.muted} />
      </Tappable>
      {isOpen && <Month key={item.date} item={item} />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingVertical: SPACE.xs },
  cell: { flex: 1, height: 42, alignItems: 'center' },
  day: { width: 34, height: 34, borderRadius: 17, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 2, borderColor: colors.text },
  due: { backgroundColor: colors.brand },
  card: { paddingVertical: SPACE.xs, gap: 0 },
  reminder: { backgroundColor: colors.brandEdge },
  dot: { width: 4, height: 4, borderRadius: 2, marginTop: 2, backgroundColor: colors.brand },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 14, height: 14, borderRadius: 7 },
}));
