import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import Database from 'better-sqlite3';
import { SettingError } from '../config.js';
import { openDatabase } from './database.js';
import { startNewEpoch } from './epoch.js';
import { runTool, runToolOn } from './postgresTools.js';

const ALL_PAGES = 2 ** 31 - 1;

const notABackup = (file) => new SettingError(`${file} is not a backup of this kind of database.`);

/** Runs `work(staging)` with a private folder inside `folder`. A refusal to write there names `target`. */
async function withStaging(folder, target, work) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const staging = await mkdtemp(join(folder, '.staging-'));
    return await work(staging).finally(() => rm(staging, { recursive: true }));
  } catch (error) {
    if (error instanceof Database.SqliteError)
      throw new SettingError(`The database cannot be copied (${error.message}).`);
    throw error.syscall ? new SettingError(`${target} cannot be written (${error.code}).`) : error;
  }
}

async function requireReadable(file) {
  try {
    const handle = await open(file);
    await handle.read().finally(() => handle.close());
  } catch (error) {
    if (error.code === 'ENOENT') throw new SettingError(`There is no backup at ${file}.`);
    throw new SettingError(`${file} cannot be read (${error.code}).`);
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

  restore: (config, file) =>
    withStaging(config.dataDir, `DATA_DIR ${config.dataDir}`, async (staging) => {
      // SQLite writes beside a file even to read it, and a backup's folder may be read-only.
      const sqliteFile = join(staging, 'restored.sqlite');
      for (const suffix of ['', '-wal'].filter((one) => existsSync(file + one))) {
        await copyFile(file + suffix, sqliteFile + suffix);
        await chmod(sqliteFile + suffix, 0o600);
      }
      if (!isSoundSqlite(sqliteFile)) throw notABackup(file);
      // The copy gets its new epoch before it goes live, so the old data is never served under the old one.
      await renewEpoch({ ...config, sqliteFile });
      const replaced = await setAsideSqlite(config);
      await copySqlite(sqliteFile, config.sqliteFile);
      return replaced;
    }),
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

  save: ({ databaseUrl }, file) => runToolOn(databaseUrl, 'pg_dump', ['--format=custom', `--file=${file}`]),

  async restore(config, file) {
    if (!(await runTool('pg_restore', ['--list', file])).includes('signInSteps')) throw notABackup(file);
    const replaced = await backUp(config);
    const flags = ['--clean', '--if-exists', '--no-owner', '--no-privileges', '--single-transaction'];
    await runToolOn(config.databaseUrl, 'pg_restore', [...flags, file]);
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
  await withStaging(dirname(file), file, async (staging) => {
    const partial = join(staging, 'partial');
    await save(config, partial);
    await chmod(partial, 0o600);
    await rename(partial, file);
  });
  return file;
}

/** Replaces the data by a backup under a new epoch. Returns where the replaced data was kept, if there was any. */
export async function restore(config, file) {
  if (!file) throw new SettingError('Name the backup file to restore.');
  await requireReadable(file);
  return kindOf(config).restore(config, resolve(file));
}
