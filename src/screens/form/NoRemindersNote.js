import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import { readDate } from '../../domain/dateInput.js';
import { withTheDayItself } from '../../domain/offsets.js';
import { canRemindOnTheDay, remindersOf } from '../../domain/reminders.js';
import { locale } from '../../i18n/format.js';
import { selectSettings, selectTimeZone, selectToday } from '../../redux/selectors.js';

/** Says when all of a draft's reminders are past, and offers the day itself while that is ahead. */
export default function NoRemindersNote({ form }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const timeZone = useSelector(selectTimeZone);
  const { reminderHour } = useSelector(selectSettings);
  const { draft } = form;
  const { date } = readDate(draft.date, { today, locale });
  const when = { now: Date.now(), timeZone, reminderHour };
  if (!date || draft.reminderOffsets.length === 0) return null;
  if (remindersOf({ ...draft, date, state: 'active' }, when).length > 0) return null;

  const offer = canRemindOnTheDay(date, when) && {
    actionLabel: t('form.offsets.remindOnTheDay'),
    onAction: () => form.change({ reminderOffsets: withTheDayItself(draft.reminderOffsets) }),
  };
  return <Banner icon="notifications-off-outline" message={t('form.offsets.noneLeft')} {...offer} />;
}
