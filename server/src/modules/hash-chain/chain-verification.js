import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { listChainRevisions } from './queries.js';
import { readSignedPayload } from './signed-payload.js';

// Signature checks are synchronous. Other requests run between two chunks.
const CHUNK_SIZE = 10;

/** A missing or unsigned predecessor is a finding of its own, and no failure of `revision`. */
async function findLinkFailure(
  snapshot,
  { sequenceNumber, prevHash, predecessorHash },
) {
  if (predecessorHash === null || predecessorHash === prevHash) {
    return null;
  }
  const [predecessor] = await listChainRevisions(snapshot, {
    startSequenceNumber: sequenceNumber - 1,
    limit: 1,
  });
  return readSignedPayload(snapshot, predecessor) && 'link_broken';
}

async function listRevisionFindings(snapshot, revision, verifyLiveRecord) {
  const { sequenceNumber, recordType, recordId } = revision;
  const payload = readSignedPayload(snapshot, revision);
  const followsGap = sequenceNumber > 1 && revision.predecessorHash === null;
  const revisionFailure = payload
    ? await findLinkFailure(snapshot, revision)
    : 'signature_invalid';
  if (!followsGap && !revisionFailure && !revision.isNewest) {
    return [];
  }
  const liveRecord = await verifyLiveRecord(snapshot, revision);
  const failures = [
    followsGap && 'revision_deleted',
    revisionFailure ?? (revision.isNewest && liveRecord.failure),
  ];
  return failures.filter(Boolean).map(failure => ({
    failure,
    sequenceNumber,
    recordType,
    recordId,
    number: payload?.record.number ?? liveRecord.number,
    recordedAt: payload?.recordedAt ?? null,
  }));
}

/**
 * Verifies up to `limit` revisions from `startSequenceNumber`, and each record at its newest
 * revision through `verifyLiveRecord(snapshot, revision)`, which resolves to `{ number, failure }`.
 * A record that is revised during a run is therefore verified later in the same run.
 */
export async function verifyChainRange(
  snapshot,
  { verifyLiveRecord, ...range },
) {
  const revisions = await listChainRevisions(snapshot, range);
  const findings = [];
  for (const revisionChunk of chunk(revisions, CHUNK_SIZE)) {
    const findingLists = await Promise.all(
      revisionChunk.map(revision =>
        listRevisionFindings(snapshot, revision, verifyLiveRecord),
      ),
    );
    findings.push(...findingLists.flat());
    await setImmediate();
  }
  return { revisions, findings };
}
