import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { request, setToken } from '../api/client.js';
import { syncCalls } from '../api/sync.js';
import { openLocalStore } from '../db/localStore.js';
import { hasWaitingPhotos } from '../db/waitingPhotos.js';
import { t } from '../i18n/index.js';
import { waitForDatabase } from '../services/launch';
import { forgetOpenScreen } from '../services/openScreenAddress';
import { savedSession } from '../services/savedSession.js';
import { createSyncEngine } from '../sync/engine.js';
import { createSyncScheduler } from '../sync/scheduler.js';
import { selectActiveItems, selectRefused, selectSynced, selectUnsent } from './selectors.js';
import { committed } from './slices/recordsSlice.js';
import { askForReminders, cancelReminders } from './slices/remindersSlice.js';
import {
  accountClosed,
  accountOpened,
  itemsReceived,
  noSessionFound,
  otherTabFound,
} from './slices/sessionSlice.js';
import { showToast } from './slices/toastSlice.js';
import { SYNC_QUERY } from './syncStatus.js';

const databaseOf = (accountId) => `account-${accountId}.db`;
const now = () => Date.now();

function wordsFor({ code, type, record }) {
  if (code === 'conflict' && type === 'item') return t('sync.notice.itemConflict', { name: record.name });
  return t([`sync.notice.${code}`, 'sync.notice.other']);
}

const runSync = () => async (dispatch, getState, services) => {
  const { engine, queryClient } = services;
  const wasSynced = selectSynced(getState());
  try {
    await queryClient.fetchQuery({ ...SYNC_QUERY, queryFn: () => engine.run().then(now) });
  } catch (error) {
    // Not awaited: leaving waits for this run to end.
    if (error.code === 'account_deleted')
      dispatch(leaveAccount({ erase: true, message: t('sync.accountDeleted') }));
    throw error;
  }
  if (!wasSynced && selectActiveItems(getState()).length > 0) dispatch(askForReminders());
};

/** Paints the account from its local database. Nothing here waits for the network. */
export const openAccount =
  ({ token, accountId }) =>
  async (dispatch, getState, services) => {
    await waitForDatabase(() => dispatch(otherTabFound()));
    const localStore = await openLocalStore({
      sqlite: await openDatabaseAsync(databaseOf(accountId)),
      newId: randomUUID,
      now,
      onCommit: (patch) => dispatch(committed(patch)),
    });
    await localStore.load();

    const engine = createSyncEngine({
      store: localStore,
      api: syncCalls(request),
      cursors: AsyncStorage,
      now,
      onProgress: ({ received }) => dispatch(itemsReceived(received)),
      onNotice(notice) {
        const message = wordsFor(notice);
        if (getState().toast?.message !== message) dispatch(showToast(message));
      },
    });
    const scheduler = createSyncScheduler({ run: () => dispatch(runSync()) });
    setToken(token);
    Object.assign(services, { accountId, localStore, engine, scheduler });
    dispatch(accountOpened());
    scheduler.wake();
  };

/** Stops syncing and closes the database. `lastStep` runs in between. */
export const closeAccount = (lastStep) => async (dispatch, _, services) => {
  const { localStore, engine, scheduler, queryClient } = services;
  Object.assign(services, { accountId: null, localStore: null, engine: null, scheduler: null });
  if (!localStore) return;
  await scheduler.stop();
  await lastStep?.(engine);
  await localStore.close();
  dispatch(accountClosed());
  queryClient.clear();
};

/** Removes the account from this device. Unsent changes wait for its next sign-in, unless `erase` is set. */
export const leaveAccount =
  ({ erase, message } = {}) =>
  async (dispatch, getState, { accountId, localStore }) => {
    if (!accountId) return;
    let holdsUnsent;
    await dispatch(cancelReminders());
    await dispatch(
      closeAccount(async (engine) => {
        await engine.forgetServerCopy();
        // Asked last, when no edit can follow.
        const state = getState();
        holdsUnsent =
          selectUnsent(state) + selectRefused(state).length > 0 || (await localStore.read(hasWaitingPhotos));
      }),
    );
    if (erase || !holdsUnsent) await deleteDatabaseAsync(databaseOf(accountId));
    await savedSession.clear();
    setToken(null);
    dispatch(noSessionFound());
    forgetOpenScreen();
    if (message) dispatch(showToast(message));
  };
