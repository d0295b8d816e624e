import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  cancelAppointment,
  createAppointment,
  getAppointment,
  sendMarketEvent,
} from '../support/appointments.js';
import { createTestBusiness } from '../support/businesses.js';
import { setMarketOutcome } from '../support/http-appointments.js';
import {
  describeRefusal,
  listAllItems,
  listStatuses,
} from '../support/requests.js';

let business;
let appointment;

beforeEach(async () => {
  business = await createTestBusiness();
  appointment = await createAppointment(business);
});

const sendEvent = overrides =>
  sendMarketEvent(business, appointment, overrides);
const reloadAppointment = () => getAppointment(business, appointment);

test('stores the pass code and note of an approval', async () => {
  await sendEvent({ reviewNote: 'Gate 2' });

  expect(await reloadAppointment()).toMatchObject({
    status: 'approved',
    passCode: 'PASS-1',
    reviewNote: 'Gate 2',
  });
});

test.each([
  ['', null],
  ['Expired.\r\nSend a new one.', 'Expired. Send a new one.'],
])('stores the note %j as %j', async (reviewNote, expected) => {
  await sendEvent({ status: 'rejected', reviewNote });

  expect(await reloadAppointment()).toMatchObject({
    status: 'rejected',
    reviewNote: expected,
  });
});

test('truncates a note to 500 characters', async () => {
  await sendEvent({ reviewNote: '🥬'.repeat(501) });

  expect((await reloadAppointment()).reviewNote).toBe('🥬'.repeat(500));
});

test('notifies once for concurrent repeats of an event', async () => {
  expect(await listStatuses([sendEvent(), sendEvent()])).toEqual([200, 200]);

  expect(await listAllItems(business, '/notifications')).toMatchObject([
    {
      type: 'appointment_approved',
      recordId: appointment.id,
      params: { plate: '鲁V12345' },
    },
  ]);
});

test('revokes the pass when a later review rejects', async () => {
  await sendEvent();

  await sendEvent({ sequence: 2, status: 'rejected' });

  expect(await reloadAppointment()).toMatchObject({
    status: 'rejected',
    passCode: null,
  });
});

test('ignores a review that arrives after a later one', async () => {
  await sendEvent({ sequence: 2 });

  await sendEvent({ sequence: 1, status: 'rejected' });

  expect((await reloadAppointment()).status).toBe('approved');
});

test('ignores a review after check-in', async () => {
  await sendEvent({ status: 'checked_in' });

  await sendEvent({ sequence: 2 });

  expect((await reloadAppointment()).status).toBe('checked_in');
});

test('ignores an approval after cancellation', async () => {
  await cancelAppointment(business, appointment);

  await sendEvent();

  expect((await reloadAppointment()).status).toBe('cancelled');
});

test("keeps a review that arrives before the market's reply", async () => {
  await setMarketOutcome(business, 'approved');

  expect(await createAppointment(business)).toMatchObject({
    status: 'approved',
    providerRef: expect.stringMatching(/^EM-/),
  });
});

test("leaves another business's appointment with the same id unchanged", async () => {
  const otherBusiness = await createTestBusiness();
  await createAppointment(otherBusiness, { id: appointment.id });

  await sendEvent();

  expect((await getAppointment(otherBusiness, appointment)).status).toBe(
    'submitted',
  );
});

test.each([
  ['an unknown reference', { reference: randomUUID() }, '404 not_found'],
  [
    'an approval without passCode',
    { passCode: undefined },
    '400 invalid_input',
  ],
  [
    'a status that only the business sets',
    { status: 'cancelled' },
    '400 invalid_input',
  ],
])('refuses %s', async (_description, overrides, expected) => {
  expect(describeRefusal(await sendEvent(overrides))).toBe(expected);
});
