import { useSyncExternalStore } from 'react';

/** A value outside Redux that components can follow, for things that are not plain data. */
export function createSignal(initial) {
  let value = initial;
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSignal = (signal) => useSyncExternalStore(signal.subscribe, signal.get);
