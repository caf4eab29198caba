import { shiftDays } from './days.js';

const KEEPING_ACTIONS = ['used', 'edited', 'renewed'];

/**
 * The run of days with something used, edited or renewed and nothing wasted.
 * `actions` is one person's `{ day, action }` list, in any order.
 */
export function streakOf(actions, today) {
  const daysWith = (wanted) =>
    new Set(actions.filter(({ action }) => wanted.includes(action)).map(({ day }) => day));
  const kept = daysWith(KEEPING_ACTIONS);
  const wasted = daysWith(['wasted']);
  const hasBegun = (day) => kept.has(day) || wasted.has(day);

  // Today cannot break the run by being empty so far. After a flight west, tomorrow may have begun already.
  const lastDay = [shiftDays(today, 1), today].find(hasBegun) ?? shiftDays(today, -1);
  let days = 0;
  for (let day = lastDay; kept.has(day) && !wasted.has(day); day = shiftDays(day, -1)) days += 1;
  return { days, lastDay: days > 0 ? lastDay : null, wastedToday: wasted.has(today) };
}
