import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((v) => join(DEBIAN_VERSIONS, v, 'bin')),
  ];
  return folders.find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')));
}

const programs = findPrograms();

/** The `skip` option for tests that need PostgreSQL. CI allows no skip. */
export const skipWithoutPostgres = !programs && !process.env.CI && 'PostgreSQL is not installed';

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL of its own in a temporary folder, reached through a socket there. */
export async function startPostgres({ durable = false } = {}) {
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'expiry-pg-'));
  const options = { ...unprivilegedUser(), cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  if (options.uid) chownSync(folder, options.uid, options.gid);
  execFileSync(
    join(programs, 'initdb'),
    ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '-N'],
    options,
  );

  const flags = ['-D', 'data', '-k', folder, '-h', '', '-p', '5432', ...(durable ? [] : ['-F'])];
  const child = spawn(join(programs, 'postgres'), flags, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'exit');
  const stopNow = () => child.kill('SIGQUIT');
  process.once('exit', stopNow);
  await new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => line.includes('ready to accept') && resolve());
    exited.then(() => reject(new Error('PostgreSQL did not start.')));
  });

  const urlOf = (name) => `postgresql:///${name}?host=${folder}&port=5432&user=postgres`;
  let databases = 0;
  return {
    /** The address of a new, empty database. */
    async createDatabase() {
      databases += 1;
      const name = `test${databases}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`);
      await client.end();
      return urlOf(name);
    },
    async stop() {
      process.off('exit', stopNow);
      child.kill('SIGTERM');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
