import { openDatabaseAsync } from 'expo-sqlite';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { savedSession } from './savedSession.js';

export const signInRedirect = () => `${location.origin}/signed-in`;

const launchQuery = new URLSearchParams(location.search);

/** From the link that a server with local sign-in prints. */
export const accessCode = launchQuery.get('access_code');

/** The notification whose tap opened this tab. */
export const tappedReminder = launchQuery.get('reminder');
// Or a reload would answer it again.
if (tappedReminder) history.replaceState(null, '', '/');

/** The sign-in popup only hands its answer back to the tab that opened it. */
export const isSignInWindow = () =>
  location.pathname === '/signed-in' && maybeCompleteAuthSession().type === 'success';

const PATIENCE_MS = 500;
let lock;
let earlyStart;

// Only one tab can open the database. The lock is kept until this tab closes.
const takeLock = () =>
  (lock ??= new Promise((resolve) => {
    navigator.locks.request('database', () => {
      resolve();
      return new Promise(() => undefined);
    });
  }));

/** Starts SQLite's worker if someone is signed in. A failure here comes up again when the account opens. */
export async function startDatabaseEarly() {
  if (!(await savedSession.read())) return;
  await takeLock();
  earlyStart = Promise.allSettled([openDatabaseAsync(':memory:')]);
}

export async function waitForDatabase(onWaiting) {
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await takeLock();
  clearTimeout(timer);
  // The worker would set itself up twice for two calls that overlap.
  await earlyStart;
}
