import sql, { empty, join } from 'sql-template-tag';

const RETURN_ORDER = sql`ORDER BY occurred_at, sequence_number, line_index`;

export function insertDeposits({ db, businessId }, order) {
  order.deposits.forEach((deposit, lineIndex) =>
    db.enqueueWrite(sql`
      INSERT INTO trade_deposits (business_id, order_id, id, line_index, counterparty_id, direction,
        crate_type_id, crate_type_name, count, unit_price_cents, line_cents, outstanding_count)
      VALUES (${businessId}, ${order.id}, ${deposit.id}, ${lineIndex}, ${order.counterpartyId},
        ${order.direction}, ${deposit.crateTypeId}, ${deposit.crateTypeName}, ${deposit.count},
        ${deposit.unitPriceCents}, ${deposit.lineCents}, ${deposit.count})`),
  );
}

export function listOrderDeposits({ db, businessId }, orderId) {
  return db.queryRows(sql`
    SELECT id, crate_type_id, crate_type_name, count, unit_price_cents, line_cents
    FROM trade_deposits WHERE order_id = ${orderId} AND business_id = ${businessId}
    ORDER BY line_index`);
}

export function decreaseOutstandingCount(
  { db, businessId },
  orderId,
  { id, count },
) {
  db.enqueueWrite(sql`
    UPDATE trade_deposits SET outstanding_count = outstanding_count - ${count}
    WHERE order_id = ${orderId} AND business_id = ${businessId} AND id = ${id}`);
}

/**
 * Selects the deposits that have crates out. `deposit_cents` is the credit for returning them all,
 * which a waiver lowers: credits never exceed the order's total.
 */
export function selectOpenDeposits(businessId, { direction, counterpartyId }) {
  return sql`
    SELECT *, greatest(0, outstanding_count * unit_price_cents
      - greatest(0, sum(outstanding_count * unit_price_cents) OVER order_deposits - uncredited_cents)
    ) AS deposit_cents
    FROM trade_deposits, LATERAL (
      SELECT occurred_at, sequence_number, total_cents - credited_cents AS uncredited_cents
      FROM trade_orders WHERE business_id = ${businessId} AND id = order_id LIMIT 1
    ) trade_order
    WHERE business_id = ${businessId} AND direction = ${direction} AND outstanding_count > 0
      ${counterpartyId ? sql`AND counterparty_id = ${counterpartyId}` : empty}
    WINDOW order_deposits AS (PARTITION BY counterparty_id, crate_type_id, order_id ORDER BY line_index)`;
}

/** Lists one counterparty's deposits for a crate type that have crates out, oldest first. */
export function listOpenDeposits({ db, businessId }, filter) {
  return db.queryRows(sql`
    SELECT order_id, outstanding_count FROM (${selectOpenDeposits(businessId, filter)}) deposit
    WHERE crate_type_id = ${filter.crateTypeId}
    ${RETURN_ORDER}`);
}

export function selectCrateBalances(businessId, { cursor, ...filter }) {
  return sql`
    SELECT counterparty_id, crate_type_id, sum(outstanding_count) AS count,
      sum(deposit_cents)::bigint AS deposit_cents,
      json_agg(json_build_object('count', outstanding_count, 'unitPriceCents', unit_price_cents,
        'depositCents', deposit_cents) ${RETURN_ORDER}) AS rates,
      (SELECT json_build_object('name', name, 'isWalkIn', is_walk_in) FROM counterparties
       WHERE business_id = ${businessId} AND id = counterparty_id) AS counterparty,
      (SELECT name FROM crate_types WHERE business_id = ${businessId} AND id = crate_type_id)
        AS crate_type_name
    FROM (${selectOpenDeposits(businessId, filter)}) deposit
    ${cursor ? sql`WHERE (counterparty_id, crate_type_id) > (${join(cursor)})` : empty}
    GROUP BY counterparty_id, crate_type_id`;
}

export function listCrateBalanceRows({ db, businessId }, { limit, ...filter }) {
  return db.queryRows(sql`
    ${selectCrateBalances(businessId, filter)}
    ORDER BY counterparty_id, crate_type_id LIMIT ${limit + 1}`);
}
