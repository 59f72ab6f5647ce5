import type { Chat, Message } from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { queryClient } from './query-client';

export function useChat(tripRef: string): UseQueryResult<Chat> {
  return useQuery({ queryKey: ['chat', tripRef], queryFn: () => api.getChat({ tripRef }) });
}

export function findCachedChat(tripRef: string): Chat | undefined {
  return queryClient.getQueryData(['chat', tripRef]);
}

/** Newest first. */
export function useMessages(tripRef: string): PagedList<Message> {
  return useInfiniteQuery(
    pagedQuery(['chat', tripRef, 'messages'], (cursor) => api.listMessages({ tripRef, cursor })),
  );
}

export function refreshChat(tripRef: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['chat', tripRef] });
}

export async function markChatRead(tripRef: string): Promise<void> {
  await api.markChatRead({ tripRef });
  await refreshChat(tripRef);
}
