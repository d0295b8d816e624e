// A linked buyer reads these rows too, so they hold no cost, lot, account, member or note.
import { DIRECTIONS_BY_SIDE } from '@dawnstall/domain/payments';
import sql, { join } from 'sql-template-tag';
import { selectEntriesWithOrders } from '../counterparty-history/queries.js';
import { selectOpenDeposits } from '../crates/deposit-queries.js';

/** Selects the crates that the outer query's `entry` lent or took back. */
function selectCrateMovements(businessId) {
  return sql`
    SELECT order_id, line_index, crate_type_id, crate_type_name, sign * count AS count,
      sign * line_cents AS deposit_cents
    FROM trade_deposits, (VALUES ('order', 1), ('order_cancellation', -1)) movement (kind, sign)
    WHERE movement.kind = entry.kind AND business_id = ${businessId} AND order_id = entry.source_id
    UNION ALL
    SELECT note.order_id, line.line_index, crate_type_id, crate_type_name, -line.count, -line.amount_cents
    FROM credit_notes note
    JOIN credit_note_lines line ON line.credit_note_id = note.id AND line.business_id = ${businessId}
    JOIN trade_deposits deposit ON deposit.order_id = note.order_id
      AND deposit.business_id = ${businessId} AND deposit.id = line.line_id
    WHERE entry.kind IN ('credit_note', 'crate_return') AND note.id = entry.source_id
      AND note.business_id = ${businessId}`;
}

export function findIssuer({ db, businessId }) {
  return db.queryRow(
    sql`SELECT name, market, stall_number, contact_phone FROM businesses WHERE id = ${businessId}`,
  );
}

/** The deposits that a credit note returns are summed apart, under the kind `crate_return`. */
export function listDailyTotalsSinceStart(
  { db, businessId },
  { counterpartyId, side, startDate },
) {
  return db.queryRows(sql`
    SELECT business_date, part.kind, sum(part.amount_cents)::bigint AS amount_cents,
      sum(part.entry_count) AS entry_count, max(entry.id) AS max_entry_id
    FROM counterparty_entries entry
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(deposit_cents), 0) AS deposit_cents FROM credit_notes
      WHERE entry.kind = 'credit_note' AND id = entry.source_id AND business_id = ${businessId}
    ) note
    CROSS JOIN LATERAL (
      SELECT entry.kind, entry.amount_cents + deposit_cents, 1
      UNION ALL SELECT 'crate_return', -deposit_cents, 0 WHERE deposit_cents > 0
    ) part (kind, amount_cents, entry_count)
    WHERE business_id = ${businessId} AND counterparty_id = ${counterpartyId} AND side = ${side}
      AND business_date >= ${startDate}
    GROUP BY business_date, part.kind ORDER BY business_date`);
}

/** Subtracts the movements after `endDate` from the crates that are out now. */
export function listClosingCrates(
  { db, businessId },
  { counterpartyId, side, endDate },
) {
  return db.queryRows(sql`
    SELECT (SELECT name FROM crate_types WHERE business_id = ${businessId} AND id = crate_type_id),
      sum(count) AS count, sum(deposit_cents)::bigint AS deposit_cents
    FROM (
      SELECT order_id, crate_type_id, outstanding_count AS count, deposit_cents
      FROM (${selectOpenDeposits(businessId, { counterpartyId, direction: DIRECTIONS_BY_SIDE[side] })}) deposit
      UNION ALL
      SELECT order_id, crate_type_id, -count, -deposit_cents
      FROM counterparty_entries entry, LATERAL (${selectCrateMovements(businessId)} OFFSET 0) movement
      WHERE business_id = ${businessId} AND counterparty_id = ${counterpartyId} AND side = ${side}
        AND business_date > ${endDate}
    ) crate
    WHERE (SELECT business_date FROM trade_orders WHERE business_id = ${businessId} AND id = order_id)
      <= ${endDate}
    GROUP BY crate_type_id HAVING sum(count) <> 0 ORDER BY name`);
}

export function listStatementEntries(
  { db, businessId },
  { counterpartyId, side, endDate, sortKey, maxEntryId, limit },
) {
  const entries = selectEntriesWithOrders(
    businessId,
    sql`counterparty_id = ${counterpartyId} AND side = ${side} AND id <= ${maxEntryId}
      AND (business_date, id) > (${join(sortKey)}) AND business_date <= ${endDate}
      ORDER BY business_date, id LIMIT ${limit + 1}`,
  );
  return db.queryRows(sql`
    SELECT entry.*,
      CASE entry.kind WHEN 'order' THEN discount_cents ELSE 0 END AS discount_cents,
      CASE entry.kind WHEN 'order' THEN replaces_order_id
        WHEN 'order_cancellation' THEN replaced_by_order_id END IS NOT NULL AS is_correction,
      (SELECT status FROM order_links
       WHERE order_id = entry.order_id AND seller_business_id = ${businessId}) AS link_status,
      to_json(ARRAY(
        SELECT json_build_object('productName', product_name, 'qty', qty::text, 'unit', unit,
          'unitPriceCents', unit_price_cents, 'lineCents', line_cents)
        FROM trade_lines
        WHERE entry.kind = 'order' AND order_id = entry.order_id AND business_id = ${businessId}
        ORDER BY line_index
      )) AS lines,
      to_json(ARRAY(
        SELECT json_build_object('productName', product_name, 'kind', credit.kind,
          'qty', credit.qty::text, 'unit', unit, 'amountCents', credit.amount_cents)
        FROM credit_note_lines credit
        JOIN trade_lines line ON line.order_id = entry.order_id
          AND line.business_id = ${businessId} AND line.id = credit.line_id
        WHERE entry.kind = 'credit_note' AND credit_note_id = entry.source_id
          AND credit.business_id = ${businessId}
        ORDER BY credit.line_index
      )) AS credit_lines,
      to_json(ARRAY(
        SELECT json_build_object('name', crate_type_name, 'count', count, 'depositCents', deposit_cents)
        FROM (${selectCrateMovements(businessId)}) movement
        WHERE entry.kind <> 'order_cancellation' ORDER BY line_index
      )) AS crates
    FROM (${entries}) entry
    LEFT JOIN LATERAL (
      SELECT discount_cents, replaces_order_id, replaced_by_order_id FROM trade_orders
      WHERE business_id = ${businessId} AND id = entry.order_id LIMIT 1
    ) trade_order ON true
    ORDER BY entry.business_date, entry.id`);
}
