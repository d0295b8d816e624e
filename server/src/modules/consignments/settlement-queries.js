import sql from 'sql-template-tag';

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
    SELECT business_id, consignee_business_id, consignment_id, status, dispute_reason
    FROM settlements settlement
    WHERE id = ${id} AND (business_id = ${businessId} OR role = 'consignee' AND ${businessId} = (
      SELECT recipient_business_id FROM shared_consignments
      WHERE business_id = settlement.business_id AND id = consignment_id))
    ORDER BY business_id <> ${businessId} LIMIT 1`);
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
      SELECT * FROM settlements
      WHERE consignment_id = consignment.id AND business_id = consignment.business_id
        AND status = 'pending' OFFSET 0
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
    WHERE business_id = ${businessId} AND status = 'disputed' AND settlement_index = (
      SELECT max(settlement_index) FROM settlements
      WHERE consignment_id = settlement.consignment_id AND business_id = ${businessId})`;
  return db.queryRows(selectActionItems(settlements, limit));
}
