import { PRIORITIES } from './choices.js';
import { remember } from './remember.js';

export const SORTS = ['date', 'name', 'priority'];

/** Compares text as the locale does, with numbers in numeric order. */
const textOrder = remember((locale) => new Intl.Collator(locale, { numeric: true }).compare);

export const nameOrder = (locale) => (a, b) => textOrder(locale)(a.name, b.name);

export const plainOrder = (a, b) => (a < b ? -1 : Number(a > b));
const byDate = (a, b) => plainOrder(a.date, b.date);
const byPriority = (a, b) => PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);

/** Soonest, A to Z or highest priority first. `reversed` turns that round, but not the order of ties. */
export function itemOrder({ sort = 'date', reversed = false, locale } = {}) {
  const byName = nameOrder(locale);
  const [first, second, third] = {
    date: [byDate, byPriority, byName],
    name: [byName, byDate, byPriority],
    priority: [byPriority, byDate, byName],
  }[sort];
  const direction = reversed ? -1 : 1;
  return (a, b) => direction * first(a, b) || second(a, b) || third(a, b) || plainOrder(a.id, b.id);
}

/** The first `count` in the order of `compare`, without sorting the rest. */
export function firstInOrder(items, count, compare) {
  let best = [];
  let last;
  const trim = () => best.sort(compare).slice(0, count);
  items.forEach((item) => {
    if (last && compare(item, last) > 0) return;
    if (best.push(item) < count * 2) return;
    best = trim();
    last = best.at(-1);
  });
  return trim();
}
