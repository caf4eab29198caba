import {
  box,
  button,
  expect,
  expectAccessible,
  inDays,
  openTab,
  shown,
  storedItems,
  test,
} from './support/index.js';

const planOf = async (client) => (await client.call('GET', '/billing')).body;

async function openPlans(page) {
  await openTab(page, 'Settings');
  await button(page, /^Plan/).click();
}

test('check 6: on Free, Add photo opens the paywall, attaches nothing and keeps the draft', async ({
  page,
  signIn,
}) => {
  const owner = await signIn(page);
  await button(page, 'Add an item').click();
  await box(page, 'Name').fill('Milk');
  await box(page, 'Date').fill(inDays(4));
  await button(page, 'Add photo').click();
  await expect(button(page, /^Buy /)).toHaveCount(4);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => storedItems(owner))
    .toMatchObject([{ name: 'Milk', date: inDays(4), photoHandle: null }]);
});

test('a plan is bought, restored, lowered and ended', async ({ page, server, signIn }) => {
  const owner = await signIn(page);
  await expect(shown(page, 'Nothing tracked yet')).toBeVisible();
  await openTab(page, 'Add');
  await button(page, /^Scan item or receipt/).click();
  await button(page, 'Restore').click();
  await expect(shown(page, 'No purchase to restore')).toBeVisible();
  await openTab(page, 'Yearly');
  await expect(page.getByRole('group', { name: 'AI Pro', exact: true })).toContainText('$29.99 a year');
  await button(page, 'Buy AI Pro').click();
  await expect(shown(page, 'You are on AI Pro')).toBeVisible();
  expect(await planOf(owner)).toMatchObject({ tier: 'ai_pro', period: 'yearly' });
  await button(page, /^Scan item or receipt/).click();
  await expect(button(page, 'Take a photo')).toBeVisible();
  await button(page, 'Back').click();

  await openPlans(page);
  await expect(page.getByRole('group', { name: 'AI Pro', exact: true })).toContainText('Current plan');
  const other = await server.signIn('Owner');
  await other.call('PUT', '/billing', { tier: 'family_ai_pro', period: 'yearly' });
  await button(page, 'Restore').click();
  await expect(shown(page, 'Your plan: Family AI Pro')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Buy Plus').click();
  await expect(page.getByRole('dialog')).toContainText('You can no longer scan.');
  await button(page, 'Switch').click();
  await expect(shown(page, 'You are on Plus')).toBeVisible();
  expect(await planOf(other)).toMatchObject({ tier: 'plus' });

  await openPlans(page);
  await button(page, 'Return to Free').click();
  await expect(page.getByRole('dialog')).toContainText('Your other devices are signed out.');
  await button(page, 'Switch').click();
  await expect(shown(page, 'You are on Free')).toBeVisible();
  expect(await planOf(owner)).toMatchObject({ tier: 'free', period: null });
  expect(await planOf(other)).toMatchObject({ error: { code: 'signed_out' } });
});

test('a second device gets in by buying a plan, which needs a connection', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await server.signIn('Owner');
  await signIn(page);
  await button(page, 'See plans for three devices').click();
  await expect(button(page, 'Buy Plus')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Buy Plus').click();
  await expect(shown(page, 'Needs a connection')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Buy Plus').click();
  await expect(shown(page, 'Nothing tracked yet')).toBeVisible();
});
