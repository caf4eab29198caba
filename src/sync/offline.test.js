import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { afterSteps } from '../../testing/sync/power.js';
import { anItem } from '../../testing/sync/records.js';
import {
  codesOf,
  namesOf,
  onePhone,
  signedInPhone,
  syncAll,
  syncWithoutReply,
  tapReplies,
  twoPhones,
} from '../../testing/sync/stories.js';
import { PUSH_SIZE } from '../db/queue.js';
import { DAY_MS } from '../domain/days.js';

test('an item deleted and another used offline are active on no device after reconnecting', async () => {
  const { a, b, id } = await twoPhones();
  const eggs = await a.addItem({ name: 'Eggs' });
  await syncAll(a, b);
  await a.editItem(id, { deleted: true });
  await a.editItem(eggs.id, { state: 'used' });
  await syncWithoutReply(a, { arrives: false });
  await syncAll(a, b);
  for (const phone of [a, b]) {
    assert.deepEqual([phone.item(id).deleted, phone.item(eggs.id).state], [true, 'used']);
  }
});

for (const method of ['POST', 'GET']) {
  test(`an item marked used while an older ${method} reply is on its way stays used and queued`, async () => {
    const { a, id } = await onePhone();
    await a.editItem(id, { quantity: 2 });
    const { line } = a;
    a.line = async (request) => {
      const reply = await line(request);
      if (request.method === method) {
        await a.editItem(id, { state: 'used' });
        a.line = () => Promise.reject(new Error('The line went dead.'));
      }
      return reply;
    };
    await Promise.allSettled([a.sync()]);
    assert.deepEqual([a.item(id).state, a.shown.unsent], ['used', 1]);

    a.line = line;
    await a.sync();
    assert.deepEqual([a.item(id).state, a.shown.unsent, a.notices], ['used', 0, []]);
  });
}

test('a server that never answers leaves the list and the queue as they were', async (t) => {
  const { a, id } = await onePhone();
  await a.editItem(id, { name: 'Oat milk' });
  const before = structuredClone(a.shown);
  const timers = t.mock.method(globalThis, 'setTimeout');
  a.line = async (request, signal) => {
    const aborted = once(signal, 'abort');
    const [runOut] = timers.mock.calls.at(-1).arguments;
    runOut();
    await aborted;
    throw signal.reason;
  };
  await assert.rejects(a.sync(), { code: 'timeout', unreachable: true });
  assert.deepEqual(a.shown, before);
});

for (const [name, reply] of [
  ['a Wi-Fi portal’s page', { status: 200, text: '<h1>Welcome</h1>' }],
  ['a proxy’s 401', { status: 401, text: 'Unauthorized' }],
  ['a 502', { status: 502, text: 'Bad Gateway' }],
  ['a 429', { status: 429, text: '{"error":{"code":"rate_limited","message":"Slow down."}}' }],
]) {
  test(`${name} counts as offline and keeps the queue`, async () => {
    const { a, id } = await onePhone();
    await a.editItem(id, { name: 'Oat milk' });
    a.line = async () => reply;
    await assert.rejects(a.sync(), { unreachable: true });
    assert.deepEqual([a.item(id).name, a.shown.unsent, a.shown.readOnly], ['Oat milk', 1, null]);
  });
}

test('an item added offline is there, and queued, after a restart', async () => {
  const { a } = await onePhone();
  await a.addItem({ name: 'Eggs' });
  await syncWithoutReply(a, { arrives: false });
  await a.launch();
  assert.deepEqual([namesOf(a.shown.items), a.shown.unsent], [['Eggs', 'Milk'], 1]);
});

test('weeks offline, one reconnection, and a new phone has everything', async () => {
  const { world, a } = await onePhone();
  const fields = { spaceId: a.privateSpace.id, createdBy: a.userId };
  for (let day = 0; day < 25; day++) {
    await a.save('item', ...Array.from({ length: 100 }, () => anItem(fields)));
    world.advance(DAY_MS);
  }
  await a.save('settings', { soonWindowDays: 3, defaultOffsets: [2], reminderHour: 18 });
  await a.save('progress', { streakDays: 4, lastStreakDate: '2027-01-09', mood: 'happy', xp: 40 });
  await a.save('badge', { code: 'first_item', userId: a.userId, earnedAt: world.now() });
  await a.save('template', {
    id: world.newId(),
    ownerId: a.userId,
    name: 'Tea',
    defaults: {},
    deleted: false,
  });
  await a.sync();

  const b = await signedInPhone(world, 'Owner');
  assert.deepEqual(b.shown, a.shown);
  const { items, settings, progress, badges, templates } = b.shown;
  assert.deepEqual(
    [items.size, settings.reminderHour, progress.xp, badges.size, templates.size],
    [2501, 18, 40, 1, 1],
  );
});

