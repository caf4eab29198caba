// Both databases limit the variables of one statement.
const ROWS_PER_STATEMENT = 500;

export function* chunksOf(list) {
  for (let start = 0; start < list.length; start += ROWS_PER_STATEMENT) {
    yield list.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/** The rows of `query` whose `column` holds one of `values`. */
export async function selectAmong(query, column, values) {
  const rows = [];
  for (const chunk of chunksOf([...new Set(values)])) {
    rows.push(...(await query.where(column, 'in', chunk).execute()));
  }
  return rows;
}

export async function insertRows(trx, table, rows) {
  for (const chunk of chunksOf(rows)) await trx.insertInto(table).values(chunk).execute();
}

/** Inserts `rows`, replacing the given columns of those whose `keyColumns` are taken. */
export async function upsertRows(trx, table, keyColumns, rows) {
  for (const chunk of chunksOf(rows)) {
    const columns = Object.keys(chunk[0]).filter((column) => !keyColumns.includes(column));
    const replaced = (eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
    await trx
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) => conflict.columns(keyColumns).doUpdateSet(replaced))
      .execute();
  }
}
