import { showBanner } from '@humraah/dev-menu/banner';
import { createChannel } from '@humraah/dev-menu/channel';
import type {
  DeviceNotifications,
  LocalNotification,
  NotificationTap,
} from '@humraah/frontend/src/device/device';

import { getPermission, phoneStore, requestPermission } from './phone-store';

/** A longer delay makes setTimeout fire at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

const taps = createChannel<NotificationTap>();
const timersById = new Map<string, number>();

async function show(notification: LocalNotification): Promise<void> {
  if (getPermission('notifications') !== 'granted') return;
  const { id, title, body, url = null } = notification;
  phoneStore.setState(({ shownNotifications }) => ({
    shownNotifications: [...shownNotifications, notification],
  }));
  showBanner({ title, body, onPress: () => taps.emit({ id, url }) });
}

async function cancelScheduled(id: string): Promise<void> {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
}

async function schedule(notification: LocalNotification, at: Date): Promise<void> {
  clearTimeout(timersById.get(notification.id));
  const timer = window.setTimeout(
    () => {
      timersById.delete(notification.id);
      void show(notification);
    },
    Math.min(at.getTime() - Date.now(), LONGEST_TIMEOUT_MS),
  );
  timersById.set(notification.id, timer);
}

export const notifications: DeviceNotifications = {
  getPermission: async () => getPermission('notifications'),
  requestPermission: async () => requestPermission('notifications'),
  show,
  schedule,
  cancelScheduled,
  listScheduledIds: async () => [...timersById.keys()],
  onTap: taps.subscribe,
  // A banner has no channels and leaves by itself.
  async nameChannels() {},
  async dismiss() {},
  async dismissAll() {},
};
