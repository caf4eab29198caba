import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { openNodeSqlite } from '../../testing/nodeSqlite.js';
import { anActivity, anItem, aSpace } from '../../testing/sync/records.js';
import { LIMITS } from '../domain/limits.js';
import { openLocalStore } from './localStore.js';
import { PUSH_SIZE, readChangesAfter, readOldestChanges } from './queue.js';
import { keepRefused } from './refused.js';
import { saveServerVersions } from './serverVersions.js';

const NOW = Date.UTC(2027, 0, 10);
const milk = anItem({ spaceId: randomUUID(), createdBy: randomUUID() });
const asItem = (record) => ({ type: 'item', record });

async function open({ db = new Database(':memory:'), state = { ready: true } } = {}) {
  const patches = [];
  const store = await openLocalStore({
    sqlite: openNodeSqlite(db),
    newId: randomUUID,
    now: () => NOW,
    onCommit: (patch) => patches.push(patch),
  });
  await store.commit((draft) => Object.assign(draft.state, state));
  patches.length = 0;
  const loaded = async () => {
    await store.load();
    return patches.at(-1);
  };
  return { db, store, patches, loaded, queued: () => store.read(readOldestChanges) };
}

test('a write stamps its record, queues it with its activity and reports one patch', async () => {
  const { store, patches, queued } = await open({ state: { ready: true, serverOffset: 250 } });
  const activity = anActivity(milk);
  const written = await store.write(() => [asItem(milk), { type: 'activity', record: activity }]);

  const stamped = { ...milk, updatedAt: NOW + 250 };
  assert.deepEqual(written, [asItem(stamped), { type: 'activity', record: activity }]);
  assert.deepEqual(patches, [{ items: { put: [stamped], drop: [] }, unsent: 1, activityChanged: true }]);
  assert.deepEqual(
    (await queued()).map(({ record }) => record),
    [stamped, activity],
  );
  assert.deepEqual(await store.activityOf(milk.id), [activity]);
});

test('an empty write changes nothing', async () => {
  const { store, patches } = await open();
  assert.deepEqual(await store.write(() => []), []);
  assert.deepEqual(patches, []);
});

test('writing is refused before the first page and while read-only, also after a relaunch', async () => {
  const fresh = await open({ state: {} });
  await assert.rejects(
    fresh.store.write(() => [asItem(milk)]),
    { code: 'not_ready' },
  );

  const { db, store } = await open();
  await store.setReadOnly('signed_out');
  const relaunched = await open({ db });
  await assert.rejects(
    relaunched.store.write(() => [asItem(milk)]),
    { code: 'read_only' },
  );
  assert.equal((await relaunched.loaded()).readOnly, 'signed_out');
});

test('a write that fails half way leaves nothing, and the next one works', async () => {
  const { store, patches, queued } = await open();
  const broken = { type: 'activity', record: anActivity(milk, { day: null }) };
  await assert.rejects(
    store.write(() => [asItem(milk), broken]),
    /NOT NULL/,
  );
  assert.deepEqual([patches, await queued()], [[], []]);

  await store.write(() => [asItem(milk)]);
  assert.equal(patches[0].unsent, 1);
});

test('writes that overlap take turns, and each sees the one before', async () => {
  const { store, patches } = await open();
  const addOne = () => [asItem({ ...milk, quantity: (patches.at(-1)?.items.put[0].quantity ?? 0) + 1 })];
  await Promise.all([store.write(addOne), store.write(addOne), store.write(addOne)]);
  assert.equal(patches.at(-1).items.put[0].quantity, 3);
});

test('an edit keeps the base of the previous entry when the server’s version moves on', async () => {
  const { store, queued } = await open();
  const serverHas = (updatedAt) =>
    store.transact((sqlite) =>
      saveServerVersions(sqlite, new Map([[`item:${milk.id}`, { ...milk, updatedAt }]])),
    );
  const eggs = { ...milk, id: randomUUID() };
  await serverHas(NOW - 20);
  await store.write(() => [asItem(milk), asItem(eggs)]);
  await serverHas(NOW - 10);
  await store.write(() => [asItem(milk), asItem(eggs)]);
  assert.deepEqual(
    (await queued()).map(({ base }) => base),
    [NOW - 20, null, NOW - 20, null],
  );
});

