import sql, { empty, join } from 'sql-template-tag';
import { CONFIRMATION_STATUS } from './settlement-queries.js';

const IS_OF_CONSIGNMENT = sql`consignment_id = consignment.id AND business_id = consignment.business_id`;
const FROM_SETTLEMENTS = sql`
  FROM settlements settlement
  WHERE ${IS_OF_CONSIGNMENT} AND consignee_business_id = consignment.business_id`;

const LOTS = sql`to_json(ARRAY(
  SELECT json_build_object('id', id, 'productId', product_id, 'unit', unit, 'origin', origin,
    'productName', (SELECT name FROM products WHERE business_id = lot.business_id AND id = product_id),
    'qty', qty::text, 'packageCount', package_count, 'soldQty', sold_qty::text,
    'soldPackageCount', sold_package_count, 'uncountedSoldQty', uncounted_sold_qty::text,
    'wasteQty', waste_qty::text, 'lostQty', lost_qty::text, 'lostPackageCount', lost_package_count,
    'uncountedLostQty', uncounted_lost_qty::text, 'salesCents', sales_cents, 'creditCents', credit_cents)
  FROM consigned_lots lot WHERE ${IS_OF_CONSIGNMENT} AND qty + sold_qty + lost_qty + sales_cents > 0
  ORDER BY qty = 0, line_index, id))`;

const SETTLEMENTS = sql`to_json(ARRAY(
  SELECT (
    SELECT json_build_object('id', id, 'number', number, 'amountCents', amount_cents,
      'dueCents', sign(amount_cents)::integer * (total_cents - paid_cents - credited_cents),
      'businessDate', business_date, 'confirmationStatus', ${CONFIRMATION_STATUS})
    FROM trade_orders WHERE business_id = settlement.business_id AND id = settlement.id)
  ${FROM_SETTLEMENTS} ORDER BY settlement_index))`;

/** Adds its parties, lots, charge amounts and settlements to each row of `consignments`. */
function selectWithFigures(consignments) {
  return sql`
    SELECT business_id, id, sequence_number, number, consignor_id, plate, note, commission, status,
      closed_at, occurred_at, business_date, ${LOTS} AS lots, ${SETTLEMENTS} AS settlements,
      (SELECT figures ${FROM_SETTLEMENTS} ORDER BY settlement_index DESC LIMIT 1) AS settled_figures,
      (SELECT name FROM businesses WHERE id = consignment.business_id) AS consignee_name,
      (SELECT name FROM counterparties
       WHERE business_id = consignment.business_id AND id = consignor_id) AS consignor_name,
      (SELECT recipient_business_id FROM shared_consignments
       WHERE business_id = consignment.business_id AND id = consignment.id),
      to_json(ARRAY(
        SELECT json_build_object('kind', kind, 'amountCents', sum(amount_cents))
        FROM consignment_charges WHERE ${IS_OF_CONSIGNMENT} AND voided_at IS NULL GROUP BY kind
      )) AS charges
    FROM (${consignments}) consignment ORDER BY sequence_number DESC`;
}

function selectByRole(businessId, role) {
  return role === 'consignee'
    ? sql`SELECT * FROM consignments WHERE business_id = ${businessId}`
    : sql`SELECT * FROM shared_consignments WHERE recipient_business_id = ${businessId}`;
}

export function findConsignment({ db, businessId }, id, role = 'consignee') {
  return db.queryRow(
    selectWithFigures(sql`${selectByRole(businessId, role)} AND id = ${id}`),
  );
}

export function listConsignments(
  { db, businessId },
  { role, status, consignorId, limit, cursor },
) {
  const conditions = [
    selectByRole(businessId, role),
    status ? sql`status = ${status}` : sql`status <> 'voided'`,
    consignorId && sql`consignor_id = ${consignorId}`,
    cursor && sql`sequence_number < ${cursor[0]}`,
  ];
  return db.queryRows(
    selectWithFigures(sql`
      ${join(conditions.filter(Boolean), ' AND ')} ORDER BY sequence_number DESC LIMIT ${limit + 1}`),
    { prepare: false },
  );
}

/** Lists the closed consignments, and the settled ones whose figures may have changed since. */
export function listChangedConsignments({ db, businessId }, limit) {
  return db.queryRows(
    selectWithFigures(sql`
      ${selectByRole(businessId, 'consignee')} AND is_changed AND status IN ('closed', 'settled')
      ORDER BY sequence_number DESC LIMIT ${limit}`),
  );
}

export function insertConsignment({ db, businessId }, consignment) {
  db.enqueueWrite(sql`
    INSERT INTO consignments (business_id, id, number, consignor_id, plate, note, commission,
      occurred_at, business_date, created_by, created_at)
    VALUES (${businessId}, ${consignment.id}, ${consignment.number}, ${consignment.consignorId},
      ${consignment.plate}, ${consignment.note}, ${JSON.stringify(consignment.commission)},
      ${consignment.occurredAt}, ${consignment.businessDate}, ${consignment.createdBy},
      ${consignment.createdAt})`);
}

function updateConsignment({ db, businessId }, id, assignments) {
  db.enqueueWrite(sql`
    UPDATE consignments SET ${assignments} WHERE business_id = ${businessId} AND id = ${id}`);
}

/** Naming another consignor ends the sharing. */
export function updateTerms(transaction, id, terms) {
  updateConsignment(
    transaction,
    id,
    sql`consignor_id = ${terms.consignorId}, plate = ${terms.plate}, note = ${terms.note},
      commission = ${JSON.stringify(terms.commission)},
      recipient_business_id = CASE consignor_id WHEN ${terms.consignorId} THEN recipient_business_id END`,
  );
}

export function updateStatus(transaction, id, { status, closedAt = null }) {
  updateConsignment(
    transaction,
    id,
    sql`status = ${status}, closed_at = ${closedAt}
      ${status === 'settled' ? sql`, is_changed = false, is_unconfirmed = true` : empty}`,
  );
}

export function updateRecipient(transaction, id, recipientBusinessId) {
  updateConsignment(
    transaction,
    id,
    sql`recipient_business_id = ${recipientBusinessId}`,
  );
}

export function markChanged(transaction, id) {
  updateConsignment(transaction, id, sql`is_changed = true`);
}

export function markConfirmed(transaction, id) {
  updateConsignment(transaction, id, sql`is_unconfirmed = false`);
}
