import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import { button, inDays, press, renderApp } from '../../testing/phone/renderApp.js';
import LifeBar from '../components/LifeBar.js';

// Each row draws one life bar, so its calls count the rows that render.
jest.mock('../components/LifeBar.js', () => jest.fn(() => null));

const milkRow = () => screen.queryByRole('button', { name: /^Milk,/ });

test.each([
  ['used', 'Milk marked used'],
  ['wasted', 'Milk marked wasted'],
  ['delete', 'Milk deleted'],
])('a screen reader reaches the swipe action "%s", and Undo takes it back', async (actionName, message) => {
  await renderApp({ items: [{ name: 'Milk', date: inDays(3) }] });
  fireEvent.press(await screen.findByRole('tab', { name: 'Inventory' }));
  await screen.findByText('1 item');

  const row = await button(/^Milk,/);
  expect(row.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await screen.findByText(message);
  expect(milkRow()).toBeNull();

  fireEvent.press(await button('Undo'));
  await waitFor(() => expect(milkRow()).toBeOnTheScreen());
});

const PANTRY = ['Eggs', 'Milk', 'Rice'].map((name, index) => ({ id: name, name, date: inDays(index + 1) }));

test('a pull on the list syncs, and one changed item renders one row', async () => {
  const standIn = await renderApp({ items: PANTRY });
  await press('Inventory', 'tab');
  await screen.findByText('3 items');
  const list = screen.UNSAFE_getByType(FlashList);
  const milk = list.props.data.find(({ name }) => name === 'Milk');

  standIn.store({ type: 'item', record: { ...milk, quantity: 2, updatedAt: milk.updatedAt + 1 } });
  LifeBar.mockClear();
  await act(() => within(list).UNSAFE_getByType(RefreshControl).props.onRefresh());

  await button(/^Milk,.* ×2 /);
  expect(new Set(LifeBar.mock.calls.map(([{ item }]) => item.name))).toEqual(new Set(['Milk']));
});

test('a long press starts a selection with that item', async () => {
  await renderApp({ items: PANTRY });
  await press('Inventory', 'tab');
  await screen.findByText('3 items');
  fireEvent(await button(/^Milk,/), 'longPress');
  expect(await screen.findByRole('checkbox', { name: /^Milk,/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Rice,/ })).not.toBeChecked();
});
