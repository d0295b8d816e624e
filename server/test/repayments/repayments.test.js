import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { pool } from '../support/app.js';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { getBalancesByName } from '../support/finance.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { postCounterpartyPayment } from '../support/linked-trades.js';
import { createPurchase } from '../support/purchases.js';
import {
  createDebtor,
  createRepayment,
  getOpenItems,
  listDueCents,
  postOpeningBalance,
  postRepayment,
  postReversal,
} from '../support/repayments.js';
import { describeRefusal, listAllItems } from '../support/requests.js';
import {
  createCounterparty,
  createSale,
  getBalanceCents,
  getOrder,
} from '../support/trades.js';

let business;
let debtor;

beforeEach(async () => {
  business = await createTestBusiness();
  debtor = await createDebtor(business);
});

afterEach(() => assertLedgerInvariants(business));

describe('a repayment', () => {
  test('settles the opening balance, then the oldest orders', async () => {
    await createRepayment(business, debtor, { amountCents: 150000 });

    expect(await listDueCents(business, debtor)).toEqual([56050, 104500]);
  });

  test('settles only the picked items and keeps the rest as a prepayment', async () => {
    await createRepayment(business, debtor, {
      amountCents: 110000,
      itemIds: [debtor.orders[1].id],
    });

    expect(await getOpenItems(business, debtor)).toMatchObject({
      items: [{ dueCents: 120000 }, { dueCents: 86050 }],
      prepaymentCents: 5500,
    });
  });

  test("refuses another counterparty's order", async () => {
    const { id } = await createSale(business);

    const response = await postRepayment(business, debtor, {
      amountCents: 100,
      itemIds: [id],
    });

    expect(describeRefusal(response)).toBe('409 open_items_changed');
  });

  test('spreads several prepayments over the open items', async () => {
    await createRepayment(business, debtor, {
      amountCents: 100000,
      itemIds: [],
    });
    await createRepayment(business, debtor, {
      amountCents: 110000,
      itemIds: [],
    });

    await createRepayment(business, debtor, { prepaymentCents: 210000 });

    expect(await getOpenItems(business, debtor)).toMatchObject({
      items: [{ dueCents: 100550 }],
      prepaymentCents: 0,
    });
  });

  test('refuses more prepayment than there is', async () => {
    const response = await postRepayment(business, debtor, {
      prepaymentCents: 1,
    });

    expect(describeRefusal(response)).toBe('409 prepayment_exceeded');
  });

  test('refuses a request without any amount', async () => {
    expect((await postRepayment(business, debtor)).status).toBe(400);
  });

  test('moves the account once when it is sent twice', async () => {
    const input = { id: randomUUID(), amountCents: 300000 };

    await Promise.all([
      createRepayment(business, debtor, input),
      createRepayment(business, debtor, input),
    ]);

    expect(await getBalancesByName(business)).toEqual({
      'Cash drawer': 300000,
    });
  });

  test('pays a supplier without touching the receivable side', async () => {
    await postOpeningBalance(business, debtor, {
      side: 'payable',
      amountCents: 5000,
    });
    await createPurchase(business, {
      counterparty: debtor,
      unitPriceCents: 3000,
    });

    const { body } = await postRepayment(business, debtor, {
      side: 'payable',
      amountCents: 6000,
    });

    expect(body.counterparty).toMatchObject({
      receivableCents: 310550,
      payableCents: 2000,
    });
    expect(await listDueCents(business, debtor, 'payable')).toEqual([2000]);
  });

  test("keeps an altered order's share as a prepayment", async () => {
    const [{ id }] = debtor.orders;
    await pool.query(
      'UPDATE trade_orders SET discount_cents = 1 WHERE id = $1',
      [id],
    );

    await createRepayment(business, debtor, { amountCents: 130000 });

    expect((await getOpenItems(business, debtor)).prepaymentCents).toBe(10000);
  });

  test('reopens its items when it is reversed', async () => {
    const payment = await createRepayment(business, debtor, {
      amountCents: 400000,
    });

    await postReversal(business, payment);

    expect(await listDueCents(business, debtor)).toEqual([
      120000, 86050, 104500,
    ]);
  });

  test('lists its allocations in its detail', async () => {
    const { id } = await createRepayment(business, debtor, {
      amountCents: 150000,
    });

    expect((await business.get(`/payments/${id}`)).body).toMatchObject({
      openingCents: 120000,
      allocations: [
        { orderNumber: debtor.orders[0].number, amountCents: 30000 },
      ],
      member: { permission: 'owner' },
    });
  });
});

