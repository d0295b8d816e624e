// Each query reads a fixed number of the newest orders through an index, whatever the history's size.
import sql from 'sql-template-tag';

// A literal, so that the generic plan's cost does not grow with the table.
const RANKED_ORDER_COUNT = sql`500`;
const COUNTERPARTY_ORDER_COUNT = 50;
const MAX_PRICE_COUNT = 1000;

const NEWEST_FIRST = sql`ORDER BY business_date DESC, occurred_at DESC, sequence_number DESC`;

/** Keeps cancelled sales and omits those that synced after `cutoff`, so the result is constant. */
function selectSalesBefore(businessId, { businessDate, instant }) {
  return sql`
    SELECT id, business_id, counterparty_id, occurred_at, sequence_number, status FROM (
      SELECT * FROM trade_orders
      WHERE business_id = ${businessId} AND created_at < ${instant}
        AND (business_date, occurred_at) < (${businessDate}, ${instant})
      ${NEWEST_FIRST} LIMIT ${RANKED_ORDER_COUNT}
    ) recent WHERE direction = 'sale' AND kind = 'order'`;
}

function selectLines(orders) {
  return sql`
    SELECT orders.counterparty_id, orders.occurred_at, orders.sequence_number, orders.status, line.*
    FROM (${orders}) orders
    CROSS JOIN LATERAL (
      SELECT product_id, unit, unit_price_cents, line_index FROM trade_lines
      WHERE order_id = orders.id AND business_id = orders.business_id ORDER BY line_index
    ) line`;
}

function selectLastPrices(lines) {
  return sql`
    SELECT counterparty_id, product_id, unit, unit_price_cents FROM (
      SELECT DISTINCT ON (counterparty_id, product_id) * FROM (${lines}) line
      WHERE status <> 'cancelled' AND unit_price_cents > 0
      ORDER BY counterparty_id, product_id, occurred_at DESC, sequence_number DESC, line_index DESC
    ) price ORDER BY occurred_at DESC LIMIT ${MAX_PRICE_COUNT}`;
}

/** One statement, so that the sales and their lines are read once. */
export function findSaleRankings({ db, businessId }, cutoff) {
  return db.queryRow(sql`
    WITH sale AS (${selectSalesBefore(businessId, cutoff)}),
      sale_line AS (${selectLines(sql`TABLE sale`)})
    SELECT
      to_json(ARRAY(
        SELECT product_id FROM sale_line
        GROUP BY product_id ORDER BY count(*) DESC, max(sequence_number) DESC, product_id
      )) AS product_ids,
      to_json(ARRAY(
        SELECT counterparty_id FROM sale
        GROUP BY counterparty_id ORDER BY count(*) DESC, max(sequence_number) DESC
      )) AS counterparty_ids,
      to_json(ARRAY(
        SELECT price FROM (${selectLastPrices(sql`TABLE sale_line`)})
          AS price ("counterpartyId", "productId", unit, "unitPriceCents")
      )) AS last_prices`);
}

export function listCounterpartyPrices(
  { db, businessId },
  { counterpartyId, direction },
) {
  return db.queryRows(
    selectLastPrices(
      selectLines(sql`
      SELECT * FROM (
        SELECT * FROM trade_orders WHERE counterparty_id = ${counterpartyId}
        ${NEWEST_FIRST} LIMIT ${COUNTERPARTY_ORDER_COUNT}
      ) recent WHERE business_id = ${businessId} AND direction = ${direction}`),
    ),
  );
}

export function findCounterparty({ db, businessId }, id) {
  return db.queryRow(
    sql`SELECT id FROM counterparties WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

export function findBusiness({ db, businessId }) {
  return db.queryRow(
    sql`SELECT time_zone, day_cutoff_minutes FROM businesses WHERE id = ${businessId}`,
  );
}
