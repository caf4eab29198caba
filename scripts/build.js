// `npm run build [folder]`: the browser version, in dist/ unless a folder is named.
import { resolve } from 'node:path';
import { inProject, stopWith } from './lib/project.js';
import { buildForWeb } from './lib/webBuild.js';

const [named] = process.argv.slice(2);

await buildForWeb(named ? resolve(named) : inProject('dist')).catch((error) => stopWith(error.message));
