import sql from 'sql-template-tag';

export async function insertMember(
  { db, businessId, now },
  { id, userId, phone, permission, status },
) {
  await db.queryRows(sql`
    INSERT INTO members (business_id, id, user_id, phone, permission, status, created_at)
    VALUES (${businessId}, ${id}, ${userId}, ${phone}, ${permission}, ${status}, ${now})`);
}
