import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/domain/days.js';
import { onEachDatabase } from '../testing/databases.js';
import { bringIn, buy, household, invite, outcomeOf, overview } from './testing/household.js';

const answer = (client, id, verb) => outcomeOf(client.call('POST', `/invites/${id}/${verb}`));

onEachDatabase('invites', (start) => {
  test('an owner with four members cannot invite a fifth', async (t) => {
    const server = await start(t);
    const { owner } = await household(server);
    for (const name of ['Second', 'Third', 'Fourth']) await bringIn(owner, await server.signIn(name));
    const { status, body } = await invite(owner, 'fifth@example.com');
    assert.deepEqual([status, body.error.message], [409, 'Family is full (5 people)']);
  });

  test('of the invites racing for the last seat, one gets it', async (t) => {
    const { owner } = await household(await start(t));
    for (const name of ['a', 'b']) await invite(owner, `${name}@example.com`);
    const outcomes = await Promise.all(
      [...'cdefgh'].map((name) => outcomeOf(invite(owner, `${name}@example.com`))),
    );
    assert.deepEqual(outcomes.sort(), ['201', ...Array(5).fill('409 family_full')]);
    assert.deepEqual((await overview(owner)).family.seats, { used: 5, limit: 5 });
  });

  test('addresses match in any letter case, and a malformed one is refused', async (t) => {
    const server = await start(t);
    const { owner, member } = await household(server);
    for (const typed of [
      '',
      'guest',
      'guest@',
      'guest@example',
      'a b@example.com',
      'a@b.com, c@d.com',
      'a\0@b.com',
    ]) {
      assert.equal(await outcomeOf(invite(owner, typed)), '400 bad_email', typed);
    }
    const { body } = await invite(owner, ' Guest@EXAMPLE.com ');
    assert.equal(await outcomeOf(invite(owner, 'guest@example.com')), '409 already_invited');
    assert.equal(await outcomeOf(invite(owner, 'MEMBER@example.com')), '409 already_member');

    const guest = await server.signIn('Guest', { email: 'gUest@example.com' });
    assert.deepEqual((await overview(guest)).invitesForMe, [
      { id: body.id, ownerName: 'Owner', ownerEmail: 'owner@example.com', expiresAt: body.expiresAt },
    ]);
    const { invites, seats } = (await overview(member)).family;
    assert.deepEqual([invites, seats.used], [[], 3]);
  });

  test('only the owner invites or revokes, and only the invitee answers', async (t) => {
    const server = await start(t);
    const { owner, member } = await household(server);
    const stranger = await server.signIn('Stranger');
    const { id } = (await invite(owner, 'guest@example.com')).body;
    assert.equal(await outcomeOf(invite(member, 'other@example.com')), '403 not_owner');
    assert.equal(await outcomeOf(member.call('DELETE', `/invites/${id}`)), '403 not_owner');
    assert.equal(await outcomeOf(stranger.call('DELETE', `/invites/${id}`)), '404 not_found');
    assert.equal(await outcomeOf(stranger.call('DELETE', '/invites/unknown')), '404 not_found');
    for (const verb of ['accept', 'decline']) assert.equal(await answer(stranger, id, verb), '404 not_found');
  });

  test('revoking, declining and seven days each free the seat and close the invite', async (t) => {
    const server = await start(t);
    const { owner } = await household(server);
    const guest = await server.signIn('Guest');
    const endings = [
      [(id) => owner.call('DELETE', `/invites/${id}`), '404 not_found'],
      [(id) => answer(guest, id, 'decline'), '404 not_found'],
      [() => server.clock.advance(DAY_MS), '410 invite_expired'],
    ];
    for (const [end, refusal] of endings) {
      const { id } = (await invite(owner, guest.profile.email)).body;
      server.clock.advance(6 * DAY_MS);
      assert.equal((await overview(owner)).family.seats.used, 3);
      await end(id);
      assert.equal((await overview(owner)).family.seats.used, 2);
      assert.deepEqual((await overview(guest)).invitesForMe, []);
      assert.equal(await answer(guest, id, 'accept'), refusal);
    }
  });

  test('a person who accepts two invites at once joins one family', async (t) => {
    const server = await start(t);
    const guest = await server.signIn('Guest');
    const ids = [];
    for (const name of ['First', 'Second']) {
      const owner = await server.signIn(name);
      await buy(owner, 'family_plus');
      ids.push((await invite(owner, guest.profile.email)).body.id);
    }
    const outcomes = await Promise.all(ids.map((id) => answer(guest, id, 'accept')));
    assert.deepEqual(outcomes.sort(), ['200', '409 in_family']);
  });

  test("nobody joins after the owner's plan has ended", async (t) => {
    const server = await start(t);
    const { owner } = await household(server);
    const guest = await server.signIn('Guest');
    const { id } = (await invite(owner, guest.profile.email)).body;
    await buy(owner, 'plus');
    assert.equal(await answer(guest, id, 'accept'), '409 plan_ended');
  });
});
