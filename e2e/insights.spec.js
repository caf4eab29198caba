import { expect, expectAccessible, inDays, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const figure = (page, name) => page.getByRole('group', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).last();

async function markUsedFromHome(page, name) {
  await openTab(page, 'Home');
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
  await button(page, 'Mark used').click();
  await expect(page.getByText(`${name} marked used`)).toBeVisible();
  await button(page, 'Back').click();
}

async function openSpaces(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Spaces & Family' }).click();
}

test('check 12: using an item before its date adds one to saved and to the streak', async ({
  page,
  signIn,
  newDevice,
}) => {
  const owner = await signIn(page, { tier: 'plus', items: [{ name: 'Milk', date: inDays(3) }] });
  await openTab(page, 'Insights');
  await expect(figure(page, 'Saved: 0')).toBeVisible();
  await expect(shown(page, 'No streak yet')).toBeVisible();

  await markUsedFromHome(page, 'Milk');

  await expect
    .poll(async () => (await owner.call('GET', '/sync')).body.profile, { timeout: 15_000 })
    .toMatchObject({ streakDays: 1, lastStreakDate: inDays(0), buddy: { xp: 10 } });
  const second = await newDevice();
  await signIn(second);
  for (const phone of [page, second]) {
    await openTab(phone, 'Insights');
    await expect(figure(phone, 'Saved: 1')).toBeVisible();
    await expect(figure(phone, 'Wasted: 0')).toBeVisible();
    await expect(shown(phone, /^1-day streak$/)).toBeVisible();
    await expect(phone.getByRole('img', { name: /1 saved, 0 wasted/ })).toBeVisible();
  }
  await expectAccessible(page);
  await openTab(page, 'Activity');
  await expect(shown(page, /^Used · You/)).toBeVisible();
  await openTab(page, 'Badges');
  await expect(figure(page, 'First item: Earned')).toBeVisible();
  await expect(figure(page, '10 saved: Locked, 1 of 10')).toBeVisible();
});

test('Undo takes back the saved count and the streak', async ({ page, signIn }) => {
  await signIn(page, { items: [{ name: 'Milk', date: inDays(3) }] });
  await markUsedFromHome(page, 'Milk');
  await openTab(page, 'Insights');
  await expect(shown(page, /^1-day streak$/)).toBeVisible();

  await button(page, 'Undo').click();

  await expect(figure(page, 'Saved: 0')).toBeVisible();
  await expect(shown(page, /^No streak yet$/)).toBeVisible();
});

test('a space needs a name of its own, and deleting one moves its items', async ({ page, signIn }) => {
  const owner = await signIn(page, {
    items: [
      { name: 'Milk', date: inDays(-1) },
      { name: 'Eggs', deleted: true },
    ],
  });
  await openSpaces(page);
  await button(page, 'New space').click();
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('x'.repeat(41));
  await expect(page.getByText('Use at most 40 characters.')).toBeVisible();
  await name.fill('home ');
  await expect(page.getByText('There is already a space with this name.')).toBeVisible();
  await expectAccessible(page);
  await name.fill('Cabin');
  await page.getByRole('radio', { name: 'Campfire' }).click();
  await button(page, 'Save').click();

  await button(page, 'Home, Private · 1 item, 1 expired').click();
  await button(page, 'Delete space').click();
  await page.getByRole('button', { name: 'Move to Cabin' }).click();

  await button(page, 'Cabin, Private · 1 item, 1 expired').click();
  await expect(page.getByText('Your only private space cannot be deleted.')).toBeVisible();
  await expect(async () => {
    const { spaces, items } = (await owner.call('GET', '/sync')).body;
    const live = spaces.filter((space) => !space.deleted);
    expect(live).toMatchObject([{ name: 'Cabin', icon: 'bonfire' }]);
    expect(items.map((item) => item.spaceId)).toEqual([live[0].id, live[0].id]);
  }).toPass({ timeout: 15_000 });
});

test("a family's owner shares a space, and a member receives it", async ({ page, signIn, server }) => {
  const member = await server.signIn('Member');
  await signIn(page, { prepare: (owner) => server.makeFamily(owner, [member]) });
  await openSpaces(page);
  await button(page, 'New space').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kitchen');
  await page.getByRole('switch', { name: 'Share with family' }).click();
  await button(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Kitchen, Shared' })).toBeVisible();
  await expect
    .poll(async () => (await member.call('GET', '/sync')).body.spaces.map((space) => space.name), {
      timeout: 15_000,
    })
    .toContain('Kitchen');
});
