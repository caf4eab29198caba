import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { randomToken } from '../tokens.js';

const CLIENT = { id: 'test-client', secret: 'test-secret' };
const HOUR_S = 3600;

const SIGN_IN_PAGE = `<!doctype html><html lang="en"><title>Test provider</title>
  <link rel="icon" href="data:,"><main><h1>Test provider</h1>
  <form method="post">
    <label>Name <input name="name"></label>
    <label>E-mail address <input name="email"></label>
    <button>Sign in</button> <button name="cancel" value="yes">Cancel</button>
  </form></main></html>`;

/** The package works on Node 20, but warns about it when it loads. */
async function loadQuietly() {
  const { warn } = console;
  console.warn = () => undefined;
  try {
    return await import('oidc-provider');
  } finally {
    console.warn = warn;
  }
}

function memoryAdapter() {
  const entries = new Map();
  return {
    upsert: async (id, payload) => entries.set(id, payload),
    find: async (id) => entries.get(id),
    findByUid: async (uid) => [...entries.values()].find((payload) => payload.uid === uid),
    consume: async (id) => Object.assign(entries.get(id), { consumed: true }),
    destroy: async (id) => entries.delete(id),
    revokeByGrantId: async () => undefined,
  };
}

const subjectOf = (email) => Buffer.from(email.toLowerCase()).toString('hex');

/**
 * A real OpenID provider on loopback, in Google's place. It believes the name and address typed on its page.
 * `env` holds the server's settings for it, and `issueIdToken(claims)` signs a token with its key.
 */
export async function startGoogle() {
  const { Provider, interactionPolicy } = await loadQuietly();
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const people = new Map();

  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }), 0);
  const provider = new Provider(issuer, {
    adapter: memoryAdapter,
    clients: [{ client_id: CLIENT.id, client_secret: CLIENT.secret, redirect_uris: [issuer] }],
    jwks: { keys: [{ ...(await exportJWK(privateKey)), kid: 'test' }] },
    cookies: { keys: [randomToken()] },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    interactions: { policy, url: (context, { uid }) => `/interaction/${uid}` },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [name, HOUR_S]),
    ),
    findAccount: (context, sub) => ({ accountId: sub, claims: () => ({ sub, ...people.get(sub) }) }),
  });
  // Servers under test take any free port, so their callback cannot be registered ahead.
  provider.Client.prototype.redirectUriAllowed = (address) =>
    /^http:\/\/(127\.0\.0\.1|localhost):\d+\/auth\/callback$/.test(address);

  async function outcomeOf({ name, email, cancel }) {
    if (cancel) return { error: 'access_denied' };
    const accountId = subjectOf(email);
    people.set(accountId, { name, email, email_verified: true });
    const grant = new provider.Grant({ accountId, clientId: CLIENT.id });
    grant.addOIDCScope('openid email profile');
    return { select_account: {}, login: { accountId }, consent: { grantId: await grant.save() } };
  }

  const handle = provider.callback();
  server.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return handle(request, response);
    if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE);
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    return provider.interactionFinished(request, response, await outcomeOf(form));
  });

  return {
    issuer,
    env: { OIDC_ISSUER: issuer, GOOGLE_CLIENT_ID: CLIENT.id, GOOGLE_CLIENT_SECRET: CLIENT.secret },
    issueIdToken(claims, key = privateKey) {
      const exp = Math.floor(Date.now() / 1000) + HOUR_S;
      const standard = {
        iss: issuer,
        aud: CLIENT.id,
        exp,
        sub: subjectOf(claims.email),
        email_verified: true,
      };
      return new SignJWT({ ...standard, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'test' })
        .sign(key);
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
