import type { Chat, Message } from '@humraah/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { focusManager, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { markChatRead, useChat, useMessages } from '@/api/chat';
import { useIsOnline } from '@/api/connection';
import { loadMore, type PagedList } from '@/api/paged-query';
import { useOutbox, type OutgoingMessage } from '@/features/chat/chat-outbox';
import { dismissChatAlert } from '@/features/notifications/receive';

export interface ChatState {
  query: UseQueryResult<Chat>;
  history: PagedList<Message>;
  /** The newest comes first, so unsent messages come before those that the server has. */
  entries: (Message | OutgoingMessage)[];
  loadOlder: () => void;
  reportProblem: () => void;
}

export function useChatPage(tripRef: string): ChatState {
  const navigation = useNavigation();
  const query = useChat(tripRef);
  const chat = query.data;
  const history = useMessages(tripRef);
  const sent = history.data ?? [];
  const unsent = useOutbox()
    .filter((message) => message.tripRef === tripRef && message.recipientId === chat?.otherUser?.id)
    .filter(({ clientId }) => !sent.some((message) => message.clientId === clientId));

  useMarkAsRead(tripRef, chat?.unreadCount ?? 0, sent[0]?.id);

  return {
    query,
    history,
    entries: [...unsent.reverse(), ...sent],
    loadOlder: () => loadMore(history),
    reportProblem: () => navigation.navigate('ReportProblem', { tripRef }),
  };
}

function useMarkAsRead(tripRef: string, unreadCount: number, newestId: string | undefined): void {
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isLooking = useIsFocused() && isAppInFront;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isLooking || !isOnline || !newestId || unreadCount === 0) return;
    void dismissChatAlert(tripRef);
    // If this fails, the badge stays until the chat is next opened.
    markChatRead(tripRef).catch(() => undefined);
  }, [tripRef, unreadCount, newestId, isLooking, isOnline]);
}
