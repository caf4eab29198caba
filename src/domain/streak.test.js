import assert from 'node:assert/strict';
import { test } from 'node:test';
import { streakOf } from './streak.js';

const march = (dayOfMonth) => `2027-03-${dayOfMonth}`;
const on = (dayOfMonth, action = 'used') => ({ day: march(dayOfMonth), action });
const lengthOn = (dayOfMonth, actions) => streakOf(actions, march(dayOfMonth)).days;

test('each day with something used, edited or renewed adds one, however much was done', () => {
  const actions = [on(10), on(11, 'edited'), on(12, 'renewed'), on(12)];
  assert.deepEqual(streakOf(actions, march(12)), { days: 3, lastDay: march(12), wastedToday: false });
});

test('creating and deleting do not count', () => {
  assert.equal(lengthOn(10, [on(10, 'created'), on(10, 'deleted')]), 0);
});

test('the streak survives midnight, and ends once a whole day is missed', () => {
  const actions = [on(10), on(11)];
  assert.equal(lengthOn(12, actions), 2);
  assert.deepEqual(streakOf(actions, march(13)), { days: 0, lastDay: null, wastedToday: false });
  assert.equal(lengthOn(13, [...actions, on(13)]), 1);
});

test('a day with waste ends the streak, and the next day starts a new one', () => {
  const actions = [on(10), on(11), on(11, 'wasted')];
  assert.deepEqual(streakOf(actions, march(11)), { days: 0, lastDay: null, wastedToday: true });
  assert.equal(lengthOn(12, [...actions, on(12)]), 1);
});

test('flying west into yesterday takes no day away', () => {
  assert.equal(lengthOn(11, [on(10), on(11), on(12)]), 3);
});
