import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** For code outside the screens. A request made before the navigator is ready waits for it. */
export function openScreen(name, params) {
  if (navigationRef.isReady()) navigationRef.navigate(name, params);
  else waiting = [name, params];
}

export function openWaitingScreen() {
  const request = waiting;
  waiting = null;
  if (request) openScreen(...request);
}
