import { RuleError } from '@dawnstall/domain/errors';
import { getPlanTier } from '@dawnstall/domain/plans';
import { getBusinessDate, getUtcOffsetMinutes } from '../../business-time.js';
import { isReadOnlyMember } from '../../db/read-only.js';
import { runBusinessTransaction } from '../../db/transactions.js';
import { publishEvent } from '../../events.js';
import * as queries from './queries.js';

export { closeBusiness } from './queries.js';

export async function listUserBusinesses(context) {
  const businesses = await queries.listUserBusinesses(context);
  const now = context.clock.getInstant();
  return Promise.all(
    businesses.map(async business => ({
      ...business,
      utcOffsetMinutes: getUtcOffsetMinutes(business.timeZone, now),
      planTier: getPlanTier(business, now),
      isReadOnly: await isReadOnlyMember({ ...context, business, now }),
    })),
  );
}

export async function getCurrentBusiness(context) {
  const businesses = await listUserBusinesses(context);
  return businesses.find(business => business.id === context.businessId);
}

export async function getCurrentDate(context) {
  return getBusinessDate(
    await getCurrentBusiness(context),
    context.clock.getInstant(),
  );
}

/** Inserts the business unless the user already owns it. A user owns at most one. */
export async function ensureOwnedBusiness(context, input) {
  await queries.insertBusiness(context, {
    ...input,
    createdAt: context.clock.getInstant(),
  });
  const ownedBusiness = await queries.findOwnedBusiness(context);
  if (!ownedBusiness) {
    throw new RuleError(
      'id_conflict',
      `id (${input.id}) belongs to another business`,
    );
  }
  if (ownedBusiness.id !== input.id) {
    throw new RuleError(
      'business_already_owned',
      `user already owns business (${ownedBusiness.id})`,
    );
  }
}

export function updateBusiness(context, changes) {
  return runBusinessTransaction(context, async transaction => {
    const business = await getCurrentBusiness(transaction);
    await queries.updateBusiness(transaction, { ...business, ...changes });
    publishEvent(transaction, 'business_updated');
    return getCurrentBusiness(transaction);
  });
}
