import { randomUUID } from 'node:crypto';
import {
  calculateOrderTotals,
  deriveOrderReference,
} from '@dawnstall/domain/orders';
import { assertQtyMatchesWeighings } from '@dawnstall/domain/weighing';
import { memoize } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { getCounterparty } from '../counterparties/service.js';
import { getCrateType } from '../crates/service.js';
import { getChainHead } from '../hash-chain/revisions.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { allocateOrderNumber } from '../orders/service.js';
import { getProductsById } from '../products/service.js';
import { listConsignedLots } from './consigned-lines.js';

function buildLine(line, { name, offInventory }, consignedLot) {
  assertQtyMatchesWeighings(line);
  return {
    id: randomUUID(),
    productName: name,
    origin: null,
    offInventory,
    packageCount: null,
    grossWeights: null,
    tare: null,
    consignedLotId: null,
    ...line,
    ...(consignedLot && { origin: consignedLot.origin, offInventory: true }),
  };
}

async function buildDeposit(transaction, deposit) {
  const { name } = await getCrateType(transaction, deposit.crateTypeId);
  return { id: randomUUID(), crateTypeName: name, ...deposit };
}

/** Tenders with the same method share one lookup, which may create the method's account. */
function resolveTenders(transaction, tenders) {
  const resolveAccount = memoize(
    tender => resolvePaymentAccount(transaction, tender),
    { getCacheKey: tender => tender.accountId ?? tender.method },
  );
  return Promise.all(
    tenders.map(async tender => ({
      ...tender,
      account: await resolveAccount(tender),
    })),
  );
}

/** Numbers the order and reads what storing it needs, in one round trip. */
export async function prepareOrder(transaction, input) {
  const { id, direction, discountCents, deposits: depositInputs = [] } = input;
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  const [
    counterparty,
    productsById,
    deposits,
    tenders,
    number,
    chainHead,
    consignedLots,
  ] = await Promise.all([
    getCounterparty(transaction, input.counterpartyId),
    getProductsById(
      transaction,
      input.lines.map(line => line.productId),
    ),
    Promise.all(
      depositInputs.map(deposit => buildDeposit(transaction, deposit)),
    ),
    resolveTenders(transaction, input.payments),
    allocateOrderNumber(transaction, { ...metadata, direction }),
    getChainHead(transaction),
    listConsignedLots(transaction, input),
  ]);
  const lines = input.lines.map((line, index) =>
    buildLine(line, productsById.get(line.productId), consignedLots[index]),
  );
  const unpaidOrder = {
    id,
    kind: 'order',
    number,
    reference: deriveOrderReference(id),
    direction,
    counterpartyId: counterparty.id,
    counterparty: { name: counterparty.name, isWalkIn: counterparty.isWalkIn },
    ...calculateOrderTotals({ lines, deposits, discountCents }),
    paidCents: 0,
    creditedCents: 0,
    reservedCents: 0,
    paymentAttempts: [],
    creditNotes: [],
    replacesOrderId: input.replacedOrder?.id ?? null,
    replacedByOrderId: null,
    link: null,
    needsStockRemoval: false,
    confirmedAt: null,
    cancelledAt: null,
    ...metadata,
  };
  return {
    unpaidOrder,
    counterparty,
    productsById,
    tenders,
    chainHead,
    consignedLots,
  };
}
