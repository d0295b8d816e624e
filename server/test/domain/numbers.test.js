import { sumBy } from '@dawnstall/domain/decimal';
import { MAX_AMOUNT_CENTS, MAX_QTY_MILLI } from '@dawnstall/domain/limits';
import {
  distributeCents,
  parseTypedAmount,
  prorateCents,
  serializeAmount,
} from '@dawnstall/domain/money';
import {
  parseQty,
  parseTypedQty,
  serializeQty,
} from '@dawnstall/domain/quantity';
import { convertQty, convertUnitPrice } from '@dawnstall/domain/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['１２．５', 1250],
  ['12。5', 1250],
  ['4,50', 450],
  ['４，５０', 450],
  ['1,234.50', 123450],
  ['1,234,567', 123456700],
  [' 7 ', 700],
  ['.5', 50],
  ['5.', 500],
  ['1.500', 150],
  ['99999999.99', 9999999999],
])('reads the typed amount "%s" as %i cents', (typedText, expectedCents) => {
  expect(parseTypedAmount(typedText)).toBe(expectedCents);
});

test.each([
  ['1,234', 'number_ambiguous'],
  ['', 'number_invalid'],
  ['.', 'number_invalid'],
  ['-1', 'number_invalid'],
  ['1e3', 'number_invalid'],
  ['1.2.3', 'number_invalid'],
  ['1,23,4', 'number_invalid'],
  ['1²', 'number_invalid'],
  ['0.005', 'number_too_precise'],
  ['100000000', 'amount_too_large'],
  ['9'.repeat(400), 'amount_too_large'],
])('refuses typed amount %# with its error code', (typedText, code) => {
  expect(() => parseTypedAmount(typedText)).toThrow(
    expect.objectContaining({ code }),
  );
});

test.each([
  ['0.335', 'kg', 335],
  ['0,335', 'kg', 335],
  ['16.9', 'jin', 16900],
  ['9999999.999', 'box', 9999999999],
])(
  'reads the typed quantity %s %s as %i thousandths',
  (typedText, unit, expectedMilli) => {
    expect(parseTypedQty(typedText, unit)).toBe(expectedMilli);
  },
);

test.each([
  ['0.0001', 'kg', 'number_too_precise'],
  ['0.005', 'jin', 'number_too_precise'],
  ['10000000', 'kg', 'qty_too_large'],
])('refuses the typed quantity %s %s with %s', (typedText, unit, code) => {
  expect(() => parseTypedQty(typedText, unit)).toThrow(
    expect.objectContaining({ code }),
  );
});

test.each([
  [0, '0.00'],
  [-5, '-0.05'],
  [123450, '1234.50'],
])('serialises %i cents as %s', (amountCents, expectedText) => {
  expect(serializeAmount(amountCents)).toBe(expectedText);
});

test('parses every serialised quantity back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -MAX_QTY_MILLI, max: MAX_QTY_MILLI }),
      qtyMilli => {
        expect(parseQty(serializeQty(qtyMilli))).toBe(qtyMilli);
      },
    ),
    { seed: 1 },
  );
});

test('prorates exactly when the product exceeds 2 ** 53', () => {
  expect(prorateCents(9999999998, 5000000000, 9999999999)).toBe(4999999999);
});

test.each([
  [100, [1, 1, 1], [34, 33, 33]],
  [10, [10, 20, 40], [1, 3, 6]],
  [1, [0, 5], [0, 1]],
  [0, [0, 0], [0, 0]],
])(
  'distributes %i cents over %j by largest remainder',
  (amountCents, weights, expectedShares) => {
    expect(distributeCents(amountCents, weights)).toEqual(expectedShares);
  },
);

test('distributes every cent of any amount', () => {
  const cents = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
  fc.assert(
    fc.property(
      cents,
      fc.array(cents, { minLength: 1 }),
      (amountCents, weights) => {
        expect(
          sumBy(distributeCents(amountCents, weights), share => share),
        ).toBe(amountCents);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [10000, 'jin', 'kg', 5000],
  [10, 'jin', 'kg', 5],
  [335, 'kg', 'jin', 670],
  [3000, 'box', 'box', 3000],
])(
  'converts %i thousandths of %s to %s',
  (qtyMilli, fromUnit, toUnit, expectedMilli) => {
    expect(convertQty(qtyMilli, fromUnit, toUnit)).toBe(expectedMilli);
  },
);

test('refuses to convert a box to kg', () => {
  expect(() => convertQty(1000, 'box', 'kg')).toThrow(
    'unit (box) does not convert to kg',
  );
});

test('rounds a price per jin half up', () => {
  expect(convertUnitPrice(451, 'kg', 'jin')).toBe(226);
});
