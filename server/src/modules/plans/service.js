import { getPlanTier } from '@dawnstall/domain/plans';
import { listReadOnlyUserIds } from '../../db/read-only.js';
import { readSnapshot } from '../../db/transactions.js';
import { findOpenBusiness } from '../businesses/plan-queries.js';
import { getUsage } from '../subscriptions/limits.js';
import { findSubscription } from '../subscriptions/service.js';

export function getPlan(context) {
  return readSnapshot(context, async snapshot => {
    const business = await findOpenBusiness(snapshot, context.businessId);
    const now = context.clock.getInstant();
    const [subscription, usage, readOnlyUserIds] = await Promise.all([
      findSubscription({ ...snapshot, now }),
      getUsage({ ...snapshot, business, now }),
      listReadOnlyUserIds({ ...snapshot, business, now }),
    ]);
    return {
      planTier: getPlanTier(business, now),
      planExpiresAt: business.planExpiresAt,
      subscription,
      ...usage,
      readOnlyUserIds,
      stores: Object.keys(context.providers.storeVerifiers ?? {}),
    };
  });
}
