import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { drawCertificate } from '../../server/dev/seed/certificate-images.js';
import {
  reviewAppointment,
  uploadImage,
} from '../../server/test/support/http-appointments.js';
import { bookAppointment } from './market.js';

export async function bookApprovedAppointment(business, t, overrides) {
  const [certUrl, originUrl] = await Promise.all(
    ['cert', 'origin'].map(async type =>
      uploadImage(
        business,
        await drawCertificate(t(`market.documents.${type}`)),
      ),
    ),
  );
  const appointment = await bookAppointment(business, {
    certUrl,
    originUrl,
    ...overrides,
  });
  await reviewAppointment(business, appointment, { status: 'approved' });
  return appointment;
}

export function openReceiptPage(page, { id: businessId }, orderId) {
  return page.goto(
    `${process.env.TEST_SERVER_URL}/r/${createReceiptToken({ businessId, orderId })}`,
  );
}
