import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { press, renderApp } from '../../testing/phone/renderApp.js';

async function pickOnCalendar(date) {
  fireEvent.press(screen.getByRole('button', { name: 'Open calendar' }));
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, date);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
}

/** iOS shows its wheel in a dialog, and Android its picker in the form. */
async function pickOption(field, label) {
  if (Platform.OS === 'ios') await press(field);
  const { props } = screen
    .UNSAFE_getAllByType(Picker)
    .find((picker) => picker.props.accessibilityLabel === field);
  const index = props.children.findIndex((option) => option.props.label === label);
  await act(async () => props.onValueChange(props.children[index].props.value, index));
  if (Platform.OS === 'ios')
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
}

test('what is chosen in the phone’s own pickers is what is saved', async () => {
  const server = await renderApp();
  await press('Add an item');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Passport');

  await pickOnCalendar(new Date(2040, 2, 14, 23, 30));
  await screen.findByText(/^Wed 14 Mar 2040, /);
  await press('Renewal', 'radio');
  await screen.findByLabelText('Renewal period');
  await pickOption('Renewal period', 'Yearly');
  await press('Save');

  await waitFor(() =>
    expect(server.records('item')).toMatchObject([
      { name: 'Passport', date: '2040-03-14', renewalPeriod: 'yearly' },
    ]),
  );
});

test('the keyboard takes its height from the form, Save included', async () => {
  await renderApp();
  await press('Add an item');
  await screen.findByLabelText('Name');
  const form = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find((view) => within(view).queryByText('Save'));
  const [frame] = form.findAll(({ type }) => type === 'View');

  await act(async () => {
    await frame.props.onLayout({ persist: jest.fn(), nativeEvent: { layout: { y: 47, height: 763 } } });
    const shows = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    DeviceEventEmitter.emit(shows, { endCoordinates: { screenY: 510, height: 334 } });
  });

  expect(frame).toHaveStyle({ paddingBottom: 300 });
});
