import { LIMITS } from '../domain/limits.js';
import { readJsonRows } from './jsonRows.js';
import { keyOf, RECORD_TYPES } from './recordTypes.js';

// So many of the largest records there can be still fit the server's limit on a push.
export const PUSH_SIZE = 800;

/** Each change takes the base of its record's previous entry, or else the stamp of the server's version. */
export async function appendToQueue(sqlite, prefix, changes) {
  const entries = changes.map(({ type, record }) => [type, keyOf(type, record), record]);
  await sqlite.runAsync(
    `INSERT INTO queue (prefix, type, key, base, body)
     SELECT ?, entry.value ->> 0, entry.value ->> 1,
       iif(previous.seq IS NULL, held.body ->> 'updatedAt', previous.base), entry.value -> 2
     FROM json_each(?) AS entry
     LEFT JOIN queue AS previous ON previous.seq = (SELECT max(seq) FROM queue WHERE key = entry.value ->> 1)
     LEFT JOIN server_versions AS held ON held.key = entry.value ->> 1
     ORDER BY entry.key`,
    [prefix, JSON.stringify(entries)],
  );
}

const seqOf = (change) => Number(change.id.slice(change.id.indexOf('.') + 1));

/** The oldest changes, or those that follow `after`, as many as one push carries and in its form. */
export const readOldestChanges = (sqlite, { after, limit = PUSH_SIZE } = {}) =>
  readJsonRows(
    sqlite,
    `SELECT seq, '{"id":"' || prefix || '.' || seq || '","type":"' || type
       || '","base":' || coalesce(base, 'null') || ',"record":' || body || '}' AS json
     FROM queue WHERE seq > ? ORDER BY seq LIMIT ?`,
    [after ? seqOf(after) : 0, limit],
    { ordered: true },
  );

/** The changes that follow `after`. Both sides write a long queue faster in full pushes, where those fit. */
export async function readChangesAfter(sqlite, after) {
  const { bytes } = await sqlite.getFirstAsync(
    `SELECT sum(octet_length(body)) AS bytes FROM (SELECT body FROM queue WHERE seq > ? ORDER BY seq LIMIT ?)`,
    [seqOf(after), LIMITS.pushChanges],
  );
  const limit = bytes < LIMITS.pushBytes / 2 ? LIMITS.pushChanges : PUSH_SIZE;
  return readOldestChanges(sqlite, { after, limit });
}

export const isNewest = async (sqlite, change) =>
  !(await sqlite.getFirstAsync('SELECT 1 FROM queue WHERE seq > ? LIMIT 1', [seqOf(change)]));

/** Makes these changes the server's versions of their records, without reading them out of SQLite again. */
export const promoteChanges = (sqlite, changes) =>
  sqlite.runAsync(
    `INSERT INTO server_versions SELECT key, body FROM queue WHERE seq IN (SELECT value FROM json_each(?))
     ON CONFLICT (key) DO UPDATE SET body = excluded.body`,
    [JSON.stringify(changes.map(seqOf))],
  );

/** Removes this change and every older one. */
export const removeThrough = (sqlite, change) =>
  sqlite.runAsync('DELETE FROM queue WHERE seq <= ?', [seqOf(change)]);

const BY_PERSON = Object.keys(RECORD_TYPES).filter((type) => RECORD_TYPES[type].byPerson);

export const COUNT_UNSENT = `SELECT count(*) FROM queue WHERE type IN ('${BY_PERSON.join("', '")}')`;
