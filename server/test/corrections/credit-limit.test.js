import { expect } from 'vitest';
import { createTestMember } from '../support/businesses.js';
import { postReplacement } from '../support/corrections.js';
import {
  listNotificationTypes,
  postCounterpartyPayment,
} from '../support/linked-trades.js';
import { createCounterparty, createSale, postSale } from '../support/trades.js';
import { buildCashPayments, test as baseTest } from './fixtures.js';

const test = baseTest.extend({
  counterparty: async ({ business }, use) =>
    use(await createCounterparty(business, { creditLimitCents: 10000 })),
});
const OVER_LIMIT_SALE = {
  qty: '20',
  unitPriceCents: 1000,
  allowOverCreditLimit: true,
};

test('refuses a sale that is one cent beyond the limit', async ({
  business,
  counterparty,
  issueOrder,
}) => {
  await issueOrder();

  expect(
    await postSale(business, { counterparty, unitPriceCents: 1 }),
  ).toMatchObject({
    status: 409,
    body: {
      code: 'credit_limit_exceeded',
      details: { creditLimitCents: 10000, receivableCents: 10000 },
    },
  });
});

test("notifies the owner of a clerk's sale beyond the limit", async ({
  business,
  counterparty,
}) => {
  const clerk = await createTestMember(business, 'clerk');

  await createSale(clerk, { counterparty, ...OVER_LIMIT_SALE });

  expect(await listNotificationTypes(business)).toContain(
    'credit_limit_exceeded',
  );
});

test('accepts a paid sale to a customer who is beyond the limit', async ({
  issueOrder,
}) => {
  await issueOrder(OVER_LIMIT_SALE);

  expect(
    (await issueOrder({ payments: buildCashPayments(10000) })).status,
  ).toBe('paid');
});

test.for([
  ['19', 201],
  ['21', 409],
])(
  'answers a correction from 20 to %s kg beyond the limit with %i',
  async ([qty, expectedStatus], { business, issueOrder }) => {
    const order = await issueOrder(OVER_LIMIT_SALE);

    expect(
      (await postReplacement(business, order, { line: { qty } })).status,
    ).toBe(expectedStatus);
  },
);

test.for([
  { prepaidCents: 3000, prepaymentCents: 5000, expectedCents: 3000 },
  { prepaidCents: 9000, prepaymentCents: 5000, expectedCents: 5000 },
  { prepaidCents: 20000, prepaymentCents: 20000, expectedCents: 10000 },
])(
  'pays $expectedCents of a requested $prepaymentCents from a prepayment of $prepaidCents',
  async (
    { prepaidCents, prepaymentCents, expectedCents },
    { business, counterparty, issueOrder },
  ) => {
    await postCounterpartyPayment(business, counterparty.id, {
      amountCents: prepaidCents,
    });

    expect((await issueOrder({ prepaymentCents })).paidCents).toBe(
      expectedCents,
    );
  },
);
