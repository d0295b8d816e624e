import sql from 'sql-template-tag';

/** Does nothing when the id or the owner already has a business. */
export async function insertBusiness(
  { db, userId },
  { id, name, role, market, createdAt },
) {
  await db.queryRows(sql`
    INSERT INTO businesses (id, name, role, market, owner_id, created_at)
    VALUES (${id}, ${name}, ${role}, ${market}, ${userId}, ${createdAt})
    ON CONFLICT DO NOTHING`);
}

export function findOwnedBusiness({ db, userId }) {
  return db.queryRow(sql`SELECT id FROM businesses WHERE owner_id = ${userId}`);
}

export function listUserBusinesses({ db, userId }) {
  return db.queryRows(sql`
    SELECT business.id, business.name, role, market, stall_number, address, contact_phone,
      owner_id, time_zone, day_cutoff_minutes, uses_weighing, business.created_at,
      member.permission, member.name AS member_name, plan_expires_at
    FROM members member
    JOIN businesses business ON business.id = member.business_id
    WHERE member.user_id = ${userId} AND member.status = 'active'
    ORDER BY member.created_at, business.id`);
}

export async function updateBusiness({ db, businessId }, business) {
  await db.queryRows(sql`
    UPDATE businesses
    SET name = ${business.name}, role = ${business.role}, market = ${business.market},
      stall_number = ${business.stallNumber}, address = ${business.address},
      contact_phone = ${business.contactPhone}, time_zone = ${business.timeZone},
      day_cutoff_minutes = ${business.dayCutoffMinutes}, uses_weighing = ${business.usesWeighing}
    WHERE id = ${businessId}`);
}

/** Erases the contact details. The name, market and stall still identify the seller on receipts. */
export async function closeBusiness({ db, businessId, now }) {
  await db.queryRows(sql`
    UPDATE businesses SET closed_at = ${now}, address = NULL, contact_phone = NULL
    WHERE id = ${businessId}`);
}

/** Returns each user's newest membership, which may be a removed one. */
export function listMembersByUserIds({ db, businessId }, userIds) {
  return db.queryRows(sql`
    SELECT DISTINCT ON (user_id) user_id, name, permission FROM members
    WHERE business_id = ${businessId} AND user_id = ANY (${userIds}::uuid[])
    ORDER BY user_id, created_at DESC`);
}
