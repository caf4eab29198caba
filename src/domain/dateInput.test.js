import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyDay, holds, testEverywhere } from '../../testing/dayRules.js';
import { readDate } from './dateInput.js';
import { isRealDay } from './days.js';

const today = '2027-01-06';
const read = (text, locale = 'en-GB') => readDate(text, { today, locale });

const SPELLINGS = {
  '2027-03-14': [
    '2027-03-14',
    '2027/3/14',
    '20270314',
    '14032027',
    '140327',
    '14.03.27',
    '14-3-2027',
    '14 03 2027',
    '3/14/2027',
    '14MAR27',
    '14-Mar-2027',
    'March 14th, 2027',
    'Sun, the 14th of March 2027',
    '2027 Mar 14',
    '14 march',
    '14/3',
    'EXP 14/03/2027',
    'exp.14/03/27',
    'EXP140327',
    'Best before: 14 Mar 2027',
    'USE BY 14 MAR',
    'Use-by 14.03.2027.',
    '14/03/2027 10:30',
    '14 Mar 2027, 9:30 PM',
    '2027-03-14T23:30:00.000-08:00',
    '14 Mar 2027 at 9am',
    '１４／０３／２０２７',
    '١٤/٣/٢٠٢٧',
    '\u200e14\u00a0Mar\u202f2027 ',
    '14–03–2027',
    '2027年3月14日',
  ],
  '2027-05-31': ['05/2027', '5-2027', '2027-05', 'May 2027', "May '27", 'Best before end MAY 2027', '052027'],
  '2028-02-29': ['Feb 2028', '29 Feb'],
  '2027-09-03': ['3 Sept 2027'],
  '2027-01-06': ['today', 'TODAY ', '+0'],
  '2027-01-07': ['tomorrow', 'Expires tomorrow', 'tomorrow at 9am', 'Thursday'],
  '2027-01-09': ['+3', '3d', 'in 3 days', '+ 3 Days'],
  '2027-01-13': ['next week', 'in a week', 'next Wednesday'],
  '2027-01-20': ['2w', '+2 weeks'],
  '2027-07-06': ['6m', '6 months'],
  '2037-01-06': ['10y'],
  '2027-01-04': ['-2', '2 days ago'],
  '1999-12-31': ['31/12/99'],
};

const PROBLEMS = {
  required: ['', '  '],
  unreadable: [
    'soon',
    '3',
    '2027',
    'EXP',
    '1/2/3/4',
    'Mar Apr 2027',
    '14/03/202',
    '14 Marc 2027',
    'constructor',
    '1'.repeat(100_000),
  ],
  impossible: ['2027-02-30', '29/02/2027', '31 Apr 2027', '13/13/2027', '13/2027', '00/00/00'],
  out_of_range: ['1899-12-31', '1/1/2201', '14 Mar 20277', '500y', '99999y'],
};

const LOCALES =
  'en-US en-GB en-CA de fr es it pt nl sv fi pl cs hu tr el ru uk he ar fa hi th vi ja ko zh'.split(' ');

testEverywhere('reads a date however it is written', () => {
  for (const [date, texts] of Object.entries(SPELLINGS)) {
    for (const text of texts) assert.deepEqual(read(text), { date }, text);
  }
});

test('names the problem', () => {
  for (const [problem, texts] of Object.entries(PROBLEMS)) {
    for (const text of texts) assert.deepEqual(read(text), { problem }, text);
  }
});

test("day and month follow the locale's order", () => {
  assert.deepEqual(read('04/05/2027', 'en-GB'), { date: '2027-05-04' });
  assert.deepEqual(read('04/05/2027', 'en-US'), { date: '2027-04-05' });
  assert.deepEqual(read('14/03/2027', 'en-US'), { date: '2027-03-14' });
  assert.deepEqual(read('27/04/05', 'ja-JP'), { date: '2027-04-05' });
});

test('offers both readings when the locale cannot settle it', () => {
  const both = (...options) => ({ problem: 'ambiguous', options });
  assert.deepEqual(read('03/28', 'en-US'), both('2027-03-28', '2028-03-31'));
  assert.deepEqual(read('Mar 28'), both('2027-03-28', '2028-03-31'));
  assert.deepEqual(read('04/05/2027', 'sv-SE'), both('2027-04-05', '2027-05-04'));
  assert.deepEqual(read('5 Jan'), both('2027-01-05', '2028-01-05'));
});

test('tells Tuesday from March where both are "mar"', () => {
  assert.deepEqual(read('mar, 6 abr 2027', 'es-ES'), { date: '2027-04-06' });
  assert.deepEqual(read('6 mar 2027', 'es-ES'), { date: '2027-03-06' });
});

test('reads a Thai pack, which counts years from the Buddhist era', () => {
  assert.deepEqual(read('14/03/2570', 'th-TH'), { date: '2027-03-14' });
});

test('reads back what a locale writes, and English anywhere', () => {
  for (const locale of LOCALES) {
    const options = { calendar: 'gregory', timeZone: 'UTC' };
    const formats = [
      new Intl.DateTimeFormat(locale, { ...options, dateStyle: 'medium' }),
      new Intl.DateTimeFormat(locale, { ...options, dateStyle: 'long' }),
      new Intl.DateTimeFormat('en-GB', { ...options, dateStyle: 'medium' }),
    ];
    holds(anyDay('1900-01-01', '2200-12-31'), fc.constantFrom(...formats), (date, format) => {
      const text = format.format(Date.parse(date));
      assert.deepEqual(read(text, locale), { date }, `${text} in ${locale}`);
    });
  }
});

test('any text gives a real day or a problem', () => {
  const piece = fc.oneof(
    fc.nat(40),
    fc.nat(99_999_999),
    fc.constantFrom('mar', 'mon', '/', ' ', '-', 'y', "'", 'th'),
    fc.string(),
  );
  holds(fc.array(piece, { maxLength: 5 }), fc.constantFrom(...LOCALES), (pieces, locale) => {
    const { date, problem, options = [] } = read(pieces.join(''), locale);
    assert.ok(problem ? options.every(isRealDay) : isRealDay(date));
  });
});
