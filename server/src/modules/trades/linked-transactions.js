import {
  runBusinessTransaction,
  runLinkedTransaction,
} from '../../db/transactions.js';
import { ApiError, NotFoundError } from '../../errors.js';
import { findLink } from '../links/counterparty-queries.js';
import { findReceivedOrderLink } from '../links/order-queries.js';
import { findOrderParty } from './queries.js';

/** Returns `transaction` with the link that `getLinkedLedger` reads. Both locks must be held. */
export function attachLink(transaction, link, otherTransaction) {
  return {
    ...transaction,
    lockedCounterpartyId: link.counterpartyId,
    linkedLedger: {
      linkId: link.id,
      counterpartyId: link.linkedCounterpartyId,
      transaction: otherTransaction,
    },
  };
}

/**
 * Returns the other business's `{ linkId, counterpartyId, transaction }`, or null when the
 * counterparty is not linked.
 */
export function getLinkedLedger(transaction, counterpartyId) {
  if (transaction.lockedCounterpartyId !== counterpartyId) {
    throw new Error(
      `transaction is not from runCounterpartyTransaction for counterparty (${counterpartyId})`,
    );
  }
  return transaction.linkedLedger;
}

/**
 * Runs `callback(transaction)` under the business lock and, for a linked counterparty, the other
 * business's lock. It must take the first lock: call `createIdempotently(transaction, …)` inside it.
 */
export async function runCounterpartyTransaction(
  context,
  counterpartyId,
  callback,
) {
  const link = await findLink(context, counterpartyId);
  async function runIfLinkUnchanged(transaction) {
    const currentLink = await findLink(transaction, counterpartyId);
    return currentLink?.id === link?.id
      ? { result: await callback(transaction) }
      : null;
  }
  const outcome = await (link
    ? runLinkedTransaction(
        context,
        link.linkedBusinessId,
        (transaction, otherTransaction) =>
          runIfLinkUnchanged(attachLink(transaction, link, otherTransaction)),
      )
    : runBusinessTransaction(context, transaction =>
        runIfLinkUnchanged({
          ...transaction,
          lockedCounterpartyId: counterpartyId,
          linkedLedger: null,
        }),
      ));
  // A link that changed before the lock was taken needs other locks, so a new transaction.
  return outcome
    ? outcome.result
    : runCounterpartyTransaction(context, counterpartyId, callback);
}

/** Runs `callback(transaction, { counterpartyId, direction })` under the locks that the order needs. */
export async function runOrderTransaction(context, orderId, callback) {
  const party = await findOrderParty(context, orderId);
  if (!party) {
    throw (await findReceivedOrderLink(context, orderId))
      ? new ApiError(
          403,
          'order_not_confirmed',
          `order (${orderId}) is another business's until it is confirmed`,
        )
      : new NotFoundError('order', orderId);
  }
  return runCounterpartyTransaction(
    context,
    party.counterpartyId,
    transaction => callback(transaction, party),
  );
}
