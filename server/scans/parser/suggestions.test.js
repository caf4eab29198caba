import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { isRealDay } from '../../../src/domain/days.js';
import { LIMITS } from '../../../src/domain/limits.js';
import { suggestionsFrom } from './suggestions.js';

const today = '2027-01-06';

/** Lines are separated by "|", and the first is in large print. */
function read(text, locale = 'en-GB') {
  const lines = text
    .split('|')
    .map((line, index) => ({ text: line, confidence: 0.95, height: index ? 30 : 60 }));
  return suggestionsFrom(lines, { locale, today }).suggestions;
}

const rowsOf = (text) => read(text).map(({ name, quantity, unit }) => `${quantity}${unit} ${name}`);

describe('a label', () => {
  const DATES = [
    ['Best before 14/03/2027', '2027-03-14'],
    ['BESTBEFORE:10OCT2027', '2027-10-10'],
    ['BEST BEF0RE 1O 0CT 2O27', '2027-10-10'],
    ['USE BY|12 JAN', '2027-01-12'],
    ['EXP 05/2027', '2027-05-31'],
    ['EXP 06/28', '2028-06-30'],
    ['EXP 02/28', '2028-02-29'],
    ['BBE JUN28', '2028-06-30'],
    ['EXP:2028-02', '2028-02-29'],
    ['EXP2028NOV', '2028-11-30'],
    ['Expires March 3rd, 2028', '2028-03-03'],
    ['BEST BY MAR142027', '2027-03-14'],
    ['BB 14.03.2709:41 L2231', '2027-03-14'],
    ['BBE 140327', '2027-03-14'],
    ['Best before 14 03 27', '2027-03-14'],
    ['Mindestens haltbar bis: 01.04.2027', '2027-04-01'],
    ['Use by 02/01/2027', '2027-01-02'],
    ['Packed on 02/01/2027|Best before 09/01/2027', '2027-01-09'],
    ['Best before 09/01/2027|Packed on 02/01/2027', '2027-01-09'],
    ['MFG 01/2026 EXP 01/2028', '2028-01-31'],
    ['LOT MFG EXP|A2231 01/2026 01/2028', '2028-01-31'],
    ['PACKED ON USE BY|04/01/27 11/01/27', '2027-01-11'],
    ['MFG/EXP 03/2026 03/2028', '2028-03-31'],
    ['EXP/MFG 03/28 03/26', '2028-03-31'],
    ['MFG/EXP 03/2026|03/2028', '2028-03-31'],
    ['Packed on: Use by: 02/01/2027 14/01/2027', '2027-01-14'],
    ['Packed on / Best before / MHD 02/01/2027 14/01/2027', '2027-01-14'],
    ['LOT/EXP 140327 03/2028', '2028-03-31'],
    ['MFG/EXP/LOT 03/2026 03/2028 A2231', '2028-03-31'],
    ['Best before: see lid. Packed 02/01/2027', null],
    ['Best before: see lid. Batch 140327', null],
    ['Display until 10/01/27 Use by 12/01/27', '2027-01-12'],
    ['Sell by 10/01/27', '2027-01-10'],
    ['Best before: see lid|L2231 A|14/03/27', '2027-03-14'],
    ['Batch 4471|14/03/27', '2027-03-14'],
    ['02/12/2026|02/12/2027', '2027-12-02'],
    ['Price/kg 12.99|Total price 3.45|Use by 10/01/27', '2027-01-10'],
    ['Fat 3.50|Salt 0.25|Best before 14.03.27', '2027-03-14'],
    ['Date of issue 01 FEB 2021|Date of expiry 01 FEB 2031', '2031-02-01'],
    ['Packed on 08/01/2027', null],
    ['Best before: see lid|Packed 02/01/2027', null],
    ['02/01/2027', null],
    ['Best before 30/02/2027', null],
    ['EXP FEB 28', null],
    ['Batch 140327', null],
    ['5012345678900|140327', null],
  ];
  for (const [printed, date] of DATES) {
    test(`"${printed}" expires ${date ?? 'on a day that is left empty'}`, () => {
      const found = read(`Greek yogurt|${printed}`);
      assert.deepEqual(
        found.map((suggestion) => [suggestion.name, suggestion.date]),
        [['Greek yogurt', date]],
      );
    });
  }

  test('follows the locale for day and month', () => {
    assert.equal(read('Milk|Use by 04/05/2027', 'en-GB')[0].date, '2027-05-04');
    assert.equal(read('Milk|Use by 04/05/2027', 'en-US')[0].date, '2027-04-05');
  });

  test('where the month comes first, takes two numbers for a month and year unless that day is near', () => {
    const dates = ['06/28', '02/28', '12/28'].map((printed) => read(`Milk|EXP ${printed}`, 'en-US')[0].date);
    assert.deepEqual(dates, ['2028-06-30', null, null]);
  });

  test('reads month names in the phone’s language', () => {
    assert.equal(read('Miel|A consommer avant 3 aout 2028', 'fr-FR')[0].date, '2028-08-03');
  });

  test('gives name, size and category', () => {
    assert.deepEqual(read('IBUPROFEN 200MG|16 tablets|EXP 05/2028'), [
      {
        name: 'Ibuprofen 200mg',
        date: '2028-05-31',
        quantity: 16,
        unit: 'tablets',
        category: 'Medicine',
        confidence: 0.95,
      },
    ]);
    assert.deepEqual(rowsOf('Rice|per 100 g|Net wt 1,5 kg'), ['1.5kg Rice']);
  });

  test('keeps a name that only resembles a date or its wording', () => {
    for (const name of [
      'Mayonnaise 20% fat',
      '12 Marshmallows',
      'BBQ sauce',
      'Body lotion',
      'Small batch gin',
    ]) {
      assert.equal(read(`${name}|Serving suggestion`)[0].name, name);
    }
  });

  test('may carry the word "Total"', () => {
    const [{ name, date }] = read('Total|Greek yogurt|14/03/2027');
    assert.deepEqual([name, date], ['Greek yogurt', '2027-03-14']);
  });

  test('with only a date leaves the name empty', () => {
    assert.deepEqual(rowsOf('EXP 05/2028'), ['1 ']);
  });

  test('is less sure of a bare date, and least sure without one', () => {
    const [announced, bare, none] = ['Use by 14/03/27', '14/03/27', 'Keep cool'].map(
      (line) => read(`Milk|${line}`)[0].confidence,
    );
    assert.ok(announced > bare && bare > none);
  });
});

