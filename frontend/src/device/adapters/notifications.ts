import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  DeviceNotifications,
  LocalNotification,
  NotificationChannel,
  NotificationTap,
  Unsubscribe,
} from '../device';
import { toPermissionStatus } from './permission-status';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function nameChannels(names: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { MAX, HIGH } = Notifications.AndroidImportance;
  await Promise.all(
    Object.entries(names).map(([channel, name]) =>
      // Android fixes a channel's importance when it is first created.
      Notifications.setNotificationChannelAsync(channel, {
        name,
        importance: channel === 'offers' ? MAX : HIGH,
        enableVibrate: true,
      }),
    ),
  );
}

async function post(
  { id, title, body, url }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const permission = await Notifications.getPermissionsAsync();
  if (!permission.granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: url ? { url } : {} },
    trigger,
  });
}

async function schedule(notification: LocalNotification, at: Date): Promise<void> {
  // iOS throws for a time that has passed.
  if (at.getTime() <= Date.now()) return;
  await post(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: at,
    channelId: notification.channel,
  });
}

function onTap(listener: (tap: NotificationTap) => void): Unsubscribe {
  function deliver({ notification }: Notifications.NotificationResponse): void {
    // The library remembers the last tap, and the next listener would get it again.
    Notifications.clearLastNotificationResponse();
    const url = notification.request.content.data?.url;
    listener({ id: notification.request.identifier, url: typeof url === 'string' ? url : null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  const tapThatStartedTheApp = Notifications.getLastNotificationResponse();
  if (tapThatStartedTheApp) deliver(tapThatStartedTheApp);
  return () => subscription.remove();
}

export const notifications: DeviceNotifications = {
  nameChannels,
  getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),
  show: (notification) => post(notification, { channelId: notification.channel }),
  dismiss: Notifications.dismissNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,
  schedule,
  async listScheduledIds() {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    return scheduled.map(({ identifier }) => identifier);
  },
  cancelScheduled: Notifications.cancelScheduledNotificationAsync,
  onTap,
};
