// The ledger entries that orders and payments produce.
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { createRecordMetadata } from '../../business-time.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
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

/** Stores an unallocated payment with the order's counterparty, and moves both balances. */
export async function postPayment(
  transaction,
  { counterpartyId, direction },
  input,
) {
  const account = await resolvePaymentAccount(transaction, input);
  const { id, amountCents, method } = input;
  const payment = {
    id,
    counterpartyId,
    side: LEDGER_SIDES[direction],
    accountId: account.id,
    accountName: account.name,
    amountCents,
    allocatedCents: 0,
    method,
    status: 'succeeded',
    ...createRecordMetadata(transaction, input.occurredAt),
  };
  const entry = { ...payment, kind: 'payment', sourceId: id };
  await Promise.all([
    insertPayment(transaction, payment),
    postCounterpartyEntry(transaction, { ...entry, amountCents: -amountCents }),
    postAccountEntry(transaction, {
      ...entry,
      amountCents: direction === 'sale' ? amountCents : -amountCents,
    }),
  ]);
  return payment;
}
