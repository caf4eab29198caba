import zlib from 'node:zlib';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import accountRoutes from './accounts/routes.js';
import { guardRoutes } from './auth/guard.js';
import { openIdentity } from './auth/identity.js';
import authRoutes from './auth/routes.js';
import billingRoutes from './billing/routes.js';
import { openDatabase } from './db/database.js';
import { trackPresence } from './devices/presence.js';
import deviceRoutes from './devices/routes.js';
import familyRoutes from './family/routes.js';
import { sendError } from './http/errors.js';
import healthRoute from './http/health.js';
import { loggingOptions, logRequest } from './http/logging.js';
import { describeRoutes } from './http/openapi.js';
import { limitRates } from './http/rateLimits.js';
import webApp, { screensToIndex } from './http/webApp.js';
import mediaRoutes from './media/routes.js';
import scanRoutes from './scans/routes.js';
import syncRoutes from './sync/routes.js';

const API_AREAS = [
  healthRoute,
  authRoutes,
  accountRoutes,
  deviceRoutes,
  syncRoutes,
  familyRoutes,
  billingRoutes,
  mediaRoutes,
  scanRoutes,
];

/** The whole server, migrated and ready to listen. Routes reach `db`, `config` and `now` on `app`. */
export async function buildServer(config) {
  const db = await openDatabase(config);
  const app = Fastify({
    ...loggingOptions(config),
    trustProxy: config.trustProxy,
    bodyLimit: 64 * 1024,
    requestTimeout: 120_000,
    return503OnClosing: false,
    rewriteUrl: screensToIndex,
    frameworkErrors: sendError,
  });
  app.addHook('onClose', () => db.destroy());
  app.decorate('config', config);
  app.decorate('db', db);
  app.decorate('now', config.now);
  app.decorate('identity', await openIdentity(db, config));
  app.decorate('presence', trackPresence(app));

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.addHook('onResponse', logRequest);
  guardRoutes(app);

  await limitRates(app);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
    threshold: 512,
    // A page is compressed in milliseconds, which is less than a stream costs.
    syncThreshold: Infinity,
    zlibOptions: { level: 3 },
    // Each chunk of a push is a trip to another thread, and the default of 16 kB makes dozens.
    zlib: { ...zlib, createGunzip: () => zlib.createGunzip({ chunkSize: 256 * 1024 }) },
  });
  await describeRoutes(app);
  for (const area of API_AREAS) app.register(area);
  app.register(webApp);
  return app;
}
