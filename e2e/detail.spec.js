import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { shiftMonths, toLocalDate } from '../src/domain/days.js';
import {
  box,
  button,
  chip,
  expect,
  expectAccessible,
  inDays,
  openItem,
  openTab,
  select,
  shown,
  storedItems,
  test,
} from './support/index.js';

function spelled(day) {
  const [weekday, month, dayOfMonth, year] = toLocalDate(day).toDateString().split(' ');
  return `${weekday} ${Number(dayOfMonth)} ${month} ${year}`;
}

/** The title and the day of each event in the file that a press on `name` downloads. */
async function exportedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  return calendar
    .getAllSubcomponents('vevent')
    .map((event) => `${event.getFirstPropertyValue('summary')} ${event.getFirstPropertyValue('dtstart')}`)
    .sort();
}

test('check 4: an item 10 days ahead is reminded on days 3 and 9, and deleting it cancels both', async ({
  page,
  signIn,
}) => {
  await page.context().grantPermissions(['notifications']);
  await signIn(page);
  await button(page, 'Add an item').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Yoghurt');
  await page.getByRole('textbox', { name: 'Date' }).fill(inDays(10));
  await button(page, 'Save').click();

  await expect(shown(page, / at \d\d:\d\d$/)).toHaveText(
    [3, 9].map((day) => `${spelled(inDays(day))} at 09:00`),
  );
  await button(page, 'Calendar').click();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(shown(page, '2 notifications, which cover every reminder')).toBeVisible();
  // A fresh start arms them again.
  await page.reload();
  await expect(shown(page, `${spelled(inDays(3))} at 09:00`)).toContainText('Yoghurt expires in 7 days');
  await expectAccessible(page);

  await openItem(page, 'Yoghurt');
  await button(page, 'Delete').click();
  await expect(shown(page, 'Yoghurt deleted')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(shown(page, 'None scheduled')).toBeVisible();
});

test('check 5: renewing a yearly item moves 2025-03-01 to 2026-03-01 and logs it', async ({
  page,
  signIn,
}) => {
  const owner = await signIn(page, {
    items: [{ name: 'Insurance', kind: 'renewal', renewalPeriod: 'yearly', date: '2025-03-01' }],
  });
  await openItem(page, 'Insurance');
  await expect(shown(page, 'Was due Sat 1 Mar 2025')).toBeVisible();
  await button(page, 'Renew').dblclick();

  await expect(shown(page, /^(Was due|Renews) Sun 1 Mar 2026$/)).toBeVisible();
  await expect(shown(page, /^Renewed$/)).toHaveCount(1);
  await expect(shown(page, /^You · /)).toBeVisible();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ date: '2026-03-01' }]);
});

test('Catch up renews as often as needed in one step, which Undo takes back', async ({ page, signIn }) => {
  const thisMonth = `${inDays(0).slice(0, 8)}01`;
  const date = shiftMonths(thisMonth, -30);
  const owner = await signIn(page, {
    items: [{ name: 'Permit', kind: 'renewal', renewalPeriod: 'yearly', date }],
  });
  await openItem(page, 'Permit');
  await expect(shown(page, '3 renewals behind')).toBeVisible();
  await button(page, 'Catch up').click();

  await expect(shown(page, `Renews ${spelled(shiftMonths(thisMonth, 6))}`)).toBeVisible();
  await expect(shown(page, /^Renewed$/)).toHaveCount(1);
  await expect.poll(() => storedItems(owner)).toMatchObject([{ date: shiftMonths(thisMonth, 6) }]);
  await button(page, 'Undo').click();
  await expect(shown(page, '3 renewals behind')).toBeVisible();
});

test('an item is used up bit by bit, restored, and added again', async ({ page, signIn }) => {
  const rice = { name: 'Rice', quantity: 500, unit: 'g', location: 'Pantry', notes: 'Basmati' };
  const owner = await signIn(page, { items: [{ ...rice, date: inDays(3) }] });
  await openItem(page, 'Rice');
  await button(page, 'Decrease quantity').click();
  await button(page, '490 g, change quantity').click();
  await box(page, 'Quantity, in g').fill('');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Enter a number')).toBeVisible();
  await box(page, 'Quantity, in g').fill('10');
  await button(page, 'Save').click();
  await expect(button(page, '10 g, change quantity')).toBeVisible();
  await button(page, 'Decrease quantity').click();
  await button(page.getByRole('status'), 'Mark used').click();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ quantity: 0, state: 'used' }]);

  await button(page, 'Restore').click();
  await expect.poll(() => storedItems(owner)).toMatchObject([{ state: 'active' }]);
  await button(page, 'Mark wasted').click();
  await button(page, 'Add again').click();
  await expect(box(page, 'Date')).toHaveValue('');
  await expect(box(page, 'Date')).toBeFocused();
  await chip(page, '+1 week').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await storedItems(owner)).filter(({ state }) => state === 'active'))
    .toMatchObject([{ ...rice, quantity: 1, date: inDays(7) }]);
});

test('a snooze outlasts a restart, and dates go to a calendar file', async ({ page, signIn }) => {
  await page.context().grantPermissions(['notifications']);
  const items = [
    { name: 'Passport', date: inDays(400) },
    { name: 'Milk', date: inDays(20) },
    { name: 'Ham', date: inDays(-1) },
  ];
  await signIn(page, { items });
  await openItem(page, 'Milk');
  await button(page, 'Remind me tomorrow').click();
  await expect(shown(page, 'Snoozed')).toBeVisible();
  await page.reload();
  await expect(shown(page, `${spelled(inDays(1))} at 09:00`)).toBeVisible();
  await button(page, 'Cancel snooze').click();
  await expect(shown(page, 'Snoozed')).toBeHidden();
  expect(await exportedBy(page, 'Add to calendar')).toEqual([`Milk expires ${inDays(20)}`]);

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  expect(await exportedBy(page, /^Add all to calendar/)).toEqual([
    `Milk expires ${inDays(20)}`,
    `Passport expires ${inDays(400)}`,
  ]);
});

test('Settings change statuses, reminder times and what a new item starts with', async ({ page, signIn }) => {
  await signIn(page, { items: [{ name: 'Milk', date: inDays(10) }] });
  await expect(button(page, 'On track: 1')).toBeVisible();
  await openTab(page, 'Settings');
  await select(page, 'Expiring-soon window').selectOption('10 days');
  await select(page, 'Reminder hour').selectOption('18:00');
  await chip(page, '7 days').click();
  await expect(chip(page, '7 days')).not.toBeChecked();
  await button(page, 'Other').click();
  await box(page, 'Days before the date').fill('400');
  await button(page, 'Add reminder').click();
  await expect(shown(page, 'Enter whole days from 0 to 365.')).toBeVisible();
  await box(page, 'Days before the date').fill('2');
  await button(page, 'Add reminder').click();
  await expect(chip(page, '2 days')).toBeChecked();

  await openTab(page, 'Home');
  await expect(button(page, 'Expiring soon: 1')).toBeVisible();
  await openItem(page, 'Milk');
  await expect(shown(page, / at \d\d:\d\d$/)).toHaveText(
    [3, 9].map((day) => `${spelled(inDays(day))} at 18:00`),
  );
  await page.goto('/edit');
  await expect(
    page.getByRole('group', { name: 'Reminders' }).getByRole('checkbox', { checked: true }),
  ).toHaveText(['1 day', '2 days']);
});
