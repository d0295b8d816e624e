import { expect, test } from 'vitest';
import { listAllItems } from '../support/requests.js';
import { postPayment } from '../support/trades.js';
import {
  createCustomerAccount,
  createDatedSale,
  getStatement,
  requestStatement,
} from './fixtures.js';

test('brings forward the balance from before the period', async () => {
  const account = await createCustomerAccount();
  await createDatedSale(account, { date: '2027-01-04', qty: '3' });
  await createDatedSale(account, { date: '2027-01-05' });

  const { summary } = await getStatement(account);

  expect(summary).toMatchObject({
    broughtForwardCents: 3000,
    totals: [{ category: 'orders', amountCents: 10000 }],
    closingCents: 13000,
  });
});

test('omits entries after the period', async () => {
  const account = await createCustomerAccount();
  const sale = await createDatedSale(account, { date: '2027-01-08' });
  await postPayment(account.business, sale, { amountCents: 4000 });

  const statement = await getStatement(account, { endDate: '2027-01-08' });

  expect(statement).toMatchObject({
    summary: { closingCents: 10000, entryCount: 1 },
    items: [{ kind: 'order' }],
  });
});

test('keeps the balance through a period without entries', async () => {
  const account = await createCustomerAccount();
  await createDatedSale(account, { date: '2026-12-01' });

  expect(await getStatement(account)).toMatchObject({
    summary: { broughtForwardCents: 10000, totals: [], closingCents: 10000 },
    items: [],
  });
});

test('runs the balance in date order, whatever the order of entry', async () => {
  const account = await createCustomerAccount();
  await createDatedSale(account);
  await createDatedSale(account, { date: '2027-01-06', qty: '2' });

  const { items } = await getStatement(account);

  expect(items).toMatchObject([
    { businessDate: '2027-01-06', balanceCents: 2000 },
    { businessDate: '2027-01-09', balanceCents: 12000 },
  ]);
});

test('lists a sale before the payment made with it', async () => {
  const account = await createCustomerAccount();
  await createDatedSale(account, {
    payments: [{ amountCents: 4000, method: 'wechat' }],
  });

  const { items } = await getStatement(account);

  expect(items).toMatchObject([
    { kind: 'order', balanceCents: 10000 },
    { kind: 'payment', method: 'wechat', lines: [], balanceCents: 6000 },
  ]);
});

test("keeps a supplier's statement apart from sales to it", async () => {
  const account = await createCustomerAccount();
  await createDatedSale(account);
  await createDatedSale(account, { direction: 'purchase', qty: '7' });

  const statement = await getStatement(account, { side: 'payable' });

  expect(statement).toMatchObject({
    summary: { closingCents: 7000 },
    items: [{ orderNumber: 'P270109-001' }],
  });
});

test('subtotals each day', async () => {
  const account = await createCustomerAccount();
  const sale = await createDatedSale(account, { date: '2027-01-06' });
  await createDatedSale(account, { qty: '1' });
  await postPayment(account.business, sale, { amountCents: 4000 });

  const { summary } = await getStatement(account);

  expect(summary.subtotals).toEqual([
    {
      firstDate: '2027-01-06',
      chargeCents: 10000,
      deductionCents: 0,
      balanceCents: 10000,
    },
    {
      firstDate: '2027-01-09',
      chargeCents: 1000,
      deductionCents: 4000,
      balanceCents: 7000,
    },
  ]);
});

async function createTwoPageStatement() {
  const account = await createCustomerAccount();
  await createDatedSale(account);
  await createDatedSale(account);
  const { nextCursor } = await getStatement(account, { limit: 1 });
  return { account, cursor: nextCursor };
}

test('continues the running balance on the next page', async () => {
  const { account, cursor } = await createTwoPageStatement();

  expect(await getStatement(account, { cursor })).toMatchObject({
    items: [{ balanceCents: 20000 }],
    nextCursor: null,
  });
});

test('omits from later pages a sale posted after the first', async () => {
  const { account, cursor } = await createTwoPageStatement();
  await createDatedSale(account);

  const { items } = await getStatement(account, { cursor });

  expect(items).toHaveLength(1);
});

test.each([
  ['an endDate before startDate', { endDate: '2027-01-04' }],
  ['an unknown side', { side: 'both' }],
  ['a malformed cursor', { cursor: 'abc' }],
])('rejects %s', async (_description, params) => {
  const { status } = await requestStatement(
    await createCustomerAccount(),
    params,
  );

  expect(status).toBe(400);
});

test('refuses the walk-in counterparty', async () => {
  const { business } = await createCustomerAccount();
  const counterparties = await listAllItems(business, '/counterparties');
  const counterparty = counterparties.find(({ isWalkIn }) => isWalkIn);

  const { body } = await requestStatement({ business, counterparty });

  expect(body.code).toBe('walk_in_has_no_statement');
});
