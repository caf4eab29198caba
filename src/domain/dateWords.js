import { remember } from './remember.js';
import { plainTyping } from './typedText.js';

// Words that packs and people put around a date. They carry no part of it.
const LABELS = (
  'exp expiry expire expires expired expiration date best before by end bb bbe bbd use used sell valid until ' +
  'till thru through due renew renews renewal on of the next this if b e d ' +
  'mhd haltbar mindestens bis dlc dluo ddm cad vence venc val scad tht le el del den am'
).split(' ');

const WIDTHS = ['long', 'short'];
const TOKEN = /'?\d+(?:(?:st|nd|rd|th|er)(?![a-z]))?|[\p{L}\p{M}]+/gu;

const tokensOf = (text) => plainTyping(text).match(TOKEN) ?? [];
const formatterFor = (locale, options) =>
  new Intl.DateTimeFormat(locale, { calendar: 'gregory', timeZone: 'UTC', ...options });

/** A name may be several words ("de març"), and may change its form beside a day ("marca", "marzec"). */
function monthNames(locale) {
  const formatters = WIDTHS.flatMap((month) => [
    formatterFor(locale, { month }),
    formatterFor(locale, { day: 'numeric', month, year: 'numeric' }),
  ]);
  return Array.from({ length: 12 }, (_, index) =>
    formatters
      .flatMap((formatter) => formatter.formatToParts(Date.UTC(2027, index, 15)))
      .filter(({ type, value }) => type === 'month' && !/\p{Nd}/u.test(value))
      .map(({ value }) => [tokensOf(value).join(' '), index + 1]),
  ).flat();
}

function weekdayNames(locale) {
  const formatters = WIDTHS.map((weekday) => formatterFor(locale, { weekday }));
  const aSunday = 3;
  return Array.from({ length: 7 }, (_, weekday) =>
    formatters.map((formatter) => [
      tokensOf(formatter.format(Date.UTC(2027, 0, aSunday + weekday))).join(' '),
      weekday,
    ]),
  ).flat();
}

/** Words that the locale writes between the parts of a date, such as "de", "г." and "年". */
const joiningWords = (locale) =>
  ['medium', 'long', 'full']
    .flatMap((dateStyle) => formatterFor(locale, { dateStyle }).formatToParts(0))
    .filter(({ type, value }) => !['month', 'weekday'].includes(type) || /\p{Nd}/u.test(value))
    .flatMap(({ value }) => tokensOf(value));

const vocabularyOf = remember((locale) => ({
  months: new Map([...monthNames('en'), ['sept', 9], ...monthNames(locale)]),
  weekdays: new Map([...weekdayNames('en'), ['tues', 2], ['thur', 4], ['thurs', 4], ...weekdayNames(locale)]),
  joiners: [...new Set([...joiningWords(locale), ...tokensOf('年 月 日 년 월 일')])],
}));

/** 'dmy', 'mdy' or 'ymd'. */
export const partOrderOf = remember((locale) => {
  const parts = formatterFor(locale, { day: 'numeric', month: 'numeric', year: 'numeric' }).formatToParts(0);
  const first = parts.find(({ type }) => ['day', 'month', 'year'].includes(type)).type;
  return { day: 'dmy', month: 'mdy', year: 'ymd' }[first];
});

const LONGEST_NAME = 4;

function nameAt(tokens, start, { months, weekdays }) {
  for (let length = Math.min(LONGEST_NAME, tokens.length - start); length > 0; length -= 1) {
    const name = tokens.slice(start, start + length).join(' ');
    if (months.has(name) || weekdays.has(name)) {
      return { length, month: months.get(name), weekday: weekdays.get(name) };
    }
  }
  return null;
}

/** Hebrew and Chinese write a joining word and a name with no space between them. */
function unjoined(token, { months, weekdays, joiners }) {
  const isName = (word) => months.has(word) || weekdays.has(word);
  const joiner = joiners.find((word) => token.startsWith(word) && isName(token.slice(word.length)));
  return joiner && !isName(token) ? token.slice(joiner.length) : token;
}

/**
 * Splits text into `{ digits, marked }` numbers (marked 'day' for "3rd", 'year' for "'27") and
 * `{ month, weekday }` names. Null when it holds a word that is no part of a date.
 */
export function datePiecesOf(text, locale) {
  const vocabulary = vocabularyOf(locale);
  const tokens = tokensOf(text).map((token) => unjoined(token, vocabulary));
  const pieces = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const name = nameAt(tokens, index, vocabulary);
    const [, apostrophe, digits, ordinal] = /^(')?(\d+)(\D+)?$/.exec(tokens[index]) ?? [];
    if (digits) {
      pieces.push({ digits, marked: (apostrophe && 'year') || (ordinal && 'day') });
    } else if (name) {
      pieces.push({ month: name.month, weekday: name.weekday });
      index += name.length - 1;
    } else if (!LABELS.includes(tokens[index]) && !vocabulary.joiners.includes(tokens[index])) {
      return null;
    }
  }
  return pieces;
}

/** The text without a leading "EXP:" or "Best before". */
export const withoutLabel = (text) => text.replace(new RegExp(`^(?:(?:${LABELS.join('|')})[ .:]+)+`), '');
