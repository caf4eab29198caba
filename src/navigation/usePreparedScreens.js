import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectActiveItems } from '../redux/selectors.js';
import { loadLaterScreens } from './later.js';
import { navigationRef } from './navigationRef.js';

// Leaves the first screen time to be drawn.
const PREPARE_AFTER_MS = 100;
const SCREENFUL = 8;

/** Loads the other screens behind the first. Inventory is also drawn there, once it has a screenful of rows. */
export function usePreparedScreens(phase) {
  const store = useStore();
  useEffect(() => {
    if (phase === 'starting') return undefined;
    const timer = setTimeout(async () => {
      // After a failure, each screen tries for itself when it opens.
      const [{ status }] = await Promise.allSettled([loadLaterScreens()]);
      if (status === 'rejected') return;
      const onHome = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Home';
      if (onHome && selectActiveItems(store.getState()).length >= SCREENFUL) {
        navigationRef.dispatch(CommonActions.preload('InventoryTab'));
      }
    }, PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [phase, store]);
}
