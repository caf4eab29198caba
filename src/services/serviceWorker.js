/** Phones get new releases from their store, so there is nothing to watch. */
export function watchForRelease() {
  return () => {};
}
