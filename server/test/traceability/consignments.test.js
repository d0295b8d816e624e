import { beforeEach, expect, test } from 'vitest';
import { uploadPurgeJob } from '../../src/modules/uploads/purge.js';
import { createTestBusiness } from '../support/businesses.js';
import {
  buildConsignedLine,
  confirmSettlement,
  createConsignment,
  createSharedConsignment,
  postConsignment,
  postConsignmentAction,
  recordConsignedLoss,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import { createCredit } from '../support/corrections.js';
import { describeRefusal, readSuccessBody } from '../support/requests.js';
import {
  cancelOrder,
  createLot,
  createProduct,
  createSale,
} from '../support/trades.js';
import { createUpload } from '../support/uploads.js';
import {
  addBuyer,
  createApprovedAppointment,
  getImageStatus,
  getLotTrace,
  listBuyerQuantities,
  listCertUrls,
} from './fixtures.js';

let stall;
let appointment;
let consignment;

// 1,000 jin at a commission of 5%.
beforeEach(async () => {
  stall = await createTestBusiness();
  appointment = await createApprovedAppointment(stall);
  consignment = await createConsignment(stall, {
    appointmentId: appointment.id,
  });
});

function patchCertificates({ id, counterpartyId, commission, lots }, urls) {
  return stall.patch(`/consignments/${id}`, {
    consignorId: counterpartyId,
    commission,
    lots,
    ...urls,
  });
}

test("takes the appointment's plate and origin", () => {
  expect(consignment).toMatchObject({
    plate: '鲁V12345',
    lots: [{ origin: 'Shouguang' }],
  });
});

test('refuses a second consignment of the appointment', async () => {
  const response = await postConsignment(stall, {
    appointmentId: appointment.id,
  });

  expect(describeRefusal(response)).toBe('409 appointment_already_received');
});

test('receives the appointment again after its consignment is voided', async () => {
  await postConsignmentAction(stall, consignment, 'void');

  const { status } = await postConsignment(stall, {
    appointmentId: appointment.id,
  });

  expect(status).toBe(201);
});

test('gives the buyer of consigned goods their certificate', async () => {
  const { recipient, counterparty } = await addBuyer(stall);

  const sale = await sellConsigned(stall, consignment, { counterparty });

  expect(await listCertUrls(recipient, sale)).toEqual([appointment.certUrl]);
  expect(await getImageStatus(recipient, appointment.certUrl)).toBe(200);
});

test('gives an earlier buyer the certificate that an edit adds', async () => {
  const uncertified = await createConsignment(stall, {
    consignor: { id: consignment.counterpartyId },
    product: { id: consignment.lots[0].productId },
  });
  const { recipient, counterparty } = await addBuyer(stall);
  const sale = await sellConsigned(stall, uncertified, { counterparty });
  const { url: certUrl } = await createUpload(stall);

  await patchCertificates(uncertified, { certUrl });

  expect(await listCertUrls(recipient, sale)).toEqual([certUrl]);
  expect(await getImageStatus(recipient, certUrl)).toBe(200);
});

test('removes a null certificate in an edit, and keeps an omitted one', async () => {
  const response = patchCertificates(consignment, { originUrl: null });

  expect(await readSuccessBody(response)).toMatchObject({
    certUrl: appointment.certUrl,
    originUrl: null,
  });
});

test('purges the photo that an edit removes', async () => {
  const { url: certUrl } = await createUpload(stall);
  await patchCertificates(consignment, { certUrl });

  await patchCertificates(consignment, { certUrl: null });
  await uploadPurgeJob.run(stall.app.context);

  expect(await getImageStatus(stall, certUrl)).toBe(404);
});

test("keeps the appointment's photo that an edit removes", async () => {
  await patchCertificates(consignment, { certUrl: null });
  await uploadPurgeJob.run(stall.app.context);

  expect(await getImageStatus(stall, appointment.certUrl)).toBe(200);
});

test("refuses another business's photo in an edit", async () => {
  const { url: certUrl } = await createUpload(await createTestBusiness());

  const response = await patchCertificates(consignment, { certUrl });

  expect(describeRefusal(response)).toBe('404 not_found');
});

test('lists buyers net of cancellations, returns and waste', async () => {
  await cancelOrder(stall, await sellConsigned(stall, consignment));
  await recordConsignedLoss(stall, consignment);
  const sale = await sellConsigned(stall, consignment, { unit: 'kg' });
  await createCredit(stall, sale, { qty: '10' });
  await createCredit(stall, sale, { qty: '5', kind: 'return_as_waste' });

  expect(await listBuyerQuantities(stall, consignment.lots[0])).toEqual([
    ['Golden Wok', '170.000'],
  ]);
});

test('gives each lot its share of the commission as profit', async () => {
  const lotInput = { productId: consignment.lots[0].productId, qty: '500' };
  const { lots } = await createConsignment(stall, {
    lots: [lotInput, lotInput],
  });
  await createSale(stall, {
    lines: [
      buildConsignedLine(lots[0]),
      buildConsignedLine(lots[1], { qty: '300' }),
    ],
  });

  expect((await getLotTrace(stall, lots[1])).profit).toMatchObject({
    revenueCents: 60000,
    profitCents: 3000,
  });
});

test("hides the lot's buyers from a consignor with whom it is shared", async () => {
  const farm = await createTestBusiness({ app: stall.app });
  const { lots } = await createSharedConsignment(stall, farm.user.phone);

  expect(describeRefusal(await farm.get(`/lots/${lots[0].id}/buyers`))).toBe(
    '404 not_found',
  );
});

test("counts a confirmed settlement as a sale of the consignor's own lot", async () => {
  const farm = await createTestBusiness({ app: stall.app });
  const lot = await createLot(farm, await createProduct(farm), { qty: '500' });
  const sharedConsignment = await createSharedConsignment(
    stall,
    farm.user.phone,
  );
  await sellConsigned(stall, sharedConsignment, { qty: '900' });

  await confirmSettlement(
    farm,
    await settleConsignment(stall, sharedConsignment),
  );

  expect(await getLotTrace(farm, lot)).toMatchObject({
    buyerCount: 1,
    soldQty: '450.000',
    profit: { revenueCents: 180000, costCents: 9000, lossCents: 1000 },
  });
});
