import { datePiecesOf, partOrderOf, withoutLabel } from './dateWords.js';
import { dayInMonth, dayOf, isRealDay, partsOf, shiftDays, shiftMonths, toLocalDate } from './days.js';
import { LIMITS } from './limits.js';
import { plainTyping } from './typedText.js';

// Each reader returns the days that its text could mean: none if no such day exists, null if it is no date.

const LONGEST_TEXT = 120;
const RECENT_DAYS = 31;
const BUDDHIST_ERA = 543;
const NAMED_DAYS = new Map(Object.entries({ yesterday: -1, today: 0, tonight: 0, tomorrow: 1 }));
const SPAN =
  /^(?:in )?([+-])? ?(\d{1,5}|an? |one )? ?(d|days?|w|wks?|weeks?|m|mos?|mths?|months?|y|yrs?|years?)?( ago)?$/;
const TIME =
  /(?:t|,? at |,? )(?:\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)? ?(?:[ap]\.?m\.?|h|uhr)?|\d{1,2}(?:\.\d{2})? ?[ap]\.?m\.?|\d{1,2}h\d{2}) ?(?:z|utc|gmt)? ?(?:[+-]\d{1,2}:?(?:\d{2})?)?$/;

function relativeDays(text, today) {
  const phrase = withoutLabel(text).replace(/[.!]$/, '');
  if (NAMED_DAYS.has(phrase)) return [shiftDays(today, NAMED_DAYS.get(phrase))];

  const [, sign, amount, unit = '', ago] = SPAN.exec(phrase) ?? [];
  if (amount ? !sign && !unit : !/next (week|month|year)/.test(text) || !unit) return null;
  const count = (sign === '-' || ago ? -1 : 1) * (/\d/.test(amount) ? Number(amount) : 1);
  const [shift, size] = { w: [shiftDays, 7], m: [shiftMonths, 1], y: [shiftMonths, 12] }[unit[0]] ?? [
    shiftDays,
    1,
  ];
  return [shift(today, count * size)];
}

/** Two digits mean the year from 30 years back to 69 ahead. Thai packs count years from the Buddhist era. */
function yearFrom(digits, { thisYear, locale }) {
  const year = Number(digits);
  if (digits.length > 2) return /^th\b/.test(locale) && year > LIMITS.lastYear ? year - BUDDHIST_ERA : year;
  const earliest = thisYear - 30;
  return earliest + ((((year - earliest) % 100) + 100) % 100);
}

function exactDay(year, month, dayOfMonth) {
  // Whether the day exists is judged apart from its year's range, in a year with the same February.
  const exists = isRealDay(dayOf(2000 + (year % 400), Number(month), Number(dayOfMonth)));
  return exists ? [dayOf(year, Number(month), Number(dayOfMonth))] : [];
}

const endOfMonth = (year, month) => (month >= 1 && month <= 12 ? [dayInMonth(year, Number(month), 31)] : []);

/** With no year it is the next such day, unless one has only just passed: then it could be either. */
function withoutYear(daysIn, { today, thisYear }) {
  const days = [thisYear - 1, thisYear, thisYear + 1].flatMap(daysIn);
  const recent = days.filter((day) => day < today && day >= shiftDays(today, -RECENT_DAYS));
  return [...recent, ...days.filter((day) => day >= today).slice(0, 1)];
}

/** `read(day, month)` in the locale's order, or in the other when only that is a real date. */
function inLocaleOrder(first, second, order, read) {
  const [dayFirst, monthFirst] = [read(first, second), read(second, first)];
  if (order === 'ymd') return [...dayFirst, ...monthFirst];
  const [usual, other] = order === 'dmy' ? [dayFirst, monthFirst] : [monthFirst, dayFirst];
  return usual.length > 0 ? usual : other;
}

function isLikelyYear(digits, context) {
  const yearsAhead = yearFrom(digits, context) - context.thisYear;
  return digits.length === 2 && yearsAhead >= -1 && yearsAhead <= 20;
}

/** "03/27" and "Mar 27" are a day of March, or the March of a year. */
function dayOrMonthEnd(days, month, digits, context) {
  const monthEnd = isLikelyYear(digits, context) ? endOfMonth(yearFrom(digits, context), month) : [];
  return monthEnd.length > 0 ? [...days.slice(-1), ...monthEnd] : days;
}

function threeNumbers([first, second, third], context) {
  const yearFirst = () => exactDay(yearFrom(first, context), second, third);
  if (first.length > 2) return yearFirst();
  if (third.length === 1) return context.order === 'ymd' && first.length === 2 ? yearFirst() : null;

  const year = yearFrom(third, context);
  const yearLast = inLocaleOrder(first, second, context.order, (day, month) => exactDay(year, month, day));
  if (context.order !== 'ymd' || first.length < 2 || third.length > 2) return yearLast;
  if (isLikelyYear(first, context) && yearFirst().length > 0) return yearFirst();
  return [...yearLast, ...yearFirst()];
}

