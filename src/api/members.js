import { apiClient } from './client';
import { refreshProfile, storeProfile } from './profile';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['Member'][] }} Active members and open invitations. */
export function useMembersQuery() {
  return useCollectionQuery('/members', { staleTime: 0 });
}

/** @param {Schemas['MemberInput']} input */
export function inviteMember(input) {
  return refreshAfterWrite(apiClient.post('/members', input));
}

/** @param {Schemas['MemberChanges']} changes */
export async function updateMember(id, changes) {
  await refreshAfterWrite(apiClient.patch(`/members/${id}`, changes));
  // The profile holds the user's own name.
  await refreshProfile();
}

export function removeMember(id) {
  return refreshAfterWrite(apiClient.delete(`/members/${id}`));
}

/** @param {Schemas['Invitation']} invitation Its business becomes the current one. */
export async function acceptInvitation({ id, businessId }) {
  const profile = await apiClient.post(`/invitations/${id}/accept`);
  await storeProfile({ ...profile, businessId });
}

export function declineInvitation({ id }) {
  return apiClient.post(`/invitations/${id}/decline`).then(storeProfile);
}
