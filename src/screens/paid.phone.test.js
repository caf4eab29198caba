import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { button, inDays, press, renderApp } from '../../testing/phone/renderApp.js';
import { PROFILE } from '../../testing/phone/standIn.js';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => {
  const pick = async () => ({
    canceled: false,
    assets: [{ uri: 'file:///picked', width: 3000, height: 4000 }],
  });
  return {
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
  };
});

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ base64: '/9j/2Q==' }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync: async () => image }) },
  };
});

test('a scan is reviewed, and saved only once every ticked row has a date', async () => {
  const server = await renderApp({ profile: { tier: 'ai_pro' } });
  await press('Add', 'tab');
  await press(/^Scan item or receipt/);
  await press('Take a photo');
  await press('Save selected');
  await screen.findByText('Not saved yet. Check the marked items.');

  fireEvent.changeText(within(screen.getByLabelText('Cheddar')).getByLabelText('Date'), inDays(9));
  await press('Save selected');
  await waitFor(() =>
    expect(server.records('item')).toMatchObject([
      { name: 'Whole milk', date: '2027-03-14', quantity: 2, unit: 'l', source: 'ai' },
      { name: 'Cheddar', date: inDays(9), source: 'ai' },
    ]),
  );
});

test('a photo is shrunk, uploaded and shown on its item', async () => {
  const server = await renderApp({ profile: { tier: 'plus' }, items: [{ name: 'Milk', date: inDays(3) }] });
  await press(/^Milk,/);
  await press('Edit');
  await press('Add photo');
  await press('Library');
  await button('Change photo');
  await press('Save');

  await waitFor(() => expect(server.records('item')).toMatchObject([{ photoHandle: expect.any(String) }]));
  expect(mockResize).toHaveBeenLastCalledWith({ height: 1600 });
  expect([...server.calls.find(({ route }) => route === 'POST /media').body]).toEqual([255, 216, 255, 217]);
  await press('Open photo');
  expect(await button('Close')).toBeOnTheScreen();
});

test('an owner passes an invite on with the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const family = {
    ownerId: PROFILE.id,
    active: true,
    seats: { used: 2, limit: 5 },
    members: [PROFILE],
    invites: [{ id: 'invite', email: 'member@example.com', expiresAt: Date.now() }],
  };
  await renderApp({ routes: { 'GET /family': () => ({ profile: PROFILE, family, invitesForMe: [] }) } });
  await press('Settings', 'tab');
  await press(/^Spaces & Family/);
  await press(/^Family/);
  await press('Tell them: member@example.com');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Sign in as member@example.com') });
});
