import sql, { empty } from 'sql-template-tag';

const PAYMENT_COLUMNS = sql`
  payment.id, counterparty_id, side, account_id, payment.amount_cents, method, status, occurred_at,
  business_date, created_by, created_at, source, provider_ref, link_id, status_reason,
  status_changed_at, opening_cents, refunded_payment_id,
  (SELECT name FROM accounts WHERE business_id = payment.business_id AND id = account_id)
    AS account_name`;

function selectPayments(businessId) {
  return sql`
    SELECT ${PAYMENT_COLUMNS}, refunded_cents, allocated_cents
    FROM payments payment, LATERAL (
      SELECT coalesce(-sum(amount_cents), 0)::bigint AS refunded_cents FROM payments
      WHERE refunded_payment_id = payment.id AND business_id = payment.business_id
        AND status = 'succeeded'
    ) refund, LATERAL (
      SELECT coalesce(sum(amount_cents), 0)::bigint + refunded_cents
        + CASE status WHEN 'succeeded' THEN opening_cents ELSE 0 END AS allocated_cents
      FROM payment_allocations WHERE business_id = payment.business_id AND payment_id = payment.id
    ) allocation
    WHERE business_id = ${businessId}`;
}

/** `allocatedCents` is all that the payment has spent: on orders, the opening balance and refunds. */
export function findPaymentById({ db, businessId }, id) {
  return db.queryRow(sql`${selectPayments(businessId)} AND id = ${id}`);
}

/** Finds the party's newest payment with an unallocated part, among those before `laterPayment`. */
export function findPrepayment(
  { db, businessId },
  { counterpartyId, side },
  laterPayment,
) {
  return db.queryRow(sql`
    ${selectPayments(businessId)} AND counterparty_id = ${counterpartyId} AND side = ${side}
      AND status = 'succeeded' AND amount_cents > allocated_cents
      ${laterPayment ? sql`AND (created_at, id) < (${laterPayment.createdAt}, ${laterPayment.id})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT 1`);
}

/** Lists the payment's refunds that are not reversed. */
export function listRefunds({ db, businessId }, paymentId) {
  return db.queryRows(sql`
    ${selectPayments(businessId)} AND refunded_payment_id = ${paymentId} AND status = 'succeeded'
    ORDER BY created_at, id`);
}

export async function updatePaymentOpeningCents(
  { db, businessId },
  id,
  openingCents,
) {
  await db.queryRows(sql`
    UPDATE payments SET opening_cents = ${openingCents}
    WHERE business_id = ${businessId} AND id = ${id}`);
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

export function insertPayment({ db, businessId }, payment) {
  db.enqueueWrite(sql`
    INSERT INTO payments (business_id, id, counterparty_id, side, account_id, amount_cents, method,
      status, source, provider_ref, occurred_at, business_date, created_by, created_at,
      refunded_payment_id)
    VALUES (${businessId}, ${payment.id}, ${payment.counterpartyId}, ${payment.side},
      ${payment.accountId}, ${payment.amountCents}, ${payment.method}, ${payment.status},
      ${payment.source}, ${payment.providerRef}, ${payment.occurredAt}, ${payment.businessDate},
      ${payment.createdBy}, ${payment.createdAt}, ${payment.refundedPaymentId})`);
}

export function insertAllocation(
  { db, businessId },
  { paymentId, orderId, amountCents },
) {
  db.enqueueWrite(sql`
    INSERT INTO payment_allocations (business_id, payment_id, order_id, amount_cents)
    VALUES (${businessId}, ${paymentId}, ${orderId}, ${amountCents})`);
}

export async function insertReservation(
  { db, businessId },
  { paymentId, orderId, amountCents },
) {
  await db.queryRows(sql`
    INSERT INTO payment_reservations (business_id, payment_id, order_id, amount_cents)
    VALUES (${businessId}, ${paymentId}, ${orderId}, ${amountCents})`);
}

/** Lists the pending and failed payments that reserved part of the order. */
export function listOrderPaymentAttempts({ db, businessId }, orderId) {
  return db.queryRows(sql`
    SELECT ${PAYMENT_COLUMNS}, 0 AS allocated_cents, reservation.amount_cents AS reserved_cents
    FROM payment_reservations reservation, LATERAL (
      SELECT * FROM payments WHERE business_id = ${businessId} AND id = payment_id LIMIT 1
    ) payment
    WHERE order_id = ${orderId} AND reservation.business_id = ${businessId}
      AND status IN ('pending', 'failed')
    ORDER BY reservation.id`);
}

/** Lists the order's collections, in any status, that no linked ledger has. */
export function listUnlinkedCollections({ db, businessId }, orderId) {
  return db.queryRows(sql`
    ${selectPayments(businessId)} AND source = 'provider' AND link_id IS NULL AND id = ANY (ARRAY(
      SELECT payment_id FROM payment_reservations
      WHERE business_id = ${businessId} AND order_id = ${orderId}))`);
}

/** Returns the net amount on each order, which is 0 after a release. */
export function listPaymentAllocations({ db, businessId }, paymentId) {
  return db.queryRows(sql`
    SELECT order_id, sum(amount_cents)::bigint AS amount_cents FROM payment_allocations
    WHERE business_id = ${businessId} AND payment_id = ${paymentId}
    GROUP BY order_id ORDER BY min(id)`);
}

export function listPaymentReservations({ db, businessId }, paymentId) {
  return db.queryRows(sql`
    SELECT order_id, amount_cents FROM payment_reservations
    WHERE business_id = ${businessId} AND payment_id = ${paymentId} ORDER BY id`);
}

export async function updatePaymentStatus(
  { db, businessId, userId, now },
  payment,
) {
  await db.queryRows(sql`
    UPDATE payments
    SET status = ${payment.status}, status_reason = ${payment.statusReason},
      status_changed_at = ${now}, status_changed_by = ${userId}, account_id = ${payment.accountId},
      occurred_at = ${payment.occurredAt}, business_date = ${payment.businessDate}
    WHERE business_id = ${businessId} AND id = ${payment.id}`);
}

export async function updatePaymentAccount({ db, businessId }, id, accountId) {
  await db.queryRows(sql`
    UPDATE payments SET account_id = ${accountId} WHERE business_id = ${businessId} AND id = ${id}`);
}

export async function updatePaymentLink({ db, businessId }, id, linkId) {
  await db.queryRows(sql`
    UPDATE payments SET link_id = ${linkId} WHERE business_id = ${businessId} AND id = ${id}`);
}

/** Lists the counterparty's reported payments that are still pending, on both sides. */
export function listReportedPayments({ db, businessId }, counterpartyId) {
  return db.queryRows(sql`
    SELECT ${PAYMENT_COLUMNS}, 0 AS allocated_cents FROM payments payment
    WHERE business_id = ${businessId} AND status = 'pending' AND source = 'report'
      AND counterparty_id = ${counterpartyId}
    ORDER BY occurred_at, id`);
}

/** Fails the pending payments that only the links `linkIds` could settle: all but collections. */
export async function failLinkedPayments(
  { db, businessId, userId, now },
  linkIds,
) {
  await db.queryRows(sql`
    UPDATE payments SET status = 'failed', status_changed_at = ${now}, status_changed_by = ${userId}
    WHERE business_id = ${businessId} AND status = 'pending' AND link_id = ANY(${linkIds})
      AND provider_ref IS NULL`);
}
