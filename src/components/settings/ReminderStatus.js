import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { hasDatesAhead } from '../../domain/calendarEvents.js';
import { formatDay, formatTime } from '../../i18n/format.js';
import { selectActiveItems } from '../../redux/selectors.js';
import { addToCalendar, sendTestReminder } from '../../redux/slices/remindersSlice.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Row from '../Row.js';
import { useReminderControls } from '../useReminderControls.js';

export default function ReminderStatus() {
  const { t } = useTranslation();
  const items = useSelector(selectActiveItems);
  const { plan, when, permission, fix, attempt, notify } = useReminderControls();
  const { next, count, armedUntil } = plan;
  const isOn = permission === 'granted';
  const moment =
    next && t('reminders.item.moment', { day: formatDay(next.day), time: formatTime(next.fireAt) });

  function addAll() {
    const ahead = items.filter((item) => hasDatesAhead(item, when.today));
    if (ahead.length === 0) notify(t('reminders.status.nothingToAdd'));
    else attempt(addToCalendar(ahead, when.reminderHour));
  }

  return (
    <>
      <Card padded={false}>
        <Row
          icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
          title={t('reminders.status.permission')}
          subtitle={permission && t(`reminders.status.${permission}`)}
          onPress={isOn ? undefined : fix}
        />
        {isOn && (
          <Row
            icon="alarm-outline"
            title={t('reminders.status.next')}
            subtitle={next ? `${moment}\n${next.title}` : t('reminders.status.nothingNext')}
          />
        )}
        {next && (
          <Row
            icon="shield-checkmark-outline"
            title={t('reminders.status.armed')}
            subtitle={
              armedUntil
                ? t('reminders.status.armedUntil', { day: formatDay(armedUntil) })
                : t('reminders.status.armedAll', { count })
            }
          />
        )}
        {isOn && (
          <Row
            acts
            icon="paper-plane-outline"
            title={t('reminders.status.test')}
            onPress={() => attempt(sendTestReminder(), t('reminders.status.testSent'))}
          />
        )}
        <Row
          acts
          icon="calendar-outline"
          title={t('reminders.status.addAll')}
          subtitle={t('reminders.status.addAllHint')}
          onPress={addAll}
        />
      </Card>
      {Platform.OS === 'web' && (
        <AppText variant="meta" tone="muted">
          {t('reminders.status.browser')}
        </AppText>
      )}
    </>
  );
}
