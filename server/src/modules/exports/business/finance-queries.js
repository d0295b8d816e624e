import sql from 'sql-template-tag';
import {
  COUNTERPARTY_NAME,
  filterRecords,
  JOIN_ACCOUNT,
  joinAuthor,
  joinById,
  RECORD_SEQUENCE,
  RECORD_TIME,
} from './queries.js';

const ENTRY_SEQUENCE = sql`${RECORD_TIME}, record.created_at, record.id`;

export const FINANCE_QUERIES = {
  financeEntries: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, record.kind AS finance_kind, category AS finance_category, stage, amount_cents,
        account.name AS account_name, member_name, voided_at, note
      FROM finance_entries record ${joinAuthor(scope)}
      ${joinById('accounts', 'account', 'coalesce(from_account_id, to_account_id)')}
      WHERE ${filterRecords(scope)} AND record.kind <> 'transfer'`,
    orderBy: ENTRY_SEQUENCE,
  }),

  transfers: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, from_account.name AS from_account_name, to_account.name AS to_account_name,
        amount_cents, member_name, voided_at, note
      FROM finance_entries record ${joinAuthor(scope)}
      ${joinById('accounts', 'from_account', 'from_account_id')}
      ${joinById('accounts', 'to_account', 'to_account_id')}
      WHERE ${filterRecords(scope)} AND record.kind = 'transfer'`,
    orderBy: ENTRY_SEQUENCE,
  }),

  accounts: ({ businessId, startDate, endDate }) => ({
    select: sql`
      SELECT name AS account_name, kind AS account_kind, balance.*, archived AS is_archived
      FROM accounts account, LATERAL (
        SELECT coalesce(sum(amount_cents) FILTER (WHERE business_date < ${startDate}), 0) AS start_balance_cents,
          coalesce(sum(amount_cents) FILTER (WHERE business_date >= ${startDate} AND amount_cents > 0), 0)
            AS inflow_cents,
          coalesce(sum(-amount_cents) FILTER (WHERE business_date >= ${startDate} AND amount_cents < 0), 0)
            AS outflow_cents,
          coalesce(sum(amount_cents), 0) AS end_balance_cents
        FROM account_entries
        WHERE business_id = ${businessId} AND account_id = account.id AND business_date <= ${endDate}
      ) balance
      WHERE business_id = ${businessId}`,
    orderBy: sql`sequence_number`,
  }),

  // An opening balance is stored under a date before every period, which is not shown.
  accountEntries: scope => ({
    select: sql`
      SELECT CASE WHEN record.kind <> 'opening_balance' THEN record.business_date END AS business_date,
        record.occurred_at, account.name AS account_name, record.kind AS account_entry_kind,
        record.amount_cents, record.balance_cents, ${COUNTERPARTY_NAME} AS counterparty_name,
        finance_entry.category AS finance_category, finance_entry.note
      FROM (
        SELECT *, sum(amount_cents) OVER (PARTITION BY account_id ORDER BY business_date, id) AS balance_cents
        FROM account_entries WHERE business_id = ${scope.businessId}
      ) record ${JOIN_ACCOUNT}
      ${joinById('payments', 'payment', 'record.source_id')}
      ${joinById('counterparties', 'counterparty', 'payment.counterparty_id')}
      ${joinById('finance_entries', 'finance_entry', 'record.source_id')}
      WHERE ${filterRecords(scope)}`,
    orderBy: sql`account.sequence_number, record.business_date, record.id`,
  }),

  dayCloses: scope => ({
    select: sql`
      SELECT ${RECORD_TIME}, expected_cents, late_cents, counted_cents,
        counted_cents - expected_cents - late_cents AS difference_cents, member_name, note
      FROM day_closes record ${joinAuthor(scope)}, LATERAL (
        SELECT coalesce(sum(amount_cents), 0) AS late_cents FROM late_entries
        WHERE business_id = record.business_id AND day_close_id = record.id
      ) late
      WHERE ${filterRecords(scope)}`,
    orderBy: RECORD_SEQUENCE,
  }),
};
