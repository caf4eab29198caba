import { readConfig, SettingError } from './config.js';
import { startServer } from './start.js';

try {
  const server = await startServer(readConfig(process.env));
  console.log(`Expiry Tracker is running at ${server.link}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
