import { backUp } from './db/backups.js';
import { runCommand } from './serve.js';

const file = await runCommand(process.env, (config) => backUp(config, process.argv[2]));
console.log(`Backed up to ${file}`);