describe('a receipt', () => {
  test('gives its products and none of the till’s own lines', () => {
    const receipt = `CORNER MARKET|Tel 020 7946 0000|06/01/2027 14:32|WHOLE MILK £1.45|Cashews 2.00 A|Total yogurt 2.75|
Clubcard saving -0.50|Coupon 0.30|CARRIER BAG 0.10|SUBT0TAL 5.80|VAT 20% 0.97|TOTAL 5.80|CASH 10.00|CHANGE 4.20`;
    assert.deepEqual(rowsOf(receipt.replace('\n', '')), ['1 Whole milk', '1 Cashews', '1 Total yogurt']);
  });

  test('leaves out tax and payment when the total was cut off', () => {
    assert.deepEqual(rowsOf('Shop|Milk 1.45|Sales tax 8.25% 0.12|VISA DEBIT 1.57'), ['1 Milk']);
  });

  test('knows a total by its sum when it has another name', () => {
    assert.deepEqual(rowsOf('Shop|Kaas 2.00|Melk 1.50|Totaal 3.50|Pinnen 3.50'), ['1 Kaas', '1 Melk']);
  });

  test('reads past a total that stands above the products', () => {
    for (const top of ['ITEM TOTAL', '06/01/2027 14.32|ITEM TOTAL', 'Amount due 2.55']) {
      assert.deepEqual(rowsOf(`Shop|${top}|Milk 1.45|Bread 1.10|TOTAL 2.55`), ['1 Milk', '1 Bread'], top);
    }
  });

  test('mends what the recognizer confuses', () => {
    const receipt =
      'HAND S0AP f1.15|lce cream E2.00|Offer -f0.75|Vitamin E 4.99|Aspirin3OOmg 1.00|2Melons 3.00';
    assert.deepEqual(rowsOf(receipt), [
      '1 Hand soap',
      '1 Ice cream',
      '1 Vitamin E',
      '1 Aspirin 300mg',
      '2 Melons',
    ]);
  });

  test('reads counts and weights wherever the till puts them', () => {
    const lines = [
      '2 x Yogurt 2.10|3XAPPLES 1.20|Soup x4 3.00|Beans 2 @ 0.60 1.20',
      'Bananas|0.456 kg @ 1.20/kg 0.55|Pasta 1.78|2 @ 0.89|3 x 0,50|Joghurt 1,50 B',
      '2 Bagels 1.00|BREAD 007225003712 F 2.88 N|Cola 1.25L 1.99|TOTAL 17.20',
    ];
    assert.deepEqual(rowsOf(lines.join('|')), [
      '2 Yogurt',
      '3 Apples',
      '4 Soup',
      '2 Beans',
      '0.456kg Bananas',
      '2 Pasta',
      '3 Joghurt',
      '2 Bagels',
      '1 Bread',
      '1 Cola 1.25L',
    ]);
  });

  test('never gives its purchase date, or a coupon’s or a card’s, as an expiry', () => {
    const receipts = [
      'Shop|06/01/2027|Milk 1.45|Bread 1.10|TOTAL 2.55',
      'Shop|06/01/2027|Milk 1.45',
      'Shop|06/01/2027|TOTAL 2.55',
      'Shop|06/01/2027|TOTAL|2.55',
      'Shop|Milk 1.45|TOTAL 1.45|VISA 1.45|EXP 03/2029',
      'Shop|Milk 1.45|Bread 1.10|Jam 2.00|TOTAL 4.55|Coupon expires 31/01/2027',
    ];
    for (const receipt of receipts) {
      // In the United States, 06/01/2027 is still ahead.
      assert.deepEqual(
        read(receipt, 'en-US').filter(({ date }) => date),
        [],
        receipt,
      );
    }
  });
});

test('no words give no suggestion', () => {
  assert.deepEqual(read(''), []);
  assert.deepEqual(read('6 005|1 12'), []);
});

test('whatever was recognized, a suggestion fits an item', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 100 }),
    fc.constantFrom(
      'EXP',
      'TOTAL',
      'Milk',
      '1.45',
      '2 x',
      '@',
      'kg',
      '14/03/27',
      '99/99',
      'OCT',
      '000000',
      '|',
    ),
  );
  const fits = (pieces) =>
    read(pieces.join(' ')).every(
      ({ name, date, quantity, confidence }) =>
        [...name].length <= LIMITS.itemName &&
        (date === null || isRealDay(date)) &&
        quantity >= 0 &&
        confidence >= 0 &&
        confidence <= 1,
    );
  fc.assert(fc.property(fc.array(piece, { maxLength: 20 }), fits), { seed: 7, numRuns: 1000 });
});
