import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDays } from './days.js';
import { countOutcomes, outcomeOf, ownTally, weeklyOutcomes } from './outcomes.js';

const TODAY = '2027-03-10';
const closed = (state, daysAgo, fields) => ({
  state,
  date: TODAY,
  closedOn: shiftDays(TODAY, -daysAgo),
  closedBy: 'me',
  createdBy: 'me',
  deleted: false,
  ...fields,
});

test('an item is saved when it is used on or before its date, and neither when it is used later', () => {
  assert.equal(outcomeOf(closed('used', 1)), 'saved');
  assert.equal(outcomeOf(closed('used', 0)), 'saved');
  assert.equal(outcomeOf(closed('used', 0, { date: '2027-03-09' })), null);
  assert.equal(outcomeOf(closed('wasted', 1)), 'wasted');
});

test('a restored or deleted item counts as nothing', () => {
  const items = [closed('active', 0, { closedOn: null }), closed('wasted', 0, { deleted: true })];
  assert.deepEqual(countOutcomes(items, TODAY, null), { saved: 0, wasted: 0 });
});

test('the last 30 and 90 days include today', () => {
  const items = [0, 29, 30, 89, 90].map((daysAgo) => closed('used', daysAgo));
  assert.deepEqual(
    [30, 90, null].map((days) => countOutcomes(items, TODAY, days).saved),
    [2, 4, 5],
  );
});

test('the trend has whole weeks that end today', () => {
  const items = [-1, 0, 6, 7, 14].map((daysAgo) => closed('wasted', daysAgo));
  assert.deepEqual(weeklyOutcomes([...items, closed('used', 13)], TODAY, 2), [
    { from: '2027-02-25', to: '2027-03-03', saved: 1, wasted: 1 },
    { from: '2027-03-04', to: TODAY, saved: 0, wasted: 3 },
  ]);
});

test("a person's own tally leaves out what others added and saved", () => {
  const items = [
    closed('used', 1, { createdBy: 'member' }),
    closed('used', 1, { closedBy: 'member' }),
    closed('wasted', 1),
  ];
  assert.deepEqual(ownTally(items, 'me'), { added: 2, saved: 1 });
});
