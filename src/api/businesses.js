import { useSessionStore } from '../store/session';
import { apiClient } from './client';
import { storeProfile } from './profile';
import { refreshAfterWrite } from './queryClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Adds or replaces `business`, and makes it the current one. */
function storeBusiness(business) {
  const otherBusinesses = useSessionStore
    .getState()
    .businesses.filter(({ id }) => id !== business.id);
  return storeProfile({
    businesses: [...otherBusinesses, business],
    businessId: business.id,
  });
}

/** @param {Schemas['BusinessInput']} input */
export function createBusiness(input) {
  return apiClient.post('/businesses', input).then(storeBusiness);
}

/** @param {Schemas['BusinessChanges']} changes */
export function updateBusiness(changes) {
  return refreshAfterWrite(
    apiClient.patch('/businesses/current', changes).then(storeBusiness),
  );
}

export function leaveBusiness() {
  return apiClient.post('/businesses/current/leave').then(storeProfile);
}
