import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const PROJECT_DIR = fileURLToPath(new URL('..', import.meta.url));
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

/** A fault in how the server was set up. Its message is one sentence that names the setting. */
export class SettingError extends Error {}

const address = (isAcceptable) =>
  z.string().refine((text) => URL.canParse(text) && isAcceptable(new URL(text)));
const wholeNumber = (max) => z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(max));

const isOrigin = (url) => /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
const isSafeIssuer = ({ protocol, hostname }) =>
  protocol === 'https:' || (protocol === 'http:' && LOOPBACK_NAMES.includes(hostname));

const SETTINGS = {
  PORT: [wholeNumber(65_535), 'a whole number from 0 to 65535'],
  PUBLIC_URL: [
    address(isOrigin).transform((text) => new URL(text).origin),
    'an http or https address with no path, such as https://expiry.example.com',
  ],
  DATABASE_URL: [z.string().regex(/^postgres(ql)?:\/\//), 'an address that starts with postgresql://'],
  OIDC_ISSUER: [address(isSafeIssuer), 'an https address (plain http works only on loopback)'],
  GRANT_PLANS: [z.stringbool(), 'on or off'],
  LOG_LEVEL: [z.enum(LOG_LEVELS), `one of ${LOG_LEVELS.join(', ')}`],
  RATE_LIMIT: [wholeNumber(1e9), 'a whole number of requests a minute, or 0 for no limit'],
  TRUST_PROXY: [
    z
      .string()
      .transform((text) => text.split(',').map((part) => part.trim()))
      .pipe(z.array(z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
      .refine((list) => !list.some((range) => range.endsWith('/0'))),
    'a list of IP addresses or ranges, separated by commas, and no /0, which would let any caller claim any address',
  ],
};

export function readConfig(env) {
  function read(name) {
    const text = env[name]?.trim() || undefined;
    if (text === undefined || !(name in SETTINGS)) return text;
    const [schema, expected] = SETTINGS[name];
    const { success, data } = schema.safeParse(text);
    if (!success) throw new SettingError(`${name} must be ${expected}.`);
    return data;
  }

  const clientId = read('GOOGLE_CLIENT_ID');
  const clientSecret = read('GOOGLE_CLIENT_SECRET');
  const issuer = read('OIDC_ISSUER') ?? 'https://accounts.google.com';
  if (clientId && !clientSecret)
    throw new SettingError('GOOGLE_CLIENT_SECRET must be set with GOOGLE_CLIENT_ID.');
  if (clientSecret && !clientId)
    throw new SettingError('GOOGLE_CLIENT_ID must be set with GOOGLE_CLIENT_SECRET.');

  const dataDir = resolve(read('DATA_DIR') ?? join(PROJECT_DIR, 'data'));
  return {
    port: read('PORT') ?? 3000,
    host: read('HOST') ?? '127.0.0.1',
    publicUrl: read('PUBLIC_URL'),
    dataDir,
    databaseUrl: read('DATABASE_URL'),
    sqliteFile: join(dataDir, 'expiry-tracker.sqlite'),
    webDir: resolve(read('WEB_DIR') ?? join(PROJECT_DIR, 'dist')),
    google: clientId ? { clientId, clientSecret, issuer } : null,
    grantPlans: read('GRANT_PLANS') ?? true,
    logLevel: read('LOG_LEVEL') ?? 'info',
    logStream: process.stdout,
    rateLimit: read('RATE_LIMIT') ?? 6000,
    trustProxy: read('TRUST_PROXY') ?? ['loopback'],
    pageRows: 2500,
    now: Date.now,
  };
}
