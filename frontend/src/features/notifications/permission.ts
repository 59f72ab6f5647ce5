import { create } from 'zustand';

import { onForeground } from '@/api/connection';
import { device } from '@/device/current';
import type { PermissionStatus } from '@/device/device';
import { whileSignedIn } from '@/store/session-store';

const ASKED_KEY = 'notifications.asked';

/** Undefined until the phone has been asked. */
export const useNotificationPermission = create<PermissionStatus | undefined>(() => undefined);

// The user may change it in Settings while the app is away.
whileSignedIn(() => {
  void readPermission();
  return onForeground(readPermission);
});

export async function readPermission(): Promise<PermissionStatus> {
  const status = await device().notifications.getPermission();
  useNotificationPermission.setState(status);
  return status;
}

/** The app asks unbidden only once. After that it is the user's own choice, in the inbox. */
export async function askForNotificationsOnce(): Promise<void> {
  const { storage } = device();
  if ((await readPermission()) === 'granted' || (await storage.getItem(ASKED_KEY))) return;
  await storage.setItem(ASKED_KEY, 'yes');
  await ask();
}

export async function turnOnNotifications(): Promise<void> {
  if ((await readPermission()) === 'blocked') await device().links.openSettings();
  else await ask();
}

async function ask(): Promise<void> {
  useNotificationPermission.setState(await device().notifications.requestPermission());
}
