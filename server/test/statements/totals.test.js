import { addDays } from '@dawnstall/domain/dates';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  calculateCategoryTotals,
  calculateSubtotals,
} from '../../src/modules/statements/totals.js';

function buildDailyOrders(dayCount) {
  return range(dayCount).map(index => ({
    businessDate: addDays('2020-01-01', index),
    kind: 'order',
    amountCents: 100,
  }));
}

test('counts an unknown entry kind as an adjustment', () => {
  expect(
    calculateCategoryTotals([{ kind: 'rebate', amountCents: -500 }]),
  ).toEqual([{ category: 'adjustments', amountCents: -500 }]);
});

test.each([
  [62, 'day', 62],
  [63, 'month', 3],
  [2000, 'year', 6],
])(
  'subtotals %i trading days by %s',
  (dayCount, expectedUnit, expectedCount) => {
    expect(calculateSubtotals(buildDailyOrders(dayCount), 0)).toMatchObject({
      subtotalUnit: expectedUnit,
      subtotals: { length: expectedCount },
    });
  },
);

test('carries the balance from month to month', () => {
  const { subtotals } = calculateSubtotals(buildDailyOrders(63), 500);

  expect(subtotals.map(subtotal => subtotal.balanceCents)).toEqual([
    3600, 6500, 6800,
  ]);
});
