import { hash } from 'node:crypto';
import canonicalize from 'canonicalize';
import { findChainHead, insertRevision } from './queries.js';

const FORMAT_VERSION = 1;
export const GENESIS_HASH = '0'.repeat(64);

export function calculateRevisionHash({ prevHash, payload }) {
  return hash('sha256', prevHash + payload);
}

/**
 * Appends a signed revision to the business's chain. Needs the business lock. `record` is the
 * record's whole state after `action`, made only of integers, strings, arrays and objects.
 */
export async function appendRevision(
  transaction,
  { recordType, action, record },
) {
  const head = (await findChainHead(transaction)) ?? {
    sequenceNumber: 0,
    hash: GENESIS_HASH,
  };
  const sequenceNumber = head.sequenceNumber + 1;
  const payload = canonicalize({
    formatVersion: FORMAT_VERSION,
    businessId: transaction.businessId,
    sequenceNumber,
    recordType,
    action,
    userId: transaction.userId,
    recordedAt: transaction.now,
    record,
  });
  const revisionHash = calculateRevisionHash({ prevHash: head.hash, payload });
  const revision = {
    sequenceNumber,
    recordType,
    recordId: record.id,
    payload,
    prevHash: head.hash,
    hash: revisionHash,
    ...transaction.chainSigner.signHash(revisionHash),
  };
  await insertRevision(transaction, revision);
  return revision;
}
