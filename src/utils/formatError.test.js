import { applyLanguage } from '../i18n';
import { formatError } from './formatError';

beforeEach(() => applyLanguage('en'));

test('formats a detail in cents as an amount', () => {
  expect(
    formatError({ code: 'payment_exceeds_due', details: { dueCents: 14450 } }),
  ).toBe('The payment is more than the ¥144.50 due.');
});

test.each([
  [1, '1 second'],
  [90, '90 seconds'],
  [91, '2 minutes'],
  [5401, '2 hours'],
])('formats retryAfterSeconds %i as %s', (retryAfterSeconds, expectedText) => {
  expect(
    formatError({ code: 'rate_limited', details: { retryAfterSeconds } }),
  ).toBe(`Too many requests. Try again in ${expectedText}.`);
});

test('selects the message for the recordType', () => {
  expect(
    formatError({ code: 'not_found', details: { recordType: 'product' } }),
  ).toMatch(/^One of the products was deleted/);
});

test('hides the technical message of an error without a code', () => {
  expect(formatError(new TypeError('order is undefined'))).toMatch(
    /^Something went wrong/,
  );
});
