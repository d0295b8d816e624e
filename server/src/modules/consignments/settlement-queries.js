import sql from 'sql-template-tag';

/** Of the row `settlement`. Only the signed `confirmed_at` makes it confirmed. */
export const CONFIRMATION_STATUS = sql`(
  SELECT CASE WHEN confirmed_at IS NOT NULL THEN 'confirmed'
    WHEN settlement.dispute_reason IS NOT NULL THEN 'disputed' ELSE 'pending' END
  FROM trade_orders WHERE business_id = settlement.business_id AND id = settlement.id)`;

/** Finds another stall that has shared a consignment with the same id with the recipient. */
export function findSharingBusiness(
  { db, businessId },
  consignmentId,
  recipientBusinessId,
) {
  return db.queryRow(sql`
    SELECT business_id FROM consignments WHERE id = ${consignmentId}
      AND recipient_business_id = ${recipientBusinessId} AND business_id <> ${businessId}`);
}

/** Finds the business's own row of settlement `id`, or else the row of a stall that shares it. */
export function findVisibleSettlement({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT business_id, consignee_business_id, consignment_id, dispute_reason,
      ${CONFIRMATION_STATUS} AS status
    FROM settlements settlement
    WHERE id = ${id} AND (business_id = ${businessId} OR role = 'consignee' AND ${businessId} = (
      SELECT recipient_business_id FROM shared_consignments
      WHERE business_id = settlement.business_id AND id = consignment_id))
    ORDER BY business_id <> ${businessId} LIMIT 1`);
}

/** Lists the lines of the business's first settlement of a consignment, with the stock that each holds. */
export function listFirstSettlementLines(
  { db, businessId },
  { consignmentId, consigneeBusinessId },
) {
  return db.queryRows(sql`
    SELECT settlement_id AS source_id, line_index, product_id, loss_id, occurred_at, business_date,
      (SELECT coalesce(-sum(qty), 0) FROM stock_movements
       WHERE source_id = settlement_id AND business_id = ${businessId} AND line_index = line.line_index)
        AS drawn_qty,
      coalesce((
        SELECT qty FROM loss_records WHERE business_id = ${businessId} AND id = loss_id AND voided_at IS NULL
      ), 0) AS loss_qty
    FROM settlement_lines line, LATERAL (
      SELECT occurred_at, business_date FROM trade_orders
      WHERE business_id = ${businessId} AND id = settlement_id LIMIT 1
    ) debt
    WHERE business_id = ${businessId} AND settlement_id = (
      SELECT id FROM settlements WHERE (consignment_id, consignee_business_id, business_id, settlement_index)
        = (${consignmentId}, ${consigneeBusinessId}, ${businessId}, 0))
    ORDER BY line_index`);
}

function selectActionItems(settlements, limit) {
  return sql`
    SELECT id, counterparty_name, amount_cents, dispute_reason AS reason,
      (SELECT number FROM trade_orders WHERE business_id = settlement.business_id AND id = settlement.id)
    FROM (${settlements}) settlement ORDER BY business_date, number LIMIT ${limit}`;
}

export function listSettlementsToConfirm({ db, businessId }, limit) {
  const settlements = sql`
    SELECT settlement.*,
      (SELECT name FROM businesses WHERE id = consignment.business_id) AS counterparty_name
    FROM shared_consignments consignment, LATERAL (
      SELECT * FROM settlements settlement
      WHERE consignment_id = consignment.id AND business_id = consignment.business_id
        AND ${CONFIRMATION_STATUS} = 'pending' OFFSET 0
    ) settlement
    WHERE recipient_business_id = ${businessId} AND is_unconfirmed`;
  return db.queryRows(selectActionItems(settlements, limit));
}

/** Omits a dispute that a supplementary settlement has answered. */
export function listDisputedSettlements({ db, businessId }, limit) {
  const settlements = sql`
    SELECT settlement.*,
      (SELECT name FROM counterparties WHERE business_id = ${businessId} AND id = consignor_id)
        AS counterparty_name
    FROM settlements settlement, LATERAL (
      SELECT consignor_id FROM shared_consignments
      WHERE business_id = ${businessId} AND id = consignment_id LIMIT 1
    ) consignment
    WHERE business_id = ${businessId} AND dispute_reason IS NOT NULL AND dispute_settlement_index = (
      SELECT max(settlement_index) FROM settlements
      WHERE consignment_id = settlement.consignment_id AND business_id = ${businessId})`;
  return db.queryRows(selectActionItems(settlements, limit));
}
