import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PRIORITIES } from './choices.js';
import { firstInOrder, itemOrder, SORTS } from './order.js';

const items = fc.array(
  fc.record({
    id: fc.uuid(),
    name: fc.constantFrom('Äpfel', 'apfel', 'Egg 2', 'Egg 10', 'Zucchini'),
    date: fc.constantFrom('2027-01-09', '2027-01-10', '2028-01-01'),
    priority: fc.constantFrom(...PRIORITIES),
  }),
  { size: 'medium' },
);
const arrangements = fc.record({ sort: fc.constantFrom(...SORTS), reversed: fc.boolean() });

test('the first rows of a list are the start of the whole list, sorted', () => {
  fc.assert(
    fc.property(items, arrangements, fc.integer({ min: 1, max: 40 }), (list, arrangement, count) => {
      const compare = itemOrder({ ...arrangement, locale: 'en' });
      assert.deepEqual(firstInOrder(list, count, compare), [...list].sort(compare).slice(0, count));
    }),
    { seed: 1 },
  );
});
