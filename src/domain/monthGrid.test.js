import assert from 'node:assert/strict';
import { testEverywhere } from '../../testing/dayRules.js';
import { weeksOf } from './monthGrid.js';

testEverywhere("a month is laid out from the week's first day", () => {
  const fromMonday = weeksOf('2027-02-14', 1);
  assert.deepEqual([fromMonday.length, fromMonday[0][0], fromMonday[3][6]], [4, '2027-02-01', '2027-02-28']);
  const fromSunday = weeksOf('2027-02-14', 0);
  assert.deepEqual(fromSunday[0].slice(0, 2), [null, '2027-02-01']);
  assert.deepEqual(fromSunday[4].slice(0, 2), ['2027-02-28', null]);
});
