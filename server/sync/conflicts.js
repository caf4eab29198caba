import { isSame } from '../../src/domain/isSame.js';

export const APPLIED = { status: 200 };
export const LOST = { status: 409, code: 'conflict' };
export const FORBIDDEN = { status: 403, code: 'forbidden' };
/** The change was applied, except for the part that the plan lacks. */
export const GATED = { status: 403, code: 'tier' };

export const overLimit = (things, limit) => ({
  status: 403,
  code: `too_many_${things}`,
  message: `An account holds at most ${limit.toLocaleString('en')} ${things}.`,
});

/** Whether `record` says what `stored` says. A field that was left out counts as null. */
export function saysTheSame(record, stored, ignoredField) {
  for (const field in stored) {
    if (field !== ignoredField && !isSame(record[field] ?? null, stored[field])) return false;
  }
  return true;
}

export const stampedAfter = (record, stored) => ({
  ...record,
  updatedAt: Math.max(record.updatedAt, stored.updatedAt + 1),
});

/**
 * Last write wins. `stored` is `{ record, writtenBy }`, if there is a version. Gives `winner`, the record to
 * store if any, and `loser`, which is set only when two edits were made without knowing of each other.
 */
export function settle(sent, base, stored, { now, deviceKey }) {
  const record = sent.updatedAt > now ? { ...sent, updatedAt: now } : sent;
  if (!stored) return { winner: record };
  if (saysTheSame(record, stored.record, 'updatedAt')) return {};
  if (base === stored.record.updatedAt || stored.writtenBy === deviceKey) {
    return { winner: stampedAfter(record, stored.record) };
  }
  return record.updatedAt > stored.record.updatedAt
    ? { winner: record, loser: stored.record }
    : { loser: record };
}
