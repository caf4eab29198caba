import { expect, expectAccessible, inDays, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
// Screens out of sight stay in the page, marked as hidden.
const shown = (page, text) => page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openItem(page, name) {
  await openTab(page, 'Inventory');
  await button(page, new RegExp(`^${name},`)).click();
}

async function syncNow(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sync now').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
}

const storedItems = async (client) => (await client.call('GET', '/sync')).body.items;

test('check 9: a second phone on Free signs the first out, which becomes read-only', async ({
  page,
  signIn,
  newDevice,
}) => {
  await signIn(page, { items: [{ name: 'Milk', date: inDays(3) }] });
  await syncNow(page);

  const second = await newDevice();
  await signIn(second);
  await expect(shown(second, 'Your plan syncs one device at a time')).toBeVisible();
  await expectAccessible(second);
  await button(second, /^Sign out /).click();
  await expect(second.getByRole('dialog')).toContainText(
    /It last synced .* unsent changes wait .* reminders will stop/,
  );
  await button(second, 'Sign out').click();
  await expect(button(second, /^Milk,/)).toBeVisible();

  await button(page, 'Sync now').click();
  await expect(shown(page, 'This device was signed out')).toBeVisible();
  await openItem(page, 'Milk');
  await button(page, 'Mark used').click();
  await expect(shown(page, 'This device is read-only')).toBeVisible();
  await expect(button(page, 'Mark used')).toBeVisible();
});

test('an edit that lost a conflict is restored from the history', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn(page, { tier: 'plus', items: [{ name: 'Milk', date: inDays(3) }] });
  const other = await server.signIn('Owner');
  const [milk] = await storedItems(other);
  await openItem(page, 'Milk');
  await context.setOffline(true);
  await button(page, 'Increase quantity').click();
  await expect(shown(page, /^Edited$/)).toBeVisible();
  await other.save('item', { ...milk, quantity: 5, updatedAt: Date.now() + 1000 }, milk.updatedAt);
  await context.setOffline(false);

  await button(page, 'Restore').click();
  await expect(page.getByRole('dialog')).toContainText('5 → 2');
  await button(page, 'Restore this version').click();
  await expect.poll(() => storedItems(other)).toMatchObject([{ quantity: 2 }]);
});

test('settings reach the server, and signing out warns of unsent changes', async ({
  page,
  context,
  signIn,
}) => {
  const owner = await signIn(page, { items: [{ name: 'Milk', date: inDays(3) }] });
  await syncNow(page);
  await page.getByLabel('Expiring-soon window').selectOption('2 days');
  await page.getByLabel('Reminder hour').selectOption('18:00');
  await expect
    .poll(async () => (await owner.call('GET', '/sync')).body.profile)
    .toMatchObject({ soonWindowDays: 2, reminderHour: 18 });

  await context.setOffline(true);
  await page.getByLabel('Reminder hour').selectOption('07:00');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
});

test('deleting the account needs the typed word', async ({ page, signIn }) => {
  const owner = await signIn(page);
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  const confirmation = button(page.getByRole('dialog'), 'Delete account');
  await expect(confirmation).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete ');
  await confirmation.click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  expect((await owner.call('GET', '/sync')).status).toBe(401);
});

test('a refused item is saved as a new private one', async ({ page, context, server, signIn }) => {
  await signIn(page, { tier: 'plus', items: [{ name: 'Milk', date: inDays(3) }] });
  const other = await server.signIn('Owner');
  const [milk] = await storedItems(other);
  await openItem(page, 'Milk');
  await context.setOffline(true);
  await button(page, 'Increase quantity').click();
  await other.save('item', { ...milk, deleted: true, updatedAt: Date.now() }, milk.updatedAt);
  server.clock.advance(31 * 86_400_000);
  await server.purge();
  await context.setOffline(false);

  await expect(shown(page, 'This item is gone')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, /Couldn.t sync/).click();
  await expect(shown(page, 'It was deleted more than 30 days ago.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save as new item').click();
  await expect(shown(page, 'Nothing was refused')).toBeVisible();
  await expect
    .poll(async () => (await storedItems(other)).filter(({ deleted }) => !deleted))
    .toMatchObject([{ name: 'Milk', quantity: 2 }]);
});
