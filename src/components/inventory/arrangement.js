import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSignal, useSignal } from '../../utils/signal.js';

const STORAGE_KEY = 'inventory.arrangement';
const BY_DATE = { sort: 'date', reversed: false, group: 'none' };

/** The sort and grouping that every list shares, kept across launches. */
const arrangement = createSignal(BY_DATE);

const forgetful = (error) => console.warn('The sort order is not remembered.', error);

/** Runs before any list is drawn, so that none appears in one order and then jumps to another. */
export const recallArrangement = () =>
  AsyncStorage.getItem(STORAGE_KEY)
    .then((stored) => arrangement.set({ ...BY_DATE, ...JSON.parse(stored) }))
    .catch(forgetful);

export function arrange(changes) {
  arrangement.set({ ...arrangement.get(), ...changes });
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(arrangement.get())).catch(forgetful);
}

export const useArrangement = () => useSignal(arrangement);
