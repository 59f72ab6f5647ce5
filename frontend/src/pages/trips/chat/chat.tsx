import type { Chat } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { useChat } from '@/api/chat';
import { loadMore } from '@/api/paged-query';
import { EmptyState, Notice, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { nameOf, OTHER_ROLES } from '@/features/trips/names';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { useStyles } from './chat.style';
import { SentBubble, UnsentBubble } from './components/bubbles';
import { Composer } from './components/composer';
import { useThread } from './use-chat';

interface ChatProps {
  tripRef: string;
  chat: Chat;
}

export function ChatPage({ route }: ScreenProps<'Chat'>): ReactElement {
  const { tripRef } = route.params;
  const query = useChat(tripRef);
  const chat = query.data;
  return (
    <Screen
      title={chat?.otherUser ? nameOf(chat.otherUser) : t('trips.chat.title')}
      subtitle={chat?.otherUser ? t(`trips.role.${OTHER_ROLES[chat.myRole]}`) : undefined}
      scroll={!chat}
      footer={chat && <WayToWrite tripRef={tripRef} chat={chat} />}
    >
      <QueryView query={query}>{(loaded) => <Thread tripRef={tripRef} chat={loaded} />}</QueryView>
    </Screen>
  );
}

function Thread({ tripRef, chat }: ChatProps): ReactElement {
  const styles = useStyles();
  const { history, entries } = useThread(tripRef, chat);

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
  // An inverted list keeps the newest message above the keyboard. FlashList has none, and takes a
  // list that the keyboard has shortened for one that was scrolled away from its end.
  return (
    <FlatList
      inverted
      data={entries}
      keyExtractor={(entry) => ('id' in entry ? entry.id : entry.clientId)}
      renderItem={({ item }) =>
        'id' in item ? <SentBubble message={item} /> : <UnsentBubble message={item} />
      }
      onEndReached={() => loadMore(history)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
    />
  );
}

function WayToWrite({ tripRef, chat }: ChatProps): ReactElement {
  const navigation = useNavigation();
  if (!chat.otherUser) return <Notice tone="neutral" message={t('trips.chat.notYet')} />;
  if (chat.isOpen)
    return <Composer tripRef={tripRef} recipientId={chat.otherUser.id} role={chat.myRole} />;

  return (
    <Notice
      tone="neutral"
      message={t('trips.chat.closed')}
      action={{
        label: t('trips.report.title'),
        onPress: () => navigation.navigate('ReportProblem', { tripRef }),
      }}
    />
  );
}
