import { partsOf, shiftDays, shiftMonths } from './days.js';
import { anchorDayOf, canRenew, PERIOD_MONTHS, projectedDates } from './renewal.js';

const SHORTEST_MONTH = 28;
const END_OF_FEBRUARY = 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1';

const monthOf = (date) => partsOf(date)[1];
const oneLine = (text) => text.replace(/\p{Cc}/gu, ' ');

/**
 * The `{ date, rule }` series that give the same dates as renewing. A calendar skips a month that lacks the
 * day, and many cannot read "the 30th or else the last day", so February gets a series of its own.
 */
function seriesOf(item) {
  const { date, renewalPeriod } = item;
  if (!canRenew(item)) return [{ date }];
  const anchor = anchorDayOf(item);
  const yearly = renewalPeriod === 'yearly';
  const rule = yearly ? 'FREQ=YEARLY' : `FREQ=MONTHLY;INTERVAL=${PERIOD_MONTHS[renewalPeriod]}`;
  if (anchor <= SHORTEST_MONTH) return [{ date, rule }];
  if (anchor === 31 && !yearly) return [{ date, rule: `${rule};BYMONTHDAY=-1` }];

  const cycle = [date, ...projectedDates(item, date, shiftMonths(date, 12))].slice(
    0,
    12 / PERIOD_MONTHS[renewalPeriod],
  );
  const february = cycle.find((day) => monthOf(day) === 2);
  if (!february) return [{ date, rule }];
  const others = cycle.filter((day) => day !== february);
  const months = others.map(monthOf).sort((a, b) => a - b);
  return [
    ...(yearly ? [] : [{ date: others[0], rule: `FREQ=YEARLY;BYMONTH=${months};BYMONTHDAY=${anchor}` }]),
    { date: february, rule: END_OF_FEBRUARY },
  ];
}

/** An all-day event starts at midnight, so 09:00 two days earlier is a day and 15 hours before it. */
function triggerOf(offset, reminderHour) {
  const hours = reminderHour - offset * 24;
  const distance = Math.abs(hours);
  // The library leaves out parts that are the number 0, and a duration may not end in its "T".
  return { before: hours < 0, days: Math.floor(distance / 24), hours: String(distance % 24) };
}

/** The item as all-day events with an alarm at each offset, in the shape that the `ics` library takes. */
export const calendarEventsOf = (item, { title, reminderHour, now }) =>
  seriesOf(item).map(({ date, rule }, index) => ({
    uid: `${item.id}-${index}@expiry-tracker`,
    // Calendars keep the higher sequence when a file is imported again.
    sequence: Math.floor(item.updatedAt / 60_000),
    timestamp: now,
    title: oneLine(title),
    location: oneLine(item.location),
    start: partsOf(date),
    end: partsOf(shiftDays(date, 1)),
    transp: 'TRANSPARENT',
    recurrenceRule: rule,
    alarms: item.reminderOffsets.map((offset) => ({
      action: 'display',
      description: oneLine(title),
      trigger: triggerOf(offset, reminderHour),
    })),
  }));

/** An expired item has nothing left to remind about; an overdue renewal still comes round. */
export const hasDatesAhead = (item, today) => item.date >= today || canRenew(item);
