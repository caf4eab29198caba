/** What a phone keeps between launches, and its connection. The doubles in this folder read and write it. */
export const device = {
  keychain: new Map(),
  storage: new Map(),
  databases: new Map(),
  online: true,
  networkListeners: new Set(),
};

export function eraseDevice() {
  for (const database of device.databases.values()) database.close();
  device.databases.clear();
  device.keychain.clear();
  device.storage.clear();
  device.networkListeners.clear();
  device.online = true;
}
