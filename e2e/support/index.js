import { test as base, expect } from '@playwright/test';
import { startGoogle } from '../../server/testing/google.js';
import { startTestServer } from '../../server/testing/server.js';
import { prepareAccount, seedItems, signInThroughPopup } from './actions.js';
import { createFaultLog } from './faults.js';
import { WEB_DIR } from './phone.js';

export { expect };
export { inDays } from '../../testing/inDays.js';
export * from './rows.js';
export * from './screen.js';
export { storedItems, expectAccessible, seedItems, untilReadyOffline } from './actions.js';

/** Every test has a server and a database of its own, and fails on anything that `faults` collects. */
export const test = base.extend({
  /** For `test.use()`: 'google' is a real OpenID provider on loopback, 'local' the server's own sign-in. */
  provider: ['google', { option: true }],
  /** For `test.use()`: more of the server's environment. */
  settings: [{}, { option: true }],

  google: async ({ provider }, use) => {
    const google = provider === 'google' ? await startGoogle() : undefined;
    await use(google);
    await google?.close();
  },

  server: async ({ google, settings }, use) => {
    const server = await startTestServer({ google, env: { WEB_DIR, ...settings } });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  faults: async ({ server, google }, use) => {
    const faults = createFaultLog([server.url, ...(google ? [new URL(google.env.OIDC_ISSUER).origin] : [])]);
    await use(faults);
    expect(faults.unexpected(), 'console faults and foreign requests').toEqual([]);
  },

  context: async ({ context, faults }, use) => {
    faults.watch(context);
    await use(context);
  },

  /** `await newDevice(contextOptions)` is a page on another phone. */
  newDevice: async ({ browser, faults }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      faults.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /**
   * `await signIn(page, { name, tier, items, prepare })` signs in through the UI and resolves to an API
   * client. The tier and items are in place, and `prepare(client)` has run, before the app first syncs.
   */
  signIn: ({ server }, use) =>
    use(async (page, { name = 'Owner', tier, items, prepare } = {}) => {
      if (tier || items || prepare) {
        await prepareAccount(server, { name, tier }, async (client) => {
          await seedItems(client, items ?? []);
          await prepare?.(client);
        });
      }
      return signInThroughPopup(page, server, name);
    }),
});
