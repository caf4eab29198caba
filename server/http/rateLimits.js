import rateLimit from '@fastify/rate-limit';
import { HttpError } from './errors.js';

const NO_HEADERS = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

// Before sign-in there is far less to ask for than a sync has.
const ADDRESS_SHARE = 0.2;

export const tooManyRequests = (waitMs) =>
  new HttpError(429, 'rate_limited', `Too many requests. Try again in ${Math.ceil(waitMs / 1000)} seconds.`);

/** Counts requests per account, and per address where there is no session. */
export function limitRates(app) {
  const perAccount = app.config.rateLimit;
  return app.register(rateLimit, {
    global: perAccount > 0,
    timeWindow: 60_000,
    max: (request) => (request.account ? perAccount : Math.ceil(perAccount * ADDRESS_SHARE)),
    keyGenerator: (request) => request.account?.id ?? request.ip,
    addHeadersOnExceeding: NO_HEADERS,
    errorResponseBuilder: (request, { ttl }) => tooManyRequests(ttl),
  });
}
