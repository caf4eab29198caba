import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onePhone, tapReplies, twoPhones } from '../../testing/sync/stories.js';
import { DAY_MS } from '../domain/days.js';

async function cutPower(phone) {
  const lostSomething = phone.disk.cutPower();
  await phone.launch();
  return lostSomething;
}

test('a power cut loses no edit, and the answer that it loses is asked for again', async () => {
  const { a, b, id } = await twoPhones();
  await a.editItem(id, { name: 'Oat milk' });
  assert.equal(await cutPower(a), false);
  await a.sync();
  await b.sync();
  await b.editItem(id, { name: 'Soy milk' });
  await b.sync();

  assert.equal(await cutPower(a), true);
  assert.deepEqual([a.item(id).name, a.shown.unsent], ['Oat milk', 1]);
  await a.sync();
  assert.deepEqual([a.item(id).name, a.notices, await a.overwrittenVersionsOf(id)], ['Soy milk', [], []]);
});

test('after a power cut, a phone pulls on from the cursor that matches its rows', async () => {
  const { a, b, id } = await twoPhones();
  await b.addItem({ name: 'Eggs' });
  await b.sync();
  await a.addItem({ name: 'Tea' });
  await a.sync();
  await b.editItem(id, { quantity: 0 });
  await b.sync();
  await b.addItem({ name: 'Rice' });
  await b.sync();

  assert.equal(await cutPower(b), true);
  const replies = tapReplies(b);
  await b.sync();
  const pulled = replies.flatMap((text) => JSON.parse(text).items ?? []);
  assert.deepEqual([pulled.map(({ name }) => name), b.shown.items.size], [['Rice'], 4]);
});

test('a phone that only pulls keeps a handful of cursors at most', async () => {
  const { a, b, id } = await twoPhones();
  for (let quantity = 2; quantity < 30; quantity++) {
    await a.editItem(id, { quantity });
    await a.sync();
    await b.sync();
    assert.ok(b.storage.size < 10, `${b.storage.size} cursors`);
  }
});

test('a power cut cannot bring back a change whose id the server may have forgotten', async () => {
  const { world, a, id } = await onePhone();
  await a.editItem(id, { name: 'Oat milk' });
  const { line } = a;
  a.line = async (request) => {
    a.line = line;
    const reply = await line(request);
    world.advance(1000);
    await a.editItem(id, { name: 'Soy milk' });
    return reply;
  };
  await a.sync();
  await cutPower(a);

  world.advance(31 * DAY_MS);
  await world.purge();
  await a.sync();
  assert.equal((await world.stored()).items.get(id).name, 'Soy milk');
});
