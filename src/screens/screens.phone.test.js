import { act, screen } from '@testing-library/react-native';
import { button, inDays, relaunch, renderApp, setOnline } from '../../testing/phone/renderApp.js';
import { HOME } from '../../testing/phone/standIn.js';
import { navigationRef } from '../navigation/navigationRef.js';

const MILK = {
  id: '6f1f0c52-0c1e-4a53-9a35-0d6f4a1f7a01',
  name: 'Milk',
  date: inDays(3),
  location: 'Fridge',
};

test('a signed-in phone opens with no network', async () => {
  await renderApp({ items: [MILK] });
  await button(/^Milk,/);

  await setOnline(false);
  await relaunch();

  expect(await button(/^Milk, Expiring soon/)).toBeOnTheScreen();
  expect(await screen.findByText(/Offline – changes will sync/)).toBeOnTheScreen();
});

test.each([
  ['Inventory', 'InventoryTab'],
  ['Browse', 'InventoryTab', { screen: 'Browse' }],
  ['History', 'InventoryTab', { screen: 'History' }],
  ['Fridge', 'InventoryTab', { screen: 'Place', params: { spaceId: HOME.id, location: 'Fridge' } }],
  ['Add', 'Add'],
  ['Insights', 'Insights'],
  ['Settings', 'Settings'],
  [/Milk/, 'ItemDetail', { id: MILK.id }],
  [/Edit/, 'ItemForm', { id: MILK.id }],
  ['Templates', 'Templates'],
  [/template/i, 'TemplateForm'],
  ['Spaces & Family', 'Spaces'],
  [/space/i, 'SpaceForm'],
  ['Family', 'Family'],
  ['Devices', 'Devices'],
  [/Couldn.t sync/, 'Refused'],
  [/Plan/, 'Paywall'],
  [/Scan/, 'Scan'],
  ['From your reminder', 'Due', { ids: [MILK.id] }],
])('the screen headed %s draws', async (title, ...route) => {
  await renderApp({ items: [MILK], profile: { tier: 'ai_pro' } });
  await button(/^Milk,/);

  await act(async () => navigationRef.navigate(...route));

  expect(await screen.findAllByRole('heading', { name: title })).not.toHaveLength(0);
});
