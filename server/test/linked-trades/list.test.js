import { expect, test } from 'vitest';
import {
  createLinkedPair,
  createTradingPair,
  sendSale,
} from '../support/linked-trades.js';
import { createPurchase } from '../support/purchases.js';
import { listAllItems } from '../support/requests.js';

async function listOrderIds(business, query) {
  return (await listAllItems(business, '/orders', query)).map(({ id }) => id);
}

test('lists an incoming order as a purchase, outside the day totals', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair);

  const { body } = await pair.recipient.get('/orders');

  expect(body).toMatchObject({
    items: [
      {
        id: sale.id,
        direction: 'purchase',
        status: 'issued',
        totalCents: 10000,
        link: { status: 'pending' },
      },
    ],
    dayTotals: [],
  });
});

test('pages incoming, confirmed and typed orders in one sequence', async () => {
  const pair = await createLinkedPair();
  const firstSale = await sendSale(pair);
  const purchase = await createPurchase(pair.recipient);
  const secondSale = await sendSale(pair);

  expect(await listOrderIds(pair.recipient, { limit: 1 })).toEqual([
    secondSale.id,
    purchase.id,
    firstSale.id,
    pair.order.id,
  ]);
});

test.each([
  [{ direction: 'purchase', status: 'issued' }, 1],
  [{ search: 'hillside' }, 1],
  [{ search: 'toma' }, 1],
  [{ search: 'durian' }, 0],
  [{ direction: 'sale' }, 0],
  [{ status: 'unpaid' }, 0],
  [{ endDate: '2020-01-01' }, 0],
])(
  'with the filter %j, lists %i incoming orders',
  async (query, expectedCount) => {
    const pair = await createTradingPair();
    await sendSale(pair);

    expect(await listOrderIds(pair.recipient, query)).toHaveLength(
      expectedCount,
    );
  },
);

test('gives a counterparty its linkedBusinessId on the first confirmation', async () => {
  const { seller, recipient, counterparty } = await createLinkedPair();

  const { body } = await seller.get(`/counterparties/${counterparty.id}`);

  expect([counterparty.linkedBusinessId, body.linkedBusinessId]).toEqual([
    null,
    recipient.id,
  ]);
});
