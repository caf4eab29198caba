import { maybeCompleteAuthSession } from 'expo-web-browser';

export const signInRedirect = () => `${location.origin}/signed-in`;

/** From the link that a server with local sign-in prints. */
export const accessCode = new URLSearchParams(location.search).get('access_code');

/** The sign-in popup only hands its answer back to the tab that opened it. */
export const isSignInWindow = () =>
  location.pathname === '/signed-in' && maybeCompleteAuthSession().type === 'success';

const PATIENCE_MS = 500;
let held;

/** Only one tab can open the database. The lock is kept until this tab closes. */
export function waitForDatabase(onWaiting) {
  held ??= new Promise((resolve) => {
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks.request('database', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    });
  });
  return held;
}
