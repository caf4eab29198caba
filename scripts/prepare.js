// npm runs this when it packs the project, also for an install from a git address. The package then
// ships with the browser version built. An install inside the checkout needs no build yet.
import { resolve } from 'node:path';
import { PROJECT } from './lib/project.js';

const { INIT_CWD, npm_command: command } = process.env;
const installsHere = resolve(INIT_CWD) === resolve(PROJECT) && !['pack', 'publish'].includes(command);

if (!installsHere) {
  await import('./install.js');
  await import('./build.js');
}
