import sql, { empty } from 'sql-template-tag';
import { buildPageLimit } from '../../db/queries.js';
import { APPOINTMENT_RECEIPT } from '../traceability/shipment-queries.js';

const APPOINTMENT_COLUMNS = sql`id, reference, date, slot, starts_at, ends_at, plate, produce,
  weight_kg, cert_url, origin_url, status, provider_ref, review_note, pass_code,
  next_delivery_at IS NOT NULL AS is_delivery_pending, created_at, status_changed_at, origin,
  ${APPOINTMENT_RECEIPT} AS receipt`;

export function insertAppointment(
  { db, businessId, userId, now },
  appointment,
) {
  return db.queryRow(sql`
    INSERT INTO entry_appointments (business_id, id, date, slot, starts_at, ends_at, plate, produce,
      weight_kg, cert_url, origin_url, next_delivery_at, created_by, created_at, status_changed_at,
      origin)
    VALUES (${businessId}, ${appointment.id}, ${appointment.date}, ${appointment.slot},
      ${appointment.startsAt}, ${appointment.endsAt}, ${appointment.plate}, ${appointment.produce},
      ${appointment.weightKg}, ${appointment.certUrl}, ${appointment.originUrl},
      ${appointment.nextDeliveryAt}, ${userId}, ${now}, ${now}, ${appointment.origin})
    RETURNING ${APPOINTMENT_COLUMNS}`);
}

export function findAppointmentById({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT ${APPOINTMENT_COLUMNS} FROM entry_appointments
    WHERE business_id = ${businessId} AND id = ${id}`);
}

export function listAppointments({ db, businessId }, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${APPOINTMENT_COLUMNS} FROM entry_appointments
    WHERE business_id = ${businessId}
      ${cursor ? sql`AND (starts_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY starts_at DESC, id DESC ${buildPageLimit(limit)}`);
}

export function markAppointmentCancelled(
  { db, businessId, now },
  id,
  nextDeliveryAt,
) {
  return db.queryRow(sql`
    UPDATE entry_appointments
    SET status = 'cancelled', status_changed_at = ${now}, pass_code = NULL, review_note = NULL,
      next_delivery_at = ${nextDeliveryAt}
    WHERE business_id = ${businessId} AND id = ${id}
    RETURNING ${APPOINTMENT_COLUMNS}`);
}

/** A review also acknowledges the submission. */
export async function updateReview(
  { db, now },
  { reference, sequence, status, reviewNote, passCode },
) {
  await db.queryRows(sql`
    UPDATE entry_appointments
    SET status = ${status}, status_changed_at = ${now}, review_sequence = ${sequence},
      review_note = ${reviewNote}, pass_code = ${passCode}, next_delivery_at = NULL
    WHERE reference = ${reference}`);
}

/** Finds an appointment of any business, with the business details that the market receives. */
export function findDelivery({ db }, reference) {
  return db.queryRow(sql`
    SELECT ${APPOINTMENT_COLUMNS}, review_sequence,
      (SELECT json_build_object('id', id, 'name', name, 'market', market,
          'stallNumber', stall_number, 'contactPhone', contact_phone)
        FROM businesses WHERE id = business_id) AS business
    FROM entry_appointments WHERE reference = ${reference}`);
}

/** Postpones the delivery that has been due the longest to `retryAt`, and returns it. */
export function claimDueDelivery({ db }, { now, retryAt }) {
  return db.queryRow(sql`
    UPDATE entry_appointments SET next_delivery_at = ${retryAt}
    WHERE reference = (
      SELECT reference FROM entry_appointments WHERE next_delivery_at <= ${now}
      ORDER BY next_delivery_at LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING reference`);
}

/** A submission that completes after a cancellation leaves the cancellation pending. */
export async function completeDelivery(
  { db },
  reference,
  { isCancellation, providerRef },
) {
  await db.queryRows(sql`
    UPDATE entry_appointments
    SET provider_ref = coalesce(provider_ref, ${providerRef}),
      next_delivery_at = CASE WHEN (status = 'cancelled') <> ${isCancellation} THEN next_delivery_at END
    WHERE reference = ${reference}`);
}
