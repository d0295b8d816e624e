import sql from 'sql-template-tag';

const EXPORT_COLUMNS = sql`
  id, start_date, end_date, file_name, status, failure_reason, written_row_count, total_row_count,
  size_bytes, created_at, expires_at`;

export function findBusiness({ db, businessId }) {
  return db.queryRow(
    sql`SELECT name AS business_name, market, time_zone FROM businesses WHERE id = ${businessId}`,
  );
}

export function findExportById({ db, businessId, clock }, id) {
  return db.queryRow(sql`
    SELECT ${EXPORT_COLUMNS} FROM exports
    WHERE business_id = ${businessId} AND id = ${id} AND expires_at > ${clock.getInstant()}`);
}

export function listUnexpiredExports({ db, businessId, clock }) {
  return db.queryRows(sql`
    SELECT ${EXPORT_COLUMNS} FROM exports
    WHERE business_id = ${businessId} AND expires_at > ${clock.getInstant()}
    ORDER BY sequence_number DESC`);
}

export function insertExport({ db, businessId, userId, now }, input) {
  return db.queryRow(sql`
    INSERT INTO exports (business_id, id, language, start_date, end_date, file_name, created_by,
      created_at, expires_at)
    VALUES (${businessId}, ${input.id}, ${input.language}, ${input.startDate}, ${input.endDate},
      ${input.fileName}, ${userId}, ${now}, ${input.expiresAt})
    RETURNING ${EXPORT_COLUMNS}`);
}

/** The row stays until it expires, so that it counts towards the daily limit. */
export function markExportDeleted({ db, businessId }, id) {
  return db.queryRow(sql`
    UPDATE exports SET status = 'deleted' WHERE business_id = ${businessId} AND id = ${id}
    RETURNING business_id, id`);
}

export function findOldestQueuedExport({ db }) {
  return db.queryRow(
    sql`SELECT business_id, id FROM exports WHERE status = 'queued' ORDER BY sequence_number LIMIT 1`,
  );
}

/** Returns nothing when the export is no longer queued. */
export function claimExport({ db }, { businessId, id }, jobName) {
  return db.queryRow(sql`
    UPDATE exports SET status = 'running', job_name = ${jobName}, written_row_count = 0
    WHERE business_id = ${businessId} AND id = ${id} AND status = 'queued'
    RETURNING business_id, id, language, start_date, end_date`);
}

/** Sets the fields that `changes` has. Returns false when the export is no longer running. */
export async function updateRunningExport({ db }, { businessId, id }, changes) {
  const row = await db.queryRow(sql`
    UPDATE exports
    SET status = coalesce(${changes.status}, status),
      failure_reason = coalesce(${changes.failureReason}, failure_reason),
      written_row_count = coalesce(${changes.writtenRowCount}, written_row_count),
      total_row_count = coalesce(${changes.totalRowCount}, total_row_count),
      size_bytes = coalesce(${changes.sizeBytes}, size_bytes),
      expires_at = coalesce(${changes.expiresAt}, expires_at)
    WHERE business_id = ${businessId} AND id = ${id} AND status = 'running' RETURNING id`);
  return Boolean(row);
}

export function markExportsInterrupted({ db }, jobName) {
  return db.queryRows(sql`
    UPDATE exports SET status = 'failed', failure_reason = 'interrupted'
    WHERE status = 'running' AND job_name = ${jobName} RETURNING business_id, id`);
}

/** Marks the exports that have expired, and those of a closed business or a deleted user. */
export function markObsoleteExportsDeleted({ db, clock }) {
  return db.queryRows(sql`
    UPDATE exports SET status = 'deleted'
    WHERE expires_at <= ${clock.getInstant()}
      OR (SELECT closed_at FROM businesses WHERE id = business_id) IS NOT NULL
      OR (SELECT deleted_at FROM users WHERE id = created_by) IS NOT NULL
    RETURNING business_id, id`);
}

export async function deleteExportRow({ db }, { businessId, id }) {
  await db.queryRows(
    sql`DELETE FROM exports WHERE business_id = ${businessId} AND id = ${id}`,
  );
}
