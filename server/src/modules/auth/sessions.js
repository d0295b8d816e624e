import { hash, randomBytes, randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@dawnstall/domain/dates';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import * as queries from './queries.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

function hashToken(token) {
  return hash('sha256', token);
}

function calculateExpiry({ clock }) {
  return addMilliseconds(clock.getInstant(), SESSION_LIFETIME_MS);
}

/** Starts a session for a verified `phone`, creating its user on first use. */
export async function createSession(context, phone) {
  const newUserId = randomUUID();
  const createdAt = context.clock.getInstant();
  const user = await queries.upsertUser(context, {
    id: newUserId,
    phone,
    createdAt,
  });
  const token = randomBytes(32).toString('base64url');
  await queries.insertSession(context, {
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: calculateExpiry(context),
  });
  return { token, isNew: user.id === newUserId, user };
}

/** The requests of one turn of the event loop share a statement. Nothing is cached. */
const getSessionLoader = memoize(
  ({ db, clock }) =>
    new DataLoader(
      lookups =>
        queries.listUnexpiredSessions({ db }, lookups, clock.getInstant()),
      { cache: false, batchScheduleFn: setImmediate },
    ),
  { cache: new WeakMap(), getCacheKey: context => context.db },
);

/** Returns the token's session, with the user's `permission` in `businessId` if a member. */
export async function findSession(context, token, businessId) {
  const tokenHash = hashToken(token);
  const { userId, permission } = await getSessionLoader(context).load({
    tokenHash,
    businessId,
  });
  return userId && { userId, tokenHash, permission };
}

export function renewSession(context) {
  return queries.updateSessionExpiry(
    context,
    context.tokenHash,
    calculateExpiry(context),
  );
}

export function revokeSession(context) {
  return queries.deleteSession(context, context.tokenHash);
}

export function getCurrentUser(context) {
  return queries.findUserById(context, context.userId);
}
