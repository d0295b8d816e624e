import { hash } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import { noop } from 'es-toolkit';
import { serializeCanonicalJson } from '../canonical-json.js';
import { markBusinessChanged } from '../events.js';
import {
  claimIdempotencyKey,
  findIdempotencyKey,
  lockBusiness,
} from './queries.js';
import { assertWriteAllowed } from './read-only.js';

/** Runs `callback` with a context whose reads all see the same committed state. */
export function readSnapshot(context, callback) {
  return context.db.readSnapshot(db => callback({ ...context, db }));
}

async function createLockedContext(context, db) {
  const business = await lockBusiness({ db, businessId: context.businessId });
  return { ...context, db, business, now: context.clock.getInstant() };
}

/**
 * Runs `callback` in a transaction that holds the business row lock, which serialises numbering,
 * stock, balances and the chain. Its argument is `context` with the transaction as `db`, the locked
 * `business`, and `now`, the instant at which the lock was taken. The commit makes the members'
 * devices refetch, so a read uses `readSnapshot` instead.
 */
export function runBusinessTransaction(context, callback) {
  return context.db.runTransaction(async db => {
    const transaction = await createLockedContext(context, db);
    await assertWriteAllowed(transaction);
    markBusinessChanged(transaction);
    return callback(transaction);
  });
}

/**
 * Runs `callback(transaction, otherTransaction)` in one transaction that holds both business locks.
 * It must be the first to lock either row, because only id order rules out a deadlock.
 * `otherTransaction` has the caller's `userId` and no `permission`.
 */
export function runLinkedTransaction(context, otherBusinessId, callback) {
  return context.db.runTransaction(async db => {
    const businessesById = new Map();
    for (const businessId of [context.businessId, otherBusinessId].sort()) {
      businessesById.set(businessId, await lockBusiness({ db, businessId }));
    }
    const now = context.clock.getInstant();
    const transactions = [
      context,
      { ...context, businessId: otherBusinessId, permission: null },
    ].map(businessContext => ({
      ...businessContext,
      db,
      business: businessesById.get(businessContext.businessId),
      now,
    }));
    await assertWriteAllowed(transactions[0]);
    transactions.forEach(markBusinessChanged);
    return callback(...transactions);
  });
}

/**
 * Claims `content.id` for this request. Returns true when an identical request has already
 * committed, and throws when a different one has. A rollback releases the id.
 */
async function isRepeatedRequest(transaction, operation, content) {
  const requestHash = hash(
    'sha256',
    serializeCanonicalJson([operation, content]),
    'base64url',
  );
  if (await claimIdempotencyKey(transaction, content.id, requestHash)) {
    return false;
  }
  const existingKey = await findIdempotencyKey(transaction, content.id);
  if (existingKey.requestHash !== requestHash) {
    throw new RuleError(
      'id_conflict',
      `id (${content.id}) was used with different content`,
    );
  }
  return true;
}

/**
 * Runs `create(transaction, prefetchPromise)` once for each `content.id`; a repeat returns
 * `load(transaction, id)`. `content` is the request without its consent flags. The optional
 * `prefetch(transaction)` reads in the lock's round trip, so it has no `business` or `now`.
 */
export function createIdempotently(
  context,
  { operation, content, prefetch, create, load },
) {
  return context.db.runTransaction(async db => {
    const lockingContext = { ...context, db };
    // The connection runs these in order, so the claim and the prefetch hold the lock.
    const lockPromise = createLockedContext(context, db);
    const claimPromise = isRepeatedRequest(lockingContext, operation, content);
    const prefetchPromise = prefetch?.(lockingContext);
    const [transaction, isRepeat] = await Promise.all([
      lockPromise,
      claimPromise,
      // Only `create` reports a failed prefetch.
      prefetchPromise?.catch(noop),
    ]);
    if (isRepeat) {
      return load(transaction, content.id);
    }
    await assertWriteAllowed(transaction);
    markBusinessChanged(transaction);
    return create(transaction, prefetchPromise);
  });
}
