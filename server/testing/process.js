import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const scriptPath = (name) => fileURLToPath(new URL(`../${name}`, import.meta.url));

/** The server as an operator runs it, in a process of its own, on a free loopback port. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, [scriptPath('index.js')], {
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const link = await new Promise((resolve, reject) => {
    const lines = createInterface(child.stdout).on('line', (line) => {
      if (!line.startsWith('Expiry Tracker')) return;
      resolve(new URL(line.split(' ').at(-1)));
      lines.close();
      child.stdout.resume();
    });
    exited.then(() => reject(new Error('The server did not start.')));
  });

  return {
    url: link.origin,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
