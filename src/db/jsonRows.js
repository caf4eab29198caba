/**
 * Reads many rows as one JSON text, since each row that crosses from SQLite to JavaScript has a price.
 * `select` gives one column of JSON, named `json`. Pass a `seq` column too where the order matters.
 */
export async function readJsonRows(sqlite, select, params = [], { ordered = false } = {}) {
  const { list } = await sqlite.getFirstAsync(
    `SELECT '[' || coalesce(group_concat(json, ','${ordered ? ' ORDER BY seq' : ''}), '') || ']' AS list
     FROM (${select})`,
    params,
  );
  return JSON.parse(list);
}
