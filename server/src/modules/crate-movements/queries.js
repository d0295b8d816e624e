import sql from 'sql-template-tag';
import { buildPageLimit } from '../../db/queries.js';

/** Reads `limit + 1` rows of each kind before merging them, so a page's cost is constant. */
export function listCrateMovementRows(
  { db, businessId },
  { limit, cursor: [beforeNumber] = [Number.MAX_SAFE_INTEGER] },
) {
  return db.queryRows(sql`
    SELECT id, kind, direction, order_id, crate_type_name, count, amount_cents, occurred_at,
      (SELECT json_build_object('name', name, 'isWalkIn', is_walk_in) FROM counterparties
       WHERE business_id = ${businessId} AND id = movement.counterparty_id) AS counterparty
    FROM (
      (SELECT deposit.movement_number AS id, 'deposit' AS kind, deposit.direction, deposit.order_id,
         deposit.counterparty_id, deposit.crate_type_name, deposit.count,
         deposit.line_cents AS amount_cents, trade_order.occurred_at
       FROM trade_deposits deposit, LATERAL (
         SELECT occurred_at FROM trade_orders
         WHERE business_id = ${businessId} AND id = deposit.order_id AND cancelled_at IS NULL LIMIT 1
       ) trade_order
       WHERE deposit.business_id = ${businessId} AND deposit.movement_number < ${beforeNumber}
       ORDER BY deposit.movement_number DESC ${buildPageLimit(limit)})
      UNION ALL
      (SELECT credit.movement_number, 'return', source.direction, source.order_id,
         source.counterparty_id, source.crate_type_name, credit.count, credit.amount_cents,
         source.occurred_at
       FROM credit_note_lines credit, LATERAL (
         SELECT note.direction, order_id, note.counterparty_id, crate_type_name, occurred_at
         FROM credit_notes note JOIN trade_deposits deposit USING (business_id, order_id)
         WHERE business_id = ${businessId} AND note.id = credit.credit_note_id
           AND deposit.id = credit.line_id LIMIT 1
       ) source
       WHERE credit.business_id = ${businessId} AND credit.kind = 'crate_return'
         AND credit.movement_number < ${beforeNumber}
       ORDER BY credit.movement_number DESC ${buildPageLimit(limit)})
    ) movement
    ORDER BY id DESC ${buildPageLimit(limit)}`);
}