test('loading shows the newest entry of each record, deleted items too, but no deleted space', async () => {
  const { db, store } = await open();
  const space = aSpace();
  await store.write(() => [asItem(milk), { type: 'space', record: space }]);
  await store.write(() => [
    asItem({ ...milk, deleted: true }),
    { type: 'space', record: { ...space, deleted: true } },
  ]);

  const patch = await (await open({ db })).loaded();
  assert.deepEqual(patch.items.put, [{ ...milk, deleted: true, updatedAt: NOW }]);
  assert.deepEqual(patch.spaces.put, []);
  assert.equal(patch.unsent, 4);
});

test('loading returns every record of a large account', async () => {
  const { store, loaded } = await open();
  const versions = new Map(Array.from({ length: 10_000 }, (_, id) => [`item:${id}`, { id: `${id}` }]));
  await store.transact((sqlite) => saveServerVersions(sqlite, versions));
  assert.deepEqual((await loaded()).items.put, [...versions.values()]);
});

test('any text and number comes back exactly as written', async () => {
  const { store, queued } = await open();
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\ud83d', '\0', `"]}',\\`));
  const property = fc.asyncProperty(
    text,
    fc.double({ min: 0, max: 1e9, noNaN: true }),
    async (notes, quantity) => {
      const [{ record }] = await store.write(() => [asItem({ ...milk, notes, quantity })]);
      assert.deepEqual((await queued()).at(-1).record, record);
    },
  );
  await fc.assert(property, { seed: 1 });
});

test('a push of the largest records there can be stays within the server’s limits', async () => {
  // JSON spends six bytes on a control character.
  const longest = (length) => '\u0001'.repeat(length);
  const label = longest(LIMITS.label);
  const overwritten = {
    ...milk,
    ...{ name: longest(LIMITS.itemName), notes: longest(LIMITS.notes), photoHandle: longest(100) },
    ...{ unit: label, category: label, location: label },
  };
  const { store, queued } = await open();
  await store.write(() =>
    Array.from({ length: PUSH_SIZE + 2 }, () => ({
      type: 'activity',
      record: anActivity(milk, { overwritten }),
    })),
  );
  const changes = await queued();
  assert.equal(changes.length, PUSH_SIZE);
  assert.ok(PUSH_SIZE <= LIMITS.pushChanges);
  assert.ok(Buffer.byteLength(JSON.stringify({ changes })) < LIMITS.pushBytes * 0.9);
  assert.equal((await store.read((sqlite) => readChangesAfter(sqlite, changes[0]))).length, PUSH_SIZE);
});

test('a long queue of ordinary records goes on in full pushes', async () => {
  const { store, queued } = await open();
  await store.write(() => Array.from({ length: LIMITS.pushChanges + 2 }, () => asItem(milk)));
  const [first] = await queued();
  assert.equal((await store.read((sqlite) => readChangesAfter(sqlite, first))).length, LIMITS.pushChanges);
});

test('a database put back from a phone’s backup repeats no change id', async () => {
  const original = await open();
  const copy = await open({ db: new Database(original.db.serialize()) });
  await original.store.write(() => [asItem(milk)]);
  await copy.store.write(() => [asItem(milk)]);
  assert.notEqual((await copy.queued())[0].id, (await original.queued())[0].id);
});

test('a refused item is dismissed by the write that rescues it, or by an empty one', async () => {
  const { store, patches } = await open();
  const [first, second] = ['a.1', 'a.2'].map((id) => ({ id, code: 'purged', item: milk }));
  await store.commit((draft) => keepRefused(draft, [first, second]));

  await store.write(() => [asItem({ ...milk, id: randomUUID() })], { dismissRefused: first.id });
  assert.deepEqual([patches.at(-1).refused, patches.at(-1).items.put.length], [[second], 1]);
  await store.write(() => [], { dismissRefused: second.id });
  assert.deepEqual(patches.at(-1), { refused: [] });
});

test('an item’s history is newest first, and in the order written within one instant', async () => {
  const { store } = await open();
  const [late, early, alsoLate] = [20, 10, 20].map((at) => anActivity(milk, { at }));
  await store.write(() => [late, early, alsoLate].map((record) => ({ type: 'activity', record })));
  assert.deepEqual(await store.activityOf(milk.id), [alsoLate, late, early]);
});
