import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { serverAddress } from '../config/serverAddress.js';
import { accessCode, signInRedirect } from './launch';

const SERVER = {
  authorizationEndpoint: `${serverAddress}/auth/authorize`,
  tokenEndpoint: `${serverAddress}/auth/token`,
};

/** Resolves to a Google ID token, by way of our server, or to null if the person backs out. */
export async function askForIdToken() {
  const client = { clientId: 'expiry-tracker', redirectUri: signInRedirect() };
  const attempt = new AuthRequest({ ...client, extraParams: accessCode ? { access_code: accessCode } : {} });
  const answer = await attempt.promptAsync(SERVER);
  if (answer.type === 'error') throw answer.error;
  if (answer.type !== 'success') return null;

  const proof = { code: answer.params.code, extraParams: { code_verifier: attempt.codeVerifier } };
  return (await exchangeCodeAsync({ ...client, ...proof }, SERVER)).idToken;
}
