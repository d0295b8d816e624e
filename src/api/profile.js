// Keeps the session store equal to the server's profile. That store persists it itself.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readEntries, removeValue } from '../store/deviceStorage';
import { updateProfile, useSessionStore } from '../store/session';
import { apiClient } from './client';
import { queryClient } from './queryClient';

export const PROFILE_FILTER = { queryKey: ['profile'] };
const ACCESS_ERROR_CODES = ['not_a_member', 'not_permitted'];
const INVITATION_POLL_INTERVAL_MS = 5_000;

/** Compares the stored businesses with `businesses`. A removal has a null `permission`. */
function listAccessChanges(businesses) {
  return useSessionStore.getState().businesses.flatMap(storedBusiness => {
    const { id: businessId, name } = storedBusiness;
    const permission =
      businesses.find(({ id }) => id === businessId)?.permission ?? null;
    return permission === storedBusiness.permission
      ? []
      : [{ businessId, name, permission }];
  });
}

async function removeStoredQueries({ businessId }) {
  await queryClient.cancelQueries({ queryKey: [businessId] });
  const entries = await readEntries('query-');
  await Promise.all(
    entries
      .filter(([, query]) => query.queryKey[0] === businessId)
      .map(([key]) => removeValue(key)),
  );
}

/** Stores `profile`, and drops the reads that were cached under a permission that has changed. */
async function applyProfile(profile, changes) {
  // The stored reads go first: if the app ends in between, the next start detects the change again.
  await Promise.all(changes.map(removeStoredQueries));
  // The stored profile is a cache, so a full device must not fail the read or write that fetched it.
  await Promise.allSettled([updateProfile(profile)]);
  changes.forEach(({ businessId }) =>
    queryClient.resetQueries({ queryKey: [businessId] }),
  );
}

/** Stores the profile that results from the user's own write, which needs no announcement. */
export async function storeProfile(profile) {
  // A fetch that started before the write would restore the previous profile.
  await queryClient.cancelQueries(PROFILE_FILTER);
  await applyProfile(profile, listAccessChanges(profile.businesses));
}

async function fetchProfile({ signal }) {
  const profile = await apiClient.get('/profile');
  if (!signal.aborted) {
    const changes = listAccessChanges(profile.businesses);
    const accessChanges = [
      ...useSessionStore.getState().accessChanges,
      ...changes,
    ];
    await applyProfile(
      changes.length > 0 ? { ...profile, accessChanges } : profile,
      changes,
    );
  }
  return profile;
}

export function refreshProfile() {
  return queryClient.invalidateQueries(PROFILE_FILTER);
}

function detectAccessChange(error) {
  if (ACCESS_ERROR_CODES.includes(error.code)) {
    refreshProfile();
  }
  throw error;
}

export function useProfileQuery() {
  const userId = useSessionStore(state => state.user?.id);
  const hasBusiness = useSessionStore(state => state.businessId !== null);
  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use(
      null,
      detectAccessChange,
    );
    return () => apiClient.interceptors.response.eject(interceptorId);
  }, []);
  return useQuery({
    queryKey: [...PROFILE_FILTER.queryKey, userId],
    queryFn: fetchProfile,
    enabled: Boolean(userId),
    // A user without a business has no channel on which an invitation could arrive.
    refetchInterval: !hasBusiness && INVITATION_POLL_INTERVAL_MS,
    meta: { isTransient: true },
  });
}
