import { restore } from './db/backups.js';
import { runCommand } from './serve.js';

const replaced = await runCommand(process.env, (config) => restore(config, process.argv[2]));
console.log('Restored. Every device has to sign in again, and then sends back what it holds.');
if (replaced) console.log(`The data that was replaced is in ${replaced}`);
