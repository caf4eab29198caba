import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import serveFiles from '@fastify/static';
import { HttpError } from './errors.js';
import { protectPages } from './pageHeaders.js';

const HASHED_FILE = /^(_expo|assets)[/\\]/;
const OWN_OR_MADE_HERE = ["'self'", 'blob:', 'data:'];

/** A person opening an address in a browser, as opposed to the app calling the API. */
export const isPageVisit = ({ method, headers }) =>
  method === 'GET' && !headers.authorization && Boolean(headers.accept?.includes('text/html'));

/** Serves the browser build. Its screens have addresses of their own, which all load index.html. */
export default async function webApp(app) {
  const { webDir } = app.config;

  await protectPages(app, {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    imgSrc: OWN_OR_MADE_HERE,
    fontSrc: OWN_OR_MADE_HERE,
    connectSrc: OWN_OR_MADE_HERE,
  });
  await app.register(serveFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const isHashed = HASHED_FILE.test(relative(webDir, path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.get(
    '/*',
    { config: { access: 'public', rateLimit: false, quiet: true }, schema: { hide: true } },
    (request, reply) => reply.sendFile(request.params['*'] || 'index.html'),
  );

  app.setNotFoundHandler((request, reply) => {
    if (!isPageVisit(request)) throw new HttpError(404, 'not_found', 'There is nothing at this address.');
    if (!existsSync(join(webDir, 'index.html'))) {
      throw new HttpError(404, 'not_built', 'The browser version is not built. Run `npm start` to build it.');
    }
    return reply.sendFile('index.html');
  });
}
