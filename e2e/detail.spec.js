import { toLocalDate } from '../src/domain/days.js';
import { expect, expectAccessible, inDays, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
// Screens out of sight stay in the page, marked as hidden.
const shown = (page, text) => page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openItem(page, name) {
  await openTab(page, 'Inventory');
  await button(page, new RegExp(`^${name},`)).click();
}

const storedItems = async (client) => (await client.call('GET', '/sync')).body.items;

function spelled(day) {
  const [weekday, month, dayOfMonth, year] = toLocalDate(day).toDateString().split(' ');
  return `${weekday} ${Number(dayOfMonth)} ${month} ${year}`;
}

// Headless Chromium reports notifications as blocked whatever the context grants.
const allowNotifications = (page) =>
  page.addInitScript(() => Object.defineProperty(Notification, 'permission', { get: () => 'granted' }));

test('check 4: an item 10 days ahead is reminded on days 3 and 9, and deleting it cancels both', async ({
  page,
  signIn,
}) => {
  await allowNotifications(page);
  await signIn(page);
  await button(page, 'Add an item').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Yoghurt');
  await page.getByRole('textbox', { name: 'Date' }).fill(inDays(10));
  await button(page, 'Save').click();

  await expect(shown(page, / at \d\d:\d\d$/)).toHaveText(
    [3, 9].map((day) => `${spelled(inDays(day))} at 09:00`),
  );
  await button(page, 'Calendar').click();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(shown(page, '2 notifications, which cover every reminder')).toBeVisible();
  // A fresh start arms them again.
  await page.reload();
  await expect(shown(page, `${spelled(inDays(3))} at 09:00`)).toContainText('Yoghurt expires in 7 days');
  await expectAccessible(page);

  await openItem(page, 'Yoghurt');
  await button(page, 'Delete').click();
  await expect(shown(page, 'Yoghurt deleted')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(shown(page, 'None scheduled')).toBeVisible();
});

test('check 5: renewing a yearly item moves 2025-03-01 to 2026-03-01 and logs it', async ({
  page,
  signIn,
}) => {
  const owner = await signIn(page, {
    items: [{ name: 'Insurance', kind: 'renewal', renewalPeriod: 'yearly', date: '2025-03-01' }],
  });
  await openItem(page, 'Insurance');
  await expect(shown(page, 'Was due Sat 1 Mar 2025')).toBeVisible();
  await button(page, 'Renew').dblclick();

  await expect(shown(page, /^(Was due|Renews) Sun 1 Mar 2026$/)).toBeVisible();
  await expect(shown(page, /^Renewed$/)).toHaveCount(1);
  await expect(shown(page, /^You · /)).toBeVisible();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ date: '2026-03-01' }]);
});

test('the last of an item offers Mark used, which Restore takes back', async ({ page, signIn }) => {
  const owner = await signIn(page, { items: [{ name: 'Milk', date: inDays(3) }] });
  await openItem(page, 'Milk');
  await button(page, 'Decrease quantity').click();
  await page.getByRole('status').getByRole('button', { name: 'Mark used' }).click();
  await expect(button(page, 'Add again')).toBeVisible();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ quantity: 0, state: 'used' }]);
  await button(page, 'Restore').click();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ state: 'active' }]);
});
