// A run reads the chain in sequence, then the orders table for rows that have no revision.
// Its whole state is the cursor, `[phase, sequenceNumber, startId]`, so any process can continue it.
import { readSnapshot } from '../../db/transactions.js';
import { NotFoundError } from '../../errors.js';
import { verifyChainRange } from '../hash-chain/chain-verification.js';
import { findChainHead } from '../hash-chain/queries.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { listOrderKeys } from './queries.js';

const MIN_UUID = '00000000-0000-0000-0000-000000000000';
// Reading a key costs a small fraction of verifying a revision.
const KEYS_PER_REVISION = 20;
// A settlement has a trade_orders row too, so one table phase covers both types.
const RECORD_TYPES = new Set(['order', 'settlement']);
export const PHASES = ['chain', 'order'];

function selectOwnFailure(
  { verification: { failure }, prevHash, hash },
  revision,
) {
  // A record that has its revision's hashes is unlinked only by a neighbour, which is reported itself.
  const hasRevisionHashes =
    prevHash === revision.prevHash && hash === revision.hash;
  return failure === 'link_broken' && hasRevisionHashes ? null : failure;
}

async function verifyLiveRecord(snapshot, revision) {
  if (!RECORD_TYPES.has(revision.recordType)) {
    return { number: null, failure: null };
  }
  try {
    const record = await getVerifiedOrder(snapshot, revision.recordId);
    return {
      number: record.number,
      failure: selectOwnFailure(record, revision),
    };
  } catch (error) {
    if (error instanceof NotFoundError) {
      return { number: null, failure: 'record_deleted' };
    }
    throw error;
  }
}

async function verifyChainBatch(snapshot, { sequenceNumber, limit }) {
  const { revisions, findings } = await verifyChainRange(snapshot, {
    startSequenceNumber: sequenceNumber + 1,
    limit,
    verifyLiveRecord,
  });
  return {
    findings,
    recordCount: revisions.filter(
      ({ isNewest, recordType }) => isNewest && RECORD_TYPES.has(recordType),
    ).length,
    sequenceNumber: revisions.at(-1)?.sequenceNumber ?? sequenceNumber,
    isPhaseComplete: revisions.length < limit,
  };
}

async function verifyTableBatch(snapshot, { sequenceNumber, startId, limit }) {
  const keyCount = limit * KEYS_PER_REVISION;
  const keys = await listOrderKeys(snapshot, {
    startId,
    limit: keyCount + 1,
  });
  const findings = keys
    .slice(0, keyCount)
    .filter(key => !key.hasRevision)
    .map(({ id, recordType, number }) => ({
      failure: 'revision_missing',
      sequenceNumber: null,
      recordType,
      recordId: id,
      number,
      recordedAt: null,
    }));
  return {
    findings,
    recordCount: findings.length,
    sequenceNumber,
    nextId: keys[keyCount]?.id,
    isPhaseComplete: keys.length <= keyCount,
  };
}

/** Verifies the next batch. Each batch reads one snapshot, so a concurrent write is no finding. */
export function verifyRecords(context, { limit, cursor }) {
  const [phase, sequenceNumber, startId] = cursor ?? [PHASES[0], 0, MIN_UUID];
  const verifyBatch = phase === PHASES[0] ? verifyChainBatch : verifyTableBatch;
  return readSnapshot(context, async snapshot => {
    const [head, { isPhaseComplete, nextId = MIN_UUID, ...batch }] =
      await Promise.all([
        findChainHead(snapshot),
        verifyBatch(snapshot, { sequenceNumber, startId, limit }),
      ]);
    const nextPhase = isPhaseComplete
      ? PHASES[PHASES.indexOf(phase) + 1]
      : phase;
    return {
      ...batch,
      headSequenceNumber: head?.sequenceNumber ?? 0,
      nextCursor: nextPhase
        ? Buffer.from(
            JSON.stringify([nextPhase, batch.sequenceNumber, nextId]),
          ).toString('base64url')
        : null,
    };
  });
}
