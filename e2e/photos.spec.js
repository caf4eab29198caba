import { DAY_MS } from '../src/domain/days.js';
import { blankJpeg, chooseImage } from './support/images.js';
import {
  box,
  button,
  expect,
  expectAccessible,
  inDays,
  openItem,
  shown,
  storedItems,
  test,
  untilReadyOffline,
} from './support/index.js';

const photoOf = (scope, name) => scope.getByRole('img', { name: `Photo of ${name}` }).last();
const expectWidth = (photo, width) => expect(photo).toHaveJSProperty('naturalWidth', width);

async function saveWithPhoto(page, image) {
  await button(page, 'Add photo').click();
  await chooseImage(page, 'Library', image);
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Open photo')).toBeVisible();
}

test('a photo added offline survives a restart, uploads later and outlasts the plan', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const owner = await signIn(page);
  await button(page, 'Add an item').click();
  await box(page, 'Name').fill('Milk');
  await box(page, 'Date').fill(inDays(4));
  await button(page, 'Add photo').click();
  await button(page, 'Buy Plus').click();
  await expect(shown(page, 'You are on Plus')).toBeVisible();
  await button(page, 'Add photo').click();
  await chooseImage(page, 'Library', Buffer.from('not an image'));
  await expect(shown(page, 'Couldn’t open that image')).toBeVisible();

  await untilReadyOffline(page);
  await context.setOffline(true);
  await saveWithPhoto(page, await blankJpeg(2400, 1200));
  await page.reload();
  await expectWidth(photoOf(page, 'Milk'), 1600);

  await context.setOffline(false);
  await expect
    .poll(() => storedItems(owner), { timeout: 15_000 })
    .toMatchObject([{ name: 'Milk', photoHandle: expect.any(String) }]);
  expect((await owner.pull()).activity).toMatchObject([{ action: 'created' }]);

  await server.setTier(owner, 'free');
  await page.reload();
  await button(page, 'Open photo').click();
  await expectWidth(photoOf(page.getByRole('dialog'), 'Milk'), 1600);
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Edit').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ photoHandle: null }]);
});

test('a waiting photo can be removed, and one that the server refuses is explained', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const owner = await signIn(page, { tier: 'plus', items: [{ name: 'Milk', date: inDays(4) }] });
  const image = await blankJpeg(300, 200);
  await openItem(page, 'Milk');
  await untilReadyOffline(page);
  await context.setOffline(true);
  await button(page, 'Edit').click();
  await saveWithPhoto(page, image);
  await button(page, 'Edit').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await page.reload();
  await button(page, 'Edit').click();

  await box(page, 'Name').fill('Oat milk');
  await saveWithPhoto(page, image);
  await server.setTier(owner, 'free');
  await context.setOffline(false);
  await expect(shown(page, 'The photo of Oat milk was not added. Photos need the Plus plan')).toBeVisible({
    timeout: 15_000,
  });
  await expect(button(page, 'Open photo')).toBeHidden();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ name: 'Oat milk', photoHandle: null }]);
});

test('a photo whose item could not sync for days is uploaded again', async ({ page, server, signIn }) => {
  const owner = await signIn(page, { tier: 'plus', items: [{ name: 'Milk', date: inDays(4) }] });
  await openItem(page, 'Milk');
  await button(page, 'Edit').click();
  await page.context().route(/\/sync/, (route) => route.abort('internetdisconnected'));
  const uploaded = page.waitForResponse('**/media');
  await saveWithPhoto(page, await blankJpeg(300, 200));
  await uploaded;
  await button(page, 'Back').click();
  await expect(shown(page, /1 .*waiting/)).toBeVisible();

  server.clock.advance(2 * DAY_MS);
  await server.purge();
  await page.context().unrouteAll();
  await page.reload();
  await expect
    .poll(() => storedItems(owner), { timeout: 15_000 })
    .toMatchObject([{ photoHandle: expect.any(String) }]);
});
