import sql from 'sql-template-tag';
import {
  COUNTERPARTY_NAME,
  filterRecords,
  JOIN_SOURCE_ORDER,
  joinAuthor,
  joinById,
  RECORD_SEQUENCE,
  RECORD_TIME,
} from './queries.js';

const JOIN_PRODUCT = sql`
  JOIN products product ON product.business_id = record.business_id AND product.id = record.product_id`;
const PRODUCT_QTY = sql`product.name AS product_name, record.qty, product.unit`;

export const STOCK_QUERIES = {
  products: ({ businessId, startDate, endDate }) => ({
    select: sql`
      SELECT name AS product_name, category AS product_category, unit, stock.*, default_price_cents,
        off_inventory AS is_off_inventory, archived AS is_archived
      FROM products product LEFT JOIN LATERAL (
        SELECT coalesce(sum(qty) FILTER (WHERE business_date < ${startDate}), 0) AS start_qty,
          coalesce(sum(value_cents) FILTER (WHERE business_date < ${startDate}), 0) AS start_value_cents,
          coalesce(sum(qty), 0) AS end_qty, coalesce(sum(value_cents), 0) AS end_value_cents
        FROM stock_movements
        WHERE business_id = ${businessId} AND product_id = product.id AND business_date <= ${endDate}
        HAVING count(*) > 0 OR NOT off_inventory
      ) stock ON true
      WHERE business_id = ${businessId}`,
    orderBy: sql`search_key, id`,
  }),

  lots: scope => ({
    select: sql`
      SELECT record.business_date, received_at AS occurred_at, ${PRODUCT_QTY}, cost_cents, remaining_qty,
        remaining_value_cents, record.origin, ${COUNTERPARTY_NAME} AS supplier_name,
        trade_order.number AS order_number, member_name, voided_at, record.id AS lot_id
      FROM stock_lots record ${JOIN_PRODUCT} ${joinAuthor(scope)}
      ${joinById('counterparties', 'counterparty', 'record.supplier_id')}
      ${joinById('trade_orders', 'trade_order', 'record.order_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`record.business_date, received_at, record.sequence_number`,
  }),

  stockMovements: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, record.kind AS movement_kind, ${PRODUCT_QTY}, value_cents,
        trade_order.number AS order_number, lot_id
      FROM stock_movements record ${JOIN_PRODUCT} ${JOIN_SOURCE_ORDER}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`${RECORD_TIME}, record.id`,
  }),

  losses: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, ${PRODUCT_QTY}, value_cents, reason, stage, member_name, record.voided_at,
        consignment.number AS consignment_number, record.note
      FROM loss_records record ${JOIN_PRODUCT} ${joinAuthor(scope)}
      ${joinById('consigned_lots', 'lot', 'record.consigned_lot_id')}
      ${joinById('consignments', 'consignment', 'lot.consignment_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: RECORD_SEQUENCE,
  }),
};
