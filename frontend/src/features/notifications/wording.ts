import {
  notificationKindSchema,
  wordNotificationIn,
  type AppNotification,
  type NotificationText,
} from '@humraah/contract';

import { serverNow } from '@/clock/server-clock';
import { getLanguage, t } from '@/i18n';

export function wordNotification(
  notification: Pick<AppNotification, 'kind' | 'values'>,
): NotificationText {
  // The server may be newer than the app, and send a kind that the app has no words for.
  if (!notificationKindSchema.options.includes(notification.kind)) {
    return { title: t('notifications.unknown.title'), body: t('notifications.unknown.body') };
  }
  return wordNotificationIn(getLanguage(), notification, serverNow());
}
