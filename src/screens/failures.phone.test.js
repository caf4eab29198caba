import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../testing/phone/device.js';
import { button, inDays, renderApp } from '../../testing/phone/renderApp.js';
import * as format from '../i18n/format.js';

const HAM = { name: 'Ham', date: inDays(-1) };

afterEach(() => jest.restoreAllMocks());

test('a write that the disk refuses is shown, and the item stays as it was', async () => {
  await renderApp({ items: [HAM] });
  const used = await button('Used: Ham');
  device.databases.forEach((database) =>
    database.exec(`CREATE TRIGGER full BEFORE INSERT ON queue BEGIN SELECT RAISE(ABORT, 'disk full'); END`),
  );

  fireEvent.press(used);

  expect(await screen.findByText(/could not be saved on this device/)).toBeOnTheScreen();
  expect(await button('Expired: 1')).toBeOnTheScreen();
});

test('an error in drawing shows the recovery screen, with the data intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(format, 'formatDistance').mockImplementation(() => {
    throw new Error('A fault in drawing');
  });
  await renderApp({ items: [HAM] });
  await screen.findByText('Your items are safe on this device.');

  fault.mockRestore();
  fireEvent.press(await button('Try again'));

  expect(await button('Used: Ham')).toBeOnTheScreen();
});
