// Posts credits that the domain has valued. Each takes an order that `getVerifiedOrder` returned in
// the transaction that `runCounterpartyTransaction` opened for its counterparty.
import { randomUUID } from 'node:crypto';
import { calculateWaiver, RETURN_KINDS } from '@dawnstall/domain/credit-notes';
import { isReceivedOrder, isSharedOrder } from '@dawnstall/domain/orders';
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { sortBy } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { ApiError } from '../../errors.js';
import { decreaseOutstandingCount } from '../crates/deposit-queries.js';
import { insertCreditNote } from '../credit-notes/queries.js';
import { postCounterpartyEntry } from '../ledger/entries.js';
import { insertPendingStockRemoval } from '../links/order-queries.js';
import { postAllocation } from './allocations.js';
import { creditConsignedLines } from './consigned-lines.js';
import {
  creditPurchaseLots,
  listStockedCredits,
  restockSaleReturns,
} from './credit-stock.js';
import { getLinkedLedger } from './linked-transactions.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';
import { notifyAboutOrder } from './trade-notifications.js';

/** Releases `payments`, last first, until `creditCents` is due. Returns the order. */
async function releaseExcessPayments(
  transaction,
  paidOrder,
  creditCents,
  payments = paidOrder.payments,
) {
  let order = paidOrder;
  for (const { id, allocatedCents } of payments.toReversed()) {
    const releasedCents = Math.min(
      allocatedCents,
      creditCents - order.dueCents,
    );
    if (releasedCents > 0) {
      const release = { order, amountCents: -releasedCents };
      order = await postAllocation(transaction, id, release, 'release_payment');
    }
  }
  return order;
}

/** Credits the order in `transaction`'s ledger only, and moves no stock. Returns the order. */
async function creditInLedger(transaction, uncreditedOrder, input) {
  const {
    id,
    lines,
    totalCents,
    depositCents,
    note = null,
    crateReturnId,
  } = input;
  const order = await releaseExcessPayments(
    transaction,
    uncreditedOrder,
    totalCents,
    input.sortedPayments,
  );
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  const creditNote = {
    id,
    orderId: order.id,
    lines,
    totalCents,
    depositCents,
    note,
    ...metadata,
  };
  insertCreditNote(transaction, order, { ...creditNote, crateReturnId });
  postCounterpartyEntry(transaction, {
    ...metadata,
    counterpartyId: order.counterpartyId,
    side: LEDGER_SIDES[order.direction],
    kind: 'credit_note',
    sourceId: id,
    amountCents: -totalCents,
  });
  for (const { kind, lineId, count } of lines) {
    if (kind === 'crate_return') {
      decreaseOutstandingCount(transaction, order.id, { id: lineId, count });
    }
  }
  return reviseOrder(
    transaction,
    {
      ...order,
      creditedCents: order.creditedCents + totalCents,
      creditNotes: [...order.creditNotes, creditNote],
    },
    'credit',
  );
}

function listLineIds({ lines, deposits }) {
  return [...lines, ...deposits].map(line => line.id);
}

/**
 * A payment that was released before confirmation and allocated again after it has another index in
 * `purchase`. The order of `sale` makes a credit release the same payments in both ledgers.
 */
function sortPaymentsBySale(purchase, sale) {
  const paymentIds = sale.payments.map(payment => payment.id);
  return sortBy(purchase.payments, [({ id }) => paymentIds.indexOf(id)]);
}

/**
 * Copies `creditNotes` of `sale` to the recipient's purchase, whose lines have the same indexes.
 * Takes the recipient's transaction, moves no stock, and returns the purchase.
 */
export async function copyCreditNotes(transaction, sale, creditNotes) {
  let purchase = await getVerifiedOrder(transaction, sale.id);
  const saleLineIds = listLineIds(sale);
  const purchaseLineIds = listLineIds(purchase);
  for (const creditNote of creditNotes) {
    purchase = await creditInLedger(transaction, purchase, {
      ...creditNote,
      id: randomUUID(),
      sortedPayments: sortPaymentsBySale(purchase, sale),
      lines: creditNote.lines.map(line => ({
        ...line,
        lineId:
          line.lineId && purchaseLineIds[saleLineIds.indexOf(line.lineId)],
      })),
    });
  }
  return purchase;
}

/** The seller never moves the recipient's stock, so a return is left to `removePendingStock`. */
async function mirrorCreditNote(sellerTransaction, sale, creditNote) {
  const { transaction } = getLinkedLedger(
    sellerTransaction,
    sale.counterpartyId,
  );
  const purchase = await copyCreditNotes(transaction, sale, [creditNote]);
  await creditPurchaseLots(transaction, purchase, ['allowance']);
  const returns = listStockedCredits(
    purchase,
    purchase.creditNotes.at(-1),
    RETURN_KINDS,
  );
  if (returns.length > 0 && !purchase.needsStockRemoval) {
    await insertPendingStockRemoval(transaction, purchase.id);
  }
  await notifyAboutOrder(transaction, 'order_credited', {
    ...purchase,
    totalCents: creditNote.totalCents,
  });
}

/** Posts `{ id, note?, crateReturnId? }` with the result of `calculateCreditNote`. Returns the order. */
export async function postCreditNote(transaction, uncreditedOrder, creditNote) {
  if (isReceivedOrder(uncreditedOrder)) {
    throw new ApiError(
      403,
      'credit_by_seller_only',
      `order (${uncreditedOrder.id}) was issued by another business`,
    );
  }
  const order = await creditInLedger(transaction, uncreditedOrder, creditNote);
  await (order.direction === 'sale'
    ? restockSaleReturns(transaction, order, creditNote)
    : creditPurchaseLots(transaction, order));
  await creditConsignedLines(transaction, order);
  if (isSharedOrder(order)) {
    await mirrorCreditNote(transaction, order, creditNote);
  }
  return order;
}

/** Credits `amountCents` of what is due on `order`, as the credit note `id`. Returns the order. */
export function postWaiver(
  transaction,
  order,
  { id, amountCents, occurredAt },
) {
  return postCreditNote(transaction, order, {
    ...calculateWaiver(order, amountCents),
    id,
    occurredAt,
  });
}
