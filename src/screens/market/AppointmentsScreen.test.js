import { readFileSync } from 'node:fs';
import {
  listBookableDates,
  listBookableSlots,
} from '@dawnstall/domain/appointments';
import { act, screen } from '@testing-library/react-native';
import {
  createHttpAppointment,
  reviewAppointment,
  setMarketOutcome,
} from '../../../server/test/support/http-appointments';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { listAllItems } from '../../../server/test/support/requests';
import {
  createCounterparty,
  createProduct,
} from '../../../server/test/support/trades';
import { PHOTO_PATH } from '../../../test/fakeServices';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { fillField, pressButton, pressKeys } from '../../../test/renderApp';

async function openAppointment({
  business: existingBusiness,
  outcome = 'pending',
  review,
  ...overrides
} = {}) {
  const business = existingBusiness ?? (await createHttpBusiness());
  await setMarketOutcome(business, outcome);
  const appointment = await createHttpAppointment(
    business,
    readFileSync(PHOTO_PATH),
    overrides,
  );
  if (review) {
    await reviewAppointment(business, appointment, review);
  }
  const services = await openProfileMenuItem(business, 'Market services');
  await pressButton(/^鲁V·12345/);
  await screen.findByText('Booked on');
  return { business, appointment, services };
}

test('shows the reason for a rejection', async () => {
  await openAppointment({
    review: { status: 'rejected', reviewNote: 'The stamp is missing' },
  });

  expect(screen.getByText('The stamp is missing')).toBeOnTheScreen();
});

test("lets a clerk cancel the owner's appointment", async () => {
  const business = await createHttpBusiness();
  await createHttpAppointment(business, readFileSync(PHOTO_PATH));
  const clerk = await createHttpMember(business, 'clerk');
  await openProfileMenuItem(clerk, 'Market services');
  await pressButton(/^鲁V·12345/);

  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('draws the pass of an approved appointment', async () => {
  const { appointment } = await openAppointment({ outcome: 'approved' });

  await pressButton('Entry pass');

  expect(
    await screen.findByLabelText('QR code for the gate'),
  ).toBeOnTheScreen();
  expect(screen.getByText(appointment.passCode)).toBeOnTheScreen();
});

test('reports that the market has not received an appointment', async () => {
  await openAppointment({ outcome: 'unavailable' });

  expect(screen.getByText(/has not received this yet/)).toBeOnTheScreen();
});

test('books a rejected appointment again with its date and documents', async () => {
  const { business, appointment } = await openAppointment({
    review: { status: 'rejected' },
  });
  const { date, slot, plate, weightKg, certUrl, originUrl } = appointment;

  await pressButton('Book again');
  await pressButton('Submit for review');

  await screen.findByText(/^Waiting for the market/);
  expect(await listAllItems(business, '/appointments')).toContainEqual(
    expect.objectContaining({
      status: 'submitted',
      date,
      slot,
      plate,
      weightKg,
      certUrl,
      originUrl,
    }),
  );
});

test('requires new documents to book an admitted vehicle again', async () => {
  await openAppointment({ review: { status: 'checked_in' } });

  await pressButton('Book again');

  expect(
    await screen.findByRole('button', { name: 'Submit for review' }),
  ).toBeDisabled();
});

test('warns about an unusual plate', async () => {
  await openAppointment();
  await pressButton('Book again');

  await fillField('Vehicle plate', '鲁V1234');

  expect(screen.getByText(/^This is not a usual plate/)).toBeOnTheScreen();
});

test('keeps the form when it is submitted offline', async () => {
  const { services } = await openAppointment({ outcome: 'rejected' });
  await pressButton('Book again');
  await fillField('Produce', 'Potato');
  await act(() => services.network.setConnected(false));

  await pressButton('Submit for review');

  await screen.findByText(/^This needs a connection/);
  expect(screen.getByLabelText('Produce')).toHaveDisplayValue('Potato');
});

test('cancels an appointment after confirmation', async () => {
  await openAppointment();

  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel');

  expect(
    await screen.findByText(/no longer valid for entry/),
  ).toBeOnTheScreen();
});

test('disables cancellation within 2 hours of the slot', async () => {
  const now = new Date().toISOString();
  const [, nextSlot] = listBookableDates(now, () => 480).flatMap(date =>
    listBookableSlots(date, now, () => 480).map(slot => ({ date, slot })),
  );

  await openAppointment(nextSlot);

  expect(
    screen.getByRole('button', { name: 'Cancel appointment' }),
  ).toBeDisabled();
});

test('asks for the cost before saving an appointment as a purchase', async () => {
  const business = await createHttpBusiness();
  await createProduct(business, { unit: 'jin' });
  await createCounterparty(business);
  await openAppointment({
    business,
    produce: '西红柿',
    review: { status: 'approved' },
  });
  await pressButton(/^Purchase/);
  await pressButton('Choose supplier');
  await pressButton(/Golden Wok/);

  await pressButton('Save purchase');
  await pressKeys('2');
  await pressButton('Done');
  await pressButton('Save purchase');

  await screen.findByRole('button', { name: 'Quality certificate' });
  expect(await listAllItems(business, '/orders')).toMatchObject([
    { totalCents: 1400000, leadingLines: [{ qty: '7000.000', unit: 'jin' }] },
  ]);
});

test('receives an approved appointment as a consignment, adding its product', async () => {
  const business = await createHttpBusiness();
  await createCounterparty(business, { name: 'Hillside Farm' });
  await openAppointment({
    business,
    review: { status: 'approved' },
    produce: 'Pumpkin',
    weightKg: '800',
  });
  await pressButton(/^Consignment/);
  await pressButton(/Choose consignor/);
  await pressButton(/Hillside Farm/);
  await screen.findByLabelText('Consignor: Hillside Farm');
  await fillField('Commission rate', '5');
  await pressButton('Next');
  await screen.findByText('Add goods');
  await pressButton('Next');

  await pressButton('Confirm receipt');

  await screen.findByText('Owed to consignor');
  expect((await business.get('/consignments')).body.items).toMatchObject([
    { plate: '鲁V12345', lots: [{ productName: 'Pumpkin', qty: '800.000' }] },
  ]);
});
