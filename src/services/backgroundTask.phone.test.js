import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { cancelAllScheduledNotificationsAsync, phone } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import '../../index.js';
import { device } from '../../testing/phone/device.js';
import { button, inDays, renderApp } from '../../testing/phone/renderApp.js';

const [[name, runTask]] = defineTask.mock.calls;
const armedTitles = () => phone.armed().map(({ content }) => content.title);

async function signedInWithMilk() {
  const server = await renderApp({ items: [{ name: 'Milk', date: inDays(10), reminderOffsets: [1] }] });
  await waitFor(() => expect(armedTitles()).toEqual(['Milk expires tomorrow']));
  return server;
}

const rename = (server, to) =>
  server.store({
    type: 'item',
    record: { ...server.records('item')[0], name: to, updatedAt: Date.now() + 1 },
  });

async function closeApp() {
  await act(async () => screen.unmount());
  phone.quit();
}

test('with the app closed, the task arms what another device has changed', async () => {
  const server = await signedInWithMilk();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 720 });
  await closeApp();
  rename(server, 'Oat milk');

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(armedTitles()).toEqual(['Oat milk expires tomorrow']);
});

test('with no connection, it arms again what the system has lost', async () => {
  await signedInWithMilk();
  await closeApp();
  await cancelAllScheduledNotificationsAsync();
  device.online = false;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(armedTitles()).toEqual(['Milk expires tomorrow']);
});

test('with the app open, it leaves the app running', async () => {
  rename(await signedInWithMilk(), 'Oat milk');

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(await button(/^Oat milk,/)).toBeOnTheScreen();
});

test('with nobody signed in, it does nothing', async () => {
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(armedTitles()).toEqual([]);
});
