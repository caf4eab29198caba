import assert from 'node:assert/strict';
import { test } from 'node:test';
import { family, MINUTE, namesOf, syncAll, syncWithoutPull, twoPhones } from '../../testing/sync/stories.js';

async function restore(world, backup, phones) {
  await world.restore(backup);
  for (const phone of phones) {
    await assert.rejects(phone.sync(), { status: 401 });
    await phone.signIn();
  }
}

test('after a restore the owner still owns a newer shared space, though a member syncs first', async () => {
  const { world, a, member, familyId } = await family();
  const backup = await world.backup();
  const { id: spaceId } = await a.addSpace({ familyId });
  const paint = await a.addItem({ name: 'Paint', spaceId });
  await syncAll(a, member);
  await restore(world, backup, [a, member]);
  await syncAll(member, a, member);
  for (const phone of [a, member]) {
    assert.deepEqual([phone.shown.spaces.get(spaceId).ownerId, phone.item(paint.id)], [a.userId, paint]);
  }
});

test('after a restore a phone sends back all that it shows, unsent changes and history too', async () => {
  const { world, a, b, id } = await twoPhones();
  const garage = await a.addSpace();
  await a.editItem(id, { spaceId: garage.id });
  await syncAll(a, b);
  const backup = await world.backup();
  world.advance(MINUTE);
  await a.addItem({ name: 'Eggs' });
  await a.sync();
  await a.editItem(id, { spaceId: a.privateSpace.id });
  await a.editSpace(garage.id, { deleted: true });
  await restore(world, backup, [a, b]);
  await syncAll(a, b);
  assert.deepEqual([namesOf(b.shown.items), namesOf(b.shown.spaces)], [['Eggs', 'Milk'], ['Home']]);
  assert.deepEqual([b.shown.items, a.shown.refused], [a.shown.items, []]);
  assert.deepEqual(await b.store.activityOf(id), await a.store.activityOf(id));
});

test('a phone that sends its unsent changes just before a restore still ends up like the server', async () => {
  const { world, a, b, id } = await twoPhones();
  const backup = await world.backup();
  await a.addItem({ name: 'Eggs' });
  await a.engine.forgetServerCopy();
  await syncWithoutPull(a);
  await restore(world, backup, [a, b]);
  await syncAll(a, b);
  assert.deepEqual([a.shown.items, await a.activity()], [b.shown.items, await b.activity()]);
  assert.equal(a.item(id).name, 'Milk');
});
