import { fold } from './labels.js';
import { remember } from './remember.js';
import { isActive } from './status.js';

/** "Fridge" and "fridge " share a key. The key of no label is ''. */
export const labelKey = remember(fold);

/** The ways to filter, group and count items. Filters and counts read the same key, so they agree. */
const KEY_READERS = {
  status: (item, statusOn) => statusOn(item.date),
  space: (item) => item.spaceId,
  category: (item) => labelKey(item.category),
  location: (item) => labelKey(item.location),
  priority: (item) => item.priority,
  kind: (item) => item.kind,
};

export const FACETS = Object.keys(KEY_READERS);

/** Facets whose values are text that people type. */
export const isLabelFacet = (facet) => facet === 'category' || facet === 'location';

/** `filters` maps facets to keys. An item needs one of the keys of every facet that lists any. */
export function matchesFilters(filters, statusOn) {
  const wanted = FACETS.filter((facet) => filters[facet]?.length > 0);
  return (item) => wanted.every((facet) => filters[facet].includes(KEY_READERS[facet](item, statusOn)));
}

/** Splits the active items by one facet, keeping their order: a Map of key → { key, items, expired }. */
export function tallyBy(items, facet, statusOn) {
  const tallies = new Map();
  items.forEach((item) => {
    if (!isActive(item)) return;
    const key = KEY_READERS[facet](item, statusOn);
    if (!tallies.has(key)) tallies.set(key, { key, items: [], expired: 0 });
    const tally = tallies.get(key);
    tally.items.push(item);
    if (statusOn(item.date) === 'expired') tally.expired += 1;
  });
  return tallies;
}

/** The filters with one value switched on or off. */
export function toggleFilter(filters, facet, key) {
  const keys = filters[facet] ?? [];
  return { ...filters, [facet]: keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key] };
}
