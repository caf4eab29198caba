import { createRemoteJWKSet } from 'jose';
import * as openid from 'openid-client';
import { digestOf } from '../tokens.js';
import { personIn, providerDown } from './idTokens.js';

async function discover({ issuer, clientId, clientSecret }) {
  const execute = issuer.startsWith('http:') ? [openid.allowInsecureRequests] : [];
  const client = await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
    execute,
    timeout: 10,
  });
  const metadata = client.serverMetadata();
  return { client, issuer: metadata.issuer, keys: createRemoteJWKSet(new URL(metadata.jwks_uri)) };
}

/** Looks the provider up on first use, so that signed-in phones keep syncing while it is unreachable. */
export function openGoogleIdentity(settings) {
  let discovered;
  function provider() {
    discovered ??= discover(settings).catch((error) => {
      discovered = undefined;
      throw providerDown(error);
    });
    return discovered;
  }

  return {
    provider: 'google',

    async authorizationUrl({ callbackUrl, state, verifier }) {
      return openid.buildAuthorizationUrl((await provider()).client, {
        redirect_uri: callbackUrl,
        scope: 'openid email profile',
        prompt: 'select_account',
        state,
        code_challenge: digestOf(verifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async idTokenFrom(calledUrl, { state, verifier }) {
      const checks = { expectedState: state, pkceCodeVerifier: verifier, idTokenExpected: true };
      return (await openid.authorizationCodeGrant((await provider()).client, calledUrl, checks)).id_token;
    },

    async verify(idToken) {
      const { issuer, keys } = await provider();
      // Google writes its `iss` with or without the scheme.
      const spellings = [issuer, issuer.replace(/^https:\/\//, '')];
      const checks = { issuer: spellings, audience: settings.clientId, algorithms: ['RS256'] };
      return { issuer, ...(await personIn(idToken, keys, checks)) };
    },
  };
}
