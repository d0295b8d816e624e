import { beforeEach, describe, expect, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  createAllowance,
  createCredit,
  createReplacement,
} from '../support/corrections.js';
import { createPurchase } from '../support/purchases.js';
import { generatePhone, listAllItems } from '../support/requests.js';
import {
  createLoss,
  createProductWithLots,
  voidLoss,
} from '../support/stock.js';
import {
  cancelOrder,
  createCounterparty,
  createLot,
  createProduct,
  createSale,
} from '../support/trades.js';
import { getLotTrace, listBuyerQuantities, listOpenLots } from './fixtures.js';

let business;
let product;
let lots;
let counterparty;

// Two lots of 10 kg, at 10.00 and 20.00 a kg.
beforeEach(async () => {
  business = await createTestBusiness();
  ({ product, lots } = await createProductWithLots(business));
  counterparty = await createCounterparty(business, { phone: generatePhone() });
});

function sellQty(qty, overrides) {
  return createSale(business, {
    product,
    counterparty,
    qty,
    unitPriceCents: 3000,
    ...overrides,
  });
}

async function getProfit(lot) {
  return (await getLotTrace(business, lot)).profit;
}

/** Buys 10 kg of another product at 10.00, and sells 4 kg of it. */
async function sellFromPurchase() {
  product = await createProduct(business, { name: 'Leek' });
  const purchase = await createPurchase(business, {
    product,
    qty: '10',
    unitPriceCents: 1000,
  });
  await sellQty('4');
  return purchase;
}

describe('buyers', () => {
  test('gives each buyer with phone, total quantity and orders', async () => {
    const firstSale = await sellQty('2');
    const secondSale = await sellQty('3', { unit: 'jin' });

    expect(
      await listAllItems(business, `/lots/${lots[0].id}/buyers`),
    ).toMatchObject([
      {
        name: 'Golden Wok',
        phone: counterparty.phone,
        qty: '3.500',
        orders: [
          { number: secondSale.number, qty: '1.500' },
          { number: firstSale.number, qty: '2.000' },
        ],
      },
    ]);
  });

  test('pages from the largest quantity, through ties', async () => {
    for (const qty of ['1', '3', '2', '2']) {
      await sellQty(qty, { counterparty: undefined });
    }

    const buyers = await listBuyerQuantities(business, lots[0], { limit: 1 });

    expect(buyers.map(([, qty]) => qty)).toEqual([
      '3.000',
      '2.000',
      '2.000',
      '1.000',
    ]);
  });

  test("counts only the lot's part of a line", async () => {
    await sellQty('13');

    expect(await listBuyerQuantities(business, lots[1])).toEqual([
      ['Golden Wok', '3.000'],
    ]);
  });

  test.each(['return_to_stock', 'return_as_waste'])(
    'subtracts a %s',
    async kind => {
      await createCredit(business, await sellQty('6', { unit: 'jin' }), {
        kind,
        qty: '1',
      });

      expect(await listBuyerQuantities(business, lots[0])).toEqual([
        ['Golden Wok', '2.500'],
      ]);
    },
  );

  test.each([
    ['cancelled', sale => cancelOrder(business, sale)],
    ['returned in full', sale => createCredit(business, sale, { qty: '4' })],
  ])('omits a sale that was %s', async (_description, undoSale) => {
    await undoSale(await sellQty('4'));

    expect(await listBuyerQuantities(business, lots[0])).toEqual([]);
  });

  test('includes an oversold sale that the lot covered', async () => {
    await sellQty('26', { allowNegativeStock: true });

    const lot = await createLot(business, product);

    expect(await listBuyerQuantities(business, lot)).toEqual([
      ['Golden Wok', '6.000'],
    ]);
  });

  test('keeps the buyers when the purchase is corrected twice', async () => {
    const replacement = await createReplacement(
      business,
      await sellFromPurchase(),
    );
    await createReplacement(business, replacement);

    const [lot] = await listOpenLots(business, product);
    expect(await listBuyerQuantities(business, lot)).toEqual([
      ['Golden Wok', '4.000'],
    ]);
  });
});

describe('profit', () => {
  test('is revenue after discount and credits, less cost and loss', async () => {
    const sale = await sellQty('5', { discountCents: 1000 });
    await createAllowance(business, sale, 500);
    await createLoss(business, product, { qty: '3' });

    expect(await getProfit(lots[0])).toEqual({
      revenueCents: 13500,
      costCents: 5000,
      lossCents: 5000,
      profitCents: 3500,
    });
  });

  test("splits a line's revenue between its lots to the cent", async () => {
    await sellQty('20', { discountCents: 1 });

    const profits = await Promise.all(lots.map(getProfit));

    expect(profits.map(profit => profit.revenueCents).sort()).toEqual([
      29999, 30000,
    ]);
  });

  test.each([
    ['return_to_stock', 3000],
    ['return_as_waste', 4000],
  ])('after a %s of 1 kg in 4, has costCents %i', async (kind, costCents) => {
    await createCredit(business, await sellQty('4'), { kind, qty: '1' });

    expect(await getProfit(lots[0])).toMatchObject({
      revenueCents: 9000,
      costCents,
    });
  });

  test('omits a voided loss', async () => {
    await voidLoss(business, await createLoss(business, product));

    expect(await getLotTrace(business, lots[0])).toMatchObject({
      lostQty: '0.000',
      profit: { lossCents: 0 },
    });
  });

  test.each([
    [
      'corrected price',
      purchase =>
        createReplacement(business, purchase, {
          line: { unitPriceCents: 800 },
        }),
    ],
    [
      "supplier's allowance",
      purchase => createAllowance(business, purchase, 2000),
    ],
  ])(
    'applies a %s to the goods already sold',
    async (_description, reduceCost) => {
      await reduceCost(await sellFromPurchase());

      const [lot] = await listOpenLots(business, product);
      expect(await getProfit(lot)).toMatchObject({
        costCents: 3200,
        profitCents: 8800,
      });
    },
  );

  test('is omitted for a clerk', async () => {
    const clerk = await createTestMember(business, 'clerk');

    expect(await getLotTrace(clerk, lots[0])).not.toHaveProperty('profit');
  });
});
