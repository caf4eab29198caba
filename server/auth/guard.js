import { admitIfRoom } from '../devices/devices.js';
import { HttpError } from '../http/errors.js';
import { digestOf } from '../tokens.js';
import { findSession, sessionRefusal, transactAs } from './sessions.js';

const BEARER = /^Bearer +(\S+)$/i;
// No list shows a sign-in that waits past the device limit, so nobody could end it.
const LONGEST_WAIT_MS = 60 * 60_000;

async function identify(request) {
  const app = request.server;
  const token = BEARER.exec(request.headers.authorization)?.[1];
  request.tokenHash = token && digestOf(token);
  const { account, device, refusal } = await findSession(app.db, request.tokenHash);
  if (refusal) return refusal;

  Object.assign(request, { account, device });
  if (device.limited) {
    // Until a device is admitted, its `lastSeen` stays the time of its sign-in.
    if (app.now() - device.lastSeen >= LONGEST_WAIT_MS) return sessionRefusal('signed_out');
    device.limited = !(await transactAs(request, (trx) => admitIfRoom(trx, account.id, device.key)));
  }
  if (!device.limited) {
    app.presence.note(device, 'lastSeen');
  } else if (request.routeOptions.config.access !== 'limited') {
    return new HttpError(403, 'device_limit', 'Sign out another device or change plan to use this one.');
  }
  return null;
}

/**
 * Every route needs an active device's session, unless its `config.access` is `'public'`, or `'limited'` to
 * admit a device past the plan's limit too. Handlers find the caller in `request.account` and `request.device`.
 */
export function guardRoutes(app) {
  for (const name of ['account', 'device', 'tokenHash', 'refusal']) app.decorateRequest(name, null);

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.is404 || request.routeOptions.config.access === 'public') return;
    request.refusal = await identify(request);
  });

  // Refused only here: after the rate limit has counted the request, and before its body is read.
  app.addHook('preParsing', (request, reply, payload, done) => done(request.refusal, payload));
}
