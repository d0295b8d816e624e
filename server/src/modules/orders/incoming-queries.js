import sql, { join } from 'sql-template-tag';
import { LINE_SUMMARY_COLUMNS } from './queries.js';

function buildSearchCondition(search) {
  const containsSearch = column =>
    sql`strpos(lower(${column}), lower(${search})) > 0`;
  return sql`(reference = ${search.toUpperCase()} OR ${containsSearch(sql`number`)}
    OR ${containsSearch(sql`seller_name`)} OR EXISTS (
      SELECT FROM trade_lines WHERE business_id = trade_order.business_id
        AND order_id = trade_order.id AND ${containsSearch(sql`product_name`)} OFFSET 0))`;
}

/** Lists other businesses' sales that await this one's confirmation, as purchase summaries. */
export function listIncomingOrders(
  { db, businessId },
  filter,
  { rowCount, cursor },
) {
  const { statuses, counterpartyId, startDate, endDate, search } = filter;
  const conditions = [
    sql`link.business_date BETWEEN ${startDate} AND ${endDate}`,
    statuses && sql`trade_order.status IN (${join(statuses)})`,
    counterpartyId && sql`recipient_counterparty_id = ${counterpartyId}`,
    search && buildSearchCondition(search),
    cursor &&
      sql`(link.business_date, link.occurred_at, sequence_number) < (${join(cursor)})`,
  ];
  return db.queryRows(sql`
    SELECT id, kind, sequence_number, number, reference, 'purchase' AS direction, trade_order.status,
      recipient_counterparty_id AS counterparty_id, subtotal_cents, discount_cents, total_cents,
      paid_cents, prev_hash, hash, link.occurred_at, link.business_date, confirmed_at, cancelled_at,
      deposit_cents, credited_cents, NULL AS replaces_order_id, NULL AS replaced_by_order_id,
      created_by, created_at, json_build_object('status', link.status) AS link,
      json_build_object('name', seller_name, 'isWalkIn', false) AS counterparty,
      ${LINE_SUMMARY_COLUMNS}
    FROM active_order_links link, LATERAL (
      SELECT *, (SELECT name FROM businesses WHERE id = seller_business_id) AS seller_name
      FROM trade_orders WHERE business_id = seller_business_id AND id = order_id LIMIT 1
    ) trade_order
    WHERE recipient_business_id = ${businessId} AND link.status IN ('pending', 'disputed')
      AND ${join(conditions.filter(Boolean), ' AND ')}
    ORDER BY link.business_date DESC, link.occurred_at DESC, sequence_number DESC
    LIMIT ${rowCount}`);
}
