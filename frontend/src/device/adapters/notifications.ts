import { isRunningInExpoGo } from 'expo';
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

/** Android fixes a channel's sound and importance when it is created. To change them, change its id. */
const OFFERS_CHANNEL_ID = 'offers-ringing';
const RETIRED_OFFERS_CHANNEL_ID = 'offers';
/** The app config copies this file into the native build. */
const OFFER_SOUND = 'offer_ring.wav';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function nameChannels({
  offers,
  ...others
}: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { MAX, HIGH } = Notifications.AndroidImportance;
  await Promise.all([
    Notifications.deleteNotificationChannelAsync(RETIRED_OFFERS_CHANNEL_ID),
    Notifications.setNotificationChannelAsync(OFFERS_CHANNEL_ID, {
      name: offers,
      importance: MAX,
      // Expo Go lacks our sound, and a channel whose `sound` is present but empty is silent.
      ...(!isRunningInExpoGo() && { sound: OFFER_SOUND }),
      audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
      enableVibrate: true,
    }),
    ...Object.entries(others).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, {
        name,
        importance: HIGH,
        enableVibrate: true,
      }),
    ),
  ]);
}

function channelIdOf({ channel }: LocalNotification): string {
  return channel === 'offers' ? OFFERS_CHANNEL_ID : channel;
}

async function post(
  { id, channel, title, body, url }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const permission = await Notifications.getPermissionsAsync();
  if (!permission.granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: channel === 'offers' ? OFFER_SOUND : true,
      // An iOS Focus, such as Driving, hides any notification that is not time-sensitive.
      interruptionLevel:
        channel === 'offers' || channel === 'reminders' ? 'timeSensitive' : 'active',
      data: url ? { url } : {},
    },
    trigger,
  });
}

async function schedule(notification: LocalNotification, at: Date): Promise<void> {
  // iOS throws for a time that has passed.
  if (at.getTime() <= Date.now()) return;
  await post(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: at,
    channelId: channelIdOf(notification),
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
  show: (notification) => post(notification, { channelId: channelIdOf(notification) }),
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
