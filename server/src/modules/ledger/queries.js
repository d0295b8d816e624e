import sql from 'sql-template-tag';
import { deleteIfUnreferenced } from '../../db/queries.js';

const ACCOUNT_COLUMNS = sql`
  id, sequence_number, name, kind, default_method, opening_balance_cents, balance_cents, archived`;

export function findAccountById({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE business_id = ${businessId} AND id = ${id}`);
}

export function findDefaultAccount({ db, businessId }, method) {
  return db.queryRow(sql`
    SELECT ${ACCOUNT_COLUMNS} FROM accounts
    WHERE business_id = ${businessId} AND default_method = ${method}`);
}

export function listAccounts({ db, businessId }, { limit, cursor = [0] }) {
  return db.queryRows(sql`
    SELECT ${ACCOUNT_COLUMNS} FROM accounts
    WHERE business_id = ${businessId} AND sequence_number > ${cursor[0]}
    ORDER BY sequence_number LIMIT ${limit + 1}`);
}

export function insertAccount(
  { db, businessId, now },
  { id, name, kind, defaultMethod },
) {
  return db.queryRow(sql`
    INSERT INTO accounts (business_id, id, name, kind, default_method, created_at)
    VALUES (${businessId}, ${id}, ${name}, ${kind}, ${defaultMethod}, ${now})
    RETURNING ${ACCOUNT_COLUMNS}`);
}

export async function updateAccount(
  { db, businessId },
  { id, name, archived, openingBalanceCents },
) {
  await db.queryRows(sql`
    UPDATE accounts
    SET name = ${name}, archived = ${archived}, opening_balance_cents = ${openingBalanceCents}
    WHERE business_id = ${businessId} AND id = ${id}`);
}

export function deleteUnreferencedAccount({ db, businessId }, id) {
  return deleteIfUnreferenced(
    db,
    sql`DELETE FROM accounts WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

/** Selects the account's first close after `occurredAt`, or on or after `backdatedTo` if that is set. */
function selectFollowingClose(
  businessId,
  accountId,
  { occurredAt, backdatedTo },
) {
  const selection = backdatedTo
    ? sql`business_date >= ${backdatedTo} ORDER BY business_date`
    : sql`occurred_at > ${occurredAt} ORDER BY occurred_at`;
  return sql`
    SELECT id, business_date FROM day_closes
    WHERE business_id = ${businessId} AND account_id = ${accountId} AND ${selection}, sequence_number
    LIMIT 1`;
}

export function findFollowingClose({ db, businessId }, accountId, timing) {
  return db.queryRow(selectFollowingClose(businessId, accountId, timing));
}

/**
 * Appends an entry with a signed `amountCents`, and adds it to the account's balance. If a day close
 * has counted the account since `timing`, the time at which the cash moved, that count included the
 * cash: the entry is then offset against the close, and the balance stays as it is.
 */
export function postAccountEntry(
  { db, businessId, now },
  entry,
  timing = entry,
) {
  const insertEntry = sql`
    INSERT INTO account_entries (business_id, account_id, kind, source_id, amount_cents,
      occurred_at, business_date)`;
  db.enqueueWrite(sql`
    WITH inserted AS (
      ${insertEntry}
      VALUES (${businessId}, ${entry.accountId}, ${entry.kind}, ${entry.sourceId},
        ${entry.amountCents}, ${entry.occurredAt}, ${entry.businessDate})
      RETURNING *
    ), day_close AS (
      ${selectFollowingClose(businessId, entry.accountId, timing)}
    ), late_entry AS (
      INSERT INTO late_entries (business_id, day_close_id, entry_id, entry_date, amount_cents)
      SELECT business_id, day_close.id, inserted.id, inserted.business_date, amount_cents
      FROM day_close, inserted
    ), offset_entry AS (
      ${insertEntry}
      SELECT business_id, account_id, 'cash_offset', day_close.id, -amount_cents, ${now},
        day_close.business_date
      FROM day_close, inserted
      RETURNING id, amount_cents
    )
    UPDATE accounts
    SET balance_cents = balance_cents + inserted.amount_cents + coalesce(offset_entry.amount_cents, 0),
      last_entry_id = greatest(inserted.id, offset_entry.id)
    FROM inserted LEFT JOIN offset_entry ON true
    WHERE accounts.business_id = ${businessId} AND accounts.id = ${entry.accountId}`);
}

/** Appends an entry with a signed `amountCents`, and adds it to that `side` of the balance. */
export function postCounterpartyEntry({ db, businessId }, entry) {
  const { counterpartyId, side, amountCents } = entry;
  db.enqueueTableWrite(
    'counterparty_entries',
    sql`
    INSERT INTO counterparty_entries (business_id, counterparty_id, side, kind, source_id,
      amount_cents, occurred_at, business_date)
    VALUES (${businessId}, ${counterpartyId}, ${side}, ${entry.kind}, ${entry.sourceId},
      ${amountCents}, ${entry.occurredAt}, ${entry.businessDate})`,
  );
  db.enqueueTableWrite(
    'counterparty_balances',
    sql`
    INSERT INTO counterparty_balances AS balance
      (business_id, counterparty_id, receivable_cents, payable_cents)
    VALUES (${businessId}, ${counterpartyId}, ${side === 'receivable' ? amountCents : 0},
      ${side === 'payable' ? amountCents : 0})
    ON CONFLICT (business_id, counterparty_id) DO UPDATE
    SET receivable_cents = balance.receivable_cents + excluded.receivable_cents,
      payable_cents = balance.payable_cents + excluded.payable_cents`,
  );
}

/** The set-based `postCounterpartyEntry`, for counterparties that have no entry yet. */
export function postFirstCounterpartyEntries({ db, businessId }, entries) {
  db.enqueueWrite(sql`
    WITH entry AS (
      INSERT INTO counterparty_entries (business_id, counterparty_id, side, kind, source_id,
        amount_cents, occurred_at, business_date)
      SELECT ${businessId}, listed.*
      FROM json_to_recordset(${JSON.stringify(entries)}) AS listed ("counterpartyId" uuid, side text,
        kind text, "sourceId" uuid, "amountCents" bigint, "occurredAt" timestamptz, "businessDate" date)
      RETURNING business_id, counterparty_id, side, amount_cents
    )
    INSERT INTO counterparty_balances (business_id, counterparty_id, receivable_cents, payable_cents)
    SELECT business_id, counterparty_id,
      coalesce(sum(amount_cents) FILTER (WHERE side = 'receivable'), 0),
      coalesce(sum(amount_cents) FILTER (WHERE side = 'payable'), 0)
    FROM entry GROUP BY business_id, counterparty_id`);
}
