import assert from 'node:assert/strict';
import { test } from 'node:test';
import { badgeGoals, moodOf, xpOf } from './rewards.js';

const NOTHING = { added: 0, saved: 0, streakDays: 0, sharedSpaces: 0 };
const goalOf = (code, figures, held = []) =>
  badgeGoals({ ...NOTHING, ...figures }, new Set(held)).find((goal) => goal.code === code);

for (const [code, figure, target] of [
  ['first_item', 'added', 1],
  ['saved_10', 'saved', 10],
  ['streak_7', 'streakDays', 7],
  ['streak_30', 'streakDays', 30],
  ['shared_space', 'sharedSpaces', 1],
]) {
  test(`${code} is earned at ${target} and never withdrawn`, () => {
    const earned = { code, reached: target, target, earned: true };
    assert.deepEqual(goalOf(code, { [figure]: target - 1 }), {
      ...earned,
      reached: target - 1,
      earned: false,
    });
    assert.deepEqual(goalOf(code, { [figure]: target }), earned);
    assert.deepEqual(goalOf(code, { [figure]: target + 1 }), earned);
    assert.deepEqual(goalOf(code, {}, [code]), earned);
  });
}

for (const [expired, streakDays, mood] of [
  [0, 2, 'content'],
  [0, 3, 'happy'],
  [1, 3, 'content'],
  [5, 0, 'content'],
  [6, 30, 'sad'],
]) {
  test(`Buddy is ${mood} with ${expired} expired and a streak of ${streakDays}`, () => {
    assert.equal(moodOf({ expired, streakDays }), mood);
  });
}

test('each saved item is 10 xp', () => {
  assert.equal(xpOf(3), 30);
});
