import { useQuery } from '@tanstack/react-query';
import {
  clearSession,
  startSession,
  updateProfile,
  useSessionStore,
} from '../store/session';
import { apiClient, getAuthorizationHeader } from './client';

export function sendAuthCode(phone) {
  return apiClient.post('/auth/code', { phone });
}

export async function signIn({ phone, code }) {
  await startSession(await apiClient.post('/auth/verify', { phone, code }));
}

/** Signs out at once. Without a connection, the erased token stays valid until it expires. */
export async function signOut() {
  const headers = { Authorization: getAuthorizationHeader() };
  await clearSession();
  await Promise.allSettled([apiClient.delete('/auth/session', { headers })]);
}

async function fetchProfile() {
  const profile = await apiClient.get('/profile');
  await updateProfile(profile);
  return profile;
}

/** Keeps the session store's user and businesses current. That store persists them itself. */
export function useProfileQuery() {
  const userId = useSessionStore(state => state.user?.id);
  return useQuery({
    queryKey: ['profile', userId],
    queryFn: fetchProfile,
    enabled: Boolean(userId),
    meta: { isTransient: true },
  });
}
