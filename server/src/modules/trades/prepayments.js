// A prepayment is the unallocated part of a succeeded payment. A party is `{ counterpartyId, side }`.
import { findPrepayment } from '../payments/service.js';
import { sumOpenItems } from './open-item-queries.js';

/**
 * Lists the party's payments that have `unallocatedCents`, oldest first. The balance gives their
 * total, so the search stops at the oldest of them instead of reading the whole history.
 */
export async function listPrepayments(context, party) {
  let { unallocatedCents: remainingCents } = await sumOpenItems(context, party);
  const prepayments = [];
  while (remainingCents > 0) {
    const payment = await findPrepayment(context, party, prepayments[0]);
    if (!payment) {
      break;
    }
    const unallocatedCents = payment.amountCents - payment.allocatedCents;
    prepayments.unshift({ ...payment, unallocatedCents });
    remainingCents -= unallocatedCents;
  }
  return prepayments;
}
