import { createProgressRecorder } from '../sync/progress.js';
import { followStore } from './followStore.js';
import { selectFigures } from './progressSelectors.js';
import {
  selectActivityVersion,
  selectBadges,
  selectItems,
  selectProgress,
  selectReadOnly,
  selectSpaces,
  selectSynced,
  selectToday,
} from './selectors.js';

// Long enough to stay clear of a screen's first paint, and to take a burst of changes as one.
const SETTLE_MS = 1000;

/** Keeps the account's badges, streak and Buddy up to date. Returns a function that stops watching. */
export function watchProgress(store, services) {
  let recordProgress;
  let timer;

  function readInputs() {
    const state = store.getState();
    return {
      today: selectToday(state),
      figures: selectFigures(state),
      badges: selectBadges(state),
      progress: selectProgress(state),
    };
  }

  async function record(localStore) {
    if (services.localStore !== localStore) return;
    try {
      const written = await recordProgress();
      if (written.length > 0) services.scheduler?.wake();
    } catch (error) {
      // A device that has just been signed out records again when it is signed in.
      if (error.code !== 'read_only') console.error(error);
    }
  }

  function selectWatched(state) {
    const { localStore } = services;
    return {
      localStore,
      // Half an inventory would give wrong figures.
      mayWrite: Boolean(localStore) && selectSynced(state) && !selectReadOnly(state),
      items: selectItems(state),
      spaces: selectSpaces(state),
      activity: selectActivityVersion(state),
      today: selectToday(state),
    };
  }

  const stop = followStore(store, selectWatched, ({ localStore, mayWrite }, previous) => {
    if (localStore !== previous?.localStore) recordProgress = createProgressRecorder(localStore, readInputs);
    clearTimeout(timer);
    if (mayWrite) timer = setTimeout(() => record(localStore), SETTLE_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}
