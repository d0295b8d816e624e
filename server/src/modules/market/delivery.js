// An appointment or its cancellation commits first, and is then sent until the market acknowledges it.
import { addMilliseconds } from '@dawnstall/domain/dates';
import { pick } from 'es-toolkit';
import { runBusinessTransaction } from '../../db/transactions.js';
import { createRetryJob } from '../../jobs/retry-job.js';
import {
  callProvider,
  ProviderUnavailableError,
} from '../../providers/availability.js';
import { readImageFile } from '../uploads/image-files.js';
import { parseImageUrl } from '../uploads/schemas.js';
import * as queries from './queries.js';

const RETRY_DELAY_MS = 60_000;
const SUBMITTED_FIELDS = [
  'reference',
  'business',
  'date',
  'slot',
  'startsAt',
  'endsAt',
  'plate',
  'produce',
  'weightKg',
];

export function calculateNextDeliveryAt({ clock }) {
  return addMilliseconds(clock.getInstant(), RETRY_DELAY_MS);
}

async function sendDelivery(context, market, delivery) {
  if (delivery.status === 'cancelled') {
    await market.cancelAppointment(pick(delivery, ['reference', 'business']));
    return {};
  }
  return market.submitAppointment({
    ...pick(delivery, SUBMITTED_FIELDS),
    certImage: await readImageFile(context, parseImageUrl(delivery.certUrl)),
    originImage: await readImageFile(
      context,
      parseImageUrl(delivery.originUrl),
    ),
  });
}

/** A failed call leaves the delivery pending. One whose slot has ended is completed without a call. */
export async function attemptDelivery(context, reference) {
  const delivery = await queries.findDelivery(context, reference);
  try {
    const { providerRef } =
      delivery.endsAt > context.clock.getInstant()
        ? await callProvider(context, 'market', market =>
            sendDelivery(context, market, delivery),
          )
        : {};
    await runBusinessTransaction(
      { ...context, businessId: delivery.business.id },
      transaction =>
        queries.completeDelivery(transaction, reference, {
          isCancellation: delivery.status === 'cancelled',
          providerRef,
        }),
    );
  } catch (error) {
    if (!(error instanceof ProviderUnavailableError)) {
      throw error;
    }
  }
}

export const appointmentDeliveryJob = createRetryJob({
  name: 'appointment-delivery',
  intervalMs: RETRY_DELAY_MS / 2,
  retryDelayMs: RETRY_DELAY_MS,
  claimDueItem: queries.claimDueDelivery,
  processItem: (context, { reference }) => attemptDelivery(context, reference),
});
