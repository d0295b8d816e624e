import { calculateBusinessDate } from '@dawnstall/domain/dates';
import { hasCapability } from '@dawnstall/domain/permissions';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { subscribeToClock } from './clock';
import {
  getSecureStorage,
  readValue,
  removeValue,
  writeValue,
} from './deviceStorage';

const PROFILE_KEY = 'profile';
const TOKEN_KEY = 'sessionToken';
const SIGNED_OUT = {
  token: null,
  user: null,
  businesses: [],
  invitations: [],
  // Removals and permission changes that the user has not been shown yet.
  accessChanges: [],
  businessId: null,
  isExpired: false,
};

export const useSessionStore = create(() => SIGNED_OUT);

export async function clearSession({ isExpired = false } = {}) {
  useSessionStore.setState({ ...SIGNED_OUT, isExpired });
  await Promise.all([
    removeValue(PROFILE_KEY),
    getSecureStorage().removeItem(TOKEN_KEY),
  ]);
}

export async function restoreSession() {
  const [profile, token] = await Promise.all([
    readValue(PROFILE_KEY),
    getSecureStorage().getItem(TOKEN_KEY),
  ]);
  if (profile && token) {
    useSessionStore.setState({ ...SIGNED_OUT, ...profile, token });
  } else {
    // The iOS keychain outlives an uninstall, which leaves a token without a profile.
    await clearSession();
  }
}

/** Returns the stored part of the session. The first business replaces an unknown `businessId`. */
function createProfile({
  user,
  businesses,
  invitations,
  accessChanges,
  businessId,
}) {
  const business = selectBusiness({ businesses, businessId }) ?? businesses[0];
  return {
    user,
    businesses,
    invitations,
    accessChanges,
    businessId: business?.id ?? null,
  };
}

export async function startSession({ token, ...serverProfile }) {
  const profile = createProfile({ ...SIGNED_OUT, ...serverProfile });
  await getSecureStorage().setItem(TOKEN_KEY, token);
  await writeValue(PROFILE_KEY, profile);
  useSessionStore.setState({ ...SIGNED_OUT, ...profile, token });
}

/** Merges `changes` into the profile, unless its user signed out while they were being fetched. */
export async function updateProfile(changes) {
  const session = useSessionStore.getState();
  const profile = createProfile({ ...session, ...changes });
  if (session.user && session.user.id === profile.user.id) {
    useSessionStore.setState(profile);
    await writeValue(PROFILE_KEY, profile);
  }
}

export function switchBusiness(businessId) {
  return updateProfile({ businessId });
}

export function dismissAccessChange(accessChange) {
  const { accessChanges } = useSessionStore.getState();
  return updateProfile({
    accessChanges: accessChanges.filter(change => change !== accessChange),
  });
}

export function selectOwnedBusiness(state) {
  return state.businesses.find(business => business.permission === 'owner');
}

export function selectBusiness(state) {
  return state.businesses.find(business => business.id === state.businessId);
}

export function useBusiness() {
  return useSessionStore(selectBusiness);
}

export function useCapability(capability) {
  return hasCapability(useBusiness().permission, capability);
}

/** Returns whether the member has `capability` and is not read-only. Payments need only the capability. */
export function useCanWrite(capability = 'trade') {
  const { permission, isReadOnly } = useBusiness();
  return !isReadOnly && hasCapability(permission, capability);
}

/** Returns the current business date, and renders again when it changes. */
export function useToday() {
  const business = useBusiness();
  return useSyncExternalStore(subscribeToClock, () =>
    calculateBusinessDate(new Date().toISOString(), business),
  );
}
