// Factories that need only an HTTP client, so the app's tests use them too.
import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '@dawnstall/domain/dates';
import { readSuccessBody } from './requests.js';
import { createSale } from './trades.js';

export function postDayClose(business, overrides) {
  return business.post('/day-closes', {
    id: randomUUID(),
    countedCents: 0,
    ...overrides,
  });
}

export function createDayClose(business, overrides) {
  return readSuccessBody(postDayClose(business, overrides));
}

export function getDayClose(business, { id }) {
  return readSuccessBody(business.get(`/day-closes/${id}`));
}

export async function getExpectedCents(business) {
  return (await readSuccessBody(business.get('/day-closes/preview')))
    .expectedCents;
}

export async function listTakings(business, query = {}) {
  return (
    await readSuccessBody(
      business.get(`/takings?${new URLSearchParams(query)}`),
    )
  ).items;
}

export function createPaidSale(
  business,
  amountCents,
  { method = 'cash', ...overrides } = {},
) {
  return createSale(business, {
    unitPriceCents: amountCents,
    payments: [{ amountCents, method }],
    ...overrides,
  });
}

/** Moves the test app's clock forward. Returns the instant that it showed before. */
export function advanceHours({ app: { clock } }, hourCount) {
  const instant = clock.getInstant();
  clock.setInstant(addMilliseconds(instant, hourCount * HOUR_MS));
  return instant;
}
