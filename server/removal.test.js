import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '../src/domain/days.js';
import { backUp, restore } from './db/backups.js';
import { onEachDatabase } from './testing/databases.js';
import { addPhoto, columnOf, outcomeOf, sharingFamily, twoPhones } from './testing/households.js';
import { anActivity, anItem, aTemplate, LONG_AGO } from './testing/records.js';

onEachDatabase('purge, account deletion and restore', (start) => {
  test('30 days after a deletion arrives, the item, its photo and its lost versions are gone for good', async (t) => {
    const server = await start(t);
    const { a, b } = await twoPhones(server);
    const item = anItem(a, { photoHandle: await addPhoto(server, a) });
    const kept = anItem(a, { name: 'Kept' });
    await addPhoto(server, a);
    await a.push([item, { ...kept, deleted: true }, kept].map((record) => ({ type: 'item', record })));
    await a.save('item', { ...item, deleted: true, updatedAt: LONG_AGO + 9 });
    await b.save('item', { ...item, name: 'Lost', updatedAt: LONG_AGO + 5 });
    const { cursor } = await b.pull();

    server.clock.advance(29 * DAY_MS);
    await server.purge();
    assert.deepEqual(
      [(await b.pull(cursor)).items, await columnOf(server, 'photos', 'handle')],
      [[], [item.photoHandle]],
    );
    server.clock.advance(DAY_MS);
    await server.purge();
    const { items, activity } = await b.pull(cursor);
    const emptied = {
      id: item.id,
      spaceId: item.spaceId,
      updatedAt: LONG_AGO + 9,
      deleted: true,
      purged: true,
    };
    assert.deepEqual([items, activity.map((entry) => entry.overwritten)], [[emptied], [null]]);
    assert.deepEqual(await columnOf(server, 'photos', 'handle'), []);
    const late = await b.save('item', { ...item, updatedAt: server.clock.now() });
    assert.deepEqual([outcomeOf(late), late.record], ['410 purged', emptied]);
  });

  test('a change id is kept until 30 days after its device pushed without it', async (t) => {
    const server = await start(t);
    const owner = await server.signIn();
    const push = (...ids) => owner.push(ids.map((id) => ({ id, type: 'item', record: anItem(owner) })));
    async function idsAfter(days) {
      server.clock.advance(days * DAY_MS);
      await server.purge();
      return columnOf(server, 'changes', 'id');
    }
    await push('done', 'resent');
    assert.deepEqual(await idsAfter(90), ['done', 'resent']);
    await push('resent');
    assert.deepEqual(await idsAfter(90), ['done', 'resent'], 'a late repeat proves nothing');
    await push('resent', 'then');
    assert.deepEqual(await idsAfter(29), ['done', 'resent', 'then']);
    assert.deepEqual(await idsAfter(1), ['resent', 'then']);
  });

  test("deleting an account leaves only what it added to other people's spaces", async (t) => {
    const server = await start(t);
    const { owner, member, shared } = await sharingFamily(server);
    const item = anItem(member, { spaceId: shared.id, photoHandle: await addPhoto(server, member) });
    for (const record of [item, anItem(member)]) {
      await member.push([
        { type: 'item', record },
        { type: 'activity', record: anActivity(member, record) },
      ]);
    }
    await member.save('template', aTemplate(member));
    const { cursor } = await owner.pull();
    assert.equal(outcomeOf(await owner.call('DELETE', '/account')), '409 family_owner');
    assert.equal(outcomeOf(await member.call('DELETE', '/account')), '200');
    assert.equal(outcomeOf(await member.call('GET', '/sync')), '401 account_deleted');
    const { items, people } = await owner.pull(cursor);
    assert.deepEqual([items, people.length], [[{ ...item, photoHandle: null, updatedAt: LONG_AGO + 1 }], 1]);

    assert.equal(outcomeOf(await owner.call('DELETE', '/account')), '200');
    const tables = (await server.db.introspection.getTables()).map((table) => table.name);
    for (const table of tables.filter((name) => !['server', 'sessions', 'deletedAccounts'].includes(name))) {
      assert.deepEqual(await server.db.selectFrom(table).selectAll().execute(), [], table);
    }
    assert.notEqual((await server.signIn('Member')).id, member.id);
  });

  test('a restore brings the backup back under a new epoch, and a newer account its id', async (t) => {
    const server = await start(t);
    const { config } = server.app;
    const owner = await server.signIn();
    const item = anItem(owner);
    await owner.save('item', item);
    const file = await backUp(config);
    await owner.save('item', anItem(owner));
    const { cursor } = await owner.pull();
    const newcomer = await server.signIn('Newcomer');

    const junk = join(config.dataDir, 'junk');
    writeFileSync(junk, 'not a database');
    await assert.rejects(restore(config, junk), /not a backup|pg_restore failed/);
    await assert.rejects(backUp(config, file), /exists already/);
    assert.equal((await owner.pull()).items.length, 2);

    await restore(config, file);
    assert.equal(outcomeOf(await owner.call('GET', '/sync')), '401 unknown_session');
    const again = await server.signIn();
    const stale = await again.call('GET', `/sync?since=${cursor}`);
    assert.equal(outcomeOf(stale), '409 epoch_changed');
    assert.deepEqual((await again.pull(stale.body.cursor)).items, [item]);
    const returned = await server.signIn('Newcomer');
    assert.deepEqual([returned.id, returned.home.id], [newcomer.id, newcomer.home.id]);
  });
});
