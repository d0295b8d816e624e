import sql from 'sql-template-tag';

export function insertUpload({ db, businessId, userId, now }, id) {
  return db.queryRows(sql`
    INSERT INTO uploads (business_id, id, created_by, created_at)
    VALUES (${businessId}, ${id}, ${userId}, ${now})`);
}

/** Finds the upload only while `userId` is an active member of its business. */
export function findUploadAccess({ db, userId }, { businessId, id }) {
  return db.queryRow(sql`
    SELECT uploads.created_by, members.permission,
      ARRAY(
        SELECT capability FROM upload_attachments
        WHERE business_id = uploads.business_id AND upload_id = uploads.id
      ) AS capabilities
    FROM uploads
    JOIN members ON members.business_id = uploads.business_id
      AND members.user_id = ${userId} AND members.status = 'active'
    WHERE uploads.business_id = ${businessId} AND uploads.id = ${id}`);
}

export function insertAttachment(
  { db, businessId },
  uploadId,
  { recordType, recordId, capability },
) {
  return db.queryRows(sql`
    INSERT INTO upload_attachments (business_id, upload_id, record_type, record_id, capability)
    VALUES (${businessId}, ${uploadId}, ${recordType}, ${recordId}, ${capability})
    ON CONFLICT DO NOTHING`);
}
