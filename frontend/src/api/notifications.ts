import type { AppNotification } from '@humraah/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { refreshQueries } from './query-client';

export function useInbox(): PagedList<AppNotification> {
  return useInfiniteQuery(pagedQuery(['inbox'], (cursor) => api.listNotifications({ cursor })));
}

export function useUnreadCount(): number {
  return useQuery({ queryKey: ['unread'], queryFn: () => api.countUnread() }).data?.count ?? 0;
}

/** Quietly: with no signal, the notification just stays unread. */
export function markAsRead(id: string): void {
  api.markNotificationsRead({ id }).then(refreshQueries, () => undefined);
}
