import { ApiError } from '../../errors.js';
import { lockUser } from './queries.js';

export { eraseUser } from './queries.js';

/**
 * Locks and returns the user, so that no membership is added during the account's deletion. This
 * lock is taken before any business lock.
 */
export async function lockCurrentUser(transaction) {
  const user = await lockUser(transaction, transaction.userId);
  if (!user) {
    throw new ApiError(
      401,
      'unauthenticated',
      `user (${transaction.userId}) is deleted`,
    );
  }
  return user;
}
