import { DIRECTIONS_BY_SIDE } from '@dawnstall/domain/payments';
import sql from 'sql-template-tag';
import { selectOpeningBalances } from '../payments/service.js';

export const BALANCE_COLUMNS = {
  receivable: sql`receivable_cents`,
  payable: sql`payable_cents`,
};

/** `counterpartyId` is a value, or a column of an outer query. */
export function selectOpenOrders(businessId, { counterpartyId, side }) {
  return sql`
    SELECT *, total_cents - paid_cents - credited_cents AS due_cents FROM trade_orders
    WHERE counterparty_id = ${counterpartyId} AND business_id = ${businessId}
      AND direction = ${DIRECTIONS_BY_SIDE[side]} AND status <> 'paid' AND status <> 'cancelled'`;
}

/** Lists the party's orders that have an amount due, oldest first. */
export function listOpenOrders({ db, businessId }, party) {
  return db.queryRows(sql`
    SELECT id AS order_id FROM (${selectOpenOrders(businessId, party)}) open_order
    ORDER BY business_date, occurred_at, sequence_number`);
}

export function selectOpenOpeningBalance(businessId, { counterpartyId, side }) {
  return sql`
    SELECT * FROM (${selectOpeningBalances(businessId)}) opening
    WHERE counterparty_id = ${counterpartyId} AND side = ${side} AND due_cents > 0`;
}

/** Selects the `business_date` and `due_cents` of the party's open orders and opening balance. */
export function selectOpenItems(businessId, party) {
  return sql`
    SELECT business_date, due_cents FROM (${selectOpenOrders(businessId, party)}) open_order
    UNION ALL
    SELECT business_date, due_cents FROM (${selectOpenOpeningBalance(businessId, party)}) opening`;
}

/** A side's balance is what its open items owe minus its unallocated payments. */
export function sumOpenItems({ db, businessId }, party) {
  return db.queryRow(sql`
    SELECT due_cents, due_cents - coalesce((
        SELECT ${BALANCE_COLUMNS[party.side]} FROM counterparty_balances
        WHERE business_id = ${businessId} AND counterparty_id = ${party.counterpartyId}
      ), 0) AS unallocated_cents
    FROM (
      SELECT coalesce(sum(due_cents), 0)::bigint AS due_cents
      FROM (${selectOpenItems(businessId, party)}) item
    ) total`);
}
