// Books and reviews appointments on a running development server, for the app's tests.
import { randomUUID } from 'node:crypto';
import { listBookableDates } from '@dawnstall/domain/appointments';
import { readSuccessBody } from './requests.js';

export async function uploadImage({ headers }, imageBytes) {
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('file', new Blob([imageBytes], { type: 'image/jpeg' }));
  const response = await fetch(`${process.env.TEST_SERVER_URL}/uploads`, {
    method: 'POST',
    headers,
    body: form,
  });
  return (await response.json()).url;
}

export async function createHttpAppointment(
  business,
  imageBytes,
  { daysAhead = 2, ...overrides } = {},
) {
  const imageUrl = await uploadImage(business, imageBytes);
  return readSuccessBody(
    business.post('/appointments', {
      id: randomUUID(),
      date: listBookableDates(new Date().toISOString(), () => 480)[daysAhead],
      slot: '02:00-04:00',
      plate: '鲁V12345',
      produce: 'Tomato',
      weightKg: '3500',
      certUrl: imageUrl,
      originUrl: imageUrl,
      ...overrides,
    }),
  );
}

export function reviewAppointment(business, { id }, review) {
  return readSuccessBody(
    business.post('/dev/market/review', {
      businessId: business.id,
      appointmentId: id,
      ...review,
    }),
  );
}

export function setMarketOutcome(business, outcome) {
  return readSuccessBody(
    business.post('/dev/market/outcome', { businessId: business.id, outcome }),
  );
}
