import { readConfig, SettingError } from '../../server/config.js';
import { startServer } from '../../server/start.js';
import { stopWith } from './project.js';

/** Starts the server for a person at a terminal: quiet, and closed cleanly by Ctrl+C. */
export async function serve(settings) {
  try {
    const server = await startServer(readConfig({ LOG_LEVEL: 'warn', ...settings }));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
    return server;
  } catch (error) {
    if (!(error instanceof SettingError)) throw error;
    return stopWith(error.message);
  }
}
