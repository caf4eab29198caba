import { entriesOf, storeRecords } from '../scripts/demo/seed.js';
import { aSpace } from '../server/testing/records.js';
import {
  box,
  button,
  chip,
  expect,
  expectAccessible,
  expectRows,
  inDays,
  itemRow,
  openTab,
  scrollDownTo,
  seedItems,
  shown,
  storedItems,
  test,
} from './support/index.js';

const expectStored = (client, describe, expected) =>
  expect.poll(async () => (await storedItems(client)).map(describe).sort()).toEqual(expected);

test('a selection is deleted, recategorized or renewed at once, with one Undo', async ({ page, signIn }) => {
  const items = [
    { name: 'Gym', date: '2099-01-31', kind: 'renewal', renewalPeriod: 'monthly' },
    { name: 'Jam', date: '2099-02-01' },
    { name: 'Tea', date: '2099-03-01' },
  ];
  const owner = await signIn(page, { items });
  await openTab(page, 'Inventory');
  async function selectGymAndJam(action) {
    await button(page, 'Select').click();
    await itemRow(page, 'Gym').click();
    await itemRow(page, 'Jam').click();
    await button(page, action).click();
  }

  await selectGymAndJam('Delete');
  await expectRows(page, ['Tea']);
  await button(page, 'Undo').click();
  await expectRows(page, ['Gym', 'Jam', 'Tea']);

  await selectGymAndJam('More');
  await button(page, 'Set category').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await expectAccessible(page);
  await box(page, 'Category').fill('<b>100% (a\\b)</b> ');
  await button(page, 'Save').click();

  await selectGymAndJam('More');
  await button(page, 'Renew 1 item').click();
  await expectRows(page, ['Jam', 'Gym', 'Tea']);
  await page.getByRole('searchbox').fill('% (a\\');
  await expectRows(page, ['Jam', 'Gym']);
  await expectStored(owner, ({ name, date, category }) => `${name} ${date} ${category}`, [
    'Gym 2099-02-28 <b>100% (a\\b)</b>',
    'Jam 2099-02-01 <b>100% (a\\b)</b>',
    'Tea 2099-03-01 ',
  ]);
});

test('Undo stays clear of a selection’s actions', async ({ page, signIn }) => {
  await signIn(page, { items: [{ name: 'Jam' }, { name: 'Tea' }] });
  await openTab(page, 'Inventory');
  await button(page, 'Select').click();
  await itemRow(page, 'Jam').click();
  await button(page, 'Used').click();
  await button(page, 'Select').click();

  async function roomBetween() {
    const [undo, more] = await Promise.all(['Undo', 'More'].map((name) => button(page, name).boundingBox()));
    return more.y - (undo.y + undo.height);
  }
  await expect.poll(roomBetween).toBeGreaterThan(0);
});

test('of hundreds of locations, few are drawn and each can be reached', async ({ page, signIn }) => {
  const items = Array.from({ length: 250 }, (_, index) => ({
    name: `Tin ${index}`,
    location: `Box ${index}`,
  }));
  await signIn(page, { items });
  await openTab(page, 'Inventory');
  await button(page, 'Filter').click();
  await expect(chip(page, /^Box/)).toHaveCount(16);
  await button(page, 'Show more').click();
  await button(page, 'Show more').click();
  await chip(page, 'Box 249').click();
  await button(page, 'Show 1 item').click();
  await expectRows(page, ['Tin 249']);
  await button(page, 'Filter').click();
  await expect(chip(page, 'Box 249')).toBeChecked();
  await button(page, 'Show 1 item').click();

  await button(page, 'Browse').click();
  const last = button(page, /^Box 249,/);
  await scrollDownTo(page, last);
  expect(await button(page, /^Box/).count()).toBeLessThan(100);
  await last.click();
  await expect(page.getByRole('heading', { name: 'Box 249' })).toBeVisible();
  await expectRows(page, ['Tin 249']);
});

test('a place fills in a new item, and clearing it reaches used items too', async ({ page, signIn }) => {
  const items = [
    { name: 'Jam', date: inDays(9), location: 'Cellar' },
    { name: 'Cider', location: 'cellar', state: 'used', closedOn: inDays(-1) },
    { name: 'Tea', date: inDays(9), location: 'Pantry' },
  ];
  const owner = await signIn(page, { items });
  const whereEachIs = ({ name, location }) => `${name}/${location}`;
  await openTab(page, 'Inventory');
  await button(page, 'Browse').click();
  await button(page, 'Cellar, 1 item').click();
  await button(page, 'Add an item here').click();
  await box(page, 'Name').fill('Pickles');
  await box(page, /date/i).fill('+3');
  await button(page, 'Save').click();
  await expect(button(page, 'Mark used')).toBeVisible();
  await button(page, 'Back').click();
  await expectRows(page, ['Pickles', 'Jam']);

  await button(page, 'Edit location').click();
  await button(page, /^Clear location/).click();
  await expect(button(page, 'No location, 2 items')).toBeVisible();
  await expectStored(owner, whereEachIs, ['Cider/', 'Jam/', 'Pickles/', 'Tea/Pantry']);
  await button(page, 'Undo').click();
  await expectStored(owner, whereEachIs, ['Cider/cellar', 'Jam/Cellar', 'Pickles/Cellar', 'Tea/Pantry']);
});

test('moving house: merge two locations, move everything and delete the old space', async ({
  page,
  signIn,
}) => {
  async function prepare(client) {
    const flat = aSpace(client, { name: 'Old flat' });
    await storeRecords(client, entriesOf('space', [flat]));
    await seedItems(client, [
      { name: 'Milk', date: inDays(-1), spaceId: flat.id, location: 'fridge' },
      { name: 'Butter', date: inDays(20), spaceId: flat.id, location: 'Refrigerator' },
      { name: 'Passport', date: inDays(400), spaceId: flat.id },
    ]);
  }
  const owner = await signIn(page, { prepare });
  await openTab(page, 'Inventory');
  await button(page, 'Browse').click();
  await button(page, 'fridge, 1 item, 1 expired').click();
  await button(page, 'Edit location').click();
  await button(page, 'Rename or merge').click();
  await page.getByRole('textbox', { name: 'Location' }).fill('refrigerator ');
  await button(page, 'Save').click();
  await expect(button(page, 'Refrigerator, 2 items, 1 expired')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Old flat, 3 items, 1 expired').click();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Move').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Home' }).click();
  await expect(page.getByText('Nothing here', { exact: true })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Manage spaces').click();
  await button(page, /^Old flat, Private/).click();
  await button(page, 'Delete space').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  async function onServer() {
    const { spaces, items } = (await owner.call('GET', '/sync')).body;
    const names = new Map(spaces.filter((space) => !space.deleted).map((space) => [space.id, space.name]));
    const kept = items.filter((item) => item.state === 'active' && !item.deleted);
    return [
      ...names.values(),
      ...kept.map((item) => `${names.get(item.spaceId)}/${item.location}/${item.name}`),
    ].sort();
  }
  await expect
    .poll(onServer)
    .toEqual(['Home', 'Home//Passport', 'Home/Refrigerator/Butter', 'Home/Refrigerator/Milk']);
});
