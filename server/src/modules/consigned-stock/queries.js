import sql, { join, raw } from 'sql-template-tag';

const IS_SOLD = sql`kind IN ('sale', 'sale_cancellation', 'return_to_stock')`;
const IS_LOST = sql`kind IN ('loss', 'loss_void')`;
const IS_SALE = sql`kind IN ('sale', 'sale_cancellation')`;

function sumMovements(column, condition) {
  return sql`(SELECT coalesce(sum(${column}), 0) FROM movement WHERE lot_id = lot.id AND ${condition})`;
}

// Each total of the row `lot`, with its sum over the rows of `movement`.
const LOT_TOTALS = Object.entries({
  sold_qty: sumMovements(sql`qty`, IS_SOLD),
  sold_package_count: sumMovements(sql`package_count`, IS_SOLD),
  uncounted_sold_qty: sumMovements(
    sql`qty`,
    sql`${IS_SOLD} AND package_count IS NULL`,
  ),
  waste_qty: sumMovements(sql`-qty`, sql`kind = 'return_as_waste'`),
  lost_qty: sumMovements(sql`qty`, IS_LOST),
  lost_package_count: sumMovements(sql`package_count`, IS_LOST),
  uncounted_lost_qty: sumMovements(
    sql`qty`,
    sql`${IS_LOST} AND package_count IS NULL`,
  ),
  sales_cents: sumMovements(sql`amount_cents`, IS_SALE),
  credit_cents: sumMovements(sql`-amount_cents`, sql`NOT ${IS_SALE}`),
}).map(([columnName, sum]) => ({ column: raw(columnName), sum }));

/** Finds a lot of the consignment that differs from its movements. */
export function findAlteredLot({ db, businessId }, consignmentId) {
  return db.queryRow(sql`
    WITH movement AS (
      SELECT * FROM consigned_movements
      WHERE consignment_id = ${consignmentId} AND business_id = ${businessId}
    )
    SELECT id FROM consigned_lots lot
    WHERE business_id = ${businessId}
      AND (consignment_id = ${consignmentId} OR id = ANY (ARRAY(SELECT DISTINCT lot_id FROM movement)))
      AND (consignment_id, ${join(LOT_TOTALS.map(({ column }) => column))})
        <> (${consignmentId}, ${join(LOT_TOTALS.map(({ sum }) => sum))})
    LIMIT 1`);
}

export function findLot({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT id, consignment_id, product_id, unit, origin, qty - sold_qty - lost_qty AS balance_qty,
      (SELECT closed_at IS NOT NULL FROM consignments
       WHERE business_id = ${businessId} AND id = consignment_id) AS is_closed,
      (SELECT recipient_business_id FROM shared_consignments
       WHERE business_id = ${businessId} AND id = consignment_id)
    FROM consigned_lots WHERE business_id = ${businessId} AND id = ${id}`);
}

/** Replaces the consignment's lots. One that `lots` omits keeps its row, with a qty of 0. */
export async function replaceLots({ db, businessId }, consignmentId, lots) {
  const rows = lots.map((lot, lineIndex) => ({ ...lot, lineIndex }));
  db.enqueueWrite(sql`
    UPDATE consigned_lots SET qty = 0, package_count = NULL
    WHERE business_id = ${businessId} AND consignment_id = ${consignmentId}`);
  await db.queryRows(sql`
    INSERT INTO consigned_lots
      (business_id, consignment_id, id, line_index, product_id, unit, qty, package_count, origin)
    SELECT ${businessId}, ${consignmentId}, lot.*
    FROM json_to_recordset(${JSON.stringify(rows)}) AS lot (id uuid, "lineIndex" integer,
      "productId" uuid, unit text, qty numeric, "packageCount" integer, origin text)
    ON CONFLICT (business_id, id) DO UPDATE
    SET line_index = excluded.line_index, unit = excluded.unit, qty = excluded.qty,
      package_count = excluded.package_count, origin = excluded.origin`);
}

/** Appends `movements` and adds them to their lots. They reopen a consignment that was voided. */
export function insertMovements({ db, businessId }, movements) {
  db.enqueueWrite(sql`
    WITH movement AS (
      INSERT INTO consigned_movements (business_id, consignment_id, lot_id, kind, source_id,
        line_index, qty, package_count, amount_cents, occurred_at, business_date)
      SELECT ${businessId}, movement.*
      FROM json_to_recordset(${JSON.stringify(movements)}) AS movement ("consignmentId" uuid,
        "lotId" uuid, kind text, "sourceId" uuid, "lineIndex" integer, qty numeric,
        "packageCount" integer, "amountCents" bigint, "occurredAt" timestamptz, "businessDate" date)
      RETURNING *
    ), updated_lot AS (
      UPDATE consigned_lots lot
      SET ${join(LOT_TOTALS.map(({ column, sum }) => sql`${column} = ${column} + ${sum}`))}
      WHERE business_id = ${businessId} AND id = ANY (ARRAY(SELECT lot_id FROM movement))
    )
    UPDATE consignments
    SET is_changed = true, status = CASE status WHEN 'voided' THEN 'open' ELSE status END
    WHERE business_id = ${businessId} AND id = ANY (ARRAY(SELECT consignment_id FROM movement))
      AND (status = 'voided' OR NOT is_changed)`);
}
