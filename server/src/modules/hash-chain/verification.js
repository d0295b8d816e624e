import diff from 'microdiff';
import { serializeCanonicalJson } from '../../canonical-json.js';
import { findNewestRevision } from './queries.js';
import { GENESIS_HASH } from './revisions.js';
import { readSignedPayload } from './signed-payload.js';

function isLinked(revision, storedHashes) {
  const expectedPrevHash =
    revision.sequenceNumber === 1 ? GENESIS_HASH : revision.predecessorHash;
  return (
    revision.prevHash === expectedPrevHash &&
    (revision.successorPrevHash === null ||
      revision.successorPrevHash === revision.hash) &&
    revision.prevHash === storedHashes.prevHash &&
    revision.hash === storedHashes.hash
  );
}

function listDifferences(signedRecord, record) {
  const changes = diff(
    signedRecord,
    JSON.parse(serializeCanonicalJson(record)),
  );
  return changes.map(({ path, oldValue = null, value = null }) => ({
    path,
    recordedValue: oldValue,
    currentValue: value,
  }));
}

/**
 * Checks `record`, rebuilt from live rows, against its newest revision, that revision's signature
 * and its links. `storedHashes` are the `prevHash` and `hash` on the record's own row.
 */
export async function verifyRecord(
  context,
  { recordType, record, storedHashes },
) {
  const revision = await findNewestRevision(context, recordType, record.id);
  if (!revision) {
    return {
      sequenceNumber: null,
      failure: 'revision_missing',
      differences: [],
    };
  }
  const { sequenceNumber } = revision;
  const payload = readSignedPayload(context, revision);
  if (!payload) {
    return { sequenceNumber, failure: 'signature_invalid', differences: [] };
  }
  const differences = listDifferences(payload.record, record);
  if (differences.length > 0) {
    return { sequenceNumber, failure: 'content_changed', differences };
  }
  return {
    sequenceNumber,
    failure: isLinked(revision, storedHashes) ? null : 'link_broken',
    differences,
  };
}
