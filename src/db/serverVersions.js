import { readJsonRows } from './jsonRows.js';

// Keeps each text that SQLite hands over to a few megabytes.
const ROWS_PER_READ = 10_000;

/** For each of these keys that the phone knows: the server's version or null, and whether a change waits. */
export async function readHeld(sqlite, keys) {
  const rows = await readJsonRows(
    sqlite,
    `SELECT '[' || place || ',' || coalesce(body, 'null') || ',' || queued || ']' AS json
     FROM (SELECT wanted.key AS place, held.body, EXISTS (SELECT 1 FROM queue WHERE key = wanted.value) AS queued
           FROM json_each(?) AS wanted LEFT JOIN server_versions AS held ON held.key = wanted.value)
     WHERE body IS NOT NULL OR queued`,
    [JSON.stringify(keys)],
  );
  return new Map(rows.map(([place, record, queued]) => [keys[place], { record, queued: queued === 1 }]));
}

/** `versions` maps keys to records. Null removes one. */
export async function saveServerVersions(sqlite, versions) {
  const kept = [];
  const gone = [];
  for (const [key, record] of versions) {
    if (record) kept.push(`${JSON.stringify(key)}:${JSON.stringify(record)}`);
    else gone.push(key);
  }
  if (kept.length > 0) {
    await sqlite.runAsync(
      `INSERT INTO server_versions SELECT key, value FROM json_each(?) WHERE true
       ON CONFLICT (key) DO UPDATE SET body = excluded.body`,
      [`{${kept.join(',')}}`],
    );
  }
  if (gone.length > 0) {
    await sqlite.runAsync('DELETE FROM server_versions WHERE key IN (SELECT value FROM json_each(?))', [
      JSON.stringify(gone),
    ]);
  }
}

export const itemKeysIn = (sqlite, spaceIds) =>
  readJsonRows(
    sqlite,
    `SELECT json_quote(key) AS json FROM server_versions
     WHERE key GLOB 'item:*' AND body ->> 'spaceId' IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(spaceIds)],
  );

async function readRecords(sqlite, rows) {
  const records = new Map();
  let page = { last: 0 };
  do {
    page = await sqlite.getFirstAsync(
      `SELECT count(*) AS size, max(place) AS last, '[' || group_concat(json_quote(key) || ',' || body) || ']' AS pairs
       FROM (SELECT rowid AS place, key, body FROM ${rows} AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_READ})`,
      [page.last],
    );
    const pairs = JSON.parse(page.pairs) ?? [];
    for (let index = 0; index < pairs.length; index += 2) records.set(pairs[index], pairs[index + 1]);
  } while (page.size === ROWS_PER_READ);
  return records;
}

const NEWEST_ENTRY = 'seq = (SELECT max(seq) FROM queue AS same WHERE same.key = queue.key)';

/** Records by key as screens show them: the newest queue entry, or else the server's version. */
export async function readShown(sqlite, type) {
  const filter = type ? `key GLOB '${type}:*'` : 'true';
  const [shown, queued] = await Promise.all([
    readRecords(sqlite, `server_versions WHERE ${filter}`),
    readRecords(sqlite, `queue WHERE type <> 'activity' AND ${filter} AND ${NEWEST_ENTRY}`),
  ]);
  queued.forEach((record, key) => shown.set(key, record));
  return shown;
}
