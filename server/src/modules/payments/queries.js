import sql from 'sql-template-tag';

const PAYMENT_COLUMNS = sql`
  payment.id, counterparty_id, side, account_id, payment.amount_cents, method, status, occurred_at,
  business_date, created_by, created_at,
  (SELECT name FROM accounts WHERE business_id = payment.business_id AND id = account_id)
    AS account_name`;

export function findPaymentById({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT ${PAYMENT_COLUMNS},
      (SELECT coalesce(sum(amount_cents), 0)::bigint FROM payment_allocations
       WHERE business_id = payment.business_id AND payment_id = payment.id) AS allocated_cents
    FROM payments payment WHERE business_id = ${businessId} AND id = ${id}`);
}

export function listOrderPayments({ db, businessId }, orderId) {
  return db.queryRows(sql`
    SELECT ${PAYMENT_COLUMNS}, allocation.allocated_cents
    FROM (
      SELECT payment_id, sum(amount_cents)::bigint AS allocated_cents, min(id) AS first_id
      FROM payment_allocations WHERE business_id = ${businessId} AND order_id = ${orderId}
      GROUP BY payment_id
    ) allocation
    JOIN payments payment ON payment.business_id = ${businessId} AND payment.id = payment_id
    ORDER BY allocation.first_id`);
}

export async function insertPayment({ db, businessId }, payment) {
  await db.queryRows(sql`
    INSERT INTO payments (business_id, id, counterparty_id, side, account_id, amount_cents, method,
      status, occurred_at, business_date, created_by, created_at)
    VALUES (${businessId}, ${payment.id}, ${payment.counterpartyId}, ${payment.side},
      ${payment.accountId}, ${payment.amountCents}, ${payment.method}, ${payment.status},
      ${payment.occurredAt}, ${payment.businessDate}, ${payment.createdBy}, ${payment.createdAt})`);
}

export async function insertAllocation(
  { db, businessId },
  { paymentId, orderId, amountCents },
) {
  await db.queryRows(sql`
    INSERT INTO payment_allocations (business_id, payment_id, order_id, amount_cents)
    VALUES (${businessId}, ${paymentId}, ${orderId}, ${amountCents})`);
}
