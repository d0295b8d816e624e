import { addMilliseconds, HOUR_MS } from '@dawnstall/domain/dates';
import { clamp, pick } from 'es-toolkit';
import * as queries from './queries.js';
import { subscriptionSchema } from './schemas.js';

export { lockSubscription, stopSubscriptionChecks } from './queries.js';

const MIN_POLL_INTERVAL_MS = 5 * 60_000;
const MAX_POLL_INTERVAL_MS = 6 * HOUR_MS;

/** Tells whether `report` replaces `subscription`. Stores repeat and reorder their reports. */
export function isNewerReport(report, subscription) {
  if (report.purchasedAt !== subscription.purchasedAt) {
    return report.purchasedAt > subscription.purchasedAt;
  }
  // A known transaction without its renewal state would erase a grace period.
  const hasNewState = report.willRenew !== null || report.status === 'expired';
  return hasNewState && report.observedAt >= subscription.observedAt;
}

/** A polled subscription is read more often near its expiry. Any other is checked when it ends. */
function calculateNextCheck({ providers, now }, subscription) {
  const { store, expiresAt, needsAcknowledgement } = subscription;
  if (!providers.storeVerifiers?.[store]?.isPolled) {
    return expiresAt > now ? expiresAt : null;
  }
  const intervalMs = needsAcknowledgement
    ? MIN_POLL_INTERVAL_MS
    : Math.abs(Date.parse(expiresAt) - Date.parse(now)) / 4;
  return addMilliseconds(
    now,
    clamp(intervalMs, MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS),
  );
}

export function saveSubscription(transaction, report) {
  const { now } = transaction;
  const hasEndedEarly = report.status === 'expired' && report.expiresAt > now;
  const subscription = hasEndedEarly ? { ...report, expiresAt: now } : report;
  return queries.upsertSubscription(transaction, {
    ...subscription,
    nextCheckAt: calculateNextCheck(transaction, subscription),
  });
}

/** Returns the business's subscription that ends last, with its status at `now`, or null. */
export async function findSubscription(context) {
  const subscription = await queries.findLatestSubscription(context);
  if (!subscription) {
    return null;
  }
  const hasExpired = subscription.expiresAt <= context.now;
  return {
    ...pick(subscription, Object.keys(subscriptionSchema.shape)),
    status: hasExpired ? 'expired' : subscription.status,
  };
}
