import { prepared } from './prepared.js';

// Both databases limit the variables of one statement.
const ROWS_PER_STATEMENT = 100;

export function* chunksOf(list, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < list.length; start += size) yield list.slice(start, start + size);
}

/** Like `prepared`, for a query whose first argument is a list of any length, the empty one included. */
export function preparedAmong(build) {
  const run = prepared(build);
  return async (db, values, ...args) => {
    const rows = [];
    for (const chunk of chunksOf([...new Set(values)])) rows.push(...(await run(db, chunk, ...args)));
    return rows;
  };
}

/** Finds the rows of `table` by a list of ids. */
export const rowsById = (table, columns) =>
  preparedAmong((db, ids) => db.selectFrom(table).select(columns).where('id', 'in', ids));

function prepareInsert(table, columns, keyColumns) {
  return prepared((db, values) => {
    const rowOf = (cells) => Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
    const insert = db.insertInto(table).values(Array.from(chunksOf(values, columns.length), rowOf));
    if (!keyColumns) return insert;
    const others = columns.filter((column) => !keyColumns.includes(column));
    const replaced = (eb) => Object.fromEntries(others.map((name) => [name, eb.ref(`excluded.${name}`)]));
    return insert.onConflict((conflict) => conflict.columns(keyColumns).doUpdateSet(replaced));
  });
}

const inserts = new Map();

/** Inserts rows that all have the same columns. With `keyColumns`, a row whose key is taken replaces that one. */
export async function insertRows(trx, table, rows, keyColumns) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const name = `${table} ${columns} ${keyColumns}`;
  if (!inserts.has(name)) inserts.set(name, prepareInsert(table, columns, keyColumns));
  for (const chunk of chunksOf(rows)) {
    const values = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    await inserts.get(name)(trx, values);
  }
}
