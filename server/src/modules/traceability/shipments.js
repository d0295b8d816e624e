import { assertReceivable } from '@dawnstall/domain/appointments';
import { compact } from 'es-toolkit';
import { requireRecord } from '../../errors.js';
import { reassignReceivedLots } from '../stock/receipts.js';
import { attachUploads } from '../uploads/service.js';
import * as queries from './shipment-queries.js';

async function getReceivableAppointment(transaction, id) {
  const appointment = requireRecord(
    await queries.findAppointmentCargo(transaction, id),
    'appointment',
    id,
  );
  assertReceivable(appointment);
  return appointment;
}

/**
 * Stores the appointment and certificates, if any, that the record `id` is received with. Returns
 * the appointment's `plate`, and `lines` in which a missing `origin` is the appointment's.
 */
export async function recordShipment(
  transaction,
  recordType,
  { id, appointmentId, certUrl, originUrl },
  lines,
) {
  if (!appointmentId && !certUrl && !originUrl) {
    return { lines };
  }
  const appointment = appointmentId
    ? await getReceivableAppointment(transaction, appointmentId)
    : {};
  await attachUploads(transaction, compact([certUrl, originUrl]), {
    recordType: 'shipment',
    recordId: id,
    capability: 'trade',
  });
  queries.insertShipment(transaction, {
    id,
    recordType,
    appointmentId,
    plate: appointment.plate,
    certUrl: certUrl ?? appointment.certUrl,
    originUrl: originUrl ?? appointment.originUrl,
  });
  return {
    plate: appointment.plate,
    lines: lines.map(line => ({
      ...line,
      origin: line.origin ?? appointment.origin ?? null,
    })),
  };
}

/** Gives the purchase `replacementId` the appointment, certificates and buyers of `purchaseId`. */
export async function transferShipment(transaction, purchaseId, replacementId) {
  queries.copyShipment(transaction, purchaseId, replacementId);
  await reassignReceivedLots(transaction, purchaseId, replacementId);
}
