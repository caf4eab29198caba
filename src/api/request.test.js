import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { createRequest } from './request.js';
import { syncCalls } from './sync.js';

async function serve(t, answer, token = 'secret') {
  const seen = [];
  const server = createServer(async (incoming, response) => {
    seen.push({ url: incoming.url, headers: incoming.headers, body: await buffer(incoming) });
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return { seen, request: createRequest({ baseUrl, getToken: async () => token, fetch }) };
}

const replying = (status, body) => (response) =>
  response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
const refusal = (code) => ({ error: { code, message: 'No.' } });

test('sends JSON with the token and returns the reply', async (t) => {
  const { seen, request } = await serve(t, replying(200, { ok: true }));
  assert.deepEqual(await request('/x', { method: 'POST', body: { name: 'Crème' } }), { ok: true });
  assert.equal(seen[0].headers.authorization, 'Bearer secret');
  assert.equal(seen[0].headers['content-type'], 'application/json');
  assert.deepEqual(JSON.parse(seen[0].body), { name: 'Crème' });
});

test('a call with no token and no body sends neither header, and 204 is null', async (t) => {
  const { seen, request } = await serve(t, replying(204, ''), null);
  assert.equal(await request('/x', { method: 'DELETE' }), null);
  assert.deepEqual([seen[0].headers.authorization, seen[0].headers['content-type']], [undefined, undefined]);
});

test('bytes go raw, and a long JSON body can go compressed', async (t) => {
  const { seen, request } = await serve(t, replying(200, {}));
  await request('/x', { method: 'POST', body: new Uint8Array([1, 2]), contentType: 'image/jpeg' });
  assert.deepEqual([[...seen[0].body], seen[0].headers['content-type']], [[1, 2], 'image/jpeg']);

  const body = { notes: '🥛'.repeat(1000) };
  await request('/x', { method: 'POST', body, gzip: true });
  assert.equal(seen[1].headers['content-encoding'], 'gzip');
  assert.deepEqual(JSON.parse(gunzipSync(seen[1].body)), body);
});

for (const [name, status, body, code, unreachable] of [
  ['our refusal', 409, refusal('family_full'), 'family_full', false],
  ['our 401', 401, refusal('signed_out'), 'signed_out', false],
  ['a rate limit', 429, refusal('rate_limited'), 'rate_limited', true],
  ['a server fault', 503, refusal('unavailable'), 'unavailable', true],
  ['a Wi-Fi portal’s page', 200, '<h1>Accept the terms</h1>', 'foreign_reply', true],
  ['a proxy’s 401', 401, { error: 'Unauthorized' }, 'foreign_reply', true],
  ['an empty 404', 404, '', 'foreign_reply', true],
]) {
  test(`${name} throws ${code}, ${unreachable ? 'worth repeating' : 'a verdict'}`, async (t) => {
    const { request } = await serve(t, replying(status, body));
    await assert.rejects(request('/x'), { name: 'ApiError', status, code, unreachable });
  });
}

test('a dropped connection is unreachable', async (t) => {
  const { request } = await serve(t, (response) => response.destroy());
  await assert.rejects(request('/x'), { code: 'no_connection', unreachable: true });
});

for (const [name, answer] of [
  ['never answers', () => undefined],
  ['stops half way through its answer', (response) => response.writeHead(200).write('{"items":')],
]) {
  test(`gives up on a server that ${name}`, async (t) => {
    const { request } = await serve(t, answer);
    await assert.rejects(request('/x', { timeoutMs: 50 }), { code: 'timeout', unreachable: true });
  });
}

test('sync calls take no JSON that is not a sync reply', async (t) => {
  const changes = [{ id: 'a.1' }, { id: 'a.2' }];
  for (const body of [null, { status: 'ok' }, { serverTime: 1, results: [{ id: 'a.1', status: 200 }] }]) {
    const { preparePush, pull } = syncCalls((await serve(t, replying(200, body))).request);
    await assert.rejects(preparePush({ changes })(), { code: 'foreign_reply', unreachable: true });
    await assert.rejects(pull(), { code: 'foreign_reply', unreachable: true });
  }
});
