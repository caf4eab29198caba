import { LIMITS } from '../../../src/domain/limits.js';
import { categoryOf } from './categories.js';
import { expiryIn } from './dates.js';
import { labelOf } from './label.js';
import { receiptOf } from './receipt.js';

const MAX_SUGGESTIONS = 100;

/** Mends "lbuprofen2OOmg" and quietens capitals. */
function tidyName(printed) {
  const name = printed
    .replace(/(?<=[a-z])0(?=[a-z]{2})/g, 'o')
    .replace(/(?<=[A-Z])0(?=[A-Z]{2})/g, 'O')
    .replace(/^l(?=[bcdmnrst][a-z])/, 'I')
    .replace(/(?<=\d)o+(?=\d|m?[gl]\b)/gi, (letters) => '0'.repeat(letters.length))
    .replace(/\s+|(?<=\p{L}{3})(?=\d)/gu, ' ')
    .replace(/^[^\p{L}\d]+|[\s*:,.-]+$/gu, '');
  const shouts = (name.match(/\p{Ll}/gu) ?? []).length * 2 < (name.match(/\p{Lu}/gu) ?? []).length;
  const cased = shouts ? name.toLowerCase().replace(/^./u, (first) => first.toUpperCase()) : name;
  return [...cased].slice(0, LIMITS.itemName).join('').trim();
}

const suggestionOf = ({ name, date = null, quantity = 1, unit = '', confidence }, context = '') => ({
  name: tidyName(name),
  date,
  quantity,
  unit,
  category: categoryOf(tidyName(name)) || categoryOf(context),
  confidence: Math.round(confidence * 100) / 100,
});

// A shop's own label has prices too, and a receipt may print a coupon's or a card's expiry.
function isReceipt({ products, hasTotal, hasPayment }, expiry) {
  if (hasPayment) return true;
  if (expiry?.announced) return hasTotal && products.length >= 3;
  return hasTotal || products.length >= 2;
}

/** Lines of `{ text, confidence, height }`, top to bottom → `{ kind: 'receipt' | 'label', suggestions }`. */
export function suggestionsFrom(lines, { locale, today }) {
  const receipt = receiptOf(lines);
  const expiry = expiryIn(lines, { locale, today });
  if (isReceipt(receipt, expiry)) {
    const suggestions = receipt.products.slice(0, MAX_SUGGESTIONS).map((product) => suggestionOf(product));
    return { kind: 'receipt', suggestions };
  }
  // Beside a price, a bare date may be the day of a purchase.
  const label = labelOf(lines, expiry?.announced || receipt.products.length === 0 ? expiry : null);
  const allText = lines.map((line) => line.text).join(' ');
  return { kind: 'label', suggestions: label ? [suggestionOf(label, allText)] : [] };
}
