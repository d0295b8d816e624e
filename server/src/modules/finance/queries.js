import sql, { empty, join } from 'sql-template-tag';

export function listFinanceEntriesById({ db, businessId }, ids) {
  const selectAccountName = accountId =>
    sql`(SELECT name FROM accounts WHERE business_id = entry.business_id AND id = ${accountId})`;
  return db.queryRows(sql`
    SELECT id, kind, amount_cents, business_date AS date, category, stage, note, image_urls,
      from_account_id, ${selectAccountName(sql`from_account_id`)} AS from_account_name,
      to_account_id, ${selectAccountName(sql`to_account_id`)} AS to_account_name,
      overdraws_cash, occurred_at, created_by, created_at, voided_at
    FROM finance_entries entry WHERE business_id = ${businessId} AND id = ANY(${ids})`);
}

export async function insertFinanceEntry({ db, businessId }, entry) {
  await db.queryRows(sql`
    INSERT INTO finance_entries (business_id, id, kind, amount_cents, category, stage,
      from_account_id, to_account_id, note, image_urls, overdraws_cash, occurred_at, business_date,
      created_by, created_at)
    VALUES (${businessId}, ${entry.id}, ${entry.kind}, ${entry.amountCents}, ${entry.category},
      ${entry.stage}, ${entry.fromAccountId}, ${entry.toAccountId}, ${entry.note},
      ${entry.imageUrls}, ${entry.overdrawsCash}, ${entry.occurredAt}, ${entry.businessDate},
      ${entry.createdBy}, ${entry.createdAt})`);
}

export async function markFinanceEntryVoided(
  { db, businessId, userId, now },
  id,
) {
  await db.queryRows(sql`
    UPDATE finance_entries SET voided_by = ${userId}, voided_at = ${now}
    WHERE business_id = ${businessId} AND id = ${id}`);
}

/** Sums the income and expenses that are not voided, largest first. */
export function listCategoryTotals({ db, businessId }, { startDate, endDate }) {
  return db.queryRows(sql`
    SELECT kind, category, sum(amount_cents)::bigint AS total_cents FROM finance_entries
    WHERE business_id = ${businessId} AND business_date BETWEEN ${startDate} AND ${endDate}
      AND kind <> 'transfer' AND voided_at IS NULL
    GROUP BY kind, category ORDER BY total_cents DESC, kind, category`);
}

export function listPaymentSources({ db, businessId }, ids) {
  return db.queryRows(sql`
    SELECT payment.id, side, payment.amount_cents, payment.status = 'reversed' AS is_reversed,
      counterparty_id,
      json_build_object('name', name, 'isWalkIn', is_walk_in) AS counterparty,
      (SELECT json_build_object('id', trade_order.id, 'number', number)
       FROM payment_allocations allocation
       JOIN trade_orders trade_order
         ON trade_order.business_id = allocation.business_id AND trade_order.id = allocation.order_id
       WHERE allocation.business_id = payment.business_id AND allocation.payment_id = payment.id
         AND allocation.amount_cents = payment.amount_cents
       ORDER BY allocation.id DESC LIMIT 1) AS "order"
    FROM payments payment
    JOIN counterparties counterparty
      ON counterparty.business_id = payment.business_id AND counterparty.id = counterparty_id
    WHERE payment.business_id = ${businessId} AND payment.id = ANY(${ids})`);
}

/** Lists the stall's charges among `ids`, and the settlements that posted a consignor's advances. */
export function listConsignmentSources({ db, businessId }, ids) {
  return db.queryRows(sql`
    SELECT source_id, kind, consignment_id, settlement_id, is_voided,
      (SELECT name FROM counterparties WHERE business_id = ${businessId} AND id = counterparty_id)
        AS counterparty_name
    FROM unnest(${ids}::uuid[]) source_id, LATERAL (
      SELECT kind, consignment_id, NULL::uuid AS settlement_id, voided_at IS NOT NULL AS is_voided,
        (SELECT consignor_id FROM consignments WHERE business_id = ${businessId} AND id = consignment_id)
          AS counterparty_id
      FROM consignment_charges WHERE business_id = ${businessId} AND id = source_id
      UNION ALL
      SELECT 'advance', consignment_id, id, false,
        (SELECT counterparty_id FROM trade_orders WHERE business_id = ${businessId} AND id = source_id)
      FROM settlements WHERE business_id = ${businessId} AND id = source_id
    ) source`);
}

function buildKindCondition(kind) {
  if (!kind) {
    return sql`kind NOT IN ('transfer_out', 'transfer_in', 'void', 'opening_balance')`;
  }
  return sql`kind = ${kind === 'transfer' ? 'transfer_out' : kind}`;
}

/** OFFSET 0 keeps this a lookup by key, instead of a join that may scan every finance entry. */
function buildSourceCondition(financeEntryCondition) {
  return sql`EXISTS (
    SELECT FROM finance_entries
    WHERE business_id = entry.business_id AND id = entry.source_id AND ${financeEntryCondition} OFFSET 0)`;
}

function buildLateEntryCondition(dayCloseId) {
  return sql`(business_id, business_date, id) IN (
    SELECT business_id, entry_date, entry_id FROM late_entries WHERE day_close_id = ${dayCloseId})`;
}

function buildLedgerCondition({
  kind,
  category,
  dayCloseId,
  startDate,
  endDate,
}) {
  const conditions = [
    dayCloseId ? buildLateEntryCondition(dayCloseId) : buildKindCondition(kind),
    category && sql`kind IN ('expense', 'income')`,
    category && buildSourceCondition(sql`category = ${category}`),
    startDate && sql`business_date >= ${startDate}`,
    endDate && sql`business_date <= ${endDate}`,
  ];
  return join(conditions.filter(Boolean), ' AND ');
}

function listAccountEntries({ db, businessId }, condition, { limit, cursor }) {
  return db.queryRows(
    sql`
      SELECT id, kind, source_id, account_id, amount_cents, occurred_at, business_date,
        (SELECT name FROM accounts WHERE business_id = entry.business_id AND id = account_id)
          AS account_name
      FROM account_entries entry
      WHERE business_id = ${businessId} AND ${condition}
        ${cursor ? sql`AND (business_date, id) < (${cursor[0]}, ${cursor[1]})` : empty}
      ORDER BY business_date DESC, id DESC LIMIT ${limit + 1}`,
    { prepare: false },
  );
}

export function listLedgerEntries(context, query) {
  return listAccountEntries(context, buildLedgerCondition(query), query);
}

export function listLedgerDayTotals({ db, businessId }, filter, businessDates) {
  return db.queryRows(
    sql`
      SELECT business_date, sum(amount_cents)::bigint AS total_cents FROM account_entries entry
      WHERE business_id = ${businessId} AND business_date = ANY(${businessDates})
        AND ${buildLedgerCondition(filter)}
        AND source_id NOT IN (
          SELECT id FROM finance_entries
          WHERE business_id = ${businessId} AND business_date = ANY(${businessDates}) AND voided_at IS NOT NULL)
      GROUP BY business_date ORDER BY business_date DESC`,
    { prepare: false },
  );
}

export function findAccountPosition({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT last_entry_id, balance_cents FROM accounts
    WHERE business_id = ${businessId} AND id = ${id}`);
}

export function listStatementEntries(
  context,
  { accountId, lastEntryId },
  query,
) {
  return listAccountEntries(
    context,
    sql`account_id = ${accountId} AND id <= ${lastEntryId}`,
    query,
  );
}
