import { randomUUID } from 'node:crypto';
import { readSuccessBody } from './requests.js';
import { createUpload } from './uploads.js';

/** The default slot starts 24 hours after `TEST_INSTANT`. */
export async function buildAppointmentInput(business, overrides) {
  return {
    id: randomUUID(),
    date: '2027-01-10',
    slot: '04:00-06:00',
    plate: '鲁V12345',
    produce: 'Tomato',
    weightKg: '3500',
    certUrl: (await createUpload(business)).url,
    originUrl: (await createUpload(business)).url,
    ...overrides,
  };
}

export async function postAppointment(business, overrides) {
  return business.post(
    '/appointments',
    await buildAppointmentInput(business, overrides),
  );
}

export function createAppointment(business, overrides) {
  return readSuccessBody(postAppointment(business, overrides));
}

export function getAppointment(business, { id }) {
  return readSuccessBody(business.get(`/appointments/${id}`));
}

export function cancelAppointment(business, { id }) {
  return business.post(`/appointments/${id}/cancel`);
}

export function sendMarketEvent(business, { reference }, overrides) {
  return business.app.sendWebhook('market', '/hooks/market', {
    reference,
    sequence: 1,
    status: 'approved',
    passCode: 'PASS-1',
    ...overrides,
  });
}
