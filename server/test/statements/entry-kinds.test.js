import { expect, test } from 'vitest';
import {
  createCredit,
  createReplacement,
  postCrateReturn,
} from '../support/corrections.js';
import {
  createRepayment,
  postOpeningBalance,
  postRefund,
  postReversal,
} from '../support/repayments.js';
import { readSuccessBody } from '../support/requests.js';
import {
  buildDeposit,
  cancelOrder,
  createCrateType,
} from '../support/trades.js';
import {
  createCustomerAccount,
  createDatedSale,
  getStatement,
} from './fixtures.js';

/** Sells goods for 100.00 and lends 5 crates at 20.00, on 6 January. */
async function createCrateAccount(saleOptions) {
  const account = await createCustomerAccount();
  const crateType = await createCrateType(account.business);
  const sale = await createDatedSale(account, {
    date: '2027-01-06',
    deposits: [buildDeposit(crateType, 5)],
    ...saleOptions,
  });
  return { ...account, crateType, sale };
}

/** Credits 2 kg of the goods and 3 crates. */
function createMixedCreditNote({ business, sale, crateType }) {
  return createCredit(
    business,
    sale,
    { kind: 'return_as_waste', qty: '2' },
    { crateReturns: [{ crateTypeId: crateType.id, count: 3 }] },
  );
}

test("itemises an order's goods, discount and deposits", async () => {
  const { items } = await getStatement(
    await createCrateAccount({ discountCents: 500 }),
  );

  expect(items).toMatchObject([
    {
      amountCents: 19500,
      lines: [
        {
          productName: 'Tomato',
          qty: '10.000',
          unitPriceCents: 1000,
          lineCents: 10000,
        },
      ],
      discountCents: 500,
      crates: [{ name: 'Plastic crate', count: 5, depositCents: 10000 }],
    },
  ]);
});

test("itemises a credit note under its order's number", async () => {
  const account = await createCrateAccount();
  await createMixedCreditNote(account);

  const { items } = await getStatement(account);

  expect(items[1]).toMatchObject({
    kind: 'credit_note',
    orderNumber: 'S270106-001',
    creditLines: [{ productName: 'Tomato', qty: '2.000', amountCents: 2000 }],
    crates: [{ count: -3, depositCents: -6000 }],
  });
});

test("totals a credit note's goods and crates apart", async () => {
  const account = await createCrateAccount();
  await createMixedCreditNote(account);

  const { summary } = await getStatement(account);

  expect(summary.totals).toEqual([
    { category: 'orders', amountCents: 20000 },
    { category: 'credits', amountCents: -2000 },
    { category: 'crate_returns', amountCents: -6000 },
  ]);
});

test('lists a crate return', async () => {
  const account = await createCrateAccount();
  await postCrateReturn(account.business, account.sale, 2);

  const { items } = await getStatement(account);

  expect(items[1]).toMatchObject({ kind: 'crate_return', amountCents: -4000 });
});

test.each([
  ['2027-01-05', []],
  ['2027-01-08', [{ count: 5, depositCents: 10000 }]],
  ['2027-01-09', [{ count: 3, depositCents: 6000 }]],
])('counts the crates that were out on %s', async (endDate, expectedCrates) => {
  const account = await createCrateAccount();
  await postCrateReturn(account.business, account.sale, 2);

  const { summary } = await getStatement(account, { endDate });

  expect(summary.crates).toMatchObject(expectedCrates);
});

test.each([
  ['2027-01-08', [{ count: 5, depositCents: 10000 }]],
  ['2027-01-09', [{ count: 7, depositCents: 13500 }]],
])(
  'values the crates out on %s without a waived deposit',
  async (endDate, expectedCrates) => {
    const account = await createCrateAccount();
    const sale = await createDatedSale(account, {
      qty: '1',
      deposits: [buildDeposit(account.crateType, 2)],
    });
    await createRepayment(account.business, account.counterparty, {
      itemIds: [sale.id],
      amountCents: 3500,
      waiverCents: 1500,
    });

    const { summary } = await getStatement(account, { endDate });

    expect(summary.crates).toMatchObject(expectedCrates);
  },
);

test('keeps a past period unchanged when its order is cancelled later', async () => {
  const account = await createCrateAccount();
  const expectedStatement = await getStatement(account, {
    endDate: '2027-01-08',
  });

  await readSuccessBody(cancelOrder(account.business, account.sale));

  expect(await getStatement(account, { endDate: '2027-01-08' })).toEqual(
    expectedStatement,
  );
});

test('marks both entries of a correction', async () => {
  const account = await createCustomerAccount();
  await createReplacement(account.business, await createDatedSale(account), {
    line: { qty: '9' },
  });

  const { items } = await getStatement(account);

  expect(items).toMatchObject([
    { kind: 'order', isCorrection: false },
    { kind: 'order_cancellation', isCorrection: true },
    { kind: 'order', isCorrection: true, balanceCents: 9000 },
  ]);
});

test('keeps an opening balance out of the orders', async () => {
  const account = await createCustomerAccount();
  await postOpeningBalance(account.business, account.counterparty, {
    amountCents: 120000,
  });

  const { summary } = await getStatement(account);

  expect(summary.totals).toEqual([
    { category: 'opening_balances', amountCents: 120000 },
  ]);
});

test('lists a waived remainder', async () => {
  const account = await createCustomerAccount();
  await createDatedSale(account);
  await createRepayment(account.business, account.counterparty, {
    amountCents: 9950,
    waiverCents: 50,
  });

  const { items } = await getStatement(account);

  expect(items.at(-1)).toMatchObject({
    kind: 'waiver',
    amountCents: -50,
    balanceCents: 0,
  });
});

test('totals a refund apart from the payments', async () => {
  const account = await createCustomerAccount();
  await createRepayment(account.business, account.counterparty, {
    amountCents: 5000,
  });
  await postRefund(account.business, account.counterparty, {
    amountCents: 2000,
  });

  const { summary } = await getStatement(account);

  expect(summary.totals).toEqual([
    { category: 'payments', amountCents: -5000 },
    { category: 'refunds', amountCents: 2000 },
  ]);
});

test('lists a reversal beside its payment', async () => {
  const account = await createCustomerAccount();
  const payment = await createRepayment(
    account.business,
    account.counterparty,
    { amountCents: 5000 },
  );
  await postReversal(account.business, payment);

  const { items } = await getStatement(account);

  expect(items).toMatchObject([
    { kind: 'payment', balanceCents: -5000 },
    { kind: 'payment_reversal', balanceCents: 0 },
  ]);
});
