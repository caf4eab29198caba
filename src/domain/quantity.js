import { LIMITS } from './limits.js';
import { remember } from './remember.js';
import { plainTyping } from './typedText.js';

const LONGEST_TEXT = 400;
const FRACTION = /^(?:(\d+) )?(\d+) ?[/⁄] ?(\d+)$/;
const FRACTION_DECIMALS = 3;
// Thousands, or the lakhs and crores of South Asia, with one mark throughout.
const GROUPED = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

// The space keeps the 1 of "1½" apart from the 1 that "½" unfolds to.
const plainNumber = (text) =>
  plainTyping(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ')
    .replace(/،/g, ',');

const marksOf = remember((locale) => {
  const marks = plainNumber(new Intl.NumberFormat(locale).format(1234567.5)).replace(/\d/g, '');
  return { group: marks[0], decimal: marks.slice(-1) };
});

/** NaN for text that is no number; null for "1.500" where the locale uses that mark for nothing. */
function numberFrom(text, locale) {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = 0, above, below] = fraction;
    return Number(below) ? Number((Number(whole) + above / below).toFixed(FRACTION_DECIMALS)) : NaN;
  }

  const [, whole, mark, decimals] = /^(.*?)(?:([.,])(\d*))?$/.exec(text);
  if (GROUPED.test(text)) {
    const { group, decimal } = marksOf(locale);
    const couldBeDecimal = mark && !whole.includes(mark);
    if (!couldBeDecimal || mark === group) return Number(text.replace(/\D/g, ''));
    if (mark !== decimal) return null;
  }
  const wholeIsNumber = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return wholeIsNumber && /\d/.test(text) ? Number(`0${whole.replace(/\D/g, '')}.${decimals ?? ''}`) : NaN;
}

/** `{ quantity }`, or `{ problem }`: 'unreadable', 'ambiguous', 'negative' or 'too_large'. Empty text is 1. */
export function readQuantity(text, locale) {
  if (text.length > LONGEST_TEXT) return { problem: 'unreadable' };
  const typed = plainNumber(text);
  if (typed === '') return { quantity: 1 };

  const quantity = numberFrom(typed.replace(/^[+-] ?/, ''), locale);
  if (Number.isNaN(quantity)) return { problem: 'unreadable' };
  if (typed.startsWith('-') && quantity !== 0) return { problem: 'negative' };
  if (quantity === null) return { problem: 'ambiguous' };
  return quantity > LIMITS.quantity ? { problem: 'too_large' } : { quantity };
}

/** `String` writes numbers under a millionth with an exponent. */
function decimalText(number) {
  const [digits, exponent] = String(number).split('e-');
  return exponent ? `0.${'0'.repeat(exponent - 1)}${digits.replace('.', '')}` : digits;
}

/** With the locale's decimal mark and no grouping, so `readQuantity` always reads it back. */
export const formatQuantity = (quantity, locale) =>
  decimalText(quantity).replace('.', marksOf(locale).decimal);

const decimalsIn = (number) => decimalText(Math.abs(number)).split('.')[1]?.length ?? 0;

/** What one tap adds or takes: tens of grams and millilitres, tenths of a broken amount, or else one. */
export function stepOf({ quantity, unit }) {
  if (/^(g|ml)$/i.test(unit)) return 10;
  return Number.isInteger(quantity) ? 1 : 0.1;
}

/** Adds as people do on paper (0.3 − 0.1 is 0.2), and stays within the limits. */
export function stepQuantity(quantity, delta) {
  const decimals = Math.min(Math.max(decimalsIn(quantity), decimalsIn(delta)), 20);
  return Math.min(Math.max(Number((quantity + delta).toFixed(decimals)), 0), LIMITS.quantity);
}
