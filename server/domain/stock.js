import { countDaysBetween } from './dates.js';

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
