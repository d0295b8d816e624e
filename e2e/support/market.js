import { readFileSync } from 'node:fs';
import { createHttpAppointment } from '../../server/test/support/http-appointments.js';
import { fillField, pressButton, selectOption, selectTab } from './app.js';

const IMAGE_BYTES = readFileSync(
  new URL('../../test/receipt.jpg', import.meta.url),
);

export function bookAppointment(business, overrides) {
  return createHttpAppointment(business, IMAGE_BYTES, overrides);
}

export async function openAppointments(page, t) {
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('market.title'));
}

export async function fillAppointmentForm(page, t, { plate, produce }) {
  await selectOption(page, '04:00–06:00');
  await fillField(page, t('market.plate'), plate);
  await fillField(page, t('market.produce'), produce);
  await fillField(page, t('market.weight'), '3500');
}
