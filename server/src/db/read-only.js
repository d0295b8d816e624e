// Refuses the writes of the members whom an expired plan has made read-only, except for payments.
import { getPlanTier } from '@dawnstall/domain/plans';
import { ApiError } from '../errors.js';
import { hasWrittenTable, listMembersBeyondFreeLimit } from './queries.js';

const PAYMENT_OPERATIONS = [
  'payOrder',
  'createPayment',
  'createAllocations',
  'createCollection',
];
const EXEMPT_TABLES = ['payments', 'payment_collections', 'idempotency_keys'];

/** Runs no query unless the business has had a paid plan that has ended. */
export async function listReadOnlyUserIds({ db, business, now }) {
  if (business.planExpiresAt === null || getPlanTier(business, now) === 'pro') {
    return [];
  }
  const members = await listMembersBeyondFreeLimit({ db }, business.id);
  return members.map(member => member.userId);
}

export async function isReadOnlyMember(context) {
  return (await listReadOnlyUserIds(context)).includes(context.userId);
}

function createReadOnlyError({ userId, business }) {
  return new ApiError(
    402,
    'member_read_only',
    `user (${userId}) is read-only since planExpiresAt (${business.planExpiresAt})`,
  );
}

/** Checks an `operation` of `createIdempotently` before it runs. */
export async function assertOperationAllowed(transaction, operation) {
  if (
    !PAYMENT_OPERATIONS.includes(operation) &&
    (await isReadOnlyMember(transaction))
  ) {
    throw createReadOnlyError(transaction);
  }
}

/**
 * Checks a transaction that names no operation, after its writes and before its commit. One that
 * claimed an idempotency key has passed `assertOperationAllowed` or is a repeat.
 */
export async function assertWritesAllowed(transaction) {
  if (
    (await isReadOnlyMember(transaction)) &&
    !(await hasWrittenTable(transaction, EXEMPT_TABLES))
  ) {
    throw createReadOnlyError(transaction);
  }
}
