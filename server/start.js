import { buildServer } from './app.js';
import { SettingError } from './config.js';
import { schedulePurge } from './purge.js';

const SHUTDOWN_GRACE_MS = 10_000;

const LISTEN_PROBLEMS = {
  EADDRINUSE: ({ port }) => `PORT ${port} is already in use: stop the other program or choose another PORT.`,
  EACCES: ({ port }) => `PORT ${port} needs rights that this user lacks: choose one above 1023.`,
  EADDRNOTAVAIL: ({ host }) => `HOST ${host} is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST ${host} is not an address of this machine.`,
};

/** Builds the server and listens. `link` is the address to open, with the access code if one is needed. */
export async function startServer(config) {
  const app = await buildServer(config);
  const stopPurging = schedulePurge(app);

  async function close() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    // A kept-alive connection only falls idle once its last request has been answered.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    await stopPurging();
    await app.close();
    clearTimeout(cutOff);
    clearInterval(sweep);
  }

  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await close();
    throw error.code in LISTEN_PROBLEMS ? new SettingError(LISTEN_PROBLEMS[error.code](config)) : error;
  }

  const url = config.publicUrl ?? app.listeningOrigin;
  const { accessCode } = app.identity;
  return { app, url, accessCode, link: accessCode ? `${url}/?access_code=${accessCode}` : url, close };
}
