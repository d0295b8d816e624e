import sql from 'sql-template-tag';
import { selectEntriesWithOrders } from '../counterparty-history/queries.js';

/**
 * Lists the records whose entries since `startInstant` differ between the two ledgers, with the
 * seller's amount minus the caller's. An order that awaits confirmation gives its `linkStatus` and
 * its id, as `recordId`, to its payments and credits too.
 */
export function listUnmatchedSources(
  { db, businessId },
  { counterpartyId, sellerBusinessId, sellerCounterpartyId, startInstant },
) {
  // The businesses' dates may differ, so the instant decides and the date only bounds the index scan.
  const isRecent = sql`occurred_at >= ${startInstant}
    AND business_date >= ${startInstant.slice(0, 10)}::date - 2`;
  const sellerEntries = selectEntriesWithOrders(
    sellerBusinessId,
    sql`counterparty_id = ${sellerCounterpartyId} AND side = 'receivable' AND ${isRecent}`,
  );
  return db.queryRows(sql`
    WITH entry AS (
      SELECT source_id, kind, amount_cents, true AS is_seller_record, order_id
      FROM (${sellerEntries}) seller_entry
      UNION ALL
      SELECT source_id, kind, -amount_cents, false, NULL FROM counterparty_entries
      WHERE business_id = ${businessId} AND counterparty_id = ${counterpartyId}
        AND side = 'payable' AND ${isRecent}
    ), source AS (
      SELECT source_id, array_agg(kind) AS kinds, array_agg(order_id) AS order_ids,
        bool_or(is_seller_record) AS is_seller_record, sum(amount_cents)::bigint AS amount_cents
      FROM entry GROUP BY source_id HAVING sum(amount_cents) <> 0
    )
    SELECT coalesce(link.order_id, source_id) AS record_id, link.status AS link_status, kinds,
      is_seller_record, amount_cents
    FROM source LEFT JOIN LATERAL (
      SELECT order_id, status FROM order_links
      WHERE order_id = ANY (order_ids) AND seller_business_id = ${sellerBusinessId}
        AND recipient_business_id = ${businessId} AND status IN ('pending', 'disputed')
      LIMIT 1
    ) link ON true`);
}
