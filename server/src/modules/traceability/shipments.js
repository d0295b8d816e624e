import { assertReceivable } from '@dawnstall/domain/appointments';
import { compact, isEqual, without } from 'es-toolkit';
import { requireRecord } from '../../errors.js';
import { reassignReceivedLots } from '../stock/receipts.js';
import { attachUploads, detachUploads } from '../uploads/service.js';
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

function attachCertificates(transaction, { id, certUrl, originUrl }) {
  return attachUploads(transaction, compact([certUrl, originUrl]), {
    recordType: 'shipment',
    recordId: id,
    capability: 'trade',
  });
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
  await attachCertificates(transaction, { id, certUrl, originUrl });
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

/** Returns the `certUrl` and `originUrl` of the business's own record `id`, each null if absent. */
export async function getCertificateUrls(context, id) {
  const urls = await queries.findCertificateUrls(context, id);
  return urls ?? { certUrl: null, originUrl: null };
}

/** Replaces the certificates of the record `id`. An undefined URL keeps the stored one; null removes it. */
export async function updateCertificates(transaction, recordType, input) {
  const { id } = input;
  const storedUrls = await getCertificateUrls(transaction, id);
  const { certUrl = storedUrls.certUrl, originUrl = storedUrls.originUrl } =
    input;
  if (!isEqual({ certUrl, originUrl }, storedUrls)) {
    await attachCertificates(transaction, input);
    await detachUploads(
      transaction,
      without(Object.values(storedUrls), certUrl, originUrl, null),
      { recordType: 'shipment', recordId: id },
    );
    queries.upsertCertificateUrls(transaction, {
      id,
      recordType,
      certUrl,
      originUrl,
    });
  }
}

/** Gives the purchase `replacementId` the appointment, certificates and buyers of `purchaseId`. */
export async function transferShipment(transaction, purchaseId, replacementId) {
  queries.copyShipment(transaction, purchaseId, replacementId);
  await reassignReceivedLots(transaction, purchaseId, replacementId);
}
