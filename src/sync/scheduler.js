// Long enough to gather a burst of taps into one push.
export const WAKE_MS = 400;
export const POLL_MS = 30_000;
export const FIRST_RETRY_MS = 2000;
export const LONGEST_RETRY_MS = 120_000;

/** Decides when `run` is called. `run` reports its own failures; here they only set the pace. */
export function createSyncScheduler({ run, random = Math.random }) {
  let timer = null;
  let wakePending = false;
  let running = null;
  let following = null;
  let failures = 0;
  let signedOut = false;
  let stopped = false;

  function runIn(delay) {
    clearTimeout(timer);
    timer = setTimeout(() => Promise.allSettled([syncNow()]), delay);
  }

  function nextDelay() {
    if (failures === 0) return POLL_MS;
    // Jitter keeps phones from all coming back at the same moment after an outage.
    return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + random() / 2);
  }

  async function runOnce() {
    clearTimeout(timer);
    wakePending = false;
    try {
      await run();
      failures = 0;
      signedOut = false;
    } catch (error) {
      failures += 1;
      signedOut = error.status === 401 && !error.unreachable;
      throw error;
    } finally {
      if (!stopped && !signedOut && !wakePending) runIn(nextDelay());
    }
  }

  /** Settles with a run that began after this call, so it covers every change made before it. */
  function syncNow() {
    if (stopped) return Promise.resolve();
    if (!running) {
      running = runOnce().finally(() => {
        running = null;
      });
      return running;
    }
    following ??= Promise.allSettled([running]).then(() => {
      following = null;
      return syncNow();
    });
    return following;
  }

  function wake() {
    if (stopped || signedOut || wakePending) return;
    wakePending = true;
    runIn(WAKE_MS);
  }

  /** Final. Resolves once the run in progress, if any, has ended. */
  async function stop() {
    stopped = true;
    clearTimeout(timer);
    await Promise.allSettled([running]);
  }

  return { wake, syncNow, stop };
}
