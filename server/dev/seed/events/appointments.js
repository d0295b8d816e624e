import { randomUUID } from 'node:crypto';
import { listBookableDates } from '@dawnstall/domain/appointments';
import { sumBy } from 'es-toolkit';
import { completeDelivery } from '../../../src/modules/market/queries.js';
import { applyMarketEvent } from '../../../src/modules/market/review.js';
import {
  listAppointments,
  saveAppointment,
} from '../../../src/modules/market/service.js';
import { createUpload } from '../../../src/modules/uploads/service.js';
import { buildMarketEvent, formatProviderRef } from '../../fakes/market.js';
import { drawCertificate } from '../certificate-images.js';

const TOMATO_SHIPMENT = {
  plate: '鲁V12345',
  produce: 'Tomato',
  weightKg: '3500',
  origin: 'Shouguang',
};
const CABBAGE_SHIPMENT = {
  plate: '冀J1234挂',
  produce: 'Cabbage',
  weightKg: '12000',
  origin: 'Tangshan',
};
const CUCUMBER_SHIPMENT = {
  plate: '鲁GD52816',
  produce: 'Cucumber',
  weightKg: '1800',
  origin: 'Shouguang',
};

const BOOKINGS_BY_AGE_DAYS = {
  9: { ...CABBAGE_SHIPMENT, daysAhead: 1, status: 'approved' },
  6: { ...CUCUMBER_SHIPMENT, daysAhead: 1, status: 'rejected' },
  4: { ...TOMATO_SHIPMENT, daysAhead: 1, status: 'approved' },
  1: { ...TOMATO_SHIPMENT, daysAhead: 2, status: 'approved' },
  0: { ...CUCUMBER_SHIPMENT, daysAhead: 3 },
};

async function uploadDocument(context, title) {
  const file = new Blob([await drawCertificate(title)]);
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
  const { id, reference } = await saveAppointment(context, {
    slot: '02:00-04:00',
    ...shipment,
    id: randomUUID(),
    date: listBookableDates(context.clock.getInstant(), () => 480)[daysAhead],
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
  return id;
}

/** Books and checks in today's vehicle with `lots`. Resolves to the appointment's id. */
export function checkInHarvest(context, lots) {
  return bookAppointment(context, {
    plate: '鲁V68021',
    produce: lots.map(lot => lot.productName).join(', '),
    weightKg: String(
      sumBy(lots, ({ qty, unit }) => Number(qty) / (unit === 'jin' ? 2 : 1)),
    ),
    origin: lots[0].origin,
    slot: '00:00-02:00',
    daysAhead: 0,
    status: 'checked_in',
  });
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
