import { dayInMonth, partsOf } from './days.js';
import { LIMITS } from './limits.js';
import { isActive } from './status.js';

export const PERIOD_MONTHS = { monthly: 1, quarterly: 3, yearly: 12 };

/** The day of the month that renewals return to after a shorter month. */
export function anchorDayOf({ date, anchorDay }) {
  const [year, month, dayOfMonth] = partsOf(date);
  // An anchor that does not lead to the item's own date is left over from before the date was edited.
  return anchorDay && dayInMonth(year, month, anchorDay) === date ? anchorDay : dayOfMonth;
}

function dateAfter(item, periods) {
  const [year, month] = partsOf(item.date);
  const months = month - 1 + periods * PERIOD_MONTHS[item.renewalPeriod];
  return dayInMonth(year + Math.floor(months / 12), (months % 12) + 1, anchorDayOf(item));
}

export function nextRenewalDate(item) {
  if (!PERIOD_MONTHS[item.renewalPeriod]) throw new RangeError('Only an item with a renewal period renews.');
  return dateAfter(item, 1);
}

export const canRenew = (item) =>
  item.kind === 'renewal' &&
  item.renewalPeriod in PERIOD_MONTHS &&
  isActive(item) &&
  partsOf(nextRenewalDate(item))[0] <= LIMITS.lastYear;

/** How many renewals bring the item's date to today or later. */
export function periodsBehind(item, today) {
  if (item.date >= today || !canRenew(item)) return 0;
  const [year, month] = partsOf(item.date);
  const [thisYear, thisMonth] = partsOf(today);
  const periods = Math.ceil(((thisYear - year) * 12 + thisMonth - month) / PERIOD_MONTHS[item.renewalPeriod]);
  return dateAfter(item, periods) < today ? periods + 1 : periods;
}

/** The fields that renewing changes: one period on, or with `catchUp` as many as the item is behind. */
export function renewalChanges(item, today, { catchUp = false } = {}) {
  const periods = catchUp ? periodsBehind(item, today) : 1;
  return { date: dateAfter(item, periods), anchorDay: anchorDayOf(item), startDate: today };
}

/** The dates after its own that an item would renew on, from `firstDay` to `lastDay`. */
export function projectedDates(item, firstDay, lastDay) {
  const dates = [];
  for (let periods = Math.max(1, periodsBehind(item, firstDay)); ; periods += 1) {
    const date = dateAfter(item, periods);
    if (date > lastDay) return dates;
    dates.push(date);
  }
}
