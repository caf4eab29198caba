import { chmodSync, existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';

const CACHED_STATEMENTS = 200;

class WriteFirstDriver extends SqliteDriver {
  // A transaction that takes the write lock only later fails at once if another process wrote meanwhile.
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

function openFile(file) {
  const isNew = !existsSync(file);
  const database = new Database(file);
  if (isNew && !database.memory) chmodSync(file, 0o600);
  database.pragma('journal_mode = WAL');
  // With WAL alone, a power cut can undo a commit that was already acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // About 40 MB. One full push fills the default, and each would then write the same index pages twice.
  database.pragma('wal_autocheckpoint = 10000');
  // Or each bulk insert would copy the pages that it touches to a temporary file.
  database.pragma('temp_store = MEMORY');

  const statements = new Map();
  return {
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size === CACHED_STATEMENTS) statements.clear();
        statements.set(text, database.prepare(text));
      }
      return statements.get(text);
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}

export function sqliteDialect(file) {
  const config = { database: () => openFile(file) };
  return Object.assign(new SqliteDialect(config), { createDriver: () => new WriteFirstDriver(config) });
}
