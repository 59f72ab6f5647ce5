import type { Ping } from '@humraah/contract';

import { accountStorage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';

/** This is over five hours of pings, and well within the 2 MB that Android can read back. */
const MAX_QUEUED = 4000;

/** Holds the pings that the server has yet to acknowledge, oldest first. */
export const pingQueue = createStoredValue(accountStorage, 'tracking.pings', []);

export function addToQueue(pings: Ping[]): Promise<void> {
  const all = [...pingQueue.get(), ...pings];
  // Between trips only the latest position is of any use.
  const kept = all.filter((ping) => ping.tripId || ping === all.at(-1));
  // A full queue drops every second ping, so that what is left still traces the whole journey.
  return pingQueue.set(kept.length > MAX_QUEUED ? kept.filter((_, idx) => idx % 2 === 0) : kept);
}

export function removeFromQueue(pings: Ping[]): Promise<void> {
  const sent = new Set(pings);
  return pingQueue.set(pingQueue.get().filter((ping) => !sent.has(ping)));
}
