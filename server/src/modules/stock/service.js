import { prorateCents } from '@dawnstall/domain/money';
import { parseQty } from '@dawnstall/domain/quantity';
import { redactFinanceFields } from '../../authorization.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as lotQueries from './lot-queries.js';
import { coverShortages } from './position.js';
import * as queries from './queries.js';

/** Returns each product's `Position`, keyed by product id. Needs the business lock. */
export async function loadPositions(transaction, productIds) {
  const [lots, shortages] = await Promise.all([
    queries.listOpenLots(transaction, productIds),
    queries.listOpenShortages(transaction, productIds),
  ]);
  const positions = new Map(
    productIds.map(productId => [
      productId,
      { productId, lots: [], shortages: [], movements: [] },
    ]),
  );
  for (const lot of lots) {
    positions.get(lot.productId).lots.push(lot);
  }
  for (const { productId, qtyMilli, ...source } of shortages) {
    positions.get(productId).shortages.push({ source, qtyMilli });
  }
  return positions;
}

function postMovements(transaction, movements) {
  const shortageMovements = movements.filter(
    movement => movement.lotId === null,
  );
  if (movements.length > 0) {
    queries.insertMovements(transaction, movements);
  }
  if (shortageMovements.length > 0) {
    queries.upsertShortages(transaction, shortageMovements);
  }
}

/** Stores the movements that were applied to `positions` since they were loaded. */
export function savePositions(transaction, positions) {
  postMovements(
    transaction,
    [...positions.values()].flatMap(position => position.movements),
  );
}

/** Posts `movements` that increase stock, then covers their products' open shortages. */
async function increaseStock(transaction, movements) {
  postMovements(transaction, movements);
  const positions = await loadPositions(
    transaction,
    movements.map(movement => movement.productId),
  );
  positions.forEach(coverShortages);
  savePositions(transaction, positions);
}

/** Creates `lots`, each with `{ id, productId, qty, costCents, origin }` and a `MovementSource`. */
export async function receiveLots(transaction, lots) {
  queries.insertLots(transaction, lots);
  await increaseStock(
    transaction,
    lots.map(lot => ({
      ...lot,
      lotId: lot.id,
      qtyMilli: parseQty(lot.qty),
      valueCents: lot.costCents,
    })),
  );
}

/** Undoes `draws`, whose `qtyMilli` and `valueCents` are negative. */
export function returnDraws(transaction, source, draws) {
  return increaseStock(
    transaction,
    draws.map(draw => ({
      ...source,
      ...draw,
      qtyMilli: -draw.qtyMilli,
      valueCents: -draw.valueCents,
    })),
  );
}

/** Returns what `source.sourceId` drew to the same lots, and closes its open shortages. */
export async function reverseDraws(transaction, source) {
  const draws = await queries.listNetMovements(transaction, source.sourceId);
  await returnDraws(transaction, source, draws);
}

/** Returns the quantity and value of the loss `source.sourceId` to the lots that supplied it. */
export async function reverseLoss(transaction, source) {
  const draws = await queries.listLossMovements(transaction, source.sourceId);
  await returnDraws(transaction, source, draws);
}

/** Values `qtyMilli` at the cost of the product's latest receipt, or at 0 when it has none. */
export async function calculateLatestCostCents(context, productId, qtyMilli) {
  const lot = await lotQueries.findLatestReceivedLot(context, productId);
  return lot ? prorateCents(lot.costCents, qtyMilli, parseQty(lot.qty)) : 0;
}

function redactLot(context, lot) {
  return redactFinanceFields(context, lot, [
    'costCents',
    'remainingValueCents',
  ]);
}

export async function getLot(context, id) {
  const lot = await lotQueries.findLotById(context, id);
  return redactLot(context, requireRecord(lot, 'lot', id));
}

export async function listProductLots(context, productId, query) {
  const rows = await lotQueries.listProductLots(context, productId, query);
  const lots = rows.map(lot => redactLot(context, lot));
  return createPage(lots, query.limit, lot => [lot.id]);
}
