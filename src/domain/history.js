import { DAY_MS, utcMidnightOf } from './days.js';
import { isActive } from './status.js';

export const ENDINGS = ['used', 'wasted', 'deleted'];

export const endingOf = (item) => (item.deleted ? 'deleted' : item.state);

// A later change, such as a renamed location, does not lift an item above those that ended after it.
const endedAt = ({ deleted, closedOn, updatedAt }) =>
  deleted || !closedOn ? updatedAt : Math.min(updatedAt, utcMidnightOf(closedOn) + DAY_MS * 1.5);

/** Used, wasted and deleted items, the latest to end first. */
export const pastItems = (items) =>
  items
    .filter((item) => !isActive(item))
    .map((item) => [endedAt(item), item])
    .sort(([a], [b]) => b - a)
    .map(([, item]) => item);
