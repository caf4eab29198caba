import { QueryClient } from '@tanstack/react-query';
import { formatDay } from '../i18n/format.js';
import { watchClock } from '../services/clock.js';
import { watchConnection } from '../services/connection.js';
import { closeAccount } from './accountLifecycle.js';
import { markUsed, renewItems } from './itemActions.js';
import { watchPhotos } from './photoEffects.js';
import { watchProgress } from './progressEffects.js';
import { watchReminders } from './reminderEffects.js';
import { selectActiveItems, selectReadOnly, selectSettings } from './selectors.js';
import { resumeSession, syncNow } from './sessionActions.js';
import { clockRead } from './slices/clockSlice.js';
import { replanReminders } from './slices/remindersSlice.js';
import { showToast } from './slices/toastSlice.js';
import { createAppStore } from './store.js';

// The request wrapper and the sync engine decide about the network and about retries.
const ALWAYS_ONCE = { networkMode: 'always', retry: false, gcTime: Infinity };

const reminderInputs = (state) => ({
  items: selectActiveItems(state),
  reminderHour: selectSettings(state).reminderHour,
  readOnly: selectReadOnly(state),
});

function startRuntime(openScreen) {
  const queryClient = new QueryClient({ defaultOptions: { queries: ALWAYS_ONCE, mutations: ALWAYS_ONCE } });
  const services = { queryClient, accountId: null, localStore: null, engine: null, scheduler: null };
  const store = createAppStore(services);
  const { dispatch } = store;

  const watchEverything = () => [
    watchConnection(() => dispatch(syncNow())),
    watchProgress(store, services),
    watchPhotos(store, services),
    watchReminders(store, {
      select: reminderInputs,
      localStore: () => services.localStore,
      formatDay,
      openScreen,
      markUsed: (id) => dispatch(markUsed([id])),
      renew: (id) => dispatch(renewItems([id])),
      notify: (message) => dispatch(showToast(message)),
    }),
  ];
  // A second tab can wait days for the database, so its clock is watched from the start.
  const stopClock = watchClock((clock) => dispatch(clockRead(clock)));
  const watching = dispatch(resumeSession()).then(watchEverything);

  async function stop() {
    stopClock();
    (await watching).forEach((stopWatching) => stopWatching());
    await dispatch(closeAccount());
  }
  return { store, queryClient, watching, stop };
}

let shared = null;
let holders = 0;

/** The screens and the background task share one runtime, and so one database connection. */
export function holdRuntime(openScreen) {
  const runtime = (shared ??= startRuntime(openScreen));
  holders += 1;
  async function release() {
    holders -= 1;
    if (holders > 0) return;
    shared = null;
    await runtime.stop();
  }
  return { ...runtime, release };
}

export async function topUpReminders(openScreen) {
  const { store, watching, release } = holdRuntime(openScreen);
  try {
    await watching;
    await store.dispatch(syncNow());
    await store.dispatch(replanReminders());
  } finally {
    await release();
  }
}
