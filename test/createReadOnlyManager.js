import {
  createHttpMember,
  createHttpMemberClient,
} from '../server/test/support/http-businesses';
import { setPlanStatus } from '../server/test/support/plans';

/** Adds a manager beyond the free plan's member limit, and expires the plan of `business`. */
export async function createReadOnlyManager(business) {
  await createHttpMember(business, 'clerk');
  const manager = await createHttpMember(business, 'manager');
  await setPlanStatus(business, 'expired');
  return createHttpMemberClient(manager, business.id);
}
