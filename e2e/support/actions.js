import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { entriesOf, storeRecords } from '../../scripts/demo/seed.js';
import { clientAt } from '../../server/testing/client.js';
import { anItem } from '../../server/testing/records.js';

/** Puts items into the client's account through the API. Each needs only the fields that matter. */
export async function seedItems(client, items) {
  const records = items.map((fields) => anItem(client, fields));
  await storeRecords(client, entriesOf('item', records));
  return records;
}

export const storedItems = async (client) => (await client.call('GET', '/sync')).body.items;

/** Lets `prepare(client)` work on an account from a device that signs out again, leaving its place free. */
export async function prepareAccount(server, { name, tier }, prepare) {
  const client = await server.signIn(name, { tier });
  await prepare(client);
  await client.call('POST', '/auth/signout');
}

/**
 * Signs in as a person does, from the app's button through the provider's window. Resolves to an API
 * client with that device's session.
 */
export async function signInThroughPopup(page, server, name = 'Owner') {
  if (!page.url().startsWith(server.url)) await page.goto(server.link);
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: /^Sign in( with Google)?$/ }).click(),
  ]);
  await popup.getByLabel('Name').fill(name);
  await popup.getByLabel('E-mail address').fill(`${name.toLowerCase().replaceAll(' ', '.')}@example.com`);
  const [answer] = await Promise.all([
    page.waitForResponse('**/auth/google'),
    popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true }),
  ]);

  const session = await answer.json();
  const client = { ...session, ...clientAt(server.url, session.token), id: session.profile.id };
  if (session.deviceLimitReached) return client;
  const { spaces } = (await client.call('GET', '/sync')).body;
  return { ...client, home: spaces.find((space) => space.ownerId === client.id) };
}

/** Resolves once the app would open with no connection. */
export const untilReadyOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Runs axe on what the page shows, in the light theme and the dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Colours are measured as drawn, so a transition that is still running is tried again.
    await expect(async () => {
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
      );
      expect(found, `axe, ${colorScheme} theme`).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}
