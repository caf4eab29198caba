import Database from 'better-sqlite3';

// expo-sqlite takes an array or separate values, binds booleans and whole numbers as integers,
// and returns blobs as plain Uint8Arrays.
function toBound(value) {
  if (typeof value === 'boolean' || Number.isInteger(value)) return BigInt(value);
  return value ?? null;
}

const bound = (params) => (Array.isArray(params[0]) ? params[0] : params).map(toBound);

function toRow(row) {
  for (const column in row) {
    if (Buffer.isBuffer(row[column])) row[column] = new Uint8Array(row[column]);
  }
  return row;
}

/** expo-sqlite's async calls over better-sqlite3. `source` is a file name or an open database. */
export function openNodeSqlite(source = ':memory:') {
  const db = typeof source === 'string' ? new Database(source) : source;
  const sqlite = {
    execAsync: async (sql) => void db.exec(sql),
    async runAsync(sql, ...params) {
      const { changes, lastInsertRowid } = db.prepare(sql).run(bound(params));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getFirstAsync: async (sql, ...params) => toRow(db.prepare(sql).get(bound(params)) ?? null),
    getAllAsync: async (sql, ...params) => db.prepare(sql).all(bound(params)).map(toRow),
    async withTransactionAsync(task) {
      try {
        await sqlite.execAsync('BEGIN');
        await task();
        await sqlite.execAsync('COMMIT');
      } catch (error) {
        await sqlite.execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => void db.close(),
  };
  return sqlite;
}
