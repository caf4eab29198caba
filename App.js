import './src/i18n/index.js';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import DialogHost from './src/components/DialogHost.js';
import GestureRoot from './src/components/GestureRoot';
import Recovery from './src/components/Recovery.js';
import { waitingRelease } from './src/components/ReleaseBanner.js';
import ToastHost from './src/components/ToastHost.js';
import { openScreen } from './src/navigation/navigationRef.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import { holdRuntime } from './src/redux/runtime.js';
import { watchForRelease } from './src/services/serviceWorker';
import { useFontsReady } from './src/theme/fonts';
import { ThemeContext } from './src/theme/index.js';
import { DARK, LIGHT } from './src/theme/palettes.js';

// In a browser, useColorScheme misses a change that comes between its first render and its effect.
function watchColorScheme(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export default function App() {
  const [runtime] = useState(() => holdRuntime(openScreen));
  const colors = useSyncExternalStore(watchColorScheme, Appearance.getColorScheme) === 'dark' ? DARK : LIGHT;
  const fontsReady = useFontsReady();

  useEffect(() => runtime.release, [runtime]);
  useEffect(() => watchForRelease(waitingRelease.set), []);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <ThemeContext value={colors}>
              <Recovery>
                {fontsReady && <RootNavigator />}
                <ToastHost />
                <DialogHost />
              </Recovery>
            </ThemeContext>
          </QueryClientProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
