import sql from 'sql-template-tag';

export function findOnboarding({ db, businessId }) {
  return db.queryRow(sql`
    SELECT status, merchant_no, reject_reason, rejected_steps, answers, documents, submission_id,
      next_delivery_at IS NOT NULL AS is_delivery_pending
    FROM onboardings WHERE business_id = ${businessId}`);
}

export function upsertApplication({ db, businessId }, { answers, documents }) {
  return db.queryRows(sql`
    INSERT INTO onboardings (business_id, answers, documents)
    VALUES (${businessId}, ${JSON.stringify(answers)}, ${JSON.stringify(documents)})
    ON CONFLICT (business_id) DO UPDATE
    SET answers = excluded.answers, documents = excluded.documents`);
}

/** Sets the status and appends it to the history. */
export function updateStatus(
  { db, businessId, now },
  {
    submissionId,
    status,
    merchantNo = null,
    rejectReason = null,
    rejectedSteps = [],
    nextDeliveryAt = null,
  },
) {
  return db.queryRows(sql`
    WITH updated AS (
      UPDATE onboardings
      SET submission_id = ${submissionId}, status = ${status}, merchant_no = ${merchantNo},
        reject_reason = ${rejectReason}, rejected_steps = ${rejectedSteps},
        next_delivery_at = ${nextDeliveryAt}
      WHERE business_id = ${businessId} RETURNING *
    )
    INSERT INTO onboarding_events (business_id, submission_id, status, reject_reason, created_at)
    SELECT business_id, submission_id, status, reject_reason, ${now} FROM updated`);
}

/** Returns the latest `limit` events, newest first. */
export function listEvents({ db, businessId }, limit) {
  return db.queryRows(sql`
    SELECT status, reject_reason, created_at FROM onboarding_events
    WHERE business_id = ${businessId} ORDER BY sequence DESC LIMIT ${limit}`);
}

export function findSubmission({ db }, submissionId) {
  return db.queryRow(sql`
    SELECT business_id FROM onboarding_events
    WHERE submission_id = ${submissionId} AND status = 'submitted'`);
}

/** Postpones one due delivery to `retryAt`, so that no other process takes it. */
export function claimDueDelivery({ db }, { now, retryAt }) {
  return db.queryRow(sql`
    UPDATE onboardings SET next_delivery_at = ${retryAt}
    WHERE business_id = (
      SELECT business_id FROM onboardings WHERE next_delivery_at <= ${now}
      ORDER BY next_delivery_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
    )
    RETURNING business_id`);
}

export function markDelivered({ db, businessId }, submissionId) {
  return db.queryRows(sql`
    UPDATE onboardings SET next_delivery_at = NULL
    WHERE business_id = ${businessId} AND submission_id = ${submissionId}`);
}

export function deleteOnboarding({ db, businessId }) {
  return db.queryRows(
    sql`DELETE FROM onboardings WHERE business_id = ${businessId}`,
  );
}
