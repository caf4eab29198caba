import { getLocales } from 'expo-localization';
import { dayIn, daysBetween, partsOf, toLocalDate } from '../domain/days.js';
import { remember } from '../domain/remember.js';
import { currentZone } from '../utils/currentZone.js';
import { t } from './index.js';

/** Decides how typed dates and numbers are read, and how names sort. */
export const locale = getLocales()[0].languageTag;

const [MONTHS, SHORT_MONTHS, WEEKDAYS] = ['months', 'shortMonths', 'weekdays'].map((list) =>
  t(`calendar.${list}`).split(' '),
);
const YEAR_DAYS = 365.25;
const MOST_DAYS = 999;
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** The month is a word, so the date has one reading everywhere. The year is left out when it is `today`'s. */
export function formatShortDay(day, today) {
  const [year, month, dayOfMonth] = partsOf(day);
  const inYear = `${dayOfMonth} ${SHORT_MONTHS[month - 1]}`;
  return today?.startsWith(year) ? inYear : `${inYear} ${year}`;
}

export const formatDay = (day) => `${WEEKDAYS[toLocalDate(day).getDay()]} ${formatShortDay(day)}`;

export function formatMonth(day) {
  const [year, month] = partsOf(day);
  return `${MONTHS[month - 1]} ${year}`;
}

// Every row of a list says these, so each is translated once.
export const statusName = remember((status) => t(`status.${status}`));

const distanceOf = remember((days) => {
  const count = Math.abs(days);
  if (count <= MOST_DAYS)
    return t(`distance.${NEAR_DAYS[days] ?? (days > 0 ? 'ahead' : 'ago')}`, { days: count });
  // Rounded down, so that nothing seems to have more time left than it has.
  return t(days > 0 ? 'distance.yearsAhead' : 'distance.yearsAgo', { years: Math.floor(count / YEAR_DAYS) });
});

export const formatDistance = (day, today) => distanceOf(daysBetween(today, day));

const timeFormatIn = remember(
  (timeZone) => new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit', timeZone }),
);

export const formatTime = (instant, timeZone = currentZone()) => timeFormatIn(timeZone).format(instant);

export function formatMoment(instant, today) {
  const timeZone = currentZone();
  return `${formatShortDay(dayIn(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`;
}
