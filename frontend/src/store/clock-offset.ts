import { clockOffsetMs } from '@/clock/server-clock';
import { device } from '@/device/current';

const OFFSET_KEY = 'clock.offsetMs';

let restored: Promise<void> | undefined;

/** Restores the last known offset of the server's clock, and stores each later one. */
export function restoreServerClock(): Promise<void> {
  const { storage } = device();
  restored ??= storage.getItem(OFFSET_KEY).then((stored) => {
    clockOffsetMs.setState(Number(stored ?? 0));
    clockOffsetMs.subscribe((offsetMs) => void storage.setItem(OFFSET_KEY, String(offsetMs)));
  });
  return restored;
}
