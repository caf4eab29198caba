import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasDatesAhead } from '../../domain/calendarEvents.js';
import { shiftDays } from '../../domain/days.js';
import { LIMITS } from '../../domain/limits.js';
import { withTheDayItself } from '../../domain/offsets.js';
import { canRemindOnTheDay } from '../../domain/reminders.js';
import { canRenew } from '../../domain/renewal.js';
import { formatDay, formatTime } from '../../i18n/format.js';
import { editItem } from '../../redux/itemActions.js';
import { addToCalendar, snoozeItem, unsnoozeItem } from '../../redux/slices/remindersSlice.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import ReminderBanner from '../ReminderBanner.js';
import Row from '../Row.js';
import Section from '../Section.js';
import { useReminderControls } from '../useReminderControls.js';

const FIRST_SHOWN = LIMITS.offsets + 1;

function reasonOf({ offset, dueOn, estimated }, t) {
  if (offset === null) return t('reminders.item.snoozed');
  const when = t('reminders.item.before', { count: offset });
  if (!estimated) return when;
  return offset === 0
    ? t('reminders.item.estimatedOnTheDay')
    : t('reminders.item.estimated', { when, date: formatDay(dueOn) });
}

export default function ItemReminders({ item }) {
  const { t } = useTranslation();
  const { when, comingOf, attempt } = useReminderControls();
  const [showsAll, setShowsAll] = useState(false);

  const coming = comingOf(item);
  const shown = showsAll ? coming : coming.slice(0, FIRST_SHOWN);
  const isSnoozed = coming.some(({ offset }) => offset === null);
  const tomorrow = shiftDays(when.today, 1);
  const offersTheDay = coming.length === 0 && canRemindOnTheDay(item.date, when);
  const coversTomorrow = offersTheDay ? item.date === tomorrow : coming.some(({ day }) => day === tomorrow);

  return (
    <Section title={t('reminders.title')}>
      <ReminderBanner />
      <Card padded={false}>
        {shown.map((reminder) => (
          <Row
            key={`${reminder.day} ${reminder.offset}`}
            icon={reminder.offset === null ? 'alarm-outline' : 'notifications-outline'}
            title={t('reminders.item.moment', {
              day: formatDay(reminder.day),
              time: formatTime(reminder.fireAt),
            })}
            subtitle={reasonOf(reminder, t)}
          />
        ))}
        {shown.length < coming.length && (
          <Button
            kind="plain"
            label={t('reminders.item.showAll', { count: coming.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {coming.length === 0 && (
          <Row
            icon="notifications-off-outline"
            title={t(item.reminderOffsets.length > 0 ? 'reminders.item.noneLeft' : 'reminders.item.none')}
          />
        )}
        {offersTheDay && (
          <Row
            acts
            icon="add-outline"
            title={t('reminders.item.remindOnTheDay', { day: formatDay(item.date) })}
            onPress={() =>
              attempt(editItem(item.id, { reminderOffsets: withTheDayItself(item.reminderOffsets) }))
            }
          />
        )}
        {(isSnoozed || !coversTomorrow) && (
          <Row
            acts
            icon="alarm-outline"
            title={t(isSnoozed ? 'reminders.item.cancelSnooze' : 'reminders.action.snooze')}
            onPress={() => attempt(isSnoozed ? unsnoozeItem(item) : snoozeItem(item))}
          />
        )}
        {hasDatesAhead(item, when.today) && (
          <Row
            acts
            icon="calendar-outline"
            title={t('reminders.item.addToCalendar')}
            onPress={() => attempt(addToCalendar([item], when.reminderHour))}
          />
        )}
      </Card>
      {canRenew(item) && item.date >= when.today && item.reminderOffsets.length > 0 && (
        <AppText variant="meta" tone="muted">
          {t('reminders.item.estimatesFollow')}
        </AppText>
      )}
    </Section>
  );
}
