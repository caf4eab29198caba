import { PRIORITIES } from './choices.js';
import { shiftDays } from './days.js';
import { LIMITS } from './limits.js';
import { statusReader } from './status.js';

const NEXT_COUNT = 10;
const ATTENTION_COUNT = 3;

/** The first few by `compare`, without sorting the rest. */
function firstFew(items, count, compare) {
  const few = [];
  for (const item of items) {
    if (few.length === count && compare(item, few[count - 1]) >= 0) continue;
    const place = few.findIndex((other) => compare(item, other) < 0);
    few.splice(place < 0 ? few.length : place, 0, item);
    if (few.length > count) few.pop();
  }
  return few;
}

/**
 * What Home lists, from the active items. `attention` is the latest to expire and the far-off items whose
 * first reminder has come; `next` is the next ten others from today on.
 */
export function outlookOf(items, { today, soonWindowDays, locale }) {
  const statusOn = statusReader(today, soonWindowDays);
  const names = new Intl.Collator(locale, { numeric: true });
  const rank = (item) => PRIORITIES.indexOf(item.priority);
  const byDate = (direction) => (a, b) => {
    if (a.date !== b.date) return a.date < b.date ? -direction : direction;
    return rank(b) - rank(a) || names.compare(a.name, b.name);
  };
  const reach = new Array(LIMITS.offsetDays + 1);
  const isAnnounced = (item) =>
    statusOn(item.date) === 'on_track' &&
    item.reminderOffsets.some((offset) => item.date <= (reach[offset] ??= shiftDays(today, offset)));

  const ahead = items.filter((item) => item.date >= today);
  const past = items.filter((item) => item.date < today);
  const announced = firstFew(ahead.filter(isAnnounced), ATTENTION_COUNT, byDate(1));
  const others = ahead.filter((item) => !announced.includes(item));
  return {
    attention: [...firstFew(past, ATTENTION_COUNT, byDate(-1)), ...announced],
    moreExpired: past.length > ATTENTION_COUNT,
    next: firstFew(others, NEXT_COUNT, byDate(1)),
  };
}
