import { box, button, expect, expectAccessible, inDays, openTab, test } from './support/index.js';

test('a space needs a name of its own, and deleting one moves its items', async ({ page, signIn }) => {
  const owner = await signIn(page, {
    items: [
      { name: 'Milk', date: inDays(-1) },
      { name: 'Eggs', deleted: true },
    ],
  });
  await openTab(page, 'Settings');
  await button(page, /^Spaces & Family/).click();
  await button(page, 'New space').click();
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  const name = box(page, 'Name');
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
