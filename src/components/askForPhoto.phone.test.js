import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { askForPhoto } from './askForPhoto.js';
import { openDialogs } from './dialogs.js';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));

test('a denied camera is explained, with a way to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const asking = askForPhoto('camera');
  await waitFor(() => expect(openDialogs.get()).toHaveLength(1));
  const [{ Body, props, close }] = openDialogs.get();
  render(<Body {...props} close={close} />);

  expect(screen.getByText('Camera access is off')).toBeTruthy();
  fireEvent.press(screen.getByText('Open settings'));
  expect(await asking).toBeUndefined();
  expect(openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
