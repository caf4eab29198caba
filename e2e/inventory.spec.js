import {
  button,
  expect,
  expectAccessible,
  expectRows,
  inDays,
  itemRow,
  itemRows,
  openTab,
  scrollDownTo,
  shown,
  test,
} from './support/index.js';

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
  await expect(itemRow(page, 'Yoghurt').getByText('Expired')).toHaveCSS('color', 'rgb(183, 28, 28)');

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
  const { x, y, width, height } = await itemRow(page, 'Yoghurt').boundingBox();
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

  await itemRow(page, 'Yoghurt').click();
  await expect(page).toHaveURL(/\/item\//);
});

test('a finger swipes a row, and holds one to select it', async ({ page, signIn }) => {
  await signIn(page, { items: PANTRY });
  await openTab(page, 'Inventory');
  await expectRows(page, ['Yoghurt', 'Crème fraîche', 'Aspirin']);
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { y: top } = await itemRow(page, 'Crème fraîche').boundingBox();
  const y = top + 30;

  async function swipe() {
    await touch('touchStart', { x: 300, y });
    for (let x = 280; x > 60; x -= 20) await touch('touchMove', { x, y });
    await touch('touchEnd');
    await expect(button(page, 'Used')).toBeInViewport({ ratio: 1 });
  }

  await swipe();
  await button(page, 'Select').click();
  await itemRow(page, 'Yoghurt').click();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await button(page, 'Stop selecting').click();

  await swipe();
  await button(page, 'Used').click();
  await expectRows(page, ['Yoghurt', 'Aspirin']);

  await touch('touchStart', { x: 200, y });
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await touch('touchEnd');
  await itemRow(page, 'Yoghurt').tap();
  await expect(itemRow(page, 'Aspirin')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
});

test('a long list mounts a screenful, scrolls to its end, and keeps its place', async ({ page, signIn }) => {
  const items = Array.from({ length: 700 }, (_, index) => ({
    name: `Tin ${index}`,
    date: inDays(700 - index),
  }));
  await signIn(page, { items });
  await openTab(page, 'Inventory');
  await expect(shown(page, '700 items')).toBeVisible();

  await button(page, 'Sort and group').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Sort and group')).toBeFocused();
  await button(page, /^Tin 0,/).focus();
  for (const next of [1, 2, 3, 4]) {
    await page.keyboard.press('Tab');
    await expect(button(page, new RegExp(`^Tin ${next},`))).toBeFocused();
  }

  const last = button(page, /^Tin 699,/);
  await scrollDownTo(page, last);
  expect(await itemRows(page).count()).toBeLessThan(20);

  await last.click();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
  await page.getByRole('searchbox').fill('tin 6');
  await expect(button(page, /^Tin 6,/)).toBeInViewport();
});
