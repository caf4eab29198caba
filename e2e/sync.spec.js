import { DAY_MS } from '../src/domain/days.js';
import {
  box,
  button,
  expect,
  expectAccessible,
  inDays,
  openItem,
  openTab,
  shown,
  storedItems,
  test,
  untilReadyOffline,
} from './support/index.js';

const MILK = { name: 'Milk', date: inDays(3) };
const SIGNED_OUT = 'This device was signed out, so it is read-only';

const dialog = (page) => page.getByRole('dialog');
const milkRow = (page) => button(page, /^Milk,/);

async function syncNow(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sync now').click();
}

/** Leaves the device offline, on the item's page, with its quantity raised from 1 to 2. */
async function editOffline(page, name) {
  await untilReadyOffline(page);
  await page.context().setOffline(true);
  await openItem(page, name);
  await button(page, 'Increase quantity').click();
  await expect(shown(page, /^Edited$/)).toBeVisible();
}

async function takeOver(page) {
  await button(page, /^Sign out /).click();
  await button(dialog(page), 'Sign out').click();
}

test('check 9: a second phone on Free signs the first out, which is read-only until it signs in again', async ({
  page,
  context,
  signIn,
  newDevice,
}) => {
  test.slow();
  await signIn(page, { items: [MILK] });
  await editOffline(page, 'Milk');

  const second = await newDevice();
  await signIn(second);
  await expect(shown(second, 'Your plan syncs one device at a time')).toBeVisible();
  await expectAccessible(second);
  await button(second, /^Sign out /).click();
  await expect(dialog(second)).toContainText(/It last synced .* unsent changes wait .* reminders will stop/);
  await button(dialog(second), 'Sign out').click();
  await expect(milkRow(second)).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, SIGNED_OUT)).toContainText('1 change is unsent.');
  await button(page, 'Mark used').click();
  await expect(shown(page, 'This device is read-only')).toBeVisible();
  await expect(button(page, 'Mark used')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeHidden();
  await button(page, 'Back').click();
  await expectAccessible(page);

  await signIn(page);
  await button(page, 'Cancel').click();
  await expect(shown(page, SIGNED_OUT)).toBeVisible();

  const owner = await signIn(page);
  await takeOver(page);
  await expect.poll(() => storedItems(owner)).toMatchObject([{ quantity: 2, state: 'active' }]);
  await expect(shown(page, SIGNED_OUT)).toBeHidden();
  await syncNow(second);
  await expect(shown(second, SIGNED_OUT)).toBeVisible();
});

test('cancelling at the device limit leaves the first phone as it was', async ({ page, server, signIn }) => {
  const first = await server.signIn('Owner');
  await signIn(page);
  await button(page, 'Sign out Phone').click();
  await button(dialog(page), 'Cancel').click();
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  expect((await first.call('GET', '/devices')).body.devices).toMatchObject([{ current: true }]);
});

test('Devices signs another device out, and a device signed out says so on every screen', async ({
  page,
  server,
  signIn,
}) => {
  test.slow();
  const owner = await signIn(page, { tier: 'plus', items: [MILK] });
  const [milk] = await storedItems(owner);
  const tablet = await server.signIn('Owner', { device: { id: 'tablet', name: 'Tablet' } });
  const phone = await server.signIn('Owner');
  await expect(milkRow(page)).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Devices').click();
  await expect(shown(page, '3 of 3 devices')).toBeVisible();
  await button(page, 'Sign out Tablet').click();
  await button(dialog(page), 'Sign out').click();
  await expect(shown(page, '2 of 3 devices')).toBeVisible();
  expect((await tablet.call('GET', '/sync')).body.error.code).toBe('signed_out');

  const { devices } = (await phone.call('GET', '/devices')).body;
  await phone.call('POST', `/devices/${devices.find(({ current }) => !current).id}/signout`);
  const paths = [
    ...['/', '/inventory', '/inventory/browse', '/inventory/history', `/item/${milk.id}`, '/insights'],
    ...['/add', '/edit', '/templates', '/templates/edit', '/add/scan', '/spaces', '/spaces/edit'],
    ...['/spaces/family', '/settings', '/settings/devices', '/settings/refused', '/settings/plan'],
  ];
  for (const path of paths) {
    await page.goto(path);
    await expect(shown(page, SIGNED_OUT), path).toBeVisible();
  }
});

test('a long first sync counts its items, and shows those that have come', async ({
  page,
  server,
  signIn,
}) => {
  server.app.config.pageRows = 2;
  let letPagesThrough;
  const held = new Promise((resolve) => (letPagesThrough = resolve));
  await page.context().route('**/sync?since=*', (route) => held.then(() => route.continue()));
  await signIn(page, { items: ['Milk', 'Eggs', 'Rice'].map((name) => ({ ...MILK, name })) });

  await expect(shown(page, 'Fetching your items… 2 so far')).toBeVisible();
  await expect(button(page, 'Expiring soon: 2')).toBeVisible();
  letPagesThrough();
  await expect(button(page, 'Expiring soon: 3')).toBeVisible();
  await expect(shown(page, 'Fetching your items')).toBeHidden();
});

