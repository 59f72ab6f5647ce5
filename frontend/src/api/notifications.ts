import type { AppNotification } from '@humraah/contract';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { notificationKeys } from './query-keys';

/** While another screen covers the inbox, its pages are not refetched. */
export function useInbox(): PagedList<AppNotification> {
  return useInfiniteQuery({
    ...pagedQuery(notificationKeys.inbox, (cursor) => api.listNotifications({ cursor })),
    enabled: useIsFocused(),
  });
}

/** A bell that is covered by another screen catches up when it is next in front. */
export function useUnreadCount(): number {
  const unread = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: () => api.countUnread(),
    enabled: useIsFocused(),
  });
  return unread.data?.count ?? 0;
}

/** A failure is not shown, since the notification just stays unread. */
export function markAsRead(id: string): void {
  api.markNotificationsRead({ id }).catch(() => undefined);
}
