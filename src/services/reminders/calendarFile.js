import { createEvents } from 'ics';
import { calendarEventsOf } from '../../domain/calendarEvents.js';

/** The text of an .ics file. Notes stay out, because calendars are often shared. */
export function calendarFileOf(items, { reminderHour, now, t }) {
  const events = items.flatMap((item) =>
    calendarEventsOf(item, {
      title: t(`reminders.event.${item.kind}`, { name: item.name }),
      reminderHour,
      now,
    }),
  );
  const { error, value } = createEvents(events, { productId: '-//Expiry Tracker//EN' });
  if (error) throw new Error(error.message);
  return value;
}
