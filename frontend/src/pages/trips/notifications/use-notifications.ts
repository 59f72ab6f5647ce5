import { linkOf, type AppNotification } from '@humraah/contract';

import { api } from '@/api/api';
import { useInbox, useUnreadCount } from '@/api/notifications';
import type { PagedList } from '@/api/paged-query';
import { useAction } from '@/api/use-action';
import { openNotification } from '@/features/links/open-link';
import {
  turnOnNotifications,
  useNotificationPermission,
} from '@/features/notifications/permission';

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
  const permission = useNotificationPermission();
  const inbox = useInbox();
  const hasUnread = useUnreadCount() > 0;
  const markAll = useAction(() => api.markNotificationsRead({}));

  return {
    inbox,
    hasUnread,
    isMarkingAll: markAll.isPending,
    areTurnedOff: Boolean(permission) && permission !== 'granted',
    open: (notification) => openNotification({ id: notification.id, url: linkOf(notification) }),
    markAllRead: () => markAll.mutate(),
    turnOn: () => void turnOnNotifications(),
  };
}
