import { mentionsDate } from './dates.js';

const SIZE =
  /^(?:net\s*(?:wt|weight|contents?)?[.:\s]*)?([1-9]\d{0,3}|\d{1,3}[.,]\d\d?)\s*(kg|g|ml|l|oz|lb|tablets|capsules)(?:\s*[e℮]|\s*\(.*)?$/i;
const SMALL_PRINT =
  /^(?:keep|store|once|shake|ingredients|nutrition|net\s*w|see|price|total|made\s*in|product\s*of|www)|^per\b|[£$€]/i;
const LEGIBLE = 0.8;
const SAME_PRINT = 0.85;
// How much of the recognizer's confidence is left when the date is a guess, or missing.
const TRUST = { announced: 1, bare: 0.7, missing: 0.5 };

const couldBeName = ({ text, confidence }) =>
  confidence >= LEGIBLE &&
  /\p{L}{3}/u.test(text) &&
  !SIZE.test(text) &&
  !SMALL_PRINT.test(text) &&
  !mentionsDate(text);

/** The largest print, with a neighbouring line of the same size. */
function nameLines(lines) {
  const candidates = lines.filter(couldBeName);
  const tallest = candidates.reduce((a, b) => (b.height > a.height ? b : a), candidates[0]);
  const place = lines.indexOf(tallest);
  return candidates
    .filter(
      (line) => Math.abs(lines.indexOf(line) - place) <= 1 && line.height >= tallest.height * SAME_PRINT,
    )
    .slice(0, 2);
}

function sizeIn(lines) {
  const [, amount, unit] = lines.map((line) => SIZE.exec(line.text)).find(Boolean) ?? [];
  return amount ? { quantity: Number(amount.replace(',', '.')), unit: unit.toLowerCase() } : {};
}

/** One product from a pack's lines, or null when it shows neither a name nor a date. */
export function labelOf(lines, expiry) {
  const name = nameLines(lines);
  if (name.length === 0 && !expiry) return null;
  const trust = expiry ? TRUST[expiry.announced ? 'announced' : 'bare'] : TRUST.missing;
  return {
    name: name.map((line) => line.text).join(' '),
    date: expiry?.date,
    ...sizeIn(lines),
    confidence: trust * Math.min(expiry?.confidence ?? 1, ...name.map((line) => line.confidence)),
  };
}
