import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { notPersisted } from '@/api/query-client';
import { Notice } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';

export function NotificationsReminder(): ReactElement | null {
  // The permission is a query so that it is read again when the driver returns from Settings.
  const { data: permission = 'granted' } = useQuery({
    ...notPersisted,
    queryKey: ['notification-permission'],
    queryFn: () => device().notifications.getPermission(),
    networkMode: 'always',
  });
  if (permission === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t('driver.console.notificationsOff')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void device().links.openSettings(),
      }}
    />
  );
}
