// Another business's sale, as its recipient sees it before confirming.
import { RuleError } from '@dawnstall/domain/errors';
import { omit } from 'es-toolkit';
import { readSnapshot, runLinkedTransaction } from '../../db/transactions.js';
import { ApiError, requireRecord } from '../../errors.js';
import {
  findReceivedOrderLink,
  updateOrderLink,
} from '../links/order-queries.js';
import { getVerifiedOrder } from './order-revisions.js';
import { findOrderParty } from './queries.js';
import { notifyAboutOrder } from './trade-notifications.js';

export function redactPayment(payment) {
  return {
    ...payment,
    side: 'payable',
    accountId: null,
    accountName: null,
    providerRef: null,
  };
}

/** Returns the fields that turn the seller's order into the recipient's view of it. */
function createRecipientFields({
  recipientCounterpartyId,
  sellerName,
  businessDate,
}) {
  return {
    direction: 'purchase',
    counterpartyId: recipientCounterpartyId,
    counterparty: { name: sellerName, isWalkIn: false },
    businessDate,
  };
}

/** Returns null unless the order was sent to this business: a correction may change the customer. */
async function redactOrderId(context, orderId) {
  return orderId && (await findReceivedOrderLink(context, orderId))
    ? orderId
    : null;
}

export async function getIncomingOrder(context, id, orderLink) {
  const sale = await getVerifiedOrder(
    { ...context, businessId: orderLink.sellerBusinessId },
    id,
  );
  return {
    ...sale,
    ...createRecipientFields(orderLink),
    replacesOrderId: await redactOrderId(context, sale.replacesOrderId),
    replacedByOrderId: await redactOrderId(context, sale.replacedByOrderId),
    lines: sale.lines.map(line => ({
      ...line,
      offInventory: false,
      consignedLotId: null,
    })),
    payments: sale.payments.map(redactPayment),
    paymentAttempts: sale.paymentAttempts.map(redactPayment),
    verification: { ...sale.verification, sequenceNumber: null },
  };
}

/** A clerk may read a settlement as an order, so its figures are served only by its own route. */
function redactSettlementFigures({ verification, ...order }) {
  const differences = verification.differences.filter(
    ({ path }) => path[0] !== 'settlement',
  );
  return {
    ...omit(order, ['settlement']),
    verification: { ...verification, differences },
  };
}

/** Returns the business's own order `id`, or else the incoming one. */
export function getVisibleOrder(context, id) {
  return readSnapshot(context, async snapshot => {
    if (await findOrderParty(snapshot, id)) {
      return redactSettlementFigures(await getVerifiedOrder(snapshot, id));
    }
    return getIncomingOrder(
      snapshot,
      id,
      await getReceivedOrderLink(snapshot, id),
    );
  });
}

export async function getReceivedOrderLink(context, id) {
  const orderLink = await findReceivedOrderLink(context, id);
  if (!orderLink && (await findOrderParty(context, id))) {
    throw new ApiError(
      403,
      'not_permitted',
      `order (${id}) was not sent to this business`,
    );
  }
  return requireRecord(orderLink, 'order', id);
}

/** Runs `callback(transaction, sellerTransaction, orderLink)` under both businesses' locks. */
export async function runReceivedOrderTransaction(context, id, callback) {
  const { sellerBusinessId } = await getReceivedOrderLink(context, id);
  return runLinkedTransaction(
    context,
    sellerBusinessId,
    async (transaction, sellerTransaction) =>
      callback(
        transaction,
        sellerTransaction,
        await getReceivedOrderLink(transaction, id),
      ),
  );
}

export function assertOrderAwaitsConfirmation(id, { status }) {
  if (status === 'withdrawn') {
    throw new RuleError('order_cancelled', `order (${id}) is cancelled`);
  }
  if (status === 'confirmed') {
    throw new RuleError(
      'order_already_confirmed',
      `order (${id}) is confirmed`,
    );
  }
}

export function disputeOrder(context, id, disputeReason) {
  return runReceivedOrderTransaction(
    context,
    id,
    async (transaction, sellerTransaction, orderLink) => {
      assertOrderAwaitsConfirmation(id, orderLink);
      const sale = await getVerifiedOrder(sellerTransaction, id);
      if (sale.link.disputeReason !== disputeReason) {
        await updateOrderLink(sellerTransaction, id, {
          status: 'disputed',
          disputeReason,
        });
        await notifyAboutOrder(
          sellerTransaction,
          'order_disputed',
          sale,
          disputeReason,
        );
      }
      return getIncomingOrder(transaction, id, orderLink);
    },
  );
}
