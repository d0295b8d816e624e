import { RuleError } from '@dawnstall/domain/errors';
import { calculatePayableCents } from '@dawnstall/domain/orders';
import { omit } from 'es-toolkit';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { findProviderDisplayName } from '../../providers/availability.js';
import { findReceivedOrderLink } from '../links/order-queries.js';
import { getOrderWithLines } from '../orders/service.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { listChannels, PROVIDER_NAMES } from './channels.js';
import * as queries from './queries.js';

function serializeCollection(context, row) {
  return {
    ...omit(row, ['isSubmitted']),
    providerName: findProviderDisplayName(context, PROVIDER_NAMES[row.channel]),
    expiresInMs: Math.max(
      0,
      Date.parse(row.expiresAt) - Date.parse(context.clock.getInstant()),
    ),
  };
}

export async function getCollectionRow(context, id) {
  return requireRecord(
    await queries.findCollectionById(context, id),
    'collection',
    id,
  );
}

export async function getCollection(context, id) {
  return serializeCollection(context, await getCollectionRow(context, id));
}

export async function listCollections(context, { cursor, limit }) {
  const rows = await queries.listCollections(context, { cursor, limit });
  return createPage(
    rows.map(row => serializeCollection(context, row)),
    limit,
    ({ createdAt, id }) => [createdAt, id],
  );
}

/**
 * Returns the caller's `order`, with the context and counterparty id of its seller. A collection is
 * always stored in the seller's ledger, also when a linked buyer starts it.
 */
export async function resolveSeller(context, orderId) {
  const order = await getOrderWithLines(context, orderId);
  if (order.direction === 'sale') {
    return {
      order,
      sellerContext: context,
      counterpartyId: order.counterpartyId,
    };
  }
  const link = await findReceivedOrderLink(context, orderId);
  if (link?.status !== 'confirmed') {
    throw new RuleError(
      'order_not_collectable',
      `order (${orderId}) is a purchase without a confirmed link`,
    );
  }
  return {
    order,
    sellerContext: {
      ...context,
      businessId: link.sellerBusinessId,
      permission: null,
    },
    counterpartyId: link.sellerCounterpartyId,
  };
}

export function findPendingCollectionId({ paymentAttempts }) {
  return (
    paymentAttempts.find(
      ({ source, status }) => source === 'provider' && status === 'pending',
    )?.id ?? null
  );
}

export async function getCollectionOptions(context, orderId) {
  const { order, sellerContext } = await resolveSeller(context, orderId);
  const [sale, channels] = await Promise.all([
    getVerifiedOrder(sellerContext, orderId),
    listChannels(sellerContext),
  ]);
  return {
    orderNumber: order.number,
    direction: order.direction,
    counterparty: order.counterparty,
    dueCents: sale.dueCents,
    payableCents: calculatePayableCents(sale),
    pendingCollectionId: findPendingCollectionId(sale),
    channels: channels.filter(
      ({ state }) => order.direction === 'sale' || state === 'ready',
    ),
  };
}
