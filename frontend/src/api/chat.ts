import type { Chat, Message } from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { queryClient, refreshQueries } from './query-client';

export function useChat(tripRef: string): UseQueryResult<Chat> {
  return useQuery({ queryKey: ['chat', tripRef], queryFn: () => api.getChat({ tripRef }) });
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

/** Reading a chat also takes its message out of the inbox. */
export async function markChatRead(tripRef: string): Promise<void> {
  await api.markChatRead({ tripRef });
  await refreshQueries();
}
