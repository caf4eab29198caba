import { registerRootComponent } from 'expo';
import App from './App.js';
import { openScreen } from './src/navigation/navigationRef.js';
import { topUpReminders } from './src/redux/runtime.js';
import { defineBackgroundTask } from './src/services/backgroundTask';

defineBackgroundTask(() => topUpReminders(openScreen));

registerRootComponent(App);
