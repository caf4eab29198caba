import { box, button, chip, expect, expectAccessible, inDays, select, shown, test } from './support/index.js';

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

  await page.evaluate(() => history.back());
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

test('Add another keeps the place, and offers a unit of one’s own again', async ({ page, signIn }) => {
  const owner = await signIn(page);
  await openAdd(page, /Manual/);
  await box(page, 'Name').fill('Jam');
  await page.keyboard.press('Enter');
  await expect(box(page, 'Date')).toBeFocused();
  await page.keyboard.type('EXP 03/2040');
  await expect(shown(page, /^Sat 31 Mar 2040, in /)).toBeVisible();
  await chip(page, 'Food').click();
  await box(page, 'Location').fill('Cellar');
  await select(page, 'Unit').selectOption('Other…');
  await box(page, 'Your unit').fill(' jars ');
  await button(page, 'Save').click();
  await expectOnServer(owner, 'items', [{ name: 'Jam', date: '2040-03-31', unit: 'jars' }]);

  await button(page, 'Add another').click();
  await expect(box(page, 'Name')).toHaveValue('');
  await expect(box(page, 'Date')).toHaveValue('');
  await expect(box(page, 'Category')).toHaveValue('Food');
  await expect(box(page, 'Location')).toHaveValue('Cellar');
  await select(page, 'Unit').selectOption('jars');
  await expect(select(page, 'Unit')).toHaveValue('jars');
});

test('a keyboard leaves the focused field, its suggestions and Save in sight', async ({ page, signIn }) => {
  await signIn(page, { items: [{ name: 'Milk', date: inDays(3), location: 'Fridge' }] });
  await expect(button(page, /^Milk,/)).toBeVisible();
  await openAdd(page, /Manual/);
  await box(page, 'Location').click();

  // On a phone, too, the keyboard only takes height from the screen.
  await page.setViewportSize({ width: 390, height: 420 });

  for (const control of [box(page, 'Location'), chip(page, 'Fridge'), button(page, 'Save')]) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
  }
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
