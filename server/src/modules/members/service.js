import { RuleError } from '@dawnstall/domain/errors';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { publishEvent } from '../../events.js';
import { createPage } from '../../http/pagination.js';
import { assertBelowMemberLimit } from '../subscriptions/limits.js';
import { readProfile } from './profile.js';
import * as queries from './queries.js';

/** Omits `userId`, so that an expired plan never stops a user from joining or deleting their account. */
export function runMembershipTransaction(context, businessId, callback) {
  return runBusinessTransaction(
    { ...context, businessId, userId: null },
    callback,
  );
}

export async function getMember(context, id) {
  return requireRecord(await queries.findMemberById(context, id), 'member', id);
}

export async function listMembers(context, query) {
  const rows = await queries.listMembers(context, query);
  return createPage(rows, query.limit, member => [member.createdAt, member.id]);
}

/** Stores `member` and announces the change. `userId` is null for an invitation. */
export function saveMember(transaction, member) {
  const { userId, status } = member;
  publishEvent(
    transaction,
    status === 'removed' ? 'member_removed' : 'member_updated',
    { userId },
  );
  return queries.updateMember(transaction, member);
}

async function insertInvitation(transaction, input) {
  const existingMember = await queries.findMemberByPhone(
    transaction,
    input.phone,
  );
  if (existingMember) {
    throw new RuleError(
      'member_exists',
      `phone belongs to member (${existingMember.id}) with status (${existingMember.status})`,
    );
  }
  await assertBelowMemberLimit(transaction);
  return queries.insertMember(transaction, { ...input, status: 'invited' });
}

export function inviteMember(context, input) {
  return createIdempotently(context, {
    operation: 'inviteMember',
    content: input,
    create: transaction => insertInvitation(transaction, input),
    load: getMember,
  });
}

function assertNotOwner(member) {
  if (member.permission === 'owner') {
    throw new RuleError(
      'owner_fixed',
      `member (${member.id}) is the owner, who cannot be removed or demoted`,
    );
  }
}

export function updateMember(context, id, changes) {
  return runBusinessTransaction(context, async transaction => {
    const member = await getMember(transaction, id);
    if (member.status === 'removed') {
      throw new RuleError('member_removed', `member (${id}) is removed`);
    }
    if (changes.permission) {
      assertNotOwner(member);
    }
    return saveMember(transaction, { ...member, ...changes });
  });
}

/** The row stays, so that the member's records keep their author's name. */
function endMembership(transaction, member) {
  assertNotOwner(member);
  return member.status === 'removed'
    ? member
    : saveMember(transaction, { ...member, status: 'removed' });
}

export function removeMember(context, id) {
  return runBusinessTransaction(context, async transaction =>
    endMembership(transaction, await getMember(transaction, id)),
  );
}

export function leaveBusiness(context) {
  return runBusinessTransaction(context, async transaction => {
    // The owner may have removed the member while this request waited for the lock.
    const member = await queries.findCurrentMember(transaction);
    if (member) {
      await endMembership(transaction, member);
    }
    return readProfile(transaction);
  });
}
