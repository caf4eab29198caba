import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  codesOf,
  family,
  MINUTE,
  namesOf,
  syncAll,
  syncWithoutPull,
  syncWithoutReply,
  tapReplies,
  twoPhones,
} from '../../testing/sync/stories.js';

test('a removed member’s refused push stays refused when it arrives again after a new invite', async () => {
  const { world, a, member, id, familyId } = await family();
  await member.editItem(id, { name: 'Member’s' });
  await world.removeMember(familyId, member.userId);
  const request = await syncWithoutReply(member, { arrives: true });
  await world.addMember(familyId, member.userId);

  assert.equal(JSON.parse((await world.deliver(request)).text).results[0].status, 403);
  await syncAll(member, a);
  assert.deepEqual([a.item(id).name, member.item(id).name], ['Milk', 'Milk']);
  assert.deepEqual(
    member.shown.refused.map(({ item }) => item.name),
    ['Member’s'],
  );
});

test('a removed member loses the space, its items and other people’s activity', async () => {
  const { world, member, id, familyId } = await family();
  await member.editItem(id, { quantity: 2 });
  await member.sync();
  await world.removeMember(familyId, member.userId);
  await member.sync();
  assert.deepEqual([namesOf(member.shown.spaces), member.shown.items.size], [['Home'], 0]);
  assert.deepEqual(
    (await member.store.activityOf(id)).map(({ userId }) => userId),
    [member.userId],
  );
});

const killedWhen = (isDue) => async (member) => {
  member.power.cutWhen((step) => isDue(step, member.shown));
  await assert.rejects(member.sync());
  await member.launch();
};

async function beRefused(member, id) {
  await member.editItem(id, { quantity: 2 });
  await syncWithoutPull(member);
}

for (const [name, meanwhile] of [
  ['was refused', beRefused],
  ['pulled', (member) => member.sync()],
  ['was killed between the cursor and the rows', killedWhen((step) => step === 'after setItem')],
  ['was killed just after the rows', killedWhen((_, shown) => shown.items.size === 0)],
]) {
  test(`every item returns to a member who was removed, ${name}, and was invited again`, async () => {
    const { world, a, member, id, familyId, spaceId } = await family();
    await a.addItem({ name: 'Eggs', spaceId });
    await syncAll(a, member);
    await world.removeMember(familyId, member.userId);
    await meanwhile(member, id);
    await world.addMember(familyId, member.userId);
    await member.sync();
    assert.deepEqual(member.shown.items, a.shown.items);
  });
}

for (const watched of [true, false]) {
  test(`an item that moves out and back is on every phone, ${watched ? 'seen' : 'unseen'} on its way`, async () => {
    const { a, b, member, id, spaceId } = await family({ pageRows: 1 });
    await a.editItem(id, { spaceId: a.privateSpace.id });
    await a.sync();
    if (watched) {
      await syncAll(b, member);
      assert.deepEqual([b.item(id).spaceId, member.item(id)], [a.privateSpace.id, undefined]);
    }
    await a.editItem(id, { spaceId });
    await syncAll(a, b, member);
    for (const phone of [a, b, member]) assert.equal(phone.item(id).spaceId, spaceId);

    const replies = tapReplies(member);
    await member.reinstall();
    await member.sync();
    assert.deepEqual(
      replies.flatMap((text) => JSON.parse(text).removed),
      [],
    );
  });
}

for (const first of ['edit', 'move']) {
  test(`a private edit that loses to a move into a shared space never reaches members (${first} first)`, async () => {
    const { world, a, b, member, spaceId } = await family();
    const { id } = await a.addItem({ name: 'Tablets' });
    await syncAll(a, b);
    const replies = tapReplies(member);
    await b.editItem(id, { notes: 'Secret' });
    world.advance(MINUTE);
    await a.editItem(id, { spaceId });
    await syncAll(...(first === 'edit' ? [b, a] : [a, b]), member);

    assert.equal(member.item(id).name, 'Tablets');
    assert.doesNotMatch(replies.join(), /Secret/);
    await b.sync();
    assert.deepEqual(
      (await b.overwrittenVersionsOf(id)).map(({ notes }) => notes),
      ['Secret'],
    );
  });
}

for (const first of ['unsharing', 'rename']) {
  test(`a space stays private despite a later rename made offline (${first} first)`, async () => {
    const { world, a, b, member, spaceId } = await family();
    await a.editSpace(spaceId, { familyId: null });
    world.advance(MINUTE);
    await b.editSpace(spaceId, { name: 'Larder' });
    await syncAll(...(first === 'rename' ? [b, a] : [a, b]), a, b, member);
    for (const phone of [a, b]) assert.equal(phone.shown.spaces.get(spaceId).familyId, null);
    assert.deepEqual([namesOf(member.shown.spaces), member.shown.items.size], [['Home'], 0]);
  });
}

async function deleteSpaceWhileAdding() {
  const { a, b } = await twoPhones();
  const { id: spaceId } = await a.addSpace();
  await syncAll(a, b);
  await a.editSpace(spaceId, { deleted: true });
  return { a, b, spaceId, added: await b.addItem({ name: 'Paint', spaceId }) };
}

test('a space is not deleted once another phone has added to it', async () => {
  const { a, b, spaceId, added } = await deleteSpaceWhileAdding();
  await syncAll(b, a);
  assert.deepEqual(
    [codesOf(a.notices), a.shown.spaces.has(spaceId), a.item(added.id)],
    [['not_empty'], true, added],
  );
});

test('an item added to a space that is already deleted waits in "Couldn’t sync"', async () => {
  const { a, b, spaceId, added } = await deleteSpaceWhileAdding();
  await syncAll(a, b);
  assert.deepEqual([b.shown.spaces.has(spaceId), b.item(added.id)], [false, undefined]);
  assert.deepEqual(
    b.shown.refused.map(({ item }) => item),
    [added],
  );
});

test('a phone that finds no private space left makes one', async () => {
  const { a, b, familyId } = await family();
  const home = a.privateSpace;
  const garage = await a.addSpace();
  await syncAll(a, b);
  await a.editSpace(home.id, { familyId });
  await b.editSpace(garage.id, { deleted: true });
  await syncAll(a, b, a);
  assert.deepEqual(namesOf(a.shown.spaces), ['Home', 'Kitchen', 'Private']);
  assert.deepEqual([a.privateSpace.name, b.shown.spaces], ['Private', a.shown.spaces]);
});
