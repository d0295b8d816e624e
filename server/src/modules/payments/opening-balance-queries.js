import sql from 'sql-template-tag';

/** Selects the opening balances with what their payments have settled and reserved. */
export function selectOpeningBalances(businessId) {
  return sql`
    SELECT id, counterparty_id, side, business_date, amount_cents,
      amount_cents - waived_cents - paid_cents AS due_cents,
      amount_cents - waived_cents - paid_cents - reserved_cents AS payable_cents
    FROM opening_balances opening, LATERAL (
      SELECT coalesce(sum(opening_cents) FILTER (WHERE status = 'succeeded'), 0)::bigint AS paid_cents,
        coalesce(sum(opening_cents) FILTER (WHERE status = 'pending'), 0)::bigint AS reserved_cents
      FROM payments
      WHERE counterparty_id = opening.counterparty_id AND opening_cents > 0
        AND business_id = opening.business_id AND side = opening.side
    ) payment
    WHERE business_id = ${businessId}`;
}

/** An opening balance is shared when the linked business has entered one for the same debt. */
export function findOpeningBalance(
  { db, businessId },
  { counterpartyId, side },
) {
  return db.queryRow(sql`
    SELECT *, EXISTS (
      SELECT FROM active_counterparty_links link
      JOIN opening_balances linked_opening ON linked_opening.business_id = linked_business_id
        AND linked_opening.counterparty_id = linked_counterparty_id
      WHERE link.business_id = ${businessId} AND link.counterparty_id = ${counterpartyId}
        AND linked_opening.side <> opening.side AND linked_opening.amount_cents > 0
    ) AS is_shared
    FROM (${selectOpeningBalances(businessId)}) opening
    WHERE counterparty_id = ${counterpartyId} AND side = ${side}`);
}

export async function upsertOpeningBalance(
  { db, businessId },
  { id, counterpartyId, side, amountCents, businessDate },
) {
  await db.queryRows(sql`
    INSERT INTO opening_balances (business_id, counterparty_id, side, id, amount_cents, business_date)
    VALUES (${businessId}, ${counterpartyId}, ${side}, ${id}, ${amountCents}, ${businessDate})
    ON CONFLICT (business_id, counterparty_id, side) DO UPDATE
    SET amount_cents = excluded.amount_cents, business_date = excluded.business_date`);
}

export async function insertOpeningBalances(
  { db, businessId },
  openingBalances,
) {
  await db.queryRows(sql`
    INSERT INTO opening_balances (business_id, counterparty_id, side, id, amount_cents, business_date)
    SELECT ${businessId}, opening.*
    FROM json_to_recordset(${JSON.stringify(openingBalances)}) AS opening ("counterpartyId" uuid,
      side text, id uuid, "amountCents" bigint, "businessDate" date)`);
}

export async function addOpeningWaivedCents(
  { db, businessId },
  { counterpartyId, side },
  amountCents,
) {
  await db.queryRows(sql`
    UPDATE opening_balances SET waived_cents = waived_cents + ${amountCents}
    WHERE business_id = ${businessId} AND counterparty_id = ${counterpartyId} AND side = ${side}`);
}
