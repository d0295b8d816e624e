import { randomUUID } from 'node:crypto';
import { listBookableDates } from '@dawnstall/domain/appointments';
import sharp from 'sharp';
import { completeDelivery } from '../../../src/modules/market/queries.js';
import { applyMarketEvent } from '../../../src/modules/market/review.js';
import {
  listAppointments,
  saveAppointment,
} from '../../../src/modules/market/service.js';
import { createUpload } from '../../../src/modules/uploads/service.js';
import { buildMarketEvent, formatProviderRef } from '../../fakes/market.js';

const TOMATO_SHIPMENT = {
  plate: '鲁V12345',
  produce: 'Tomato',
  weightKg: '3500',
};
const CABBAGE_SHIPMENT = {
  plate: '冀J1234挂',
  produce: 'Cabbage',
  weightKg: '12000',
};
const CUCUMBER_SHIPMENT = {
  plate: '鲁GD52816',
  produce: 'Cucumber',
  weightKg: '1800',
};

const BOOKINGS_BY_AGE_DAYS = {
  9: { ...CABBAGE_SHIPMENT, daysAhead: 1, status: 'approved' },
  6: { ...CUCUMBER_SHIPMENT, daysAhead: 1, status: 'rejected' },
  4: { ...TOMATO_SHIPMENT, daysAhead: 1, status: 'approved' },
  1: { ...TOMATO_SHIPMENT, daysAhead: 2, status: 'approved' },
  0: { ...CUCUMBER_SHIPMENT, daysAhead: 3 },
};

async function uploadDocument(context, title) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
    <rect width="600" height="600" fill="#FFFBEF"/>
    <rect x="24" y="24" width="552" height="552" fill="none" stroke="#27794A" stroke-width="8"/>
    <text x="300" y="130" font-family="sans-serif" font-size="44" text-anchor="middle" fill="#27794A">${title}</text>
    <path d="M90 220h420M90 280h420M90 340h300M90 400h200" stroke="#C9CED4" stroke-width="16"/>
    <circle cx="440" cy="460" r="70" fill="none" stroke="#C73A2C" stroke-width="10"/>
  </svg>`;
  const file = new Blob([await sharp(Buffer.from(drawing)).jpeg().toBuffer()]);
  return (await createUpload(context, { id: randomUUID(), file })).url;
}

// The seed is one open transaction, which a webhook's connection could not read.
function applyReview(context, review) {
  return applyMarketEvent(
    { ...context, userId: undefined },
    buildMarketEvent(review),
  );
}

async function bookAppointment(context, { daysAhead, status, ...shipment }) {
  const { reference } = await saveAppointment(context, {
    ...shipment,
    id: randomUUID(),
    date: listBookableDates(context.clock.getInstant(), () => 480)[daysAhead],
    slot: '02:00-04:00',
    certUrl: await uploadDocument(context, 'Quality certificate'),
    originUrl: await uploadDocument(context, 'Proof of origin'),
  });
  await completeDelivery(context, reference, {
    isCancellation: false,
    providerRef: formatProviderRef(reference),
  });
  if (status) {
    await applyReview(context, { reference, sequence: 1, status });
  }
}

async function checkInLatestAppointment(context) {
  const { items } = await listAppointments(context, { limit: 1 });
  await applyReview(context, {
    reference: items[0].reference,
    sequence: 2,
    status: 'checked_in',
  });
}

export function listEvents({ businesses, ageDays }) {
  const booking = BOOKINGS_BY_AGE_DAYS[ageDays];
  const previousBooking = BOOKINGS_BY_AGE_DAYS[ageDays + 1];
  const hasArrival =
    previousBooking?.status === 'approved' && previousBooking.daysAhead === 1;
  return [businesses.distributor, businesses.supplier].flatMap(({ context }) =>
    [
      hasArrival && { hour: 2.4, run: () => checkInLatestAppointment(context) },
      booking && { hour: 10.5, run: () => bookAppointment(context, booking) },
    ].filter(Boolean),
  );
}
