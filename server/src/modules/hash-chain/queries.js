import sql from 'sql-template-tag';

const REVISION_COLUMNS = sql`
  sequence_number, record_type, record_id, payload, prev_hash, hash, key_id, signature`;

export async function findChainHead({ db, businessId }) {
  const [head] = await db.queryTableRows(
    'chain_revisions',
    sql`
    SELECT sequence_number, hash FROM chain_revisions
    WHERE business_id = ${businessId} ORDER BY sequence_number DESC LIMIT 1`,
  );
  return head;
}

export function insertRevision({ db, businessId }, revision) {
  db.enqueueTableWrite(
    'chain_revisions',
    sql`
    INSERT INTO chain_revisions (business_id, sequence_number, record_type, record_id, payload,
      prev_hash, hash, key_id, signature)
    VALUES (${businessId}, ${revision.sequenceNumber}, ${revision.recordType}, ${revision.recordId},
      ${revision.payload}, ${revision.prevHash}, ${revision.hash}, ${revision.keyId},
      ${revision.signature})`,
  );
}

/** Returns the record's newest revision with the hashes by which its neighbours link to it. */
export function findNewestRevision({ db, businessId }, recordType, recordId) {
  return db.queryRow(sql`
    SELECT ${REVISION_COLUMNS},
      (SELECT hash FROM chain_revisions
       WHERE business_id = revision.business_id AND sequence_number = revision.sequence_number - 1
      ) AS predecessor_hash,
      (SELECT prev_hash FROM chain_revisions
       WHERE business_id = revision.business_id AND sequence_number > revision.sequence_number
       ORDER BY sequence_number LIMIT 1
      ) AS successor_prev_hash
    FROM chain_revisions revision
    WHERE business_id = ${businessId} AND record_type = ${recordType} AND record_id = ${recordId}
    ORDER BY sequence_number DESC LIMIT 1`);
}

/** Lists the chain from `startSequenceNumber`. `isNewest` marks each record's newest revision. */
export function listChainRevisions(
  { db, businessId },
  { startSequenceNumber, limit },
) {
  return db.queryRows(sql`
    SELECT ${REVISION_COLUMNS},
      (SELECT hash FROM chain_revisions
       WHERE business_id = revision.business_id AND sequence_number = revision.sequence_number - 1
      ) AS predecessor_hash,
      NOT EXISTS (
        SELECT FROM chain_revisions
        WHERE record_id = revision.record_id AND sequence_number > revision.sequence_number
          AND business_id = revision.business_id AND record_type = revision.record_type
      ) AS is_newest
    FROM chain_revisions revision
    WHERE business_id = ${businessId} AND sequence_number >= ${startSequenceNumber}
    ORDER BY sequence_number LIMIT ${limit}`);
}

/** Lists one record's revisions before `endSequenceNumber`, newest first. */
export function listRecordRevisions(
  { db, businessId },
  { recordType, recordId, endSequenceNumber = Number.MAX_SAFE_INTEGER, limit },
) {
  return db.queryRows(sql`
    SELECT ${REVISION_COLUMNS} FROM chain_revisions
    WHERE business_id = ${businessId} AND record_type = ${recordType} AND record_id = ${recordId}
      AND sequence_number < ${endSequenceNumber}
    ORDER BY sequence_number DESC LIMIT ${limit}`);
}
