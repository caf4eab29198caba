import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from 'expo-notifications';
import { RefreshControl } from 'react-native';
import { device } from '../../testing/phone/device.js';
import { button, inDays, press, renderApp, setOnline, signIn } from '../../testing/phone/renderApp.js';
import { refusal } from '../../testing/phone/standIn.js';

const MILK = { name: 'Milk', date: inDays(10) };

const untilArmed = (count) => waitFor(() => expect(phone.armed()).toHaveLength(count));

test('a new phone that takes over gets the items, arms their reminders and stores its push token', async () => {
  const standIn = await renderApp({ items: [MILK], deviceCount: 1 });
  await press('Sign out Other phone 1');
  await press('Sign out');

  expect(await button(/^Milk,/)).toBeOnTheScreen();
  await untilArmed(2);
  expect(standIn.calls).toContainEqual({
    route: 'PUT /devices/current',
    body: { pushToken: expect.any(String) },
  });
});

test('pulling the inventory down fetches what another device changed', async () => {
  const standIn = await renderApp({ items: [MILK] });
  await press('Inventory', 'tab');
  await screen.findByText('1 item');
  const [milk] = standIn.records('item');
  standIn.store({ type: 'item', record: { ...milk, name: 'Oat milk', updatedAt: milk.updatedAt + 1 } });

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(screen.getByRole('button', { name: /^Oat milk,/ })).toBeOnTheScreen();
});

test.each([
  ['signed_out', /was signed out/, 0],
  ['unknown_session', /no longer knows this sign-in/, 2],
])('a 401 %s makes the phone read-only and says %s, with %i reminders left', async (code, words, armed) => {
  const standIn = await renderApp({ items: [MILK] });
  await untilArmed(2);
  standIn.routes['GET /sync'] = () => refusal(401, code);
  await setOnline(true);

  await screen.findByText(words);
  await untilArmed(armed);
  expect(await button(/^Milk,/)).toBeOnTheScreen();
});

test('an account deleted on another device leaves no database and no reminder on the phone', async () => {
  const standIn = await renderApp({ items: [MILK] });
  await untilArmed(2);
  standIn.routes['GET /sync'] = () => refusal(401, 'account_deleted');
  await setOnline(true);

  await button('Sign in with Google');
  expect([device.databases.size, phone.armed()]).toEqual([0, []]);
});

test('an edit made while signing out waits on the server is sent at the next sign-in', async () => {
  const standIn = await renderApp({ items: [MILK] });
  let answerSignOut;
  standIn.routes['POST /auth/signout'] = () => new Promise((resolve) => (answerSignOut = resolve));
  await press('Settings', 'tab');
  await press('Sign out');
  await screen.findByText(/Your items stay in your account/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(() => expect(answerSignOut).toBeDefined());

  await press('Home', 'tab');
  await press(/^Milk,/);
  await press('Mark used');
  await screen.findByText('Milk marked used');
  await act(async () => answerSignOut({}));
  await button('Sign in with Google');
  expect(standIn.records('item')).toMatchObject([{ state: 'active' }]);
  await signIn();

  await waitFor(() => expect(standIn.records('item')).toMatchObject([{ state: 'used' }]));
});
