import sql from 'sql-template-tag';
import { selectOpenOrders } from '../trades/open-item-queries.js';

/** Lists the party's open orders, oldest first. A null `limit` lists them all. */
export function listOpenOrderItems({ db, businessId }, party, limit) {
  return db.queryRows(sql`
    SELECT id, counterparty_id, ${party.side}::text AS side, kind, number,
      business_date, total_cents AS amount_cents, due_cents,
      greatest(0, due_cents - (
        SELECT coalesce(sum(amount_cents), 0) FROM payment_reservations
        WHERE order_id = open_order.id AND business_id = ${businessId}
          AND (SELECT status FROM payments WHERE business_id = ${businessId} AND id = payment_id)
            = 'pending'
      ))::bigint AS payable_cents,
      (SELECT true FROM active_order_links
       WHERE order_id = open_order.id AND status = 'confirmed'
         AND ${businessId} IN (seller_business_id, recipient_business_id) LIMIT 1
      ) IS TRUE AS is_shared
    FROM (${selectOpenOrders(businessId, party)}) open_order
    ORDER BY business_date, occurred_at, sequence_number LIMIT ${limit}`);
}

export function listOrderLabels({ db, businessId }, ids) {
  return db.queryRows(sql`
    SELECT id AS order_id, number AS order_number, business_date FROM trade_orders
    WHERE business_id = ${businessId} AND id = ANY(${ids})`);
}
