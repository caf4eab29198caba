import { errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { requiredText } from '../../src/domain/records.js';
import { HttpError } from '../http/errors.js';

export const NAME_LENGTH = 80;

const claimsSchema = z.object({
  sub: requiredText(255),
  email: requiredText(254).toLowerCase(),
  email_verified: z.literal([true, 'true']),
  name: requiredText(1000).optional().catch(undefined),
});

const refused = (why) => new HttpError(401, 'unknown_session', `The ID token was refused: ${why}.`);

export const providerDown = (cause) =>
  Object.assign(new HttpError(503, 'provider_down', 'Google cannot be reached. Try again.'), { cause });

// jose reports a key set that it could not load with its base class.
const isAboutKeySet = (error) =>
  !(error instanceof errors.JOSEError) ||
  [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code].includes(error.code);

/** Checks signature, issuer, audience, expiry and that the address is verified. */
export async function personIn(idToken, key, options) {
  const { payload } = await jwtVerify(idToken, key, { ...options, requiredClaims: ['exp'] }).catch(
    (error) => {
      throw isAboutKeySet(error) ? providerDown(error) : refused(error.message);
    },
  );
  const { data } = claimsSchema.safeParse(payload);
  if (!data) throw refused('it names no verified e-mail address');
  const name = data.name ?? data.email.split('@')[0];
  return { subject: data.sub, email: data.email, displayName: [...name].slice(0, NAME_LENGTH).join('') };
}
