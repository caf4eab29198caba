import { dayIn, instantOn, shiftDays, shiftMonths } from './days.js';
import { remember } from './remember.js';
import { canRenew, projectedDates } from './renewal.js';
import { isActive } from './status.js';

const PROJECTED_MONTHS = 12;

/**
 * Returns `(item) => [{ item, offset, day, dueOn, estimated }]`: its reminders from today on, with no hour yet.
 * A renewal that is overdue on a reminder's day is reminded against its projected dates, as estimates.
 * Items share most dates, so each date sum is worked out once per reader.
 */
export function reminderDayReader(today) {
  const daysBefore = remember((offset) => remember((date) => shiftDays(date, -offset)));
  const projections = new Map();

  function estimatedDates(item) {
    if (item.kind !== 'renewal') return [];
    const key = `${item.date} ${item.renewalPeriod} ${item.anchorDay}`;
    if (!projections.has(key)) {
      const lastDay = shiftMonths(item.date > today ? item.date : today, PROJECTED_MONTHS);
      projections.set(key, canRenew(item) ? projectedDates(item, today, lastDay) : []);
    }
    return projections.get(key);
  }

  return (item) => {
    const reminders = [];
    if (!isActive(item)) return reminders;
    const offsets = [...new Set(item.reminderOffsets)];
    for (const dueOn of [item.date, ...estimatedDates(item)]) {
      const estimated = dueOn !== item.date;
      for (const offset of offsets) {
        const day = daysBefore(offset)(dueOn);
        if (day >= today && (!estimated || day > item.date))
          reminders.push({ item, offset, day, dueOn, estimated });
      }
    }
    return reminders;
  };
}

function futureReminderReader({ now, timeZone, reminderHour }) {
  const today = dayIn(now, timeZone);
  const reminderDaysOf = reminderDayReader(today);
  const fireTimeOn = remember((day) => instantOn(day, reminderHour, timeZone));
  return (item) =>
    reminderDaysOf(item)
      .filter(({ estimated }) => !estimated || item.date < today)
      .map(({ offset, day, dueOn, estimated }) => ({
        offset,
        day,
        dueOn,
        estimated,
        fireAt: fireTimeOn(day),
      }))
      .filter(({ fireAt }) => fireAt > now);
}

const soonestFirst = (a, b) => a.fireAt - b.fireAt;

/** One item's future `{ offset, day, dueOn, estimated, fireAt }`, soonest first. */
export const remindersOf = (item, when) => futureReminderReader(when)(item).sort(soonestFirst);

/** Every future `{ itemId, offset, fireAt }`, soonest first. */
export function planReminders(items, when) {
  const futureOf = futureReminderReader(when);
  return items
    .flatMap((item) => futureOf(item).map(({ offset, fireAt }) => ({ itemId: item.id, offset, fireAt })))
    .sort(soonestFirst);
}

/** Whether a reminder on the item's own date could still fire. */
export const canRemindOnTheDay = (date, { now, timeZone, reminderHour }) =>
  instantOn(date, reminderHour, timeZone) > now;

/** A snooze as a reminder with no offset. It lapses once its item is closed or has a new date. */
export const snoozedReminder = ({ day, dueOn, itemDate }, item) =>
  item && isActive(item) && item.date === itemDate
    ? { item, offset: null, day, dueOn, estimated: dueOn !== itemDate }
    : null;

/**
 * `remindersOf`, corrected by the planner's summary: it knows the item's snooze, and which of today's reminders
 * travel or a changed hour has moved. A snooze has no offset.
 */
export function comingReminders(item, when, { permission, plannedOn, next, stillToday, snoozes }) {
  const snooze = snoozes.find(({ itemId }) => itemId === item.id);
  const snoozed = snooze && snoozedReminder(snooze, item);
  const reminders = remindersOf(item, when);
  if (snoozed)
    reminders.push({ ...snoozed, fireAt: instantOn(snooze.day, when.reminderHour, when.timeZone) });

  const knowsToday = permission === 'granted' && plannedOn === dayIn(when.now, when.timeZone);
  const todays = stillToday
    .filter(({ itemId }) => knowsToday && itemId === item.id)
    .map((reminder) => ({ ...reminder, day: plannedOn, fireAt: next.fireAt }));
  return [...todays, ...reminders.filter(({ day }) => !knowsToday || day !== plannedOn)]
    .filter(({ fireAt }) => fireAt > when.now)
    .sort(soonestFirst);
}
