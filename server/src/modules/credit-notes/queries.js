import sql from 'sql-template-tag';

function listCreditNotes({ db, businessId }, condition) {
  return db.queryRows(sql`
    SELECT id, order_id, total_cents, deposit_cents, note, occurred_at, business_date, created_by,
      created_at, to_json(ARRAY(
        SELECT json_build_object('kind', kind, 'lineId', line_id, 'qty', qty::text, 'count', count,
          'amountCents', amount_cents)
        FROM credit_note_lines
        WHERE credit_note_id = credit_note.id AND business_id = ${businessId} ORDER BY line_index
      )) AS lines
    FROM credit_notes credit_note WHERE business_id = ${businessId} AND ${condition}
    ORDER BY sequence_number`);
}

export function listOrderCreditNotes(context, orderId) {
  return listCreditNotes(context, sql`order_id = ${orderId}`);
}

export function listCrateReturnCreditNotes(context, crateReturnId) {
  return listCreditNotes(context, sql`crate_return_id = ${crateReturnId}`);
}

export async function findCreditNoteById(context, id) {
  const [creditNote] = await listCreditNotes(context, sql`id = ${id}`);
  return creditNote;
}

export function insertCreditNote({ db, businessId }, order, creditNote) {
  const lines = creditNote.lines.map((line, index) => ({ ...line, index }));
  db.enqueueWrite(sql`
    WITH inserted AS (
      INSERT INTO credit_notes (business_id, id, order_id, counterparty_id, direction, total_cents,
        deposit_cents, note, crate_return_id, occurred_at, business_date, created_by, created_at)
      VALUES (${businessId}, ${creditNote.id}, ${order.id}, ${order.counterpartyId},
        ${order.direction}, ${creditNote.totalCents}, ${creditNote.depositCents}, ${creditNote.note},
        ${creditNote.crateReturnId}, ${creditNote.occurredAt}, ${creditNote.businessDate},
        ${creditNote.createdBy}, ${creditNote.createdAt})
    )
    INSERT INTO credit_note_lines (business_id, credit_note_id, line_index, kind, line_id, qty,
      count, amount_cents)
    SELECT ${businessId}, ${creditNote.id}, line.*
    FROM json_to_recordset(${JSON.stringify(lines)}) AS line (index integer, kind text,
      "lineId" uuid, qty numeric, count integer, "amountCents" bigint)`);
}
