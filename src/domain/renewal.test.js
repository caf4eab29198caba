import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyDay, holds, testEverywhere } from '../../testing/dayRules.js';
import { canRenew, nextRenewalDate, periodsBehind, renewalChanges } from './renewal.js';
import { statusOf } from './status.js';

const renewing = (date, renewalPeriod) => ({
  kind: 'renewal',
  date,
  renewalPeriod,
  anchorDay: null,
  state: 'active',
});
const renewed = (item, today = '2027-01-01') => ({ ...item, ...renewalChanges(item, today) });

function datesAfter(item, count) {
  if (count === 0) return [];
  const next = renewed(item);
  return [next.date, ...datesAfter(next, count - 1)];
}

testEverywhere('a renewal adds one period', () => {
  assert.equal(nextRenewalDate({ date: '2025-03-01', renewalPeriod: 'yearly' }), '2026-03-01');
  assert.equal(nextRenewalDate({ date: '2027-11-15', renewalPeriod: 'quarterly' }), '2028-02-15');
});

testEverywhere('the day of the month is remembered through shorter months', () => {
  assert.deepEqual(datesAfter(renewing('2027-01-31', 'monthly'), 3), [
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  assert.deepEqual(datesAfter(renewing('2028-02-29', 'yearly'), 4).slice(2), ['2031-02-28', '2032-02-29']);
});

test('an anchor from before the date was edited is ignored', () => {
  assert.equal(
    nextRenewalDate({ date: '2027-03-15', renewalPeriod: 'monthly', anchorDay: 31 }),
    '2027-04-15',
  );
});

test('one renewal adds one period even when that is still in the past', () => {
  const item = renewing('2027-01-15', 'monthly');
  assert.deepEqual(renewalChanges(item, '2027-04-20'), {
    date: '2027-02-15',
    anchorDay: 15,
    startDate: '2027-04-20',
  });
  assert.equal(statusOf('2027-02-15', '2027-04-20', 7), 'expired');
  assert.equal(periodsBehind(item, '2027-04-20'), 4);
});

test('catching up lands where renewing one period at a time would', () => {
  const period = fc.constantFrom('monthly', 'quarterly', 'yearly');
  holds(
    anyDay('2020-01-01', '2026-12-31'),
    anyDay('2027-01-01', '2028-12-31'),
    period,
    (date, today, renewalPeriod) => {
      const item = renewing(date, renewalPeriod);
      let stepped = item;
      while (stepped.date < today) stepped = renewed(stepped, today);
      assert.equal(renewalChanges(item, today, { catchUp: true }).date, stepped.date);
    },
  );
});

test('only an active renewal with a period and a next date in range can be renewed', () => {
  const item = renewing('2027-01-15', 'monthly');
  assert.equal(canRenew(item), true);
  const spoilers = [
    { kind: 'expiry' },
    { renewalPeriod: 'none' },
    { state: 'used' },
    { deleted: true },
    { date: '2200-12-15' },
  ];
  for (const fields of spoilers) assert.equal(canRenew({ ...item, ...fields }), false);
});
