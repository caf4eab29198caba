import { registerRootComponent } from 'expo';
import { readClock } from './src/services/clock.js';
import { isSignInWindow, startDatabaseEarly } from './src/services/launch';
import './src/theme/fonts';

// The app itself is a later script on the page. What is slow to start gets going while that one compiles.
if (!isSignInWindow()) {
  startDatabaseEarly();
  readClock();
  addEventListener('DOMContentLoaded', async () => registerRootComponent((await import('./App.js')).default));
}
