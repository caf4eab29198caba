import { shallowEqual } from 'react-redux';

/**
 * Calls `onChange(selected, previous)` now, and whenever `select(state)` is no longer shallowly equal.
 * Returns a function that stops following.
 */
export function followStore(store, select, onChange) {
  let seen;
  function look() {
    const previous = seen;
    seen = select(store.getState());
    if (!shallowEqual(seen, previous)) onChange(seen, previous);
  }
  const stop = store.subscribe(look);
  look();
  return stop;
}
