import sharp from 'sharp';
import { entriesOf, storeRecords } from '../scripts/demo/seed.js';
import { drawReceipt } from '../server/scans/testing/drawings.js';
import { aSpace } from '../server/testing/records.js';
import { expect, expectAccessible, inDays, seedItems, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const itemsOf = async (client) => (await client.call('GET', '/sync')).body.items;

const blankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#c9a66b' } })
    .jpeg()
    .toBuffer();

async function chooseImage(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose an image').click(),
  ]);
  await chooser.setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
}

const untilSynced = (page) => expect(page.getByText('Nothing tracked yet')).toBeVisible();

async function startMilk(page) {
  await untilSynced(page);
  await openTab(page, 'Add');
  await button(page, /Manual/).click();
  await field(page, 'Name').fill('Milk');
  await field(page, 'Date').fill(inDays(4));
}

async function openScan(page) {
  await untilSynced(page);
  await openTab(page, 'Add');
  await button(page, /Scan item or receipt/).click();
}

async function openFamily(page) {
  await openTab(page, 'Settings');
  await button(page, /Spaces & Family/).click();
  await button(page, /^Family/).click();
}

test('check 6: on Free, Add photo opens the paywall and attaches nothing', async ({ page, signIn }) => {
  const owner = await signIn(page);
  await startMilk(page);
  await button(page, 'Add photo').click();
  await expect(button(page, /^Buy /)).toHaveCount(4);
  await expectAccessible(page);

  await button(page, /^(Back|Close)$/).click();
  await expect(field(page, 'Name')).toHaveValue('Milk');
  await button(page, 'Save').click();
  await expect.poll(() => itemsOf(owner)).toMatchObject([{ name: 'Milk', photoHandle: null }]);
});

test('after buying Plus, a photo added offline is shown at once and uploaded later', async ({
  page,
  context,
  signIn,
}) => {
  const owner = await signIn(page);
  await startMilk(page);
  await button(page, 'Add photo').click();
  await button(page, 'Buy Plus').click();
  await expect(page.getByText('You are on Plus')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add photo').click();
  await chooseImage(page, await blankImage(2400, 1200));
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  const photo = page.getByRole('img', { name: 'Photo of Milk' }).last();
  const shownWidth = () => photo.evaluate((image) => image.naturalWidth);
  await expect.poll(shownWidth).toBe(1600);

  await context.setOffline(false);
  await expect.poll(() => itemsOf(owner)).toMatchObject([{ name: 'Milk', photoHandle: expect.any(String) }]);
  await page.reload();
  await expect.poll(shownWidth).toBe(1600);
});

test('check 7: only the ticked rows of a scanned receipt are saved, with their edited dates', async ({
  page,
  signIn,
}) => {
  test.slow();
  const owner = await signIn(page, { tier: 'ai_pro' });
  await openScan(page);
  const products = [
    ['Whole milk', '1.45'],
    ['Cheddar cheese', '3.20'],
    ['Orange juice', '2.10'],
  ];
  await chooseImage(page, await drawReceipt({ products }));
  await expect(page.getByRole('checkbox', { name: /^Include / })).toHaveCount(3, { timeout: 60_000 });

  await page.getByRole('checkbox', { name: /Cheddar cheese/i }).click();
  await field(page.getByRole('group', { name: /Whole milk/i }), 'Date').fill(inDays(5));
  await button(page, 'Save selected').click();
  const juice = page.getByRole('group', { name: /Orange juice/i });
  await expect(juice.getByRole('alert')).toHaveText(/Enter a date/);
  await expectAccessible(page);
  expect(await itemsOf(owner)).toEqual([]);

  await field(juice, 'Date').fill(inDays(9));
  await button(page, 'Save selected').click();
  await expect(button(page, /Manual/)).toBeVisible();
  await expect
    .poll(async () =>
      (await itemsOf(owner)).map(({ name, date, source }) => [date, name.toLowerCase(), source]).sort(),
    )
    .toEqual([
      [inDays(5), 'whole milk', 'ai'],
      [inDays(9), 'orange juice', 'ai'],
    ]);
});

test('a scan says when it read nothing, and when it needs a connection', async ({
  page,
  context,
  signIn,
}) => {
  test.slow();
  await signIn(page, { tier: 'ai_pro' });
  await openScan(page);
  await chooseImage(page, await blankImage(600, 400));
  await expect(page.getByText("Couldn't read that – try again or add manually")).toBeVisible({
    timeout: 60_000,
  });

  await context.setOffline(true);
  await chooseImage(page, await blankImage(600, 400));
  await expect(page.getByText('Needs a connection')).toBeVisible();
});

test('check 10: an owner with four members cannot invite a fifth', async ({ page, server, signIn }) => {
  const members = await Promise.all([1, 2, 3, 4].map((number) => server.signIn(`Member ${number}`)));
  await signIn(page, { prepare: (owner) => server.makeFamily(owner, members) });
  await openFamily(page);
  await expect(page.getByText('5 of 5 people')).toBeVisible();

  await field(page, 'E-mail address').fill('fifth@example.com');
  await button(page, /^Invite$/).click();
  await expect(page.getByRole('alert')).toHaveText('Family is full (5 people)');
  await expectAccessible(page);
});

test("check 11: a member's edit in a shared space reaches the owner, under the member's name", async ({
  page,
  newDevice,
  signIn,
}) => {
  test.slow();
  const owner = await signIn(page, { tier: 'family_plus' });
  const { family } = (await owner.call('POST', '/invites', { email: 'someone.else@example.com' })).body;
  const kitchen = aSpace(owner, { name: 'Kitchen', familyId: family.id });
  await storeRecords(owner, entriesOf('space', [kitchen]));
  await seedItems(owner, [{ name: 'Milk', date: inDays(3), spaceId: kitchen.id }]);
  await openFamily(page);
  await button(page, 'Revoke the invite of someone.else@example.com').click();
  await expect(page.getByText('1 of 5 people')).toBeVisible();
  await field(page, 'E-mail address').fill('Member@Example.com');
  await button(page, /^Invite$/).click();
  await expect(page.getByText('2 of 5 people')).toBeVisible();

  const phone = await newDevice();
  await signIn(phone, { name: 'Member' });
  await openFamily(phone);
  await button(phone, 'Accept').click();
  await expect(button(phone, 'Leave family')).toBeVisible();
  await phone.goto(new URL('/inventory', phone.url()).href);
  await button(phone, /^Milk,/).click();
  await button(phone, /^Edit/).click();
  await field(phone, 'Name').fill('Oat milk');
  await button(phone, /^Save$/).click();
  await expect.poll(() => itemsOf(owner)).toMatchObject([{ name: 'Oat milk' }]);

  await page.goto('/inventory');
  await button(page, /^Oat milk,/).click();
  await expect(page.getByText(/^Member ·/)).toBeVisible();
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
  await expect(page.getByText('Needs a connection')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Buy Plus').click();
  await untilSynced(page);
});
