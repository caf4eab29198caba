import { readdirSync } from 'node:fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import { anItem } from '../../server/testing/records.js';
import { device } from './device.js';
import { createStandIn, HOME, PROFILE } from './standIn.js';

export { inDays } from '../inDays.js';

// Compiled up front: on a cold cache, a screen that loads lazily would outlast the wait for it.
for (const file of readdirSync('src/screens', { recursive: true })) {
  if (/Screen\.js$/.test(file)) require(`../../src/screens/${file}`);
}

export const button = (name) => screen.findByRole('button', { name });

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const signIn = () => press('Sign in with Google');

/** Switches airplane mode. */
export async function setOnline(online) {
  device.online = online;
  await act(async () => device.networkListeners.forEach((tell) => tell()));
}

/** Closes the app and opens it again on the same phone. */
export async function relaunch() {
  await act(async () => screen.unmount());
  render(<App />);
}

/**
 * Mounts the real app on an empty phone and signs in through its button, unless `signedIn` is false.
 * `items` are the account's, each with at least a name and a date. The other options are the stand-in's:
 * `profile` (fields to change), `deviceCount` and `routes`. Resolves to the stand-in.
 */
export async function renderApp({ signedIn = true, items = [], ...standInOptions } = {}) {
  const standIn = createStandIn(standInOptions);
  for (const fields of items) {
    standIn.store({
      type: 'item',
      record: anItem({ id: PROFILE.id, home: HOME }, fields),
    });
  }
  globalThis.fetch = standIn.fetch;
  render(<App />);
  if (signedIn) await signIn();
  return standIn;
}