describe('a waiver', () => {
  test("credits an order's remainder", async () => {
    await createRepayment(business, debtor, {
      amountCents: 310000,
      waiverCents: 550,
    });

    expect(await getOrder(business, debtor.orders[1].id)).toMatchObject({
      status: 'paid',
      creditedCents: 550,
    });
    expect(await getBalanceCents(business, debtor.id)).toBe(0);
  });

  test("credits the opening balance's remainder", async () => {
    const counterparty = await createCounterparty(business);
    await postOpeningBalance(business, counterparty, { amountCents: 10300 });

    await createRepayment(business, counterparty, {
      amountCents: 10000,
      waiverCents: 300,
    });

    expect(await listDueCents(business, counterparty)).toEqual([]);
    expect(await getBalanceCents(business, counterparty.id)).toBe(0);
  });

  test.each([
    [
      'above 100.00',
      { amountCents: 300000, waiverCents: 10550 },
      '409 waiver_not_allowed',
    ],
    [
      'that differs from the remainder',
      { amountCents: 310000, waiverCents: 500 },
      '409 open_items_changed',
    ],
  ])(
    '%s is refused with its payment',
    async (_description, input, expectedRefusal) => {
      expect(
        describeRefusal(await postRepayment(business, debtor, input)),
      ).toBe(expectedRefusal);
      expect(await getBalanceCents(business, debtor.id)).toBe(310550);
    },
  );

  test('is refused for a clerk', async () => {
    const clerk = await createTestMember(business, 'clerk');

    const response = await postRepayment(clerk, debtor, {
      amountCents: 310000,
      waiverCents: 550,
    });

    expect(describeRefusal(response)).toBe('403 not_permitted');
  });
});

describe('an opening balance', () => {
  test('is not a sale', async () => {
    const { body } = await business.get('/reports/summary');

    expect(body.days.at(-1).saleCents).toBe(190550);
  });

  test('is paid first by a payment without allocations', async () => {
    await postCounterpartyPayment(business, debtor.id, { amountCents: 20000 });

    expect(await listDueCents(business, debtor)).toEqual([
      100000, 86050, 104500,
    ]);
  });

  test('posts the difference when its amount changes', async () => {
    await postOpeningBalance(business, debtor, { amountCents: 100000 });

    const [entry] = await listAllItems(
      business,
      `/counterparties/${debtor.id}/entries`,
    );
    expect(entry).toMatchObject({
      kind: 'opening_balance',
      amountCents: -20000,
    });
  });

  test('moves to its new date', async () => {
    await postOpeningBalance(business, debtor, {
      amountCents: 120000,
      businessDate: '2026-12-01',
    });

    const entries = await listAllItems(
      business,
      `/counterparties/${debtor.id}/entries`,
    );
    expect(entries.at(-1)).toMatchObject({
      businessDate: '2026-12-01',
      amountCents: 120000,
    });
    expect(await getBalanceCents(business, debtor.id)).toBe(310550);
  });

  test('cannot go below what is paid on it', async () => {
    await createRepayment(business, debtor, { amountCents: 50000 });

    const response = await postOpeningBalance(business, debtor, {
      amountCents: 49999,
    });

    expect(describeRefusal(response)).toBe('409 opening_balance_settled');
  });

  test('is refused for the walk-in customer', async () => {
    const counterparties = await listAllItems(business, '/counterparties');
    const walkIn = counterparties.find(({ isWalkIn }) => isWalkIn);

    const response = await postOpeningBalance(business, walkIn, {
      amountCents: 100,
    });

    expect(describeRefusal(response)).toBe('409 walk_in_fixed');
  });
});
