import { remember } from './remember.js';

// A wall time is what a zone's clocks show, counted in milliseconds as if that reading were UTC.
// Zones come from Intl, because on a phone `Date` keeps the zone that the app started in.

export const HOUR_MS = 3_600_000;

const clockOf = remember(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    }),
);

/** To the second. */
export function wallTimeIn(instant, timeZone) {
  const [month, day, year, hour, minute, second] = clockOf(timeZone)
    .format(instant)
    .match(/\d+/g)
    .map(Number);
  return Date.UTC(year, month - 1, day, hour, minute, second);
}

/** A time that a clock change skips moves forward by the gap; one that comes twice is the first. */
export function instantOfWallTime(wallTime, timeZone) {
  const byOffsetAt = (instant) => wallTime - (wallTimeIn(instant, timeZone) - instant);
  const byOldOffset = byOffsetAt(wallTime - 24 * HOUR_MS);
  if (wallTimeIn(byOldOffset, timeZone) === wallTime) return byOldOffset;
  const byNewOffset = byOffsetAt(wallTime + 24 * HOUR_MS);
  return wallTimeIn(byNewOffset, timeZone) === wallTime ? byNewOffset : byOldOffset;
}
