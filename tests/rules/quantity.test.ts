import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countedOn, formatQuantity, mineralTotals, parseQuantity } from '../../src/rules/log/quantity';
import { SEEDED } from './support';

const thousandths = fc.integer({ min: 1, max: 999_999_999_000 });

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1 250,5', 1250.5],
  ['1\u202f250,5', 1250.5],
  ['1’250.5', 1250.5],
  ['1 250', 1250],
  ['1,250,000', 1_250_000],
  ['1.250.000', 1_250_000],
  ['12,50,000', 1_250_000],
  ['1250,500', 1250.5],
  ['0,250', 0.25],
  ['.5', 0.5],
  ['5.', 5],
  ['007', 7],
  ['+3', 3],
  ['1.5000', 1.5],
  [' 96 ', 96],
  ['１２．５', 12.5],
  ['١٢٫٥', 12.5],
])('%j is %f on any phone', (typed, value) => {
  expect([parseQuantity(typed, '.'), parseQuantity(typed, ',')]).toEqual([{ value }, { value }]);
});

test("a lone mark that could be grouping is a decimal only if it is the phone's own", () => {
  expect(parseQuantity('1.250', '.')).toEqual({ value: 1.25 });
  expect(parseQuantity('1,250', ',')).toEqual({ value: 1.25 });
  expect(parseQuantity('1,250', '.').error).toMatch(/1250 or 1\.25\b/);
  expect(parseQuantity('1.250', ',').error).toMatch(/1250 or 1,25\b/);
});

test.each([
  ['', /Enter a quantity/],
  ['0', /above 0/],
  ['0,000', /above 0/],
  ['-5', /above 0/],
  ['−5', /above 0/],
  ['1.2345', /3 decimals/],
  ['1000000000', /below a billion/],
  ['1e3', /as a number/],
  ['0x10', /as a number/],
  ['Infinity', /as a number/],
  ['12 kg', /as a number/],
  ['1 1/2', /as a number/],
  ['1.2.3', /as a number/],
  ['12 5', /as a number/],
  ['.', /as a number/],
])('%j is refused', (typed, message) => expect(parseQuantity(typed, '.').error).toMatch(message));

test('a quantity reads back as itself', () => {
  fc.assert(
    fc.property(thousandths, fc.constantFrom('.', ','), (count, mark) => {
      expect(parseQuantity(formatQuantity(count / 1000, mark), mark)).toEqual({ value: count / 1000 });
    }),
    SEEDED,
  );
});

test('a number written as any of these countries writes it is never misread', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'en-ZA', 'es-CL', 'ru-RU', 'ar-EG');
  fc.assert(
    fc.property(thousandths, locales, (count, locale) => {
      const mark = (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
      const { value, error } = parseQuantity((count / 1000).toLocaleString(locale), mark);
      if (error) expect(error).toContain('could mean');
      else expect(value).toBe(count / 1000);
    }),
    SEEDED,
  );
});

test('totals are per mineral and unit, whatever the spelling', () => {
  expect(
    mineralTotals([
      { mineral: 'Gold ore', unit: 't', quantity: 0.1 },
      { mineral: 'Gold ore', unit: 'kg', quantity: 5 },
      { mineral: ' GOLD  ORE', unit: 't', quantity: 0.2 },
    ]),
  ).toEqual([
    { mineral: 'Gold ore', unit: 't', quantity: 0.3 },
    { mineral: 'Gold ore', unit: 'kg', quantity: 5 },
  ]);
});

test('totals are exact', () => {
  fc.assert(
    fc.property(fc.array(thousandths, { minLength: 1, maxLength: 200 }), (counts) => {
      const [total] = mineralTotals(counts.map((count) => ({ mineral: 'Coal', unit: 't', quantity: count / 1000 })));
      expect(total.quantity).toBe(counts.reduce((sum, count) => sum + count) / 1000);
    }),
    SEEDED,
  );
});

test.each([
  ['', 1, '1'],
  ['0', 1, '1'],
  ['١٢', 1, '13'],
  ['1,1', -1, '0,1'],
  ['1', -1, ''],
  ['', -1, undefined],
  ['0,5', -1, undefined],
  ['a few', 1, undefined],
  ['999999999', 1, undefined],
])('a tally of "%s" moved by %i is %j', (typed, step, counted) => {
  expect(countedOn(typed, step, ',')).toBe(counted);
});
