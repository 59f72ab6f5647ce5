// A notification comes by socket and by push, and the push may come after a relaunch.
import { accountStorage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';

const MAX_REMEMBERED = 100;

export const seenNotificationIds = createStoredValue(accountStorage, 'notifications.seen', []);

export function wasSeen(id: string): boolean {
  return seenNotificationIds.get().includes(id);
}

export function markAsSeen(id: string): void {
  void seenNotificationIds.set([...seenNotificationIds.get(), id].slice(-MAX_REMEMBERED));
}
