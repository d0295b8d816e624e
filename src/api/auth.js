import { clearSession, startSession, useSessionStore } from '../store/session';
import { eraseUserData } from '../store/userData';
import { apiClient, getAuthorizationHeader } from './client';
import { clearQueries } from './queryClient';

export function sendAuthCode(phone) {
  return apiClient.post('/auth/code', { phone });
}

export async function signIn({ phone, code }) {
  // The process can end between a sign-out and the removal of that user's stored queries.
  await clearQueries();
  await startSession(await apiClient.post('/auth/verify', { phone, code }));
}

/** Signs out at once. Without a connection, the erased token stays valid until it expires. */
export async function signOut() {
  const headers = { Authorization: getAuthorizationHeader() };
  await clearSession();
  await Promise.allSettled([apiClient.delete('/auth/session', { headers })]);
}

export async function deleteAccount() {
  // Read first, because a concurrent request's 401 may clear the session before this one returns.
  const { user } = useSessionStore.getState();
  await apiClient.delete('/profile');
  await clearSession();
  await Promise.all([clearQueries(), eraseUserData(user.id)]);
}
