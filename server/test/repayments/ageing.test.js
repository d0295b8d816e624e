import { addDays, addMilliseconds, DAY_MS } from '@dawnstall/domain/dates';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { getToday } from '../support/finance.js';
import { createRepayment, postOpeningBalance } from '../support/repayments.js';
import {
  describeRefusal,
  listAllItems,
  readSuccessBody,
} from '../support/requests.js';
import { createCounterparty, createSale } from '../support/trades.js';

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

function createAgedSale(counterparty, dayCount) {
  return createSale(business, {
    counterparty,
    unitPriceCents: 1000,
    occurredAt: addMilliseconds(
      business.app.clock.getInstant(),
      -dayCount * DAY_MS,
    ),
  });
}

/** Creates a customer with an unpaid sale of 10.00 for each age in `dayCounts`. */
async function createAgedDebtor(dayCounts, overrides) {
  const counterparty = await createCounterparty(business, overrides);
  for (const dayCount of dayCounts) {
    await createAgedSale(counterparty, dayCount);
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

test('lists only the debtors in counterpartyIds', async () => {
  const debtor = await createAgedDebtor([1]);
  const settledCustomer = await createAgedDebtor([]);
  await createAgedDebtor([2]);

  const { body } = await business.get(
    `/ageing?side=receivable&counterpartyIds=${debtor.id},${settledCustomer.id}`,
  );

  expect(body.items).toMatchObject([{ counterpartyId: debtor.id }]);
});

describe('the totals', () => {
  function getTotals(side = 'receivable') {
    return readSuccessBody(business.get(`/ageing/totals?side=${side}`));
  }

  test('are zero without a debt', async () => {
    expect(await getTotals()).toEqual({
      bucketCents: [0, 0, 0, 0],
      overdueCents: 0,
      overdueCount: 0,
    });
  });

  test("sum every debtor's buckets", async () => {
    await createAgedDebtor([0, 8, 31, 61]);
    await createAgedDebtor([7, 30, 60]);

    expect((await getTotals()).bucketCents).toEqual([2000, 2000, 2000, 1000]);
  });

  test("apply each debtor's own terms", async () => {
    await createAgedDebtor([30, 31]);
    await createAgedDebtor([7, 8, 10], { paymentTermDays: 7 });
    await createAgedDebtor([80], { paymentTermDays: 80 });

    expect(await getTotals()).toMatchObject({
      overdueCents: 3000,
      overdueCount: 2,
    });
  });

  test('count no more of a recent sale than the balance', async () => {
    await createRepayment(business, await createAgedDebtor([1, 40]), {
      amountCents: 1200,
      itemIds: [],
    });

    expect((await getTotals()).bucketCents).toEqual([800, 0, 0, 0]);
  });

  test("offset no other debtor's sales with a prepayment", async () => {
    await createAgedDebtor([40]);
    await createRepayment(business, await createAgedDebtor([1, 40]), {
      amountCents: 2500,
      itemIds: [],
    });

    expect((await getTotals()).bucketCents).toEqual([0, 0, 1000, 0]);
  });

  test('never count the walk-in customer as overdue', async () => {
    const [walkIn] = await listAllItems(business, '/counterparties');
    await createAgedSale(walkIn, 40);

    expect(await getTotals()).toEqual({
      bucketCents: [0, 0, 1000, 0],
      overdueCents: 0,
      overdueCount: 0,
    });
  });

  test("age a supplier's opening balance from its date", async () => {
    await postOpeningBalance(business, await createCounterparty(business), {
      side: 'payable',
      amountCents: 500,
      businessDate: addDays(getToday(business), -10),
    });

    expect((await getTotals('payable')).bucketCents).toEqual([0, 500, 0, 0]);
  });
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
