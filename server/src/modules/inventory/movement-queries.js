import sql, { empty } from 'sql-template-tag';

// OFFSET 0 keeps the lookup out of the product's index, which holds its whole history.
const FROM_SAME_POSTING = sql`
  FROM (
    SELECT * FROM stock_movements
    WHERE source_id = movement.source_id AND business_id = movement.business_id OFFSET 0
  ) sibling
  WHERE sibling.product_id = movement.product_id AND sibling.kind = movement.kind
    AND sibling.occurred_at = movement.occurred_at`;

/**
 * Lists a product's movements, latest posting first, with those of one record, kind and time
 * summed into one row. Shortage covers and revaluations are left out: they do not change `onHand`.
 */
export function listMovements(
  { db, businessId },
  productId,
  { limit, beforeId },
) {
  // OFFSET 0 keeps the sibling test a filter of the index scan, which stops when the page is full.
  return db.queryRows(sql`
    WITH posting AS (
      SELECT id, kind, source_id, lot_id, occurred_at, business_date,
        (SELECT sum(sibling.qty) ${FROM_SAME_POSTING}) AS qty
      FROM stock_movements movement
      WHERE business_id = ${businessId} AND product_id = ${productId}
        AND kind NOT IN ('shortage_cover', 'revaluation')
        ${beforeId === undefined ? empty : sql`AND id < ${beforeId}`}
        AND NOT EXISTS (SELECT ${FROM_SAME_POSTING} AND sibling.id < movement.id OFFSET 0)
      ORDER BY id DESC LIMIT ${limit + 1}
    )
    SELECT posting.id, posting.kind, posting.qty, posting.occurred_at, posting.business_date,
      coalesce(source.type, 'lot') AS record_type,
      coalesce(source.id, posting.lot_id, posting.source_id) AS record_id,
      source.counterparty, source.loss_reason
    FROM posting
    LEFT JOIN LATERAL (
      SELECT 'order' AS type, trade_order.id, NULL AS loss_reason,
        (SELECT json_build_object('name', name, 'isWalkIn', is_walk_in) FROM counterparties
          WHERE business_id = ${businessId} AND id = trade_order.counterparty_id) AS counterparty
      FROM trade_orders trade_order WHERE business_id = ${businessId} AND id = coalesce(
        (SELECT order_id FROM credit_notes WHERE business_id = ${businessId} AND id = posting.source_id),
        posting.source_id)
      UNION ALL
      SELECT 'loss', id, reason, NULL FROM loss_records
      WHERE business_id = ${businessId} AND id = posting.source_id
      UNION ALL
      SELECT 'stockCount', id, NULL, NULL FROM stock_counts
      WHERE business_id = ${businessId} AND id = posting.source_id
      UNION ALL
      SELECT 'lot', id, NULL, NULL FROM stock_lots
      WHERE business_id = ${businessId} AND id = posting.source_id
      LIMIT 1
    ) source ON true
    ORDER BY posting.id DESC`);
}
