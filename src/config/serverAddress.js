import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = '3000';

/** A browser got the app from its server; a phone in development got it from Metro, on the same machine. */
function nearbyAddress() {
  if (Platform.OS === 'web') return globalThis.location.origin;
  const metro = Constants.expoConfig?.hostUri;
  if (!metro) return null;
  return `http://${metro.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_SERVER_PORT || DEFAULT_PORT}`;
}

const chosen =
  process.env.EXPO_PUBLIC_SERVER_URL || nearbyAddress() || Constants.expoConfig.extra.serverAddress;

/** Where the API is, with no slash at the end. */
export const serverAddress = chosen.replace(/\/+$/, '');
