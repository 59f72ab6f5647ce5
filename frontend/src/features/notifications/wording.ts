import { wordNotificationIn, type AppNotification, type NotificationText } from '@humraah/contract';

import { serverNow } from '@/clock/server-clock';
import { getLanguage } from '@/i18n';

export function wordNotification(
  notification: Pick<AppNotification, 'kind' | 'values'>,
): NotificationText {
  return wordNotificationIn(getLanguage(), notification, serverNow());
}
