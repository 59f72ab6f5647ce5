import type { Chat } from '@humraah/contract';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { EmptyState, Notice, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { nameOf, OTHER_ROLES } from '@/features/trips/names';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { useStyles } from './chat.style';
import { SentBubble, UnsentBubble } from './components/bubbles';
import { Composer } from './components/composer';
import { useChatPage, type ChatState } from './use-chat';

export function ChatPage({ route }: ScreenProps<'Chat'>): ReactElement {
  const { tripRef } = route.params;
  const page = useChatPage(tripRef);
  const chat = page.query.data;
  return (
    <Screen
      title={chat?.otherUser ? nameOf(chat.otherUser) : t('trips.chat.title')}
      subtitle={chat?.otherUser ? t(`trips.role.${OTHER_ROLES[chat.myRole]}`) : undefined}
      scroll={!chat}
      footer={chat && <ChatFooter tripRef={tripRef} chat={chat} onReport={page.reportProblem} />}
    >
      <QueryView query={page.query}>{() => <Thread page={page} />}</QueryView>
    </Screen>
  );
}

function Thread({ page }: { page: ChatState }): ReactElement {
  const styles = useStyles();
  const { history, entries, loadOlder } = page;

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.thread}>
        <QueryView query={history}>
          {() => (
            <EmptyState
              icon={MessagesSquare}
              title={t('trips.chat.empty')}
              message={t('trips.chat.emptyBody')}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }
  // An inverted list keeps the newest message above the keyboard. FlashList cannot be inverted,
  // and it stops following new messages when the keyboard makes the list shorter.
  return (
    <FlatList
      inverted
      data={entries}
      keyExtractor={(entry) => ('id' in entry ? entry.id : entry.clientId)}
      renderItem={({ item }) =>
        'id' in item ? <SentBubble message={item} /> : <UnsentBubble message={item} />
      }
      onEndReached={loadOlder}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
    />
  );
}

interface ChatFooterProps {
  tripRef: string;
  chat: Chat;
  onReport: () => void;
}

function ChatFooter({ tripRef, chat, onReport }: ChatFooterProps): ReactElement {
  if (!chat.otherUser) return <Notice tone="neutral" message={t('trips.chat.notYet')} />;
  if (chat.isOpen)
    return <Composer tripRef={tripRef} recipientId={chat.otherUser.id} role={chat.myRole} />;

  return (
    <Notice
      tone="neutral"
      message={t('trips.chat.closed')}
      action={{ label: t('trips.report.title'), onPress: onReport }}
    />
  );
}
