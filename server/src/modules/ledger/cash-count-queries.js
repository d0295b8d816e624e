import sql from 'sql-template-tag';

export async function markAccountCounted(
  { db, businessId },
  accountId,
  countedAt,
) {
  await db.queryRows(sql`
    UPDATE accounts SET counted_at = ${countedAt}
    WHERE business_id = ${businessId} AND id = ${accountId}`);
}

/** Finds the account's first close after `occurredAt`, or on or after `backdatedTo` if that is set. */
export function findFollowingClose(
  { db, businessId },
  accountId,
  { occurredAt, backdatedTo },
) {
  const selection = backdatedTo
    ? sql`business_date >= ${backdatedTo} ORDER BY business_date`
    : sql`occurred_at > ${occurredAt} ORDER BY occurred_at`;
  return db.queryRow(sql`
    SELECT id, business_date FROM day_closes
    WHERE business_id = ${businessId} AND account_id = ${accountId} AND ${selection}, sequence_number
    LIMIT 1`);
}

export async function insertLateEntry({ db, businessId }, dayCloseId, entry) {
  await db.queryRows(sql`
    INSERT INTO late_entries (business_id, day_close_id, entry_id, entry_date, amount_cents)
    VALUES (${businessId}, ${dayCloseId}, ${entry.id}, ${entry.businessDate}, ${entry.amountCents})`);
}
