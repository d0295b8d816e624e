import sql from 'sql-template-tag';

/** Like `findUploadAccess`, for a member of a consignor with whom the upload's consignment is shared. */
export function findConsignorUploadAccess({ db, userId }, { businessId, id }) {
  return db.queryRow(sql`
    SELECT permission, array_agg(capability) AS capabilities, bool_and(NOT is_sensitive) AS is_cacheable
    FROM upload_attachments attachment
    JOIN members ON user_id = ${userId} AND status = 'active' AND members.business_id = (
      SELECT recipient_business_id FROM shared_consignments
      WHERE business_id = ${businessId} AND id = record_id)
    WHERE attachment.business_id = ${businessId} AND upload_id = ${id} AND record_type = 'consignment'
    GROUP BY permission`);
}
