import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { createBusinessConfig, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Identity and bank details are never stored on the device, and leave memory with their screen.
const SENSITIVE_QUERY_OPTIONS = { meta: { isTransient: true }, gcTime: 0 };

/** @returns {{ data?: Schemas['Onboarding'] }} */
export function useOnboardingQuery() {
  return useResourceQuery('/onboarding', SENSITIVE_QUERY_OPTIONS);
}

/** @returns {{ data?: Schemas['OnboardingApplication'] }} */
export function useApplicationQuery() {
  return useResourceQuery('/onboarding/application', SENSITIVE_QUERY_OPTIONS);
}

/** @param {Schemas['OnboardingApplicationChanges']} changes */
export function updateApplication(businessId, changes) {
  return refreshAfterWrite(apiClient.patch('/onboarding/application', changes, createBusinessConfig(businessId)));
}

export function submitOnboarding(id) {
  return refreshAfterWrite(apiClient.post('/onboarding/submissions', { id }));
}
