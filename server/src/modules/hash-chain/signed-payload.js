import { calculateRevisionHash } from './revisions.js';

/**
 * Returns `revision`'s parsed payload, or null unless this server signed it for the business,
 * sequence number and record under which it is stored.
 */
export function readSignedPayload({ chainSigner, businessId }, revision) {
  if (
    calculateRevisionHash(revision) !== revision.hash ||
    !chainSigner.hasValidSignature(revision)
  ) {
    return null;
  }
  const payload = JSON.parse(revision.payload);
  const matchesRow =
    payload.businessId === businessId &&
    payload.sequenceNumber === revision.sequenceNumber &&
    payload.recordType === revision.recordType &&
    payload.record.id === revision.recordId;
  return matchesRow ? payload : null;
}
