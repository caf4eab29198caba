import { Mutex } from 'async-mutex';
import { isSame } from '../domain/isSame.js';
import { readActivity, saveActivity } from './activity.js';
import { migrate } from './migrate.js';
import { showChange } from './patch.js';
import { appendToQueue, COUNT_UNSENT } from './queue.js';
import { countByPerson, keyOf, RECORD_TYPES, VERSIONED_TYPES } from './recordTypes.js';
import { forgetRefused, readRefused } from './refused.js';
import { readShown } from './serverVersions.js';

/** What a phone knows before its first page, and again after signing out. */
export const NOTHING_PULLED = {
  profile: null,
  people: [],
  ready: false,
  synced: false,
  lastSyncedAt: null,
  cursorKey: null,
  // Every space that a server's version is or sits in, so that a poll finds lost spaces without a scan.
  heldSpaceIds: [],
};

const SHOWN_STATE = ['profile', 'people', 'ready', 'synced', 'lastSyncedAt', 'readOnly', 'unsent'];

const storeError = (code, message) => Object.assign(new Error(message), { code });

/**
 * One account's database: the server's versions, with a queue of this phone's changes over them.
 * All reads and writes take turns on the one connection, and `onCommit` hears what each commit changed.
 */
export async function openLocalStore({ sqlite, newId, now, onCommit }) {
  await migrate(sqlite);
  const saved = await sqlite.getFirstAsync(`SELECT body, (${COUNT_UNSENT}) AS unsent FROM store_state`);
  let state = {
    ...NOTHING_PULLED,
    readOnly: null,
    serverOffset: 0,
    // How many of the oldest queue entries the server has taken as sent, in a push that is not yet filed.
    acceptedCount: 0,
    // Earlier cursors that are still stored, since a power cut could go back to a commit that names one.
    spareCursorKeys: [],
    ...JSON.parse(saved.body),
    unsent: saved.unsent,
  };

  // New at each launch: a database put back from a phone's backup repeats row numbers, but no change id.
  const changePrefix = newId().replaceAll('-', '').slice(-12);
  const turns = new Mutex();
  const inTurn = (work) => turns.runExclusive(() => work(sqlite));
  const serverNow = () => Math.max(0, Math.round(now() + state.serverOffset));

  async function inTransaction(work) {
    let result;
    await sqlite.withTransactionAsync(async () => {
      result = await work(sqlite);
    });
    return result;
  }

  /** `work` may set fields of `state` and `patch`. Neither is seen outside until the commit has succeeded. */
  async function runCommit(work) {
    const draft = { sqlite, changePrefix, state: { ...state }, patch: {} };
    const result = await inTransaction(async () => {
      const outcome = await work(draft);
      if (!isSame({ ...draft.state, unsent: state.unsent }, state)) {
        await sqlite.runAsync('UPDATE store_state SET body = ?', [JSON.stringify(draft.state)]);
      }
      return outcome;
    });
    for (const field of SHOWN_STATE) {
      if (!isSame(draft.state[field], state[field])) draft.patch[field] = draft.state[field];
    }
    state = draft.state;
    if (Object.keys(draft.patch).length > 0) onCommit(draft.patch);
    return result;
  }

  async function queueChanges(draft, changes) {
    await appendToQueue(sqlite, changePrefix, changes);
    draft.state.unsent += countByPerson(changes);
    const newest = new Map();
    const activity = [];
    for (const { type, record } of changes) {
      if (type === 'activity') activity.push(record);
      else newest.set(keyOf(type, record), record);
    }
    await saveActivity(draft, activity);
    for (const [key, record] of newest) showChange(draft.patch, key, null, record);
  }

  async function write(build, dismissRefused) {
    if (state.readOnly)
      throw storeError('read_only', 'This device is signed out, so nothing can be changed.');
    if (!state.ready) throw storeError('not_ready', 'Nothing can be changed before the first sync.');
    const built = await build(sqlite);
    const updatedAt = serverNow();
    const changes = built.map(({ type, record }) => ({
      type,
      record: RECORD_TYPES[type].stamped ? { ...record, updatedAt } : record,
    }));
    if (changes.length === 0 && !dismissRefused) return changes;
    await runCommit(async (draft) => {
      if (changes.length > 0) await queueChanges(draft, changes);
      if (dismissRefused) await forgetRefused(draft, dismissRefused);
    });
    return changes;
  }

  async function load() {
    const [shown, refused] = await Promise.all([readShown(sqlite), readRefused(sqlite)]);
    const patch = { refused };
    for (const field of SHOWN_STATE) patch[field] = state[field];
    for (const { list } of VERSIONED_TYPES.map((type) => RECORD_TYPES[type])) {
      if (list) patch[list] = { put: [], drop: [] };
    }
    shown.forEach((record, key) => showChange(patch, key, null, record));
    onCommit(patch);
  }

  async function runUnflushed(work) {
    await sqlite.execAsync('PRAGMA synchronous = NORMAL');
    try {
      return await runCommit(work);
    } finally {
      await sqlite.execAsync('PRAGMA synchronous = FULL');
    }
  }

  /**
   * Where `repeatable(sqlite)` holds, the commit does not wait for the disk. It still outlives a killed app,
   * but a power cut may undo it until the next commit that does wait.
   */
  const commit = (work, { repeatable } = {}) =>
    inTurn(async () => ((await repeatable?.(sqlite)) ? runUnflushed(work) : runCommit(work)));

  /** For many large commits in a row, each of which would otherwise copy the same index pages out of the WAL. */
  async function inBulk(work) {
    const setUp = (pragmas) => inTurn(() => sqlite.execAsync(pragmas));
    await setUp('PRAGMA wal_autocheckpoint = 10000');
    try {
      return await work();
    } finally {
      await setUp('PRAGMA wal_autocheckpoint = 1000; PRAGMA wal_checkpoint(TRUNCATE)');
    }
  }

  return {
    load: () => inTurn(load),
    /** `build` runs in turn, so it sees every earlier commit. It must not wait for the store itself. */
    write: (build, { dismissRefused } = {}) => inTurn(() => write(build, dismissRefused)),
    setReadOnly: (reason) =>
      commit((draft) => {
        draft.state.readOnly = reason;
      }),
    activityOf: (itemId) =>
      inTurn(async () => (await readActivity(sqlite, 'item_id = ?', [itemId])).reverse()),
    read: inTurn,
    transact: (work) => inTurn(() => inTransaction(work)),
    close: () => inTurn(() => sqlite.closeAsync()),
    /** The phone's time, corrected by what the server last said. */
    serverNow,

    // For the sync engine.
    commit,
    inBulk,
    newId,
    state: () => state,
  };
}
