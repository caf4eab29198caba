import { readJsonRows } from './jsonRows.js';

const AS_RECORD = `json_object('id', id, 'itemId', item_id, 'spaceId', space_id, 'userId', user_id,
  'action', action, 'at', at, 'day', day, 'overwritten', json(overwritten), 'undoes', undoes)`;

/** The matching entries, oldest first. */
export async function readActivity(sqlite, where, params) {
  const entries = await readJsonRows(
    sqlite,
    `SELECT rowid AS seq, ${AS_RECORD} AS json FROM activity WHERE ${where}`,
    params,
    { ordered: true },
  );
  return entries.sort((a, b) => a.at - b.at);
}

async function changeActivity({ sqlite, patch }, sql, params) {
  const { changes } = await sqlite.runAsync(sql, params);
  if (changes > 0) patch.activityChanged = true;
}

/** A known entry is replaced, because the server corrects future times and purges overwritten versions. */
export async function saveActivity(commit, entries) {
  if (entries.length === 0) return;
  await changeActivity(
    commit,
    `INSERT INTO activity
     SELECT value ->> 'id', value ->> 'itemId', value ->> 'spaceId', value ->> 'userId', value ->> 'action',
       value ->> 'at', value ->> 'day', value ->> 'undoes', value ->> 'overwritten'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
     SET (user_id, at, day, overwritten) = (excluded.user_id, excluded.at, excluded.day, excluded.overwritten)
     WHERE (user_id, at, day, overwritten) IS NOT (excluded.user_id, excluded.at, excluded.day, excluded.overwritten)`,
    [JSON.stringify(entries)],
  );
}

export const removeActivity = (commit, where, params = []) =>
  changeActivity(commit, `DELETE FROM activity WHERE ${where}`, params);
