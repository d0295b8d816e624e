import sql from 'sql-template-tag';

/** Lists the lots that the record `sourceId` received, in line order. */
export function listReceivedLots({ db, businessId }, sourceId) {
  return db.queryRows(sql`
    SELECT lot_id AS id, product_id, line_index, qty FROM stock_movements
    WHERE business_id = ${businessId} AND source_id = ${sourceId} AND kind = 'receipt'
    ORDER BY line_index`);
}

export async function linkLotsToOrder({ db, businessId }, lotIds, order) {
  await db.queryRows(sql`
    UPDATE stock_lots SET supplier_id = ${order.counterpartyId}, order_id = ${order.id}
    WHERE business_id = ${businessId} AND id = ANY(${lotIds})`);
}

/** `source` and `target` are each `{ receiptId, lineIndex }`. */
export function updateReceiptLine({ db, businessId }, source, target) {
  db.enqueueWrite(sql`
    UPDATE stock_lots SET receipt_id = ${target.receiptId}, receipt_line_index = ${target.lineIndex}
    WHERE receipt_id = ${source.receiptId} AND business_id = ${businessId}
      AND receipt_line_index = ${source.lineIndex}`);
}

export async function insertLotVoids({ db, businessId }, lots, source) {
  const lotIds = lots.map(lot => lot.id);
  await db.queryRows(sql`
    WITH inserted AS (
      INSERT INTO stock_lot_voids (business_id, source_id, business_date, lot_id, line_index)
      SELECT ${businessId}, ${source.sourceId}, ${source.businessDate}, lot.*
      FROM json_to_recordset(${JSON.stringify(lots)}) AS lot (id uuid, "lineIndex" integer)
    )
    UPDATE stock_lots SET voided_at = ${source.occurredAt}
    WHERE business_id = ${businessId} AND id = ANY(${lotIds})`);
}

export function findLotForVoid({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT id, product_id, qty, order_id, voided_at FROM stock_lots
    WHERE business_id = ${businessId} AND id = ${id}`);
}

export function insertLotCredit({ db, businessId }, credit) {
  db.enqueueWrite(sql`
    INSERT INTO stock_lot_credits (business_id, source_id, line_index, lot_id, amount_cents,
      business_date)
    VALUES (${businessId}, ${credit.sourceId}, ${credit.lineIndex}, ${credit.lotId},
      ${credit.amountCents}, ${credit.businessDate})`);
}

/** Lists the lines of the credit note `sourceId` that have been applied to their lots. */
export function listLotCredits({ db, businessId }, sourceId) {
  return db.queryRows(sql`
    SELECT line_index FROM stock_lot_credits
    WHERE source_id = ${sourceId} AND business_id = ${businessId}`);
}
