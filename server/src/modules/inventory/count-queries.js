import sql, { empty } from 'sql-template-tag';
import { buildPageLimit } from '../../db/queries.js';

const SELECT_STOCK_COUNTS = sql`
  SELECT id, sequence_number, occurred_at, business_date, created_by, totals.*
  FROM stock_counts stock_count
  CROSS JOIN LATERAL (
    SELECT count(*) AS line_count, sum(difference_cents)::bigint AS difference_cents,
      count(*) FILTER (WHERE counted_qty <> expected_qty) AS difference_count
    FROM stock_count_lines
    WHERE business_id = stock_count.business_id AND stock_count_id = stock_count.id
  ) totals`;

export function findStockCountById({ db, businessId }, id) {
  return db.queryRow(
    sql`${SELECT_STOCK_COUNTS} WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

export function listStockCounts({ db, businessId }, { limit, cursor }) {
  return db.queryRows(sql`
    ${SELECT_STOCK_COUNTS}
    WHERE business_id = ${businessId} ${cursor ? sql`AND sequence_number < ${cursor[0]}` : empty}
    ORDER BY sequence_number DESC ${buildPageLimit(limit)}`);
}

export function listStockCountLines({ db, businessId }, stockCountId) {
  return db.queryRows(sql`
    SELECT product_id, product.name AS product_name, product.category, line.unit, expected_qty,
      counted_qty, difference_cents, loss_id, lot_id
    FROM stock_count_lines line, LATERAL (
      SELECT name, category FROM products WHERE business_id = line.business_id AND id = product_id LIMIT 1
    ) product
    WHERE line.business_id = ${businessId} AND stock_count_id = ${stockCountId}
    ORDER BY line_index`);
}

export async function insertStockCount({ db, businessId }, stockCount) {
  await db.queryRows(sql`
    INSERT INTO stock_counts (business_id, id, occurred_at, business_date, created_by, created_at)
    VALUES (${businessId}, ${stockCount.id}, ${stockCount.occurredAt}, ${stockCount.businessDate},
      ${stockCount.createdBy}, ${stockCount.createdAt})`);
}

export async function insertStockCountLines(
  { db, businessId },
  stockCountId,
  lines,
) {
  await db.queryRows(sql`
    INSERT INTO stock_count_lines (business_id, stock_count_id, line_index, product_id, unit,
      expected_qty, counted_qty, difference_cents, loss_id, lot_id)
    SELECT ${businessId}, ${stockCountId}, line.*
    FROM json_to_recordset(${JSON.stringify(lines)}) AS line ("lineIndex" integer,
      "productId" uuid, unit text, "expectedQty" numeric, "countedQty" numeric,
      "differenceCents" bigint, "lossId" uuid, "lotId" uuid)`);
}
