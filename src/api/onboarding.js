import { apiClient } from './client';
import { queryClient, refreshAfterWrite, refreshQueries } from './queryClient';
import { createBusinessConfig, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const APPLICATION_PATH = '/onboarding/application';
// Identity and bank details are never stored on the device, and leave memory with their screen.
const SENSITIVE_QUERY_OPTIONS = { meta: { isTransient: true }, gcTime: 0 };

/** @returns {{ data?: Schemas['Onboarding'] }} */
export function useOnboardingQuery() {
  return useResourceQuery('/onboarding', SENSITIVE_QUERY_OPTIONS);
}

/** @returns {{ data?: Schemas['OnboardingApplication'] }} */
export function useApplicationQuery() {
  return useResourceQuery(APPLICATION_PATH, SENSITIVE_QUERY_OPTIONS);
}

/** @param {Schemas['OnboardingApplicationChanges']} changes */
export async function updateApplication(businessId, changes) {
  const application = await apiClient.patch(
    APPLICATION_PATH,
    changes,
    createBusinessConfig(businessId),
  );
  // The next step needs this result even when the refetch fails.
  queryClient.setQueriesData(
    { queryKey: [businessId, APPLICATION_PATH] },
    application,
  );
  await refreshQueries();
  return application;
}

export function submitOnboarding(id) {
  return refreshAfterWrite(apiClient.post('/onboarding/submissions', { id }));
}
