import { beforeAll, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import { listAllItems } from '../support/requests.js';
import {
  buildLine,
  cancelOrder,
  createCounterparty,
  createProduct,
  createSale,
} from '../support/trades.js';

// Newest first, as the list returns them.
const CANCELLED = 'S270109-003';
const PARTIALLY_PAID = 'S270109-002';
const PAID = 'S270109-001';
const YESTERDAY = 'S270108-001';
const LAST_WEEK = 'S270102-001';
const OLDEST = 'S190615-001';
const TODAY = [CANCELLED, PARTIALLY_PAID, PAID];

let business;
let canteen;

beforeAll(async () => {
  business = await createTestBusiness();
  const [tomato, leek] = await Promise.all(
    ['西红柿', 'Leek'].map(name =>
      createProduct(business, { name, offInventory: true }),
    ),
  );
  const restaurant = await createCounterparty(business, { name: 'Golden Wok' });
  canteen = await createCounterparty(business, { name: 'A区食堂' });
  const sales = [
    { payments: [{ amountCents: 200, method: 'cash' }] },
    {
      counterparty: canteen,
      lines: [leek, tomato, tomato].map(product => buildLine(product)),
      payments: [{ amountCents: 100, method: 'cash' }],
    },
    {},
    { occurredAt: '2019-06-15T00:00:00Z', product: leek },
    { occurredAt: '2027-01-08T00:00:00Z', counterparty: canteen },
    { occurredAt: '2027-01-02T00:00:00Z' },
  ];
  const orders = [];
  for (const [index, sale] of sales.entries()) {
    // The ids give the references ZZZ0 to ZZZ5, which no other search matches by chance.
    const id = `${business.id.slice(0, -8)}ffffff0${index}`;
    orders.push(
      await createSale(business, {
        id,
        product: tomato,
        counterparty: restaurant,
        ...sale,
      }),
    );
  }
  await cancelOrder(business, orders[2]);
});

async function listNumbers(query) {
  return (await listAllItems(business, '/orders', query)).map(
    order => order.number,
  );
}

test.each([
  [{}, [...TODAY, YESTERDAY, LAST_WEEK, OLDEST]],
  [{ direction: 'sale' }, [...TODAY, YESTERDAY, LAST_WEEK, OLDEST]],
  [{ direction: 'purchase' }, []],
  [{ status: 'paid' }, [PAID]],
  [{ status: 'confirmed' }, []],
  [{ status: 'cancelled', direction: 'sale' }, [CANCELLED]],
  [{ status: 'unpaid' }, [PARTIALLY_PAID, YESTERDAY, LAST_WEEK, OLDEST]],
  [{ startDate: '2027-01-02', endDate: '2027-01-08' }, [YESTERDAY, LAST_WEEK]],
  [{ startDate: '2027-01-09', endDate: '2027-01-08' }, []],
  [{ search: 'golden W' }, [CANCELLED, PAID, LAST_WEEK, OLDEST]],
  [{ search: 'a区' }, [PARTIALLY_PAID, YESTERDAY]],
  [{ search: 'shi tang' }, [PARTIALLY_PAID, YESTERDAY]],
  [{ search: '红柿' }, [...TODAY, YESTERDAY, LAST_WEEK]],
  [{ search: 'xhs' }, [...TODAY, YESTERDAY, LAST_WEEK]],
  [{ search: 'leek' }, [PARTIALLY_PAID, OLDEST]],
  [{ search: 'k' }, [...TODAY, LAST_WEEK, OLDEST]],
  [{ search: 'zzz3' }, [OLDEST]],
  [{ search: 's190615-001' }, [OLDEST]],
  [{ search: 'S2701' }, [...TODAY, YESTERDAY, LAST_WEEK]],
  [{ search: '0108' }, [YESTERDAY]],
  [{ search: '0109-00' }, TODAY],
  [{ search: '002' }, [PARTIALLY_PAID]],
  [{ search: '-1' }, [PAID, YESTERDAY, LAST_WEEK, OLDEST]],
  [{ search: '999' }, []],
  [{ search: '%' }, []],
  [{ search: 'xhs', status: 'unpaid' }, [PARTIALLY_PAID, YESTERDAY, LAST_WEEK]],
  [{ search: 'leek', status: 'issued' }, [OLDEST]],
  [{ search: 'xhs', direction: 'purchase' }, []],
  [{ search: 'xhs', startDate: '2027-01-09' }, TODAY],
  [
    { search: 'xhs', startDate: '2027-01-03', endDate: '2027-01-08' },
    [YESTERDAY],
  ],
])(
  'lists %j newest first, at any page size',
  async (query, expectedNumbers) => {
    expect(await listNumbers(query)).toEqual(expectedNumbers);
    expect(await listNumbers({ ...query, limit: 1 })).toEqual(expectedNumbers);
  },
);

test('filters by counterparty', async () => {
  expect(await listNumbers({ counterpartyId: canteen.id })).toEqual([
    PARTIALLY_PAID,
    YESTERDAY,
  ]);
});

test('summarises an order with its counterparty, amount due and first two lines', async () => {
  const [order] = await listAllItems(business, '/orders', {
    status: 'partially_paid',
  });

  expect(order).toMatchObject({
    counterparty: { name: 'A区食堂' },
    dueCents: 500,
    lineCount: 3,
    leadingLines: [
      { productName: 'Leek', qty: '1.000', unit: 'kg' },
      { productName: '西红柿' },
    ],
  });
});

test.each([
  ['limit=1', [['2027-01-09', 2, 800]]],
  [
    'limit=4&search=xhs',
    [
      ['2027-01-09', 2, 800],
      ['2027-01-08', 1, 200],
    ],
  ],
  [
    'search=leek',
    [
      ['2027-01-09', 1, 600],
      ['2019-06-15', 1, 200],
    ],
  ],
  ['status=paid', [['2027-01-09', 1, 200]]],
  ['status=cancelled', []],
])(
  'totals the whole days of the page %s, without cancelled orders',
  async (query, expectedTotals) => {
    const { body } = await business.get(`/orders?${query}`);

    expect(
      body.dayTotals.map(day => [
        day.businessDate,
        day.orderCount,
        day.totalCents,
      ]),
    ).toEqual(expectedTotals);
  },
);

test('repeats no order when one is issued between two pages', async () => {
  const seller = await createTestBusiness();
  const oldestOrder = await createSale(seller);
  await createSale(seller);
  const { nextCursor } = (await seller.get('/orders?limit=1')).body;

  await createSale(seller);

  expect(
    await listAllItems(seller, '/orders', { cursor: nextCursor }),
  ).toMatchObject([{ id: oldestOrder.id }]);
});
