import type { Chat, Message, Page } from '@humraah/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { queryClient, refreshKeys } from './query-client';
import { tripKeys } from './query-keys';

type History = InfiniteData<Page<Message>>;

export function useChat(tripRef: string): UseQueryResult<Chat> {
  return useQuery({
    queryKey: [...tripKeys.chat, tripRef],
    queryFn: () => api.getChat({ tripRef }),
  });
}

/** Lists a chat's messages, newest first. */
export function useMessages(tripRef: string): PagedList<Message> {
  return useInfiniteQuery(
    pagedQuery([...tripKeys.chat, tripRef, 'messages'], (cursor) =>
      api.listMessages({ tripRef, cursor }),
    ),
  );
}

export function refreshMessages(tripRef: string): Promise<void> {
  return refreshKeys([[...tripKeys.chat, tripRef, 'messages']]);
}

/** Shows a message that came by socket, and refetches its chat's unread count. */
export function receiveMessage(message: Message): void {
  const messagesKey = [...tripKeys.chat, message.tripRef, 'messages'];
  queryClient.setQueryData<History>(
    messagesKey,
    (history) => history && withNewest(history, message),
  );
  // A reply that is already on its way may lack the message, and would replace it.
  if (queryClient.isFetching({ queryKey: messagesKey })) void refreshKeys([messagesKey]);
  void refreshKeys([[...tripKeys.chat, message.tripRef]], { exact: true });
}

export async function markChatRead(tripRef: string): Promise<void> {
  await api.markChatRead({ tripRef });
  queryClient.setQueryData<Chat>(
    [...tripKeys.chat, tripRef],
    (chat) => chat && { ...chat, unreadCount: 0 },
  );
}

function withNewest(history: History, message: Message): History {
  const [first, ...older] = history.pages;
  if (!first || first.items.some(({ id }) => id === message.id)) return history;
  return { ...history, pages: [{ ...first, items: [message, ...first.items] }, ...older] };
}
