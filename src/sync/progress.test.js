import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anActivity } from '../../testing/sync/records.js';
import { MINUTE, syncAll, twoPhones } from '../../testing/sync/stories.js';
import { shiftDays } from '../domain/days.js';
import { ownTally } from '../domain/outcomes.js';
import { createProgressRecorder } from './progress.js';

const TODAY = '2027-01-10';

/** Resolves to the types that the phone queued. */
function recorderOf(phone, today = TODAY) {
  const record = createProgressRecorder(phone.store, () => ({
    today,
    figures: { ...ownTally(phone.shown.items.values(), phone.userId), sharedSpaces: 0, expired: 0 },
    badges: phone.shown.badges,
    progress: phone.shown.progress,
  }));
  return async () => (await record()).map(({ type }) => type);
}

async function useOneADay(phone, days) {
  for (let daysAgo = 0; daysAgo < days; daysAgo += 1) {
    const day = shiftDays(TODAY, -daysAgo);
    const item = await phone.addItem({ state: 'used', closedOn: day, closedBy: phone.userId });
    await phone.save('activity', anActivity(item, { action: 'used', day }));
  }
}

test('a week offline gives a second phone the same streak, Buddy and badges', async () => {
  const { a, b } = await twoPhones();
  await useOneADay(a, 7);
  const recordOnA = recorderOf(a);
  assert.deepEqual(await recordOnA(), ['badge', 'badge', 'progress']);
  await syncAll(a, b);

  const { updatedAt: _updatedAt, ...progress } = b.shown.progress;
  assert.deepEqual(progress, { streakDays: 7, lastStreakDate: TODAY, mood: 'happy', xp: 70 });
  assert.deepEqual([...b.shown.badges.keys()].sort(), ['first_item', 'streak_7']);
  assert.deepEqual([await recordOnA(), await recorderOf(b)()], [[], []]);
});

test('two phones that disagree about the day do not answer each other', async () => {
  const { world, a, b } = await twoPhones();
  await useOneADay(a, 3);
  await syncAll(a, b);
  const recorders = new Map([
    [a, recorderOf(a)],
    [b, recorderOf(b, shiftDays(TODAY, 2))],
  ]);
  const queued = [];
  for (const phone of [a, b, a, b]) {
    world.advance(MINUTE);
    queued.push(await recorders.get(phone)());
    await syncAll(phone, a, b);
  }
  assert.deepEqual(queued, [['badge', 'progress'], ['progress'], [], []]);
});

test('what could not be queued while read-only is queued afterwards', async () => {
  const { a } = await twoPhones();
  const record = recorderOf(a);
  await a.store.setReadOnly('unknown_session');
  await assert.rejects(record(), { code: 'read_only' });
  await a.store.setReadOnly(null);
  assert.deepEqual(await record(), ['badge', 'progress']);
});
