import sql from 'sql-template-tag';

const FROM_RECEIVED_LOTS = sql`
  FROM stock_lots lot
  WHERE receipt_id = shipment.id AND business_id = shipment.business_id AND voided_at IS NULL`;

/** The uncancelled record that a row of `entry_appointments` became, as an `AppointmentReceipt`. */
export const APPOINTMENT_RECEIPT = sql`(
  SELECT json_build_object('recordType', record_type, 'recordId', id, 'lots', ARRAY(
    SELECT (
      SELECT json_build_object('id', lot.id, 'productName', name, 'category', category,
        'qty', lot.qty::text, 'unit', unit)
      FROM products WHERE business_id = lot.business_id AND id = lot.product_id
    ) ${FROM_RECEIVED_LOTS} ORDER BY receipt_line_index))
  FROM shipments shipment
  WHERE appointment_id = entry_appointments.id AND business_id = entry_appointments.business_id
    AND CASE record_type
      WHEN 'order' THEN (
        SELECT cancelled_at IS NULL FROM trade_orders
        WHERE business_id = shipment.business_id AND id = shipment.id)
      WHEN 'consignment' THEN (
        SELECT status <> 'voided' FROM consignments
        WHERE business_id = shipment.business_id AND id = shipment.id)
      ELSE EXISTS (SELECT ${FROM_RECEIVED_LOTS} OFFSET 0)
    END
  ORDER BY created_at DESC LIMIT 1)`;

export function findAppointmentCargo({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT status, plate, origin, cert_url, origin_url, ${APPOINTMENT_RECEIPT} AS receipt
    FROM entry_appointments WHERE business_id = ${businessId} AND id = ${id}`);
}

export function insertShipment({ db, businessId, now }, shipment) {
  db.enqueueWrite(sql`
    INSERT INTO shipments (business_id, id, record_type, appointment_id, plate, cert_url,
      origin_url, created_at)
    VALUES (${businessId}, ${shipment.id}, ${shipment.recordType}, ${shipment.appointmentId},
      ${shipment.plate}, ${shipment.certUrl}, ${shipment.originUrl}, ${now})`);
}

export function findCertificateUrls({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT cert_url, origin_url FROM shipments WHERE id = ${id} AND business_id = ${businessId}`);
}

export function upsertCertificateUrls({ db, businessId, now }, shipment) {
  db.enqueueWrite(sql`
    INSERT INTO shipments (business_id, id, record_type, cert_url, origin_url, created_at)
    VALUES (${businessId}, ${shipment.id}, ${shipment.recordType}, ${shipment.certUrl},
      ${shipment.originUrl}, ${now})
    ON CONFLICT (id, business_id) DO UPDATE
    SET cert_url = excluded.cert_url, origin_url = excluded.origin_url`);
}

/** Keeps each value that the shipment `replacementId` already has. */
export function copyShipment({ db, businessId, now }, id, replacementId) {
  db.enqueueWrite(sql`
    INSERT INTO shipments (business_id, id, record_type, appointment_id, plate, cert_url,
      origin_url, created_at)
    SELECT business_id, ${replacementId}, record_type, appointment_id, plate, cert_url,
      origin_url, ${now}
    FROM shipments WHERE id = ${id} AND business_id = ${businessId}
    ON CONFLICT (id, business_id) DO UPDATE
    SET appointment_id = coalesce(shipments.appointment_id, excluded.appointment_id),
      plate = coalesce(shipments.plate, excluded.plate),
      cert_url = coalesce(shipments.cert_url, excluded.cert_url),
      origin_url = coalesce(shipments.origin_url, excluded.origin_url)`);
}
