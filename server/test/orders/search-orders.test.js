import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import { listAllItems } from '../support/requests.js';
import {
  createCounterparty,
  createProduct,
  createSale,
} from '../support/trades.js';

const createNamedProduct = (business, name) =>
  createProduct(business, { name, offInventory: true });

async function searchNumbers(business, query) {
  const orders = await listAllItems(business, '/orders', query);
  return orders.map(order => order.number);
}

describe('a name', () => {
  let business;

  beforeAll(async () => {
    business = await createTestBusiness();
    await createSale(business, {
      product: await createNamedProduct(business, '山东寿光大白菜'),
      counterparty: await createCounterparty(business, {
        name: "Li's A&B:*\\ 餐厅 İzmir",
      }),
    });
  });

  test.each([
    '山',
    '菜',
    '白菜',
    'dbc',
    'shandongshouguangdabai',
    "i's",
    'a&b:*\\',
    '\\ 餐',
    'İzmir',
  ])('is found by its part %s', async search => {
    expect(await searchNumbers(business, { search })).toEqual(['S270109-001']);
  });

  test.each(['菜白', 'shandongshouguangxiao', 'c山', "'|山"])(
    'is not found by %s',
    async search => {
      expect(await searchNumbers(business, { search })).toEqual([]);
    },
  );
});

describe('a text that matches 40 products', () => {
  let business;

  beforeAll(async () => {
    business = await createTestBusiness();
    const counterparty = await createCounterparty(business, {
      name: 'Canteen',
    });
    const leek = await createNamedProduct(business, 'Leek');
    const apples = [];
    for (const index of range(40)) {
      apples.push(await createNamedProduct(business, `Apple ${index}`));
    }
    const sales = [
      ['2026-03-01', apples[39]],
      ...range(9).map(() => ['2027-01-08', leek]),
      ...[apples[0], leek, apples[1], apples[2]].map(product => [
        '2027-01-09',
        product,
      ]),
    ];
    for (const [date, product] of sales) {
      await createSale(business, {
        counterparty,
        product,
        occurredAt: `${date}T00:00:00+08:00`,
      });
    }
  });

  test.each([1, 50])('finds new and old orders in pages of %i', async limit => {
    expect(await searchNumbers(business, { search: 'apple', limit })).toEqual([
      'S270109-004',
      'S270109-003',
      'S270109-001',
      'S260301-001',
    ]);
  });

  test("totals the day's matches when the newest orders fill the page", async () => {
    const { body } = await business.get('/orders?search=apple&limit=1');

    expect(body.dayTotals).toEqual([
      { businessDate: '2027-01-09', orderCount: 3, totalCents: 600 },
    ]);
  });
});
