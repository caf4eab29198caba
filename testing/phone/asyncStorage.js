import { device } from './device.js';

export default {
  getItem: async (key) => device.storage.get(key) ?? null,
  async setItem(key, value) {
    if (typeof value !== 'string') throw new Error('AsyncStorage stores only strings.');
    device.storage.set(key, value);
  },
  removeItem: async (key) => void device.storage.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
  getAllKeys: async () => [...device.storage.keys()],
};
