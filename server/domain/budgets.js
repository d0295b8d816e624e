import { MAX_BASIS_POINTS } from './limits.js';
import { calculateLossRate } from './losses.js';

export function isBudgetExceeded({ budgetCents, spentCents }) {
  return budgetCents !== null && spentCents > budgetCents;
}

export function isLossThresholdExceeded({ thresholdBasisPoints, ...totals }) {
  return (
    thresholdBasisPoints !== null &&
    (calculateLossRate(totals) ?? 0) > thresholdBasisPoints / MAX_BASIS_POINTS
  );
}
