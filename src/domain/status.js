import { shiftDays } from './days.js';

export const STATUSES = ['expired', 'soon', 'on_track'];

/** Works out the day's boundaries once, for judging many dates by plain comparison. */
export function statusReader(today, soonWindowDays) {
  const lastSoonDay = shiftDays(today, soonWindowDays);
  return (date) => {
    if (date < today) return 'expired';
    return date <= lastSoonDay ? 'soon' : 'on_track';
  };
}

export const statusOf = (date, today, soonWindowDays) => statusReader(today, soonWindowDays)(date);

export const isActive = (item) => item.state === 'active' && !item.deleted;

export function countStatuses(items, today, soonWindowDays) {
  const statusOn = statusReader(today, soonWindowDays);
  const counts = { expired: 0, soon: 0, on_track: 0 };
  items.forEach((item) => {
    if (isActive(item)) counts[statusOn(item.date)] += 1;
  });
  return counts;
}
