import { RuleError } from '@dawnstall/domain/errors';
import { createRecordMetadata } from '../../business-time.js';
import { runBusinessTransaction } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { startTrackingProducts } from '../products/tracking.js';
import { findLotForVoid, voidLots } from '../stock/receipts.js';
import { getLot } from '../stock/service.js';

/** Removes the lot's received quantity from stock. Voiding it again changes nothing. */
export function voidLot(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const lot = requireRecord(await findLotForVoid(transaction, id), 'lot', id);
    if (lot.orderId) {
      throw new RuleError(
        'lot_has_order',
        `lot (${id}) belongs to order (${lot.orderId}), which must be cancelled instead`,
        { orderId: lot.orderId },
      );
    }
    if (!lot.voidedAt) {
      await startTrackingProducts(transaction, [lot]);
      await voidLots(transaction, [{ ...lot, lineIndex: 0 }], {
        ...createRecordMetadata(transaction),
        kind: 'lot_void',
        sourceId: id,
      });
    }
    return getLot(transaction, id);
  });
}
