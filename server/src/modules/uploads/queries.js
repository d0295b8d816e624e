import sql from 'sql-template-tag';

const IS_UNATTACHED = sql`NOT EXISTS (
  SELECT FROM upload_attachments WHERE business_id = uploads.business_id AND upload_id = uploads.id
)`;

export function insertUpload(
  { db, businessId, userId, now },
  { id, expiresAt },
) {
  return db.queryRows(sql`
    INSERT INTO uploads (business_id, id, created_by, created_at, expires_at)
    VALUES (${businessId}, ${id}, ${userId}, ${now}, ${expiresAt})`);
}

export async function countUploadsSince({ db, businessId }, startInstant) {
  const { uploadCount } = await db.queryRow(sql`
    SELECT count(*) AS upload_count FROM uploads
    WHERE business_id = ${businessId} AND created_at > ${startInstant}`);
  return uploadCount;
}

export async function countUnattachedUploads({ db, businessId, userId }) {
  const { uploadCount } = await db.queryRow(sql`
    SELECT count(*) AS upload_count FROM uploads
    WHERE business_id = ${businessId} AND created_by = ${userId} AND expires_at IS NOT NULL`);
  return uploadCount;
}

/** Finds the upload only while `userId` is an active member of its business. */
export function findUploadAccess({ db, userId }, { businessId, id }) {
  return db.queryRow(sql`
    SELECT uploads.created_by, members.permission,
      ARRAY(
        SELECT capability FROM upload_attachments
        WHERE business_id = uploads.business_id AND upload_id = uploads.id
      ) AS capabilities,
      (
        SELECT bool_and(NOT is_sensitive) IS TRUE FROM upload_attachments
        WHERE business_id = uploads.business_id AND upload_id = uploads.id
      ) AS is_cacheable
    FROM uploads
    JOIN members ON members.business_id = uploads.business_id
      AND members.user_id = ${userId} AND members.status = 'active'
    WHERE uploads.business_id = ${businessId} AND uploads.id = ${id}`);
}

export function insertAttachment(
  { db, businessId },
  uploadId,
  { recordType, recordId, capability, isSensitive = false },
) {
  return db.queryRows(sql`
    WITH retained AS (
      UPDATE uploads SET expires_at = NULL WHERE business_id = ${businessId} AND id = ${uploadId}
    )
    INSERT INTO upload_attachments
      (business_id, upload_id, record_type, record_id, capability, is_sensitive)
    VALUES (${businessId}, ${uploadId}, ${recordType}, ${recordId}, ${capability}, ${isSensitive})
    ON CONFLICT DO NOTHING`);
}

export function deleteAttachments(
  { db, businessId },
  uploadIds,
  { recordType, recordId },
) {
  return db.queryRows(sql`
    DELETE FROM upload_attachments
    WHERE business_id = ${businessId} AND upload_id = ANY (${uploadIds})
      AND record_type = ${recordType} AND record_id = ${recordId}`);
}

/** Expires those of `uploadIds` that have no attachment. */
export function expireUnattachedUploads({ db, businessId, now }, uploadIds) {
  return db.queryRows(sql`
    UPDATE uploads SET expires_at = ${now}
    WHERE business_id = ${businessId} AND id = ANY (${uploadIds}) AND ${IS_UNATTACHED}`);
}

/** Includes every unattached upload, which may be a document that was never saved. */
export async function expireSensitiveUploads({ db, businessId, now }) {
  await db.queryRows(sql`
    DELETE FROM upload_attachments WHERE business_id = ${businessId} AND is_sensitive`);
  await db.queryRows(sql`
    UPDATE uploads SET expires_at = ${now} WHERE business_id = ${businessId} AND ${IS_UNATTACHED}`);
}

export function listExpiredUploads({ db, clock }, limit) {
  return db.queryRows(sql`
    SELECT business_id, id FROM uploads WHERE expires_at <= ${clock.getInstant()}
    ORDER BY expires_at LIMIT ${limit}`);
}

/** Also releases the id, so that the image can be uploaded again. Returns the row if it was expired. */
export function deleteExpiredUpload({ db, businessId, now }, id) {
  return db.queryRow(sql`
    WITH deleted AS (
      DELETE FROM uploads WHERE business_id = ${businessId} AND id = ${id} AND expires_at <= ${now}
      RETURNING business_id, id
    ), released AS (
      DELETE FROM idempotency_keys WHERE (business_id, id) IN (TABLE deleted)
    )
    SELECT id FROM deleted`);
}

/** Returns those of `ids` that have no row, or none if the business is not in this database. */
export function listUnknownUploads({ db, businessId }, ids) {
  return db.queryRows(sql`
    SELECT file.id FROM businesses, unnest(${ids}::uuid[]) file (id)
    WHERE businesses.id = ${businessId}
      AND NOT EXISTS (SELECT FROM uploads WHERE business_id = ${businessId} AND id = file.id)`);
}
