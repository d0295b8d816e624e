import { hash } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import canonicalize from 'canonicalize';
import { claimIdempotencyKey, lockBusiness } from './queries.js';

/** Runs `callback` with a context whose reads all see the same committed state. */
export function readSnapshot(context, callback) {
  return context.db.readSnapshot(db => callback({ ...context, db }));
}

/**
 * Runs `callback` in a transaction that holds the business row lock, which serialises numbering,
 * stock, balances and the chain. Its argument is `context` with the transaction as `db`, the locked
 * `business`, and `now`, the instant at which the lock was taken.
 */
export function runBusinessTransaction(context, callback) {
  return context.db.runTransaction(async db => {
    const business = await lockBusiness({ db, businessId: context.businessId });
    return callback({
      ...context,
      db,
      business,
      now: context.clock.getInstant(),
    });
  });
}

/**
 * Claims `content.id` for this request. Returns true when an identical request has already
 * committed, and throws when a different one has. A rollback releases the id.
 */
async function isRepeatedRequest(transaction, operation, content) {
  const requestHash = hash(
    'sha256',
    canonicalize([operation, content]),
    'base64url',
  );
  const existingKey = await claimIdempotencyKey(
    transaction,
    content.id,
    requestHash,
  );
  if (existingKey && existingKey.requestHash !== requestHash) {
    throw new RuleError(
      'id_conflict',
      `id (${content.id}) was used with different content`,
    );
  }
  return Boolean(existingKey);
}

/**
 * Runs `create(transaction)` once for each `content.id`; a repeat returns `load(transaction, id)`.
 * `content` is the request without its consent flags.
 */
export function createIdempotently(
  context,
  { operation, content, create, load },
) {
  return runBusinessTransaction(context, async transaction =>
    (await isRepeatedRequest(transaction, operation, content))
      ? load(transaction, content.id)
      : create(transaction),
  );
}
