import { makeRedirectUri } from 'expo-auth-session';

export const signInRedirect = () => makeRedirectUri({ scheme: 'expirytracker', path: 'signed-in' });

export const accessCode = null;

/** A phone runs one copy of the app, so its database is always free. */
export const waitForDatabase = async () => undefined;
