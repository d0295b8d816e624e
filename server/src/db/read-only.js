// Refuses the writes of the members whom an expired plan has made read-only, except for payments.
import { getPlanTier } from '@dawnstall/domain/plans';
import { ApiError } from '../errors.js';
import { listMembersBeyondFreeLimit } from './queries.js';

/** The routes, by `operationId`, that record money on existing orders. */
const PAYMENT_OPERATIONS = [
  'payOrder',
  'createPayment',
  'createRepayment',
  'createAllocations',
  'reversePayment',
  'acceptReportedPayment',
  'rejectReportedPayment',
  'withdrawReportedPayment',
  'assignPaymentAccount',
  'createCollection',
  'withdrawCollection',
];
const EXEMPT_OPERATIONS = new Set([
  ...PAYMENT_OPERATIONS,
  'leaveBusiness',
  'createExport',
]);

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

export async function assertWriteAllowed(transaction) {
  const { operationId, userId, business } = transaction;
  if (
    !EXEMPT_OPERATIONS.has(operationId) &&
    (await isReadOnlyMember(transaction))
  ) {
    throw new ApiError(
      402,
      'member_read_only',
      `user (${userId}) is read-only since planExpiresAt (${business.planExpiresAt})`,
    );
  }
}
