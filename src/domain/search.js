import { PRIORITIES } from './choices.js';
import { matchesFilters } from './facets.js';
import { fold } from './labels.js';
import { remember } from './remember.js';
import { isActive } from './status.js';

export const SORTS = ['date', 'name', 'priority'];

/** Compares text as the locale does, with numbers in numeric order. */
export const textOrder = remember((locale) => new Intl.Collator(locale, { numeric: true }).compare);

const plainOrder = (a, b) => Number(a > b) - Number(a < b);
const byDate = (a, b) => plainOrder(a.date, b.date);
const byPriority = (a, b) => PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);

/** Soonest, A to Z or highest priority first. `reversed` turns that round, but not the order of ties. */
export function sortItems(items, { sort = 'date', reversed = false, locale } = {}) {
  const compareText = textOrder(locale);
  const byName = (a, b) => compareText(a.name, b.name);
  const [first, second, third] = {
    date: [byDate, byPriority, byName],
    name: [byName, byDate, byPriority],
    priority: [byPriority, byDate, byName],
  }[sort];
  const direction = reversed ? -1 : 1;
  return [...items].sort(
    (a, b) => direction * first(a, b) || second(a, b) || third(a, b) || plainOrder(a.id, b.id),
  );
}

// An edit makes a new item object, so a cached text is never out of date.
const searchTexts = new WeakMap();

function searchTextOf(item) {
  if (!searchTexts.has(item)) searchTexts.set(item, fold(`${item.name} ${item.notes} ${item.category}`));
  return searchTexts.get(item);
}

/** An item matches when each word of the query is somewhere in its name, notes or category. */
export function matchesQuery(query) {
  const words = fold(query).split(' ').filter(Boolean);
  return (item) => words.every((word) => searchTextOf(item).includes(word));
}

/** Keeps the order, so a list is sorted once and filtered at each keystroke. */
export function filterItems(items, { query = '', filters = {}, statusOn } = {}) {
  const inFilters = matchesFilters(filters, statusOn);
  const inQuery = matchesQuery(query);
  return items.filter((item) => isActive(item) && inFilters(item) && inQuery(item));
}

/** The matching active items in order. A status filter needs `statusOn` (see `statusReader`). */
export const findItems = (items, options) => sortItems(filterItems(items, options), options);
