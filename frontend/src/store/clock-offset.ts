// A launch with no signal still has to date its pings, so the last known offset is kept.
import { clockOffsetMs } from '@/clock/server-clock';
import type { Unsubscribe } from '@/device/device';
import { deviceStorage } from './storage';

export async function restoreClockOffset(): Promise<void> {
  const stored = await deviceStorage.get('clock.offsetMs');
  if (stored !== null) clockOffsetMs.setState(stored);
}

export function keepClockOffsetStored(): Unsubscribe {
  return clockOffsetMs.subscribe((offsetMs) => void deviceStorage.set('clock.offsetMs', offsetMs));
}
