import { mkdirSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { Kysely, Migrator, PostgresAdapter, sql } from 'kysely';
import { SettingError } from '../config.js';
import * as schema from './migrations/001-schema.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = { '001-schema': schema };

// PostgreSQL's deadlock and duplicate key: another process got there first, and a rerun sees its work.
const LOST_RACE = ['40P01', '23505'];
const MAX_ATTEMPTS = 5;
const NOT_PERMITTED = '42501';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

async function connect({ dataDir, databaseUrl, sqliteFile }) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new SettingError(`DATA_DIR ${dataDir} cannot be used as a folder (${error.code}).`);
  }
  const db = new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile) });
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SettingError(`The database in ${setting} cannot be opened (${error.message || error.code}).`);
  }
  return db;
}

/** A migrated Kysely handle on PostgreSQL if `databaseUrl` is set, and on SQLite otherwise. */
export async function openDatabase(config) {
  const db = await connect(config);
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    if (error.code !== NOT_PERMITTED) throw error;
    throw new SettingError(
      `The user in DATABASE_URL must own the database and its tables (${error.message}).`,
    );
  }
  return db;
}

/** Runs `work(trx)` in one transaction, and again if it lost a race. Use only `trx` inside. */
export async function transact(db, work) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (!LOST_RACE.includes(error.code) || attempt === MAX_ATTEMPTS) throw error;
      await delay(Math.random() * 20 * attempt);
    }
  }
}

/** Every query of `read(trx)` sees the database as it was at one moment. */
export const inSnapshot = (db, read) =>
  db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(read);
