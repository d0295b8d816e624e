import { hash } from 'node:crypto';
import { serializeCanonicalJson } from '../../canonical-json.js';
import { findChainHead, insertRevision } from './queries.js';

const FORMAT_VERSION = 1;
export const GENESIS_HASH = '0'.repeat(64);

export function calculateRevisionHash({ prevHash, payload }) {
  return hash('sha256', prevHash + payload);
}

export async function getChainHead(context) {
  const head = await findChainHead(context);
  return head ?? { sequenceNumber: 0, hash: GENESIS_HASH };
}

/**
 * Appends a signed revision to the business's chain. Needs the business lock. `record` is the
 * record's whole state after `action`, made only of integers, strings, arrays and objects.
 * `chainHead` saves a round trip; it must have been read since the last append.
 */
export async function appendRevision(
  transaction,
  { recordType, action, record, chainHead },
) {
  const head = chainHead ?? (await getChainHead(transaction));
  const sequenceNumber = head.sequenceNumber + 1;
  const payload = serializeCanonicalJson({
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
  insertRevision(transaction, revision);
  return revision;
}
