import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outlookOf } from './outlook.js';

const item = (name, date, more) => ({ name, date, priority: 'normal', reminderOffsets: [7, 1], ...more });

function namesIn(items) {
  const { attention, next } = outlookOf(items, { today: '2027-01-10', soonWindowDays: 7, locale: 'en' });
  return [attention, next].map((list) => list.map(({ name }) => name));
}

test('the next ten run from today on, ties by priority and then name', () => {
  const later = Array.from({ length: 12 }, (_, index) => item(`Tin ${12 - index}`, '2027-06-01'));
  const today = [item('Apples', '2027-01-10'), item('Yoghurt', '2027-01-10', { priority: 'high' })];
  const tins = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `Tin ${number}`);
  assert.deepEqual(namesIn([...later, ...today]), [[], ['Yoghurt', 'Apples', ...tins]]);
});

test('expired items and far-off ones whose first reminder has come need attention', () => {
  const items = [
    item('Passport', '2027-07-09', { reminderOffsets: [180] }),
    item('Visa', '2027-07-10', { reminderOffsets: [180] }),
    item('Ham', '2027-01-02'),
    item('Milk', '2027-01-09'),
  ];
  assert.deepEqual(namesIn(items), [['Milk', 'Ham', 'Passport'], ['Visa']]);
});
