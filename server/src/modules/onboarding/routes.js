import { createSensitiveRoute } from '../../http/sensitive-route.js';
import {
  applicationChangesSchema,
  applicationSchema,
  onboardingSchema,
  reviewSchema,
  submissionInputSchema,
} from './schemas.js';
import { getApplication, getOnboarding, updateApplication } from './service.js';
import { applyReview, submitOnboarding } from './submissions.js';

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
    handle: (context, { body }) => updateApplication(context, body),
  }),
  createSensitiveRoute({
    method: 'post',
    path: '/onboarding/submissions',
    operationId: 'submitOnboarding',
    summary: 'Submit the application to the acquirer',
    body: submissionInputSchema,
    response: onboardingSchema,
    status: 201,
    isSlow: true,
    handle: (context, { body }) => submitOnboarding(context, body),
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
