import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { button, inDays, renderApp } from '../../testing/phone/renderApp.js';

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
