import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pastItems } from './history.js';

const used = (name, closedOn, changedOn) => ({
  name,
  state: 'used',
  closedOn,
  updatedAt: Date.parse(changedOn),
});

test('History runs from the latest to end, whatever was changed since', () => {
  const items = [
    used('Relabelled', '2027-01-02', '2027-01-10'),
    used('Morning', '2027-01-08', '2027-01-08T08:00Z'),
    used('Evening', '2027-01-08', '2027-01-08T20:00Z'),
    { ...used('Deleted', '2027-01-01', '2027-01-09'), deleted: true },
    { name: 'Active', state: 'active', updatedAt: Date.parse('2027-01-10') },
  ];
  assert.deepEqual(
    pastItems(items).map(({ name }) => name),
    ['Deleted', 'Evening', 'Morning', 'Relabelled'],
  );
});
