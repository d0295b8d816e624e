import sql, { empty, join } from 'sql-template-tag';

const MEMBER_COLUMNS = sql`
  id, business_id, user_id, phone, name, permission, status, created_at, joined_at`;

export function insertMember({ db, businessId, now }, member) {
  return db.queryRow(sql`
    INSERT INTO members (${MEMBER_COLUMNS})
    VALUES (${member.id}, ${businessId}, ${member.userId}, ${member.phone}, ${member.name},
      ${member.permission}, ${member.status}, ${now}, ${member.joinedAt})
    RETURNING ${MEMBER_COLUMNS}`);
}

export function updateMember({ db, businessId }, member) {
  return db.queryRow(sql`
    UPDATE members
    SET user_id = ${member.userId}, name = ${member.name}, permission = ${member.permission},
      status = ${member.status}, joined_at = ${member.joinedAt}
    WHERE business_id = ${businessId} AND id = ${member.id}
    RETURNING ${MEMBER_COLUMNS}`);
}

function selectMembers(businessId) {
  return sql`SELECT ${MEMBER_COLUMNS} FROM members WHERE business_id = ${businessId}`;
}

export function findMemberById({ db, businessId }, id) {
  return db.queryRow(sql`${selectMembers(businessId)} AND id = ${id}`);
}

/** Returns the phone's active membership or open invitation. */
export function findMemberByPhone({ db, businessId }, phone) {
  return db.queryRow(
    sql`${selectMembers(businessId)} AND phone = ${phone} AND status <> 'removed'`,
  );
}

export function findCurrentMember({ db, businessId, userId }) {
  return db.queryRow(
    sql`${selectMembers(businessId)} AND user_id = ${userId} AND status = 'active'`,
  );
}

export function listActiveMembers({ db, businessId }) {
  return db.queryRows(sql`${selectMembers(businessId)} AND status = 'active'`);
}

export function listMembers({ db, businessId }, { limit, cursor }) {
  return db.queryRows(sql`
    ${selectMembers(businessId)} AND status <> 'removed'
      ${cursor ? sql`AND (created_at, id) > (${join(cursor)})` : empty}
    ORDER BY created_at, id LIMIT ${limit + 1}`);
}

/** Returns the phone's member rows of every status and business, in business lock order. */
export function listMemberships({ db }, phone) {
  return db.queryRows(sql`
    SELECT ${MEMBER_COLUMNS} FROM members WHERE phone = ${phone} ORDER BY business_id`);
}

export function findMembership({ db }, { id, phone }) {
  return db.queryRow(sql`
    SELECT business_id FROM members WHERE phone = ${phone} AND id = ${id}
    ORDER BY created_at LIMIT 1`);
}

export function listInvitations({ db, userId }) {
  return db.queryRows(sql`
    SELECT member.id, member.business_id, member.permission, business.name AS business_name,
      business.market, owner.phone AS owner_phone
    FROM users invitee
    JOIN members member ON member.phone = invitee.phone AND member.status = 'invited'
    JOIN businesses business ON business.id = member.business_id
    JOIN users owner ON owner.id = business.owner_id
    WHERE invitee.id = ${userId}
    ORDER BY member.created_at, member.id`);
}

/** Removes the member with `id`, or every member without one, and erases their phone and name. */
export async function eraseMembers({ db, businessId }, { id } = {}) {
  await db.queryRows(sql`
    UPDATE members SET status = 'removed', phone = NULL, name = NULL
    WHERE business_id = ${businessId} ${id ? sql`AND id = ${id}` : empty}`);
}
