import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from 'expo-notifications';
import { button, inDays, press, renderApp } from '../../testing/phone/renderApp.js';
import { toLocalDate } from '../domain/days.js';

const armedTimes = () => phone.armed().map(({ fireAt }) => fireAt);
const atNine = (days) => toLocalDate(inDays(days)).setHours(9);

test('check 4: saving in the form arms day 3 and day 9, and Delete on the item cancels both', async () => {
  await renderApp();
  await press('Add an item');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Yoghurt');
  fireEvent.changeText(screen.getByLabelText('Date'), inDays(10));
  await press('Save');
  await waitFor(() => expect(armedTimes()).toEqual([atNine(3), atNine(9)]));
  expect(await screen.findByText('7 days before')).toBeOnTheScreen();

  await press('Delete');
  await screen.findByText('Nothing tracked yet');
  await waitFor(() => expect(armedTimes()).toEqual([]));
});

test('an item with no reminder left offers the day itself', async () => {
  await renderApp({ items: [{ name: 'Milk', date: inDays(2), reminderOffsets: [7] }] });
  await press(/^Milk,/);
  await screen.findByText('No reminders left');
  await press(/Remind me on/);

  expect(await screen.findByText('On the day')).toBeOnTheScreen();
  await waitFor(() => expect(armedTimes()).toEqual([atNine(2)]));
});

test('a tap on a notification about two items lists them', async () => {
  await renderApp({
    items: ['Milk', 'Ham', 'Rice'].map((name) => ({ name, date: inDays(name === 'Rice' ? 40 : 10) })),
  });
  await waitFor(() => expect(armedTimes()).toHaveLength(4));

  await act(async () => phone.tap(phone.armed()[0]));

  await screen.findByRole('heading', { name: 'From your reminder' });
  expect(await button(/^Milk,/)).toBeOnTheScreen();
  expect(await button(/^Ham,/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Rice,/ })).toBeNull();
});
