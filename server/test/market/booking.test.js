import {
  calculateSlotPeriod,
  isStandardPlate,
} from '@dawnstall/domain/appointments';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getUtcOffsetMinutes } from '../../src/business-time.js';
import {
  buildAppointmentInput,
  cancelAppointment,
  createAppointment,
  postAppointment,
  sendMarketEvent,
} from '../support/appointments.js';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  describeRefusal,
  listAllItems,
  readSuccessBody,
} from '../support/requests.js';
import { createUpload } from '../support/uploads.js';

test.each([
  ['鲁V12345', true],
  ['粤bd12345', true],
  ['京A·12345D', true],
  ['冀J 1234挂', true],
  ['鲁Ｖ.１２３４５', true],
  ['鲁V1234', false],
  ['V12345', false],
])('isStandardPlate(%s) is %s', (plate, expected) => {
  expect(isStandardPlate(plate)).toBe(expected);
});

test('uses the offset in force during a slot after a daylight saving change', () => {
  const period = calculateSlotPeriod(
    { date: '2027-03-14', slot: '04:00-06:00' },
    instant => getUtcOffsetMinutes('America/New_York', instant),
  );

  expect(period.startsAt).toBe('2027-03-14T08:00:00.000Z');
});

describe('at 04:00 on 9 January', () => {
  let business;
  beforeEach(async () => {
    business = await createTestBusiness();
  });

  test("submits an appointment with its slot in the business's time zone", async () => {
    expect(
      await createAppointment(business, { slot: '22:00-24:00' }),
    ).toMatchObject({
      status: 'submitted',
      startsAt: '2027-01-10T14:00:00.000Z',
      endsAt: '2027-01-10T16:00:00.000Z',
      weightKg: '3500.000',
      isDeliveryPending: false,
    });
  });

  test.each([
    ['鲁v · 12345', '鲁V12345'],
    ['鲁V1234', '鲁V1234'],
  ])('stores the plate %s as %s', async (plate, expected) => {
    expect((await createAppointment(business, { plate })).plate).toBe(expected);
  });

  test.each([
    ['the slot in progress', { date: '2027-01-09' }],
    [
      'the last slot 14 days ahead',
      { date: '2027-01-23', slot: '22:00-24:00' },
    ],
  ])('accepts %s', async (_description, overrides) => {
    expect((await postAppointment(business, overrides)).status).toBe(201);
  });

  test.each([
    [{ date: '2027-01-08' }, '409 appointment_date_out_of_range'],
    [{ date: '2027-01-24' }, '409 appointment_date_out_of_range'],
    [{ date: '2027-01-09', slot: '02:00-04:00' }, '409 slot_ended'],
    [{ slot: '03:00-05:00' }, '400 invalid_input'],
    [{ certUrl: undefined }, '400 invalid_input'],
    [{ originUrl: undefined }, '400 invalid_input'],
    [{ plate: ' · ' }, '400 invalid_input'],
    [{ weightKg: '0' }, '400 invalid_input'],
  ])('refuses %o with %s', async (overrides, expected) => {
    expect(describeRefusal(await postAppointment(business, overrides))).toBe(
      expected,
    );
  });

  test("refuses another business's image", async () => {
    const { url } = await createUpload(await createTestBusiness());

    expect(
      describeRefusal(await postAppointment(business, { certUrl: url })),
    ).toBe('404 not_found');
  });

  test('books and sends a repeated request once', async () => {
    const submitAppointment = vi.spyOn(
      business.app.providers.market,
      'submitAppointment',
    );
    const input = await buildAppointmentInput(business);
    const appointment = await readSuccessBody(
      business.post('/appointments', input),
    );

    const response = await business.post('/appointments', input);

    expect(response.body).toEqual(appointment);
    expect(submitAppointment).toHaveBeenCalledOnce();
  });

  test('pages appointments with the latest slot first', async () => {
    for (const date of [
      '2027-01-11',
      '2027-01-12',
      '2027-01-10',
      '2027-01-11',
    ]) {
      await createAppointment(business, { date });
    }

    const appointments = await listAllItems(business, '/appointments', {
      limit: 2,
    });

    expect(appointments.map(({ date }) => date.slice(-2))).toEqual([
      '12',
      '11',
      '11',
      '10',
    ]);
  });

  test("hides another business's appointment", async () => {
    const { id } = await createAppointment(await createTestBusiness());

    expect(describeRefusal(await business.get(`/appointments/${id}`))).toBe(
      '404 not_found',
    );
    expect(describeRefusal(await cancelAppointment(business, { id }))).toBe(
      '404 not_found',
    );
    expect(await listAllItems(business, '/appointments')).toEqual([]);
  });

  test("lets a clerk read the owner's certificate", async () => {
    const { certUrl } = await createAppointment(business);
    const { headers } = await createTestMember(business, 'clerk');

    expect(
      (await business.app.fetchResponse(certUrl, { headers })).status,
    ).toBe(200);
  });

  test('cancels an approved appointment just over 2 hours before its slot', async () => {
    const appointment = await createAppointment(business);
    await sendMarketEvent(business, appointment);
    business.app.clock.setInstant('2027-01-10T01:59:59.999+08:00');

    expect((await cancelAppointment(business, appointment)).body).toMatchObject(
      { status: 'cancelled', passCode: null },
    );
  });

  test('refuses to cancel exactly 2 hours before the slot', async () => {
    const appointment = await createAppointment(business);
    business.app.clock.setInstant('2027-01-10T02:00+08:00');

    expect(
      describeRefusal(await cancelAppointment(business, appointment)),
    ).toBe('409 cancellation_too_late');
  });

  test('answers a repeated cancellation after the deadline with the first result', async () => {
    const appointment = await createAppointment(business);
    const { body } = await cancelAppointment(business, appointment);
    business.app.clock.setInstant('2027-01-10T03:00+08:00');

    expect((await cancelAppointment(business, appointment)).body).toEqual(body);
  });

  test.each(['rejected', 'checked_in'])(
    'refuses to cancel a %s appointment',
    async status => {
      const appointment = await createAppointment(business);
      await sendMarketEvent(business, appointment, { status });

      expect(
        describeRefusal(await cancelAppointment(business, appointment)),
      ).toBe('409 appointment_closed');
    },
  );

  test("lets a clerk cancel the owner's appointment", async () => {
    const clerk = await createTestMember(business, 'clerk');
    const appointment = await createAppointment(business);

    const { body } = await cancelAppointment(clerk, appointment);

    expect(body.status).toBe('cancelled');
  });
});
