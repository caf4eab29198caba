// Chromium itself logs these for calls that the app handles: no connection, and the server's refusals.
const HANDLED_BY_THE_APP =
  /^Failed to load resource: .*(ERR_INTERNET_DISCONNECTED|status of (401|403|409|410))/;
// And this when the connection goes while it looks for a new service worker.
const RELEASE_CHECK_OFFLINE = /^An unknown error occurred when fetching the script/;

/** Collects console errors and warnings, uncaught errors, and requests to any origin but those given. */
export function createFaultLog(origins) {
  const faults = [];
  const allowed = [HANDLED_BY_THE_APP, RELEASE_CHECK_OFFLINE];

  return {
    watch(context) {
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        faults.push(`${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (thrown) => faults.push(`Uncaught: ${thrown.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && !origins.includes(origin))
          faults.push(`Foreign request: ${origin}`);
      });
    },
    /** For a test that causes a fault on purpose. */
    allow: (pattern) => allowed.push(pattern),
    /** Also expects requests to this server. */
    allowOrigin: (origin) => origins.push(origin),
    unexpected: () => faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault))),
  };
}
