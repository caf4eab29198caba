import { readConfig, SettingError } from './config.js';
import { startServer } from './start.js';

/** Runs a command with the settings in `env`. A bad setting ends the process with its one sentence. */
export async function runCommand(env, command) {
  try {
    return await command(readConfig(env));
  } catch (error) {
    if (!(error instanceof SettingError)) throw error;
    console.error(error.message);
    return process.exit(1);
  }
}

/** Starts the server for the life of this process. On a signal it finishes the requests under way. */
export async function serve(env) {
  const server = await runCommand(env, startServer);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
  return server;
}
