#!/usr/bin/env node
// The installed package's command. npm replaces the package's folder on every update, so the data lives elsewhere.
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { inProject, readJson, stopWith } from '../scripts/lib/project.js';

const USAGE = `Usage: expiry-tracker [command]

  (none)           Serve the app and its API
  backup [file]    Write a backup
  restore <file>   Replace the data with a backup

Settings are environment variables: PORT (3000), HOST (127.0.0.1), DATA_DIR (~/.expiry-tracker),
and the others in ${inProject('docs', 'server.md')}`;

process.env.DATA_DIR = resolve(process.env.DATA_DIR?.trim() || join(homedir(), '.expiry-tracker'));

const COMMANDS = {
  async serve() {
    await import('../scripts/start.js');
    console.log(`Its data folder is ${process.env.DATA_DIR}`);
  },
  backup: () => import('../server/backup.js'),
  restore: () => import('../server/restore.js'),
  '--help': () => console.log(USAGE),
  '--version': () => console.log(readJson(inProject('package.json')).version),
};

// Taken out of the list, so that a command finds its own arguments first.
const [name = 'serve'] = process.argv.splice(2, 1);
if (!Object.hasOwn(COMMANDS, name)) stopWith(`There is no command "${name}".\n\n${USAGE}`);
await COMMANDS[name]();
