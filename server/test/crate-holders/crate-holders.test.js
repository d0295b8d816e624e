import { expect } from 'vitest';
import { test } from '../corrections/fixtures.js';
import { createTestBusiness } from '../support/businesses.js';
import { collectChanges } from '../support/change-feeds.js';
import { postCrateReturn } from '../support/corrections.js';
import { createRepayment } from '../support/repayments.js';
import { listAllItems } from '../support/requests.js';
import {
  buildDeposit,
  cancelOrder,
  createCounterparty,
} from '../support/trades.js';

function collectHolderChanges(business, writeRecords) {
  return collectChanges(business, 'crate-holder', writeRecords);
}

test("lists a holder's balances of both directions", async ({
  business,
  counterparty,
  crateType,
  issueOrder,
}) => {
  await issueOrder({ deposits: [buildDeposit(crateType, 3, 1500)] });
  await issueOrder({ deposits: [buildDeposit(crateType, 5, 2500)] });
  await issueOrder({
    direction: 'purchase',
    deposits: [buildDeposit(crateType, 2, 1000)],
  });

  expect(await listAllItems(business, '/crate-holders')).toMatchObject([
    {
      id: counterparty.id,
      name: 'Golden Wok',
      balances: [
        { direction: 'purchase', count: 2, depositCents: 2000 },
        {
          direction: 'sale',
          count: 8,
          depositCents: 17000,
          rates: [{ unitPriceCents: 1500 }, { unitPriceCents: 2500 }],
        },
      ],
    },
  ]);
});

test('lists each holder once across pages', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const expectedIds = [];
  for (const directions of [
    ['sale', 'sale'],
    ['purchase'],
    ['sale', 'purchase'],
  ]) {
    const counterparty = await createCounterparty(business, {
      name: directions.join(),
    });
    const deposits = [buildDeposit(crateType, 1)];
    for (const direction of directions) {
      await issueOrder({ counterparty, direction, deposits });
    }
    expectedIds.push(counterparty.id);
  }

  const holders = await listAllItems(business, '/crate-holders', { limit: 1 });

  expect(holders.map(holder => holder.id)).toEqual(expectedIds.toSorted());
});

test("omits another business's holders", async ({ crateType, issueOrder }) => {
  await issueOrder({ deposits: [buildDeposit(crateType, 3)] });

  const otherBusiness = await createTestBusiness();

  expect(await listAllItems(otherBusiness, '/crate-holders')).toEqual([]);
});

test('reports only the holder who took crates', async ({
  business,
  crateType,
  issueOrder,
}) => {
  await issueOrder({ deposits: [buildDeposit(crateType, 3)] });
  const counterparty = await createCounterparty(business, { name: 'Canteen' });

  const { items } = await collectHolderChanges(business, () =>
    issueOrder({ counterparty, deposits: [buildDeposit(crateType, 2)] }),
  );

  expect(items).toMatchObject([{ name: 'Canteen', balances: [{ count: 2 }] }]);
});

test('reports a return of crates without a deposit', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 3, 0)] });

  const { items } = await collectHolderChanges(business, () =>
    postCrateReturn(business, order, 1),
  );

  expect(items).toMatchObject([{ balances: [{ count: 2 }] }]);
});

test('reports a waived deposit', async ({
  business,
  counterparty,
  crateType,
  issueOrder,
}) => {
  await issueOrder({ qty: '1', deposits: [buildDeposit(crateType, 2)] });

  const { items } = await collectHolderChanges(business, () =>
    createRepayment(business, counterparty, {
      amountCents: 3500,
      waiverCents: 1500,
    }),
  );

  expect(items).toMatchObject([{ balances: [{ depositCents: 3500 }] }]);
});

test('removes a holder whose only order is cancelled', async ({
  business,
  counterparty,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 3)] });

  const changes = await collectHolderChanges(business, () =>
    cancelOrder(business, order),
  );

  expect(changes).toMatchObject({ items: [], removedIds: [counterparty.id] });
});

test('reports a renamed holder', async ({
  business,
  counterparty,
  crateType,
  issueOrder,
}) => {
  await issueOrder({ deposits: [buildDeposit(crateType, 3)] });

  const { items } = await collectHolderChanges(business, () =>
    business.patch(`/counterparties/${counterparty.id}`, { name: 'Canteen' }),
  );

  expect(items).toMatchObject([{ name: 'Canteen' }]);
});

test('requires a reload after a crate type is renamed', async ({
  business,
  crateType,
}) => {
  const { requiresReload } = await collectHolderChanges(business, () =>
    business.patch(`/crate-types/${crateType.id}`, { name: 'Foam box' }),
  );

  expect(requiresReload).toBe(true);
});
