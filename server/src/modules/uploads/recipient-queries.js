import sql from 'sql-template-tag';
import { formatImageUrl } from './schemas.js';

/**
 * Walks downstream from the shipments that have the upload as a certificate, through their lots and
 * linked sales, and stops at the first recipient business of which `userId` is an active member.
 */
export function findCertificateAccess({ db, userId }, uploadKey) {
  const imageUrl = formatImageUrl(uploadKey);
  return db.queryRow(sql`
    WITH RECURSIVE node (business_id, record_id, line_index, is_received) AS (
      SELECT business_id, id, NULL::integer, true FROM shipments
      WHERE cert_url = ${imageUrl} OR origin_url = ${imageUrl}
      UNION
      SELECT link.recipient_business_id, draw.order_id, draw.line_index, link.status = 'confirmed'
      FROM node, LATERAL (
        SELECT id FROM traceable_lots
        WHERE receipt_id = node.record_id AND business_id = node.business_id
          AND receipt_line_index = coalesce(node.line_index, receipt_line_index) OFFSET 0
      ) lot, LATERAL (
        SELECT * FROM lot_draws WHERE lot_id = lot.id AND business_id = node.business_id OFFSET 0
      ) draw, LATERAL (
        SELECT recipient_business_id, status FROM order_links
        WHERE order_id = draw.order_id AND seller_business_id = node.business_id
          AND status = 'confirmed'
        UNION ALL
        SELECT recipient_business_id, status FROM active_order_links
        WHERE order_id = draw.order_id AND seller_business_id = node.business_id
          AND status IN ('pending', 'disputed')
        LIMIT 1
      ) link
      WHERE node.is_received
    )
    SELECT permission, ARRAY['trade'] AS capabilities, NOT EXISTS (
      SELECT FROM upload_attachments
      WHERE business_id = ${uploadKey.businessId} AND upload_id = ${uploadKey.id} AND is_sensitive
    ) AS is_cacheable
    FROM node, LATERAL (
      SELECT permission FROM members
      WHERE user_id = ${userId} AND business_id = node.business_id AND status = 'active' LIMIT 1
    ) member
    LIMIT 1`);
}
