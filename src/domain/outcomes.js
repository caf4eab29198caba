import { shiftDays } from './days.js';

const WEEK = 7;

/** 'saved', 'wasted' or null. An item that was used after its date is neither. */
export function outcomeOf({ state, deleted, closedOn, date }) {
  if (deleted || !closedOn) return null;
  if (state === 'wasted') return 'wasted';
  return state === 'used' && closedOn <= date ? 'saved' : null;
}

/** Saved and wasted items in the last `days` days, today included, or in all time for null. */
export function countOutcomes(items, today, days) {
  const firstDay = days === null ? '' : shiftDays(today, 1 - days);
  const counts = { saved: 0, wasted: 0 };
  for (const item of items) {
    const outcome = outcomeOf(item);
    if (outcome && item.closedOn >= firstDay) counts[outcome] += 1;
  }
  return counts;
}

/** Runs of seven days, oldest first. The last ends today, so that every bar covers a whole week. */
export function weeklyOutcomes(items, today, weekCount) {
  const weeks = Array.from({ length: weekCount }, (_, weeksAgo) => ({
    from: shiftDays(today, 1 - (weeksAgo + 1) * WEEK),
    to: shiftDays(today, -weeksAgo * WEEK),
    saved: 0,
    wasted: 0,
  }));
  for (const item of items) {
    const outcome = outcomeOf(item);
    // The last week has no end here: someone in a zone further east may already be in tomorrow.
    const week = outcome && weeks.find(({ from }) => item.closedOn >= from);
    if (week) week[outcome] += 1;
  }
  return weeks.reverse();
}

/** How many items this person added, and how many they saved. */
export function ownTally(items, userId) {
  const tally = { added: 0, saved: 0 };
  for (const item of items) {
    if (item.createdBy === userId) tally.added += 1;
    if (item.closedBy === userId && outcomeOf(item) === 'saved') tally.saved += 1;
  }
  return tally;
}
