// Each function takes a business of either `createTestBusiness` or `createHttpBusiness`.
import { randomUUID } from 'node:crypto';
import { SAMPLE_ANSWERS } from '../../dev/seed/onboarding-data.js';
import {
  drawSampleDocument,
  SAMPLE_DOCUMENT_TYPES,
} from '../../dev/seed/onboarding-images.js';
import { readSuccessBody } from './requests.js';

export async function uploadDocument({ app, headers }, type) {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('file', await drawSampleDocument(type));
  const request = { method: 'POST', headers, body };
  const response = await (app
    ? app.fetchResponse('/uploads', request)
    : fetch(`${process.env.TEST_SERVER_URL}/uploads`, request));
  const { url } = await readSuccessBody({
    status: response.status,
    body: await response.json(),
  });
  return { type, url };
}

export function patchApplication(business, changes) {
  return business.patch('/onboarding/application', changes);
}

export function postSubmission(business, id = randomUUID()) {
  return business.post('/onboarding/submissions', { id });
}

export function getOnboarding(business) {
  return readSuccessBody(business.get('/onboarding'));
}

export async function completeApplication(business) {
  const documents = await Promise.all(
    SAMPLE_DOCUMENT_TYPES.map(type => uploadDocument(business, type)),
  );
  return readSuccessBody(
    patchApplication(business, { answers: SAMPLE_ANSWERS, documents }),
  );
}

export async function submitOnboarding(business) {
  await completeApplication(business);
  return readSuccessBody(postSubmission(business));
}

/** Makes the fake acquirer send `review` for the current submission. Resolves to the onboarding. */
export async function reviewOnboarding(business, review) {
  await readSuccessBody(
    business.post('/dev/onboarding/review', {
      businessId: business.id,
      ...review,
    }),
  );
  return getOnboarding(business);
}

export async function approveOnboarding(business, overrides) {
  await submitOnboarding(business);
  return reviewOnboarding(business, { status: 'approved', ...overrides });
}

export async function rejectOnboarding(business, overrides) {
  await submitOnboarding(business);
  return reviewOnboarding(business, { status: 'rejected', ...overrides });
}
