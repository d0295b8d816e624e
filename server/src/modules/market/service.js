import {
  assertBookable,
  assertCancellable,
  calculateSlotPeriod,
} from '@dawnstall/domain/appointments';
import { getUtcOffsetMinutes } from '../../business-time.js';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import {
  findProviderDisplayName,
  requireProvider,
} from '../../providers/availability.js';
import { attachUploads } from '../uploads/service.js';
import { attemptDelivery, calculateNextDeliveryAt } from './delivery.js';
import * as queries from './queries.js';

export function getMarket(context) {
  const displayName = findProviderDisplayName(context, 'market');
  return { isAvailable: displayName !== null, displayName };
}

export async function getAppointment(context, id) {
  return requireRecord(
    await queries.findAppointmentById(context, id),
    'appointment',
    id,
  );
}

export async function listAppointments(context, query) {
  const rows = await queries.listAppointments(context, query);
  return createPage(rows, query.limit, row => [row.startsAt, row.id]);
}

/** Stores the appointment with a pending delivery, and calls no provider. */
export function saveAppointment(context, input) {
  return createIdempotently(context, {
    operation: 'createAppointment',
    content: input,
    async create(transaction) {
      const getOffsetMinutes = instant =>
        getUtcOffsetMinutes(transaction.business.timeZone, instant);
      assertBookable(input, transaction.now, getOffsetMinutes);
      await attachUploads(transaction, [input.certUrl, input.originUrl], {
        recordType: 'appointment',
        recordId: input.id,
        capability: 'trade',
      });
      return queries.insertAppointment(transaction, {
        ...input,
        ...calculateSlotPeriod(input, getOffsetMinutes),
        nextDeliveryAt: calculateNextDeliveryAt(transaction),
      });
    },
    load: getAppointment,
  });
}

async function deliverAppointment(
  context,
  { id, reference, isDeliveryPending },
) {
  if (isDeliveryPending) {
    await attemptDelivery(context, reference);
  }
  return getAppointment(context, id);
}

export async function createAppointment(context, input) {
  requireProvider(context, 'market');
  return deliverAppointment(context, await saveAppointment(context, input));
}

export async function cancelAppointment(context, id) {
  const cancelledAppointment = await runBusinessTransaction(
    context,
    async transaction => {
      const appointment = await getAppointment(transaction, id);
      if (appointment.status === 'cancelled') {
        return appointment;
      }
      assertCancellable(appointment, transaction.now);
      return queries.markAppointmentCancelled(
        transaction,
        id,
        calculateNextDeliveryAt(transaction),
      );
    },
  );
  return deliverAppointment(context, cancelledAppointment);
}
