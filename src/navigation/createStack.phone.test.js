import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { button, press, renderApp } from '../../testing/phone/renderApp.js';
import { navigationRef } from './navigationRef.js';

test.each([
  [false, 'slide_from_bottom'],
  [true, 'none'],
])('with reduced motion %s, a form opens with the animation "%s"', async (reduced, animation) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduced);
  await renderApp();
  await press('Add an item');
  await button('Save');
  await waitFor(() => expect(navigationRef.getCurrentOptions().animation).toBe(animation));
});
