import { aSpace } from '../server/testing/records.js';
import {
  box,
  button,
  expect,
  inDays,
  openItem,
  openTab,
  seedItems,
  shown,
  storedItems,
  test,
} from './support/index.js';

const templatesOf = async (client) => (await client.pull()).templates;

async function addDated(page, date) {
  await expect(box(page, 'Date')).toBeEmpty();
  await box(page, 'Date').fill(date);
  await button(page, 'Save').click();
  await expect(button(page, 'Add another')).toBeVisible();
}

test('a template is saved from an item, edited, used after its space has gone, and deleted', async ({
  page,
  context,
  signIn,
}) => {
  async function prepare(client) {
    const cabin = aSpace(client, { name: 'Cabin', createdAt: Date.now() });
    await client.save('space', cabin);
    await seedItems(client, [
      { name: 'Milk', date: inDays(3), spaceId: cabin.id, quantity: 2, location: 'Fridge' },
    ]);
  }
  const owner = await signIn(page, { prepare });
  await openItem(page, 'Milk');
  await context.setOffline(true);
  await button(page, 'Save as template').click();
  await box(page, 'Template name').fill(' ');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a name for the template.')).toBeVisible();
  await box(page, 'Template name').fill('Dairy');
  await button(page, 'Save').click();
  await expect(shown(page, 'Template saved')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Add');
  await button(page, /^From template/).click();
  await button(page, 'Edit Dairy').click();
  await box(page, 'Quantity').fill('3');
  await button(page, 'Save').click();
  await button(page, /^Dairy/).click();
  await addDated(page, inDays(5));
  await context.setOffline(false);
  const [{ spaceId: cabinId }] = await storedItems(owner);
  const made = { source: 'template', quantity: 3, location: 'Fridge' };
  await expect
    .poll(() => storedItems(owner))
    .toContainEqual(expect.objectContaining({ ...made, name: 'Milk', spaceId: cabinId }));

  await page.goto('/spaces');
  await button(page, /^Cabin/).click();
  await button(page, 'Delete space').click();
  await button(page, /^Move to Home/).click();
  await expect(button(page, /^Home, Private · 2 items/)).toBeVisible();
  await page.goto('/edit');
  await box(page, 'Name').fill('Cream');
  await button(page, 'From template').click();
  await button(page, /^Dairy/).click();
  await addDated(page, inDays(6));
  await expect
    .poll(() => storedItems(owner))
    .toContainEqual(expect.objectContaining({ ...made, name: 'Cream', spaceId: owner.home.id }));

  await page.goto('/templates');
  await button(page, 'Delete Dairy').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No templates yet')).toBeVisible();
  await expect.poll(() => templatesOf(owner)).toMatchObject([{ deleted: true }]);
});
