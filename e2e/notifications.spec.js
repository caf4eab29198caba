import { toLocalDate } from '../src/domain/days.js';
import { button, expect, inDays, openTab, shown, test, untilReadyOffline } from './support/index.js';

const MILK = { name: 'Milk', date: inDays(2), reminderOffsets: [1] };

test.use({ permissions: ['notifications'] });

const titlesOnShow = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title }) => title);
  });

/** Moves the clock to the reminder's hour, and resolves to the worker that then shows it. */
async function untilReminded(page, title) {
  await openTab(page, 'Settings');
  await expect(shown(page, title)).toBeVisible();
  await untilReadyOffline(page);
  expect(await titlesOnShow(page)).toEqual([]);
  await page.clock.setFixedTime(toLocalDate(inDays(1)).setHours(9));
  await expect.poll(() => titlesOnShow(page)).toEqual([title]);
  return page.context().serviceWorkers()[0];
}

/**
 * Only a person's own tap may focus or open a tab, so this one goes no further than the message to an open
 * tab. Resolves to the address that would be opened, if any.
 */
const tapNotification = (worker) =>
  worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.WindowClient.prototype.focus = async () => undefined;
    self.clients.openWindow = async (url) => url;
    return new Promise((waitUntil) => {
      const tap = new self.NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(Object.assign(tap, { waitUntil }));
    });
  });

test('a reminder shows at its hour, and a tap opens the item in the tab in use', async ({
  page,
  context,
  signIn,
}) => {
  await signIn(page, { items: [MILK] });
  const worker = await untilReminded(page, 'Milk expires tomorrow');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();

  expect(await tapNotification(worker)).toBeUndefined();

  await expect(page.getByRole('heading', { name: 'Milk' })).toBeVisible();
  await expect(button(page, 'Mark used')).toBeVisible();
  await expect.poll(() => titlesOnShow(page)).toEqual([]);
});

test('a tap after the tab has closed opens a new one on that day’s items, once', async ({
  page,
  context,
  signIn,
}) => {
  await signIn(page, {
    items: [
      MILK,
      { ...MILK, name: 'Eggs' },
      { ...MILK, name: 'Salmon', priority: 'high' },
      { name: 'Rice', date: inDays(90) },
    ],
  });
  const worker = await untilReminded(page, '3 items to check');
  await page.close();
  await expect.poll(() => worker.evaluate(() => self.clients.matchAll())).toEqual([]);

  const opened = await context.newPage();
  await opened.goto(await tapNotification(worker));

  await expect(shown(opened, 'From your reminder')).toBeVisible();
  await expect(shown(opened, /^(Eggs|Milk|Rice|Salmon)$/)).toHaveText(['Salmon', 'Eggs', 'Milk']);
  await button(opened, 'Back').click();
  await expect(opened).toHaveURL('/');
});

test('the test reminder shows at once, and signing out takes it down', async ({ page, signIn }) => {
  await signIn(page);
  await openTab(page, 'Settings');
  await button(page, 'Send a test reminder').click();
  await expect.poll(() => titlesOnShow(page)).toEqual(['Reminders are working']);

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect.poll(() => titlesOnShow(page)).toEqual([]);
});
