import { calculateLossRate } from './losses.js';

/** A rate of 100%. */
export const MAX_BASIS_POINTS = 10_000;

export function isBudgetExceeded({ budgetCents, spentCents }) {
  return budgetCents !== null && spentCents > budgetCents;
}

export function isLossThresholdExceeded({ thresholdBasisPoints, ...totals }) {
  return (
    thresholdBasisPoints !== null &&
    (calculateLossRate(totals) ?? 0) > thresholdBasisPoints / MAX_BASIS_POINTS
  );
}
