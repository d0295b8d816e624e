// A chain that lost its tail is still consistent. Only a checkpoint kept on a device reveals it.
import { readSnapshot, runBusinessTransaction } from '../../db/transactions.js';
import {
  findChainHead,
  listChainRevisions,
  listRecordRevisions,
} from './queries.js';
import { appendRevision, GENESIS_HASH } from './revisions.js';
import { readSignedPayload } from './signed-payload.js';

const RECORD_TYPE = 'chain';

async function findAcknowledgedAt(snapshot) {
  const [revision] = await listRecordRevisions(snapshot, {
    recordType: RECORD_TYPE,
    recordId: snapshot.businessId,
    limit: 1,
  });
  return revision && readSignedPayload(snapshot, revision)?.recordedAt;
}

async function findCheckpointFailure(snapshot, { sequenceNumber, hash }) {
  if (sequenceNumber === 0) {
    return null;
  }
  const [revision] = await listChainRevisions(snapshot, {
    startSequenceNumber: sequenceNumber,
    limit: 1,
  });
  if (!revision) {
    return 'tail_truncated';
  }
  return revision.hash === hash && readSignedPayload(snapshot, revision)
    ? null
    : 'tail_rewritten';
}

/**
 * Checks that the chain still contains a device's `checkpoint`, unless the owner has acknowledged
 * the chain since. Returns the `failure` and the `checkpoint` that the device keeps from now on.
 */
export function verifyCheckpoint(context, checkpoint) {
  return readSnapshot(context, async snapshot => {
    const [head, acknowledgedAt, failure] = await Promise.all([
      findChainHead(snapshot),
      findAcknowledgedAt(snapshot),
      findCheckpointFailure(snapshot, checkpoint),
    ]);
    const isAcknowledged =
      (acknowledgedAt ?? '') > (checkpoint.acknowledgedAt ?? '');
    if (failure && !isAcknowledged) {
      return { failure, checkpoint };
    }
    return {
      failure: null,
      checkpoint: {
        sequenceNumber: 0,
        hash: GENESIS_HASH,
        ...head,
        acknowledgedAt: isAcknowledged
          ? acknowledgedAt
          : checkpoint.acknowledgedAt,
      },
    };
  });
}

/** Accepts the chain as it is. This is a signed revision, so database access cannot forge it. */
export function acknowledgeChain(context) {
  return runBusinessTransaction(context, async transaction => {
    await appendRevision(transaction, {
      recordType: RECORD_TYPE,
      action: 'acknowledge',
      record: { id: transaction.businessId },
    });
  });
}
