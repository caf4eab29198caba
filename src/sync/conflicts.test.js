import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  codesOf,
  MINUTE,
  namesOf,
  syncAll,
  syncWithoutReply,
  twoPhones,
} from '../../testing/sync/stories.js';
import { DAY_MS } from '../domain/days.js';

const YEAR = 365 * DAY_MS;

async function expectOn(phones, id, { name, overwritten }) {
  await syncAll(...phones, ...phones);
  for (const phone of phones) {
    assert.equal(phone.item(id).name, name);
    assert.deepEqual(namesOf(await phone.overwrittenVersionsOf(id)), overwritten);
  }
}

test('an edit uploaded late reaches a phone that synced in between', async () => {
  const { world, a, b, id } = await twoPhones();
  await a.editItem(id, { name: 'A' });
  world.advance(5 * MINUTE);
  await b.sync();
  world.advance(5 * MINUTE);
  await expectOn([a, b], id, { name: 'A', overwritten: [] });
});

for (const first of ['earlier', 'later']) {
  test(`the later edit wins and the other is kept, when the ${first} one arrives first`, async () => {
    const { world, a, b, id } = await twoPhones();
    await a.editItem(id, { name: 'A' });
    world.advance(MINUTE);
    await b.editItem(id, { name: 'B' });
    await expectOn(first === 'earlier' ? [a, b] : [b, a], id, { name: 'B', overwritten: ['A'] });
    assert.deepEqual([codesOf(a.notices), a.shown.refused], [first === 'earlier' ? [] : ['conflict'], []]);
  });
}

test('a phone that is a year fast does not outrank an edit made after its own', async () => {
  const { world, a, b, id } = await twoPhones();
  a.clockError = YEAR;
  await a.editItem(id, { name: 'A' });
  await syncAll(a, b);
  assert.equal(b.item(id).updatedAt, world.now());
  world.advance(MINUTE);
  await b.editItem(id, { name: 'B' });
  await expectOn([b, a], id, { name: 'B', overwritten: [] });
});

test('a version that was pulled in under a waiting edit is not replaced unseen', async () => {
  const { world, a, b, id } = await twoPhones();
  const { line } = a;
  a.line = async (request) => {
    await a.editItem(id, { name: 'A1' });
    world.advance(MINUTE);
    await b.editItem(id, { name: 'B' });
    await b.sync();
    return line(request);
  };
  await a.sync();
  a.line = line;
  world.advance(MINUTE);
  await a.editItem(id, { name: 'A2' });
  await expectOn([a, b], id, { name: 'A2', overwritten: ['A1', 'B'] });
});

for (const [name, clockError] of [
  ['fast', YEAR],
  ['slow', -YEAR],
]) {
  test(`a phone that is steadily a year ${name} wins and loses by real time`, async () => {
    const { world, a, b, id } = await twoPhones();
    a.clockError = clockError;
    await a.sync();
    await a.launch();
    const editInTurn = async (early, late, round) => {
      await early.editItem(id, { name: `Early ${round}` });
      world.advance(MINUTE);
      await late.editItem(id, { name: `Late ${round}` });
      world.advance(MINUTE);
    };
    await editInTurn(a, b, 1);
    await expectOn([b, a], id, { name: 'Late 1', overwritten: ['Early 1'] });
    await editInTurn(b, a, 2);
    await expectOn([b, a], id, { name: 'Late 2', overwritten: ['Early 1', 'Early 2'] });
  });
}

test('a slow reply does not put a good clock wrong', async () => {
  const { world, a } = await twoPhones();
  const { line } = a;
  a.line = (request) => line(request).finally(() => world.advance(MINUTE));
  await a.sync();
  assert.equal((await a.addItem()).updatedAt, world.now());
});

test('a push sent again after its reply was lost leaves an edit made on top of it', async () => {
  const { world, a, b, id } = await twoPhones();
  await a.editItem(id, { name: 'A' });
  await syncWithoutReply(a, { arrives: true });
  await b.sync();
  world.advance(MINUTE);
  await b.editItem(id, { name: 'B' });
  await expectOn([b, a], id, { name: 'B', overwritten: [] });
  assert.deepEqual([a.notices, b.notices], [[], []]);
});

for (const reinstalled of [false, true]) {
  test(`a stalled push does not undo the next edit${reinstalled ? ', across a reinstall' : ''}`, async () => {
    const { world, a, b, id } = await twoPhones();
    await a.editItem(id, { name: 'Edit 1' });
    const stalled = await syncWithoutReply(a, { arrives: false });
    if (reinstalled) {
      await a.reinstall();
      await a.signIn();
      await a.sync();
    }
    await a.editItem(id, { name: 'Edit 2' });
    await a.sync();
    assert.equal((await world.deliver(stalled)).status, reinstalled ? 401 : 200);
    await expectOn([a, b], id, { name: 'Edit 2', overwritten: [] });
  });
}

test('no version vanishes when two phones tie on a stamp and each edits again', async () => {
  const { world, a, b, id } = await twoPhones();
  await a.editItem(id, { name: 'A1' });
  await b.editItem(id, { name: 'B1' });
  await a.sync();
  await syncWithoutReply(b, { arrives: true });
  world.advance(MINUTE);
  await a.editItem(id, { name: 'A2' });
  await a.sync();
  world.advance(MINUTE);
  await b.editItem(id, { name: 'B2' });
  await expectOn([b, a], id, { name: 'B2', overwritten: ['A2', 'B1'] });
});

test('an edit made before a deletion, and sent 40 days later, is offered in "Couldn’t sync"', async () => {
  const { world, a, b, id } = await twoPhones();
  const edited = await b.editItem(id, { name: 'B' });
  world.advance(DAY_MS);
  await a.editItem(id, { deleted: true });
  await a.sync();
  world.advance(39 * DAY_MS);
  await world.purge();
  await syncAll(b, a);
  assert.deepEqual([a.item(id), b.item(id)], [undefined, undefined]);
  assert.deepEqual(
    b.shown.refused.map(({ code, item }) => [code, item]),
    [['purged', edited]],
  );
});

test('an edit made after a purge does not bring the item back', async () => {
  const { world, a, b, id } = await twoPhones();
  await a.editItem(id, { deleted: true });
  await a.sync();
  world.advance(40 * DAY_MS);
  await world.purge();
  await b.editItem(id, { name: 'B' });
  await syncAll(b, a);
  assert.deepEqual([a.item(id), b.item(id), codesOf(b.shown.refused)], [undefined, undefined, ['purged']]);
});

test('after 30 days a deleted item and its overwritten versions leave the phone’s disk', async () => {
  const { world, a, b, id } = await twoPhones();
  await b.editItem(id, { name: 'Secret, first version' });
  world.advance(MINUTE);
  await a.editItem(id, { name: 'Secret', deleted: true });
  await syncAll(a, b);
  const purgeAfter = async (days) => {
    world.advance(days * DAY_MS);
    await world.purge();
    await b.sync();
    return b.disk.holds('Secret');
  };
  assert.deepEqual([await purgeAfter(29), b.item(id).deleted], [true, true]);
  assert.deepEqual([await purgeAfter(2), b.item(id)], [false, undefined]);
});
