import assert from 'node:assert/strict';
import { test } from 'node:test';
import { syncAll, twoPhones } from '../../testing/sync/stories.js';
import { isLastPrivateSpace, isNameTaken, spaceRemoval } from './spaces.js';

const home = { id: 'home', name: 'Home', ownerId: 'me', familyId: null };
const cafe = { id: 'cafe', name: 'Café', ownerId: 'me', familyId: null };
const theirHome = { id: 'theirs', name: 'Home', ownerId: 'owner', familyId: 'family' };

test('a name is taken whatever its case, accents or spacing, but a space may keep its own', () => {
  assert.equal(isNameTaken(' CAFE ', [home, cafe]), true);
  assert.equal(isNameTaken('cafe', [home, cafe], 'home'), true);
  assert.equal(isNameTaken('Cabin', [home, cafe]), false);
  assert.equal(isNameTaken('home', [home, theirHome], 'home'), false);
});

test('shared spaces do not stand in for the last private one', () => {
  assert.equal(isLastPrivateSpace(home, [home, theirHome]), true);
  assert.equal(isLastPrivateSpace(home, [home, cafe]), false);
  assert.equal(isLastPrivateSpace(theirHome, [home, theirHome]), false);
});

test('deleting a space loses no item on any phone, whether active, used or deleted', async () => {
  const { a, b } = await twoPhones();
  const target = a.privateSpace;
  const cabin = await a.addSpace({ name: 'Cabin' });
  for (const fields of [{}, { state: 'used' }, { deleted: true }]) {
    await a.addItem({ spaceId: cabin.id, ...fields });
  }
  await syncAll(a, b);
  await a.store.write(() => spaceRemoval(cabin, [...a.shown.items.values()], target.id));
  await syncAll(a, b);
  for (const { shown, notices } of [a, b]) {
    assert.deepEqual([[...shown.spaces.keys()], notices], [[target.id], []]);
    assert.deepEqual(
      [...shown.items.values()].map((item) => item.spaceId),
      Array(4).fill(target.id),
    );
  }
});
