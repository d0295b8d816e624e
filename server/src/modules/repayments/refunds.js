import { createIdempotently } from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { runCounterpartyTransaction } from '../trades/linked-transactions.js';
import { postRefunds } from '../trades/post-refunds.js';

/** Returns the counterparty with its new balance. */
export function createRefund(context, input) {
  const { counterpartyId } = input;
  const load = transaction => getCounterparty(transaction, counterpartyId);
  return runCounterpartyTransaction(context, counterpartyId, lockedContext =>
    createIdempotently(lockedContext, {
      operation: 'createRefund',
      content: input,
      async create(transaction) {
        await load(transaction);
        await postRefunds(transaction, input);
        return load(transaction);
      },
      load,
    }),
  );
}
