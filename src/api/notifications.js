import { useSessionStore } from '../store/session';
import { apiClient } from './client';
import { queryClient } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';

const LIST_PATH = '/notifications';
const UNREAD_COUNT_PATH = '/notifications/unread-count';

export function useNotificationsQuery() {
  return usePagedQuery(LIST_PATH);
}

export function useUnreadCount() {
  return useResourceQuery(UNREAD_COUNT_PATH).data?.unreadCount ?? 0;
}

async function postReadState(path, body) {
  const { businessId } = useSessionStore.getState();
  await apiClient.post(path, body);
  await Promise.all(
    [LIST_PATH, UNREAD_COUNT_PATH].map(queryPath =>
      queryClient.invalidateQueries({ queryKey: [businessId, queryPath] }),
    ),
  );
}

/** @param {import('./schema').components['schemas']['Notification']} notification */
export function markNotificationRead(notification) {
  return postReadState(`/notifications/${notification.id}/read`);
}

/** A notification that arrived after `latestId` stays unread. */
export function markAllNotificationsRead(latestId) {
  return postReadState('/notifications/read', { latestId });
}
