import { readDate } from '../../../src/domain/dateInput.js';
import { partOrderOf } from '../../../src/domain/dateWords.js';
import { daysBetween, shiftMonths } from '../../../src/domain/days.js';

// The recognizer drops spaces and confuses O with 0, so every pattern here allows both.
const loosely = (phrases) => phrases.replaceAll(' ', '\\.?\\s*').replaceAll('o', '[o0]');
const wording = (phrases, abbreviations) =>
  `${loosely(phrases)}|(?<![a-z])(?:${loosely(abbreviations)})(?![a-z])`;

const WORDINGS = {
  expiry: wording(
    'best before|best by|best if used by|use by|use before|use or freeze by|consume by|expir|valid until|valid thru|valid to|renews|renewal|haltbar|verbrauchen|verwendbar|consommer|consumir|consumarsi|caducidad',
    'exp|b b|b b e|bbd|mhd|dlc|ddm|tht|cad|scad',
  ),
  shelf: wording('sell by|display until', 'sb'),
  other: wording(
    'packed|packaged|pack date|manufact|produced|production|made on|baked on|bottled|roasted on|frozen on|issue|birth|purchase|dispensed|filled|abgepackt|hergestellt|emball|fabri[cq]',
    'mfg|mfd|pkd|prod|dob',
  ),
  lot: '(?<![a-z])(?:lot|batch)(?![a-z]| [a-z]{3})',
};
const WORDING = Object.entries(WORDINGS)
  .map(([kind, pattern]) => `(?<${kind}>${pattern})`)
  .join('|');

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z]{2})';
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const YEAR = '(?:20\\d\\d|\\d\\d)';
const GAP = '[ ./,-]{0,2}';
const MARK = ' ?[./-] ?';
const DATE_SHAPES = [
  `20\\d\\d${GAP}${MONTH}(?:${GAP}${DAY})?`,
  `${DAY}${GAP}${MONTH}(?:${GAP}${YEAR})?`,
  `${MONTH}${GAP}(?:20\\d\\d|${DAY}${GAP}${YEAR}|${DAY})`,
  `20\\d\\d${MARK}\\d\\d?(?:${MARK}\\d\\d?)?`,
  `\\d\\d?${MARK}\\d\\d?${MARK}${YEAR}`,
  `\\d\\d?${MARK}20\\d\\d`,
];
// On their own these could be a price, a code or a count.
const LOOSE_SHAPES = [
  `${DAY}${GAP}[a-z]{3,10}${GAP}20\\d\\d`,
  `\\d\\d \\d\\d ${YEAR}`,
  '\\d\\d 20\\d\\d',
  `\\d\\d${MARK}\\d\\d`,
  '\\d{8}',
  '\\d{6}',
];
const DATE = `(?<!\\d)(?:(?<firm>${DATE_SHAPES.join('|')})|(?<loose>${LOOSE_SHAPES.join('|')}))(?!\\d)`;

const TOKEN = new RegExp(`${WORDING}|${DATE}`, 'g');
const TIME = /[0-2]\d:[0-5]\d(?::[0-5]\d)?(?![\d./-])/g;
const YEARS_AROUND = 15;
// A pack leaves out the year only on what keeps for three months or less.
const YEARLESS_WITHIN_DAYS = 92;

const repaired = (text) =>
  text
    .toLowerCase()
    .replace(/0ct/g, 'oct')
    .replace(/n0v/g, 'nov')
    .replace(/(?<=\d[./-]?)o(?!ct)|(?<![a-z])o(?=[./-]?\d)/g, '0')
    .replace(/(?<=\d[./-])[il](?=\d)|(?<=\d)[il](?=[./-]\d)/g, '1')
    .replace(TIME, ' ; ');

