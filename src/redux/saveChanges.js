import { randomUUID } from 'expo-crypto';
import { LIMITS } from '../domain/limits.js';
import { canWriteIn } from '../domain/tiers.js';
import { t } from '../i18n/index.js';
import { readClock } from '../services/clock.js';
import { selectItem, selectItems, selectProfile, selectSpace } from './selectors.js';
import { showToast } from './slices/toastSlice.js';

const EXPLAINED = ['read_only', 'not_ready', 'plan_ended', 'space_gone', 'item_gone', 'too_many_items'];

export const refusal = (code) => Object.assign(new Error(code), { code });

/** Refuses now what the server would refuse later, while the person still has their form. */
function checkItems(changes, state) {
  let total = selectItems(state).size;
  for (const { type, record } of changes) {
    if (type !== 'item') continue;
    const stored = selectItem(state, record.id);
    if (!stored && (total += 1) > LIMITS.items) throw refusal('too_many_items');
    for (const { spaceId } of [record, stored ?? record]) {
      const space = selectSpace(state, spaceId);
      if (!space) throw refusal('space_gone');
      if (!canWriteIn(space, selectProfile(state))) throw refusal('plan_ended');
    }
  }
}

/**
 * The one road for changes. `build(state, context)` runs in the database's queue, so it sees every earlier
 * change. Resolves to what was saved, or to null after showing why nothing was.
 */
export const saveChanges = (build, options) => async (dispatch, getState, services) => {
  const { localStore, scheduler } = services;
  function buildNow() {
    const state = getState();
    const userId = selectProfile(state).id;
    const changes = build(state, {
      userId,
      now: localStore.serverNow(),
      today: readClock().today,
      newId: randomUUID,
    });
    checkItems(changes, state);
    return changes;
  }

  try {
    if (!localStore) throw refusal('not_ready');
    const saved = await localStore.write(buildNow, options);
    if (saved.length > 0) scheduler.wake();
    return saved;
  } catch (error) {
    dispatch(showToast(t(`unsaved.${EXPLAINED.includes(error.code) ? error.code : 'other'}`)));
    return null;
  }
};
