import { buy } from '../server/family/testing/household.js';
import {
  box,
  button,
  expect,
  expectAccessible,
  inDays,
  openItem,
  openTab,
  seedItems,
  shown,
  storedItems,
  test,
} from './support/index.js';

const spacesOf = async (client) => (await client.pull()).spaces;

async function openSpaces(page) {
  await openTab(page, 'Settings');
  await button(page, /^Spaces & Family/).click();
}

async function openFamily(page) {
  await openSpaces(page);
  await button(page, /^Family/).click();
}

async function invite(page, email) {
  await box(page, 'E-mail address').fill(email);
  await button(page, 'Invite').click();
}

/** Taps a button, and the one of the same name in the question that follows. */
async function tapAndConfirm(page, name) {
  await button(page, name).click();
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(/\?$/);
  await button(page.getByRole('dialog'), name).click();
}

async function shareKitchen(page, owner) {
  await button(page, 'New space').click();
  await box(page, 'Name').fill('Kitchen');
  await page.getByRole('switch', { name: 'Share with family' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Kitchen, Shared/)).toBeVisible();
  await expect.poll(() => spacesOf(owner)).toHaveLength(2);
  const kitchen = (await spacesOf(owner)).find((space) => space.familyId);
  await seedItems(owner, [{ name: 'Milk', date: inDays(3), spaceId: kitchen.id }]);
}

test('check 10: a fifth invite is refused; a freed seat is offered, passed on and revoked', async ({
  page,
  context,
  faults,
  server,
  signIn,
}) => {
  faults.allow(/status of 400 .*\/invites/);
  // Chromium on a desktop has no share sheet.
  const shared = [];
  await page.exposeFunction('shareSheet', ({ text }) => shared.push(text));
  await page.addInitScript(() => (navigator.share = (content) => window.shareSheet(content)));
  const members = await Promise.all([1, 2, 3, 4].map((number) => server.signIn(`Member ${number}`)));
  await signIn(page, { prepare: (owner) => server.makeFamily(owner, members) });
  await openFamily(page);
  await expect(shown(page, '5 of 5 people')).toBeVisible();
  await invite(page, 'fifth@example.com');
  await expect(page.getByRole('alert')).toHaveText('Family is full (5 people)');

  await button(page, /^Member 4/).click();
  await expect(button(page, 'Make owner')).toBeHidden();
  await tapAndConfirm(page, 'Remove from family');
  await expect(shown(page, '4 of 5 people')).toBeVisible();
  await context.setOffline(true);
  await invite(page, 'fifth@example.com');
  await expect(page.getByRole('alert')).toHaveText('Needs a connection');
  await context.setOffline(false);
  await invite(page, 'fifth.example.com');
  await expect(page.getByRole('alert')).toHaveText(/^Enter an e-mail address/);

  await invite(page, ' Fifth@Example.com');
  await button(page, 'Tell them: fifth@example.com').click();
  await expect.poll(() => shared).toEqual([expect.stringContaining('Sign in as fifth@example.com')]);
  await expectAccessible(page);
  await button(page, 'Revoke: fifth@example.com').click();
  await expect(shown(page, '4 of 5 people')).toBeVisible();
});

test("check 11: a member's edit reaches the owner under their name, until they are removed", async ({
  page,
  newDevice,
  signIn,
}) => {
  test.slow();
  const owner = await signIn(page, { prepare: (client) => buy(client, 'family_plus') });
  await openSpaces(page);
  await shareKitchen(page, owner);
  await button(page, /^Family/).click();
  await invite(page, 'member@example.com');
  await expect(shown(page, '2 of 5 people')).toBeVisible();

  const phone = await newDevice({ permissions: ['notifications'] });
  await signIn(phone, { name: 'Member' });
  await expect(shown(phone, 'Owner invited you')).toBeVisible();
  await button(phone, 'Answer').click();
  await expect(button(phone, 'Accept')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Decline').click();
  await expect(shown(phone, 'Share with your household')).toBeVisible();
  await invite(page, 'member@example.com');
  await expect(box(page, 'E-mail address')).toBeEmpty();
  await phone.reload();
  await button(phone, 'Accept').click();
  await expect(button(phone, 'Leave family')).toBeVisible();

  await phone.goto(new URL('/', phone.url()).href);
  await expect(button(phone, /^Milk,/)).toBeVisible();
  await expect(button(phone, 'Answer')).toBeHidden();
  await openItem(phone, 'Milk');
  await button(phone, 'Edit').click();
  await expect(shown(phone, 'Photos come with Plus.')).toBeHidden();
  await box(phone, 'Name').fill('Oat milk');
  await button(phone, 'Save').click();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ name: 'Oat milk' }]);
  await button(phone, 'Back').click();
  await openTab(phone, 'Settings');
  await expect(shown(phone, 'Oat milk expires tomorrow')).toBeVisible();

  await page.goto('/');
  await expect(button(page, /^Oat milk,/)).toBeVisible();
  await openTab(page, 'Insights');
  await openTab(page, 'Activity');
  await expect(button(page, /^Oat milk/)).toContainText('Edited · Member ·');

  await openFamily(page);
  await button(page, /^Member/).click();
  await tapAndConfirm(page, 'Remove from family');
  await expect(shown(page, 'Member was removed')).toBeVisible();
  await button(phone, /^Sync now/).click();
  await expect(shown(phone, 'None scheduled')).toBeVisible();
  await openTab(phone, 'Home');
  await expect(shown(phone, 'Nothing tracked yet')).toBeVisible();
});

test('a family is handed over, left and dissolved', async ({ page, context, newDevice, server, signIn }) => {
  test.slow();
  const [heir, other] = [await server.signIn('Heir', { tier: 'family_plus' }), await server.signIn('Member')];
  const owner = await signIn(page, { prepare: (client) => server.makeFamily(client, [heir, other]) });
  await openSpaces(page);
  await shareKitchen(page, owner);
  await button(page, /^Family/).click();
  await button(page, /^Heir/).click();
  await tapAndConfirm(page, 'Make owner');
  await expect(shown(page, 'Heir is now the owner')).toBeVisible();
  await expect(button(page, 'Invite')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, /^Kitchen, Shared/).click();
  await expect(shown(page, 'Only Heir can change')).toBeVisible();
  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, 'New space').click();
  await expect(box(page, 'Name')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();
  await button(page, 'Back').click();
  await context.setOffline(false);

  await button(page, /^Family/).click();
  await tapAndConfirm(page, 'Leave family');
  await expect(shown(page, 'You left the family')).toBeVisible();
  await button(page, /^Spaces/).click();
  await expect(button(page, /^Home, Private/)).toBeVisible();
  await expect(button(page, /^Kitchen/)).toBeHidden();

  const phone = await newDevice();
  await signIn(phone, { name: 'Heir' });
  await openTab(phone, 'Settings');
  await button(phone, 'Delete account').click();
  await box(phone, 'Type DELETE to confirm').fill('DELETE');
  await button(phone.getByRole('dialog'), 'Delete account').click();
  await expect(phone.getByRole('dialog')).toContainText('Transfer or dissolve your family first.');
  await button(phone, 'Cancel').click();
  await openFamily(phone);
  await tapAndConfirm(phone, 'Dissolve family');
  await expect(shown(phone, '1 of 5 people')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(button(phone, /^Kitchen, Private · 1 item/)).toBeVisible();
  expect(await storedItems(other)).toEqual([]);
});