function twoNumbers([first, second], context) {
  if (first.length > 2) return endOfMonth(yearFrom(first, context), second);
  if (second.length > 2) return endOfMonth(yearFrom(second, context), first);
  const order = context.order === 'dmy' ? 'dmy' : 'mdy';
  const read = (day, month) => withoutYear((year) => exactDay(year, month, day), context);
  return dayOrMonthEnd(inLocaleOrder(first, second, order, read), first, second, context);
}

/** Stamps with no separators: 20270314, 14032027, 140327, 032027 and 202703. */
function runOfDigits(digits, context) {
  const shapes = [
    /^((?:19|2[0-2])\d\d)(0\d|1[0-2])(\d\d)$/,
    /^(\d\d)(\d\d)(\d{4})$/,
    /^(0\d|1[0-2])(20\d\d)$/,
    /^(20[2-9]\d)(0\d|1[0-2])$/,
    /^(\d\d)(\d\d)(\d\d)$/,
  ];
  const numbers = shapes.map((shape) => shape.exec(digits)?.slice(1)).find(Boolean);
  return numbers ? numericDays(numbers, context) : null;
}

function numericDays(numbers, context) {
  if (numbers.length === 1) return runOfDigits(numbers[0], context);
  if (numbers.length === 2) return twoNumbers(numbers, context);
  return numbers.length === 3 ? threeNumbers(numbers, context) : null;
}

function namedMonthDays(pieces, context) {
  const { month } = pieces.find((piece) => piece.month);
  const numbers = pieces.filter((piece) => piece.digits);
  const isYear = ({ digits, marked }) => marked === 'year' || digits.length > 2;

  if (numbers.length === 0) return withoutYear((year) => endOfMonth(year, month), context);
  if (numbers.length === 2) {
    const [day, year] = isYear(numbers[0]) ? numbers.reverse() : numbers;
    return year.digits.length > 1 ? exactDay(yearFrom(year.digits, context), month, day.digits) : null;
  }
  if (numbers.length > 2) return null;

  const [{ digits, marked }] = numbers;
  if (isYear(numbers[0])) return endOfMonth(yearFrom(digits, context), month);
  const days = withoutYear((year) => exactDay(year, month, digits), context);
  return marked || pieces[0].digits ? days : dayOrMonthEnd(days, month, digits, context);
}

function writtenDays(text, context) {
  const pieces = datePiecesOf(text, context.locale);
  if (!pieces) return null;
  const numbers = pieces.filter((piece) => piece.digits).map((piece) => piece.digits);
  if (numbers.length > 1 && numbers.some((digits) => digits.length === 3)) return null;

  // "mar" is both Tuesday and March in several languages: it is the weekday when the month is given again.
  const months = pieces.filter((piece) => piece.month);
  if (months[0]?.weekday !== undefined && (months.length > 1 || numbers.length === 3)) months.shift();
  if (months.length > 1) return null;
  if (months.length === 1) {
    return namedMonthDays(
      pieces.filter((piece) => piece.digits || piece === months[0]),
      context,
    );
  }
  if (pieces.length !== 1 || numbers.length === 1) return numericDays(numbers, context);

  const daysAhead = ((pieces[0].weekday - toLocalDate(context.today).getDay() + 6) % 7) + 1;
  return [shiftDays(context.today, daysAhead)];
}

function isInRange(day) {
  const year = Number.parseInt(day, 10);
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
}

/**
 * `{ date }`, or `{ problem }`: 'required', 'unreadable', 'impossible', 'out_of_range', or 'ambiguous' with
 * the two readings in `options`, earlier first.
 */
export function readDate(text, { today, locale }) {
  if (text.length > LONGEST_TEXT) return { problem: 'unreadable' };
  const typed = plainTyping(text);
  if (typed === '') return { problem: 'required' };

  const context = { today, locale, thisYear: partsOf(today)[0], order: partOrderOf(locale) };
  const dateText = typed.replace(TIME, '');
  const readings = relativeDays(dateText, today) ?? writtenDays(dateText, context);
  if (!readings) return { problem: 'unreadable' };
  if (readings.length === 0) return { problem: 'impossible' };

  const days = [...new Set(readings)].filter(isInRange);
  if (days.length === 0) return { problem: 'out_of_range' };
  return days.length === 1 ? { date: days[0] } : { problem: 'ambiguous', options: days.slice(0, 2).sort() };
}
