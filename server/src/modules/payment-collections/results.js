// Ends a collection: by the provider's result, by withdrawal or by expiry.
import { invert, noop } from 'es-toolkit';
import { requireRecord } from '../../errors.js';
import { callProvider } from '../../providers/availability.js';
import { createNotification } from '../notifications/service.js';
import { runPaymentTransaction } from '../trades/payment-requests.js';
import {
  assertPaymentStatus,
  failPayment,
  settlePayment,
} from '../trades/payment-status.js';
import { PROVIDER_NAMES } from './channels.js';
import {
  findPaymentByProviderRef,
  listOverdueCollections,
  updateFailureReason,
} from './queries.js';
import { getCollection, getCollectionRow, resolveSeller } from './service.js';

const CHANNELS_BY_PROVIDER_NAME = invert(PROVIDER_NAMES);
const FAILURE_NOTIFICATION_TYPES = {
  declined: 'collection_failed',
  expired: 'collection_expired',
};
const EXPIRY_BATCH_SIZE = 500;

function notifySeller(
  transaction,
  type,
  { id, orderNumber, amountCents, prepaymentCents },
) {
  return createNotification(transaction, {
    type,
    recordType: 'collection',
    recordId: id,
    capability: 'trade',
    params: { orderNumber, amountCents, prepaymentCents },
  });
}

/**
 * Applies a result in the seller's payment transaction. Success overrides a failure and is final,
 * so a repeated or out-of-order result changes nothing.
 */
export async function applyResult(
  transaction,
  id,
  { status, message, failureReason = 'declined' },
) {
  const collection = await getCollectionRow(transaction, id);
  if (status === 'succeeded' && collection.status !== 'succeeded') {
    const payment = await settlePayment(transaction, id);
    const prepaymentCents = payment.amountCents - payment.allocatedCents;
    const type =
      prepaymentCents > 0 ? 'collection_overpaid' : 'collection_succeeded';
    await notifySeller(transaction, type, { ...collection, prepaymentCents });
  } else if (status === 'failed' && collection.status === 'pending') {
    await failPayment(transaction, id, message);
    await updateFailureReason(transaction, id, failureReason);
    if (failureReason in FAILURE_NOTIFICATION_TYPES) {
      await notifySeller(
        transaction,
        FAILURE_NOTIFICATION_TYPES[failureReason],
        collection,
      );
    }
  }
}

function storeResult(context, { businessId, id }, result) {
  return runPaymentTransaction({ ...context, businessId }, id, transaction =>
    applyResult(transaction, id, result),
  );
}

/** `context.providerName` may report only on the collections of its own channel. */
export async function handleWebhook(context, { providerRef, status, message }) {
  const payment = await findPaymentByProviderRef(
    context,
    providerRef,
    CHANNELS_BY_PROVIDER_NAME[context.providerName],
  );
  await storeResult(
    context,
    requireRecord(payment, 'collection', providerRef),
    { status, message },
  );
}

export async function withdrawCollection(context, id) {
  const { orderId, channel, providerRef } = await getCollectionRow(context, id);
  const { sellerContext } = await resolveSeller(context, orderId);
  await runPaymentTransaction(sellerContext, id, async transaction => {
    const { status } = await getCollectionRow(transaction, id);
    assertPaymentStatus({ id, status }, ['pending', 'failed']);
    await applyResult(transaction, id, {
      status: 'failed',
      failureReason: 'withdrawn',
    });
  });
  // A provider that misses this call closes the request at its `expiresAt`. The failure is logged.
  await callProvider(context, PROVIDER_NAMES[channel], provider =>
    provider.closeCollection(providerRef),
  ).catch(noop);
  return getCollection(context, id);
}

export const collectionExpiryJob = {
  name: 'collection-expiry',
  intervalMs: 10_000,
  async run(context, signal) {
    const collections = await listOverdueCollections(
      context,
      context.clock.getInstant(),
      EXPIRY_BATCH_SIZE,
    );
    for (const collection of collections) {
      if (signal.aborted) {
        return;
      }
      await storeResult(context, collection, {
        status: 'failed',
        failureReason: 'expired',
      }).catch(error =>
        context.logger.error(
          { err: error, collectionId: collection.id },
          'collection expiry failed',
        ),
      );
    }
  },
};
