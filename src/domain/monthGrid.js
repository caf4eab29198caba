import { dayInMonth, daysBetween, partsOf, shiftDays, toLocalDate } from './days.js';

export const firstOfMonth = (day) => `${day.slice(0, 8)}01`;

/** The weeks of the month that holds `day`, each of seven days or nulls. `weekStart` is 0 for Sunday. */
export function weeksOf(day, weekStart) {
  const first = firstOfMonth(day);
  const [year, month] = partsOf(day);
  const length = daysBetween(first, dayInMonth(year, month, 31)) + 1;
  const blanks = (toLocalDate(first).getDay() - weekStart + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const index = week * 7 + weekday - blanks;
      return index >= 0 && index < length ? shiftDays(first, index) : null;
    }),
  );
}
