import { assertOrderCancellable } from '@dawnstall/domain/orders';
import { canCancelOrder } from '@dawnstall/domain/permissions';
import { createRecordMetadata } from '../../business-time.js';
import { runBusinessTransaction } from '../../db/transactions.js';
import { ApiError } from '../../errors.js';
import { reverseDraws } from '../stock/service.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';
import { postOrderEntry } from './postings.js';

/** Reverses the order's stock movements and balance. Cancelling it again changes nothing. */
export function cancelOrder(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const order = await getVerifiedOrder(transaction, id);
    if (!canCancelOrder(transaction, order)) {
      throw new ApiError(
        403,
        'not_permitted',
        `order (${id}) was issued by another member`,
      );
    }
    if (order.cancelledAt) {
      return order;
    }
    assertOrderCancellable(order);
    const cancelledOrder = await reviseOrder(
      transaction,
      { ...order, cancelledAt: transaction.now },
      'cancel',
    );
    const metadata = createRecordMetadata(transaction);
    await reverseDraws(transaction, {
      ...metadata,
      kind: 'sale_cancellation',
      sourceId: id,
    });
    await postOrderEntry(transaction, order, {
      ...metadata,
      kind: 'order_cancellation',
      amountCents: -order.totalCents,
    });
    return cancelledOrder;
  });
}
