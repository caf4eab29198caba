import { entriesOf, storeRecords } from '../scripts/demo/seed.js';
import { anActivity } from '../server/testing/records.js';
import {
  button,
  expect,
  expectAccessible,
  inDays,
  openTab,
  seedItems,
  shown,
  test,
} from './support/index.js';

const figure = (page, name) => page.getByRole('group', { name });

async function markUsedFromHome(page, name) {
  await openTab(page, 'Home');
  await button(page, new RegExp(`^${name},`)).click();
  await button(page, 'Mark used').click();
  await expect(page.getByText(`${name} marked used`)).toBeVisible();
  await button(page, 'Back').click();
}

test('check 12: using an item before its date adds one to saved and to the streak', async ({
  page,
  signIn,
  newDevice,
}) => {
  const owner = await signIn(page, { tier: 'plus', items: [{ name: 'Milk', date: inDays(3) }] });
  await openTab(page, 'Insights');
  await expect(figure(page, 'Saved: 0')).toBeVisible();
  await expect(shown(page, /^No streak yet$/)).toBeVisible();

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

test('Buddy cheers up as the expired items go, and Undo takes back its figures', async ({ page, signIn }) => {
  async function prepare(client) {
    const old = [1, 2, 3, 4, 5, 6].map((number) => ({ name: `Old ${number}`, date: inDays(-number) }));
    const [milk] = await seedItems(client, [{ name: 'Milk', date: inDays(3) }, ...old]);
    const edits = [-2, -1].map((days) => anActivity(client, milk, { day: inDays(days) }));
    await storeRecords(client, entriesOf('activity', edits));
  }
  await signIn(page, { prepare });
  await expect(shown(page, 'Buddy is sad')).toBeVisible();
  await markUsedFromHome(page, 'Milk');
  await expect(shown(page, '3-day streak · 10 xp')).toBeVisible();
  await openTab(page, 'Insights');
  await button(page, 'Undo').click();
  await expect(figure(page, 'Saved: 0')).toBeVisible();
  await expect(shown(page, /^2-day streak$/)).toBeVisible();

  await openTab(page, 'Home');
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await button(page, `Used: Old ${number}`).click();
    await expect(shown(page, number < 6 ? 'Buddy is content' : 'Buddy is happy')).toBeVisible();
  }
  await expect(shown(page, '3-day streak · 0 xp')).toBeVisible();
});
