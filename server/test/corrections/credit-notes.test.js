import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getCostAdjustmentCents } from '../purchases/fixtures.js';
import {
  createAllowance,
  createCredit,
  postCredit,
} from '../support/corrections.js';
import { createRepayment, postRefund } from '../support/repayments.js';
import { describeRefusal, listAllItems } from '../support/requests.js';
import {
  cancelOrder,
  createLot,
  createProduct,
  getBalanceCents,
  getOrder,
  getStock,
} from '../support/trades.js';
import { buildCashPayments, test } from './fixtures.js';

test('values a return at the price after discount', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ discountCents: 1000 });

  await createCredit(business, order, { qty: '4' });

  expect(await getOrder(business, order.id)).toMatchObject({
    creditedCents: 3600,
    dueCents: 5400,
    isAltered: false,
  });
  expect(await getBalanceCents(business, order.counterpartyId)).toBe(5400);
});

test('credits exactly the value of a line that is returned in parts', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ qty: '3', discountCents: 2900 });

  for (const qty of ['1', '1', '1']) {
    await createCredit(business, order, { qty });
  }

  expect(await getOrder(business, order.id)).toMatchObject({
    creditedCents: 100,
    status: 'paid',
  });
});

test.for([
  [
    { kind: 'return_to_stock', qty: '4' },
    { onHand: '94.000', valueCents: 9400 },
  ],
  [
    { kind: 'return_as_waste', qty: '4' },
    { onHand: '90.000', valueCents: 9000 },
  ],
  [
    { kind: 'allowance', amountCents: 500 },
    { onHand: '90.000', valueCents: 9000 },
  ],
])(
  'after %o on a sale, has stock %o',
  async ([credit, expected], { business, product, issueOrder }) => {
    await createCredit(business, await issueOrder(), credit);

    expect(await getStock(business, product.id)).toEqual(expected);
  },
);

test("converts a return to the product's unit", async ({
  business,
  product,
  issueOrder,
}) => {
  await createCredit(business, await issueOrder({ unit: 'jin' }), { qty: '4' });

  expect((await getStock(business, product.id)).onHand).toBe('97.000');
});

test("closes the sale's shortage, then restocks the lot drawn last", async ({
  business,
  product,
  issueOrder,
}) => {
  await createLot(business, product, { qty: '10', costCents: 3000 });
  const order = await issueOrder({ qty: '115', allowNegativeStock: true });

  await createCredit(business, order, { qty: '17' });

  expect(await getStock(business, product.id)).toEqual({
    onHand: '12.000',
    valueCents: 3200,
  });
});

test.for([
  [{ qty: '4.001' }, '409 credit_exceeds_qty'],
  [{ kind: 'allowance', amountCents: 4001 }, '409 credit_exceeds_value'],
  [{ lineId: randomUUID(), qty: '1' }, '409 line_not_in_order'],
])(
  'refuses a credit that the line cannot take: %#',
  async ([credit, expected], { business, issueOrder }) => {
    const order = await issueOrder();
    await createCredit(business, order, { kind: 'return_as_waste', qty: '6' });

    expect(describeRefusal(await postCredit(business, order, credit))).toBe(
      expected,
    );
  },
);

test('counts the credits within one note together', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder();
  const line = { lineId: order.lines[0].id, kind: 'return_to_stock', qty: '6' };

  const response = await postCredit(
    business,
    order,
    {},
    { lines: [line, line] },
  );

  expect(describeRefusal(response)).toBe('409 credit_exceeds_qty');
});

test('limits a return to the value that an allowance left', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder();
  await createAllowance(business, order, 1500);

  expect((await createCredit(business, order, { qty: '10' })).totalCents).toBe(
    8500,
  );
});

test('turns a credit beyond the amount due into a prepayment', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ payments: buildCashPayments(9000) });
  await createCredit(business, order, { qty: '4' });

  const nextOrder = await issueOrder({ prepaymentCents: 10000 });

  expect(nextOrder.paidCents).toBe(3000);
  expect(await getOrder(business, order.id)).toMatchObject({
    paidCents: 6000,
    dueCents: 0,
    isAltered: false,
  });
});

test('refunds the credit on a paid sale', async ({
  business,
  counterparty,
  issueOrder,
}) => {
  const order = await issueOrder({ payments: buildCashPayments(10000) });
  await createCredit(business, order, { qty: '4' });

  const { body } = await postRefund(business, counterparty, {
    amountCents: 4000,
  });

  expect(body.balanceCents).toBe(0);
  expect((await getOrder(business, order.id)).isAltered).toBe(false);
});

test('limits a return to the value that a waiver left', async ({
  business,
  counterparty,
  issueOrder,
}) => {
  const order = await issueOrder();
  await createRepayment(business, counterparty, {
    amountCents: 9950,
    waiverCents: 50,
  });

  expect((await createCredit(business, order, { qty: '10' })).totalCents).toBe(
    9950,
  );
});

test('posts a repeated credit note once', async ({ business, issueOrder }) => {
  const order = await issueOrder();
  const creditNote = await createCredit(business, order, { qty: '4' });

  const repeatedNote = await createCredit(
    business,
    order,
    { qty: '4' },
    { id: creditNote.id },
  );

  expect((await getOrder(business, order.id)).creditNotes).toEqual([
    repeatedNote,
  ]);
  expect(repeatedNote).toEqual(creditNote);
});

test('refuses to cancel an order that has a credit', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder();
  await createAllowance(business, order, 1);

  expect(describeRefusal(await cancelOrder(business, order))).toBe(
    '409 order_has_credits',
  );
});

test('refuses a credit on a cancelled order', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder();
  await cancelOrder(business, order);

  expect(describeRefusal(await postCredit(business, order, { qty: '1' }))).toBe(
    '409 order_cancelled',
  );
});

test.for(['return_to_stock', 'return_as_waste'])(
  "takes a purchase's %s from its own lot",
  async (kind, { business, product, issueOrder }) => {
    await createCredit(business, await issueOrder({ direction: 'purchase' }), {
      kind,
      qty: '4',
    });

    expect(await getStock(business, product.id)).toEqual({
      onHand: '106.000',
      valueCents: 16000,
    });
    expect(await getCostAdjustmentCents(business)).toBe(0);
  },
);

test("splits a supplier's allowance between the lot and a cost adjustment", async ({
  business,
  issueOrder,
}) => {
  const product = await createProduct(business);
  const purchase = await issueOrder({ direction: 'purchase', product });
  await issueOrder({ product, qty: '3' });

  await createAllowance(business, purchase, 1000);

  expect(await getStock(business, product.id)).toEqual({
    onHand: '7.000',
    valueCents: 6300,
  });
  expect(await getCostAdjustmentCents(business)).toBe(300);
});

test.for([
  ['sale', { kind: 'sale_return', qty: '4.000' }],
  ['purchase', { kind: 'purchase_return', qty: '-4.000' }],
])(
  "lists a return on a %s in the product's history",
  async ([direction, expected], { business, product, issueOrder }) => {
    const order = await issueOrder({ direction });
    await createCredit(business, order, { qty: '4' });

    const [movement] = await listAllItems(
      business,
      `/products/${product.id}/movements`,
    );

    expect(movement).toMatchObject({
      ...expected,
      recordType: 'order',
      recordId: order.id,
    });
  },
);
