import { registerRootComponent } from 'expo';
import { readClock } from './src/services/clock.js';
import { isSignInWindow, startDatabaseEarly } from './src/services/launch.web.js';

// The app itself is a later script on the page. What is slow to start gets going while that one compiles.
if (!isSignInWindow()) {
  // A first reading of the clock loads the browser's time zones.
  startDatabaseEarly().then(readClock);
  addEventListener('DOMContentLoaded', async () => registerRootComponent((await import('./App.js')).default));
}
