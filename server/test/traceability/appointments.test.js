import { beforeEach, expect, test } from 'vitest';
import {
  createAppointment,
  getAppointment,
  sendMarketEvent,
} from '../support/appointments.js';
import { createTestBusiness } from '../support/businesses.js';
import { createReplacement } from '../support/corrections.js';
import {
  buildReceiptInput,
  createPurchase,
  postPurchase,
} from '../support/purchases.js';
import { describeRefusal, readSuccessBody } from '../support/requests.js';
import { cancelOrder, createProduct } from '../support/trades.js';
import { createUpload } from '../support/uploads.js';
import {
  createApprovedAppointment,
  getLotTrace,
  listOpenLots,
  listSources,
} from './fixtures.js';

let business;
let product;
let appointment;

beforeEach(async () => {
  business = await createTestBusiness();
  product = await createProduct(business);
  appointment = await createApprovedAppointment(business);
});

function postHarvest({ products = [product], lot, ...overrides } = {}) {
  return business.post('/stock-receipts', {
    ...buildReceiptInput(products, lot),
    appointmentId: appointment.id,
    ...overrides,
  });
}

function receivePurchase() {
  return createPurchase(business, { product, appointmentId: appointment.id });
}

test.each([
  ['own harvest', () => postHarvest()],
  ['a purchase', receivePurchase],
])(
  'gives the lot of %s the plate, origin and certificates',
  async (_description, receiveCargo) => {
    await receiveCargo();

    const [lot] = await listOpenLots(business, product);
    expect(await getLotTrace(business, lot)).toMatchObject({
      appointment: { id: appointment.id, plate: '鲁V12345' },
      sources: [
        {
          origin: 'Shouguang',
          certUrl: appointment.certUrl,
          originUrl: appointment.originUrl,
        },
      ],
    });
  },
);

test("keeps a line's own origin", async () => {
  const { body } = await postHarvest({ lot: { origin: 'Qingzhou' } });

  expect(body.lots[0].origin).toBe('Qingzhou');
});

test('links the appointment to the lots that it became', async () => {
  const { body: receipt } = await postHarvest();

  expect((await getAppointment(business, appointment)).receipt).toMatchObject({
    recordType: 'stockReceipt',
    lots: [{ id: receipt.lots[0].id, productName: 'Tomato', qty: '10.000' }],
  });
});

test('receives an appointment that is checked in', async () => {
  await sendMarketEvent(business, appointment, {
    sequence: 2,
    status: 'checked_in',
  });

  expect((await postHarvest()).status).toBe(201);
});

test('refuses an appointment that is not approved', async () => {
  const { id } = await createAppointment(business);

  expect(describeRefusal(await postHarvest({ appointmentId: id }))).toBe(
    '409 appointment_not_approved',
  );
});

test('receives an appointment once when two members save together', async () => {
  const responses = await Promise.all([postHarvest(), postHarvest()]);

  expect(responses.map(({ body }) => body.code).sort()).toEqual([
    'appointment_already_received',
    undefined,
  ]);
});

test('receives an appointment again after its purchase is cancelled', async () => {
  await cancelOrder(business, await receivePurchase());

  expect((await postHarvest()).status).toBe(201);
});

test.each([
  [1, 409],
  [2, 201],
])(
  'with %i of 2 lots voided, answers a second receipt with %i',
  async (voidCount, expectedStatus) => {
    const { lots } = await readSuccessBody(
      postHarvest({ products: [product, product] }),
    );
    for (const lot of lots.slice(0, voidCount)) {
      await business.post(`/lots/${lot.id}/void`);
    }

    expect((await postHarvest()).status).toBe(expectedStatus);
  },
);

test('moves the appointment to the correction of its purchase', async () => {
  const replacement = await createReplacement(
    business,
    await receivePurchase(),
  );

  expect((await getAppointment(business, appointment)).receipt).toMatchObject({
    recordType: 'order',
    recordId: replacement.id,
  });
});

test('replaces only the certificate that a correction supplies', async () => {
  const { url: certUrl } = await createUpload(business);

  const replacement = await createReplacement(
    business,
    await receivePurchase(),
    { certUrl },
  );

  expect(await listSources(business, replacement)).toMatchObject([
    { certUrl, originUrl: appointment.originUrl },
  ]);
});

test.each([
  ['appointment', () => ({ appointmentId: appointment.id })],
  ['certificate', () => ({ certUrl: appointment.certUrl })],
])("refuses another business's %s", async (_description, getFields) => {
  const otherBusiness = await createTestBusiness({ app: business.app });

  expect(describeRefusal(await postPurchase(otherBusiness, getFields()))).toBe(
    '404 not_found',
  );
});
