import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { phone } from 'expo-notifications';
import { setUpTests } from 'react-native-reanimated';
import { eraseDevice } from './device.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-notifications', () => ({
  __esModule: true,
  ...require('../notifications.js').createNotifications(require('react-native').Platform.OS),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(async () => {}),
}));

// Nothing has a size under Jest, and the list draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

const FROM_THE_STACK_NAVIGATOR = 'InteractionManager has been deprecated';

// A warning or an error fails the test. One that expects it spies on the console itself.
const complaints = [];
for (const level of ['warn', 'error']) console[level] = (...parts) => complaints.push(format(...parts));

beforeEach(() => {
  // The whole app runs here on real timers, as on a phone, so React schedules updates itself and tests wait
  // for what they expect. In an act environment, React would expect a test to drive every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  eraseDevice();
  phone.reset();
});

afterEach(() => {
  const seen = complaints.splice(0).filter((text) => !text.startsWith(FROM_THE_STACK_NAVIGATOR));
  if (seen.length > 0) throw new Error(`The console was not quiet:\n${seen.join('\n\n')}`);
});
