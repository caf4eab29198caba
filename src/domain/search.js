import { matchesFilters } from './facets.js';
import { fold } from './labels.js';
import { itemOrder } from './order.js';
import { isActive } from './status.js';

// An edit makes a new item object, so a cached text is never out of date.
const searchTexts = new WeakMap();

function searchTextOf(item) {
  let text = searchTexts.get(item);
  if (text === undefined) {
    text = fold(`${item.name} ${item.notes} ${item.category}`);
    searchTexts.set(item, text);
  }
  return text;
}

/** Does the slow part of a first search ahead of its keystroke. */
export const prepareSearch = (items) => items.forEach(searchTextOf);

/** An item matches when each word of the query is somewhere in its name, notes or category. */
export function matchesQuery(query) {
  const words = fold(query).split(' ').filter(Boolean);
  if (words.length === 0) return () => true;
  return (item) => words.every((word) => searchTextOf(item).includes(word));
}

/** The matching active items, in the order given. A status filter needs `statusOn` (see `statusReader`). */
export function filterItems(items, { query = '', filters = {}, statusOn } = {}) {
  const inFilters = matchesFilters(filters, statusOn);
  const inQuery = matchesQuery(query);
  return items.filter((item) => isActive(item) && inFilters(item) && inQuery(item));
}

export const findItems = (items, options) => filterItems(items, options).sort(itemOrder(options));
