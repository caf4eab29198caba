import assert from 'node:assert/strict';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { readConfig, SettingError } from './config.js';
import { openDatabase } from './db/database.js';
import { onPostgres } from './testing/databases.js';
import { outcomeOf } from './testing/households.js';
import { anItem } from './testing/records.js';
import { startTestServer, temporaryFolder } from './testing/server.js';

async function start(t, options) {
  const server = await startTestServer(options);
  t.after(server.close);
  return server;
}

const naming = (name) => (error) => error instanceof SettingError && error.message.includes(name);

test('a bad setting is named in a sentence', async (t) => {
  const bad = {
    PORT: '80a',
    PUBLIC_URL: 'https://example.com/app',
    DATABASE_URL: 'mysql://db',
    OIDC_ISSUER: 'http://example.com',
    GOOGLE_CLIENT_ID: 'without-a-secret',
    GRANT_PLANS: 'maybe',
    TRUST_PROXY: 'everyone',
  };
  for (const [name, value] of Object.entries(bad))
    assert.throws(() => readConfig({ [name]: value }), naming(name));
  for (const everyone of ['0.0.0.0/0', 'loopback, ::/0'])
    assert.throws(() => readConfig({ TRUST_PROXY: everyone }), naming('TRUST_PROXY'));

  const { url, env } = await start(t);
  for (const [name, value] of Object.entries({
    PORT: new URL(url).port,
    DATA_DIR: join(env.DATA_DIR, 'access-code'),
    DATABASE_URL: `postgresql:///none?host=${env.DATA_DIR}`,
  })) {
    await assert.rejects(startTestServer({ env: { [name]: value } }), naming(name));
  }
});

onPostgres('settings', (startOnPostgres) => {
  test('a user who does not own the database is named in a sentence', async (t) => {
    const { db, env } = await startOnPostgres(t);
    const asGuest = readConfig({
      ...env,
      DATABASE_URL: env.DATABASE_URL.replace('user=postgres', 'user=guest'),
    });
    await sql`create role guest login`.execute(db);
    await assert.rejects(openDatabase(asGuest), naming('must own the database'));
    await sql`revoke create on schema public from public`.execute(db);
    await sql`drop table kysely_migration, kysely_migration_lock`.execute(db);
    await assert.rejects(openDatabase(asGuest), naming('must own the database'));
  });
});

test('the browser build is served, and its screens load it', async (t) => {
  const webDir = temporaryFolder();
  t.after(() => rmSync(webDir, { recursive: true }));
  mkdirSync(join(webDir, '_expo'));
  const files = {
    'index.html': 'app',
    'sw.js': 'worker',
    '_expo/a.js': 'plain',
    '_expo/a.js.gz': gzipSync('packed'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webDir, name), content);
  const server = await start(t, { webDir });
  async function get(path, headers) {
    const answer = await server.call('GET', path, undefined, headers);
    return [answer.status, `${answer.body}`, answer.headers.get('cache-control')];
  }

  for (const path of ['/', '/signed-in?code=1', '/item/1', '/devices']) {
    assert.deepEqual(await get(path, { accept: 'text/html' }), [200, 'app', 'no-cache'], path);
  }
  assert.deepEqual(await get('/sw.js'), [200, 'worker', 'no-cache']);
  assert.deepEqual(await get('/_expo/a.js'), [200, 'packed', 'public, max-age=31536000, immutable']);
  assert.equal(outcomeOf(await server.call('GET', '/nothing')), '404 not_found');
  assert.equal(outcomeOf(await server.call('POST', '/nothing', {})), '404 not_found');
  for (const path of ['/%zz', '/%00', '/..%2faccess-code', `/${'a'.repeat(5000)}`, '/_expo/', '/sw.js/x']) {
    assert.match(outcomeOf(await server.call('GET', path)), /^4\d\d \w+/, path);
  }
});

test('the log has requests, but no secret or item text', async (t) => {
  const lines = [];
  const server = await start(t, { logLevel: 'debug', logStream: { write: (line) => lines.push(line) } });
  const owner = await server.signIn();
  await owner.save('item', anItem(owner, { name: 'Insulin' }));
  await owner.call('POST', '/sync', '{"name": Insulin');
  await server.call('GET', `/?access_code=${server.accessCode}`);
  await server.call('GET', '/health');
  assert.match(lines.join(''), /"route":"\/sync","status":400/);
  for (const secret of [owner.token, server.accessCode, 'Insulin', 'example.com']) {
    assert.ok(!lines.join('').includes(secret), secret);
  }
});

test('requests are counted per account, and per address without a session', async (t) => {
  const server = await start(t, { rateLimit: 20 });
  const [busy, quiet] = [await server.signIn('Busy'), await server.signIn('Quiet')];
  for (const client of [busy, server]) {
    for (let count = 0; count < 20; count += 1) await client.call('GET', '/sync');
    const refused = await client.call('GET', '/sync');
    assert.deepEqual([outcomeOf(refused), refused.headers.has('retry-after')], ['429 rate_limited', true]);
  }
  assert.deepEqual(
    [(await quiet.call('GET', '/sync')).status, (await server.call('GET', '/health')).status],
    [200, 200],
  );
});
