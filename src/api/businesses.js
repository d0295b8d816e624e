import { storeBusiness } from '../store/session';
import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['BusinessInput']} input */
export async function createBusiness(input) {
  await storeBusiness(await apiClient.post('/businesses', input));
}

/** @param {Schemas['BusinessChanges']} changes */
export async function updateBusiness(changes) {
  await storeBusiness(await apiClient.patch('/businesses/current', changes));
}
