import { LIMITS } from './limits.js';
import { plainTyping } from './typedText.js';

/** Passports and permits take months to replace. */
export const DOCUMENT_OFFSETS = [180, 90, 30, 7];

/** `{ offsets }` with `offset` among them, furthest first, or `{ problem: 'too_many' }`. */
export function withOffset(current, offset) {
  const offsets = [...new Set([...current, offset])].sort((a, b) => b - a);
  return offsets.length > LIMITS.offsets ? { problem: 'too_many' } : { offsets };
}

/** For offsets that have all passed. If there is no room, the furthest gives way. */
export const withTheDayItself = (passed) => [
  ...[...passed].sort((a, b) => b - a).slice(1 - LIMITS.offsets),
  0,
];

/** `withOffset` for typed days, which can also be 'unreadable'. */
export function withTypedOffset(current, text) {
  const [, digits] = /^(\d+) ?(?:d|days?)?$/.exec(plainTyping(text)) ?? [];
  return Number(digits) <= LIMITS.offsetDays
    ? withOffset(current, Number(digits))
    : { problem: 'unreadable' };
}
