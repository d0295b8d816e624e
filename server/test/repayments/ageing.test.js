import { addDays, addMilliseconds, DAY_MS } from '@dawnstall/domain/dates';
import { beforeEach, expect, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { getToday } from '../support/finance.js';
import { createRepayment, postOpeningBalance } from '../support/repayments.js';
import { describeRefusal, listAllItems } from '../support/requests.js';
import { createCounterparty, createSale } from '../support/trades.js';

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

/** Creates a customer with an unpaid sale of 10.00 for each age in `dayCounts`. */
async function createAgedDebtor(dayCounts, overrides) {
  const counterparty = await createCounterparty(business, overrides);
  for (const dayCount of dayCounts) {
    await createSale(business, {
      counterparty,
      unitPriceCents: 1000,
      occurredAt: addMilliseconds(
        business.app.clock.getInstant(),
        -dayCount * DAY_MS,
      ),
    });
  }
  return counterparty;
}

function listAgeing(side = 'receivable') {
  return listAllItems(business, '/ageing', { side, limit: 1 });
}

test('splits a balance into ageing buckets', async () => {
  await createAgedDebtor([0, 7, 8, 30, 31, 60, 61]);

  expect(await listAgeing()).toMatchObject([
    { bucketCents: [2000, 2000, 2000, 1000] },
  ]);
});

test.each([
  [7, [7], { overdueCents: 0, overdueDays: 0 }],
  [7, [7, 8, 10], { overdueCents: 2000, overdueDays: 3 }],
  [0, [0, 1], { overdueCents: 1000, overdueDays: 1 }],
  [null, [30, 31], { overdueCents: 1000, overdueDays: 1 }],
])(
  'with terms of %s days, sales aged %j are %j',
  async (paymentTermDays, dayCounts, expectedAgeing) => {
    await createAgedDebtor(dayCounts, { paymentTermDays });

    expect(await listAgeing()).toMatchObject([expectedAgeing]);
  },
);

test('offsets the oldest debt with a prepayment', async () => {
  const counterparty = await createAgedDebtor([1, 40]);

  await createRepayment(business, counterparty, {
    amountCents: 1200,
    itemIds: [],
  });

  expect(await listAgeing()).toMatchObject([
    { bucketCents: [800, 0, 0, 0], overdueCents: 0 },
  ]);
});

test("ages a supplier's opening balance from its date", async () => {
  await postOpeningBalance(business, await createCounterparty(business), {
    side: 'payable',
    amountCents: 500,
    businessDate: addDays(getToday(business), -45),
  });

  expect(await listAgeing('payable')).toMatchObject([
    { bucketCents: [0, 0, 500, 0], overdueDays: 15 },
  ]);
});

test('lists each debtor once across pages', async () => {
  await createAgedDebtor([1]);
  await createAgedDebtor([2]);
  await createAgedDebtor([]);

  expect(await listAgeing()).toHaveLength(2);
});

test.each([{ creditLimitCents: 1 }, { paymentTermDays: 90 }])(
  'refuses a clerk who sets %j',
  async changes => {
    const clerk = await createTestMember(business, 'clerk');
    const { id } = await createCounterparty(clerk);

    expect(
      describeRefusal(await clerk.patch(`/counterparties/${id}`, changes)),
    ).toBe('403 not_permitted');
  },
);
