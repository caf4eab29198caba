import assert from 'node:assert/strict';
import { chmodSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { test } from 'node:test';
import { readConfig, SettingError } from '../config.js';
import { temporaryFolder } from '../testing/server.js';
import { backUp, restore } from './backups.js';
import { openDatabase } from './database.js';

const saying = (pattern) => (error) => error instanceof SettingError && pattern.test(error.message);

/** Root is not held to file modes. */
function dropRoot(t) {
  if (process.geteuid() !== 0) return;
  process.seteuid('nobody');
  t.after(() => process.seteuid(0));
}

test('a backup restores from a read-only folder, and a file that is out of reach is named', async (t) => {
  // Loads SQLite while the project's own files can still be read.
  await (await openDatabase({ dataDir: '.', sqliteFile: ':memory:' })).destroy();
  dropRoot(t);
  const folder = temporaryFolder();
  const [safe, file] = [join(folder, 'safe'), join(folder, 'safe', 'monday.sqlite')];
  const config = readConfig({ DATA_DIR: join(folder, 'data') });
  await (await openDatabase(config)).destroy();
  await backUp(config, file);
  chmodSync(file, 0o400);
  chmodSync(safe, 0o500);
  t.after(() => {
    chmodSync(safe, 0o700);
    rmSync(folder, { recursive: true });
  });

  assert.match(await restore(config, file), /backups/);
  assert.deepEqual(readdirSync(safe), ['monday.sqlite']);
  await assert.rejects(backUp(config, join(safe, 'new')), saying(/new cannot be written \(EACCES\)/));
  await assert.rejects(
    restore(readConfig({ DATA_DIR: safe }), file),
    saying(/DATA_DIR .* cannot be written/),
  );
  await assert.rejects(restore(config, join(safe, 'none')), saying(/no backup at/));
  await assert.rejects(restore(config, safe), saying(/cannot be read \(EISDIR\)/));
  writeFileSync(config.sqliteFile, 'damaged');
  await assert.rejects(backUp(config), saying(/database cannot be copied/));
  chmodSync(file, 0);
  await assert.rejects(restore(config, file), saying(/monday.sqlite cannot be read \(EACCES\)/));
});

test("PostgreSQL's password stays off the command line", async (t) => {
  const folder = temporaryFolder();
  const { PATH } = process.env;
  t.after(() => {
    process.env.PATH = PATH;
    rmSync(folder, { recursive: true });
  });
  mkdirSync(join(folder, 'bin'));
  const standIn = '#!/bin/sh\nprintf "%s %s" "$1" "$PGPASSWORD" > "${3#--file=}"\n';
  writeFileSync(join(folder, 'bin', 'pg_dump'), standIn, { mode: 0o700 });
  process.env.PATH = join(folder, 'bin') + delimiter + PATH;

  const cases = [
    ['user:p%40ss@localhost:5432/db', 'user@localhost:5432/db'],
    ['user:p@ss@localhost/db', 'user@localhost/db'],
    ['user:p%40ss@/db?host=/run', 'user@/db?host=/run'],
    ['localhost/db?password=p%40ss&user=user', 'localhost/db?user=user'],
    ['localhost/db?password=p%40ss', 'localhost/db'],
  ];
  for (const [index, [given, passed]] of cases.entries()) {
    const file = await backUp(
      readConfig({ DATABASE_URL: `postgresql://${given}` }),
      join(folder, `${index}`),
    );
    assert.equal(readFileSync(file, 'utf8'), `--dbname=postgresql://${passed} p@ss`);
  }
});
