import { randomBytes } from 'node:crypto';
import { addMilliseconds } from '@dawnstall/domain/dates';
import { RuleError } from '@dawnstall/domain/errors';
import {
  assertOrderAcceptsPayment,
  calculatePayableCents,
} from '@dawnstall/domain/orders';
import { createIdempotently } from '../../db/transactions.js';
import { callProvider } from '../../providers/availability.js';
import { runCounterpartyTransaction } from '../trades/linked-transactions.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { runPaymentTransaction } from '../trades/payment-requests.js';
import { postPayment } from '../trades/post-payment.js';
import { getPayee, PROVIDER_NAMES } from './channels.js';
import { insertCollection, markSubmitted } from './queries.js';
import { applyResult } from './results.js';
import {
  findPendingCollectionId,
  getCollection,
  getCollectionRow,
  resolveSeller,
} from './service.js';

const LIFETIME_MS = 30 * 60_000;
const PROVIDER_REF_BYTES = 12;

function assertOrderCollectable(order) {
  if (order.isAltered) {
    throw new RuleError(
      'record_altered',
      `order (${order.id}) differs from its signed revision`,
    );
  }
  const collectionId = findPendingCollectionId(order);
  if (collectionId) {
    throw new RuleError(
      'collection_pending',
      `order (${order.id}) has pending collection (${collectionId})`,
      {
        collectionId,
      },
    );
  }
  assertOrderAcceptsPayment(order, 1);
}

async function storeCollection(transaction, input) {
  const { id, orderId, channel } = input;
  const order = await getVerifiedOrder(transaction, orderId);
  assertOrderCollectable(order);
  const amountCents = input.amountCents ?? calculatePayableCents(order);
  await postPayment(transaction, {
    id,
    counterpartyId: order.counterpartyId,
    side: 'receivable',
    amountCents,
    method: channel,
    allocations: [{ orderId, amountCents }],
    providerRef: randomBytes(PROVIDER_REF_BYTES).toString('hex').toUpperCase(),
  });
  await insertCollection(transaction, {
    id,
    orderId,
    expiresAt: addMilliseconds(transaction.now, LIFETIME_MS),
  });
  return getCollectionRow(transaction, id);
}

async function submitCollection(sellerContext, { collection, payee }) {
  const {
    id,
    orderId,
    amountCents,
    channel,
    providerRef,
    orderNumber,
    expiresAt,
  } = collection;
  // Without a reply the outcome is unknown. Failing is safe, because a late success is still posted.
  const result = await callProvider(
    sellerContext,
    PROVIDER_NAMES[channel],
    provider =>
      provider.createCollection(orderId, amountCents, {
        providerRef,
        orderNumber,
        expiresAt,
        payee,
      }),
  ).catch(() => ({ status: 'failed', failureReason: 'unreachable' }));
  await runPaymentTransaction(sellerContext, id, async transaction => {
    await markSubmitted(transaction, id, result.paymentUrl);
    await applyResult(transaction, id, result);
  });
}

/**
 * Commits the pending payment and only then calls the provider, so no lock is held during the call
 * and an early webhook finds its `providerRef`. A repeated request completes an interrupted call.
 */
export async function createCollection(context, input) {
  const { sellerContext, counterpartyId } = await resolveSeller(
    context,
    input.orderId,
  );
  const submission = await runCounterpartyTransaction(
    sellerContext,
    counterpartyId,
    async lockedContext => {
      const collection = await createIdempotently(lockedContext, {
        operation: 'createCollection',
        content: input,
        create: transaction => storeCollection(transaction, input),
        load: getCollectionRow,
      });
      return collection.status === 'pending' && !collection.isSubmitted
        ? { collection, payee: await getPayee(lockedContext, input.channel) }
        : null;
    },
  );
  if (submission) {
    await submitCollection(sellerContext, submission);
  }
  return getCollection(context, input.id);
}
