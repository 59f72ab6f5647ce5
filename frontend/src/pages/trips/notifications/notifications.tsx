import type { AppNotification } from '@humraah/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { markAsRead, useInbox, useUnreadCount } from '@/api/notifications';
import { useAction } from '@/api/use-action';
import { EmptyState, IconButton, Notice, Screen } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { t } from '@/i18n';
import {
  turnOnNotifications,
  useNotificationPermission,
} from '@/features/notifications/permission';
import { linkOf } from '@/features/notifications/wording';
import { openLink } from '@/features/links/open-link';
import type { ScreenProps } from '@/router/routes';
import { NotificationCard } from './components/notification-card';
import { useStyles } from './notifications.style';
import { SIGNS } from './categories';

export function NotificationsPage({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const inbox = useInbox();
  const hasUnread = useUnreadCount() > 0;
  const markAll = useAction(() => api.markNotificationsRead({}));

  function open(notification: AppNotification): void {
    const { id, kind, trip, readAt } = notification;
    if (!readAt) markAsRead(id);
    const [subject] = SIGNS[kind];
    if (trip) openLink(linkOf(notification));
    else if (subject === 'documents') navigation.navigate('Verification');
    else navigation.popTo('Tabs', { screen: subject === 'money' ? 'Wallet' : 'Profile' });
  }

  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      actions={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            loading={markAll.isPending}
            onPress={markAll.mutate}
          />
        )
      }
    >
      <PagedListView
        list={inbox}
        header={<PermissionNotice />}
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

function PermissionNotice(): ReactElement | null {
  const styles = useStyles();
  const permission = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.off.title')}
      message={t('notifications.off.body')}
      action={{ label: t('notifications.off.turnOn'), onPress: () => void turnOnNotifications() }}
      style={styles.item}
    />
  );
}
