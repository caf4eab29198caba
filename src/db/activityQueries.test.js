import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openNodeSqlite } from '../../testing/nodeSqlite.js';
import { shiftDays, utcMidnightOf } from '../domain/days.js';
import { saveActivity } from './activity.js';
import { readFeed, readStreak } from './activityQueries.js';
import { migrate } from './migrate.js';

const TODAY = '2027-03-10';

function entry(daysAgo, action, fields) {
  const day = shiftDays(TODAY, -daysAgo);
  const at = utcMidnightOf(day);
  return { id: randomUUID(), itemId: 'milk', spaceId: 'home', userId: 'me', action, at, day, ...fields };
}

async function logOf(entries) {
  const sqlite = openNodeSqlite();
  await migrate(sqlite);
  await saveActivity({ sqlite, patch: {} }, entries);
  return sqlite;
}

const streakDaysOf = async (entries) => (await readStreak(await logOf(entries), 'me', TODAY)).days;
const usedDaily = (length, lastDaysAgo = 0) =>
  Array.from({ length }, (_, index) => entry(lastDaysAgo + index, 'used'));

test('a streak of any length is read whole', async () => {
  for (const length of [0, 1, 34, 35, 36, 37, 400]) {
    assert.equal(await streakDaysOf(usedDaily(length)), length);
    assert.equal(await streakDaysOf(usedDaily(length, 1)), length);
  }
});

test('a week offline counts by the days of the actions, whenever they arrive', async () => {
  const arrivedToday = usedDaily(7).map((used) => ({ ...used, at: utcMidnightOf(TODAY) }));
  assert.equal(await streakDaysOf(arrivedToday), 7);
});

test('an Undo takes back a use or a waste, and does not count itself', async () => {
  for (const mistake of [entry(0, 'used'), entry(0, 'wasted')]) {
    const undo = entry(0, 'edited', { undoes: mistake.id });
    assert.equal(await streakDaysOf([...usedDaily(2, 1), mistake, undo]), 2);
  }
});

test("other people's actions and lost conflicts neither add to the streak nor end it", async () => {
  const others = [entry(0, 'used', { userId: 'member' }), entry(1, 'wasted', { userId: 'member' })];
  const lost = entry(0, 'edited', { overwritten: { name: 'Milk' } });
  assert.equal(await streakDaysOf([entry(1, 'used'), ...others, lost]), 1);
});

test('the feed has the newest entries first, without lost conflicts', async () => {
  const sqlite = await logOf([
    entry(3, 'created'),
    entry(1, 'used', { userId: 'member' }),
    entry(2, 'renewed'),
    entry(0, 'edited', { overwritten: { name: 'Milk' } }),
  ]);
  assert.deepEqual(
    (await readFeed(sqlite, 2)).map(({ action, userId }) => `${userId} ${action}`),
    ['member used', 'me renewed'],
  );
});
