import { drawLabel, drawReceipt } from '../server/scans/testing/drawings.js';
import { blankJpeg, chooseImage } from './support/images.js';
import {
  box,
  button,
  chip,
  expect,
  expectAccessible,
  inDays,
  openTab,
  shown,
  storedItems,
  test,
} from './support/index.js';

const READING = { timeout: 60_000 };

const scan = (page, image) => chooseImage(page, 'Choose an image', image);
const card = (page, name) => page.getByRole('group', { name });

async function openScan(page) {
  await openTab(page, 'Add');
  await button(page, /^Scan item or receipt/).click();
}

test('check 7: only the ticked rows of a scanned receipt are saved, with their edits', async ({
  page,
  signIn,
}) => {
  test.slow();
  const owner = await signIn(page, { tier: 'ai_pro' });
  await openScan(page);
  const products = [
    ['Whole milk', '1.45'],
    ['Cheddar cheese', '3.20'],
    ['Orange juice', '2.10'],
  ];
  await scan(page, await drawReceipt({ products }));
  await expect(shown(page, 'Analyzing…')).toBeVisible();
  await expect(chip(page, /^Include /)).toHaveCount(3, READING);

  await chip(page, /Cheddar cheese/i).click();
  const [milk, juice] = [card(page, /Whole milk/i), card(page, /Orange juice/i)];
  await button(milk, /^Edit /).click();
  await box(milk, 'Quantity').fill('2');
  await box(milk, 'Date').fill(inDays(5));
  await button(page, 'Save selected').click();
  await expect(juice.getByRole('alert')).toHaveText(/Enter a date/);
  await expectAccessible(page);
  expect(await storedItems(owner)).toEqual([]);

  await box(juice, 'Date').fill(inDays(9));
  await button(page, 'Save selected').click();
  await expect(button(page, /^Manual/)).toBeVisible();
  await expect
    .poll(async () => (await storedItems(owner)).sort((a, b) => a.date.localeCompare(b.date)))
    .toMatchObject([
      { name: 'Whole milk', date: inDays(5), quantity: 2, source: 'ai' },
      { name: 'Orange juice', date: inDays(9), quantity: 1, source: 'ai' },
    ]);
});

test('a scan waits for the plan, explains its failures, and saves nothing when discarded', async ({
  page,
  context,
  signIn,
}) => {
  test.slow();
  let letSync;
  const held = new Promise((resolve) => (letSync = resolve));
  await context.route('**/sync*', (route) => held.then(() => route.continue()));
  const owner = await signIn(page, { tier: 'ai_pro' });
  await openScan(page);
  await expect(shown(page, 'Checking your plan…')).toBeVisible();
  letSync();

  await scan(page, await blankJpeg(600, 400));
  await expect(shown(page, "Couldn't read that – try again or add manually")).toBeVisible(READING);
  await context.setOffline(true);
  await expect(shown(page, 'Needs a connection')).toBeVisible();
  await context.setOffline(false);

  await scan(page, await drawLabel({ name: 'Yogurt', lines: ['Best before 14 MAR 2031'] }));
  await expect(box(page, 'Date')).toHaveValue('14 Mar 2031', READING);
  await box(page, 'Name').fill('Greek yogurt');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(button(page, /^Manual/)).toBeVisible();
  expect(await storedItems(owner)).toEqual([]);
});
