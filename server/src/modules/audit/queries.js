import sql from 'sql-template-tag';

/** Lists orders and settlements from `startId` in id order. A run never reads a sequence number below 1. */
export function listOrderKeys({ db, businessId }, { startId, limit }) {
  return db.queryRows(sql`
    SELECT id, kind AS record_type, number, (
      SELECT true FROM chain_revisions
      WHERE record_id = trade_order.id AND business_id = trade_order.business_id
        AND record_type = kind AND sequence_number > 0 LIMIT 1
    ) IS NOT NULL AS has_revision
    FROM trade_orders trade_order
    WHERE business_id = ${businessId} AND id >= ${startId} ORDER BY id LIMIT ${limit}`);
}
