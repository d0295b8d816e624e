import sql from 'sql-template-tag';
import {
  filterRecords,
  JOIN_ACCOUNT,
  joinAuthor,
  joinById,
  RECORD_SEQUENCE,
  RECORD_TIME,
} from './queries.js';

export const CONSIGNMENT_QUERIES = {
  consignments: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, number AS consignment_number, consignor.name AS consignor_name, plate,
        status AS consignment_status, product.name AS product_name, lot.origin, lot.qty, lot.unit,
        package_count, sold_qty, lost_qty,
        CASE WHEN status = 'open' THEN qty - sold_qty - lost_qty END AS remaining_qty,
        CASE WHEN status IN ('closed', 'settled') THEN qty - sold_qty - lost_qty END AS shrinkage_qty,
        sales_cents - credit_cents AS net_sales_cents, member_name, note
      FROM consignments record ${joinAuthor(scope)}
      JOIN consigned_lots lot ON lot.business_id = record.business_id AND consignment_id = record.id
      ${joinById('counterparties', 'consignor', 'consignor_id')}
      ${joinById('products', 'product', 'product_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`${RECORD_SEQUENCE}, line_index`,
  }),

  consignmentCharges: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, number AS consignment_number, consignor.name AS consignor_name,
        record.kind AS charge_kind, amount_cents, method, account.name AS account_name, member_name,
        record.voided_at, record.note
      FROM consignment_charges record ${JOIN_ACCOUNT} ${joinAuthor(scope)}
      ${joinById('consignments', 'consignment', 'consignment_id')}
      ${joinById('counterparties', 'consignor', 'consignor_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: RECORD_SEQUENCE,
  }),

  settlements: scope => ({
    select: sql`
      SELECT record.business_date, debt.number AS settlement_number, consignment.number AS consignment_number,
        role AS settlement_role, counterparty.name AS counterparty_name, net_sales_cents, commission_cents,
        fee_cents, advance_cents, amount_cents AS settlement_cents,
        sign(amount_cents) * (total_cents - paid_cents - credited_cents) AS due_cents
      FROM settlements record
      JOIN consignments consignment
        ON consignment.business_id = consignee_business_id AND consignment.id = consignment_id
      ${joinById('trade_orders', 'debt', 'record.id')}
      ${joinById('counterparties', 'counterparty', 'debt.counterparty_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`record.business_date, debt.sequence_number`,
  }),
};
