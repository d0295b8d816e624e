import { countDaysBetween } from './dates.js';
import { parseQty } from './quantity.js';

export const MAX_STOCK_COUNT_LINES = 500;

/** The age in days from which a lot should be sold first, by product category. */
const AGEING_DAYS_BY_CATEGORY = new Map([
  ['leafy_greens', 2],
  ['fruit', 7],
  ['roots', 14],
  ['aromatics', 14],
]);
const DEFAULT_AGEING_DAYS = 4;

export function isLotAgeing(category, lotDate, today) {
  return (
    countDaysBetween(lotDate, today) >=
    (AGEING_DAYS_BY_CATEGORY.get(category) ?? DEFAULT_AGEING_DAYS)
  );
}

/** Returns `oversold`, `ageing` or null. */
export function deriveStockFlag({ onHand, category, oldestLotDate }, today) {
  const onHandMilli = parseQty(onHand);
  if (onHandMilli < 0) {
    return 'oversold';
  }
  return onHandMilli > 0 && isLotAgeing(category, oldestLotDate, today)
    ? 'ageing'
    : null;
}

/** Returns a count line's gain, which is negative for shrinkage. */
export function calculateDifferenceMilli({ countedQty, expectedQty }) {
  return parseQty(countedQty) - parseQty(expectedQty);
}

export function isInStock({ onHand }) {
  return parseQty(onHand) > 0;
}
