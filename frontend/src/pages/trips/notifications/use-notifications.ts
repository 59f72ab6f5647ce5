import type { AppNotification } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';

import { api } from '@/api/api';
import { markAsRead, useInbox, useUnreadCount } from '@/api/notifications';
import { useAction } from '@/api/use-action';
import type { PagedList } from '@/api/paged-query';
import {
  turnOnNotifications,
  useNotificationPermission,
} from '@/features/notifications/permission';
import { linkOf } from '@/features/notifications/wording';
import { openLink } from '@/features/links/open-link';
import type { ScreenProps } from '@/router/routes';
import { CATEGORIES } from './categories';

interface Notifications {
  inbox: PagedList<AppNotification>;
  hasUnread: boolean;
  isMarkingAll: boolean;
  areTurnedOff: boolean;
  open: (notification: AppNotification) => void;
  markAllRead: () => void;
  turnOn: () => void;
}

export function useNotifications(): Notifications {
  const navigation = useNavigation<ScreenProps<'Notifications'>['navigation']>();
  const permission = useNotificationPermission();
  const inbox = useInbox();
  const hasUnread = useUnreadCount() > 0;
  const markAll = useAction(() => api.markNotificationsRead({}));

  function open(notification: AppNotification): void {
    const { id, kind, trip, readAt } = notification;
    if (!readAt) markAsRead(id);
    const [subject] = CATEGORIES[kind];
    if (trip) openLink(linkOf(notification));
    else if (subject === 'documents') navigation.navigate('Verification');
    else navigation.popTo('Tabs', { screen: subject === 'money' ? 'Wallet' : 'Profile' });
  }

  return {
    inbox,
    hasUnread,
    isMarkingAll: markAll.isPending,
    areTurnedOff: Boolean(permission) && permission !== 'granted',
    open,
    markAllRead: () => markAll.mutate(),
    turnOn: () => void turnOnNotifications(),
  };
}
