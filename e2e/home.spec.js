import { button, expect, expectAccessible, inDays, test } from './support/index.js';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });

async function addItem(page, name, date) {
  await page.getByRole('button', { name: 'Add an item' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Date' }).fill(date);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /Add another/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}

test('check 1: a first sign-in opens an empty Home and makes the space Home', async ({ page, signIn }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in with Google' })).toBeVisible();
  await expectAccessible(page);
  await signIn(page);

  await expect(page.getByText('Nothing tracked yet')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/spaces');
  await expect(page.getByRole('button', { name: /^Home/ })).toBeVisible();
});

test('check 2: on the 10th, Milk dated the 14th is expiring soon', async ({ page, signIn }) => {
  await page.clock.install({ time: new Date(2027, 0, 10, 12) });
  await signIn(page);
  await expect(page.getByText('Nothing tracked yet')).toBeVisible();
  await addItem(page, 'Milk', '14/01/2027');

  await expect(row(page, 'Milk')).toContainText('Expiring soon');
  await expect(button(page, 'Expiring soon: 1')).toBeVisible();
  await page.reload();
  await expect(row(page, 'Milk')).toContainText('14 Jan');
  await expectAccessible(page);
});

test('check 8: changes made offline show at once and reach a second device', async ({
  page,
  context,
  signIn,
  newDevice,
}) => {
  const items = [
    { name: 'Ham', date: inDays(-1) },
    { name: 'Rice', date: inDays(90) },
  ];
  const owner = await signIn(page, { tier: 'plus', items });
  await page.getByRole('tab', { name: 'Add' }).click();
  await expect(page.getByRole('button', { name: /Manual/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, 'Expired: 1')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await addItem(page, 'Eggs', '+3');
  await button(page, 'Used: Ham').click();
  await expect(row(page, 'Eggs')).toBeVisible();
  await expect(button(page, 'Expired: 0')).toBeVisible();
  await expect(page.getByText('Offline – changes will sync · 2 waiting').first()).toBeVisible();

  await context.setOffline(false);
  const stored = async () =>
    (await owner.call('GET', '/sync')).body.items.map(({ name, state }) => `${name} ${state}`).sort();
  await expect.poll(stored).toEqual(['Eggs active', 'Ham used', 'Rice active']);
  const second = await newDevice();
  await signIn(second);
  await expect(row(second, 'Eggs')).toBeVisible();
  await expect(button(second, 'Expired: 0')).toBeVisible();
});

test('statuses turn over at midnight with no tap', async ({ page, signIn }) => {
  await page.clock.install({ time: new Date(2027, 0, 10, 23, 50) });
  await signIn(page, { items: [{ name: 'Milk', date: '2027-01-10' }] });
  await expect(button(page, 'Expiring soon: 1')).toBeVisible();

  await page.clock.fastForward('10:00');

  await expect(button(page, 'Expired: 1')).toBeVisible();
  await expect(button(page, 'Expiring soon: 0')).toBeVisible();
});

test('a double tap renews once, and Undo takes it back', async ({ page, signIn }) => {
  await page.clock.install({ time: new Date(2027, 3, 20, 12) });
  await signIn(page, {
    items: [{ name: 'Gym', kind: 'renewal', renewalPeriod: 'monthly', date: '2027-01-15' }],
  });

  await button(page, 'Renew: Gym').dblclick();
  await expect(page.getByText('Was due 64 days ago')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('Was due 95 days ago')).toBeVisible();
});

test('a second tab that waited for days opens on the right statuses', async ({ page, context, signIn }) => {
  await context.clock.install({ time: new Date(2027, 0, 10, 12) });
  await signIn(page, { items: [{ name: 'Milk', date: '2027-01-11' }] });
  await expect(button(page, 'Expiring soon: 1')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();

  await context.clock.fastForward('48:00:00');
  await page.close();
  await expect(button(second, 'Expired: 1')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('screens that failed to download open at the next try', async ({ page, faults, signIn }) => {
    faults.allow(/AsyncRequireError|Loading module|Service Worker registration blocked/);
    await page.route(/laterScreens/, (route) => route.abort('internetdisconnected'));
    await signIn(page);
    await button(page, 'Add an item').click();
    await expect(button(page, 'Try again')).toBeVisible();

    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(button(page, 'Save')).toBeVisible();
  });
});
