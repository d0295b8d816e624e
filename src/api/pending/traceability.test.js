import { applyQueueToConsignedLots } from './consignments';
import { applyQueueToLots, listOwnedLotDraws } from './stock';
import {
  applyDrawsToBuyers,
  applyDrawsToTrace,
  listConsignedLotDraws,
} from './traceability';

const SALE_ID = '6f1d3c0e-5b7a-4c1e-9a55-0c9d2f4e8b11';
const PRODUCT = { id: 'tomato', unit: 'kg' };
const OPEN_LOTS = [
  { id: 'older', remainingValueCents: 1000 },
  { id: 'newer', remainingValueCents: 2000 },
].map(lot => ({
  ...lot,
  productId: 'tomato',
  unit: 'kg',
  remainingQty: '10.000',
}));
const [, NEWER_LOT] = OPEN_LOTS;
const EMPTY_TRACE = {
  soldQty: '0.000',
  lostQty: '0.000',
  profit: { revenueCents: 0, costCents: 0, lossCents: 0, profitCents: 0 },
};

/** A sale of 15 kg at 4.00 to Golden Wok, less a discount of 3.00. */
function createSaleItem(consignedLotId) {
  const line = {
    productId: 'tomato',
    consignedLotId,
    qty: '15.000',
    unit: 'kg',
    unitPriceCents: 400,
  };
  return {
    id: SALE_ID,
    type: 'sale',
    body: {
      id: SALE_ID,
      counterpartyId: 'wok',
      lines: [line],
      discountCents: 300,
      payments: [],
    },
    labels: { counterparty: { name: 'Golden Wok' }, lines: [] },
  };
}

const listNewerLotDraws = item =>
  listOwnedLotDraws([item], NEWER_LOT, OPEN_LOTS);

test("adds the part of a queued sale that the older lot cannot cover to a lot's profit", () => {
  const draws = listNewerLotDraws(createSaleItem());

  expect(applyDrawsToTrace(EMPTY_TRACE, draws, NEWER_LOT)).toMatchObject({
    soldQty: '5.000',
    profit: { revenueCents: 1900, costCents: 1000, profitCents: 900 },
  });
});

test('closes the lot that a queued sale empties', () => {
  expect(
    applyQueueToLots(OPEN_LOTS, [createSaleItem()], PRODUCT),
  ).toMatchObject([
    { id: 'newer', remainingQty: '5.000', remainingValueCents: 1000 },
  ]);
});

test('takes a queued loss from the lot that it names', () => {
  const draws = listNewerLotDraws({
    type: 'loss',
    body: { productId: 'tomato', lotId: 'newer', qty: '2.000', unit: 'kg' },
  });

  expect(applyDrawsToTrace(EMPTY_TRACE, draws, NEWER_LOT)).toMatchObject({
    lostQty: '2.000',
    profit: { lossCents: 400, profitCents: -400 },
  });
});

test("adds a queued sale to a consigned lot's commission", () => {
  const lot = {
    id: 'lot',
    unit: 'jin',
    qty: '1000.000',
    soldQty: '0.000',
    wasteQty: '0.000',
    lostQty: '0.000',
    salesCents: 0,
    creditCents: 0,
  };
  const items = [createSaleItem(lot.id)];
  const consignment = {
    commission: { kind: 'percentage', basisPoints: 500 },
    lots: applyQueueToConsignedLots([lot], items),
  };
  const draws = listConsignedLotDraws(items, lot);

  expect(
    applyDrawsToTrace(EMPTY_TRACE, draws, { ...lot, consignment }),
  ).toMatchObject({
    soldQty: '30.000',
    profit: { revenueCents: 5700, profitCents: 285 },
  });
});

describe('buyers', () => {
  function applySale(buyers) {
    return applyDrawsToBuyers(buyers, listNewerLotDraws(createSaleItem()), [
      { id: 'wok', phone: '13900001001' },
    ]);
  }

  const createBuyer = (id, orderId) => ({
    id,
    qty: '3.000',
    orderCount: 1,
    orders: [{ id: orderId }],
  });

  test("ranks a queued sale's new buyer, with their phone", () => {
    expect(applySale([createBuyer('canteen', 'earlier')])).toMatchObject([
      { name: 'Golden Wok', phone: '13900001001', qty: '5.000' },
      { id: 'canteen' },
    ]);
  });

  test("adds a queued sale to its buyer's row", () => {
    expect(applySale([createBuyer('wok', 'earlier')])).toMatchObject([
      { qty: '8.000', orderCount: 2 },
    ]);
  });

  test('ignores a queued sale that the server already lists', () => {
    expect(applySale([createBuyer('wok', SALE_ID)])).toMatchObject([
      { qty: '3.000', orderCount: 1 },
    ]);
  });
});
