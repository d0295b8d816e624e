import { deriveOrderReference } from '@dawnstall/domain/orders';
import { createRecordMetadata } from '../../business-time.js';
import { createNotification } from '../notifications/service.js';
import { allocateOrderNumber, insertOrder } from '../orders/service.js';
import { insertSettlement } from '../settlements/queries.js';
import { appendOrderRevision } from '../trades/order-revisions.js';
import { postOrderEntry } from '../trades/postings.js';

/**
 * Stores `settlement` in `transaction`'s ledger and chain, with its debt as an order that has no
 * lines. The debt is the stall's payable and the consignor's receivable, or the reverse if negative.
 */
export async function postSettlement(
  transaction,
  { id, counterpartyId },
  settlement,
) {
  const { amountCents } = settlement.changes;
  const isConsignee = transaction.businessId === settlement.consigneeBusinessId;
  const isPayable = isConsignee ? amountCents >= 0 : amountCents < 0;
  const totalCents = Math.abs(amountCents);
  const metadata = createRecordMetadata(transaction);
  const order = await appendOrderRevision(
    transaction,
    {
      id,
      kind: 'settlement',
      number: await allocateOrderNumber(transaction, {
        ...metadata,
        direction: 'settlement',
      }),
      reference: deriveOrderReference(id),
      direction: isPayable ? 'purchase' : 'sale',
      counterpartyId,
      subtotalCents: totalCents,
      discountCents: 0,
      depositCents: 0,
      totalCents,
      paidCents: 0,
      lines: [],
      deposits: [],
      creditNotes: [],
      payments: [],
      settlement: { ...settlement, businessDate: metadata.businessDate },
      ...metadata,
    },
    'issue',
  );
  insertOrder(transaction, order);
  insertSettlement(transaction, id, order.settlement);
  postOrderEntry(transaction, order, {
    ...metadata,
    kind: 'settlement',
    amountCents: totalCents,
  });
  return order;
}

/** Notifies `transaction`'s business. `params` adds the other party's `name`, and any `reason`. */
export function notifyAboutSettlement(transaction, type, settlement, params) {
  const { id, number, amountCents } = settlement;
  return createNotification(transaction, {
    type,
    recordType: 'settlement',
    recordId: id,
    capability: 'manageRecords',
    params: { number, amountCents, ...params },
  });
}
