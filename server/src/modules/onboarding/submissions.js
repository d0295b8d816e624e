// A submission is committed first and then delivered until the acquirer acknowledges it, so neither
// a timeout nor a crash loses one, and a webhook may precede the acknowledgement.
import { randomUUID } from 'node:crypto';
import { addMilliseconds } from '@dawnstall/domain/dates';
import { RuleError } from '@dawnstall/domain/errors';
import {
  getAccountHolderName,
  listIncompleteSteps,
} from '@dawnstall/domain/onboarding';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createRetryJob } from '../../jobs/retry-job.js';
import { requireProvider } from '../../providers/availability.js';
import { createNotification } from '../notifications/service.js';
import { readImageFile } from '../uploads/image-files.js';
import { parseImageUrl } from '../uploads/schemas.js';
import * as queries from './queries.js';
import { getOnboarding, loadEditableOnboarding } from './service.js';

const RETRY_DELAY_MS = 60_000;
const NEXT_STATUSES = {
  submitted: ['under_review', 'approved', 'rejected'],
  under_review: ['approved', 'rejected'],
};

async function deliverSubmission(context) {
  const onboarding = await queries.findOnboarding(context);
  if (!onboarding?.isDeliveryPending) {
    return;
  }
  const { submissionId, answers } = onboarding;
  try {
    const documents = await Promise.all(
      onboarding.documents.map(async ({ type, url }) => ({
        type,
        image: await readImageFile(context, parseImageUrl(url)),
      })),
    );
    await requireProvider(context, 'onboarding').submit(documents, {
      submissionId,
      businessId: context.businessId,
      ...answers,
      settlement: {
        ...answers.settlement,
        holderName: getAccountHolderName(answers),
      },
    });
  } catch (error) {
    context.logger.warn(
      { err: error, submissionId },
      'onboarding delivery failed',
    );
    return;
  }
  await runBusinessTransaction(context, transaction =>
    queries.markDelivered(transaction, submissionId),
  );
}

export async function createSubmission(transaction) {
  const incompleteSteps = listIncompleteSteps(
    await loadEditableOnboarding(transaction),
  );
  if (incompleteSteps.length > 0) {
    throw new RuleError(
      'onboarding_incomplete',
      `steps (${incompleteSteps}) are incomplete`,
      { incompleteSteps },
    );
  }
  const submissionId = randomUUID();
  await queries.updateStatus(transaction, {
    submissionId,
    status: 'submitted',
    nextDeliveryAt: addMilliseconds(transaction.now, RETRY_DELAY_MS),
  });
  return submissionId;
}

export async function submitOnboarding(context, input) {
  requireProvider(context, 'onboarding');
  await createIdempotently(context, {
    operation: 'submitOnboarding',
    content: input,
    create: createSubmission,
    load: queries.findOnboarding,
  });
  await deliverSubmission(context);
  return getOnboarding(context);
}

/** Ignores a review that is repeated, out of order or about a superseded submission. */
export async function applyReview(context, review) {
  const { submissionId, status, merchantNo } = review;
  const { businessId } = requireRecord(
    await queries.findSubmission(context, submissionId),
    'submission',
    submissionId,
  );
  await runBusinessTransaction(
    { ...context, businessId },
    async transaction => {
      const onboarding = await queries.findOnboarding(transaction);
      if (
        onboarding?.submissionId !== submissionId ||
        !NEXT_STATUSES[onboarding.status]?.includes(status)
      ) {
        return;
      }
      await queries.updateStatus(transaction, review);
      if (status !== 'under_review') {
        // Phones store notifications, so this omits rejectReason, which may quote an identity document.
        await createNotification(transaction, {
          type: `onboarding_${status}`,
          recordType: 'onboarding',
          recordId: businessId,
          capability: 'manageBusiness',
          params: { merchantNo },
        });
      }
    },
  );
}

export const onboardingDeliveryJob = createRetryJob({
  name: 'onboarding-delivery',
  intervalMs: RETRY_DELAY_MS / 2,
  retryDelayMs: RETRY_DELAY_MS,
  claimDueItem: queries.claimDueDelivery,
  processItem: (context, { businessId }) =>
    deliverSubmission({ ...context, businessId }),
});
