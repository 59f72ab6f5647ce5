import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { EmptyState, IconButton, Notice, Screen } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { t } from '@/i18n';
import { NotificationCard } from './components/notification-card';
import { useStyles } from './notifications.style';
import { useNotifications } from './use-notifications';

export function NotificationsPage(): ReactElement {
  const { inbox, hasUnread, isMarkingAll, areTurnedOff, open, markAllRead, turnOn } =
    useNotifications();

  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      actions={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            loading={isMarkingAll}
            onPress={markAllRead}
          />
        )
      }
    >
      <PagedListView
        list={inbox}
        header={areTurnedOff ? <TurnedOffNotice onTurnOn={turnOn} /> : undefined}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty')}
            message={t('notifications.emptyBody')}
          />
        }
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => open(item)} />
        )}
      />
    </Screen>
  );
}

function TurnedOffNotice({ onTurnOn }: { onTurnOn: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.off.title')}
      message={t('notifications.off.body')}
      action={{ label: t('notifications.off.turnOn'), onPress: onTurnOn }}
      style={styles.item}
    />
  );
}
