import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { createIdempotently } from '../../db/transactions.js';
import { getPayment } from '../payments/service.js';
import { runOrderTransaction } from './linked-transactions.js';
import { postPayment } from './post-payment.js';

/** On a purchase that is shared with its seller, the payment is a report that stays pending. */
export function payOrder(context, orderId, input) {
  return runOrderTransaction(
    context,
    orderId,
    (lockedContext, { counterpartyId, direction }) =>
      createIdempotently(lockedContext, {
        operation: 'payOrder',
        content: { ...input, orderId },
        create: transaction =>
          postPayment(transaction, {
            ...input,
            counterpartyId,
            side: LEDGER_SIDES[direction],
            allocations: [{ orderId, amountCents: input.amountCents }],
          }),
        load: getPayment,
      }),
  );
}
