import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { KINDS, PRIORITIES } from './choices.js';
import { shiftDays } from './days.js';
import { FACETS, tallyBy } from './facets.js';
import { findItems } from './search.js';
import { countStatuses, statusReader, STATUSES } from './status.js';

const TODAY = '2027-01-10';
const statusOn = statusReader(TODAY, 7);

const item = (name, fields) => ({
  id: name,
  name,
  date: TODAY,
  notes: '',
  category: '',
  location: '',
  spaceId: 'home',
  priority: 'normal',
  kind: 'expiry',
  state: 'active',
  deleted: false,
  ...fields,
});
const found = (items, options) =>
  findItems(items, { statusOn, locale: 'en', ...options }).map(({ name }) => name);

for (const [name, query] of [
  ['Crème fraîche', 'creme'],
  ['Creme fraiche', ' CRÈME '],
  ['Ben’s rice', "ben's"],
  ['Smørrebrød', 'smorrebrod'],
  ['Weißwurst', 'weisswurst'],
  ['Молоко', 'МОЛ'],
  ['Milk 2% (organic)', '2% (org'],
  ['<b>a\\b</b>', '<b>a\\'],
]) {
  test(`"${query}" finds "${name}" alone`, () => {
    assert.deepEqual(found([item(name), item('Tea')], { query }), [name]);
  });
}

test('a query has no wildcards', () => {
  for (const query of ['%', '.*', 'M_lk', '[m]']) assert.deepEqual(found([item('Milk')], { query }), []);
});

test('each word must be in the name, notes or category', () => {
  const items = [item('Milk', { notes: 'for pancakes', category: 'Dairy', location: 'Fridge' })];
  assert.deepEqual(found(items, { query: 'dairy pancake milk' }), ['Milk']);
  assert.deepEqual(found(items, { query: 'milk fridge' }), []);
  assert.deepEqual(found(items, { query: 'milkfor' }), []);
});

test('used, wasted and deleted items are never found', () => {
  const gone = [item('a', { state: 'used' }), item('b', { state: 'wasted' }), item('c', { deleted: true })];
  assert.deepEqual(found([...gone, item('d')]), ['d']);
});

test('names sort as the locale does, with numbers in numeric order', () => {
  const items = ['Zucchini', 'banana', 'Äpfel', 'Éclair'].map((name) => item(name));
  assert.deepEqual(found(items, { sort: 'name' }), ['Äpfel', 'banana', 'Éclair', 'Zucchini']);
  assert.deepEqual(found(items, { sort: 'name', locale: 'sv' }), ['banana', 'Éclair', 'Zucchini', 'Äpfel']);
  assert.deepEqual(found([item('Jar 10'), item('Jar 2')], { sort: 'name' }), ['Jar 2', 'Jar 10']);
});

test('a new item takes its place by date, in either direction', () => {
  const items = [12, 20, 15].map((day) => item(`${day}`, { date: `2027-01-${day}` }));
  assert.deepEqual(found(items, { sort: 'date' }), ['12', '15', '20']);
  assert.deepEqual(found(items, { sort: 'date', reversed: true }), ['20', '15', '12']);
});

test('priority sorts high first, and ties stay soonest first when reversed', () => {
  const items = [item('later', { date: '2027-02-01' }), item('sooner'), item('high', { priority: 'high' })];
  assert.deepEqual(found(items, { sort: 'priority' }), ['high', 'sooner', 'later']);
  assert.deepEqual(found(items, { sort: 'priority', reversed: true }), ['sooner', 'later', 'high']);
});

test('values of one filter widen the list, and further filters narrow it', () => {
  const items = [
    item('a', { location: 'Fridge' }),
    item('b', { location: 'fridge', kind: 'renewal' }),
    item('c', { location: 'Pantry' }),
    item('d'),
  ];
  assert.deepEqual(found(items, { filters: { location: ['fridge', ''] } }), ['a', 'b', 'd']);
  assert.deepEqual(found(items, { filters: { location: ['fridge', ''], kind: ['expiry'] } }), ['a', 'd']);
});

const label = fc.constantFrom('', 'Fridge', 'fridge', 'Café', 'cafe', 'Pantry');
const households = fc
  .array(
    fc.record({
      date: fc.integer({ min: -3, max: 10 }).map((days) => shiftDays(TODAY, days)),
      category: label,
      location: label,
      spaceId: fc.constantFrom('home', 'cabin'),
      priority: fc.constantFrom(...PRIORITIES),
      kind: fc.constantFrom(...KINDS),
      state: fc.constantFrom('active', 'active', 'used', 'wasted'),
      deleted: fc.constantFrom(false, false, true),
    }),
    { size: 'medium' },
  )
  .map((list) => list.map((fields, index) => item(`${index}`, fields)));

test('every count on Home and in Browse equals the length of the list it opens', () => {
  const property = fc.property(households, (items) => {
    const listed = (filters) => found(items, { filters }).length;
    const check = (tally, filters) => {
      assert.equal(tally.items.length, listed(filters));
      if (!filters.status) assert.equal(tally.expired, listed({ ...filters, status: ['expired'] }));
    };

    const cards = countStatuses(items, TODAY, 7);
    for (const status of STATUSES) assert.equal(cards[status], listed({ status: [status] }));
    for (const facet of FACETS) {
      const tallies = [...tallyBy(items, facet, statusOn).values()];
      tallies.forEach((tally) => check(tally, { [facet]: [tally.key] }));
      assert.equal(tallies.flatMap((tally) => tally.items).length, listed({}));
    }
    for (const space of tallyBy(items, 'space', statusOn).values()) {
      for (const place of tallyBy(space.items, 'location', statusOn).values()) {
        check(place, { space: [space.key], location: [place.key] });
      }
    }
  });
  fc.assert(property, { seed: 4 });
});
