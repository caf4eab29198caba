import { configureStore } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { phone } from 'expo-notifications';
import { openDatabaseAsync } from 'expo-sqlite';
import { init } from 'i18next';
import { openLocalStore } from '../db/localStore.js';
import { shiftDays, toLocalDate } from '../domain/days.js';
import words from '../i18n/en/reminders.js';
import { readClock } from '../services/clock.js';
import { watchReminders } from './reminderEffects.js';
import reminders, { askForReminders, cancelReminders, sendTestReminder } from './slices/remindersSlice.js';

const inDays = (count) => shiftDays(readClock().today, count);
const atNine = (day) => toLocalDate(day).setHours(9);
const armedTimes = () => phone.armed().map(({ fireAt }) => fireAt);
const milk = {
  id: 'milk',
  name: 'Milk',
  kind: 'expiry',
  date: inDays(10),
  reminderOffsets: [7, 1],
  state: 'active',
};

let store;
let app;
let stop;
const change = (fields) => store.dispatch({ type: 'changed', fields });

beforeAll(() => init({ lng: 'en', resources: { en: { translation: { reminders: words } } } }));

beforeEach(async () => {
  const sqlite = await openDatabaseAsync('account.db');
  const localStore = await openLocalStore({ sqlite, newId: randomUUID, now: Date.now, onCommit: jest.fn() });
  const account = (state = { items: [milk], reminderHour: 9, readOnly: null }, { fields }) =>
    fields ? { ...state, ...fields } : state;
  store = configureStore({ reducer: { account, reminders } });
  app = {
    select: (state) => state.account,
    localStore: () => localStore,
    formatDay: String,
    openScreen: jest.fn(),
    markUsed: jest.fn(),
  };
  stop = watchReminders(store, app);
  await store.dispatch(askForReminders());
});

afterEach(() => stop());

test('check 4: offsets of 7 and 1 arm day 3 and day 9 at 09:00, and deleting cancels both', async () => {
  expect(phone.prompts).toBe(1);
  expect(armedTimes()).toEqual([atNine(inDays(3)), atNine(inDays(9))]);
  change({ items: [{ ...milk, deleted: true }] });
  await waitFor(() => expect(armedTimes()).toEqual([]));
});

test('an unknown session keeps its reminders, and a signed-out phone loses them', async () => {
  change({ readOnly: 'unknown_session' });
  await store.dispatch(askForReminders());
  expect(armedTimes()).toHaveLength(2);
  change({ readOnly: 'signed_out' });
  await waitFor(() => expect(armedTimes()).toEqual([]));
});

test('signing out cancels everything, even with a replan under way', async () => {
  change({ reminderHour: 18 });
  await store.dispatch(cancelReminders());
  change({ reminderHour: 7 });
  await store.dispatch(askForReminders());
  expect(armedTimes()).toEqual([]);
});

test('a failure to schedule is kept for Home to show', async () => {
  phone.failsWhen = () => true;
  change({ reminderHour: 18 });
  await waitFor(() => expect(store.getState().reminders.failures).toBe(2));
});

test('Used, pressed with the app closed, acts at launch and opens the item', async () => {
  stop();
  phone.quit();
  phone.tap(phone.armed()[0], 'used');
  stop = watchReminders(store, app);
  await waitFor(() => expect(app.openScreen).toHaveBeenCalledWith('ItemDetail', { id: 'milk' }));
  expect(app.markUsed.mock.calls).toEqual([['milk']]);
});

test('the test reminder shows at once', async () => {
  await store.dispatch(sendTestReminder());
  expect(phone.delivered.map(({ content }) => content.title)).toEqual(['Reminders are working']);
});
