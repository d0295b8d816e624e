import sql from 'sql-template-tag';
import {
  COUNTERPARTY_NAME,
  filterRecords,
  JOIN_ACCOUNT,
  JOIN_COUNTERPARTY,
  JOIN_SOURCE_ORDER,
  joinAuthor,
  joinById,
  RECORD_SEQUENCE,
  RECORD_TIME,
} from './queries.js';

const ORDER_COLUMNS = sql`
  record.number AS order_number, record.direction, ${COUNTERPARTY_NAME} AS counterparty_name,
  record.status AS order_status`;

export const TRADE_QUERIES = {
  orders: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, ${ORDER_COLUMNS}, record.subtotal_cents, record.discount_cents,
        record.deposit_cents, record.total_cents, record.paid_cents, record.credited_cents AS credit_cents,
        CASE record.status WHEN 'cancelled' THEN 0
          ELSE record.total_cents - record.paid_cents - record.credited_cents END AS due_cents,
        member_name, record.cancelled_at, replaced_order.number AS replaced_order_number
      FROM trade_orders record ${JOIN_COUNTERPARTY} ${joinAuthor(scope)}
      ${joinById('trade_orders', 'replaced_order', 'record.replaces_order_id')}
      WHERE ${filterRecords(scope)} AND record.kind = 'order'`,
    orderBy: RECORD_SEQUENCE,
  }),

  orderLines: scope => ({
    select: sql`
      SELECT record.business_date, ${ORDER_COLUMNS}, line.product_name, line.qty, line.unit,
        line.unit_price_cents, line.line_cents AS amount_cents, line.discount_cents, line.package_count,
        line.origin, consignment.number AS consignment_number
      FROM trade_orders record ${JOIN_COUNTERPARTY}
      JOIN trade_lines line ON line.business_id = record.business_id AND line.order_id = record.id
      ${joinById('consigned_lots', 'lot', 'line.consigned_lot_id')}
      ${joinById('consignments', 'consignment', 'lot.consignment_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`${RECORD_SEQUENCE}, line.line_index`,
  }),

  deposits: scope => ({
    select: sql`
      SELECT record.business_date, ${ORDER_COLUMNS}, crate_type_name AS crate_name, count AS crate_count,
        unit_price_cents, line_cents AS deposit_cents, outstanding_count
      FROM trade_orders record ${JOIN_COUNTERPARTY}
      JOIN trade_deposits deposit ON deposit.business_id = record.business_id AND order_id = record.id
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`${RECORD_SEQUENCE}, line_index`,
  }),

  creditNotes: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, trade_order.number AS order_number, record.direction,
        ${COUNTERPARTY_NAME} AS counterparty_name, credit.kind AS item_kind,
        coalesce(line.product_name, deposit.crate_type_name) AS product_name,
        coalesce(credit.qty, credit.count) AS qty,
        CASE WHEN credit.qty IS NOT NULL THEN line.unit::text WHEN credit.count IS NOT NULL THEN 'crate' END AS unit,
        credit.amount_cents, member_name, record.note
      FROM credit_notes record ${JOIN_COUNTERPARTY} ${joinAuthor(scope)}
      ${joinById('trade_orders', 'trade_order', 'record.order_id')}
      JOIN credit_note_lines credit ON credit.business_id = record.business_id AND credit_note_id = record.id
      ${joinById('trade_lines', 'line', 'credit.line_id')} AND line.order_id = record.order_id
      ${joinById('trade_deposits', 'deposit', 'credit.line_id')} AND deposit.order_id = record.order_id
      WHERE ${filterRecords(scope)} AND record.direction IN ('sale', 'purchase')`,
    orderBy: sql`${RECORD_SEQUENCE}, credit.line_index`,
  }),

  payments: scope => ({
    select: sql`
      SELECT ${RECORD_TIME},
        side || CASE WHEN refunded_payment_id IS NULL THEN '' ELSE '_refund' END AS payment_kind,
        ${COUNTERPARTY_NAME} AS counterparty_name, record.status AS payment_status, amount_cents,
        opening_cents, method, account.name AS account_name, member_name, record.id AS payment_id
      FROM payments record ${JOIN_COUNTERPARTY} ${JOIN_ACCOUNT} ${joinAuthor(scope)}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`${RECORD_TIME}, record.id`,
  }),

  allocations: scope => ({
    select: sql`
      SELECT record.business_date, side, ${COUNTERPARTY_NAME} AS counterparty_name,
        trade_order.number AS order_number, allocation.amount_cents, payment_id
      FROM payments record ${JOIN_COUNTERPARTY}
      JOIN payment_allocations allocation ON allocation.business_id = record.business_id AND payment_id = record.id
      ${joinById('trade_orders', 'trade_order', 'allocation.order_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`${RECORD_TIME}, allocation.id`,
  }),

  counterparties: ({ businessId, startDate, endDate }) => ({
    select: sql`
      SELECT ${COUNTERPARTY_NAME} AS counterparty_name, phone, balance.*, credit_limit_cents,
        payment_term_days AS payment_term_day_count, archived AS is_archived
      FROM counterparties counterparty, LATERAL (
        SELECT
          coalesce(sum(amount_cents) FILTER (WHERE side = 'receivable' AND business_date < ${startDate}), 0)
            AS start_receivable_cents,
          coalesce(sum(amount_cents) FILTER (WHERE side = 'receivable'), 0) AS end_receivable_cents,
          coalesce(sum(amount_cents) FILTER (WHERE side = 'payable' AND business_date < ${startDate}), 0)
            AS start_payable_cents,
          coalesce(sum(amount_cents) FILTER (WHERE side = 'payable'), 0) AS end_payable_cents
        FROM counterparty_entries
        WHERE business_id = ${businessId} AND counterparty_id = counterparty.id AND business_date <= ${endDate}
      ) balance
      WHERE business_id = ${businessId}`,
    orderBy: sql`search_key, id`,
  }),

  // No index of a ledger table starts with business_id, so an inner join leads to its rows.
  counterpartyEntries: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, ${COUNTERPARTY_NAME} AS counterparty_name, record.side,
        record.kind AS entry_kind, record.amount_cents, trade_order.number AS order_number, payment.method
      FROM counterparties counterparty
      JOIN counterparty_entries record
        ON record.business_id = counterparty.business_id AND record.counterparty_id = counterparty.id
      ${JOIN_SOURCE_ORDER} ${joinById('payments', 'payment', 'record.source_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`${RECORD_TIME}, record.id`,
  }),
};
