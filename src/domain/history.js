import { isActive } from './status.js';

export const ENDINGS = ['used', 'wasted', 'deleted'];

export const endingOf = (item) => (item.deleted ? 'deleted' : item.state);

/** Used, wasted and deleted items, the most recently changed first. */
export const pastItems = (items) =>
  items.filter((item) => !isActive(item)).sort((a, b) => b.updatedAt - a.updatedAt);
