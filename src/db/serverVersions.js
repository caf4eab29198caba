import { readJsonRows } from './jsonRows.js';

// Keeps each text that SQLite hands over to a few megabytes.
const ROWS_PER_READ = 5000;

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

async function readInto(shown, sqlite, table, filter) {
  let rows = [];
  do {
    rows = await readJsonRows(
      sqlite,
      `SELECT rowid AS seq, '[' || rowid || ',' || json_quote(key) || ',' || body || ']' AS json
       FROM ${table} WHERE rowid > ? AND ${filter} ORDER BY rowid LIMIT ${ROWS_PER_READ}`,
      [rows.at(-1)?.[0] ?? 0],
      { ordered: true },
    );
    for (const [, key, record] of rows) shown.set(key, record);
  } while (rows.length === ROWS_PER_READ);
}

/** Records by key as screens show them: the newest queue entry, or else the server's version. */
export async function readShown(sqlite, type) {
  const shown = new Map();
  const filter = type ? `key GLOB '${type}:*'` : 'true';
  await readInto(shown, sqlite, 'server_versions', filter);
  await readInto(shown, sqlite, 'queue', `type <> 'activity' AND ${filter}`);
  return shown;
}
