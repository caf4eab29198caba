import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/domain/days.js';
import { onEachDatabase } from '../testing/databases.js';
import { outcomeOf, sharingFamily, twoPhones } from '../testing/households.js';
import { anActivity, anItem, aTemplate, LONG_AGO } from '../testing/records.js';

const at = (step) => LONG_AGO + step;
const overwrittenIn = (page) => page.activity.map((entry) => entry.overwritten?.name);

onEachDatabase('sync', (start) => {
  test('carries all seven record types to another phone, and then nothing again', async (t) => {
    const { a, b } = await twoPhones(await start(t));
    const item = anItem(a, { name: 'Crème 🥛 "\u2028\'; --' });
    const records = {
      space: { ...a.home, name: 'Flat', updatedAt: at(0) },
      item,
      activity: anActivity(a, item),
      template: aTemplate(a),
      badge: { code: 'first_item', userId: a.id, earnedAt: at(0) },
      settings: { soonWindowDays: 3, defaultOffsets: [2], reminderHour: 7, updatedAt: at(0) },
      progress: { streakDays: 4, lastStreakDate: '2026-01-01', mood: 'happy', xp: 30, updatedAt: at(1) },
    };
    const results = await a.push(
      Object.entries(records).map(([type, record]) => ({ id: type, type, record })),
    );
    assert.deepEqual(
      results,
      Object.keys(records).map((id) => ({ id, status: 200 })),
    );

    const { spaces, items, activity, templates, badges, profile, cursor } = await b.pull();
    assert.deepEqual(
      [spaces, items, activity, templates, badges],
      Object.values(records)
        .slice(0, 5)
        .map((one) => [one]),
    );
    const { mood, xp, updatedAt: progressUpdatedAt, ...streak } = records.progress;
    assert.deepEqual(profile, {
      ...b.profile,
      ...records.settings,
      ...streak,
      buddy: { mood, xp },
      progressUpdatedAt,
    });
    const again = await b.pull(cursor);
    assert.deepEqual([again.items, again.activity, again.badges, again.cursor], [[], [], [], cursor]);
  });

  test('pages hold every row once, whatever their size', async (t) => {
    const { owner, member, shared } = await sharingFamily(await start(t, { pageRows: 3 }));
    const items = Array.from({ length: 10 }, (_, index) =>
      anItem(owner, { spaceId: shared.id, name: `${index}` }),
    );
    for (const item of items) {
      await owner.push([
        { type: 'item', record: item },
        { type: 'activity', record: anActivity(owner, item) },
      ]);
    }
    assert.equal((await member.call('GET', '/sync')).body.more, true);
    for (const page of [await owner.pull(), await member.pull()]) {
      assert.deepEqual(page.items, items);
      assert.deepEqual(
        page.activity.map((entry) => entry.itemId),
        items.map((item) => item.id),
      );
    }
  });

  test('the later stamp wins, a tie keeps the stored version, and losers go to the history', async (t) => {
    const { a, b } = await twoPhones(await start(t));
    const item = anItem(a);
    await a.save('item', item);
    const edit = (phone, name, step) =>
      phone.save('item', { ...item, name, updatedAt: at(step) }, item.updatedAt);
    assert.equal(outcomeOf(await edit(a, 'First', 5)), '200');
    const tie = await edit(b, 'Tie', 5);
    assert.deepEqual([outcomeOf(tie), tie.record.name], ['409 conflict', 'First']);
    assert.equal(outcomeOf(await edit(b, 'Later', 9)), '200');
    const page = await a.pull();
    assert.deepEqual([page.items[0].name, overwrittenIn(page)], ['Later', ['Tie', 'First']]);
  });

  test('a wrong clock neither wins every conflict nor loses its own edits', async (t) => {
    const server = await start(t);
    const { a, b } = await twoPhones(server);
    const item = anItem(a, { updatedAt: server.clock.now() + 365 * DAY_MS });
    const { record: clamped } = await a.save('item', item);
    assert.ok(clamped.updatedAt <= server.clock.now());
    const slow = await b.save('item', { ...item, name: 'Slow', updatedAt: 1 }, clamped.updatedAt);
    assert.deepEqual([slow.status, slow.record.updatedAt], [200, clamped.updatedAt + 1]);
    const next = await b.save('item', { ...item, name: 'Slow again', updatedAt: 2 }, clamped.updatedAt);
    assert.deepEqual([next.status, next.record.name, overwrittenIn(await a.pull())], [200, 'Slow again', []]);
  });

  test('a repeated id or equal content writes nothing', async (t) => {
    const { a, b } = await twoPhones(await start(t));
    const first = { id: 'any\0text \ud800'.repeat(500), type: 'item', record: anItem(a) };
    await a.push([first, first]);
    const edited = { ...first.record, name: 'On top', updatedAt: at(1) };
    await b.save('item', edited, at(0));
    const { cursor } = await a.pull();
    assert.deepEqual(await a.push([first]), [{ id: first.id, status: 200, record: edited }]);
    assert.deepEqual((await a.save('item', { ...edited, updatedAt: at(7) })).record, edited);
    assert.equal((await a.pull(cursor)).cursor, cursor);
  });

  test('a move leaves a removal behind, and moving back clears it', async (t) => {
    const { owner, member, shared } = await sharingFamily(await start(t));
    const item = anItem(owner, { spaceId: shared.id });
    await owner.save('item', item);
    const { cursor } = await member.pull();
    await owner.save('item', { ...item, spaceId: owner.home.id });
    const away = await member.pull(cursor);
    assert.deepEqual([away.items, away.removed], [[], [{ id: item.id, spaceId: shared.id }]]);
    await owner.save('item', item);
    const back = await member.pull(cursor);
    assert.deepEqual([back.items.length, back.removed], [1, []]);
  });

  test('a private edit that loses to a move into a shared space stays private', async (t) => {
    const server = await start(t);
    const { owner, member, shared } = await sharingFamily(server);
    const tablet = await server.signIn('Owner');
    const item = anItem(owner);
    await owner.save('item', item);
    await owner.save('item', { ...item, spaceId: shared.id, updatedAt: at(9) }, at(0));
    await tablet.save('item', { ...item, name: 'Secret', updatedAt: at(5) }, at(0));
    assert.deepEqual(
      [overwrittenIn(await owner.pull()), overwrittenIn(await member.pull())],
      [['Secret'], []],
    );
  });

  test('a private version of a space beats a shared one, in either order', async (t) => {
    const server = await start(t);
    const { owner, shared } = await sharingFamily(server);
    const tablet = await server.signIn('Owner');
    await owner.save('space', { ...shared, name: 'Renamed', updatedAt: at(9) }, at(0));
    const unshared = await tablet.save('space', { ...shared, familyId: null, updatedAt: at(5) }, at(0));
    assert.deepEqual(
      [unshared.status, unshared.record.familyId, unshared.record.updatedAt],
      [200, null, at(10)],
    );
    const renamed = await owner.save('space', { ...shared, name: 'Late', updatedAt: at(20) }, at(9));
    assert.deepEqual([renamed.status, renamed.record.familyId], [409, null]);
  });
});
