import sql, { empty } from 'sql-template-tag';
import { deleteIfUnreferenced, selectIds } from '../../db/queries.js';
import { addSearchKey, createSearchKey } from '../../search-key.js';

function selectCounterparties(businessId) {
  return sql`
    SELECT id, name, search_key, phone, is_walk_in, archived, credit_limit_cents, payment_term_days,
      coalesce(receivable_cents, 0) AS receivable_cents,
      coalesce(payable_cents, 0) AS payable_cents,
      coalesce(receivable_cents - payable_cents, 0) AS balance_cents,
      (SELECT linked_business_id FROM active_counterparty_links
       WHERE business_id = counterparty.business_id AND counterparty_id = counterparty.id)
        AS linked_business_id
    FROM counterparties counterparty
    LEFT JOIN counterparty_balances balance
      ON balance.business_id = counterparty.business_id AND counterparty_id = id
    WHERE counterparty.business_id = ${businessId}`;
}

export async function findCounterpartyById({ db, businessId }, id) {
  const [counterparty] = await db.queryTableRows(
    'counterparties',
    sql`${selectCounterparties(businessId)} AND id = ${id}`,
  );
  return counterparty;
}

export function listCounterparties({ db, businessId }, { limit, cursor }) {
  return db.queryRows(sql`
    ${selectCounterparties(businessId)}
      ${cursor ? sql`AND (search_key, id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY search_key, id LIMIT ${limit + 1}`);
}

export function listCounterpartiesByIds({ db, businessId }, ids) {
  return db.queryRows(sql`
    SELECT counterparty.* FROM ${selectIds(ids)} AS listed_id, LATERAL (
      ${selectCounterparties(businessId)} AND id = listed_id LIMIT 1
    ) counterparty`);
}

export function selectEntryLog({ businessId }) {
  return sql`
    SELECT id, counterparty_id AS record_id, source_id, xmin FROM counterparty_entries
    WHERE business_id = ${businessId} AND id > 0`;
}

export function readLinkDigest({ db, businessId }) {
  return db.queryRow(sql`
    SELECT md5(string_agg(concat(counterparty_id, linked_business_id), '' ORDER BY counterparty_id))
    FROM active_counterparty_links WHERE business_id = ${businessId}`);
}

export async function insertCounterparty(
  { db, businessId, now },
  {
    id,
    name,
    phone,
    creditLimitCents,
    paymentTermDays,
    isWalkIn = false,
    archived = false,
  },
) {
  await db.queryRows(sql`
    INSERT INTO counterparties (business_id, id, name, search_key, phone, is_walk_in,
      credit_limit_cents, payment_term_days, archived, created_at)
    VALUES (${businessId}, ${id}, ${name}, ${createSearchKey(name)}, ${phone}, ${isWalkIn},
      ${creditLimitCents}, ${paymentTermDays}, ${archived}, ${now})`);
}

export async function insertCounterparties(
  { db, businessId, now },
  counterparties,
) {
  await db.queryRows(sql`
    INSERT INTO counterparties (business_id, created_at, is_walk_in, id, name, search_key, phone,
      credit_limit_cents, payment_term_days)
    SELECT ${businessId}, ${now}, false, counterparty.*
    FROM json_to_recordset(${JSON.stringify(counterparties.map(addSearchKey))}) AS counterparty (
      id uuid, name text, "searchKey" text, phone text, "creditLimitCents" bigint,
      "paymentTermDays" integer)`);
}

export async function updateCounterparty(
  { db, businessId },
  { id, name, phone, archived, creditLimitCents, paymentTermDays },
) {
  await db.queryRows(sql`
    UPDATE counterparties
    SET name = ${name}, search_key = ${createSearchKey(name)}, phone = ${phone}, archived = ${archived},
      credit_limit_cents = ${creditLimitCents}, payment_term_days = ${paymentTermDays}
    WHERE business_id = ${businessId} AND id = ${id}`);
}

export function deleteUnreferencedCounterparty({ db, businessId }, id) {
  return deleteIfUnreferenced(
    db,
    sql`DELETE FROM counterparties WHERE business_id = ${businessId} AND id = ${id}`,
  );
}
