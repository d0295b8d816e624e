// A prepayment offsets the oldest debt, so the part of a balance that is older than N days is the
// balance minus what is due on newer items. Only recent open items are therefore summed.
import {
  AGEING_BOUNDS_DAYS,
  DEFAULT_PAYMENT_TERM_DAYS,
} from '@dawnstall/domain/credit';
import { ORDER_STATUSES } from '@dawnstall/domain/orders';
import { DIRECTIONS_BY_SIDE } from '@dawnstall/domain/payments';
import { without } from 'es-toolkit';
import sql, { empty, join } from 'sql-template-tag';
import { buildPageLimit } from '../../db/queries.js';
import { selectOpeningBalances } from '../payments/service.js';
import {
  BALANCE_COLUMNS,
  selectOpenItems,
  selectOpenOpeningBalance,
  selectOpenOrders,
} from '../trades/open-item-queries.js';

const UNPAID_STATUSES = without(ORDER_STATUSES, 'paid', 'cancelled');

/** Selects the counterparties whose `side` is positive. */
function selectDebtors(businessId, { side, today }) {
  const party = { counterpartyId: sql`balance.counterparty_id`, side };
  return sql`
    SELECT counterparty_id, ${BALANCE_COLUMNS[side]} AS balance_cents, is_walk_in, term_days,
      oldest_unpaid_date, ${today}::date - oldest_unpaid_date - term_days AS overdue_days
    FROM counterparty_balances balance, LATERAL (
      SELECT is_walk_in, coalesce(payment_term_days, ${DEFAULT_PAYMENT_TERM_DAYS}) AS term_days,
        least(
          (SELECT business_date FROM (${selectOpenOrders(businessId, party)}) open_order
           ORDER BY business_date LIMIT 1),
          (SELECT business_date FROM (${selectOpenOpeningBalance(businessId, party)}) opening)
        ) AS oldest_unpaid_date
      FROM counterparties WHERE business_id = ${businessId} AND id = balance.counterparty_id LIMIT 1
    ) counterparty
    WHERE business_id = ${businessId} AND ${BALANCE_COLUMNS[side]} > 0`;
}

function selectCentsOlderThan(businessId, { side, today }, dayCount) {
  const party = { counterpartyId: sql`debtor.counterparty_id`, side };
  return sql`(
    SELECT greatest(0, debtor.balance_cents - coalesce(sum(due_cents), 0))::bigint
    FROM (${selectOpenItems(businessId, party)}) item
    WHERE business_date >= ${today}::date - ${dayCount}::integer)`;
}

/** `olderCents` holds, for each of `AGEING_BOUNDS_DAYS`, the part of the balance beyond that age. */
export function listDebtors({ db, businessId }, query) {
  const { limit, cursor, counterpartyIds } = query;
  const olderColumns = AGEING_BOUNDS_DAYS.map(dayCount =>
    selectCentsOlderThan(businessId, query, dayCount),
  );
  return db.queryRows(sql`
    SELECT *, json_build_array(${join(olderColumns)}) AS older_cents,
      ${selectCentsOlderThan(businessId, query, sql`term_days`)} AS overdue_cents
    FROM (
      ${selectDebtors(businessId, query)} ${cursor ? sql`AND counterparty_id > ${cursor[0]}` : empty}
        ${counterpartyIds ? sql`AND counterparty_id = ANY (${counterpartyIds}::uuid[])` : empty}
      ORDER BY counterparty_id ${buildPageLimit(limit)}
    ) debtor ORDER BY counterparty_id`);
}

/** Selects the open items of `side` that are within the last ageing bound or the longest terms. */
function selectRecentOpenItems(businessId, { side, today }) {
  const startDate = sql`(
    SELECT ${today}::date - greatest(max(payment_term_days), ${AGEING_BOUNDS_DAYS.at(-1)}::integer)
    FROM counterparties WHERE business_id = ${businessId} AND payment_term_days IS NOT NULL)`;
  return sql`
    SELECT unpaid_order.* FROM unnest(${UNPAID_STATUSES}::text[]) AS unpaid_status, LATERAL (
      SELECT counterparty_id, business_date, total_cents - paid_cents - credited_cents AS due_cents
      FROM trade_orders
      WHERE status = unpaid_status AND direction = ${DIRECTIONS_BY_SIDE[side]}
        AND business_id = ${businessId} AND business_date >= ${startDate} OFFSET 0
    ) unpaid_order
    UNION ALL
    SELECT counterparty_id, business_date, due_cents FROM (${selectOpeningBalances(businessId)}) opening
    WHERE side = ${side} AND business_date >= ${startDate} AND due_cents > 0`;
}

/**
 * Sums what `listDebtors` returns. Each figure is the side's total minus its recent part, so a debtor
 * with only old items costs no more than the read of its balance.
 */
