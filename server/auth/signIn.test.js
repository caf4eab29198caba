import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { callerAt, signInAt } from '../testing/client.js';
import { onEachDatabase } from '../testing/databases.js';
import { startGoogle } from '../testing/google.js';
import { columnOf, outcomeOf } from '../testing/households.js';
import { digestOf } from '../tokens.js';

const VERIFIER = 'a-verifier-that-only-the-app-knows';
const PERSON = { name: 'Owner', email: 'Owner@Example.com' };
const APP_REQUEST = {
  client_id: 'expiry-tracker',
  redirect_uri: 'expirytracker://signed-in',
  state: '"><b>state',
  code_challenge: digestOf(VERIFIER),
  code_challenge_method: 'S256',
};

const authorizePath = (fields) => `/auth/authorize?${new URLSearchParams({ ...APP_REQUEST, ...fields })}`;
const postForm = (server, path, fields) =>
  server.call('POST', path, `${new URLSearchParams(fields)}`, {
    'content-type': 'application/x-www-form-urlencoded',
  });
const redeem = (server, code, verifier = VERIFIER) =>
  postForm(server, '/auth/token', { code, code_verifier: verifier });
const submitLocal = (server, fields) =>
  postForm(server, '/auth/local', { ...APP_REQUEST, ...PERSON, access_code: server.accessCode, ...fields });
const answerIn = ({ headers }) => Object.fromEntries(new URL(headers.get('location')).searchParams);

/** Follows redirects as a browser does, fills in the provider's page, and returns what the app is told. */
async function browse(server, form) {
  const cookies = new Map();
  let address = new URL(authorizePath(), server.url);
  while (address.protocol === 'http:') {
    const submission = address.pathname.startsWith('/interaction/') && {
      method: 'POST',
      body: new URLSearchParams(form),
    };
    const cookie = [...cookies.values()].join('; ');
    const { headers } = await fetch(address, { redirect: 'manual', headers: { cookie }, ...submission });
    for (const line of headers.getSetCookie()) cookies.set(line.split('=')[0], line.split(';')[0]);
    assert.ok(headers.has('location'), `${address.pathname} leads nowhere`);
    address = new URL(headers.get('location'), address);
  }
  return Object.fromEntries(address.searchParams);
}

let google;
before(async () => {
  google = await startGoogle();
});
after(() => google.close());

