import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { LIMITS } from '../../src/domain/limits.js';
import { onEachDatabase } from '../testing/databases.js';
import { addPhoto, outcomeOf, sharingFamily } from '../testing/households.js';
import { anActivity, anItem, aSpace, aTemplate } from '../testing/records.js';

const asChanges = (type, records) => records.map((record) => ({ type, record }));
const times = (length, make) => Array.from({ length }, make);

onEachDatabase('sync access and bad input', (start) => {
  test("someone else's id is refused, reveals nothing and blocks no other change", async (t) => {
    const server = await start(t);
    const owner = await server.signIn('Owner');
    const stranger = await server.signIn('Stranger');
    const [item, template] = [anItem(owner), aTemplate(owner)];
    const entry = anActivity(owner, item);
    await owner.push(
      Object.entries({ item, template, activity: entry }).map(([type, record]) => ({ type, record })),
    );
    const before = await owner.pull();

    const own = anItem(stranger);
    const results = await stranger.push([
      ...asChanges('item', [
        { ...own, id: item.id },
        { ...own, spaceId: owner.home.id },
      ]),
      ...asChanges('space', [{ ...owner.home, ownerId: stranger.id }, aSpace(owner)]),
      ...asChanges('template', [{ ...template, ownerId: stranger.id }, aTemplate(owner)]),
      ...asChanges('activity', [
        anActivity(stranger, own, { id: entry.id }),
        anActivity(stranger, item),
        anActivity(owner, own),
      ]),
      { type: 'badge', record: { code: 'first_item', userId: owner.id, earnedAt: 1 } },
      { type: 'item', record: own },
    ]);
    assert.deepEqual(results.map(outcomeOf), [...times(10, () => '403 forbidden'), '200']);
    assert.ok(results.every((result) => !result.record));
    assert.deepEqual({ ...(await owner.pull()), serverTime: 0 }, { ...before, serverTime: 0 });
    assert.deepEqual((await stranger.pull(before.cursor)).items, [own]);
  });

  test('members write items while the plan lasts, and a refusal is remembered', async (t) => {
    const server = await start(t);
    const { owner, member, shared, familyId } = await sharingFamily(server);
    const item = anItem(member, { spaceId: shared.id });
    assert.equal(outcomeOf(await member.save('item', item)), '200');
    assert.equal(outcomeOf(await member.save('space', { ...shared, name: 'Mine' })), '403 forbidden');
    assert.equal(outcomeOf(await member.save('space', aSpace(member, { familyId }))), '403 forbidden');

    await server.setTier(owner, 'free');
    const late = { id: 'late', type: 'item', record: { ...item, name: 'Late' } };
    assert.deepEqual(await member.push([late]), [
      { id: 'late', status: 403, code: 'read_only', record: item },
    ]);
    const sharing = await owner.save('space', { ...owner.home, familyId });
    assert.deepEqual([outcomeOf(sharing), sharing.record.familyId], ['403 tier', null]);
    await server.setTier(owner, 'family_plus');
    assert.equal(outcomeOf((await member.push([late]))[0]), '403 read_only');

    await server.db.deleteFrom('familyMembers').where('userId', '=', member.id).execute();
    const { spaces, items, people } = await member.pull();
    assert.deepEqual(
      [spaces, items, people],
      [[member.home], [], [{ id: member.id, displayName: 'Member' }]],
    );
  });

  test('a space is deleted only when empty, and then refuses everything', async (t) => {
    const owner = await (await start(t)).signIn();
    const space = aSpace(owner);
    const item = anItem(owner, { spaceId: space.id });
    const deletion = { type: 'space', record: { ...space, deleted: true } };
    const results = await owner.push([
      { type: 'space', record: space },
      { type: 'item', record: item },
      deletion,
      { type: 'item', record: { ...item, deleted: true } },
      deletion,
      { type: 'item', record: item },
      { type: 'space', record: space },
    ]);
    const refused = '403 space_deleted';
    assert.deepEqual(results.map(outcomeOf), ['200', '200', '403 not_empty', '200', '200', refused, refused]);
    assert.deepEqual((await owner.pull()).spaces, [owner.home]);
  });

  test("a new photo needs the tier and must be the caller's to name", async (t) => {
    const server = await start(t);
    const owner = await server.signIn();
    const own = await addPhoto(server, owner);
    const foreign = await addPhoto(server, await server.signIn('Stranger'));
    const item = anItem(owner, { photoHandle: own });
    const gated = await owner.save('item', item);
    assert.deepEqual([outcomeOf(gated), gated.record], ['403 tier', { ...item, photoHandle: null }]);

    await server.setTier(owner, 'plus');
    assert.equal((await owner.save('item', item)).record.photoHandle, own);
    assert.equal((await owner.save('item', { ...item, photoHandle: foreign })).record.photoHandle, own);
    await server.setTier(owner, 'free');
    const edit = await owner.save('item', { ...item, name: 'Kept' });
    assert.deepEqual([edit.status, edit.record.photoHandle], [200, own]);
  });

  test('each limit of an account is named', async (t) => {
    const server = await start(t);
    const owner = await server.signIn();
    const lastTwo = async (type, records) =>
      (await owner.push(asChanges(type, records))).slice(-2).map(outcomeOf);
    assert.deepEqual(
      await lastTwo(
        'space',
        times(LIMITS.spaces, () => aSpace(owner)),
      ),
      ['200', '403 too_many_spaces'],
    );
    const templates = times(LIMITS.templates + 1, () => aTemplate(owner));
    assert.deepEqual(await lastTwo('template', templates), ['200', '403 too_many_templates']);
    await server.db
      .updateTable('spaces')
      .set({ liveItems: LIMITS.items - 1 })
      .where('id', '=', owner.home.id)
      .execute();
    assert.deepEqual(await lastTwo('item', [anItem(owner), anItem(owner)]), ['200', '403 too_many_items']);
  });

  test('a bad request names its cause and changes nothing, and a full gzip push goes through', async (t) => {
    const owner = await (await start(t)).signIn();
    const changes = times(LIMITS.pushChanges, () => ({
      id: randomUUID(),
      type: 'item',
      record: anItem(owner),
    }));
    const gzip = { 'content-encoding': 'gzip' };
    for (const [expected, body, headers] of [
      ['400 bad_json', '{"changes": ['],
      ['400 bad_json', ''],
      ['400 invalid', 'null'],
      ['400 invalid', { changes: 'none' }],
      ['400 bad_cursor', { cursor: '%%%', changes }],
      ['409 epoch_changed', { cursor: 'otherOne', changes }],
      ['413 too_many_changes', { changes: [...changes, changes[0]] }],
      ['413 too_large', gzipSync(Buffer.alloc(4 * LIMITS.pushBytes, ' ')), gzip],
      ['400 bad_encoding', 'not gzip', gzip],
      ['415 bad_encoding', '{}', { 'content-encoding': 'lzma' }],
      ['415 bad_content_type', '<a/>', { 'content-type': 'text/xml' }],
    ]) {
      assert.equal(outcomeOf(await owner.call('POST', '/sync', body, headers)), expected);
    }
    assert.equal(outcomeOf(await owner.call('GET', '/sync?since=%00')), '400 bad_cursor');
    assert.deepEqual((await owner.pull()).items, []);

    await owner.call('POST', '/sync', gzipSync(JSON.stringify({ changes })), gzip);
    const { headers, body } = await owner.call('GET', '/sync', undefined, { 'accept-encoding': 'gzip' });
    assert.deepEqual([headers.get('content-encoding'), body.items.length], ['gzip', changes.length]);
  });

  test('a bad record gets its own 400 while the others apply', async (t) => {
    const owner = await (await start(t)).signIn();
    const faults = [{ name: ' ' }, { notes: 'a\0b' }, { date: '2027-02-30' }, { quantity: -1 }, { id: '\0' }];
    const records = [...faults, { reminderOffsets: [1, 2, 3, 4, 5, 6] }, {}].map((fields) =>
      anItem(owner, fields),
    );
    const results = await owner.push([{ type: 'constructor' }, { id: 7 }, ...asChanges('item', records)]);
    assert.deepEqual(results.map(outcomeOf), [...times(8, () => '400 invalid'), '200']);
    assert.equal(results[4].message, 'record.date: impossible');
  });

  test('no value in any field causes a 500', async (t) => {
    const owner = await (await start(t)).signIn();
    const item = anItem(owner);
    const valid = {
      item,
      space: aSpace(owner),
      template: aTemplate(owner),
      activity: anActivity(owner, item),
    };
    const oddities = fc.constantFrom('\0', '\ud800', Number.MAX_SAFE_INTEGER, 1e300, randomUUID());
    const values = fc.sample(fc.oneof(oddities, fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' })), {
      seed: 1,
      numRuns: 30,
    });
    for (const value of values.filter((one) => !JSON.stringify(one).includes('__proto__'))) {
      const changes = Object.entries(valid).flatMap(([type, record]) => [
        { type, record: value },
        { type, record, base: value },
        ...Object.keys(record).map((field) => ({ type, record: { ...record, [field]: value } })),
      ]);
      assert.equal((await owner.push(changes)).length, changes.length);
    }
  });
});
