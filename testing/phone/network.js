import { device } from './device.js';

const networkState = () => ({
  type: device.online ? 'WIFI' : 'NONE',
  isConnected: device.online,
  isInternetReachable: device.online,
});

export const getNetworkStateAsync = async () => networkState();

export function addNetworkStateListener(listener) {
  const tell = () => listener(networkState());
  device.networkListeners.add(tell);
  return { remove: () => device.networkListeners.delete(tell) };
}
