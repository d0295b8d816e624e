import {
  calculateLineCents,
  calculateOrderTotals,
  deriveOrderReference,
  deriveOrderStatus,
} from '@dawnstall/domain/orders';
import { expect, test } from 'vitest';

const INSTANT = '2027-01-08T20:00:00.000Z';
const SMALL_LINES = Array(3).fill({
  qty: '0.335',
  unit: 'kg',
  unitPriceCents: 100,
});

test.each([
  ['4.35', 'kg', 450, 1958],
  ['16.9', 'jin', 235, 3972],
  ['2.25', 'kg', 6422, 14450],
  ['1.005', 'kg', 100, 101],
  ['0.004', 'kg', 100, 0],
])(
  'rounds %s %s at %i cents half up to %i',
  (qty, unit, unitPriceCents, expectedCents) => {
    expect(calculateLineCents({ qty, unit, unitPriceCents })).toBe(
      expectedCents,
    );
  },
);

test('rounds each line before summing', () => {
  expect(calculateOrderTotals({ lines: SMALL_LINES }).subtotalCents).toBe(102);
});

test('spreads the discount over the lines', () => {
  const { lines } = calculateOrderTotals({
    lines: SMALL_LINES,
    discountCents: 2,
  });

  expect(lines.map(line => line.discountCents)).toEqual([1, 1, 0]);
});

test.each([
  ['issued', {}],
  ['confirmed', { confirmedAt: INSTANT }],
  ['partially_paid', { confirmedAt: INSTANT, paidCents: 1 }],
  ['paid', { confirmedAt: INSTANT, paidCents: 100 }],
  ['paid', { totalCents: 0 }],
  ['cancelled', { cancelledAt: INSTANT, totalCents: 0 }],
])('derives the status %s from %j', (expectedStatus, overrides) => {
  expect(
    deriveOrderStatus({ totalCents: 100, paidCents: 0, ...overrides }),
  ).toBe(expectedStatus);
});

test('derives the reference from the last four bytes of the id', () => {
  expect(deriveOrderReference('7b0c7a52-3f0e-4c1d-9a55-1234000a1fff')).toBe(
    '0AZZ',
  );
});
