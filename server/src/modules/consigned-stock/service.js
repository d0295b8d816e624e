import { RuleError } from '@dawnstall/domain/errors';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { requireRecord } from '../../errors.js';
import { markBusinessChanged } from '../../events.js';
import * as queries from './queries.js';

export {
  findAlteredLot,
  findLot as findConsignedLot,
  replaceLots,
} from './queries.js';

/** Returns the lot that a sale line or a loss names. */
export async function getConsignedLot(context, { consignedLotId, productId }) {
  const lot = requireRecord(
    await queries.findLot(context, consignedLotId),
    'consignedLot',
    consignedLotId,
  );
  if (lot.productId !== productId) {
    throw new RuleError(
      'consigned_lot_mismatch',
      `consignedLot (${consignedLotId}) is not of product (${productId})`,
    );
  }
  return lot;
}

/** Makes the devices of the consignor with whom a consignment is shared refetch it. */
export function markConsignorChanged(transaction, { recipientBusinessId }) {
  if (recipientBusinessId) {
    markBusinessChanged({ ...transaction, businessId: recipientBusinessId });
  }
}

/**
 * Posts movements, each `{ lot, kind, sourceId, lineIndex, qty, unit, packageCount, amountCents,
 * occurredAt, businessDate }`. Their values are unsigned: `kind` gives the sign.
 */
export function postConsignedMovements(transaction, movements) {
  if (movements.length === 0) {
    return;
  }
  const rows = movements.map(({ lot, qty, unit, ...movement }) => {
    const sign = ['sale', 'loss'].includes(movement.kind) ? 1 : -1;
    return {
      ...movement,
      consignmentId: lot.consignmentId,
      lotId: lot.id,
      qty: serializeQty(sign * convertQty(parseQty(qty), unit, lot.unit)),
      packageCount: movement.packageCount && sign * movement.packageCount,
      amountCents: sign * movement.amountCents,
    };
  });
  queries.insertMovements(transaction, rows);
  movements.forEach(({ lot }) => markConsignorChanged(transaction, lot));
}
