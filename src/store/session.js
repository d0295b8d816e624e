import { calculateBusinessDate } from '@dawnstall/domain/dates';
import { hasCapability } from '@dawnstall/domain/permissions';
import { create } from 'zustand';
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

async function writeProfile({ user, businesses }, preferredBusinessId) {
  const business =
    businesses.find(({ id }) => id === preferredBusinessId) ?? businesses[0];
  const profile = { user, businesses, businessId: business?.id ?? null };
  await writeValue(PROFILE_KEY, profile);
  return profile;
}

export async function startSession({ token, user, businesses }) {
  await getSecureStorage().setItem(TOKEN_KEY, token);
  useSessionStore.setState({
    ...SIGNED_OUT,
    ...(await writeProfile({ user, businesses })),
    token,
  });
}

/** Stores the server's profile, unless its user signed out while it was being fetched. */
export async function updateProfile(
  serverProfile,
  businessId = useSessionStore.getState().businessId,
) {
  if (useSessionStore.getState().user?.id === serverProfile.user.id) {
    useSessionStore.setState(await writeProfile(serverProfile, businessId));
  }
}

/** Adds or replaces `business`, and makes it the current one. */
export function storeBusiness(business) {
  const { user, businesses } = useSessionStore.getState();
  const otherBusinesses = businesses.filter(({ id }) => id !== business.id);
  return updateProfile(
    { user, businesses: [...otherBusinesses, business] },
    business.id,
  );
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

/** Returns the current business date. */
export function useToday() {
  return calculateBusinessDate(new Date().toISOString(), useBusiness());
}
