// Stock received without a supplier: own harvest or opening stock.
import { parseTypedQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { getProductsById } from '../products/service.js';
import { startTrackingProducts } from '../products/tracking.js';
import { listReceivedLots, postReceipt } from '../stock/receipts.js';
import { getLot } from '../stock/service.js';
import { recordShipment } from '../traceability/shipments.js';

/** Throws when `qty` has more decimal places than `unit` takes. */
function convertToProductUnit(product, { qty, unit = product.unit }) {
  return serializeQty(convertQty(parseTypedQty(qty, unit), unit, product.unit));
}

/** An off-inventory product becomes a stocked one. */
async function receiveOwnStock(transaction, input) {
  const { id, occurredAt } = input;
  const { lines: lots } = await recordShipment(
    transaction,
    'stockReceipt',
    input,
    input.lots,
  );
  const productsById = await getProductsById(
    transaction,
    lots.map(lot => lot.productId),
  );
  await startTrackingProducts(transaction, lots);
  await postReceipt(
    transaction,
    { id, ...createRecordMetadata(transaction, occurredAt) },
    lots.map((lot, lineIndex) => ({
      ...lot,
      lineIndex,
      qty: convertToProductUnit(productsById.get(lot.productId), lot),
    })),
  );
}

async function getReceipt(context, id) {
  const lots = await listReceivedLots(context, id);
  return {
    id,
    lots: await Promise.all(lots.map(lot => getLot(context, lot.id))),
  };
}

export function createLot(context, input) {
  const { id, productId, qty, costCents, origin } = input;
  return createIdempotently(context, {
    operation: 'createLot',
    content: input,
    async create(transaction) {
      const lots = [{ lotId: id, productId, qty, costCents, origin }];
      await receiveOwnStock(transaction, { ...input, lots });
      return getLot(transaction, id);
    },
    load: getLot,
  });
}

export function createReceipt(context, input) {
  return createIdempotently(context, {
    operation: 'createReceipt',
    content: input,
    async create(transaction) {
      await receiveOwnStock(transaction, input);
      return getReceipt(transaction, input.id);
    },
    load: getReceipt,
  });
}
