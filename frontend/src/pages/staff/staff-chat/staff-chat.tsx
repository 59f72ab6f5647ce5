import type { StaffMessage } from '@humraah/contract';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { useTripChat } from '@/api/staff-safety';
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  IconButton,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import type { ScreenProps } from '@/router/routes';

export function StaffChatPage({ navigation, route }: ScreenProps<'StaffChat'>): ReactElement {
  const query = useTripChat(route.params.tripRef);
  return (
    <Screen
      title={t('trips.chat.title')}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('alerts.chat.refresh')}
          loading={query.isRefetching}
          onPress={() => void query.refetch()}
        />
      }
    >
      <Notice tone="neutral" icon={Eye} message={t('alerts.chat.logged')} />
      <QueryView query={query}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState
              icon={MessageCircle}
              title={t('trips.chat.empty')}
              action={{ label: t('alerts.chat.back'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <Card>
              <Column gap="lg">
                {messages.map((message) => (
                  <MessageRow key={message.id} message={message} />
                ))}
              </Column>
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}

function MessageRow({ message }: { message: StaffMessage }): ReactElement {
  const from = nameOf({ name: message.senderName });
  const to = nameOf({ name: message.recipientName });
  return (
    <Row accessible gap="md" align="flex-start">
      <Avatar name={from} size={36} />
      <Column grow>
        <Text variant="row">{from}</Text>
        <Text variant="bodyLarge">{message.text}</Text>
        <Text variant="caption">{`${t('alerts.chat.to', { name: to })} · ${formatDayTime(message.sentAt)}`}</Text>
      </Column>
    </Row>
  );
}
