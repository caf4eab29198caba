import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyDay, holds, testEverywhere } from '../../testing/dayRules.js';
import { dayIn, daysBetween, fromLocalDate, isRealDay, shiftDays, shiftMonths, toLocalDate } from './days.js';
import { countStatuses, statusOf } from './status.js';

const itemOn = (date, fields) => ({ date, state: 'active', deleted: false, ...fields });

testEverywhere('an item dated today in Honolulu is expiring soon until midnight there', () => {
  const statusAt = (instant) => statusOf('2027-06-05', dayIn(Date.parse(instant), 'Pacific/Honolulu'), 7);
  assert.equal(statusAt('2027-06-05T23:59:59-10:00'), 'soon');
  assert.equal(statusAt('2027-06-06T00:00:00-10:00'), 'expired');
});

testEverywhere('a day survives the trip to the date picker and back', () => {
  assert.equal(toLocalDate('2027-06-07').getDate(), 7);
  holds(anyDay(), (day) => fromLocalDate(toLocalDate(day)) === day);
});

testEverywhere('the window includes today and its last day', () => {
  const items = ['09', '10', '11', '17', '18'].map((day) => itemOn(`2027-01-${day}`));
  assert.deepEqual(countStatuses(items, '2027-01-10', 7), { expired: 1, soon: 3, on_track: 1 });
});

test('only active items are counted', () => {
  const items = [{}, { state: 'used' }, { state: 'wasted' }, { deleted: true }].map((fields) =>
    itemOn('2027-01-05', fields),
  );
  assert.deepEqual(countStatuses(items, '2027-01-10', 7), { expired: 1, soon: 0, on_track: 0 });
});

testEverywhere(
  'at 23:30 in New York, the night before the clocks change, the next day is one day away',
  () => {
    assert.equal(
      daysBetween(dayIn(Date.parse('2027-03-13T23:30-05:00'), 'America/New_York'), '2027-03-14'),
      1,
    );
  },
);

testEverywhere('status follows the count of days', () => {
  holds(
    anyDay(),
    fc.integer({ min: -70, max: 70 }),
    fc.integer({ min: 1, max: 60 }),
    (today, days, window) => {
      const date = shiftDays(today, days);
      assert.equal(daysBetween(today, date) + 0, days);
      assert.equal(
        statusOf(date, today, window),
        days < 0 ? 'expired' : days <= window ? 'soon' : 'on_track',
      );
    },
  );
});

test('months keep to their own length', () => {
  assert.equal(shiftMonths('2027-01-31', 1), '2027-02-28');
  assert.deepEqual(['2028-02-29', '2027-02-29', '2100-02-29', '2027-2-1'].map(isRealDay), [
    true,
    false,
    false,
    false,
  ]);
});
