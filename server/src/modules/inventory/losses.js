import { addDays } from '@dawnstall/domain/dates';
import { parseQty, parseTypedQty } from '@dawnstall/domain/quantity';
import { compact, omit, uniq } from 'es-toolkit';
import { redactFinanceFields } from '../../authorization.js';
import { createRecordMetadata, getBusinessDate } from '../../business-time.js';
import {
  createIdempotently,
  readSnapshot,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { NotFoundError, requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { getCurrentBusiness } from '../businesses/service.js';
import { getProduct } from '../products/service.js';
import { startTrackingProducts } from '../products/tracking.js';
import { drawLoss } from '../stock/draw-loss.js';
import {
  getLot,
  loadPositions,
  reverseLoss,
  savePositions,
} from '../stock/service.js';
import { attachUploads } from '../uploads/service.js';
import { postConsignedLoss, reverseConsignedLoss } from './consigned-losses.js';
import * as queries from './loss-queries.js';

const SUMMARY_DAY_COUNT = 7;

function redactValue(context, record) {
  return redactFinanceFields(context, record, ['valueCents']);
}

function serializeLoss(context, row) {
  return redactValue(context, omit(row, ['sequenceNumber']));
}

export async function getLoss(context, id) {
  const row = await queries.findLossById(context, id);
  return serializeLoss(context, requireRecord(row, 'loss', id));
}

export function listLosses(context, query) {
  return readSnapshot(context, async snapshot => {
    const { items, nextCursor } = createPage(
      await queries.listLosses(snapshot, query),
      query.limit,
      row => [row.businessDate, row.occurredAt, row.sequenceNumber],
    );
    const dates = uniq(items.map(row => row.businessDate));
    const dayTotals = await queries.sumLossesByDate(snapshot, query, dates);
    const hasTotal = query.startDate && !query.cursor;
    return {
      ...(hasTotal &&
        redactValue(context, await queries.sumLosses(snapshot, query))),
      items: items.map(row => serializeLoss(context, row)),
      nextCursor,
      dayTotals: dayTotals.map(totals => redactValue(context, totals)),
    };
  });
}

export async function getLossSummary(context) {
  const business = await getCurrentBusiness(context);
  const endDate = getBusinessDate(business, context.clock.getInstant());
  const period = {
    startDate: addDays(endDate, 1 - SUMMARY_DAY_COUNT),
    endDate,
  };
  const totals = await queries.sumLossesAndSoldCost(context, period);
  return redactFinanceFields(context, { ...period, ...totals }, [
    'lossCents',
    'soldCostCents',
  ]);
}

/** Stores `loss`, which has its record metadata, and draws it from `position`. The caller saves that. */
export async function postLoss(transaction, position, loss) {
  const { id, qty, lotId, occurredAt, businessDate } = loss;
  const valueCents = drawLoss(
    position,
    { sourceId: id, lineIndex: 0, occurredAt, businessDate },
    { qtyMilli: parseQty(qty), lotId },
  );
  await queries.insertLoss(transaction, { ...loss, valueCents });
  return valueCents;
}

async function postOwnedLoss(transaction, loss) {
  const { productId, lotId } = loss;
  if (lotId && (await getLot(transaction, lotId)).productId !== productId) {
    throw new NotFoundError('lot', lotId);
  }
  const positions = await loadPositions(transaction, [productId]);
  await postLoss(transaction, positions.get(productId), loss);
  savePositions(transaction, positions);
}

async function reverseOwnedLoss(transaction, loss) {
  // A product that the loss emptied may have become off-inventory, which cannot hold stock.
  await startTrackingProducts(transaction, [loss]);
  await reverseLoss(transaction, {
    ...createRecordMetadata(transaction),
    kind: 'loss_void',
    sourceId: loss.id,
  });
}

async function recordLoss(transaction, input) {
  const { id, productId } = input;
  const { unit } = await getProduct(transaction, productId);
  // Throws when qty has more decimal places than the product's unit takes.
  parseTypedQty(input.qty, unit);
  const loss = {
    ...input,
    unit,
    ...createRecordMetadata(transaction, input.occurredAt),
  };
  await (loss.consignedLotId
    ? postConsignedLoss(transaction, loss)
    : postOwnedLoss(transaction, loss));
  await attachUploads(transaction, compact([input.photoUrl]), {
    recordType: 'loss',
    recordId: id,
    capability: 'trade',
  });
  return getLoss(transaction, id);
}

export function createLoss(context, input) {
  return createIdempotently(context, {
    operation: 'createLoss',
    content: input,
    create: transaction => recordLoss(transaction, input),
    load: getLoss,
  });
}

/** Returns the loss's quantity and value to stock. Voiding it again changes nothing. */
export function voidLoss(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const loss = await getLoss(transaction, id);
    if (loss.voidedAt) {
      return loss;
    }
    await queries.markLossVoided(transaction, id);
    await (loss.consignedLotId
      ? reverseConsignedLoss(transaction, loss)
      : reverseOwnedLoss(transaction, loss));
    return getLoss(transaction, id);
  });
}