const spacedOut = (text) =>
  text
    .replace(/(\d)(?:st|nd|rd|th)/, '$1')
    .replace(/(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/g, ' ')
    .replace(/^([a-z]+ ?\d\d?)(20\d\d)$/, '$1 $2');

const tokensIn = (text) => [...repaired(text).matchAll(TOKEN)].map((match) => match.groups);
const wordingOf = (token) => Object.keys(WORDINGS).find((kind) => token[kind]);

export const mentionsDate = (text) => tokensIn(text).some((token) => !token.loose);

const isDate = (token) => !wordingOf(token);
const isLot = (kind) => kind === 'lot';

function leadingRun(tokens, belongs) {
  const end = tokens.findIndex((token) => !belongs(token));
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** The wordings at the start of `tokens` that the dates after them take in order, as in "MFG/EXP 03/26 03/28". */
function queueOf(tokens) {
  const run = leadingRun(tokens, wordingOf).map(wordingOf);
  const dates = leadingRun(tokens.slice(run.length), isDate).length;
  // "Best before / MHD" says one thing twice, and a lot's code seldom looks like a date.
  const kinds = run.filter((kind, index) => kind !== run[index - 1]);
  if (dates >= kinds.length) return kinds;
  return dates > 1 ? kinds.filter((kind) => !isLot(kind)).slice(-dates) : kinds.slice(-1);
}

/** Each date with the wording that announces it: one before it on its line, or its heading on the line above. */
function printedDates(lines) {
  const found = [];
  const tokensByLine = lines.map((line) => tokensIn(line.text));
  let headings = [];
  lines.forEach((line, place) => {
    const tokens = tokensByLine[place];
    const datesBelow = leadingRun(tokensByLine[place + 1] ?? [], (token) => token.firm);
    const hasFirmDate = tokens.some((token) => token.firm);
    const foundAbove = found.length;
    let queue = [];
    tokens.forEach((token, index) => {
      if (!isDate(token)) {
        if (isDate(tokens[index - 1] ?? {})) queue = queueOf([...tokens.slice(index), ...datesBelow]);
        return;
      }
      const { firm, loose } = token;
      const before = queue.shift();
      if (loose && (isLot(before) || (hasFirmDate && !before))) return;
      const announcedAs = before && !isLot(before) ? before : headings.shift();
      if (firm || announcedAs) found.push({ text: firm ?? loose, announcedAs, line });
    });
    const unused = found.length > foundAbove ? queue : tokens.map(wordingOf);
    headings = unused.filter((kind) => kind && !isLot(kind));
  });
  return found;
}

/** Reads as typing does, but takes "06/28" for the end of June 2028 wherever 28 June makes no sense. */
function dateOf(text, { locale, today }) {
  const { date, options } = readDate(text, { today, locale });
  const [, month, year] = /^(\d\d?|[a-z]+)\W+(\d\d)$/.exec(text) ?? [];
  if (!options || !month) return date;

  const monthEnd = readDate(`${month} 20${year}`, { today, locale }).date;
  if (!options.includes(monthEnd)) return undefined;
  if (/\d/.test(month) && partOrderOf(locale) === 'dmy') return monthEnd;
  const yearless = options.find((day) => day !== monthEnd);
  const isNear = (day) => Math.abs(daysBetween(today, day)) <= YEARLESS_WITHIN_DAYS;
  return [yearless, shiftMonths(yearless, -12)].some(isNear) ? undefined : monthEnd;
}

/** The label's expiry as `{ date, announced, confidence }`, or null. */
export function expiryIn(lines, { locale, today }) {
  const [earliest, latest] = [-12, 12].map((months) => shiftMonths(today, months * YEARS_AROUND));
  const printed = printedDates(lines);
  const announced = printed.filter(({ announcedAs }) => announcedAs === 'expiry');
  // An expiry that has two readings is left for the person to type, and no other date stands in for it.
  const dates = (announced.length > 0 ? announced : printed)
    .map((found) => ({ ...found, date: dateOf(spacedOut(found.text), { locale, today }) }))
    .filter(({ date }) => date >= earliest && date <= latest)
    .sort((a, b) => b.date.localeCompare(a.date));
  const chosen =
    dates.find(({ announcedAs }) => announcedAs === 'expiry') ??
    // With no wording, a day that has come is more likely when the thing was packed or bought.
    dates.find(({ announcedAs, date }) => !announcedAs && date > today) ??
    dates.find(({ announcedAs }) => announcedAs === 'shelf');
  if (!chosen) return null;
  return { date: chosen.date, announced: Boolean(chosen.announcedAs), confidence: chosen.line.confidence };
}
