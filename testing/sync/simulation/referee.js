// The promises of docs/sync.md as assertions. They read the server's tables, never its routes or its rules.
import assert from 'node:assert/strict';
import { gunzipSync } from 'node:zlib';
import { DEFAULT_SETTINGS } from '../../../src/domain/choices.js';
import { STAMP_TOLERANCE_MS } from './edits.js';

function canSee(stored, userId, spaceId) {
  const space = stored.spaces.get(spaceId);
  if (!space || space.deleted) return false;
  return (
    space.ownerId === userId || (space.familyId !== null && space.familyId === stored.familyOf.get(userId))
  );
}

const changesIn = ({ body, headers }) =>
  JSON.parse(headers['content-encoding'] ? gunzipSync(body) : body).changes;

function checkPage(stored, userId, page) {
  const others = page.activity.filter((entry) => entry.userId !== userId);
  const overwritten = others.map((entry) => entry.overwritten).filter(Boolean);
  const spaceIds = [...page.items, ...page.removed, ...others, ...overwritten].map(({ spaceId }) => spaceId);
  for (const spaceId of [...spaceIds, ...page.spaces.map(({ id }) => id)]) {
    assert.ok(canSee(stored, userId, spaceId), 'a pull leaked another person’s space');
  }
  assert.ok(
    page.templates.every(({ ownerId }) => ownerId === userId),
    'a pull leaked a template',
  );
  for (const { id, spaceId } of page.removed) {
    assert.notEqual(
      stored.items.get(id)?.spaceId,
      spaceId,
      'a pull removed an item from the space that it is in',
    );
  }
}

function checkWrites(before, after, userId) {
  // One push may make a space, use it and delete it.
  const mayWrite = (spaceId) =>
    canSee(before, userId, spaceId) || after.spaces.get(spaceId)?.ownerId === userId;
  for (const [id, item] of after.items) {
    const old = before.items.get(id);
    if (old?.updatedAt === item.updatedAt && old.notes === item.notes) continue;
    assert.ok(
      mayWrite(item.spaceId) && (!old || mayWrite(old.spaceId)),
      'a push wrote in another person’s space',
    );
    assert.ok(!old?.purged, 'a purged item came back');
  }
  for (const [id, old] of before.spaces) {
    if (old.ownerId !== userId)
      assert.deepEqual(after.spaces.get(id), old, 'a push changed another person’s space');
  }
}

function checkStoredItems({ items, spaces }, now) {
  for (const { spaceId, deleted, updatedAt } of items.values()) {
    assert.ok(deleted || !spaces.get(spaceId).deleted, 'a live item was left in a deleted space');
    assert.ok(updatedAt < now + STAMP_TOLERANCE_MS, 'a stamp in the future would win every conflict');
  }
}

/** Judges the first new change to each item, since the version that it met is known. */
function checkWinners({ world, ledger, restored }, before, answered) {
  const judged = new Set();
  for (const { change, result } of answered) {
    const { type, record } = change;
    const old = before.items.get(record.id);
    if (type !== 'item' || !old || judged.has(record.id)) continue;
    judged.add(record.id);
    if (![200, 409].includes(result.status) || record.notes === old.notes) continue;
    const isLater = Math.min(record.updatedAt, world.now()) > old.updatedAt;
    const sawIt = ledger.descendsFrom(record.notes, old.notes);
    // A restore wipes out bases, so there a version can lose to its own ancestor or beat a later one by its device.
    if (restored && !isLater) continue;
    assert.equal(
      result.status,
      sawIt || isLater ? 200 : 409,
      `wrong winner: ${record.notes} against ${old.notes}`,
    );
  }
}

/** A phone's edits in a row are no conflict, so one that applied is never filed as overwritten by the next. */
function checkNoFalseConflict(before, after, answered) {
  const applied = answered
    .filter(({ result }) => result.status === 200)
    .map(({ change }) => change.record.notes);
  for (const [id, { overwritten }] of after.activity) {
    if (!overwritten || before.activity.has(id)) continue;
    assert.ok(!applied.includes(overwritten.notes), 'a phone was in conflict with itself');
  }
}

/** Hands a request to the server and checks what it did. */
export async function deliverChecked(sim, userId, request) {
  const before = await sim.world.stored();
  const reply = await sim.world.deliver(request);
  assert.ok(
    [200, 401, 409].includes(reply.status),
    `${request.method} answered ${reply.status} ${reply.text}`,
  );
  if (reply.status !== 200) return reply;
  const body = JSON.parse(reply.text);
  if (request.method === 'GET') {
    checkPage(before, userId, body);
    return reply;
  }

  const after = await sim.world.stored();
  const answered = changesIn(request).map((change, index) => ({ change, result: body.results[index] }));
  const fresh = answered.filter(({ change }) => !sim.statuses.has(change.id));
  if (fresh.length === 0) assert.deepEqual(after, before, 'a repeated push changed something');
  checkWrites(before, after, userId);
  checkStoredItems(after, sim.world.now());
  checkWinners(sim, before, fresh);
  if (!sim.restored) checkNoFalseConflict(before, after, fresh);
  for (const { change, result } of answered) {
    assert.equal(result.status, sim.statuses.get(change.id) ?? result.status, 'a repeat got another status');
    assert.notEqual(result.status, 400, `an honest ${change.type} was called invalid: ${result.code}`);
    sim.statuses.set(change.id, result.status);
    sim.tally(`${change.type} ${result.status}`);
    if (change.type !== 'item') continue;
    if (change.record.deleted && [403, 410].includes(result.status)) sim.ledger.letGo(change.record.notes);
    const { spaceId } = result.record ?? {};
    const isReadable = canSee(after, userId, spaceId) || after.spaces.get(spaceId)?.ownerId === userId;
    assert.ok(!spaceId || isReadable, 'an answer leaked an item');
  }
  return reply;
}

export function versionsOnServer(stored) {
  const overwritten = [...stored.activity.values()].map((entry) => entry.overwritten);
  return [...stored.items.values(), ...overwritten].filter((item) => item?.notes);
}

const only = (records, keep) => new Map([...records].filter(([, record]) => keep(record)));

export async function checkMatchesServer(stored, phone) {
  const { userId, shown } = phone;
  const sees = (spaceId) => canSee(stored, userId, spaceId);
  const expected = {
    spaces: only(stored.spaces, ({ id }) => sees(id)),
    items: only(stored.items, (item) => !item.purged && sees(item.spaceId)),
    templates: only(stored.templates, (template) => template.ownerId === userId && !template.deleted),
    reminderHour: stored.reminderHours.get(userId) ?? DEFAULT_SETTINGS.reminderHour,
    activity: only(stored.activity, (entry) => entry.userId === userId || sees(entry.spaceId)),
    unsent: 0,
  };
  const { spaces, items, templates, settings, unsent } = shown;
  const activity = new Map((await phone.activity()).map((entry) => [entry.id, entry]));
  assert.deepEqual(
    { spaces, items, templates, reminderHour: settings.reminderHour, activity, unsent },
    expected,
  );
  assert.ok(phone.privateSpace, 'no private space is left');
}
