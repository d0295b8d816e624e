import { randomUUID } from 'node:crypto';
import { createIdempotently } from '../../db/transactions.js';
import { lockCurrentUser } from '../auth/users.js';
import {
  ensureOwnedBusiness,
  getCurrentBusiness,
} from '../businesses/service.js';
import { createWalkInCounterparty } from '../counterparties/service.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { insertMember } from './queries.js';

async function initializeBusiness(transaction, owner) {
  await insertMember(transaction, {
    id: randomUUID(),
    userId: owner.id,
    phone: owner.phone,
    permission: 'owner',
    status: 'active',
    joinedAt: transaction.now,
  });
  await createWalkInCounterparty(transaction);
  await resolvePaymentAccount(transaction, { method: 'cash' });
  return getCurrentBusiness(transaction);
}

/** Creates the business with its owner, walk-in counterparty and cash account. */
export function createBusiness(context, input) {
  return context.db.runTransaction(async db => {
    const businessContext = {
      ...context,
      db,
      businessId: input.id,
      permission: 'owner',
    };
    const owner = await lockCurrentUser(businessContext);
    await ensureOwnedBusiness(businessContext, input);
    return createIdempotently(businessContext, {
      operation: 'createBusiness',
      content: input,
      create: transaction => initializeBusiness(transaction, owner),
      load: getCurrentBusiness,
    });
  });
}
