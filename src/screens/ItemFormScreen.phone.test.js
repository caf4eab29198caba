import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../testing/phone/renderApp.js';

async function pickOnCalendar(date) {
  fireEvent.press(screen.getByRole('button', { name: 'Open calendar' }));
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, date);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
}

test('the day picked on the phone’s calendar is the day that is saved', async () => {
  const server = await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Add' }));
  fireEvent.press(await screen.findByText('Manual'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Passport');

  await pickOnCalendar(new Date(2040, 2, 14, 23, 30));
  await screen.findByText(/^Wed 14 Mar 2040, /);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(server.records('item')).toMatchObject([{ name: 'Passport', date: '2040-03-14' }]),
  );
});
