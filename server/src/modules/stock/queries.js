import sql from 'sql-template-tag';
import { selectIds } from '../../db/queries.js';

/** Reads `table` once for each product: a generic plan for `= ANY` may scan all the business's rows. */
function selectProductRows(table, productIds, condition) {
  return sql`
    ${selectIds(productIds)} AS listed_id, LATERAL (
      SELECT * FROM ${table} WHERE product_id = listed_id AND ${condition} OFFSET 0
    ) product_row`;
}

export function listOpenLots({ db, businessId }, productIds) {
  const isOpen = sql`business_id = ${businessId} AND is_open`;
  return db.queryTableRows(
    'stock_lots',
    sql`
    SELECT id, product_id, origin, (remaining_qty * 1000)::bigint AS qty_milli,
      remaining_value_cents AS value_cents
    FROM ${selectProductRows(sql`stock_lots`, productIds, isOpen)}
    ORDER BY received_at, sequence_number`,
  );
}

export function listOpenShortages({ db, businessId }, productIds) {
  const isOpen = sql`business_id = ${businessId} AND remaining_qty > 0`;
  return db.queryTableRows(
    'stock_shortages',
    sql`
    SELECT product_id, source_id, line_index, occurred_at, business_date,
      (remaining_qty * 1000)::bigint AS qty_milli
    FROM ${selectProductRows(sql`stock_shortages`, productIds, isOpen)}
    ORDER BY occurred_at, sequence_number`,
  );
}

/** Inserts empty lots; their receipt movements fill them. */
export function insertLots({ db, businessId, userId, now }, lots) {
  db.enqueueWrite(sql`
    INSERT INTO stock_lots (business_id, created_by, created_at, id, product_id, qty, cost_cents,
      origin, received_at, business_date, receipt_id, receipt_line_index)
    SELECT ${businessId}, ${userId}, ${now}, lot.*
    FROM json_to_recordset(${JSON.stringify(lots)}) AS lot (id uuid, "productId" uuid, qty numeric,
      "costCents" bigint, origin text, "occurredAt" timestamptz, "businessDate" date,
      "sourceId" uuid, "lineIndex" integer)`);
}

function selectMovements(movements) {
  return sql`
    SELECT * FROM json_to_recordset(${JSON.stringify(movements)}) AS movement ("productId" uuid,
      "lotId" uuid, kind text, "sourceId" uuid, "lineIndex" integer, "qtyMilli" bigint,
      "valueCents" bigint, "occurredAt" timestamptz, "businessDate" date)`;
}

/** Appends `movements` and adds them to their lots. */
export function insertMovements({ db, businessId }, movements) {
  const lotChanges = movements.map(({ lotId, qtyMilli, valueCents }) => ({
    lotId,
    qtyMilli,
    valueCents,
  }));
  db.enqueueTableWrite(
    'stock_movements',
    sql`
    INSERT INTO stock_movements (business_id, product_id, lot_id, kind, source_id, line_index,
      qty, value_cents, occurred_at, business_date)
    SELECT ${businessId}, "productId", "lotId", kind, "sourceId", "lineIndex",
      "qtyMilli" * 0.001, "valueCents", "occurredAt", "businessDate"
    FROM (${selectMovements(movements)}) movement`,
  );
  // The upsert always updates. It finds each lot by key, whereas UPDATE … FROM may scan the table.
  db.enqueueTableWrite(
    'stock_lots',
    sql`
    INSERT INTO stock_lots (business_id, id, product_id, qty, cost_cents, received_at, business_date,
      created_by, created_at, remaining_qty, remaining_value_cents)
    SELECT business_id, id, product_id, qty, cost_cents, received_at, business_date, created_by,
      created_at, remaining_qty + added_qty, remaining_value_cents + added_cents
    FROM (
      SELECT "lotId", sum("qtyMilli") * 0.001 AS added_qty, sum("valueCents") AS added_cents
      FROM (${selectMovements(lotChanges)}) movement GROUP BY "lotId"
    ) total, LATERAL (
      SELECT * FROM stock_lots WHERE business_id = ${businessId} AND id = "lotId" LIMIT 1
    ) lot
    ON CONFLICT (business_id, id) DO UPDATE
    SET remaining_qty = excluded.remaining_qty, remaining_value_cents = excluded.remaining_value_cents`,
  );
}

/** Adds `movements`, which have no lot, to the shortages of their source lines. */
export function upsertShortages({ db, businessId }, movements) {
  db.enqueueWrite(sql`
    INSERT INTO stock_shortages (business_id, source_id, line_index, product_id, remaining_qty,
      occurred_at, business_date)
    SELECT ${businessId}, "sourceId", "lineIndex", "productId", -sum("qtyMilli") * 0.001,
      min("occurredAt"), min("businessDate")
    FROM (${selectMovements(movements)}) movement
    GROUP BY "sourceId", "lineIndex", "productId" ORDER BY "lineIndex"
    ON CONFLICT (business_id, source_id, line_index) DO UPDATE
    SET remaining_qty = stock_shortages.remaining_qty + excluded.remaining_qty`);
}

/** Sums the movements of one source record by line and lot. */
export function listNetMovements({ db, businessId }, sourceId) {
  return db.queryRows(sql`
    SELECT product_id, lot_id, line_index, (sum(qty) * 1000)::bigint AS qty_milli,
      sum(value_cents)::bigint AS value_cents
    FROM stock_movements WHERE business_id = ${businessId} AND source_id = ${sourceId}
    GROUP BY product_id, lot_id, line_index HAVING sum(qty) <> 0 ORDER BY min(id)`);
}

/** Lists each lot's share of a loss. */
export function listLossMovements({ db, businessId }, lossId) {
  return db.queryRows(sql`
    SELECT product_id, lot_id, line_index, (qty * 1000)::bigint AS qty_milli, value_cents
    FROM stock_movements
    WHERE business_id = ${businessId} AND source_id = ${lossId} AND kind = 'loss' ORDER BY id`);
}
