import sql from 'sql-template-tag';

/** Finds the part of a settlement that is hashed together with its trade_orders row. */
export function findSettlementRecord({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT consignee_business_id, consignment_id, settlement_index, access_key, business_date, figures,
      json_build_object('netSalesCents', net_sales_cents, 'commissionCents', commission_cents,
        'feeCents', fee_cents, 'advanceCents', advance_cents, 'amountCents', amount_cents) AS changes,
      to_json(ARRAY(
        SELECT json_build_object('productId', product_id, 'unit', unit, 'qty', qty::text,
          'netSalesCents', net_sales_cents, 'commissionCents', commission_cents)
        FROM settlement_lines WHERE settlement_id = ${id} AND business_id = ${businessId}
        ORDER BY line_index
      )) AS lines
    FROM settlements WHERE business_id = ${businessId} AND id = ${id}`);
}

export function insertSettlement({ db, businessId }, id, settlement) {
  const { consigneeBusinessId, changes } = settlement;
  const lines = settlement.lines.map((line, lineIndex) => ({
    ...line,
    lineIndex,
  }));
  db.enqueueWrite(sql`
    WITH inserted AS (
      INSERT INTO settlements (business_id, id, consignee_business_id, consignment_id,
        settlement_index, figures, net_sales_cents, commission_cents, fee_cents, advance_cents,
        amount_cents, business_date, access_key)
      VALUES (${businessId}, ${id}, ${consigneeBusinessId}, ${settlement.consignmentId},
        ${settlement.settlementIndex}, ${JSON.stringify(settlement.figures)},
        ${changes.netSalesCents}, ${changes.commissionCents}, ${changes.feeCents},
        ${changes.advanceCents}, ${changes.amountCents}, ${settlement.businessDate},
        ${settlement.accessKey})
    )
    INSERT INTO settlement_lines (business_id, settlement_id, line_index, product_id, unit, qty,
      net_sales_cents, commission_cents)
    SELECT ${businessId}, ${id}, line.*
    FROM json_to_recordset(${JSON.stringify(lines)}) AS line ("lineIndex" integer, "productId" uuid,
      unit text, qty numeric, "netSalesCents" bigint, "commissionCents" bigint)`);
}

/** `dispute` has its `reason` and the consignment's newest `settlementIndex`, or is null to clear it. */
export function updateDispute({ db, businessId }, id, dispute) {
  db.enqueueWrite(sql`
    UPDATE settlements
    SET dispute_reason = ${dispute?.reason}, dispute_settlement_index = ${dispute?.settlementIndex}
    WHERE business_id = ${businessId} AND id = ${id}`);
}

export function updateLineLoss(
  { db, businessId },
  { sourceId, lineIndex },
  lossId,
) {
  db.enqueueWrite(sql`
    UPDATE settlement_lines SET loss_id = ${lossId}
    WHERE settlement_id = ${sourceId} AND business_id = ${businessId} AND line_index = ${lineIndex}`);
}
