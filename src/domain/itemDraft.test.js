import assert from 'node:assert/strict';
import { test } from 'node:test';
import { draftOf, editsOf, offsetsFor, readItemDraft, readTemplateDraft, touchedIn } from './itemDraft.js';
import { withOffset, withTheDayItself, withTypedOffset } from './offsets.js';
import { labelsInUse, suggestLabels } from './suggestions.js';

const HOME = '00000000-0000-4000-8000-000000000001';
const GONE = '00000000-0000-4000-8000-000000000002';
const context = {
  today: '2027-01-06',
  locale: 'en-GB',
  spaceIds: [HOME],
  defaultSpaceId: HOME,
  defaultOffsets: [7, 1],
  categories: ['Food'],
  locations: ['Fridge'],
};
const blank = draftOf({}, context);
const read = (typed) => readItemDraft({ ...blank, name: 'Milk', date: '+3', ...typed }, context);

test('a name and a date are enough', () => {
  assert.deepEqual(read({ name: ' Milk ' }).fields, {
    name: 'Milk',
    date: '2027-01-09',
    spaceId: HOME,
    kind: 'expiry',
    renewalPeriod: 'none',
    quantity: 1,
    unit: '',
    category: '',
    location: '',
    priority: 'normal',
    notes: '',
    reminderOffsets: [7, 1],
  });
});

test('every faulty field is named with its cause', () => {
  assert.deepEqual(readItemDraft(blank, context), { problems: { name: 'required', date: 'required' } });
  assert.deepEqual(read({ date: '31/02/2027', quantity: '-1', notes: 'x'.repeat(1001), spaceId: GONE }), {
    problems: { date: 'impossible', quantity: 'negative', notes: 'too_long', spaceId: 'gone' },
  });
});

test('a form that was opened before the first sync says so', () => {
  assert.deepEqual(read({ spaceId: undefined }), { problems: { spaceId: 'not_ready' } });
});

test('labels join those that exist, and only a renewal keeps a period', () => {
  const { fields } = read({ category: 'FOOD', location: 'fridge ', renewalPeriod: 'yearly' });
  assert.deepEqual([fields.category, fields.location, fields.renewalPeriod], ['Food', 'Fridge', 'none']);
  assert.equal(read({ kind: 'renewal', renewalPeriod: 'yearly' }).fields.renewalPeriod, 'yearly');
});

test('a stored item reads back unchanged in any locale', () => {
  const item = { ...read({}).fields, quantity: 1234.567, unit: 'sachets', reminderOffsets: [] };
  for (const locale of ['en-US', 'de-DE', 'ja-JP', 'ar-EG']) {
    const local = { ...context, locale };
    assert.deepEqual(readItemDraft(draftOf(item, local), local).fields, item, locale);
  }
});

test('an edit writes only what was touched, and nothing for the same value in other words', () => {
  const item = read({ kind: 'renewal', renewalPeriod: 'monthly' }).fields;
  const start = draftOf(item, context);
  const edits = (typed, current = item) => {
    const draft = { ...start, ...typed };
    return editsOf(current, readItemDraft(draft, context).fields, touchedIn(draft, start));
  };
  assert.deepEqual(edits({ notes: 'Opened' }, { ...item, quantity: 5 }), { notes: 'Opened' });
  assert.deepEqual(
    edits({ name: 'Milk ', date: '9 Jan 2027', quantity: '1.0', reminderOffsets: [1, 7] }),
    {},
  );
  assert.deepEqual(edits({ kind: 'expiry' }), { kind: 'expiry', renewalPeriod: 'none' });
});

test('documents start with months of notice, unless their reminders are known', () => {
  assert.deepEqual(offsetsFor('documents ', [7, 1]), [180, 90, 30, 7]);
  assert.deepEqual(draftOf({ category: 'Documents' }, context).reminderOffsets, [180, 90, 30, 7]);
  assert.deepEqual(draftOf({ category: 'Documents', reminderOffsets: [] }, context).reminderOffsets, []);
});

test('a template needs only its own name, holds no date, and outlives its space', () => {
  const draft = draftOf({ spaceId: GONE, date: '2027-01-09' }, context);
  assert.deepEqual(readTemplateDraft({ ...draft, title: ' ' }, context), { problems: { title: 'required' } });
  const { name, defaults } = readTemplateDraft({ ...draft, title: 'Dairy' }, context).fields;
  assert.deepEqual([name, defaults.spaceId, 'date' in defaults], ['Dairy', HOME, false]);
});

test('offsets are whole days, duplicates collapse and a sixth is refused', () => {
  assert.deepEqual(withTypedOffset([7, 1], ' 45 days'), { offsets: [45, 7, 1] });
  assert.deepEqual(withOffset([5, 4, 3, 2, 1], 3), { offsets: [5, 4, 3, 2, 1] });
  assert.deepEqual(withOffset([5, 4, 3, 2, 1], 0), { problem: 'too_many' });
  for (const text of ['366', '-1', '1.5', 'soon', '']) {
    assert.deepEqual(withTypedOffset([], text), { problem: 'unreadable' }, text);
  }
});

test('suggestions put the most used and the best matches first', () => {
  const items = ['Wine fridge', 'Crème shelf', 'Fridge', '', 'Wine fridge'].map((location) => ({ location }));
  const known = labelsInUse(items, 'location');
  assert.deepEqual(suggestLabels('', [...known, 'FRIDGE']), ['Wine fridge', 'Crème shelf', 'Fridge']);
  assert.deepEqual(suggestLabels('fri', known), ['Fridge', 'Wine fridge']);
  assert.deepEqual(suggestLabels('creme', known), ['Crème shelf']);
  assert.deepEqual(suggestLabels('Crème shelf', known), known);
});

test('the day itself joins past offsets, in place of the furthest when there are five', () => {
  assert.deepEqual(withTheDayItself([1, 7]), [7, 1, 0]);
  assert.deepEqual(withTheDayItself([1, 3, 90, 7, 30]), [30, 7, 3, 1, 0]);
});
