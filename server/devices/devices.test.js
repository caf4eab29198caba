import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { onEachDatabase } from '../testing/databases.js';
import { columnOf, outcomeOf } from '../testing/households.js';
import { anItem } from '../testing/records.js';

const PUBLIC = /^\w+ \/(health|openapi\.json|auth\/(authorize|callback|local|token|google))$/;
const MINUTE_MS = 60_000;
const FOR_LIMITED = [
  'GET /billing',
  'GET /devices',
  'POST /auth/signout',
  'POST /devices/{id}/signout',
  'PUT /billing',
];

onEachDatabase('devices', (start) => {
  test('a second Free phone waits until it signs the first one out', async (t) => {
    const server = await start(t);
    const a = await server.signIn();
    await a.call('PUT', '/devices/current', { pushToken: 'token' });
    const b = await server.signIn();
    assert.equal(outcomeOf(await b.call('GET', '/sync')), '403 device_limit');
    const { body: waiting } = await b.call('GET', '/devices');
    assert.deepEqual(
      [waiting.devices.map((one) => one.id), waiting.deviceLimitReached],
      [[a.device.id], true],
    );
    assert.ok(waiting.devices[0].lastSyncedAt >= a.profile.createdAt);
    assert.ok((await columnOf(server, 'devices', 'pushToken')).includes('token'));

    const stranger = await server.signIn('Stranger');
    assert.equal((await stranger.call('POST', `/devices/${a.device.id}/signout`)).status, 404);
    const { body: after } = await b.call('POST', `/devices/${a.device.id}/signout`);
    assert.deepEqual([after.devices.map((one) => one.current), after.deviceLimitReached], [[true], false]);
    assert.equal(outcomeOf(await b.call('GET', '/sync')), '200');
    assert.equal(outcomeOf(await a.call('GET', '/sync')), '401 signed_out');
  });

  test('a sign-in that waits for an hour ends, however often it asks, and can be made again', async (t) => {
    const server = await start(t);
    const active = await server.signIn();
    const waiting = await server.signIn();
    server.clock.advance(59 * MINUTE_MS);
    assert.equal(outcomeOf(await waiting.call('GET', '/devices')), '200');
    server.clock.advance(MINUTE_MS);
    assert.equal(outcomeOf(await waiting.call('GET', '/devices')), '401 signed_out');
    assert.equal(outcomeOf(await active.call('POST', '/auth/signout')), '200');
    assert.equal(outcomeOf(await waiting.call('GET', '/sync')), '401 signed_out');

    const again = await server.signIn('Owner', { device: waiting.device });
    server.clock.advance(120 * MINUTE_MS);
    assert.equal(outcomeOf(await again.call('GET', '/sync')), '200');
    assert.equal(outcomeOf(await waiting.call('GET', '/sync')), '401 signed_out');
  });

  test('a device that a downgrade signed out gets its full hour at the next sign-in', async (t) => {
    const server = await start(t);
    const kept = await server.signIn('Owner', { tier: 'plus' });
    const dropped = await server.signIn();
    await kept.call('PUT', '/billing', { tier: 'free' });
    server.clock.advance(120 * MINUTE_MS);
    assert.equal(outcomeOf(await dropped.call('GET', '/sync')), '401 signed_out');

    const back = await server.signIn('Owner', { device: dropped.device });
    server.clock.advance(59 * MINUTE_MS);
    assert.equal(outcomeOf(await back.call('GET', '/sync')), '403 device_limit');
    await back.call('POST', `/devices/${kept.device.id}/signout`);
    server.clock.advance(120 * MINUTE_MS);
    assert.equal(outcomeOf(await back.call('GET', '/sync')), '200');
  });

  test('phones that sign in together never pass the limit', async (t) => {
    const server = await start(t);
    await server.signIn('Owner', { tier: 'plus' });
    const phones = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
    assert.equal(phones.filter((phone) => !phone.deviceLimitReached).length, 2);
  });

  test('signing in again is the same device, and ends a push that was still on its way', async (t) => {
    const server = await start(t);
    const first = await server.signIn();
    const headers = { authorization: `Bearer ${first.token}`, 'content-type': 'application/json' };
    const stalled = request(`${server.url}/sync`, { method: 'POST', headers, agent: false });
    stalled.write('{"changes":');
    await once(server.app.server, 'request');
    const second = await server.signIn('Owner', { device: first.device });
    stalled.end(`${JSON.stringify([{ id: '1', type: 'item', record: anItem(first) }])}}`);
    const [response] = await once(stalled, 'response');
    assert.deepEqual(
      [response.resume().statusCode, second.deviceLimitReached, (await second.pull()).items],
      [401, false, []],
    );
  });

  test('no route lets in a stranger or a signed-out device, and few a limited one', async (t) => {
    const server = await start(t);
    const signedOut = await server.signIn();
    await signedOut.call('POST', '/auth/signout');
    await server.signIn();
    const { paths } = (await server.call('GET', '/openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );

    const openToLimited = [];
    for (const route of routes.filter((one) => !PUBLIC.test(one))) {
      const [method, path] = route.replace(/\{\w+\}/g, randomUUID()).split(' ');
      const tryAs = async (client) =>
        outcomeOf(await client.call(method, path, method === 'GET' ? undefined : {}));
      assert.equal(await tryAs(server), '401 unknown_session', route);
      assert.equal(await tryAs(signedOut), '401 signed_out', route);
      if ((await tryAs(await server.signIn())) !== '403 device_limit') openToLimited.push(route);
    }
    assert.deepEqual(openToLimited.sort(), FOR_LIMITED);
  });
});
