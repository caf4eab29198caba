import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Keeps react-query told about the network and the foreground, and calls `onChance` when either returns. */
export function watchConnection(onChance) {
  onlineManager.setOnline(true);
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => {
      onlineManager.setOnline(isConnected !== false);
      if (isConnected) onChance();
    }),
    AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') onChance();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
