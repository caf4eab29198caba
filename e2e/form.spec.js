import { expect, expectAccessible, inDays, test } from './support/index.js';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function openAdd(page, way) {
  await page.getByRole('tab', { name: 'Add' }).click();
  await page.getByRole('button', { name: way }).click();
}

const expectOnServer = (client, type, records) =>
  expect.poll(async () => (await client.call('GET', '/sync')).body[type]).toMatchObject(records);

test('a name and a chip save an item, and Documents brings months of notice', async ({ page, signIn }) => {
  const owner = await signIn(page);
  await openAdd(page, /Manual/);
  await expect(box(page, 'Name')).toBeFocused();
  await page.keyboard.type('Passport');
  await chip(page, '+1 week').click();
  await expect(shown(page, /, in 7 days/)).toBeVisible();

  await chip(page, 'Documents').click();
  await expect(chip(page, '180 days')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').dblclick();

  await expectOnServer(owner, 'items', [
    { name: 'Passport', date: inDays(7), category: 'Documents', reminderOffsets: [180, 90, 30, 7] },
  ]);
});

test('bad input is named beside its field, and what was typed stays', async ({ page, signIn }) => {
  await signIn(page);
  await openAdd(page, /Manual/);
  await box(page, 'Date').fill('31/02/2030');
  await box(page, 'Quantity').fill('-2');
  await button(page, 'Save').click();

  for (const message of ['Enter a name.', 'There is no such day', 'cannot be negative']) {
    await expect(shown(page, message)).toBeVisible();
  }
  await expect(box(page, 'Name')).toBeFocused();
  await expect(box(page, 'Date')).toHaveValue('31/02/2030');

  for (const offset of ['3 days', '14 days', '30 days', '90 days']) await chip(page, offset).click();
  await expect(shown(page, '5 reminders at most')).toBeVisible();
  await expect(chip(page, '90 days')).not.toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await expect(box(page, 'Quantity')).toHaveValue('-2');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(box(page, 'Quantity')).toBeHidden();
});

test('an item whose reminders have all passed is offered the day itself', async ({ page, signIn }) => {
  await signIn(page);
  await openAdd(page, /Manual/);
  await chip(page, '1 day').click();
  await box(page, 'Date').fill('+2');
  await button(page, 'Remind me on the day').click();

  await expect(chip(page, 'On the day')).toBeChecked();
  await expect(page.getByText('No reminders left')).toBeHidden();
});

test('an edit keeps a stored unit and joins an existing location', async ({ page, signIn }) => {
  const items = [
    { name: 'Yeast', date: inDays(20), unit: 'sachets' },
    { name: 'Milk', date: inDays(21), location: 'Fridge' },
  ];
  const owner = await signIn(page, { items });
  await page.getByRole('button', { name: /^Yeast/ }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await expect(page.getByRole('combobox', { name: 'Unit' })).toHaveValue('sachets');
  await box(page, 'Location').fill('fridge ');
  await button(page, 'Save').click();

  await expectOnServer(
    owner,
    'items',
    expect.arrayContaining([expect.objectContaining({ ...items[0], location: 'Fridge' })]),
  );
});

test('a template is made, used and deleted', async ({ page, signIn }) => {
  const owner = await signIn(page);
  await openAdd(page, /From template/);
  await button(page, 'New template').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a name for the template.')).toBeVisible();
  await box(page, 'Template name').fill('Dairy');
  await box(page, 'Item name').fill('Milk');
  await box(page, 'Quantity').fill('1,5');
  await page.getByRole('combobox', { name: 'Unit' }).selectOption('l');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /^Dairy/ }).click();
  await expect(box(page, 'Name')).toHaveValue('Milk');
  await expect(box(page, 'Date')).toHaveValue('');
  await chip(page, '+3 days').click();
  await button(page, 'Save').click();
  await expectOnServer(owner, 'items', [{ name: 'Milk', quantity: 1.5, unit: 'l', source: 'template' }]);

  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Delete Dairy').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No templates yet')).toBeVisible();
});
