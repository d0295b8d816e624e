import { getUtcOffsetMinutes } from '../../business-time.js';
import { readSnapshot } from '../../db/transactions.js';
import { NotFoundError } from '../../errors.js';
import { listRecordRevisions } from '../hash-chain/queries.js';
import { readSignedPayload } from '../hash-chain/signed-payload.js';
import { listOrderProvenance } from '../traceability/provenance.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { findIssuer } from './queries.js';

const MAX_LISTED_REVISIONS = 50;

function findVerifiedOrder(snapshot, orderId) {
  return getVerifiedOrder(snapshot, orderId).catch(error => {
    if (!(error instanceof NotFoundError)) {
      throw error;
    }
  });
}

/** Selects the values to show: an altered or deleted order gives way to its signed record. */
function selectOrderState(liveOrder, signedRecord) {
  if (liveOrder && !liveOrder.isAltered) {
    const status = liveOrder.cancelledAt ? 'cancelled' : 'verified';
    return {
      order: liveOrder,
      status: liveOrder.replacedByOrderId ? 'replaced' : status,
    };
  }
  if (!signedRecord) {
    return { order: liveOrder, status: 'unsigned' };
  }
  const hasSignedCounterparty =
    liveOrder?.counterpartyId === signedRecord.counterpartyId;
  return {
    order: {
      ...signedRecord,
      counterparty: hasSignedCounterparty ? liveOrder.counterparty : null,
    },
    status: 'altered',
  };
}

/** Reads the issuer, the live record, its newest revision if that is signed, and its earlier hashes. */
export async function readPublicRecord(snapshot, recordType, recordId) {
  const [business, liveOrder, [revision, ...earlierRevisions]] =
    await Promise.all([
      findIssuer(snapshot),
      findVerifiedOrder(snapshot, recordId),
      listRecordRevisions(snapshot, {
        recordType,
        recordId,
        limit: MAX_LISTED_REVISIONS,
      }),
    ]);
  const payload = revision && readSignedPayload(snapshot, revision);
  return {
    business,
    liveOrder,
    signedRecord: payload && { ...payload.record, hash: revision.hash },
    earlierHashes: earlierRevisions
      .filter(earlierRevision => readSignedPayload(snapshot, earlierRevision))
      .map(({ hash }) => hash),
  };
}

/** Returns `{ status, order, sources, business, earlierHashes }`, or null when there is no such sale. */
export function findPublicSale(context, { businessId, orderId }) {
  return readSnapshot({ ...context, businessId }, async snapshot => {
    const { business, liveOrder, signedRecord, earlierHashes } =
      await readPublicRecord(snapshot, 'order', orderId);
    const { order, status } = selectOrderState(liveOrder, signedRecord);
    // The prices of a purchase are the business's costs.
    if (order?.direction !== 'sale' || order.settlement) {
      return null;
    }
    return {
      status,
      order,
      sources:
        status === 'verified' ? await listOrderProvenance(snapshot, order) : [],
      business: {
        ...business,
        utcOffsetMinutes: getUtcOffsetMinutes(
          business.timeZone,
          order.occurredAt,
        ),
      },
      earlierHashes,
    };
  });
}
