import sql from 'sql-template-tag';

export function findOpenBusiness({ db }, id) {
  return db.queryRow(sql`
    SELECT id, time_zone, plan_expires_at FROM businesses WHERE id = ${id} AND closed_at IS NULL`);
}

export async function updatePlanExpiry({ db, businessId }, planExpiresAt) {
  await db.queryRows(
    sql`UPDATE businesses SET plan_expires_at = ${planExpiresAt} WHERE id = ${businessId}`,
  );
}
