import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { HOUR_MS, instantOfWallTime, wallTimeIn } from './zones.js';

// A day is a `YYYY-MM-DD` string with no zone, so days compare as plain text.

export const DAY_MS = 86_400_000;

const DAY_SHAPE = /^\d{4}-\d{2}-\d{2}$/;
const pad = (number, width) => String(number).padStart(width, '0');

export const dayOf = (year, month, dayOfMonth) => `${pad(year, 4)}-${pad(month, 2)}-${pad(dayOfMonth, 2)}`;

export const partsOf = (day) => [Number(day.slice(0, 4)), Number(day.slice(5, 7)), Number(day.slice(8, 10))];

/** Noon, because some zones have days with no midnight. */
export function toLocalDate(day) {
  const [year, month, dayOfMonth] = partsOf(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export const fromLocalDate = (date) => dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate());

export function utcMidnightOf(day) {
  const [year, month, dayOfMonth] = partsOf(day);
  return Date.UTC(year, month - 1, dayOfMonth);
}

export function isRealDay(text) {
  if (!DAY_SHAPE.test(text)) return false;
  const [, month, dayOfMonth] = partsOf(text);
  const date = new Date(utcMidnightOf(text));
  return date.getUTCMonth() + 1 === month && date.getUTCDate() === dayOfMonth;
}

export const daysBetween = (from, to) => (utcMidnightOf(to) - utcMidnightOf(from)) / DAY_MS;

export const shiftDays = (day, count) => fromLocalDate(addDays(toLocalDate(day), count));

export const shiftMonths = (day, count) => fromLocalDate(addMonths(toLocalDate(day), count));

/** The given day of that month, or the month's last day when it is shorter. */
export function dayInMonth(year, month, dayOfMonth) {
  const length = getDaysInMonth(new Date(year, month - 1, 1, 12));
  return dayOf(year, month, Math.min(dayOfMonth, length));
}

/** The day that a calendar on the wall in `timeZone` shows at `instant`. */
export const dayIn = (instant, timeZone) =>
  new Date(wallTimeIn(instant, timeZone)).toISOString().slice(0, 10);

/** When `hour` o'clock comes on `day` in `timeZone`. */
export const instantOn = (day, hour, timeZone) =>
  instantOfWallTime(utcMidnightOf(day) + hour * HOUR_MS, timeZone);
