import { randomUUID } from 'node:crypto';
import {
  assertCommissionApplies,
  isLotInUse,
} from '@dawnstall/domain/consignments';
import { RuleError } from '@dawnstall/domain/errors';
import { parseTypedQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { findConsignedLot, replaceLots } from '../consigned-stock/service.js';
import { getCounterparty } from '../counterparties/service.js';
import { allocateOrderNumber } from '../orders/service.js';
import { getProductsById } from '../products/service.js';
import {
  recordShipment,
  updateCertificates,
} from '../traceability/shipments.js';
import * as queries from './queries.js';
import { getConsignment } from './read-consignments.js';
import { assertStatusNotIn, changeConsignment } from './transactions.js';

async function assertConsignorValid(transaction, consignorId) {
  if ((await getCounterparty(transaction, consignorId)).isWalkIn) {
    throw new RuleError(
      'consignor_is_walk_in',
      `consignorId (${consignorId}) is the walk-in counterparty`,
    );
  }
}

/** A lot keeps its product, because a queued sale may name both. Another product makes a new lot. */
async function resolveLotId(transaction, { id, productId }, storedLots) {
  const storedLot = storedLots.find(lot => lot.id === id);
  if (storedLot) {
    return storedLot.productId === productId ? id : randomUUID();
  }
  return id && !(await findConsignedLot(transaction, id)) ? id : randomUUID();
}

/** Validates `input`, and returns its lots, each with its `id` and `unit`. */
async function buildLots(transaction, input, storedLots = []) {
  await assertConsignorValid(transaction, input.consignorId);
  const productsById = await getProductsById(
    transaction,
    input.lots.map(lot => lot.productId),
  );
  const lots = [];
  for (const lot of input.lots) {
    const product = productsById.get(lot.productId);
    const unit = lot.unit ?? product.unit;
    // Throws for a qty that is too precise, or a unit that does not convert.
    convertQty(parseTypedQty(lot.qty, unit), unit, product.unit);
    const id = await resolveLotId(transaction, lot, storedLots);
    lots.push({ ...lot, id, unit });
  }
  assertCommissionApplies(input.commission, lots);
  return lots;
}

/** Stores a parsed `ConsignmentInput` under the business lock. Returns its lots. */
async function postConsignment(transaction, input) {
  const { lines: lots, plate } = await recordShipment(
    transaction,
    'consignment',
    input,
    await buildLots(transaction, input),
  );
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  const number = await allocateOrderNumber(transaction, {
    ...metadata,
    direction: 'consignment',
  });
  queries.insertConsignment(transaction, {
    ...input,
    ...metadata,
    number,
    plate: input.plate ?? plate,
  });
  await replaceLots(transaction, input.id, lots);
  return lots;
}

export function createConsignment(context, input) {
  return createIdempotently(context, {
    operation: 'createConsignment',
    content: input,
    async create(transaction) {
      await postConsignment(transaction, input);
      return getConsignment(transaction, input.id);
    },
    load: getConsignment,
  });
}

function assertUsedLotsKept(storedLots, lots) {
  const droppedLot = storedLots
    .filter(isLotInUse)
    .find(
      ({ id, unit }) => !lots.some(lot => lot.id === id && lot.unit === unit),
    );
  if (droppedLot) {
    throw new RuleError(
      'consigned_lot_in_use',
      `consignedLot (${droppedLot.id}) has sales or losses`,
      { name: droppedLot.productName },
    );
  }
}

export function updateConsignment(context, id, input) {
  return changeConsignment(context, id, async (transaction, consignment) => {
    assertStatusNotIn(consignment, ['settled', 'voided']);
    const lots = await buildLots(transaction, input, consignment.lots);
    assertUsedLotsKept(consignment.lots, lots);
    queries.updateTerms(transaction, id, input);
    await replaceLots(transaction, id, lots);
    await updateCertificates(transaction, 'consignment', { ...input, id });
  });
}
