import { Mutex } from 'async-mutex';
import { createCursor } from './cursor.js';
import { ensurePrivateSpace, hasPrivateSpace } from './privateSpace.js';
import { dropServerCopy, requeueEverything } from './startOver.js';
import { pullPages, pushQueue } from './transfer.js';

const ignore = () => undefined;

/** Keeps a local store and the server in step. docs/sync.md gives the rules and their reasons. */
export function createSyncEngine({ store, api, cursors, now, onNotice = ignore, onProgress = ignore }) {
  const cursor = createCursor({ store, cursors });
  const link = { store, api, cursor, now, onNotice, onProgress };
  const turns = new Mutex();

  async function exchange() {
    const wasReadOnly = store.state().readOnly;

    // Never the other way round: an answer that came after a pull could bring back what the pull removed.
    await pushQueue(link);
    // With no cursor yet, the phone could not tell if a restore undid what it has just sent.
    if (!store.state().ready) await store.commit(dropServerCopy);
    const { spaces, profile } = await pullPages(link);
    if (wasReadOnly) await store.setReadOnly(null);
    if (!hasPrivateSpace(spaces, profile.id) && (await ensurePrivateSpace(store))) await pushQueue(link);
  }

  async function exchangeOrStartOver() {
    try {
      await exchange();
    } catch (error) {
      if (error.code === 'epoch_changed') await cursor.commitWith(error.body.cursor, requeueEverything);
      else if (error.code === 'bad_cursor') await cursor.commitWith(null, ignore);
      else throw error;
      await exchange();
    }
  }

  async function run() {
    try {
      await exchangeOrStartOver();
    } catch (error) {
      if (error.status === 401 && !error.unreachable) {
        await store.setReadOnly(error.code === 'unknown_session' ? 'unknown_session' : 'signed_out');
      }
      throw error;
    }
  }

  return {
    run: () => turns.runExclusive(run),
    /** For signing out: forgets all that the server also holds, and keeps unsent changes. */
    forgetServerCopy: () => turns.runExclusive(() => cursor.commitWith(null, dropServerCopy)),
  };
}
