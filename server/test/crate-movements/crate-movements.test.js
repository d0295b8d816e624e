import { expect } from 'vitest';
import { test } from '../corrections/fixtures.js';
import { createAllowance, postCrateReturn } from '../support/corrections.js';
import { listAllItems } from '../support/requests.js';
import { buildDeposit, cancelOrder } from '../support/trades.js';

test('lists deposits and returns together, newest first, across pages', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 5)] });
  await postCrateReturn(business, order, 2);
  await issueOrder({ deposits: [buildDeposit(crateType, 1, 0)] });

  const movements = await listAllItems(business, '/crate-movements', {
    limit: 1,
  });

  expect(movements).toMatchObject([
    { kind: 'deposit', count: 1, amountCents: 0 },
    { kind: 'return', count: 2, amountCents: 4000, orderId: order.id },
    { kind: 'deposit', count: 5, counterparty: { name: 'Golden Wok' } },
  ]);
});

test('omits the deposits of a cancelled order', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 5)] });

  await cancelOrder(business, order);

  expect(await listAllItems(business, '/crate-movements')).toEqual([]);
});

test('omits credits for goods', async ({ business, issueOrder }) => {
  await createAllowance(business, await issueOrder(), 100);

  expect(await listAllItems(business, '/crate-movements')).toEqual([]);
});
