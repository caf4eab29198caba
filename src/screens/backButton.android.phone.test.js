import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { button, inDays, press, renderApp } from '../../testing/phone/renderApp.js';
import { navigationRef } from '../navigation/navigationRef.js';

const MILK = { name: 'Milk', date: inDays(3) };

/** While a dialog is open, Android hands the button to it and not to the app. */
const pressBack = () =>
  act(async () => {
    const dialog = screen.UNSAFE_queryByType(Modal);
    if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });

const expectScreen = (name) => waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

afterEach(() => jest.restoreAllMocks());

test('Back retraces the screens to Home, and only then leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(jest.fn());
  await renderApp({ items: [MILK] });
  await press('Inventory', 'tab');
  await screen.findByText('1 item');
  await press(/^Milk,/);
  await press('Edit');
  await expectScreen('ItemForm');

  for (const name of ['ItemDetail', 'Inventory', 'Home']) {
    await pressBack();
    await expectScreen(name);
  }
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back asks before it leaves a changed form, and Back again keeps the form', async () => {
  await renderApp();
  await press('Add an item');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Eggs');

  await pressBack();
  await button('Discard');
  await pressBack();
  await waitFor(() => expect(screen.queryByText('Discard changes?')).toBeNull());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eggs');

  await pressBack();
  await press('Discard');
  await expectScreen('Home');
});

test('Back ends a selection before it leaves the list', async () => {
  await renderApp({ items: [MILK] });
  await press('Inventory', 'tab');
  await screen.findByText('1 item');
  await press(/^Select/);
  await screen.findByRole('checkbox', { name: /^Milk,/ });

  await pressBack();

  expect(await button(/^Milk,/)).toBeOnTheScreen();
  await expectScreen('Inventory');
});
