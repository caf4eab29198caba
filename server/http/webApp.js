import { relative } from 'node:path';
import serveFiles from '@fastify/static';
import { HttpError } from './errors.js';
import { protectPages } from './pageHeaders.js';

const HASHED_FILE = /^(_expo|assets)[/\\]/;
const OWN_OR_MADE_HERE = ["'self'", 'blob:', 'data:'];

const NOT_A_SCREEN = /^\/auth\/|^\/health$|\.\w+$/;

/** A browser that opens a screen's address gets the app, also where a call has that address, like /devices. */
export function screensToIndex({ method, url, headers }) {
  const isPageVisit = method === 'GET' && !headers.authorization && headers.accept?.includes('text/html');
  return isPageVisit && !NOT_A_SCREEN.test(url.split('?')[0]) ? '/' : url;
}

/** Serves the browser build, whose files are compressed ahead. */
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
    { config: { access: 'public', rateLimit: false, quiet: true }, compress: false, schema: { hide: true } },
    (request, reply) => reply.sendFile(request.params['*'] || 'index.html'),
  );

  app.setNotFoundHandler(async ({ method, url }) => {
    throw method === 'GET' && url === '/'
      ? new HttpError(404, 'not_built', 'The browser version is not built. Run `npm run build`.')
      : new HttpError(404, 'not_found', 'There is nothing at this address.');
  });
}
