import { seedHousehold } from '../scripts/demo/seed.js';
import { answerScans, blankJpeg, chooseImage } from './support/images.js';
import { button, expect, expectAccessible, storedItems, test } from './support/index.js';
import { enlargeText, layoutFaults } from './support/largeText.js';

const SMALLEST_TARGET = 44;

const tap =
  (name, role = 'button') =>
  (page) =>
    page.getByRole(role, { name, exact: true }).last().click();

const ask = (name) => async (page) => {
  await tap(name)(page);
  await expect(page.getByRole('dialog')).toBeVisible();
};

async function dismiss(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function scanReceipt(page) {
  await answerScans(page);
  await chooseImage(page, 'Choose an image', await blankJpeg(64, 64));
  await expect(button(page, 'Save selected')).toBeVisible();
}

/** Each visit is a path, then steps. The screen is inspected on arrival and after each step. */
const TOURS = {
  'Home and Inventory': ({ spaceId, id }) => [
    ['/'],
    [
      '/inventory',
      ask(/^Filter/),
      dismiss,
      ask(/^Sort/),
      dismiss,
      tap('Select'),
      tap('Select all'),
      ask('More'),
    ],
    ['/inventory/browse', tap('Categories', 'tab')],
    [`/inventory/place?spaceId=${spaceId}&location=Fridge`, ask('Edit location'), ask('Rename or merge')],
    ['/inventory/history'],
    [`/due?ids=${id}`],
  ],
  'an item and its form': ({ id }) => [
    [`/item/${id}`, tap('Calendar'), ask(/change quantity/), dismiss, tap('Mark used')],
    ['/add'],
    [
      '/edit',
      tap('Renewal', 'radio'),
      tap('Save'),
      ask('Other'),
      dismiss,
      ask('From template'),
      dismiss,
      ask('Back'),
    ],
    ['/templates'],
    ['/templates/edit'],
    ['/add/scan', scanReceipt],
  ],
  'Insights, Settings and spaces': ({ spaceId }) => [
    ['/insights', tap('Activity', 'tab'), tap('Badges', 'tab')],
    ['/settings', ask('Sign out'), dismiss, ask('Delete account')],
    ['/settings/devices'],
    ['/settings/refused'],
    ['/settings/plan'],
    ['/spaces'],
    [`/spaces/edit?id=${spaceId}`, ask(/^Delete space/)],
    ['/spaces/family', ask(/^Member/)],
  ],
};

const smallTargets = (controls, smallest) =>
  controls
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < smallest)
    .map((control) => control.ariaLabel ?? control.textContent);

async function expectUsable(page, where) {
  await expectAccessible(page);
  const controls = ['button', 'tab', 'radio', 'checkbox', 'textbox', 'combobox']
    .map((role) => page.getByRole(role))
    .reduce((all, some) => all.or(some));
  expect.soft(await controls.evaluateAll(smallTargets, SMALLEST_TARGET), where).toEqual([]);
}

async function expectLayoutHolds(page, where) {
  await page.evaluate(() =>
    document.fonts.ready.then(() => new Promise((idle) => requestIdleCallback(idle, { timeout: 300 }))),
  );
  await expect.poll(() => layoutFaults(page), { message: where }).toEqual([]);
}

const INSPECTIONS = [
  ['is accessible, with thumb-sized targets', 1, expectUsable],
  ['cuts off and overlaps nothing with text at 200%', 2, expectLayoutHolds],
];

test.use({ viewport: { width: 320, height: 640 } });

for (const [tour, visitsOf] of Object.entries(TOURS)) {
  for (const [claim, textScale, inspect] of INSPECTIONS) {
    test(`${tour}: a small phone ${claim}`, async ({ page, server, signIn }) => {
      test.slow();
      if (textScale > 1) await enlargeText(page, textScale);
      await page.goto(server.link);
      await expect(button(page, 'Sign in with Google')).toBeVisible();
      await inspect(page, 'Sign-in');
      const owner = await signIn(page, {
        async prepare(client) {
          await server.makeFamily(client, [await server.signIn('Member')], 'family_ai_pro');
          await seedHousehold(client);
        },
      });
      await expect(page.getByText('Coming up')).toBeVisible();
      const item = (await storedItems(owner)).find(({ name }) => name === 'Parking permit');

      for (const [path, ...steps] of visitsOf(item)) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expect(page.getByRole('progressbar', { name: /Loading/ })).toHaveCount(0);
        await inspect(page, path);
        for (const [index, step] of steps.entries()) {
          await step(page);
          if (step !== dismiss) await inspect(page, `${path}, step ${index + 1}`);
        }
      }
    });
  }
}
