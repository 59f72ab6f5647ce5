import {
  wordNotificationIn,
  type AppNotification,
  type NotificationText,
  type TripLink,
} from '@humraah/contract';

import { serverNow } from '@/clock/server-clock';
import { getLanguage } from '@/i18n';

export function wordNotification(
  notification: Pick<AppNotification, 'kind' | 'values'>,
): NotificationText {
  return wordNotificationIn(getLanguage(), notification, serverNow());
}

/** Where a tap on a notification leads. */
export function linkOf({ kind, trip }: AppNotification): string {
  if (!trip) return 'humraah://notifications';
  return kind === 'new_message' ? `humraah://chat/${trip.id}` : linkToTrip(trip);
}

export function linkToTrip({ kind, id }: TripLink): string {
  return `humraah://trip/${kind}/${id}`;
}
