import { expect, test } from './support/index.js';

test.use({ timezoneId: 'Europe/Berlin' });

test('a date saved in Berlin stays that day when edited in Auckland', async ({ page, signIn, newDevice }) => {
  const owner = await signIn(page, { tier: 'plus' });
  const stored = async () =>
    (await owner.call('GET', '/sync')).body.items.map(({ name, date }) => `${name} ${date}`);
  await page.getByRole('button', { name: 'Add an item' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Visa');
  await page.getByRole('textbox', { name: 'Date' }).fill('7 Jun 2099');
  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();
  await expect.poll(stored).toEqual(['Visa 2099-06-07']);

  const auckland = await newDevice({ timezoneId: 'Pacific/Auckland' });
  await signIn(auckland);
  expect(await auckland.evaluate(() => new Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
    'Pacific/Auckland',
  );
  await auckland.getByRole('button', { name: /^Visa, On track, 7 Jun 2099/ }).click();
  await auckland.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(auckland.getByRole('textbox', { name: 'Date' })).toHaveValue('7 Jun 2099');
  await auckland.getByRole('textbox', { name: 'Name' }).fill('Work visa');
  await auckland.getByRole('button', { name: 'Save', exact: true }).click();

  await expect.poll(stored).toEqual(['Work visa 2099-06-07']);
});
