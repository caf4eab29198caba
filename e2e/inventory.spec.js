import { entriesOf, storeRecords } from '../scripts/demo/seed.js';
import { aSpace } from '../server/testing/records.js';
import { expect, expectAccessible, inDays, seedItems, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const ROW_LABEL = /^.+, (Expired|Expiring soon|On track), /;
const row = (page, name) => button(page, ROW_LABEL).filter({ hasText: name });

/** The list reuses its rows, so their order is read from where they are drawn. */
const expectRows = (page, names) =>
  expect
    .poll(() =>
      button(page, ROW_LABEL).evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.ariaLabel.split(', ')[0]),
      ),
    )
    .toEqual(names);

const PANTRY = [
  { name: 'Yoghurt', date: inDays(-1), category: 'Food', location: 'Fridge' },
  { name: 'Crème fraîche', date: inDays(3), category: 'Food', location: 'Fridge', priority: 'high' },
  { name: 'Aspirin', date: inDays(90), category: 'Medicine' },
];

test('check 3: an item dated yesterday is expired in red, and the Expired filter shows only it', async ({
  page,
  signIn,
}) => {
  await signIn(page, { items: PANTRY });
  await openTab(page, 'Inventory');
  await expectRows(page, ['Yoghurt', 'Crème fraîche', 'Aspirin']);
  await expect(row(page, 'Yoghurt').getByText('Expired')).toHaveCSS('color', 'rgb(183, 28, 28)');

  await page.getByRole('checkbox', { name: 'Expired' }).click();
  await expectRows(page, ['Yoghurt']);
  await expectAccessible(page);
});

test('search and filters combine, a Home card clears them, and the sort is remembered', async ({
  page,
  signIn,
}) => {
  await signIn(page, { items: PANTRY });
  await openTab(page, 'Inventory');
  await page.getByRole('searchbox').fill('creme');
  await expectRows(page, ['Crème fraîche']);

  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Medicine' }).click();
  await expectAccessible(page);
  await button(page, 'Show 0 items').click();
  await expect(page.getByText('No matches')).toBeVisible();

  await openTab(page, 'Home');
  await button(page, 'Expired: 1').click();
  await expectRows(page, ['Yoghurt']);
  await page.getByRole('checkbox', { name: 'Expired' }).click();

  await button(page, 'Sort and group').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await button(page, 'Done').click();
  await expectRows(page, ['Aspirin', 'Crème fraîche', 'Yoghurt']);
  await page.reload();
  await expectRows(page, ['Aspirin', 'Crème fraîche', 'Yoghurt']);
});

test('a swipe offers its actions without opening the item, and History restores it', async ({
  page,
  signIn,
}) => {
  await signIn(page, { items: PANTRY });
  await openTab(page, 'Inventory');
  await expectRows(page, ['Yoghurt', 'Crème fraîche', 'Aspirin']);
  const { x, y, width, height } = await row(page, 'Yoghurt').boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Wasted').click();
  await expectRows(page, ['Crème fraîche', 'Aspirin']);

  await button(page, 'History').click();
  await expect(button(page, 'Restore: Yoghurt')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore: Yoghurt').click();
  await button(page, 'Back').click();
  await expectRows(page, ['Yoghurt', 'Crème fraîche', 'Aspirin']);

  await row(page, 'Yoghurt').click();
  await expect(page).toHaveURL(/\/item\//);
});

test('one Undo takes back a bulk change', async ({ page, signIn }) => {
  await signIn(page, { items: PANTRY });
  await openTab(page, 'Inventory');
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: /^Yoghurt/ }).click();
  await page.getByRole('checkbox', { name: /^Aspirin/ }).click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expectRows(page, ['Crème fraîche']);
  await button(page, 'Undo').click();
  await expectRows(page, ['Yoghurt', 'Crème fraîche', 'Aspirin']);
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
