import { expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  confirmSettlement,
  createCharge,
  createSharedConsignment,
  recordConsignedLoss,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import {
  downloadWorkbook,
  exportBusiness,
  readSummary,
} from '../support/exports.js';

/** Of 1,000 jin, 900 sell for 1,800.00 and 50 rot. Commission is 90.00 and freight 30.00. */
async function createSettledConsignment() {
  const stall = await createTestBusiness();
  const consignor = await createTestBusiness({
    app: stall.app,
    name: 'Zhao Farm',
  });
  const consignment = await createSharedConsignment(
    stall,
    consignor.user.phone,
  );
  await sellConsigned(stall, consignment, { qty: '900' });
  await recordConsignedLoss(stall, consignment);
  await createCharge(stall, consignment);
  return {
    stall,
    consignor,
    consignment,
    settlement: await settleConsignment(stall, consignment),
  };
}

function exportSettlement(business, { id }) {
  return downloadWorkbook(business, `/settlements/${id}/export`);
}

test('gives the consignor the figures, goods and fees of a settlement', async () => {
  const { consignor, settlement } = await createSettledConsignment();

  const workbook = await exportSettlement(consignor, settlement);

  expect({ ...workbook, Summary: readSummary(workbook) }).toMatchObject({
    Summary: {
      Stall: 'Test stall',
      Consignor: 'Zhao Farm',
      'Commission rate': 0.05,
      'Owed to consignor': 1680,
    },
    Goods: [{ Sold: 900, Lost: 50, Shrinkage: 50, 'Net sales': 1800 }],
    'Consignment fees': [{ Type: 'Freight', Amount: 30 }],
  });
});

test('deducts what was settled before from a supplementary settlement', async () => {
  const { stall, consignment } = await createSettledConsignment();
  await createCharge(stall, consignment);

  const workbook = await exportSettlement(
    stall,
    await settleConsignment(stall, consignment),
  );

  expect(readSummary(workbook)).toMatchObject({
    Fees: 60,
    'Settled before': 1680,
    'Owed to consignor': -30,
  });
});

test("lists consignments in the stall's export, apart from its orders", async () => {
  const { stall } = await createSettledConsignment();
  const consignmentNumber = { 'Consignment no.': 'C270109-001' };

  expect(await exportBusiness(stall)).toMatchObject({
    Orders: [{ Total: 1800 }],
    'Order lines': [consignmentNumber],
    Losses: [consignmentNumber],
    Consignments: [{ Status: 'Settled', Sold: 900, Shrinkage: 50 }],
    'Consignment fees': [{ ...consignmentNumber, Amount: 30 }],
    Settlements: [{ Commission: 90, 'Owed to consignor': 1680, Due: 1680 }],
  });
});

test("lists a confirmed settlement in the consignor's export, without the stall's sales", async () => {
  const { consignor, settlement } = await createSettledConsignment();
  await confirmSettlement(consignor, settlement);

  expect(await exportBusiness(consignor)).toMatchObject({
    Orders: [],
    Consignments: [],
    Settlements: [{ 'Our role': 'Consignor', 'Net sales': 1800 }],
  });
});
