// Origins and certificates are derived from stock movements on each read, so a sale writes none.
import { groupBy, pick, uniq, uniqBy } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { findReceivedOrderLink } from '../links/order-queries.js';
import { findOrderById } from '../orders/queries.js';
import { getOrderWithLines } from '../orders/service.js';
import {
  listLotSources,
  listOrderLots,
  listOrderSources,
} from './provenance-queries.js';

/** These are the only fields that leave the business that received the goods. */
function pickSharedFields(source) {
  return pick(source, ['origin', 'certUrl', 'originUrl']);
}

function getSourceKey(source) {
  return JSON.stringify(pickSharedFields(source));
}

/** False when `source` has nothing but an origin that its line or lot already states. */
function hasUnstatedProvenance({ origin, certUrl, originUrl }, statedOrigin) {
  return Boolean(
    certUrl ||
    originUrl ||
    (origin && !` / ${statedOrigin ?? ''} / `.includes(` / ${origin} / `)),
  );
}

/** Lists the `ProvenanceSource`s of an order in the ledger of `context.businessId`. */
export async function listOrderProvenance(context, { id, lines, cancelledAt }) {
  const rows = cancelledAt ? [] : await listOrderSources(context, id);
  const sources = rows.filter(row =>
    hasUnstatedProvenance(row, lines[row.startIndex].origin),
  );
  return Object.values(groupBy(sources, getSourceKey)).map(group => ({
    ...pickSharedFields(group[0]),
    productNames: uniq(group.map(row => lines[row.startIndex].productName)),
  }));
}

/** An incoming order is in its seller's ledger until it is confirmed. */
async function resolveLedgerContext(context, orderId) {
  if (await findOrderById(context, orderId)) {
    return context;
  }
  const { sellerBusinessId } = requireRecord(
    await findReceivedOrderLink(context, orderId),
    'order',
    orderId,
  );
  return { ...context, businessId: sellerBusinessId };
}

export function getOrderProvenance(context, orderId) {
  return readSnapshot(context, async snapshot => {
    const ledgerContext = await resolveLedgerContext(snapshot, orderId);
    const order = await getOrderWithLines(ledgerContext, orderId);
    const [sources, lots] = await Promise.all([
      listOrderProvenance(ledgerContext, order),
      listOrderLots(snapshot, orderId),
    ]);
    return { sources, lots };
  });
}

/** Returns the lot's `sources`, and the business's own `appointment` that brought it. */
export async function getLotProvenance(context, lot) {
  const rows = await listLotSources(context, lot.id);
  const ownRow = rows.find(
    row => row.businessId === context.businessId && row.appointmentId,
  );
  return {
    appointment: ownRow
      ? { id: ownRow.appointmentId, plate: ownRow.plate }
      : null,
    sources: uniqBy(rows, getSourceKey)
      .filter(row => hasUnstatedProvenance(row, lot.origin))
      .map(pickSharedFields),
  };
}
