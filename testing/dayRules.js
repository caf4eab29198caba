import { test } from 'node:test';
import fc from 'fast-check';

const DAY_MS = 86_400_000;
const ZONES = [
  'Pacific/Honolulu',
  'America/Santiago',
  'America/New_York',
  'Europe/Berlin',
  'Pacific/Auckland',
];

/** Any day from `first` to `last`. */
export const anyDay = (first = '2012-01-01', last = '2150-12-31') =>
  fc
    .integer({ min: Date.parse(first) / DAY_MS, max: Date.parse(last) / DAY_MS })
    .map((days) => new Date(days * DAY_MS).toISOString().slice(0, 10));

export const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 200 });

/** Runs `check` with the process in each of several time zones. */
export function testEverywhere(name, check) {
  test(name, (context) => {
    const { TZ } = process.env;
    context.after(() => (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));
    for (const zone of ZONES) {
      process.env.TZ = zone;
      check();
    }
  });
}
