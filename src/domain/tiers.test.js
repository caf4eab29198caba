import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canShare, featuresLost } from './tiers.js';

const alone = (tier) => ({ id: 'me', tier, familyOwnerId: null, familyTier: null });
const owner = (tier) => ({ id: 'me', tier, familyOwnerId: 'me', familyTier: tier });
const member = (tier, familyTier) => ({ id: 'me', tier, familyOwnerId: 'other', familyTier });

test('sharing is for the owner of a family, while the plan lasts', () => {
  assert.equal(canShare(owner('family_plus')), true);
  assert.equal(canShare(owner('plus')), false);
  assert.equal(canShare(member('family_plus', 'family_plus')), false);
  assert.equal(canShare(alone('free')), false);
});

test("a change of plan loses only what the family's owner does not provide", () => {
  assert.deepEqual(featuresLost(alone('plus'), 'ai_pro'), []);
  assert.deepEqual(featuresLost(alone('ai_pro'), 'family_plus'), ['scans']);
  assert.deepEqual(featuresLost(owner('family_plus'), 'free'), ['devices', 'photos', 'family']);
  assert.deepEqual(featuresLost(member('ai_pro', 'family_plus'), 'free'), ['scans']);
});
