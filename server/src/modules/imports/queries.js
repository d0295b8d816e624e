import sql from 'sql-template-tag';

export function listProductNames({ db, businessId }) {
  return db.queryRows(
    sql`SELECT id, name, archived FROM products WHERE business_id = ${businessId}`,
  );
}

export function listCounterpartyNames({ db, businessId }) {
  return db.queryRows(sql`
    SELECT id, name, phone, archived FROM counterparties
    WHERE business_id = ${businessId} AND NOT is_walk_in`);
}

export function insertImport(
  { db, businessId, userId, now },
  { id, kind, counts },
) {
  db.enqueueWrite(sql`
    INSERT INTO imports (business_id, id, kind, created_count, existing_count, created_by, created_at)
    VALUES (${businessId}, ${id}, ${kind}, ${counts.new}, ${counts.existing}, ${userId}, ${now})`);
}

export function findImportById({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT id, kind, created_count, existing_count, created_at FROM imports
    WHERE business_id = ${businessId} AND id = ${id}`);
}
