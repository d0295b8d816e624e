import { requireRecord } from '../../errors.js';
import { findPaymentById } from './queries.js';

export * from './opening-balance-queries.js';
export * from './queries.js';

export async function getPayment(context, id) {
  return requireRecord(await findPaymentById(context, id), 'payment', id);
}
