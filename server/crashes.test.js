import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { clientAt } from './testing/client.js';
import { onEachDatabase, onPostgres } from './testing/databases.js';
import { sharingFamily } from './testing/households.js';
import { spawnServer } from './testing/process.js';
import { anActivity, anItem } from './testing/records.js';

const KILLS = 50;

const withActivity = (client, item) => [
  { type: 'item', record: item },
  { type: 'activity', record: anActivity(client, item) },
];

async function spawnFor(t, server) {
  const child = await spawnServer(server.env);
  t.after(() => child.stop());
  return child;
}

onEachDatabase('a server process', (start) => {
  test(`loses no acknowledged change to ${KILLS} kills in mid-write`, async (t) => {
    const server = await start(t);
    const owner = await server.signIn();
    const acknowledged = [];

    async function writeUntilKilled(client, onAnswer) {
      for (;;) {
        const items = Array.from({ length: 10 }, () => anItem(owner));
        const results = await client
          .push(items.flatMap((item) => withActivity(owner, item)))
          .catch((error) => {
            if (error instanceof assert.AssertionError) throw error;
          });
        if (!results) return;
        assert.ok(results.every((result) => result.status === 200));
        acknowledged.push(...items);
        onAnswer();
      }
    }

    // The next process starts while this one is at work, since starting is the slow part.
    let starting = spawnFor(t, server);
    for (let kill = 1; kill <= KILLS; kill += 1) {
      const ready = starting;
      if (kill < KILLS) starting = spawnFor(t, server);
      const child = await ready;
      const killSoon = () => delay(kill % 10).then(() => child.stop('SIGKILL'));
      await Promise.all([1, 2, 3].map(() => writeUntilKilled(clientAt(child.url, owner.token), killSoon)));
    }

    const { items, activity } = await owner.pull();
    const stored = new Set(items.map((item) => item.id));
    assert.ok(acknowledged.length >= KILLS * 10);
    assert.deepEqual(
      acknowledged.filter((item) => !stored.has(item.id)),
      [],
    );
    assert.deepEqual(
      new Set(activity.map((entry) => entry.itemId)),
      stored,
      'a push is stored whole or not at all',
    );
  });

  test('finishes the request under way when it is told to stop', async (t) => {
    const server = await start(t);
    const owner = await server.signIn();
    const child = await spawnFor(t, server);
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const push = request(`${child.url}/sync`, { method: 'POST', headers });
    await once(push, 'continue');
    const exitCode = child.stop();
    await delay(100);
    push.end(JSON.stringify({ changes: [{ id: '1', type: 'item', record: anItem(owner) }] }));
    const [response] = await once(push, 'response');
    assert.deepEqual(
      [response.resume().statusCode, await exitCode, (await owner.pull()).items.length],
      [200, 0, 1],
    );
  });
});

onPostgres('two server processes', (start) => {
  test('skip no change under concurrent writers', async (t) => {
    const server = await start(t, { pageRows: 7 });
    const { owner, member, shared } = await sharingFamily(server);
    const urls = [server.url, (await spawnFor(t, server)).url];
    const written = [];
    async function write(url, person) {
      for (let count = 0; count < 25; count += 1) {
        const item = anItem(person, { spaceId: shared.id });
        await clientAt(url, person.token).push(withActivity(person, item));
        written.push(item.id);
      }
    }
    let isWriting = true;
    const writers = urls.flatMap((url) => [owner, member, owner, member].map((person) => write(url, person)));
    const writing = Promise.all(writers).finally(() => (isWriting = false));

    const seen = { items: [], activity: [] };
    for (let turn = 0, cursor, isLast = false; !isLast; turn += 1) {
      isLast = !isWriting;
      const page = await clientAt(urls[turn % 2], member.token).pull(cursor);
      cursor = page.cursor;
      seen.items.push(...page.items.map((item) => item.id));
      seen.activity.push(...page.activity.map((entry) => entry.itemId));
    }
    await writing;
    written.sort();
    assert.deepEqual([written.length, seen.items.sort(), seen.activity.sort()], [200, written, written]);
  });

  test('give an id that two accounts race for to only one', async (t) => {
    const server = await start(t);
    const rivals = [await server.signIn('Owner'), await server.signIn('Stranger')];
    for (let race = 0; race < 10; race += 1) {
      const { id } = anItem(rivals[0]);
      const results = await Promise.all(rivals.map((rival) => rival.save('item', anItem(rival, { id }))));
      assert.deepEqual(results.map((result) => result.status).sort(), [200, 403]);
    }
  });
});