export function sumDebts({ db, businessId }, query) {
  const { side, today } = query;
  const selectBalances = sql`
    SELECT counterparty_id, ${BALANCE_COLUMNS[side]} AS balance_cents, counterparty_id IS DISTINCT FROM (
      SELECT id FROM counterparties WHERE business_id = ${businessId} AND is_walk_in) AS has_terms
    FROM counterparty_balances WHERE business_id = ${businessId} AND ${BALANCE_COLUMNS[side]} > 0`;
  const sumCentsWithin = dayCount => sql`
    coalesce(sum(due_cents) FILTER (WHERE business_date >= ${today}::date - ${dayCount}::integer), 0)`;
  const olderTotals = AGEING_BOUNDS_DAYS.map(
    (_dayCount, index) => sql`
      total_cents - coalesce(sum(least(balance_cents, newer_cents[${index + 1}])), 0)`,
  );
  return db.queryRow(sql`
    SELECT total_cents AS balance_cents, ageing.*
    FROM (
      SELECT coalesce(sum(balance_cents), 0)::bigint AS total_cents,
        coalesce(sum(balance_cents) FILTER (WHERE has_terms), 0) AS credit_cents,
        count(*) FILTER (WHERE has_terms) AS debtor_count
      FROM (${selectBalances}) balance
    ) total, LATERAL (
      SELECT json_build_array(${join(olderTotals)}) AS older_cents,
        (credit_cents - coalesce(sum(least(balance_cents, current_cents)) FILTER (WHERE has_terms), 0))::bigint
          AS overdue_cents,
        debtor_count - count(*) FILTER (WHERE has_terms AND current_cents >= balance_cents) AS overdue_count
      FROM (
        SELECT counterparty_id, ARRAY[${join(AGEING_BOUNDS_DAYS.map(sumCentsWithin))}] AS newer_cents,
          ${sumCentsWithin(sql`coalesce(payment_term_days, ${DEFAULT_PAYMENT_TERM_DAYS})`)} AS current_cents
        FROM (${selectRecentOpenItems(businessId, query)}) item
        LEFT JOIN counterparties
          ON business_id = ${businessId} AND id = counterparty_id AND payment_term_days IS NOT NULL
        GROUP BY counterparty_id
      ) recent, LATERAL (${selectBalances} AND counterparty_id = recent.counterparty_id LIMIT 1) balance
    ) ageing`);
}

/**
 * Selects the ids of the `limit` overdue counterparties on the default terms whose unpaid orders are
 * oldest. Each step reads the status index up to the next one, so the cost does not follow the number
 * of debtors.
 */
function selectOldestDebtorIds(businessId, query) {
  const { side, today, limit } = query;
  const selectNextOrder = sql`
    SELECT counterparty_id, business_date FROM trade_orders trade_order
    WHERE status = unpaid_status AND direction = ${DIRECTIONS_BY_SIDE[side]}
      AND business_id = ${businessId} AND business_date >= previous_date
      AND business_date < ${today}::date - ${DEFAULT_PAYMENT_TERM_DAYS}::integer
      AND counterparty_id <> ALL (listed_ids)
      AND (
        SELECT ${selectCentsOlderThan(businessId, query, DEFAULT_PAYMENT_TERM_DAYS)} > 0
        FROM (${selectDebtors(businessId, query)}) debtor
        WHERE counterparty_id = trade_order.counterparty_id AND NOT is_walk_in
          AND term_days = ${DEFAULT_PAYMENT_TERM_DAYS})
    ORDER BY business_date LIMIT 1`;
  return sql`
    WITH RECURSIVE step (counterparty_id, previous_date, listed_ids) AS (
      SELECT NULL::uuid, '-infinity'::date, '{}'::uuid[]
      UNION ALL
      SELECT next_order.*, listed_ids || next_order.counterparty_id
      FROM step, LATERAL (
        SELECT unpaid_order.* FROM unnest(${UNPAID_STATUSES}::text[]) AS unpaid_status,
          LATERAL (${selectNextOrder}) unpaid_order
        ORDER BY business_date LIMIT 1
      ) next_order
      WHERE cardinality(listed_ids) < ${limit}
    )
    SELECT counterparty_id FROM step`;
}

/** Lists up to `limit` counterparties with a debt beyond their terms, the longest overdue first. */
export function listOverdueDebtors({ db, businessId }, query) {
  const selectCandidateIds = sql`
    (${selectOldestDebtorIds(businessId, query)})
    UNION ALL
    SELECT id FROM counterparties WHERE business_id = ${businessId} AND payment_term_days IS NOT NULL
    UNION ALL
    SELECT counterparty_id FROM opening_balances WHERE business_id = ${businessId} AND side = ${query.side}`;
  // OFFSET makes the sort precede the sums, so that they run only until `limit` rows are found.
  return db.queryRows(sql`
    SELECT counterparty_id, oldest_unpaid_date, overdue_days, overdue_cents
    FROM (
      SELECT * FROM (${selectDebtors(businessId, query)}) debtor
      WHERE counterparty_id = ANY (ARRAY(${selectCandidateIds})) AND overdue_days > 0 AND NOT is_walk_in
      ORDER BY overdue_days DESC, counterparty_id OFFSET 0
    ) debtor,
      LATERAL ${selectCentsOlderThan(businessId, query, sql`term_days`)} overdue (overdue_cents)
    WHERE overdue_cents > 0 ORDER BY overdue_days DESC, counterparty_id LIMIT ${query.limit}`);
}
