// No hashed field changes here: revisions contain user and counterparty ids, never phones or names.
import { eraseUser, lockCurrentUser } from '../auth/users.js';
import { closeBusiness } from '../businesses/service.js';
import { eraseCounterpartyPhones } from '../counterparties/erasure-queries.js';
import { listOwnedBusinessLinks } from '../links/counterparty-queries.js';
import { eraseOnboarding } from '../onboarding/service.js';
import { deleteBankLink } from '../payment-collections/bank-link-queries.js';
import { unlinkCounterparty } from '../trades/manage-links.js';
import { eraseMembers, listActiveMembers, listMemberships } from './queries.js';
import { runMembershipTransaction, saveMember } from './service.js';

/**
 * Fails the pending payments in the linked ledgers, which nothing could complete afterwards. Each
 * link has a transaction of its own, because its two business locks must be taken in id order.
 */
async function unlinkOwnedBusiness(context) {
  for (const { businessId, counterpartyId } of await listOwnedBusinessLinks(
    context,
  )) {
    await unlinkCounterparty({ ...context, businessId }, counterpartyId);
  }
}

async function closeOwnedBusiness(transaction) {
  for (const member of await listActiveMembers(transaction)) {
    await saveMember(transaction, { ...member, status: 'removed' });
  }
  await eraseMembers(transaction);
  await eraseCounterpartyPhones(transaction);
  await eraseOnboarding(transaction);
  await deleteBankLink(transaction);
  await closeBusiness(transaction);
}

async function eraseMembership(transaction, member) {
  if (member.status !== 'removed') {
    await saveMember(transaction, { ...member, status: 'removed' });
  }
  await eraseMembers(transaction, { id: member.id });
}

/** Erases the user's personal data, ends their memberships and closes the business that they own. */
export async function deleteAccount(context) {
  await unlinkOwnedBusiness(context);
  await context.db.runTransaction(async db => {
    const userContext = { ...context, db };
    const user = await lockCurrentUser(userContext);
    for (const member of await listMemberships(userContext, user.phone)) {
      await runMembershipTransaction(
        userContext,
        member.businessId,
        transaction =>
          member.permission === 'owner'
            ? closeOwnedBusiness(transaction)
            : eraseMembership(transaction, member),
      );
    }
    await eraseUser(userContext, user);
  });
}
