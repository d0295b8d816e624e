import sql, { empty } from 'sql-template-tag';

/** Selects the user's newest membership, removed or not, or null for a user who never had one. */
export function selectMember(businessId, userIdColumn) {
  return sql`(
    SELECT jsonb_build_object('userId', user_id, 'name', name, 'phone', phone, 'permission', permission)
    FROM members WHERE business_id = ${businessId} AND user_id = ${userIdColumn}
    ORDER BY status <> 'active', members.created_at DESC LIMIT 1)`;
}

function selectDayCloses(businessId) {
  return sql`
    SELECT id, sequence_number, account_id, last_entry_id, expected_cents, counted_cents, note,
      previous_counted_at, occurred_at, business_date, late.*,
      ${selectMember(businessId, sql`day_close.created_by`)} AS member
    FROM day_closes day_close, LATERAL (
      SELECT coalesce(sum(amount_cents), 0)::bigint AS late_cents, count(*) AS late_entry_count
      FROM late_entries WHERE business_id = ${businessId} AND day_close_id = day_close.id
    ) late
    WHERE business_id = ${businessId}`;
}

export function findDayCloseById({ db, businessId }, id) {
  return db.queryRow(sql`${selectDayCloses(businessId)} AND id = ${id}`);
}

export function listDayCloses({ db, businessId }, { limit, cursor }) {
  return db.queryRows(sql`
    ${selectDayCloses(businessId)}
      ${cursor ? sql`AND (business_date, sequence_number) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY business_date DESC, sequence_number DESC LIMIT ${limit + 1}`);
}

export function getDrawerPosition({ db, businessId }) {
  return db.queryRow(sql`
    SELECT id AS account_id, last_entry_id, balance_cents AS expected_cents,
      (SELECT max(occurred_at) FROM day_closes
       WHERE business_id = ${businessId} AND account_id = accounts.id) AS previous_counted_at
    FROM accounts WHERE business_id = ${businessId} AND default_method = 'cash'`);
}

export async function insertDayClose({ db, businessId }, dayClose) {
  await db.queryRows(sql`
    INSERT INTO day_closes (business_id, id, account_id, last_entry_id, expected_cents,
      counted_cents, note, previous_counted_at, occurred_at, business_date, created_by, created_at)
    VALUES (${businessId}, ${dayClose.id}, ${dayClose.accountId}, ${dayClose.lastEntryId},
      ${dayClose.expectedCents}, ${dayClose.countedCents}, ${dayClose.note},
      ${dayClose.previousCountedAt}, ${dayClose.occurredAt}, ${dayClose.businessDate},
      ${dayClose.createdBy}, ${dayClose.createdAt})`);
}
