import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from '../../testing/sync/simulation/simulate.js';

const SEEDS = 60;
const MUST_OCCUR = [
  'item 409',
  'item 403',
  'item 410',
  'space 409',
  'restore',
  'commits undone',
  'fault late',
  'fault doubled',
];

test(`every promise holds through ${SEEDS} seeded runs of faults, kills, power cuts and wrong clocks`, async () => {
  const counts = {};
  for (let seed = 1; seed <= SEEDS; seed++) await simulate(seed, counts);
  assert.deepEqual(
    MUST_OCCUR.filter((name) => !counts[name]),
    [],
  );
});
