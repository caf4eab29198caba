import { readJsonRows } from './jsonRows.js';

// The "Couldn't sync" list: items that the server would not take, kept until their author decides.

export const readRefused = (sqlite) =>
  readJsonRows(
    sqlite,
    `SELECT rowid AS seq, json_object('id', id, 'code', code, 'item', json(item)) AS json FROM refused`,
    [],
    { ordered: true },
  );

export async function keepRefused({ sqlite, patch }, entries) {
  if (entries.length === 0) return;
  await sqlite.runAsync(
    `INSERT INTO refused SELECT value ->> 'id', value ->> 'code', value -> 'item' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
  patch.refused = await readRefused(sqlite);
}

export async function forgetRefused({ sqlite, patch }, id) {
  await sqlite.runAsync('DELETE FROM refused WHERE id = ?', [id]);
  patch.refused = await readRefused(sqlite);
}