test('a kill between any two steps of a sync loses nothing and doubles nothing', async () => {
  const { a, b, id } = await twoPhones({ pageRows: 2 });
  let steps = 0;
  for (let killed = true; killed; steps++) {
    const added = await b.addItem();
    await b.sync();
    await a.editItem(id, { quantity: steps });
    a.power.cutWhen(afterSteps(steps));
    await Promise.allSettled([a.sync()]);
    killed = a.power.dead;
    await a.launch();
    await syncAll(a, b);
    assert.deepEqual([a.item(added.id), b.item(id).quantity], [added, steps]);
  }
  assert.ok(steps > 40, `only ${steps} steps`);
  assert.equal((await b.store.activityOf(id)).length, steps + 1);
  assert.deepEqual(a.notices, []);
});

test('a phone killed in a long push does not send again what the server has answered', async () => {
  const { world, a } = await onePhone();
  const fields = { spaceId: a.privateSpace.id, createdBy: a.userId };
  await a.save('item', ...Array.from({ length: PUSH_SIZE }, () => anItem(fields)));
  const replies = tapReplies(a);
  a.power.cutWhen((step) => step === 'before fetch' && replies.length === 1);
  await assert.rejects(a.sync());
  await a.launch();
  await a.sync();
  const answered = replies.flatMap((text) => JSON.parse(text).results ?? []);
  assert.deepEqual(
    [answered.length, a.shown.unsent, (await world.stored()).items.size],
    [2 * PUSH_SIZE, 0, PUSH_SIZE + 1],
  );
});

test('a phone that is taken over turns read-only, and sends its changes at its next sign-in', async () => {
  const { world, a, id } = await onePhone();
  await a.editItem(id, { name: 'Oat milk' });
  const b = await signedInPhone(world, 'Owner');
  await assert.rejects(a.sync(), { status: 401 });
  assert.deepEqual([a.shown.readOnly, a.shown.unsent], ['signed_out', 1]);
  await assert.rejects(a.addItem(), { code: 'read_only' });

  await a.signIn();
  await a.sync();
  assert.deepEqual([a.shown.readOnly, a.shown.unsent], [null, 0]);
  await b.signIn();
  await b.sync();
  assert.equal(b.item(id).name, 'Oat milk');
});

test('signing out leaves only the unsent changes, and signing in brings the rest back', async () => {
  const { a, id } = await onePhone();
  await a.addItem({ name: 'Eggs' });
  await a.engine.forgetServerCopy();
  await a.launch();
  assert.deepEqual([namesOf(a.shown.items), a.shown.profile, a.storage.size], [['Eggs'], null, 0]);
  assert.deepEqual(await a.store.activityOf(id), []);

  await a.signIn();
  await a.sync();
  assert.deepEqual([namesOf(a.shown.items), a.shown.unsent], [['Eggs', 'Milk'], 0]);
});

for (const [name, spoil] of [
  ['missing', (storage) => storage.clear()],
  ['unreadable', (storage) => storage.forEach((_, key) => storage.set(key, 'not a cursor'))],
]) {
  test(`with its cursor ${name}, a phone catches up from the start`, async () => {
    const { a, b, id } = await twoPhones();
    await b.editItem(id, { name: 'Oat milk' });
    await b.sync();
    await a.addItem({ name: 'Eggs' });
    spoil(a.storage);
    await a.sync();
    assert.deepEqual(namesOf(a.shown.items), ['Eggs', 'Oat milk']);
  });
}

test('an invalid item goes to "Couldn’t sync" with its newest edit, and holds up nothing', async () => {
  const { a, b } = await twoPhones();
  const { id } = await a.addItem({ quantity: -1 });
  const newest = await a.editItem(id, { name: 'Tea' });
  await a.addItem({ name: 'Eggs' });
  await syncAll(a, b);
  assert.deepEqual(
    [namesOf(a.shown.items), namesOf(b.shown.items)],
    [
      ['Eggs', 'Milk'],
      ['Eggs', 'Milk'],
    ],
  );
  assert.deepEqual(
    a.shown.refused.map(({ item }) => item),
    [newest],
  );
});

test('a Free user’s edit with a new photo is kept without the photo', async () => {
  const { a, id } = await onePhone();
  await a.editItem(id, { name: 'Oat milk', photoHandle: 'photo' });
  await a.sync();
  assert.deepEqual([a.item(id).name, a.item(id).photoHandle], ['Oat milk', null]);
  assert.deepEqual([codesOf(a.notices), a.shown.refused], [['tier'], []]);
});

test('a poll carries only what changed, and one’s own changes do not disturb the screen', async () => {
  const { a, b, id } = await twoPhones();
  const fields = { spaceId: a.privateSpace.id, createdBy: a.userId };
  await a.save('item', ...Array.from({ length: 300 }, () => anItem(fields)));
  await syncAll(a, b);

  const replies = tapReplies(b);
  await a.editItem(id, { quantity: 2 });
  const shownAtOnce = a.item(id);
  await syncAll(a, b, b);
  assert.equal(a.item(id), shownAtOnce);
  const sizes = replies
    .map((text) => JSON.parse(text))
    .map((page) => [page.items.length, page.activity.length]);
  assert.deepEqual(sizes, [
    [1, 1],
    [0, 0],
  ]);
});
