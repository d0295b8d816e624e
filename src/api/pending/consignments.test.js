import { applyQueueToConsignment } from './consignments';

const CONSIGNMENT = {
  status: 'open',
  commission: { kind: 'percentage', basisPoints: 500 },
  totals: { feeCents: 3000, advanceCents: 0, amountCents: -3000 },
  unsettledCents: -3000,
  lots: [
    {
      id: 'lot',
      unit: 'jin',
      qty: '1000.000',
      soldQty: '0.000',
      wasteQty: '0.000',
      lostQty: '0.000',
      remainingQty: '1000.000',
      packageCount: 20,
      soldPackageCount: 0,
      lostPackageCount: 0,
      salesCents: 0,
      creditCents: 0,
      netSalesCents: 0,
    },
  ],
};

/** Queues a sale of 50 kg at 4.00, less a discount of 10.00. */
function applySale(consignedLotId) {
  const body = {
    id: '6f1d3c0e-5b7a-4c1e-9a55-0c9d2f4e8b11',
    lines: [{ consignedLotId, qty: '50.000', unit: 'kg', unitPriceCents: 400 }],
    discountCents: 1000,
    payments: [],
  };
  return applyQueueToConsignment(CONSIGNMENT, [
    {
      id: body.id,
      type: 'sale',
      syncStatus: 'pending',
      body,
      labels: { lines: [] },
    },
  ]);
}

test("draws a queued sale in the lot's unit", () => {
  expect(applySale('lot').lots[0]).toMatchObject({
    soldQty: '100.000',
    remainingQty: '900.000',
    remainingPackageCount: 18,
  });
});

test('adds a queued sale to the amount owed, after discount and commission', () => {
  expect(applySale('lot').totals.amountCents).toBe(15050);
});

test("ignores a queued sale of the stall's own goods", () => {
  expect(applySale(undefined).lots).toEqual(CONSIGNMENT.lots);
});
