import { randomUUID } from 'node:crypto';
import {
  calculateOrderTotals,
  deriveOrderReference,
} from '@dawnstall/domain/orders';
import { assertQtyMatchesWeighings } from '@dawnstall/domain/weighing';
import { memoize } from 'es-toolkit';
import { capInstant, createRecordMetadata } from '../../business-time.js';
import { getCounterparty } from '../counterparties/service.js';
import { getCrateType } from '../crates/service.js';
import { getChainHead } from '../hash-chain/revisions.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { listOrderCounters } from '../orders/queries.js';
import { assignOrderNumber } from '../orders/service.js';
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

/** Reads what the order refers to. It needs the business lock, but neither `business` nor `now`. */
export async function readOrderReferences(transaction, input) {
  const { direction, deposits: depositInputs = [] } = input;
  const occurredAt = capInstant(
    input.occurredAt,
    transaction.clock.getInstant(),
  );
  const [
    counterparty,
    productsById,
    counters,
    chainHead,
    deposits,
    consignedLots,
  ] = await Promise.all([
    getCounterparty(transaction, input.counterpartyId),
    getProductsById(
      transaction,
      input.lines.map(line => line.productId),
    ),
    listOrderCounters(transaction, direction, occurredAt),
    getChainHead(transaction),
    Promise.all(
      depositInputs.map(deposit => buildDeposit(transaction, deposit)),
    ),
    listConsignedLots(transaction, input),
  ]);
  return {
    counterparty,
    productsById,
    counters,
    chainHead,
    deposits,
    consignedLots,
  };
}

/** Numbers and prices the order, and finds the accounts of its tenders. */
export async function prepareOrder(transaction, input, references) {
  const { id, direction, discountCents } = input;
  const {
    counterparty,
    productsById,
    counters,
    chainHead,
    deposits,
    consignedLots,
  } = references;
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  const tenders = await resolveTenders(transaction, input.payments);
  const number = assignOrderNumber(
    transaction,
    { direction, businessDate: metadata.businessDate },
    counters,
  );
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
  return { unpaidOrder, tenders, chainHead };
}
