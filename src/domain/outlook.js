import { shiftDays } from './days.js';
import { firstInOrder, itemOrder } from './order.js';
import { remember } from './remember.js';
import { statusReader } from './status.js';

const NEXT_COUNT = 10;
const ATTENTION_COUNT = 3;

/**
 * What Home lists, from the active items. `attention` is the latest to expire and the far-off items whose
 * first reminder has come; `next` is the next ten others from today on.
 */
export function outlookOf(items, { today, soonWindowDays, locale }) {
  const statusOn = statusReader(today, soonWindowDays);
  const soonestFirst = itemOrder({ locale });
  const reachOf = remember((offset) => shiftDays(today, offset));
  const isAnnounced = (item) =>
    item.reminderOffsets.some((offset) => offset > soonWindowDays && item.date <= reachOf(offset)) &&
    statusOn(item.date) === 'on_track';

  const past = [];
  const ahead = [];
  items.forEach((item) => (item.date < today ? past : ahead).push(item));
  const expired = firstInOrder(past, ATTENTION_COUNT, itemOrder({ reversed: true, locale }));
  const announced = firstInOrder(ahead.filter(isAnnounced), ATTENTION_COUNT, soonestFirst);
  const soonest = firstInOrder(ahead, NEXT_COUNT + announced.length, soonestFirst);
  return {
    attention: [...expired, ...announced],
    moreExpired: past.length > ATTENTION_COUNT,
    next: soonest.filter((item) => !announced.includes(item)).slice(0, NEXT_COUNT),
  };
}
