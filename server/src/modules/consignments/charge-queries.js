import sql from 'sql-template-tag';

// A change of time zone and day cutoff can give a later record an earlier business date.
const MAX_DATE_SHIFT_DAYS = 3;

const SELECT_CHARGES = sql`
  SELECT id, consignment_id, kind, amount_cents, method, account_id, note, image_urls, occurred_at,
    business_date, voided_at,
    (SELECT name FROM accounts WHERE business_id = charge.business_id AND id = account_id)
      AS account_name
  FROM consignment_charges charge`;

export function findCharge({ db, businessId }, id) {
  return db.queryRow(
    sql`${SELECT_CHARGES} WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

export function listCharges({ db }, { businessId, id }) {
  return db.queryRows(sql`
    ${SELECT_CHARGES} WHERE consignment_id = ${id} AND business_id = ${businessId}
    ORDER BY sequence_number`);
}

/** Finds a charge whose amount or voiding differs from its account entries. */
export function findAlteredCharge({ db, businessId }, consignmentId) {
  const selectEntryAmount = kind => sql`
    SELECT amount_cents FROM account_entries
    WHERE business_id = ${businessId} AND kind = ${kind} AND source_id = charge.id`;
  return db.queryRow(sql`
    SELECT id FROM consignment_charges charge
    WHERE consignment_id = ${consignmentId} AND business_id = ${businessId} AND (
      -amount_cents IS DISTINCT FROM (
        ${selectEntryAmount(sql`'consignment_charge'`)} AND business_date = charge.business_date LIMIT 1)
      OR (voided_at IS NULL) = EXISTS (
        ${selectEntryAmount(sql`'consignment_charge_void'`)}
          AND business_date >= charge.business_date - ${MAX_DATE_SHIFT_DAYS}::integer))
    LIMIT 1`);
}

export function insertCharge({ db, businessId }, charge) {
  db.enqueueWrite(sql`
    INSERT INTO consignment_charges (business_id, id, consignment_id, kind, amount_cents, method,
      account_id, note, image_urls, occurred_at, business_date, created_by, created_at)
    VALUES (${businessId}, ${charge.id}, ${charge.consignmentId}, ${charge.kind},
      ${charge.amountCents}, ${charge.method}, ${charge.accountId}, ${charge.note},
      ${charge.imageUrls}, ${charge.occurredAt}, ${charge.businessDate}, ${charge.createdBy},
      ${charge.createdAt})`);
}

export function markChargeVoided({ db, businessId, userId, now }, id) {
  db.enqueueWrite(sql`
    UPDATE consignment_charges SET voided_by = ${userId}, voided_at = ${now}
    WHERE business_id = ${businessId} AND id = ${id}`);
}
