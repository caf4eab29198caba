import { openLocalIdentity } from './localIdentity.js';

/**
 * Who vouches for people: Google if a client is configured, and otherwise this server.
 * Either has a `provider` name, and a `verify(idToken)` that gives `{ issuer, subject, email, displayName }`.
 */
export async function openIdentity(db, config) {
  if (!config.google) return openLocalIdentity(db, config);
  const { openGoogleIdentity } = await import('./googleIdentity.js');
  return openGoogleIdentity(config.google);
}
