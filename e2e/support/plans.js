import {
  createHttpMember,
  createHttpMemberClient,
} from '../../server/test/support/http-businesses.js';
import { setPlanStatus } from '../../server/test/support/plans.js';

/** Sets the preview panel's "Store purchase", which is hidden at a phone's width. */
export function setStoreOutcome(page, outcome) {
  return page.locator('#store-outcome').selectOption(outcome, { force: true });
}

/** Adds two members and expires the plan. Returns the later member. */
export async function createReadOnlyMember(business) {
  await createHttpMember(business, 'manager', { name: 'Li Na' });
  const member = await createHttpMember(business, 'clerk', { name: '小周' });
  await setPlanStatus(business, 'expired');
  return createHttpMemberClient(member, business.id);
}
