import sql from 'sql-template-tag';
import { deleteIfUnreferenced } from '../../db/queries.js';

const CRATE_TYPE_COLUMNS = sql`id, sequence_number, name, deposit_cents, archived`;

function selectCrateTypes(businessId) {
  return sql`SELECT ${CRATE_TYPE_COLUMNS} FROM crate_types WHERE business_id = ${businessId}`;
}

export function findCrateTypeById({ db, businessId }, id) {
  return db.queryRow(sql`${selectCrateTypes(businessId)} AND id = ${id}`);
}

export function findCrateTypeByName({ db, businessId }, name) {
  return db.queryRow(sql`
    ${selectCrateTypes(businessId)} AND name = ${name} ORDER BY sequence_number LIMIT 1`);
}

export function listCrateTypes({ db, businessId }, { limit, cursor = [0] }) {
  return db.queryRows(sql`
    ${selectCrateTypes(businessId)} AND sequence_number > ${cursor[0]}
    ORDER BY sequence_number LIMIT ${limit + 1}`);
}

export function insertCrateType({ db, businessId, now }, crateType) {
  return db.queryRow(sql`
    INSERT INTO crate_types (business_id, id, name, deposit_cents, archived, created_at)
    VALUES (${businessId}, ${crateType.id}, ${crateType.name}, ${crateType.depositCents},
      ${crateType.archived}, ${now})
    RETURNING ${CRATE_TYPE_COLUMNS}`);
}

export function updateCrateType({ db, businessId }, crateType) {
  return db.queryRow(sql`
    UPDATE crate_types
    SET name = ${crateType.name}, deposit_cents = ${crateType.depositCents},
      archived = ${crateType.archived}
    WHERE business_id = ${businessId} AND id = ${crateType.id} RETURNING ${CRATE_TYPE_COLUMNS}`);
}

export function deleteUnreferencedCrateType({ db, businessId }, id) {
  return deleteIfUnreferenced(
    db,
    sql`DELETE FROM crate_types WHERE business_id = ${businessId} AND id = ${id}`,
  );
}
