// Requests that need only an HTTP client, so the app's tests use them too.
import { getToday } from './finance.js';
import { readSuccessBody } from './requests.js';

/** The period is the current date unless `query` gives another. */
export function requestReport(business, report, query) {
  const today = getToday(business);
  const params = { startDate: today, endDate: today, ...query };
  return business.get(`/reports/${report}?${new URLSearchParams(params)}`);
}

export function getReport(business, report, query) {
  return readSuccessBody(requestReport(business, report, query));
}

/** Returns the `measure` of each of a report's `items` by key, without the zeros. */
export function mapRowsByKey({ items }, measure = 'amountCents') {
  return Object.fromEntries(
    items.filter(item => item[measure]).map(item => [item.key, item[measure]]),
  );
}

export function setExpenseBudget(business, category, budgetCents) {
  return readSuccessBody(
    business.patch('/budgets', { expense: { category, budgetCents } }),
  );
}

export function setLossThreshold(business, lossThresholdBasisPoints) {
  return readSuccessBody(
    business.patch('/budgets', { lossThresholdBasisPoints }),
  );
}
