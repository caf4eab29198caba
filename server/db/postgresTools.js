import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SettingError } from '../config.js';

/** Runs one of PostgreSQL's client tools, and returns its output. */
export async function runTool(name, args, env) {
  try {
    return (await promisify(execFile)(name, args, { env: { ...process.env, ...env } })).stdout;
  } catch (error) {
    const why = error.code === 'ENOENT' ? "install PostgreSQL's client tools" : error.stderr.trim();
    throw new SettingError(`${name} failed: ${why}`);
  }
}

// Not with `URL`, which refuses a user name before an empty host, as in a socket's address.
const withoutPassword = (url) =>
  url
    .replace(/^(\w+:\/\/[^:/?]*):[^/?]*@/, '$1@')
    .replace(/(?<=[?&])password=[^&]*&?/g, '')
    .replace(/[?&]$/, '');

/** The password goes in the environment, since every user of the machine can read a command line. */
export async function runToolOn(databaseUrl, name, args) {
  const { default: pg } = await import('pg');
  const { password } = new pg.Client(databaseUrl);
  return runTool(
    name,
    [`--dbname=${withoutPassword(databaseUrl)}`, ...args],
    password && { PGPASSWORD: password },
  );
}
