// A notification comes by socket and by push, and the push may come after a relaunch.
import { device } from '@/device/current';
import { onSignOut } from '@/store/session-store';

const SEEN_KEY = 'notifications.seen';
const MAX_REMEMBERED = 100;

let seenIds: Promise<string[]> | undefined;

onSignOut(() => {
  seenIds = Promise.resolve([]);
  return device().storage.removeItem(SEEN_KEY);
});

/** True once for each notification. */
export async function isFirstSight(id: string): Promise<boolean> {
  const ids = await loadSeenIds();
  if (ids.includes(id)) return false;
  ids.push(id);
  void device().storage.setItem(SEEN_KEY, ids.slice(-MAX_REMEMBERED).join());
  return true;
}

function loadSeenIds(): Promise<string[]> {
  const { storage } = device();
  seenIds ??= storage.getItem(SEEN_KEY).then((stored) => stored?.split(',') ?? []);
  return seenIds;
}
