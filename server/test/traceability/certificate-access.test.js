import { beforeEach, describe, expect, test } from 'vitest';
import { uploadPurgeJob } from '../../src/modules/uploads/purge.js';
import { parseImageUrl } from '../../src/modules/uploads/schemas.js';
import { pool } from '../support/app.js';
import { createTestMember } from '../support/businesses.js';
import { confirmOrder, createSharedOrder } from '../support/linked-trades.js';
import { postPurchase } from '../support/purchases.js';
import { describeRefusal, readSuccessBody } from '../support/requests.js';
import {
  cancelOrder,
  createProduct,
  createStockedProduct,
} from '../support/trades.js';
import {
  addBuyer,
  createCertifiedLot,
  createSupplyChain,
  getImageStatus,
  getReceiptPath,
  listCertUrls,
} from './fixtures.js';

let farm;
let stall;
let buyer;
let lot;
let sale;

beforeEach(async () => {
  ({ farm, stall, buyer, lot, sale } = await createSupplyChain());
});

async function createUnsoldLot() {
  return createCertifiedLot(farm, await createProduct(farm, { name: 'Leek' }));
}

describe('with a bearer token', () => {
  test('admits each business down the chain', async () => {
    const statuses = await Promise.all(
      [farm, stall, buyer].map(business =>
        getImageStatus(business, lot.certUrl),
      ),
    );

    expect(statuses).toEqual([200, 200, 200]);
  });

  test('refuses a customer who bought other goods', async () => {
    const pair = await addBuyer(stall);

    await createSharedOrder(pair, {
      product: await createStockedProduct(stall, { name: 'Leek' }),
    });

    expect(await getImageStatus(pair.recipient, lot.certUrl)).toBe(404);
  });

  test('refuses the certificate of a lot that was not sold', async () => {
    const { certUrl } = await createUnsoldLot();

    expect(await getImageStatus(stall, certUrl)).toBe(404);
  });

  test('refuses the recipient of a sale that was cancelled unconfirmed', async () => {
    await cancelOrder(stall, sale);

    expect(await getImageStatus(buyer, lot.certUrl)).toBe(404);
  });

  test('refuses a member who has left the buyer', async () => {
    const clerk = await createTestMember(buyer, 'clerk');

    await readSuccessBody(clerk.post('/businesses/current/leave'));

    expect(await getImageStatus(clerk, lot.certUrl)).toBe(404);
  });

  test("refuses to attach the farm's certificate to the stall's other goods", async () => {
    const response = await postPurchase(stall, { certUrl: lot.certUrl });

    expect(describeRefusal(response)).toBe('404 not_found');
  });

  test('keeps the certificate after both upstream accounts are deleted and purged', async () => {
    await confirmOrder(buyer, sale);

    await readSuccessBody(farm.delete('/profile'));
    await readSuccessBody(stall.delete('/profile'));
    await uploadPurgeJob.run(farm.app.context);

    expect(await listCertUrls(buyer, sale)).toEqual([lot.certUrl]);
    expect(await getImageStatus(buyer, lot.certUrl)).toBe(200);
  });
});

describe('with a receipt token', () => {
  function getPublicImageStatus(imageUrl, business = stall) {
    return getImageStatus(
      { app: business.app },
      `${getReceiptPath(business, sale)}/certificates/${parseImageUrl(imageUrl).id}`,
    );
  }

  async function fetchPageText() {
    return (await stall.app.fetchResponse(getReceiptPath(stall, sale))).text();
  }

  test('serves the image that the page links to', async () => {
    const [, imagePath] = (await fetchPageText()).match(/<img\s+src="(.+?)"/);

    const response = await stall.app.fetchResponse(`/r/${imagePath}`);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('names neither the farm nor its lot', async () => {
    expect(await fetchPageText()).not.toMatch(
      new RegExp(`Hillside|${farm.id}|${lot.id}`),
    );
  });

  test("refuses another lot's certificate", async () => {
    const { certUrl } = await createUnsoldLot();

    expect(await getPublicImageStatus(certUrl)).toBe(404);
  });

  test("refuses a purchase's token", async () => {
    await confirmOrder(buyer, sale);

    expect(await getPublicImageStatus(lot.certUrl, buyer)).toBe(404);
  });

  test.each([
    ['cancelled', () => cancelOrder(stall, sale)],
    [
      'altered',
      () =>
        pool.query('UPDATE trade_orders SET total_cents = 1 WHERE id = $1', [
          sale.id,
        ]),
    ],
  ])(
    'refuses the certificate of a sale that was %s',
    async (_description, changeSale) => {
      await changeSale();

      expect(await getPublicImageStatus(lot.certUrl)).toBe(404);
    },
  );
});
