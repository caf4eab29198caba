import { randomInt } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SignJWT } from 'jose';
import { digestOf } from '../tokens.js';
import { personIn } from './idTokens.js';

export const LOCAL_ISSUER = 'local';
const AUDIENCE = 'expiry-tracker';

// Without look-alikes such as 0 and o, since people type the code on a phone.
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const randomGroup = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
const bare = (code) => code.toLowerCase().replace(/[\s\p{Pd}]/gu, '');

function keptAccessCode(dataDir) {
  const file = join(dataDir, 'access-code');
  const kept = existsSync(file) && readFileSync(file, 'utf8').trim();
  if (kept && bare(kept)) return kept;
  const code = Array.from({ length: 3 }, randomGroup).join('-');
  writeFileSync(file, `${code}\n`, { mode: 0o600 });
  return code;
}

/** Believes whatever name and address it is given by someone who knows the access code. */
export async function openLocalIdentity(db, { dataDir }) {
  const { secret } = await db.selectFrom('server').select('secret').executeTakeFirstOrThrow();
  const key = Buffer.from(digestOf(`id tokens ${secret}`));
  const accessCode = keptAccessCode(dataDir);
  const checks = { issuer: LOCAL_ISSUER, audience: AUDIENCE, algorithms: ['HS256'] };

  return {
    provider: 'local',
    accessCode,
    // Digests, so that the time a comparison takes says nothing about the code.
    isAccessCode: (typed) => digestOf(bare(typed)) === digestOf(bare(accessCode)),
    issueIdToken: ({ name, email }) =>
      new SignJWT({ name, email, email_verified: true })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(LOCAL_ISSUER)
        .setAudience(AUDIENCE)
        .setSubject(email.toLowerCase())
        .setExpirationTime('10m')
        .sign(key),
    verify: async (idToken) => ({ issuer: LOCAL_ISSUER, ...(await personIn(idToken, key, checks)) }),
  };
}
