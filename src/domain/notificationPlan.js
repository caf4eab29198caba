import { dayIn } from './days.js';
import { reminderDayReader, snoozedReminder } from './reminders.js';
import { HOUR_MS } from './zones.js';

/** iOS keeps 64 pending notifications and drops the rest without a word. */
const MOST_PENDING = 60;

/** Phones refuse, or silently drop, a notification that is due sooner than this. */
export const LEAD_MS = 5000;

export const momentAfter = (now) => now + 2 * LEAD_MS;

const ANDROID_LATENESS_MS = HOUR_MS;
// Clocks round the world differ by at most 26 hours, so travel cannot bring back a day older than this.
const TRAVEL_MS = 50 * HOUR_MS;

const keyOf = (itemId, { day, offset }) => `${itemId} ${day} ${offset}`;

/** The reminder that a stored row stands for, or null if its item no longer asks for it. */
function reminderOfRow(row, agenda, snoozes) {
  const item = agenda.itemOf(row.itemId);
  if (!item) return null;
  if (row.offset === null) {
    const snooze = snoozes.find(({ itemId, day }) => itemId === row.itemId && day === row.day);
    return snooze ? snoozedReminder(snooze, item) : null;
  }
  return reminderDayReader(row.day)(item).find(({ day, offset }) => day === row.day && offset === row.offset);
}

/**
 * Reminders that were armed and have not rung, though their hour has passed: Android is running late, the
 * phone has travelled east, or the hour was moved earlier. `fireAt` is when the first of them is armed for.
 */
function owedReminders({ agenda, snoozes, armed, clock, isAhead }) {
  const isCurrent = ({ fireAt }) =>
    fireAt > clock.now - ANDROID_LATENESS_MS || dayIn(fireAt, clock.timeZone) === clock.today;
  const owing = armed
    .filter(({ fireAt, rang }) => !rang && fireAt < clock.now + TRAVEL_MS)
    .filter(isCurrent)
    .map(({ fireAt, rows }) => ({
      fireAt,
      reminders: rows
        .filter((row) => !isAhead(row.day))
        .map((row) => reminderOfRow(row, agenda, snoozes))
        .filter(Boolean),
    }))
    .filter(({ reminders }) => reminders.length > 0);
  return {
    fireAt: Math.min(...owing.map(({ fireAt }) => fireAt)),
    reminders: owing.flatMap(({ reminders }) => reminders),
  };
}

/** Returns a filter that drops what has rung already, so that travelling west or a later hour repeats nothing. */
function repeatFilter(armed, now) {
  const rows = armed
    .filter(({ fireAt, rang }) => rang && fireAt > now - TRAVEL_MS)
    .flatMap(({ rows }) => rows);
  const days = new Set(rows.map((row) => row.day));
  return (day, reminders) => {
    if (!days.has(day)) return reminders;
    const given = new Set(rows.map((row) => keyOf(row.itemId, row)));
    return reminders.filter((reminder) => !given.has(keyOf(reminder.item.id, reminder)));
  };
}

/**
 * The notifications that should be pending, soonest first, one for each day: `{ day, fireAt, reminders }`.
 * `more` says that later ones did not fit. `armed` is what earlier plans left: `{ fireAt, rang, rows }`.
 * Only the first can be due sooner than `LEAD_MS` from now, and only when it is already armed for then.
 */
export function planNotifications({ agenda, snoozes, armed, clock, fireTimeOn }) {
  const { now, today, timeZone } = clock;
  const isAhead = (day) => day >= today && fireTimeOn(day) > now + LEAD_MS;
  const withoutRepeats = repeatFilter(armed, now);
  const snoozed = snoozes
    .map((snooze) => snoozedReminder(snooze, agenda.itemOf(snooze.itemId)))
    .filter(Boolean);
  const owed = owedReminders({ agenda, snoozes, armed, clock, isAhead });

  const notifications = [];
  if (owed.reminders.length > 0 && !isAhead(today)) {
    // Later than Android ever runs, its alarm is lost: the app was force-stopped.
    const canStay = dayIn(owed.fireAt, timeZone) === today && owed.fireAt > now - ANDROID_LATENESS_MS;
    const fireAt = canStay ? owed.fireAt : momentAfter(now);
    notifications.push({ day: today, fireAt, reminders: owed.reminders });
  }

  for (const day of [...new Set([today, ...agenda.days(), ...snoozed.map(({ day }) => day)])].sort()) {
    if (!isAhead(day)) continue;
    const extras = [
      ...snoozed.filter((snooze) => snooze.day === day),
      ...(day === today ? owed.reminders : []),
    ];
    const reminders = withoutRepeats(
      day,
      extras.length > 0 ? [...agenda.on(day), ...extras] : agenda.on(day),
    );
    if (reminders.length === 0) continue;
    if (notifications.length === MOST_PENDING) return { notifications, more: true };
    notifications.push({ day, fireAt: fireTimeOn(day), reminders });
  }
  return { notifications, more: false };
}
