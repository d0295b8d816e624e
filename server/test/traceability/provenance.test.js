import { beforeEach, describe, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import { createCredit, createReplacement } from '../support/corrections.js';
import {
  confirmOrder,
  createSharedOrder,
  createTradingPair,
  sendSale,
} from '../support/linked-trades.js';
import { createPurchase } from '../support/purchases.js';
import { listAllItems, readSuccessBody } from '../support/requests.js';
import {
  buildLine,
  cancelOrder,
  createLot,
  createProduct,
  createSale,
  getOrder,
} from '../support/trades.js';
import {
  createCertifiedLot,
  createSupplyChain,
  listCertUrls,
  listSources,
} from './fixtures.js';

describe('within one business', () => {
  let business;
  let product;
  let lot;

  beforeEach(async () => {
    business = await createTestBusiness();
    product = await createProduct(business);
    lot = await createCertifiedLot(business, product, { qty: '10' });
  });

  test('lists each lot that a line drew from, and no other', async () => {
    const secondLot = await createCertifiedLot(business, product, {
      origin: 'Weifang',
    });
    await createCertifiedLot(business, product);

    const sale = await createSale(business, { product, qty: '15' });

    expect(await listCertUrls(business, sale)).toEqual([
      lot.certUrl,
      secondLot.certUrl,
    ]);
  });

  test('lists a certificate once for all its products', async () => {
    const leek = await createProduct(business, { name: 'Leek' });
    await createCertifiedLot(business, leek, { certUrl: lot.certUrl });

    const sale = await createSale(business, {
      lines: [buildLine(product), buildLine(leek)],
    });

    expect(await listSources(business, sale)).toMatchObject([
      { productNames: ['Tomato', 'Leek'] },
    ]);
  });

  test('omits a lot that has only the origin on its line', async () => {
    const leek = await createProduct(business, { name: 'Leek' });
    await createLot(business, leek, { origin: 'Zhangqiu' });

    const sale = await createSale(business, { product: leek });

    expect(await listSources(business, sale)).toEqual([]);
  });

  test('adds the lot that later covers an oversold line, without changing the hash', async () => {
    const sale = await createSale(business, {
      product,
      qty: '15',
      allowNegativeStock: true,
    });

    const { certUrl } = await createCertifiedLot(business, product, {
      origin: 'Weifang',
    });

    expect(await listSources(business, sale)).toMatchObject([
      { origin: 'Shouguang' },
      { origin: 'Weifang', certUrl },
    ]);
    expect(await getOrder(business, sale.id)).toMatchObject({
      hash: sale.hash,
      isAltered: false,
    });
  });

  test('follows returned goods into their next sale', async () => {
    const firstSale = await createSale(business, { product, qty: '10' });
    await createCredit(business, firstSale, { qty: '4' });

    const sale = await createSale(business, { product, qty: '4' });

    expect(await listCertUrls(business, sale)).toEqual([lot.certUrl]);
  });

  test('lists nothing for a cancelled sale', async () => {
    const sale = await createSale(business, { product });

    await cancelOrder(business, sale);

    expect(await listSources(business, sale)).toEqual([]);
  });
});

describe('across businesses', () => {
  test('gives the buyer only origin and certificates before it confirms', async () => {
    const { buyer, sale, lot } = await createSupplyChain();

    expect(await listSources(buyer, sale)).toEqual([
      {
        origin: 'Shouguang',
        certUrl: lot.certUrl,
        originUrl: null,
        productNames: ['Tomato'],
      },
    ]);
  });

  test("names the stall's lot to the stall only", async () => {
    const { stall, buyer, sale } = await createSupplyChain();

    const responses = await Promise.all(
      [stall, buyer].map(business =>
        business.get(`/orders/${sale.id}/provenance`),
      ),
    );

    expect(responses.map(({ body }) => body.lots)).toMatchObject([
      [{ productName: 'Tomato' }],
      [],
    ]);
  });

  test("keeps the certificate on the buyer's confirmed purchase", async () => {
    const { buyer, sale, lot } = await createSupplyChain();

    await readSuccessBody(confirmOrder(buyer, sale));

    expect(await listCertUrls(buyer, sale)).toEqual([lot.certUrl]);
  });

  test("carries the certificate to the correction of the stall's sale", async () => {
    const { stall, buyer, sale, lot } = await createSupplyChain();

    const replacement = await createReplacement(stall, sale, {
      line: { qty: '5' },
    });

    expect(await listCertUrls(buyer, replacement)).toEqual([lot.certUrl]);
  });

  test.each([false, true])(
    'keeps the certificate after the farm corrects its sale (confirmed: %s)',
    async isConfirmed => {
      const { farm, stall, buyer, purchase, sale, lot } =
        await createSupplyChain();

      const replacement = await createReplacement(
        farm,
        await getOrder(farm, purchase.id),
      );
      if (isConfirmed) {
        await readSuccessBody(confirmOrder(stall, replacement));
      }

      expect(await listCertUrls(buyer, sale)).toEqual([lot.certUrl]);
    },
  );

  test('certifies earlier sales once a confirmed purchase replaces the typed one', async () => {
    const pair = await createTradingPair();
    const { seller: farm, recipient: stall } = pair;
    const [farmProduct, product] = await Promise.all([
      createProduct(farm),
      createProduct(stall),
    ]);
    const { certUrl } = await createCertifiedLot(farm, farmProduct);
    const typedPurchase = await createPurchase(stall, { product, qty: '10' });
    const sale = await createSale(stall, { product });
    const { id } = await sendSale(pair, { product: farmProduct });

    await readSuccessBody(
      stall.post(`/orders/${id}/confirmation`, {
        replacesOrderId: typedPurchase.id,
      }),
    );

    expect(await listCertUrls(stall, sale)).toEqual([certUrl]);
  });

  test('terminates when goods are bought back to cover their own oversold sale', async () => {
    const pair = await createTradingPair();
    const { seller, recipient } = pair;
    const order = await createSharedOrder(pair, {
      product: await createProduct(seller),
      allowNegativeStock: true,
    });
    const [product] = await listAllItems(recipient, '/products');

    await createSharedOrder(
      {
        seller: recipient,
        recipient: seller,
        counterparty: { id: order.counterpartyId },
      },
      { product },
    );

    expect(await listSources(seller, order)).toEqual([]);
  });
});
