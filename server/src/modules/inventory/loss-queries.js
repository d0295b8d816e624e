import sql, { empty, join } from 'sql-template-tag';

const SELECT_LOSSES = sql`
  SELECT id, sequence_number, product_id, product.*, lot_id, stock_count_id, qty, value_cents,
    reason, stage, note, photo_url, occurred_at, business_date, created_by, created_at, voided_at,
    consigned_lot_id, package_count, consigned.*
  FROM loss_records loss
  CROSS JOIN LATERAL (
    SELECT name AS product_name, category, unit FROM products
    WHERE business_id = loss.business_id AND id = loss.product_id LIMIT 1
  ) product
  LEFT JOIN LATERAL (
    SELECT consignment_id, (
      SELECT name FROM counterparties WHERE business_id = loss.business_id AND id = (
        SELECT consignor_id FROM consignments WHERE business_id = loss.business_id AND id = consignment_id)
    ) AS consignor_name
    FROM consigned_lots WHERE business_id = loss.business_id AND id = loss.consigned_lot_id LIMIT 1
  ) consigned ON true`;

export function findLossById({ db, businessId }, id) {
  return db.queryRow(
    sql`${SELECT_LOSSES} WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

export async function insertLoss({ db, businessId }, loss) {
  await db.queryRows(sql`
    INSERT INTO loss_records (business_id, id, product_id, lot_id, stock_count_id, qty, value_cents,
      reason, stage, note, photo_url, occurred_at, business_date, created_by, created_at,
      consigned_lot_id, package_count)
    VALUES (${businessId}, ${loss.id}, ${loss.productId}, ${loss.lotId}, ${loss.stockCountId},
      ${loss.qty}, ${loss.valueCents}, ${loss.reason}, ${loss.stage}, ${loss.note},
      ${loss.photoUrl}, ${loss.occurredAt}, ${loss.businessDate}, ${loss.createdBy},
      ${loss.createdAt}, ${loss.consignedLotId}, ${loss.packageCount})`);
}

export async function markLossVoided({ db, businessId, userId, now }, id) {
  await db.queryRows(sql`
    UPDATE loss_records SET voided_at = ${now}, voided_by = ${userId}
    WHERE business_id = ${businessId} AND id = ${id}`);
}

function buildFilterCondition(
  businessId,
  { productId, reason, stage, startDate, endDate },
) {
  const conditions = [
    sql`business_id = ${businessId}`,
    startDate && sql`business_date >= ${startDate}`,
    endDate && sql`business_date <= ${endDate}`,
    productId && sql`product_id = ${productId}`,
    reason && sql`reason = ${reason}`,
    stage && sql`stage = ${stage}`,
  ];
  return join(conditions.filter(Boolean), ' AND ');
}

export function listLosses({ db, businessId }, { limit, cursor, ...filter }) {
  return db.queryRows(
    sql`
      ${SELECT_LOSSES} WHERE ${buildFilterCondition(businessId, filter)}
        ${cursor ? sql`AND (business_date, occurred_at, sequence_number) < (${join(cursor)})` : empty}
      ORDER BY business_date DESC, occurred_at DESC, sequence_number DESC LIMIT ${limit + 1}`,
    { prepare: false },
  );
}

export function sumLossesByDate({ db, businessId }, filter, businessDates) {
  return db.queryRows(
    sql`
      SELECT business_date, sum(value_cents)::bigint AS value_cents FROM loss_records
      WHERE ${buildFilterCondition(businessId, filter)}
        AND business_date = ANY(${businessDates}) AND voided_at IS NULL
      GROUP BY business_date ORDER BY business_date DESC`,
    { prepare: false },
  );
}

export function sumLosses({ db, businessId }, filter) {
  return db.queryRow(
    sql`
      SELECT coalesce(sum(value_cents), 0)::bigint AS value_cents FROM loss_records
      WHERE ${buildFilterCondition(businessId, filter)} AND voided_at IS NULL`,
    { prepare: false },
  );
}

/** Movements are reached through their orders, which spares a sale one more index to write. */
export function sumLossesAndSoldCost({ db, businessId }, period) {
  const isInPeriod = buildFilterCondition(businessId, period);
  return db.queryRow(sql`
    SELECT count(*) AS loss_count, coalesce(sum(value_cents), 0)::bigint AS loss_cents, (
      SELECT coalesce(-sum(drawn.value_cents), 0)::bigint
      FROM trade_orders trade_order
      CROSS JOIN LATERAL (
        SELECT sum(value_cents) AS value_cents FROM stock_movements
        WHERE business_id = trade_order.business_id AND source_id = trade_order.id
      ) drawn
      WHERE ${isInPeriod} AND (direction = 'sale' OR kind = 'settlement')
    ) AS sold_cost_cents
    FROM loss_records WHERE ${isInPeriod} AND voided_at IS NULL`);
}
