import { device } from './device.js';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`The secure store refuses the key "${key}".`);
  return key;
}

export const getItemAsync = async (key) => device.keychain.get(checked(key)) ?? null;

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('The secure store holds only strings.');
  device.keychain.set(checked(key), value);
}

export const deleteItemAsync = async (key) => void device.keychain.delete(checked(key));
