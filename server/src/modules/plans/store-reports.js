// Applies what a store reports about a subscription: from a receipt, a notification or a poll.
import { RuleError } from '@dawnstall/domain/errors';
import { runBusinessTransaction } from '../../db/transactions.js';
import { ApiError } from '../../errors.js';
import { publishEvent } from '../../events.js';
import { idSchema } from '../../http/schemas.js';
import { createRetryJob } from '../../jobs/retry-job.js';
import { InvalidReceiptError } from '../../providers/stores/errors.js';
import {
  findOpenBusiness,
  updatePlanExpiry,
} from '../businesses/plan-queries.js';
import { claimDueSubscription } from '../subscriptions/queries.js';
import {
  findSubscription,
  isNewerReport,
  lockSubscription,
  saveSubscription,
  stopSubscriptionChecks,
} from '../subscriptions/service.js';
import { getPlan } from './service.js';

function getVerifier({ providers }, store) {
  const verifier = providers.storeVerifiers?.[store];
  if (!verifier) {
    throw new ApiError(
      503,
      'store_unavailable',
      `store (${store}) is not configured`,
    );
  }
  return verifier;
}

/** Returns the first of `candidateIds` that names a business which has not closed. */
async function findOpenBusinessId(context, candidateIds) {
  const businesses = await Promise.all(
    candidateIds
      .filter(id => idSchema.safeParse(id).success)
      .map(id => findOpenBusiness(context, id)),
  );
  return businesses.find(Boolean)?.id;
}

async function updatePlan(transaction, report) {
  await saveSubscription(transaction, report);
  const { expiresAt } = await findSubscription(transaction);
  await updatePlanExpiry(transaction, expiresAt);
  publishEvent(transaction, 'business_updated');
}

/**
 * Stores `report` for the business that the purchase names, or else the one that holds the
 * subscription, or else the caller's. A caller from any other business is refused.
 */
export function applyStoreReport(context, report) {
  return context.db.runTransaction(async db => {
    const subscription = await lockSubscription({ db }, report);
    const latestReport =
      !subscription || isNewerReport(report, subscription)
        ? report
        : subscription;
    const businessId = await findOpenBusinessId({ db }, [
      latestReport.accountId,
      subscription?.businessId,
      context.businessId,
    ]);
    if (context.businessId && businessId !== context.businessId) {
      throw new RuleError(
        'subscription_in_use',
        `storeTxId (${report.storeTxId}) belongs to another business`,
      );
    }
    // A closed business keeps its subscription current, so that a restore cannot undo a refund.
    const holderId = businessId ?? subscription?.businessId;
    if (holderId) {
      await runBusinessTransaction(
        { ...context, db, businessId: holderId },
        transaction => updatePlan(transaction, latestReport),
      );
    }
  });
}

async function applyReceipt(context, { store, proof }) {
  const verifier = getVerifier(context, store);
  const report = await verifier.verifyReceipt(
    proof,
    context.clock.getInstant(),
  );
  await applyStoreReport(context, { ...report, store });
  if (report.needsAcknowledgement) {
    // The plan is granted either way, and the next check acknowledges again.
    await verifier
      .acknowledgePurchase(report)
      .catch(error =>
        context.logger.warn({ err: error }, 'purchase acknowledgement failed'),
      );
  }
}

export async function verifySubscription(context, receipt) {
  await applyReceipt(context, receipt);
  return getPlan(context);
}

export async function applyAppStoreNotification(context, { signedPayload }) {
  const store = 'app_store';
  const report = await getVerifier(context, store)
    .verifyNotification(signedPayload)
    .catch(error => {
      throw new ApiError(401, 'unauthenticated', error.message);
    });
  if (report) {
    await applyStoreReport(context, { ...report, store });
  }
}

/** Reads a Play subscription again, or announces the expiry of any other to the members. */
export async function checkSubscription(context, subscription) {
  const { store, storeKey, expiresAt } = subscription;
  try {
    await (context.providers.storeVerifiers?.[store]?.isPolled
      ? applyReceipt(context, { store, proof: storeKey })
      : applyStoreReport(context, subscription));
  } catch (error) {
    // Play forgets a purchase token 60 days after its expiry.
    if (
      error instanceof InvalidReceiptError &&
      expiresAt <= context.clock.getInstant()
    ) {
      await stopSubscriptionChecks(context, subscription);
    } else {
      context.logger.warn({ err: error }, 'subscription check failed');
    }
  }
}

export const subscriptionCheckJob = createRetryJob({
  name: 'subscription-check',
  intervalMs: 60_000,
  retryDelayMs: 5 * 60_000,
  claimDueItem: claimDueSubscription,
  processItem: checkSubscription,
});
