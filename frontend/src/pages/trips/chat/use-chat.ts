import type { Chat, Message } from '@humraah/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { markChatRead, useMessages } from '@/api/chat';
import { useIsOnline } from '@/api/connection';
import type { PagedList } from '@/api/paged-query';
import { dismissChatAlert } from '@/features/notifications/receive';
import { useOutbox, type OutgoingMessage } from '@/features/chat/chat-outbox';

interface Thread {
  history: PagedList<Message>;
  /** Newest first: what is still on its way, then what the server has. */
  entries: (Message | OutgoingMessage)[];
}

export function useThread(tripRef: string, chat: Chat): Thread {
  const history = useMessages(tripRef);
  const sent = history.data ?? [];
  const unsent = useOutbox(({ messages }) => messages)
    .filter((message) => message.tripRef === tripRef && message.recipientId === chat.otherUser?.id)
    .filter(({ clientId }) => !sent.some((message) => message.clientId === clientId));

  useMarkAsRead(tripRef, chat.unreadCount, sent[0]?.id);
  return { history, entries: [...unsent.reverse(), ...sent] };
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
