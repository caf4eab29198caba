import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachDatabase } from '../testing/databases.js';
import { anItem, aSpace } from '../testing/records.js';
import { bringIn, buy, household, outcomeOf, overview } from './testing/household.js';

const idsOf = (records) => records.map(({ id }) => id);
const spaceSeenBy = async (client, space) => (await client.pull()).spaces.find(({ id }) => id === space.id);
const addTo = (client, space) => client.save('item', anItem(client, { spaceId: space.id }));

onEachDatabase('a family', (start) => {
  test('a new member gets the backlog, a removed one loses it, and joining again brings it back', async (t) => {
    const { owner, member, space, item } = await household(await start(t));
    const joined = await member.pull();
    assert.deepEqual(idsOf(joined.items), [item.id]);

    assert.equal(await outcomeOf(owner.call('DELETE', `/members/${member.id}`)), '200');
    const removed = await member.pull(joined.cursor);
    assert.deepEqual([idsOf(removed.spaces), removed.profile.familyId], [[member.home.id], null]);
    assert.equal((await addTo(member, space)).status, 403);

    await bringIn(owner, member);
    assert.deepEqual(idsOf((await member.pull(removed.cursor)).items), [item.id]);
  });

  test('a member can leave but not remove, and the owner cannot leave', async (t) => {
    const server = await start(t);
    const { owner, member } = await household(server);
    const stranger = await server.signIn('Stranger');
    const remove = (client, { id }) => outcomeOf(client.call('DELETE', `/members/${id}`));
    assert.equal(await remove(member, owner), '403 not_owner');
    assert.equal(await remove(stranger, member), '403 not_owner');
    assert.equal(await outcomeOf(member.call('DELETE', '/family')), '403 not_owner');
    assert.equal(await remove(owner, stranger), '404 not_found');
    assert.equal(await remove(stranger, stranger), '404 not_found');
    assert.equal(await remove(owner, owner), '409 family_owner');
    assert.equal(await remove(member, member), '200');
    assert.deepEqual(idsOf((await overview(owner)).family.members), [owner.id]);
  });

  test('a member has three devices, and on leaving keeps the one in use', async (t) => {
    const server = await start(t);
    const { member } = await household(server);
    const more = [
      await server.signIn('Member'),
      await server.signIn('Member'),
      await server.signIn('Member'),
    ];
    assert.deepEqual(
      more.map((client) => client.deviceLimitReached),
      [false, false, true],
    );
    await member.call('DELETE', `/members/${member.id}`);
    const outcomes = [member, more[0], more[1]].map((client) => outcomeOf(client.call('GET', '/sync')));
    assert.deepEqual(await Promise.all(outcomes), ['200', '401 signed_out', '401 signed_out']);
  });

  test("when the owner's plan ends, members read and only the owner writes", async (t) => {
    const { owner, member, space, item } = await household(await start(t));
    await buy(owner, 'free');
    assert.equal((await overview(member)).family.active, false);
    assert.deepEqual(idsOf((await member.pull()).items), [item.id]);
    assert.deepEqual([(await addTo(member, space)).status, (await addTo(owner, space)).status], [403, 200]);
    await buy(owner, 'family_plus');
    assert.equal((await addTo(member, space)).status, 200);
  });

  test('a transfer needs a family plan, and moves the shared spaces', async (t) => {
    const { owner, member, familyId, space, item } = await household(await start(t));
    const transfer = (from, to) => outcomeOf(from.call('POST', '/family/transfer', { memberId: to.id }));
    assert.equal(await transfer(owner, member), '409 needs_family_plan');
    assert.equal((await buy(member, 'family_ai_pro')).profile.familyId, familyId);
    assert.equal(await transfer(member, member), '403 not_owner');
    assert.equal(await outcomeOf(owner.call('DELETE', '/account')), '409 family_owner');

    assert.equal(await transfer(owner, member), '200');
    const { family, profile } = await overview(owner);
    assert.deepEqual(
      family.members.map(({ id, role }) => [id, role]),
      [
        [member.id, 'owner'],
        [owner.id, 'member'],
      ],
    );
    assert.equal(profile.familyTier, 'family_ai_pro');
    assert.equal(profile.familyOwnerId, member.id);
    assert.equal((await spaceSeenBy(owner, space)).ownerId, member.id);
    assert.equal(await spaceSeenBy(member, owner.home), undefined);

    assert.equal(await outcomeOf(owner.call('DELETE', '/account')), '200');
    assert.deepEqual(idsOf((await member.pull()).items), [item.id]);
  });

  test('dissolving makes shared spaces private, and an edit made before it does not share them again', async (t) => {
    const { owner, member, familyId, space } = await household(await start(t));
    await addTo(member, space);
    const { body } = await owner.call('DELETE', '/family');
    assert.notEqual(body.family.id, familyId);
    assert.deepEqual(idsOf(body.family.members), [owner.id]);

    await owner.save('space', { ...space, name: 'Larder', updatedAt: space.updatedAt + 1 }, space.updatedAt);
    assert.equal((await spaceSeenBy(owner, space)).familyId, null);
    assert.equal((await owner.pull()).items.length, 2);
    assert.equal(await spaceSeenBy(member, space), undefined);
    assert.equal((await overview(member)).family, null);
    assert.equal(await outcomeOf(owner.call('DELETE', '/account')), '200');
  });

  test('someone with their own plan keeps their spaces on joining, and has a family again on leaving', async (t) => {
    const server = await start(t);
    const { owner, familyId } = await household(server);
    const guest = await server.signIn('Guest');
    const ownSpace = aSpace(guest, { familyId: (await buy(guest, 'family_plus')).profile.familyId });
    await guest.save('space', ownSpace);
    assert.equal((await bringIn(owner, guest)).family.id, familyId);
    assert.equal((await spaceSeenBy(guest, ownSpace)).familyId, null);
    assert.equal(await spaceSeenBy(owner, ownSpace), undefined);
    assert.equal((await guest.call('DELETE', `/members/${guest.id}`)).body.family.ownerId, guest.id);
  });
});
