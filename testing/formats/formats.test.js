import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startTestServer, temporaryFolder } from '../../server/testing/server.js';
import { openLocalStore } from '../../src/db/localStore.js';
import { openNodeSqlite } from '../nodeSqlite.js';

// Each folder here holds databases as a release wrote them. They are never regenerated.
const RELEASES = ['1.0.0'];
const SYNCED = ['Crème fraîche 2027-01-14', 'Gym 2027-01-31'];

const summary = (items) => items.map(({ name, date }) => `${name} ${date}`).sort();

function copyOf(t, release, name) {
  const folder = temporaryFolder();
  t.after(() => rmSync(folder, { recursive: true }));
  copyFileSync(new URL(`${release}/${name}`, import.meta.url), join(folder, name));
  return join(folder, name);
}

for (const release of RELEASES) {
  test(`a phone's database from ${release} opens whole, with its unsent change`, async (t) => {
    const shown = {};
    const sqlite = openNodeSqlite(copyOf(t, release, 'phone.db'));
    const onCommit = (patch) => Object.assign(shown, patch);
    const store = await openLocalStore({ sqlite, newId: randomUUID, now: Date.now, onCommit });
    await store.load();
    await store.close();

    assert.deepEqual(summary(shown.items.put), [...SYNCED, 'Passport 2031-05-02']);
    assert.deepEqual([shown.spaces.put[0].name, shown.unsent], ['Home', 1]);
  });

  test(`a server's database from ${release} opens whole`, async (t) => {
    const server = await startTestServer({ sqliteFile: copyOf(t, release, 'server.db') });
    try {
      const { items, spaces } = (await (await server.signIn('Owner')).call('GET', '/sync')).body;
      assert.deepEqual([summary(items), spaces[0].name], [SYNCED, 'Home']);
    } finally {
      await server.close();
    }
  });
}
