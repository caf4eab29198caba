import { Workbox } from 'workbox-window';

// Storing the app for offline use competes with opening it, so it waits for the first screen.
const HEAD_START_MS = 2000;

/**
 * Keeps the app available offline and calls `onReady(switchToRelease)` once a newer release has been
 * fetched. The page reloads only when `switchToRelease` is called. Returns a function that stops watching.
 */
export function watchForRelease(onReady) {
  // Browsers offer service workers only over HTTPS and on loopback.
  if (__DEV__ || !('serviceWorker' in navigator)) return () => {};

  const workbox = new Workbox('/sw.js');
  const watching = new AbortController();

  workbox.addEventListener('waiting', () => {
    if (watching.signal.aborted) return;
    onReady(async () => {
      const { waiting } = await navigator.serviceWorker.ready;
      // Another tab may have switched already.
      if (!waiting) return location.reload();
      workbox.addEventListener('controlling', () => location.reload());
      workbox.messageSkipWaiting();
    });
  });

  // Both calls fail without a connection, and the next return to the app tries again.
  let registration;
  async function check() {
    if (document.hidden) return;
    const [attempt] = await Promise.allSettled([registration ? registration.update() : workbox.register()]);
    registration ??= attempt.value;
  }

  const timer = setTimeout(() => {
    document.addEventListener('visibilitychange', check, { signal: watching.signal });
    check();
  }, HEAD_START_MS);

  return () => {
    clearTimeout(timer);
    watching.abort();
  };
}
