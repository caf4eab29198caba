import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy, household, invite, outcomeOf, upload } from '../family/testing/household.js';
import { onEachDatabase } from '../testing/databases.js';

const isOpen = async (answer) => (await outcomeOf(answer)) !== '403 tier';

/** The gates that let this client through. A scan of no upload gets past its gate and no further. */
async function openGates(client) {
  const gates = {
    photos: await isOpen(upload(client)),
    scans: await isOpen(client.call('POST', '/scans', { imageHandle: 'none' })),
  };
  const { limit } = (await client.call('GET', '/devices')).body;
  return [limit, ...Object.keys(gates).filter((gate) => gates[gate])].join(' ');
}

onEachDatabase('plans', (start) => {
  test('each tier opens its own gates, going up and coming down', async (t) => {
    const client = await (await start(t)).signIn();
    const ladder = [
      ['free', '1', '403 tier'],
      ['plus', '3 photos', '403 tier'],
      ['ai_pro', '3 photos scans', '403 tier'],
      ['family_plus', '3 photos', '201'],
      ['family_ai_pro', '3 photos scans', '201'],
    ];
    for (const [step, [tier, gates, invited]] of [...ladder, ...[...ladder].reverse()].entries()) {
      assert.equal((await buy(client, tier)).profile.tier, tier);
      assert.equal(await openGates(client), gates, tier);
      assert.equal(await outcomeOf(invite(client, `guest${step}@example.com`)), invited, tier);
    }
  });

  test("a member has their own features and those of the owner's family plan", async (t) => {
    const { owner, member } = await household(await start(t));
    const cases = [
      ['family_plus', 'free', '3 photos'],
      ['family_ai_pro', 'free', '3 photos scans'],
      ['family_plus', 'ai_pro', '3 photos scans'],
      ['ai_pro', 'free', '1'],
      ['free', 'plus', '3 photos'],
    ];
    for (const [ownerTier, memberTier, gates] of cases) {
      await buy(owner, ownerTier);
      await buy(member, memberTier);
      assert.equal(await openGates(member), gates, `${ownerTier} and ${memberTier}`);
    }
  });

  test('a device past the limit gets in by upgrading, and a downgrade keeps the device in use', async (t) => {
    const server = await start(t);
    const [first, second] = [await server.signIn(), await server.signIn()];
    assert.equal((await buy(second, 'free')).deviceLimitReached, true);
    assert.equal((await buy(second, 'plus')).deviceLimitReached, false);
    assert.deepEqual((await second.call('GET', '/billing')).body, {
      tier: 'plus',
      period: 'monthly',
      grantsEnabled: true,
    });
    await buy(first, 'free');
    assert.equal(await outcomeOf(first.call('GET', '/sync')), '200');
    assert.equal(await outcomeOf(second.call('GET', '/sync')), '401 signed_out');
  });

  test("the owner's downgrade leaves a member one device", async (t) => {
    const server = await start(t);
    const { owner, member } = await household(server);
    const second = await server.signIn('Member');
    await buy(owner, 'plus');
    const outcomes = await Promise.all(
      [member, second].map((client) => outcomeOf(client.call('GET', '/sync'))),
    );
    assert.deepEqual(outcomes.sort(), ['200', '401 signed_out']);
  });

  test('with granting off, only the way back to Free is open', async (t) => {
    const client = await (await start(t, { env: { GRANT_PLANS: 'off' } })).signIn('Owner', { tier: 'plus' });
    const change = (plan) => outcomeOf(client.call('PUT', '/billing', plan));
    assert.equal(await change({ tier: 'ai_pro', period: 'yearly' }), '403 grants_off');
    assert.equal(await change({ tier: 'gold', period: 'yearly' }), '400 invalid');
    assert.equal(await change({ tier: 'plus' }), '400 invalid');
    assert.equal(await change({ tier: 'free' }), '200');
    assert.deepEqual((await client.call('GET', '/billing')).body, {
      tier: 'free',
      period: null,
      grantsEnabled: false,
    });
  });
});
