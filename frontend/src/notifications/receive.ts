import { notificationSchema, type AppNotification, type Message } from '@humraah/contract';
import { AppState } from 'react-native';

import { api } from '../api/api';
import { findCachedChat } from '../api/chat';
import { onSocketEvent } from '../api/socket';
import { showToast } from '../components';
import { device } from '../device/current';
import type { LocalNotification, PushGateway, Unsubscribe } from '../device/device';
import { t } from '../i18n';
import { isSameRoute } from '../router/destination';
import { openLink } from '../router/links';
import { navigationRef } from '../router/navigation-ref';
import { onSignOut, useSession, whileSignedIn } from '../store/session-store';
import { readPermission } from './permission';
import { isFirstSight } from './seen';
import { linkToTrip, wordNotification } from './wording';

/** The chats that may have a message in the phone's tray. */
const alertedChats = new Set<string>();

onSignOut(() => Promise.all([...alertedChats].map(dismissChatAlert)));

/** Shows notifications and chat messages for as long as someone is signed in. */
export function launchNotifications(): void {
  const { push } = device();
  whileSignedIn(() => onSocketEvent('notification', showNotification));
  whileSignedIn(() => onSocketEvent('chat:message', showMessage));
  if (push) whileSignedIn(() => listenForPush(push));
}

export function dismissChatAlert(tripRef: string): Promise<void> {
  alertedChats.delete(tripRef);
  return device().notifications.dismiss(`chat:${tripRef}`);
}

function listenForPush(push: PushGateway): Unsubscribe {
  let isRegistered = false;
  const stopRegistering = onSocketEvent('connect', async () => {
    if (isRegistered) return;
    try {
      await api.registerPush({ token: await push.register() });
      isRegistered = true;
    } catch {
      // The socket carries the same notifications, and the next connection tries again.
    }
  });
  const stopListening = push.onMessage((message) => {
    const { data } = notificationSchema.safeParse(message);
    if (data) void showNotification(data);
  });
  return () => {
    stopRegistering();
    stopListening();
  };
}

async function showNotification(notification: AppNotification): Promise<void> {
  const { id, trip } = notification;
  if (!(await isFirstSight(id))) return;
  const url = trip ? linkToTrip(trip) : 'humraah://notifications';
  await alert({ id, channel: 'trips', url, ...wordNotification(notification) });
}

async function showMessage({ tripRef, senderId, text }: Message): Promise<void> {
  const isMine = senderId === useSession.getState().userId;
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const isReading = isAppInFront() && isSameRoute({ name: 'Chat', params: { tripRef } }, route);
  if (isMine || isReading) return;

  alertedChats.add(tripRef);
  const other = findCachedChat(tripRef)?.otherUser;
  await alert({
    id: `chat:${tripRef}`,
    channel: 'messages',
    title: other?.id === senderId ? other.name : t('trips.chat.newMessage'),
    body: text,
    url: `humraah://chat/${tripRef}`,
  });
}

/** Without permission for the phone's tray, an open app says it in a toast. */
async function alert(notification: Required<LocalNotification>): Promise<void> {
  const { title, body, url } = notification;
  if ((await readPermission()) === 'granted') {
    await device().notifications.show(notification);
  } else if (isAppInFront()) {
    const action = { label: t('notifications.open'), onPress: () => openLink(url) };
    showToast(`${title}\n${body}`, { action });
  }
}

function isAppInFront(): boolean {
  return AppState.currentState === 'active';
}
