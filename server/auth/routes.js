import formBody from '@fastify/formbody';
import { z } from 'zod';
import { text } from '../../src/domain/records.js';
import { loadAccount, profileOf, profileSchema } from '../accounts/accounts.js';
import { enrol } from '../accounts/enrol.js';
import { transact } from '../db/database.js';
import { admitIfRoom, registerDevice, signOutDevices } from '../devices/devices.js';
import { deviceIdSchema } from '../devices/routes.js';
import { refusalFor, sendError } from '../http/errors.js';
import { protectPages } from '../http/pageHeaders.js';
import googlePages from './googlePages.js';
import { redeemCode } from './handoff.js';
import localPages from './localPages.js';
import { problemPage, sendPage } from './pages.js';
import { startSession, transactAs } from './sessions.js';

const deviceSchema = z.object({ id: deviceIdSchema, name: text(200) });

async function browserPages(app) {
  // No form-action: browsers apply it to the redirect after the form too, which leads to the app's scheme.
  await protectPages(app, { scriptSrc: ["'none'"], imgSrc: ['data:'] });
  app.setErrorHandler((error, request, reply) => {
    if (!request.headers.accept?.includes('text/html')) return sendError(error, request, reply);
    const { statusCode, message } = refusalFor(error, request);
    return sendPage(reply.code(statusCode), problemPage(message));
  });
  await app.register(app.identity.provider === 'google' ? googlePages : localPages);
}

/** Signs a verified person in on a device, inside a transaction. */
export async function signIn(trx, person, device, now) {
  const accountId = await enrol(trx, person, now);
  const deviceKey = await registerDevice(trx, accountId, device, now);
  return {
    token: await startSession(trx, deviceKey),
    profile: profileOf(await loadAccount(trx, accountId)),
    deviceLimitReached: !(await admitIfRoom(trx, accountId, deviceKey)),
  };
}

export default async function authRoutes(app) {
  await app.register(formBody);
  await app.register(browserPages);

  app.post(
    '/auth/token',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade a sign-in code and its PKCE verifier for the ID token',
        consumes: ['application/x-www-form-urlencoded'],
        body: z.object({ code: z.string(), code_verifier: z.string(), redirect_uri: z.string().optional() }),
        response: {
          200: z.object({ access_token: z.string(), token_type: z.string(), id_token: z.string() }),
        },
      },
    },
    // OAuth clients insist on an access token. This server has no use for one.
    async ({ body }) => ({
      access_token: 'unused',
      token_type: 'Bearer',
      id_token: await redeemCode(app, body),
    }),
  );

  app.post(
    '/auth/google',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade an ID token for a session on this device',
        body: z.object({ idToken: z.string(), device: deviceSchema }),
        response: {
          200: z.object({ token: z.string(), profile: profileSchema, deviceLimitReached: z.boolean() }),
        },
      },
    },
    async ({ body }) => {
      const person = await app.identity.verify(body.idToken);
      return transact(app.db, (trx) => signIn(trx, person, body.device, app.now()));
    },
  );

  app.post(
    '/auth/signout',
    { config: { access: 'limited' }, schema: { summary: 'End this session' } },
    async (request) => {
      await transactAs(request, (trx, account, { key }) => signOutDevices(trx, { key }));
      return {};
    },
  );
}
