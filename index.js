import { registerRootComponent } from 'expo';
import App from './App.js';
import { openScreen } from './src/navigation/navigationRef.js';
import { topUpReminders } from './src/redux/runtime.js';
import { defineBackgroundTask } from './src/services/backgroundTask';
import { isSignInWindow } from './src/services/launch';

defineBackgroundTask(() => topUpReminders(openScreen));

if (!isSignInWindow()) registerRootComponent(App);
