import { RuleError } from '@dawnstall/domain/errors';
import {
  DOCUMENT_TYPES,
  isOnboardingEditable,
  listIncompleteSteps,
} from '@dawnstall/domain/onboarding';
import { difference, omit, pick } from 'es-toolkit';
import { readSnapshot, runBusinessTransaction } from '../../db/transactions.js';
import { findProviderDisplayName } from '../../providers/availability.js';
import { expireSensitiveUploads } from '../uploads/queries.js';
import { attachUploads, detachUploads } from '../uploads/service.js';
import * as queries from './queries.js';

const MAX_EVENT_COUNT = 30;
const EMPTY_DRAFT = {
  status: 'draft',
  merchantNo: null,
  rejectReason: null,
  rejectedSteps: [],
  answers: {},
  documents: [],
  isDeliveryPending: false,
};

async function loadOnboarding(context) {
  return (await queries.findOnboarding(context)) ?? EMPTY_DRAFT;
}

export async function loadEditableOnboarding(transaction) {
  const onboarding = await loadOnboarding(transaction);
  if (!isOnboardingEditable(onboarding.status)) {
    throw new RuleError(
      'onboarding_locked',
      `onboarding with status (${onboarding.status}) is read-only`,
    );
  }
  return onboarding;
}

/** Returns the status without the answers, which hold identity and bank numbers. */
export function getOnboarding(context) {
  return readSnapshot(context, async snapshot => {
    const onboarding = await loadOnboarding(snapshot);
    const events = await queries.listEvents(snapshot, MAX_EVENT_COUNT);
    return {
      ...omit(onboarding, ['answers', 'submissionId']),
      businessId: context.businessId,
      incompleteSteps: listIncompleteSteps(onboarding),
      events: events.toReversed(),
      providerName: findProviderDisplayName(context, 'onboarding'),
    };
  });
}

export async function getApplication(context) {
  return pick(await loadOnboarding(context), ['answers', 'documents']);
}

/** Replaces each given section of `answers` and each given document. A null `url` removes one. */
export function updateApplication(context, { answers, documents = [] }) {
  return runBusinessTransaction(context, async transaction => {
    const previous = await loadEditableOnboarding(transaction);
    const candidates = [...previous.documents, ...documents];
    const application = {
      answers: { ...previous.answers, ...answers },
      documents: DOCUMENT_TYPES.map(type =>
        candidates.findLast(document => document.type === type),
      ).filter(document => document?.url),
    };
    const previousUrls = previous.documents.map(document => document.url);
    const urls = application.documents.map(document => document.url);
    const attachment = {
      recordType: 'onboarding',
      recordId: transaction.businessId,
      capability: 'manageBusiness',
      isSensitive: true,
    };
    await attachUploads(
      transaction,
      difference(urls, previousUrls),
      attachment,
    );
    await detachUploads(
      transaction,
      difference(previousUrls, urls),
      attachment,
    );
    await queries.upsertApplication(transaction, application);
    return application;
  });
}

/** Deletes a closing business's application and history. The purge job then removes its images. */
export async function eraseOnboarding(transaction) {
  await queries.deleteOnboarding(transaction);
  await expireSensitiveUploads(transaction);
}