onEachDatabase('sign-in', (start) => {
  test('the Google flow makes a profile and one Home, and its code works once', async (t) => {
    const server = await start(t, { google });
    const { code, state } = await browse(server, PERSON);
    assert.equal(state, APP_REQUEST.state);
    const { id_token: idToken } = (await redeem(server, code)).body;
    assert.equal(outcomeOf(await redeem(server, code)), '400 invalid_grant');

    const [owner] = await Promise.all([signInAt(server.url, idToken), signInAt(server.url, idToken)]);
    assert.deepEqual([owner.profile.email, owner.profile.displayName], ['owner@example.com', 'Owner']);
    assert.deepEqual(await columnOf(server, 'spaces', 'name'), ['Home']);
    assert.ok(!(await columnOf(server, 'sessions', 'tokenHash')).includes(owner.token));
    assert.deepEqual(await browse(server, { cancel: 'yes' }), { error: 'access_denied', state });
    assert.equal(outcomeOf(await server.call('GET', '/auth/callback?state=made-up&code=x')), '400 expired');
    assert.equal((await submitLocal(server)).status, 404);
  });

  test('a forged, expired, foreign or unverified ID token gets 401', async (t) => {
    const server = await start(t, { google });
    const faults = [
      { exp: 1 },
      { exp: undefined },
      { aud: 'other' },
      { iss: 'other' },
      { email_verified: false },
    ];
    for (const idToken of [
      ...(await Promise.all(faults.map((fault) => google.issueIdToken({ ...PERSON, ...fault })))),
      await google.issueIdToken(PERSON, (await generateKeyPair('RS256')).privateKey),
      new UnsecuredJWT(PERSON).encode(),
      'junk',
    ]) {
      const answer = await server.call('POST', '/auth/google', {
        idToken,
        device: { id: 'a', name: 'Phone' },
      });
      assert.equal(outcomeOf(answer), '401 unknown_session');
    }
    assert.deepEqual(await columnOf(server, 'accounts', 'id'), []);
  });

  test('the first Google sign-in takes a local account over and signs its devices out', async (t) => {
    const localServer = await start(t);
    const local = await localServer.signIn();
    const server = await start(t, { google, env: localServer.env });
    const owner = await server.signIn();
    assert.deepEqual([owner.id, owner.deviceLimitReached], [local.id, false]);
    assert.equal(outcomeOf(await callerAt(server.url, local.token)('GET', '/sync')), '401 signed_out');
    const namesake = await signInAt(server.url, await google.issueIdToken({ ...PERSON, sub: 'another' }));
    assert.notEqual(namesake.id, owner.id);

    const idToken = await localServer.app.identity.issueIdToken(PERSON);
    const refused = await localServer.call('POST', '/auth/google', { idToken, device: local.device });
    assert.equal(outcomeOf(refused), '409 google_account');
    assert.equal(outcomeOf(await owner.call('GET', '/sync')), '200');
  });

  test('local sign-in asks for a missing access code and keeps typed text as text', async (t) => {
    const server = await start(t);
    const { body, headers } = await server.call('GET', authorizePath());
    assert.match(`${body}`, /<h1>Local sign-in<\/h1>.*Access code/s);
    assert.doesNotMatch(`${body}`, new RegExp(`<b>|${server.accessCode}`));
    assert.doesNotMatch(headers.get('content-security-policy'), /form-action/);
    assert.equal(headers.get('cross-origin-opener-policy'), null);
    const linked = await server.call('GET', authorizePath({ access_code: server.accessCode }));
    assert.doesNotMatch(`${linked.body}`, /Access code/);
    assert.match(
      `${(await submitLocal(server, { email: 'owner' })).body}`,
      /value="Owner".*Enter an e-mail/s,
    );

    const typed = {
      access_code: ` ${server.accessCode.toUpperCase().replaceAll('-', ' ')}`,
      email: ' owner@example.com ',
    };
    const { body: tokens } = await redeem(server, answerIn(await submitLocal(server, typed)).code);
    assert.equal((await signInAt(server.url, tokens.id_token)).profile.email, 'owner@example.com');
  });

  test('local sign-in and invites take the same addresses', async (t) => {
    const server = await start(t);
    const owner = await server.signIn('Owner', { tier: 'family_plus' });
    for (const email of ['guest@home', 'guest@example.com,', 'guest@example..com']) {
      const answers = [await submitLocal(server, { email }), await owner.call('POST', '/invites', { email })];
      assert.deepEqual(
        answers.map((answer) => answer.status),
        [400, 400],
        email,
      );
    }
    const email = 'Invité@example.com';
    const { body: tokens } = await redeem(server, answerIn(await submitLocal(server, { email })).code);
    const { profile } = await signInAt(server.url, tokens.id_token);
    const { body: invite } = await owner.call('POST', '/invites', { email: email.normalize('NFD') });
    assert.deepEqual([profile.email, invite.email], ['invité@example.com', 'invité@example.com']);
  });

  test('a code needs its verifier and expires, and guessing the access code is cut short', async (t) => {
    const server = await start(t);
    assert.equal((await redeem(server, answerIn(await submitLocal(server)).code, 'wrong')).status, 400);
    const { code } = answerIn(await submitLocal(server));
    server.clock.advance(180_000);
    assert.equal((await redeem(server, code)).status, 400);
    for (let guess = 0; guess < 10; guess += 1)
      assert.equal((await submitLocal(server, { access_code: 'guess' })).status, 403);
    assert.equal(outcomeOf(await submitLocal(server)), '429 rate_limited');
  });

  test('a sign-in returns only to the app', async (t) => {
    const statusesFor = (server, addresses) =>
      Promise.all(
        addresses.map(
          async (address) => (await server.call('GET', authorizePath({ redirect_uri: address }))).status,
        ),
      );
    const expoGo = 'exp://127.0.0.1:8081/--/signed-in';
    const plain = await start(t);
    const others = [
      'https://example.org/signed-in',
      'exp://example.org:8081/--/signed-in',
      `${plain.url}/signed-in/x`,
    ];
    assert.deepEqual(
      await statusesFor(plain, [`${plain.url}/signed-in`, expoGo, ...others]),
      [200, 200, 400, 400, 400],
    );
    assert.equal(outcomeOf(await submitLocal(plain, { redirect_uri: others[0] })), '400 bad_redirect');

    const { app } = await start(t, { env: { PUBLIC_URL: 'https://expiry.example.com' } });
    const proxied = { call: callerAt(app.listeningOrigin) };
    assert.deepEqual(
      await statusesFor(proxied, ['https://expiry.example.com/signed-in', expoGo]),
      [200, 400],
    );
  });
});
