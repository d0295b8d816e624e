import sql from 'sql-template-tag';

export function findIssuer({ db, businessId }) {
  return db.queryRow(sql`
    SELECT name, market, stall_number, address, contact_phone, time_zone
    FROM businesses WHERE id = ${businessId}`);
}
