import { create } from 'zustand';

import { onForeground } from '@/api/connection';
import { device } from '@/device/current';
import type { PermissionStatus, Unsubscribe } from '@/device/device';
import { deviceStorage } from '@/store/storage';

/** The status is undefined until it has been read from the phone. */
export const useNotificationPermission = create<PermissionStatus | undefined>(() => undefined);

/** The user may change the permission in Settings while the app is in the background. */
export function watchNotificationPermission(): Unsubscribe {
  void readPermission();
  return onForeground(() => void readPermission());
}

export async function readPermission(): Promise<PermissionStatus> {
  const status = await device().notifications.getPermission();
  useNotificationPermission.setState(status);
  return status;
}

/** The app asks by itself only once. After that the user can turn them on in the inbox. */
export async function askForNotificationsOnce(): Promise<void> {
  if ((await readPermission()) === 'granted') return;
  if (await deviceStorage.get('notifications.asked')) return;
  await deviceStorage.set('notifications.asked', 'yes');
  await ask();
}

export async function turnOnNotifications(): Promise<void> {
  if ((await readPermission()) === 'blocked') await device().links.openSettings();
  else await ask();
}

async function ask(): Promise<void> {
  useNotificationPermission.setState(await device().notifications.requestPermission());
}
