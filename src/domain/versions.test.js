import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restorableFields } from './versions.js';

const item = { name: 'Milk', spaceId: 'home', quantity: 1, reminderOffsets: [7, 1], state: 'active' };

test('a version brings back only the fields that differ', () => {
  const version = { ...item, quantity: 2, reminderOffsets: [7, 1], state: 'used', updatedAt: 5 };
  assert.deepEqual(restorableFields(item, version, ['home']), { quantity: 2 });
});

test('a version brings back its space only while that can be written in', () => {
  const version = { ...item, spaceId: 'cabin' };
  assert.deepEqual(restorableFields(item, version, ['home', 'cabin']), { spaceId: 'cabin' });
  assert.deepEqual(restorableFields(item, version, ['home']), {});
});
