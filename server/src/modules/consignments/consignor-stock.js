// A consignor's first settlement removes the whole consignment from stock, as a sale and a loss.
// A later one only moves quantity between the two, on the first one's date.
import { randomUUID } from 'node:crypto';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { pick } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { postLoss, voidLoss } from '../inventory/losses.js';
import { getProduct } from '../products/service.js';
import { updateLineLoss } from '../settlements/queries.js';
import { returnLineQty } from '../stock/credits.js';
import { calculateOnHandMilli, drawStock } from '../stock/position.js';
import { loadPositions, savePositions } from '../stock/service.js';
import { isReceivedLot } from './figures.js';
import { listFirstSettlementLines } from './settlement-queries.js';

function createMovementSource(line, kind) {
  return {
    ...pick(line, ['sourceId', 'lineIndex', 'occurredAt', 'businessDate']),
    kind,
  };
}

/** Removes `qtyMilli`, of which `unsoldMilli` is a loss as far as the stock covers it. */
async function drawLine(transaction, line, { qtyMilli, unsoldMilli }) {
  const { productId } = line;
  const positions = await loadPositions(transaction, [productId]);
  const position = positions.get(productId);
  const onHandMilli = Math.max(0, calculateOnHandMilli(position));
  const lossMilli = Math.min(unsoldMilli, onHandMilli);
  if (lossMilli > 0) {
    const id = randomUUID();
    await postLoss(transaction, position, {
      id,
      productId,
      qty: serializeQty(lossMilli),
      reason: 'shrinkage',
      stage: 'sale',
      ...createRecordMetadata(transaction, line.occurredAt),
    });
    updateLineLoss(transaction, line, id);
  }
  drawStock(position, createMovementSource(line, 'sale'), qtyMilli - lossMilli);
  savePositions(transaction, positions);
}

/** Splits what the line has drawn anew. A loss that the consignor voided stays in stock. */
async function redrawLine(transaction, line, soldMilli) {
  const lossMilli = parseQty(line.lossQty);
  const unsoldMilli = Math.max(
    0,
    parseQty(line.drawnQty) + lossMilli - soldMilli,
  );
  if (unsoldMilli === lossMilli) {
    return;
  }
  if (lossMilli > 0) {
    await voidLoss(transaction, line.lossId);
  }
  if (unsoldMilli > lossMilli) {
    await returnLineQty(
      transaction,
      createMovementSource(line, 'sale_return'),
      unsoldMilli - lossMilli,
    );
  }
  await drawLine(transaction, line, {
    qtyMilli: Math.max(lossMilli, unsoldMilli),
    unsoldMilli,
  });
}

async function moveLotStock(transaction, settlement, line) {
  const lot = settlement.figures.lots[line.lineIndex];
  const product = await getProduct(transaction, line.productId);
  if (product.offInventory) {
    return;
  }
  const [qtyMilli, soldMilli] = [lot.qty, lot.soldQty].map(qty =>
    convertQty(parseQty(qty), lot.unit, product.unit),
  );
  if (settlement.settlementIndex === 0) {
    const unsoldMilli = Math.max(0, qtyMilli - soldMilli);
    await drawLine(transaction, line, { qtyMilli, unsoldMilli });
  } else if (parseQty(settlement.lines[line.lineIndex].qty) !== 0) {
    await redrawLine(transaction, line, soldMilli);
  }
}

/** Takes the consignor's transaction, after `settlement` is stored in it. */
export async function moveConsignorStock(transaction, settlement) {
  const lines = await listFirstSettlementLines(transaction, settlement);
  const lotCount = settlement.figures.lots.filter(isReceivedLot).length;
  for (const line of lines.slice(0, lotCount)) {
    await moveLotStock(transaction, settlement, line);
  }
}
