import { screen, waitFor } from '@testing-library/react-native';
import { inDays, press, renderApp } from '../../testing/phone/renderApp.js';

test('using an item shows in Insights, and its xp and badge reach the server', async () => {
  const server = await renderApp({ items: [{ name: 'Milk', date: inDays(0) }] });
  await press(/^Milk,/);
  await press('Mark used');
  await screen.findByText('Milk marked used');
  await press('Back');
  await press('Insights', 'tab');

  expect(await screen.findByLabelText('Saved: 1')).toBeOnTheScreen();
  expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /1 saved, 0 wasted/ })).toBeOnTheScreen();
  await waitFor(() => expect(server.records('progress')).toMatchObject([{ streakDays: 1, xp: 10 }]), {
    timeout: 10_000,
  });
  expect(server.records('badge')).toMatchObject([{ code: 'first_item' }]);
});
