import type { AppNotification } from '@humraah/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';

export function useInbox(): PagedList<AppNotification> {
  return useInfiniteQuery(pagedQuery(['inbox'], (cursor) => api.listNotifications({ cursor })));
}

export function useUnreadCount(): number {
  return useQuery({ queryKey: ['unread'], queryFn: () => api.countUnread() }).data?.count ?? 0;
}
