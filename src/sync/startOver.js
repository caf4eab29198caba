import { readActivity, removeActivity } from '../db/activity.js';
import { NOTHING_PULLED } from '../db/localStore.js';
import { showChange } from '../db/patch.js';
import { appendToQueue } from '../db/queue.js';
import { countByPerson, typeOfKey } from '../db/recordTypes.js';
import { readShown } from '../db/serverVersions.js';

/** The server was restored from a backup, so all that this phone shows becomes a change to send again. */
export async function requeueEverything(draft) {
  const { sqlite, state } = draft;
  const userId = state.profile.id;
  const liveSpaces = [];
  const contents = [];
  const deletedSpaces = [];
  for (const [key, record] of await readShown(sqlite)) {
    const change = { type: typeOfKey(key), record };
    if (change.type !== 'space') contents.push(change);
    // Only its owner may bring a space back.
    else if (record.ownerId !== userId) showChange(draft.patch, key, record, null);
    else (record.deleted ? deletedSpaces : liveSpaces).push(change);
  }
  await removeActivity(draft, 'user_id <> ?', [userId]);
  const activity = (await readActivity(sqlite, 'true')).map((record) => ({ type: 'activity', record }));

  const changes = [...liveSpaces, ...contents, ...activity, ...deletedSpaces];
  await sqlite.execAsync('DELETE FROM server_versions; DELETE FROM queue');
  await appendToQueue(sqlite, draft.changePrefix, changes);
  Object.assign(state, { heldSpaceIds: [], unsent: countByPerson(changes) });
}

/** Leaves only what exists nowhere else: the queue and the "Couldn't sync" list. */
export async function dropServerCopy(draft) {
  const before = await readShown(draft.sqlite);
  await draft.sqlite.execAsync('DELETE FROM server_versions');
  const after = await readShown(draft.sqlite);
  for (const [key, record] of before) showChange(draft.patch, key, record, after.get(key));
  await removeActivity(draft, `NOT EXISTS (SELECT 1 FROM queue WHERE key = 'activity:' || activity.id)`);
  Object.assign(draft.state, NOTHING_PULLED);
}
