import { linkOf, notificationSchema, type AppNotification } from '@humraah/contract';

import { api } from '@/api/api';
import { isAppInFront } from '@/api/connection';
import { emit, onSocketEvent } from '@/api/socket';
import { showToast } from '@/components';
import { device } from '@/device/current';
import type { LocalNotification, Unsubscribe } from '@/device/device';
import { openNotification } from '@/features/links/open-link';
import { t } from '@/i18n';
import { isSameRoute } from '@/router/destination';
import { navigationRef } from '@/router/navigation-ref';
import { restoreSession } from '@/store/session-store';
import { readPermission } from './permission';
import { dropReminderIfCalledOff } from './reminders';
import { markAsSeen, wasSeen } from './seen';
import { wordNotification } from './wording';

export function watchNotifications(): Unsubscribe {
  return onSocketEvent('notification', (notification) => void showNotification(notification));
}

export function dismissChatAlert(tripRef: string): Promise<void> {
  return device().notifications.dismiss(chatAlertId(tripRef));
}

/** Gives the server this phone's push token once the socket has connected. */
export function registerForPush(): Unsubscribe {
  const { push } = device();
  let isRegistered = false;

  async function register(): Promise<void> {
    if (!push || isRegistered) return;
    try {
      await api.registerPush({ token: await push.register() });
      isRegistered = true;
    } catch {
      // The socket carries the same notifications, and the next connection tries again.
    }
  }

  return onSocketEvent('connect', () => void register());
}

/** A push may start the app with no screen. */
export async function receivePush(message: unknown): Promise<void> {
  const { data } = notificationSchema.safeParse(message);
  const { status } = await restoreSession();
  if (data && status !== 'signed_out') await showNotification(data);
}

export async function showNotification(notification: AppNotification): Promise<void> {
  const { id, kind, trip } = notification;
  if (wasSeen(id)) return;
  markAsSeen(id);
  await dropReminderIfCalledOff(notification);

  const content = { url: linkOf(notification), ...wordNotification(notification) };
  if (kind !== 'new_message') {
    // The open app asks a ride check itself, without a sound that the driver could hear.
    const isOnScreen = kind === 'ride_check' && isAppInFront();
    const wasShown = isOnScreen || (await alert({ ...content, id, channel: 'trips' }));
    if (wasShown && notification.needsAcknowledging) acknowledge(id);
  } else if (trip && !isReadingChat(trip.id)) {
    await alert({ ...content, id: chatAlertId(trip.id), channel: 'messages' });
  }
}

/** If this is lost, the server only sends the same news by SMS. */
function acknowledge(id: string): void {
  emit('notification:acknowledge', { id }).catch(() => undefined);
}

/** A chat has one place in the tray, which its latest message takes. */
function chatAlertId(tripRef: string): string {
  return `chat:${tripRef}`;
}

function isReadingChat(tripRef: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return isAppInFront() && isSameRoute({ name: 'Chat', params: { tripRef } }, route);
}

/**
 * Resolves to whether the user could see the notification. Without permission for the phone's tray,
 * an open app says it in a toast.
 */
async function alert(notification: Required<LocalNotification>): Promise<boolean> {
  if ((await readPermission()) === 'granted') {
    await device().notifications.show(notification);
    return true;
  }
  if (!isAppInFront()) return false;
  const action = { label: t('notifications.open'), onPress: () => openNotification(notification) };
  showToast(`${notification.title}\n${notification.body}`, { action });
  return true;
}
