import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { calculateDueCents, deriveOrderStatus } from '@dawnstall/domain/orders';
import { readSnapshot } from '../../db/transactions.js';
import { listOrderDeposits } from '../crates/deposit-queries.js';
import { listOrderCreditNotes } from '../credit-notes/queries.js';
import { appendRevision } from '../hash-chain/revisions.js';
import { verifyRecord } from '../hash-chain/verification.js';
import { findOrderLinkState } from '../links/order-queries.js';
import { getOrderWithLines, updateOrderState } from '../orders/service.js';
import {
  listOrderPaymentAttempts,
  listOrderPayments,
} from '../payments/service.js';
import { findSettlementRecord } from '../settlements/queries.js';
import { createOrderRecord } from './order-record.js';

function attachVerification(order, verification) {
  const isAltered = verification.failure !== null;
  return {
    ...order,
    dueCents: calculateDueCents(order),
    isAltered,
    verification,
  };
}

/** Reads the order with all its parts, and verifies them against the chain. */
export function getVerifiedOrder(context, id) {
  // Without one snapshot, a payment committed between two reads would look like an alteration.
  return readSnapshot(context, async snapshot => {
    const [
      orderWithLines,
      deposits,
      creditNotes,
      payments,
      paymentAttempts,
      linkState,
    ] = await Promise.all([
      getOrderWithLines(snapshot, id),
      listOrderDeposits(snapshot, id),
      listOrderCreditNotes(snapshot, id),
      listOrderPayments(snapshot, id),
      listOrderPaymentAttempts(snapshot, id),
      findOrderLinkState(snapshot, id),
    ]);
    const order = {
      ...orderWithLines,
      ...linkState,
      ...(orderWithLines.kind === 'settlement' && {
        settlement: await findSettlementRecord(snapshot, id),
      }),
      deposits,
      creditNotes,
      payments,
      paymentAttempts,
      reservedCents: sumBy(paymentAttempts, ({ status, reservedCents }) =>
        status === 'pending' ? reservedCents : 0,
      ),
    };
    const verification = await verifyRecord(snapshot, {
      recordType: order.kind,
      record: createOrderRecord(order),
      storedHashes: order,
    });
    return attachVerification(order, verification);
  });
}

function assertOrderUnaltered(order) {
  if (order.isAltered) {
    throw new RuleError(
      'record_altered',
      `order (${order.id}) differs from its signed revision`,
    );
  }
}

/** Appends the order's state to the chain. Returns it with its derived status and new hashes. */
export async function appendOrderRevision(
  transaction,
  order,
  action,
  chainHead,
) {
  assertOrderUnaltered(order);
  const revisedOrder = { ...order, status: deriveOrderStatus(order) };
  const { prevHash, hash, sequenceNumber } = await appendRevision(transaction, {
    recordType: order.kind,
    action,
    record: createOrderRecord(revisedOrder),
    chainHead,
  });
  return attachVerification(
    { ...revisedOrder, prevHash, hash },
    { sequenceNumber, failure: null, differences: [] },
  );
}

/** Stores a change to an order that `getVerifiedOrder` returned in this transaction. */
export async function reviseOrder(transaction, order, action) {
  const revisedOrder = await appendOrderRevision(transaction, order, action);
  updateOrderState(transaction, revisedOrder);
  return revisedOrder;
}
