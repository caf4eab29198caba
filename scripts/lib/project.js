// Scripts run before anything is installed, so this file uses only what Node brings.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts) => join(PROJECT, ...parts);

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** The script behind an installed package's command. Running it with Node needs no shell on any system. */
export function commandOf(packageName) {
  const folder = inProject('node_modules', packageName);
  const { bin } = readJson(join(folder, 'package.json'));
  return join(folder, typeof bin === 'string' ? bin : Object.values(bin)[0]);
}

/** Starts Node in the project folder, with Expo kept from calling its hosted services. */
export function startNode(args, { env, ...options } = {}) {
  return spawn(process.execPath, args, {
    cwd: PROJECT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

/** Resolves to whether the process ended well. */
export async function succeeds(child) {
  const [code] = await once(child, 'close');
  return code === 0;
}

/** Runs Node and resolves to what it printed; if it fails, rejects with that. */
export async function outputOf(args, options) {
  const child = startNode(args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  if (!(await succeeds(child))) throw new Error(`${printed.stdout}\n${printed.stderr}`.trim());
  return printed.stdout;
}

/** Resolves to the match once a running process has printed `pattern`; rejects if it ends first. */
export const untilPrinted = (child, pattern) =>
  new Promise((resolve, reject) => {
    let printed = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        printed += text;
        if (pattern.test(printed)) resolve(printed.match(pattern));
      });
    }
    child.on('close', () => reject(new Error(`The process ended after printing:\n${printed}`)));
  });

export function stopWith(message) {
  console.error(message);
  process.exit(1);
}
