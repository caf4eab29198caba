import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../testing/dayRules.js';
import { formatQuantity, readQuantity, stepOf, stepQuantity } from './quantity.js';
import { itemFieldsSchema } from './records.js';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'es-ES'];

const READINGS = {
  'en-US': {
    '1,5': 1.5,
    0: 0,
    '': 1,
    ' 2 ': 2,
    '.5': 0.5,
    '2.': 2,
    '1,500': 1500,
    '0,500': 0.5,
    '1,234.5': 1234.5,
    '1½': 1.5,
    '1 1/4': 1.25,
    '１２': 12,
    '٢٫٥': 2.5,
    '1,000,000,000': 1e9,
  },
  'de-DE': { '1,5': 1.5, 1.5: 1.5, '1.500': 1500, '1,500': 1.5, '1.234,5': 1234.5 },
  'fr-FR': { '1\u202f500,5': 1500.5, '1 500': 1500 },
  'de-CH': { '1’500.25': 1500.25 },
  'en-IN': { '12,34,567': 1234567 },
};

const PROBLEMS = {
  unreadable: ['abc', '1e3', 'Infinity', '0x10', '1,2,3', '1 2', '1/0', '-', '.', '1'.repeat(5000)],
  negative: ['-1', '−0,5'],
  too_large: ['1000000001'],
  ambiguous: ['1.500'],
};

test('reads numbers as people type them', () => {
  for (const [locale, readings] of Object.entries(READINGS)) {
    for (const [text, quantity] of Object.entries(readings)) {
      assert.deepEqual(readQuantity(text, locale), { quantity }, `${text} in ${locale}`);
    }
  }
});

test('names the problem', () => {
  for (const [problem, texts] of Object.entries(PROBLEMS)) {
    for (const text of texts) assert.deepEqual(readQuantity(text, 'fr-FR'), { problem }, text);
  }
});

test('the schema that the server uses draws the same line', () => {
  const accepts = (value) => itemFieldsSchema.shape.quantity.safeParse(value).success;
  assert.deepEqual(['abc', -1, 0].map(accepts), [false, false, true]);
});

test('a formatted quantity reads back', () => {
  holds(fc.double({ min: 0, max: 1e9, noNaN: true }), fc.constantFrom(...LOCALES), (quantity, locale) => {
    assert.deepEqual(readQuantity(formatQuantity(quantity, locale), locale), { quantity });
  });
  for (const locale of LOCALES)
    assert.equal(readQuantity(formatQuantity(1.125, locale), locale).quantity, 1.125);
});

test('stepping is exact and stays within the limits', () => {
  assert.equal([-0.1, -0.1, -0.1].reduce(stepQuantity, 0.3), 0);
  assert.equal(stepQuantity(1.1, -1), 0.1);
  assert.equal(stepQuantity(0.5, -1), 0);
  assert.equal(stepQuantity(1e9, 1), 1e9);
});

test('a step suits the amount', () => {
  const amounts = [
    [6, 'pcs'],
    [0.3, 'kg'],
    [500, 'g'],
    [330, 'mL'],
  ];
  assert.deepEqual(
    amounts.map(([quantity, unit]) => stepOf({ quantity, unit })),
    [1, 0.1, 10, 10],
  );
});
