import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { SettingError } from '../config.js';
import { openDatabase } from './database.js';
import { startNewEpoch } from './epoch.js';

const ALL_PAGES = 2 ** 31 - 1;

const notABackup = (file) => new SettingError(`${file} is not a backup of this kind of database.`);

async function runTool(name, args) {
  try {
    return (await promisify(execFile)(name, args)).stdout;
  } catch (error) {
    // The error's own message repeats the arguments, and with them the database's password.
    const why = error.code === 'ENOENT' ? "install PostgreSQL's client tools" : error.stderr.trim();
    throw new SettingError(`${name} failed: ${why}`);
  }
}

async function renewEpoch(config) {
  const db = await openDatabase(config);
  await startNewEpoch(db).finally(() => db.destroy());
}

/** In one step, since a copy made in several starts over whenever the server writes. */
async function copySqlite(from, to) {
  const source = new Database(from, { fileMustExist: true });
  try {
    await source.backup(to, { progress: () => ALL_PAGES });
  } finally {
    source.close();
  }
}

function isSoundSqlite(file) {
  let database;
  try {
    database = new Database(file, { fileMustExist: true });
    return (
      database.pragma('quick_check', { simple: true }) === 'ok' &&
      database.prepare('select epoch from server').get()
    );
  } catch (error) {
    if (error instanceof Database.SqliteError) return false;
    throw error;
  } finally {
    database?.close();
  }
}

const SQLITE = {
  extension: 'sqlite',

  async save({ sqliteFile, dataDir }, file) {
    if (!existsSync(sqliteFile)) throw new SettingError(`DATA_DIR ${dataDir} holds no database to back up.`);
    await copySqlite(sqliteFile, file);
  },

  async restore(config, file) {
    if (!isSoundSqlite(file)) throw notABackup(file);
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    // The copy gets its new epoch before it goes live, so the old data is never served under the old one.
    const staging = await mkdtemp(join(config.dataDir, 'restore-'));
    try {
      const sqliteFile = join(staging, 'restored.sqlite');
      await copySqlite(file, sqliteFile);
      await renewEpoch({ ...config, sqliteFile });
      const replaced = await setAsideSqlite(config);
      await copySqlite(sqliteFile, config.sqliteFile);
      return replaced;
    } finally {
      await rm(staging, { recursive: true });
    }
  },
};

async function setAsideSqlite(config) {
  const { sqliteFile } = config;
  if (!existsSync(sqliteFile)) return undefined;
  if (isSoundSqlite(sqliteFile)) return backUp(config);
  // A damaged database can be neither copied nor written over.
  const aside = `${sqliteFile}.damaged-${config.now()}`;
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(sqliteFile + suffix)) await rename(sqliteFile + suffix, aside + suffix);
  }
  return aside;
}

const POSTGRES = {
  extension: 'dump',

  save: ({ databaseUrl }, file) =>
    runTool('pg_dump', ['--format=custom', `--file=${file}`, `--dbname=${databaseUrl}`]),

  async restore(config, file) {
    if (!(await runTool('pg_restore', ['--list', file])).includes('signInSteps')) throw notABackup(file);
    const replaced = await backUp(config);
    const flags = ['--clean', '--if-exists', '--no-owner', '--no-privileges', '--single-transaction'];
    await runTool('pg_restore', [...flags, `--dbname=${config.databaseUrl}`, file]);
    await renewEpoch(config);
    return replaced;
  },
};

const kindOf = (config) => (config.databaseUrl ? POSTGRES : SQLITE);

/** Writes one consistent copy, also while the server runs, and returns its path. */
export async function backUp(config, wantedFile) {
  const { extension, save } = kindOf(config);
  const time = new Date(config.now()).toISOString().replaceAll(':', '-');
  const file = resolve(wantedFile ?? join(config.dataDir, 'backups', `${time}.${extension}`));
  if (existsSync(file)) throw new SettingError(`${file} exists already: name a new file.`);

  // Written in a private folder, so that nobody sees a part of it or reads it before it is locked down.
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const staging = await mkdtemp(join(dirname(file), '.backup-'));
  try {
    const partial = join(staging, 'partial');
    await save(config, partial);
    await chmod(partial, 0o600);
    await rename(partial, file);
  } finally {
    await rm(staging, { recursive: true });
  }
  return file;
}

/** Replaces the data by a backup under a new epoch. Returns where the replaced data was kept, if there was any. */
export async function restore(config, file) {
  if (!file) throw new SettingError('Name the backup file to restore.');
  if (!existsSync(file)) throw new SettingError(`There is no backup at ${file}.`);
  return kindOf(config).restore(config, resolve(file));
}
