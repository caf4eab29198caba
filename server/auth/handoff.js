import { z } from 'zod';
import { requiredText } from '../../src/domain/records.js';
import { HttpError } from '../http/errors.js';
import { digestOf, randomToken } from '../tokens.js';

// How a sign-in that happened in a browser gets back to the app: OAuth's code flow with PKCE.

const BUILD_REDIRECT = 'expirytracker://signed-in';
const CODE_LIFE_MS = 2 * 60_000;

export const appRequestSchema = z.object({
  client_id: z.literal('expiry-tracker').optional(),
  redirect_uri: requiredText(500),
  state: requiredText(500).optional(),
  code_challenge: z.string().regex(/^[\w-]{43}$/, 'must be an S256 challenge'),
  code_challenge_method: z.literal('S256'),
});

const requestOrigin = (request) => `${request.protocol}://${request.host}`;

export const ownOrigin = (request) => request.server.config.publicUrl ?? requestOrigin(request);

function isAppAddress(address, request) {
  const origin = ownOrigin(request);
  if (address === BUILD_REDIRECT || address === `${origin}/signed-in`) return true;
  if (origin.startsWith('https:')) return false;
  // Plain HTTP is development: the machine has several names, and Metro runs on it for Expo Go.
  const expoGoHost = /^exp:\/\/([^/]+):\d+\/--\/signed-in$/.exec(address)?.[1];
  return address === `${requestOrigin(request)}/signed-in` || expoGoHost === request.hostname;
}

export function checkRedirect(appRequest, request) {
  if (!URL.canParse(appRequest.redirect_uri) || !isAppAddress(appRequest.redirect_uri, request)) {
    throw new HttpError(400, 'bad_redirect', 'This sign-in did not start in Expiry Tracker.');
  }
}

/** Stores `value` for one `takeStep` of the same kind, and returns the random key for it. */
export async function keepStep(app, kind, value, lifeMs) {
  const key = randomToken();
  const step = { keyHash: digestOf(kind + key), body: JSON.stringify(value), expiresAt: app.now() + lifeMs };
  await app.db.insertInto('signInSteps').values(step).execute();
  return key;
}

export async function takeStep(app, kind, key) {
  const step = await app.db
    .deleteFrom('signInSteps')
    .where('keyHash', '=', digestOf(kind + key))
    .returning(['body', 'expiresAt'])
    .executeTakeFirst();
  return step && step.expiresAt > app.now() ? JSON.parse(step.body) : null;
}

export function backToApp(reply, { redirect_uri: address, state }, answer) {
  return reply.redirect(`${address}?${new URLSearchParams({ ...answer, ...(state && { state }) })}`, 303);
}

export async function handOver(reply, appRequest, idToken) {
  const code = await keepStep(reply.server, 'code', { ...appRequest, idToken }, CODE_LIFE_MS);
  return backToApp(reply, appRequest, { code });
}

export async function redeemCode(app, { code, code_verifier: verifier, redirect_uri: address }) {
  const step = await takeStep(app, 'code', code);
  if (!step || step.code_challenge !== digestOf(verifier) || (address && address !== step.redirect_uri)) {
    throw new HttpError(400, 'invalid_grant', 'This sign-in has expired or was already used. Start again.');
  }
  return step.idToken;
}
