// The ledger entries that orders and payments produce, in one business.
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { createRecordMetadata } from '../../business-time.js';
import { postAccountEntry, postCounterpartyEntry } from '../ledger/entries.js';
import { insertPayment } from '../payments/service.js';

/** Posts `{ kind, amountCents, occurredAt, businessDate }` to the order's side of its counterparty. */
export function postOrderEntry(transaction, order, entry) {
  return postCounterpartyEntry(transaction, {
    ...entry,
    counterpartyId: order.counterpartyId,
    side: LEDGER_SIDES[order.direction],
    sourceId: order.id,
  });
}

export function postPaymentAccountEntry(transaction, payment) {
  const { id, side, amountCents } = payment;
  return postAccountEntry(transaction, {
    ...payment,
    kind: 'payment',
    sourceId: id,
    amountCents: side === 'receivable' ? amountCents : -amountCents,
  });
}

export function getEntryKind({ refundedPaymentId }) {
  return refundedPaymentId ? 'refund' : 'payment';
}

/** Moves the counterparty's balance and, if the payment has one, its account. */
export function postPaymentEntries(
  transaction,
  payment,
  kind = getEntryKind(payment),
) {
  return Promise.all([
    postCounterpartyEntry(transaction, {
      ...payment,
      kind,
      sourceId: payment.id,
      amountCents: -payment.amountCents,
    }),
    payment.accountId && postPaymentAccountEntry(transaction, payment),
  ]);
}

/** Stores an unallocated payment, with its entries if it has succeeded. `account` may be null. */
export async function storePayment(transaction, input, account) {
  const { status = 'succeeded', source = 'manual', providerRef = null } = input;
  const payment = {
    id: input.id,
    counterpartyId: input.counterpartyId,
    side: input.side,
    accountId: account?.id ?? null,
    accountName: account?.name ?? null,
    amountCents: input.amountCents,
    refundedPaymentId: input.refundedPaymentId ?? null,
    allocatedCents: 0,
    openingCents: 0,
    method: input.method,
    status,
    statusReason: null,
    statusChangedAt: null,
    source,
    providerRef,
    linkId: null,
    ...createRecordMetadata(transaction, input.occurredAt),
  };
  await Promise.all([
    insertPayment(transaction, payment),
    status === 'succeeded' && postPaymentEntries(transaction, payment),
  ]);
  return payment;
}
