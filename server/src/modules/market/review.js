import { runBusinessTransaction } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createNotification } from '../notifications/service.js';
import { findDelivery, updateReview } from './queries.js';

const FINAL_STATUSES = ['checked_in', 'cancelled'];

/** Applies a market webhook, unless the appointment is final or has a review with a later `sequence`. */
export async function applyMarketEvent(context, event) {
  const { reference, sequence, status } = event;
  const { business } = requireRecord(
    await findDelivery(context, reference),
    'appointment',
    reference,
  );
  await runBusinessTransaction(
    { ...context, businessId: business.id },
    async transaction => {
      const appointment = await findDelivery(transaction, reference);
      if (
        FINAL_STATUSES.includes(appointment.status) ||
        sequence <= appointment.reviewSequence
      ) {
        return;
      }
      await updateReview(transaction, {
        ...event,
        passCode: status === 'approved' ? event.passCode : null,
      });
      if (status !== appointment.status) {
        await createNotification(transaction, {
          type: `appointment_${status}`,
          recordType: 'appointment',
          recordId: appointment.id,
          capability: 'trade',
          params: {
            plate: appointment.plate,
            produce: appointment.produce,
          },
        });
      }
    },
  );
}