test('sync goes on after the clock is set back', async ({ page, signIn }) => {
  const owner = await signIn(page, { items: [MILK] });
  await syncNow(page);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await page.clock.setFixedTime(Date.now() - DAY_MS);
  await page.getByLabel('Reminder hour').selectOption('18:00');
  await expect.poll(async () => (await owner.pull()).profile.reminderHour).toBe(18);
});

test('an edit that lost a conflict is restored from the history', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn(page, { tier: 'plus', items: [MILK] });
  const other = await server.signIn('Owner');
  const [milk] = await storedItems(other);
  await editOffline(page, 'Milk');
  await button(page, 'Mark used').click();
  await expect(shown(page, 'Milk marked used')).toBeVisible();
  await other.save('item', { ...milk, quantity: 5, updatedAt: Date.now() + 1000 }, milk.updatedAt);
  await context.setOffline(false);

  await expect(shown(page, 'Milk was changed later on another device')).toBeVisible();
  await expect(shown(page, 'Overwritten version')).toHaveCount(2);
  await button(page, 'Restore').first().click();
  await expect(dialog(page)).toContainText(/5 → 2.*This version was marked used/);
  await expectAccessible(page);
  await button(page, 'Restore this version').click();
  await expect.poll(() => storedItems(other)).toMatchObject([{ quantity: 2 }]);
});

test('refused items wait in “Couldn’t sync”, to be saved as new or discarded', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn(page, { tier: 'plus', items: [MILK, { ...MILK, name: 'Eggs' }] });
  const other = await server.signIn('Owner');
  for (const item of await storedItems(other)) {
    await editOffline(page, item.name);
    await button(page, 'Back').click();
    await other.save('item', { ...item, deleted: true, updatedAt: Date.now() }, item.updatedAt);
  }
  server.clock.advance(31 * DAY_MS);
  await server.purge();
  await context.setOffline(false);

  await expect(shown(page, 'Couldn’t sync 2 items')).toBeVisible();
  await button(page, 'Review').click();
  await expect(shown(page, 'It was deleted more than 30 days ago.')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Discard Eggs').click();
  await button(dialog(page), 'Discard').click();
  await button(page, 'Save as new item: Milk').click();
  await expect(shown(page, 'Nothing was refused')).toBeVisible();
  await expect
    .poll(async () => (await storedItems(other)).filter(({ deleted }) => !deleted))
    .toMatchObject([{ name: 'Milk', quantity: 2 }]);
  await button(page, 'Back').click();
  await expect(milkRow(page)).toBeVisible();
  await expect(button(page, 'Review')).toBeHidden();
});

test('changes unsent at sign-out wait for that account’s next sign-in', async ({ page, context, signIn }) => {
  const owner = await signIn(page, { items: [MILK] });
  await syncNow(page);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await expect(shown(page, /^\d+ \w+ \d{4}, \d\d:\d\d$/)).toBeVisible();
  await page.getByLabel('Reminder hour').selectOption('18:00');
  await expect.poll(async () => (await owner.pull()).profile.reminderHour).toBe(18);

  await editOffline(page, 'Milk');
  await button(page, 'Back').click();
  await expect(shown(page, 'Offline – changes will sync · 1 waiting')).toBeVisible();
  await syncNow(page);
  await expect(shown(page, 'Sync did not finish')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('1 change has not been sent');
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  await context.setOffline(false);

  const member = await signIn(page, { name: 'Member' });
  await expect(shown(page, 'Nothing tracked yet')).toBeVisible();
  expect(await storedItems(member)).toEqual([]);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('Your items stay in your account');
  await button(dialog(page), 'Sign out').click();

  const returned = await signIn(page);
  await expect(milkRow(page)).toBeVisible();
  await expect.poll(() => storedItems(returned)).toMatchObject([{ quantity: 2 }]);
});

test('deleting the account needs the typed word and a connection, and wipes its other devices', async ({
  page,
  context,
  signIn,
  newDevice,
}) => {
  await signIn(page, { tier: 'plus', items: [MILK] });
  const second = await newDevice();
  await signIn(second);
  await expect(milkRow(second)).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  const confirmation = button(dialog(page), 'Delete account');
  await expect(confirmation).toBeDisabled();
  await box(page, 'Type DELETE to confirm').fill('delete ');
  await context.setOffline(true);
  await confirmation.click();
  await expect(dialog(page)).toContainText('Needs a connection');
  await expectAccessible(page);
  await context.setOffline(false);
  await confirmation.click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  await expect(dialog(page)).toBeHidden();

  await second.reload();
  await expect(shown(second, 'This account was deleted.')).toBeVisible();
  await signIn(second);
  await expect(shown(second, 'Nothing tracked yet')).toBeVisible();
});
