import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { applyRule, closing, deleting, editing, newItem, renewing, restoring } from './itemChanges.js';
import { RECORD_SCHEMAS } from './records.js';

const context = { userId: randomUUID(), now: 1, today: '2027-01-10', newId: randomUUID };
const FIELDS = {
  spaceId: randomUUID(),
  name: 'Rent',
  kind: 'renewal',
  date: '2027-01-31',
  renewalPeriod: 'monthly',
  quantity: 1,
  unit: '',
  category: '',
  location: '',
  priority: 'normal',
  notes: '',
  reminderOffsets: [7, 1],
};
const rent = newItem(FIELDS, 'manual', context);
const after = (rule, item) => applyRule(rule, item, context).changes[0].record;

const RULES = {
  used: closing('used'),
  wasted: closing('wasted'),
  deleted: deleting,
  renewed: renewing(),
  edited: editing({ date: '2027-02-03', notes: 'Moved' }),
};

for (const [action, rule] of Object.entries(RULES)) {
  test(`${action}: gives valid records, and Undo brings back every field`, () => {
    const { changes, undo } = applyRule(rule, rent, context);
    for (const { type, record } of changes) RECORD_SCHEMAS[type].parse({ ...record, updatedAt: 1 });
    assert.equal(changes[1].record.action, action);
    assert.notDeepEqual(changes[0].record, rent);
    assert.deepEqual({ ...changes[0].record, ...undo.fields }, rent);
  });
}

test('a save with no change writes nothing', () => {
  assert.equal(applyRule(editing({ ...FIELDS, reminderOffsets: [7, 1] }), rent, context), null);
});

test('an item is closed once', () => {
  assert.equal(applyRule(closing('wasted'), after(closing('used'), rent), context), null);
});

test('renewing remembers the day of the month, and editing the date resets it', () => {
  const february = after(renewing(), rent);
  assert.deepEqual([february.date, after(renewing(), february).date], ['2027-02-28', '2027-03-31']);
  assert.equal(after(renewing(), after(editing({ date: '2027-04-30' }), rent)).date, '2027-05-30');
});

test('an expiry has no period', () => {
  assert.equal(after(editing({ kind: 'expiry' }), rent).renewalPeriod, 'none');
});

test('restoring brings back a used or deleted item whole', () => {
  for (const rule of [closing('used'), deleting]) assert.deepEqual(after(restoring, after(rule, rent)), rent);
});

test('catching up twice is catching up once', () => {
  const catchingUp = renewing({ catchUp: true });
  const caughtUp = after(catchingUp, newItem({ ...FIELDS, date: '2026-09-15' }, 'manual', context));
  assert.equal(caughtUp.date, '2027-01-15');
  assert.equal(applyRule(catchingUp, caughtUp, context), null);
});
