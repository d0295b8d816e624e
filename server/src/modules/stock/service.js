import { parseQty } from '@dawnstall/domain/quantity';
import { redactFinanceFields } from '../../authorization.js';
import { requireRecord } from '../../errors.js';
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

async function postMovements(transaction, movements) {
  const shortageMovements = movements.filter(
    movement => movement.lotId === null,
  );
  await Promise.all([
    movements.length > 0 && queries.insertMovements(transaction, movements),
    shortageMovements.length > 0 &&
      queries.upsertShortages(transaction, shortageMovements),
  ]);
}

/** Stores the movements that were applied to `positions` since they were loaded. */
export function savePositions(transaction, positions) {
  return postMovements(
    transaction,
    [...positions.values()].flatMap(position => position.movements),
  );
}

/** Posts `movements` that increase stock, then covers their products' open shortages. */
async function increaseStock(transaction, movements) {
  await postMovements(transaction, movements);
  const positions = await loadPositions(
    transaction,
    movements.map(movement => movement.productId),
  );
  positions.forEach(coverShortages);
  await savePositions(transaction, positions);
}

/** Creates `lots`, each with `{ id, productId, qty, costCents, origin }` and a `MovementSource`. */
export async function receiveLots(transaction, lots) {
  await queries.insertLots(transaction, lots);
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

/** Returns what `source.sourceId` drew to the same lots, and closes its open shortages. */
export async function reverseDraws(transaction, source) {
  const draws = await queries.listNetMovements(transaction, source.sourceId);
  await increaseStock(
    transaction,
    draws.map(draw => ({
      ...source,
      ...draw,
      qtyMilli: -draw.qtyMilli,
      valueCents: -draw.valueCents,
    })),
  );
}

export async function getLot(context, id) {
  const lot = requireRecord(await queries.findLotById(context, id), 'lot', id);
  return redactFinanceFields(context, lot, [
    'costCents',
    'remainingValueCents',
  ]);
}
