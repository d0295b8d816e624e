import { beforeEach, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  createCharge,
  createSharedConsignment,
  getConsignment,
  postCharge,
  postConsignmentAction,
  sellConsigned,
} from '../support/consignments.js';
import { createOwnerContext } from '../support/contexts.js';
import {
  collectEvents,
  joinChannel,
  startSocketServer,
} from '../support/realtime.js';
import {
  describeRefusal,
  generatePhone,
  listAllItems,
  listStatuses,
} from '../support/requests.js';
import { createUpload } from '../support/uploads.js';

let stall;
let grower;
let consignment;
let sale;

beforeEach(async () => {
  stall = await createTestBusiness();
  grower = await createTestBusiness({ app: stall.app, role: 'supplier' });
  consignment = await createSharedConsignment(stall, grower.user.phone, {
    note: 'Haggles',
  });
  sale = await sellConsigned(stall, consignment);
});

async function getReadStatus() {
  return (await grower.get(`/consignments/${consignment.id}`)).status;
}

test('shows the consignor each sale without its buyer or order', async () => {
  const movements = await listAllItems(
    grower,
    `/consignments/${consignment.id}/movements`,
  );

  expect(movements).toMatchObject([{ qty: '100.000', unitPriceCents: 200 }]);
  expect(JSON.stringify(movements)).not.toMatch(
    new RegExp(`Golden Wok|${sale.id}|${sale.number}|${sale.counterpartyId}`),
  );
});

test("hides the stall's note and accounts from the consignor", async () => {
  await createCharge(stall, consignment);

  expect(await getConsignment(grower, consignment)).toMatchObject({
    role: 'consignor',
    note: null,
    charges: [{ accountName: null }],
  });
});

test("lists a shared consignment apart from the consignor's own", async () => {
  expect(await listAllItems(grower, '/consignments')).toEqual([]);
  expect(
    await listAllItems(grower, '/consignments', { role: 'consignor' }),
  ).toMatchObject([{ counterpartyName: 'Test stall' }]);
});

test("sends the consignor's devices an event for a sale, without its id", async () => {
  await createOwnerContext(grower).eventPublisher.waitUntilDrained();
  const subscription = await joinChannel(
    await startSocketServer(grower),
    grower,
  );

  await sellConsigned(stall, consignment);

  const events = await collectEvents(subscription);
  expect(events).toMatchObject([{ name: 'records_changed' }]);
  expect(JSON.stringify(events)).not.toContain(sale.id);
});

test("lets the consignor read a charge's photo only while it is shared", async () => {
  const { url } = await createUpload(stall);
  await createCharge(stall, consignment, { imageUrls: [url] });
  const fetchPhoto = () =>
    grower.app.fetchResponse(url, { headers: grower.headers });
  expect((await fetchPhoto()).status).toBe(200);

  await postConsignmentAction(stall, consignment, 'unshare');
  expect((await fetchPhoto()).status).toBe(404);
});

test('hides a consignment that is not shared', async () => {
  await postConsignmentAction(stall, consignment, 'unshare');

  expect(await getReadStatus()).toBe(404);
});

test("hides a consignment once the consignor's phone is corrected", async () => {
  await stall.patch(`/counterparties/${consignment.counterpartyId}`, {
    phone: generatePhone(),
  });

  expect(await getReadStatus()).toBe(404);
});

test('shares nothing with a consignor who has blocked the stall', async () => {
  await postConsignmentAction(grower, consignment, 'block');

  expect(
    describeRefusal(await postConsignmentAction(stall, consignment, 'share')),
  ).toBe('409 consignor_not_found');
  expect(await getReadStatus()).toBe(404);
});

test('does not let the consignor change the consignment', async () => {
  expect(
    await listStatuses([
      postConsignmentAction(grower, consignment, 'close'),
      postCharge(grower, consignment),
    ]),
  ).toEqual([404, 404]);
});
