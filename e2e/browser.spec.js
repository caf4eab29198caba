import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchOptions } from '../scripts/lib/chromium.js';
import { writeServiceWorker } from '../scripts/lib/webBuild.js';
import { temporaryFolder } from '../server/testing/server.js';
import { expect, inDays, test, untilReadyOffline } from './support/index.js';
import { WEB_DIR } from './support/phone.js';

const MILK = { name: 'Milk', date: inDays(3) };

test('the browser finds nothing against installing it to the home screen', async ({ playwright, server }) => {
  // An ordinary test context is a private window, where no site can be installed.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  try {
    const page = await context.newPage();
    await page.goto(server.url);
    await untilReadyOffline(page);
    const devtools = await context.newCDPSession(page);

    const { errors, data } = await devtools.send('Page.getAppManifest');
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');

    expect([...errors, ...installabilityErrors]).toEqual([]);
    const manifest = JSON.parse(data);
    expect(manifest).toMatchObject({ name: 'Expiry Tracker', display: 'standalone', start_url: '/' });
    for (const { src } of manifest.icons) {
      expect((await fetch(server.url + src)).headers.get('content-type')).toBe('image/png');
    }
  } finally {
    await context.close();
  }
});

test('a wide window holds a centred phone-width column', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');

  const button = page.getByRole('button', { name: 'Sign in with Google' });
  await expect(button).toBeInViewport();
  expect(await page.locator('#root').boundingBox()).toEqual({ x: 425, y: 0, width: 430, height: 800 });
});

test.describe('before any script has run', () => {
  test.use({ javaScriptEnabled: false });

  test("the page has the theme's colour", async ({ page }) => {
    await page.goto('/');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(245, 245, 245)');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(18, 21, 18)');
  });
});

test('with no connection it starts, and opens screens that were never visited', async ({
  page,
  context,
  signIn,
}) => {
  await signIn(page, { items: [MILK] });
  await expect(page.getByText('Milk')).toBeVisible();
  await untilReadyOffline(page);

  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText('Milk')).toBeVisible();
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(page.getByText('Offline – changes will sync').last()).toBeVisible();
  // Some fonts are fetched only for the letters that need them, so each is asked for here.
  const loadFonts = () => Promise.all([...document.fonts].map(async (face) => (await face.load()).status));
  expect(new Set(await page.evaluate(loadFonts))).toEqual(new Set(['loaded']));
});

test.describe('a new release', () => {
  const withOwnBuild = test.extend({
    settings: async ({}, use) => {
      const folder = temporaryFolder();
      cpSync(WEB_DIR, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
      await use({ WEB_DIR: folder });
      rmSync(folder, { recursive: true });
    },
  });

  withOwnBuild('waits behind a half-typed form until it is accepted', async ({ page, settings, signIn }) => {
    const marker = page.locator('meta[name="next-release"]');
    await signIn(page);
    await untilReadyOffline(page);
    await page.getByRole('tab', { name: 'Add' }).click();
    await page.getByRole('button', { name: /Manual/ }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Half a na');

    const index = join(settings.WEB_DIR, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<head>', '<head><meta name="next-release" />'));
    await writeServiceWorker(settings.WEB_DIR);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Half a na');
    await expect(marker).toHaveCount(0);

    await page.getByRole('textbox', { name: 'Name' }).clear();
    await page.goBack();
    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('button', { name: 'Update' }).click();
    await expect(marker).toHaveCount(1);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
