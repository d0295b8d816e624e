import {
  applicationChangesSchema,
  applicationSchema,
  onboardingSchema,
  reviewSchema,
  submissionInputSchema,
} from './schemas.js';
import { getApplication, getOnboarding, updateApplication } from './service.js';
import { applyReview, submitOnboarding } from './submissions.js';

/** Restricts `route` to the owner, and keeps its response out of the phone's HTTP cache. */
function createSensitiveRoute(route) {
  return {
    ...route,
    access: 'manageBusiness',
    handle(context, { body, honoContext }) {
      honoContext.header('Cache-Control', 'no-store');
      return route.handle(context, body);
    },
  };
}

export const onboardingRoutes = [
  createSensitiveRoute({
    method: 'get',
    path: '/onboarding',
    operationId: 'getOnboarding',
    summary: 'Read the review status and its history',
    response: onboardingSchema,
    handle: getOnboarding,
  }),
  createSensitiveRoute({
    method: 'get',
    path: '/onboarding/application',
    operationId: 'getOnboardingApplication',
    summary: 'Read the saved answers and documents',
    response: applicationSchema,
    handle: getApplication,
  }),
  createSensitiveRoute({
    method: 'patch',
    path: '/onboarding/application',
    operationId: 'updateOnboardingApplication',
    summary: 'Save sections and documents of a draft or rejected application',
    body: applicationChangesSchema,
    response: applicationSchema,
    handle: updateApplication,
  }),
  createSensitiveRoute({
    method: 'post',
    path: '/onboarding/submissions',
    operationId: 'submitOnboarding',
    summary: 'Submit the application to the acquirer',
    body: submissionInputSchema,
    response: onboardingSchema,
    status: 201,
    handle: submitOnboarding,
  }),
  {
    method: 'post',
    path: '/hooks/onboarding',
    operationId: 'applyOnboardingReview',
    summary: "Receive the acquirer's review of a submission",
    access: 'public',
    signedBy: ['onboarding'],
    body: reviewSchema,
    handle: (context, { body }) => applyReview(context, body),
  },
];
