import { reviewAppointment } from '../../server/test/support/http-appointments.js';
import { listAllItems } from '../../server/test/support/requests.js';
import {
  disconnectServer,
  getControl,
  getText,
  openApp,
  pressButton,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { addPhoto } from '../support/images.js';
import {
  bookAppointment,
  fillAppointmentForm,
  openAppointments,
} from '../support/market.js';
import { createTranslator } from '../support/screenshots.js';

const t = await createTranslator('en');

test('acceptance 8: submits an appointment only once the origin proof is added', async ({
  page,
  business,
}) => {
  await openApp(page, business);
  await openAppointments(page, t);
  await pressButton(page, 'New appointment');
  await fillAppointmentForm(page, t, { plate: '鲁v 12345', produce: 'Tomato' });
  await addPhoto(page);
  await expect(getControl(page, 'group', 'Origin proof')).toContainText(
    'Add photo',
  );
  await expect(getControl(page, 'button', 'Submit for review')).toBeDisabled();

  await addPhoto(page);
  await pressButton(page, 'Submit for review');

  await expect(getText(page, 'Submitted')).toBeVisible();
  expect(await listAllItems(business, '/appointments')).toMatchObject([
    {
      status: 'submitted',
      slot: '04:00-06:00',
      plate: '鲁V12345',
      weightKg: '3500.000',
    },
  ]);
});

test('opens a pass that arrived live after an offline restart', async ({
  page,
  business,
}) => {
  const appointment = await bookAppointment(business);
  await openApp(page, business);
  await openAppointments(page, t);
  await expect(getText(page, 'Submitted')).toBeVisible();
  await reviewAppointment(business, appointment, { status: 'approved' });
  await expect(getText(page, 'Approved')).toBeVisible();
  await disconnectServer(page);
  await page.reload();

  await openAppointments(page, t);
  await pressButton(page, 'Entry pass');

  await expect(getControl(page, 'img', 'QR code for the gate')).toBeVisible();
});

test('rejects an appointment from the development console', async ({
  page,
  business,
}) => {
  await bookAppointment(business, { plate: '冀J1234挂' });
  await page.goto(`${process.env.TEST_SERVER_URL}/dev`);
  const row = page.getByRole('row', { name: '冀J1234挂' });

  await row.getByLabel('Reason').fill('The stamp is missing');
  await row.getByRole('button', { name: 'Reject' }).click();

  await expect(row).toBeHidden();
  expect(await listAllItems(business, '/appointments')).toMatchObject([
    { status: 'rejected', reviewNote: 'The stamp is missing' },
  ]);
});
