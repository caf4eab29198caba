const ask = (event) => event.preventDefault();

/** Has the browser ask before closing or reloading the page. Returns a function that stops it. */
export function askBeforePageCloses() {
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
