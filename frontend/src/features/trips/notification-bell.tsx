import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useUnreadCount } from '@/api/notifications';
import { IconButton } from '@/components';
import { t } from '@/i18n';
import type { TripButtonProps } from './trip-button';

export function NotificationBell({ variant }: Pick<TripButtonProps, 'variant'>): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      variant={variant}
      label={t('notifications.title')}
      badge={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
