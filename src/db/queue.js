import { LIMITS } from '../domain/limits.js';
import { readJsonRows } from './jsonRows.js';
import { keyOf, RECORD_TYPES } from './recordTypes.js';

// Room for what a change carries besides its record, and for the cursor.
const ENVELOPE_BYTES = 128;
const PUSH_BUDGET = LIMITS.pushBytes - 64 * 1024;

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

/** The oldest changes, as many as one push may carry, in the form that they travel in. */
export function readOldestChanges(sqlite) {
  return readJsonRows(
    sqlite,
    `SELECT seq, '{"id":"' || prefix || '.' || seq || '","type":"' || type
       || '","base":' || coalesce(base, 'null') || ',"record":' || body || '}' AS json
     FROM queue WHERE seq <= (
       SELECT max(seq) FROM (
         SELECT seq, sum(octet_length(body) + ${ENVELOPE_BYTES}) OVER (ORDER BY seq) AS bytes
         FROM queue ORDER BY seq LIMIT ${LIMITS.pushChanges}
       ) WHERE bytes <= ${PUSH_BUDGET} OR seq = (SELECT min(seq) FROM queue)
     )`,
    [],
    { ordered: true },
  );
}

/** Removes this change and every older one. */
export const removeThrough = (sqlite, change) =>
  sqlite.runAsync('DELETE FROM queue WHERE seq <= ?', [Number(change.id.split('.')[1])]);

const BY_PERSON = Object.keys(RECORD_TYPES).filter((type) => RECORD_TYPES[type].byPerson);

export const COUNT_UNSENT = `SELECT count(*) FROM queue WHERE type IN ('${BY_PERSON.join("', '")}')`;
