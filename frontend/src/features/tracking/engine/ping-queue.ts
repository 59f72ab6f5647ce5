import type { Ping } from '@humraah/contract';

import { device } from '@/device/current';

const QUEUE_KEY = 'tracking.pings';
/** Over five hours, and well within the 2 MB that Android can read back. */
const MAX_QUEUED = 4000;

let queue: Ping[] | undefined;

/** The pings that the server has yet to acknowledge, oldest first. */
export async function readQueue(): Promise<readonly Ping[]> {
  if (queue) return queue;
  const stored: Ping[] = JSON.parse((await device().storage.getItem(QUEUE_KEY)) ?? '[]');
  return (queue ??= stored);
}

export function addToQueue(pings: Ping[]): Promise<void> {
  return changeQueue((queued) => {
    // Between trips only the latest position is of any use.
    const kept = [...queued, ...pings].filter((ping, idx, all) => ping.tripId || !all[idx + 1]);
    // Every other ping still traces the whole journey, where dropping the oldest would not.
    return kept.length > MAX_QUEUED ? kept.filter((_, idx) => idx % 2 === 0) : kept;
  });
}

export function removeFromQueue(pings: readonly Ping[]): Promise<void> {
  const done = new Set(pings);
  return changeQueue((queued) => queued.filter((ping) => !done.has(ping)));
}

export function eraseQueue(): Promise<void> {
  return changeQueue(() => []);
}

async function changeQueue(change: (queued: Ping[]) => Ping[]): Promise<void> {
  await readQueue();
  queue = change(queue ?? []);
  const { storage, crashReports } = device();
  const saved =
    queue.length > 0
      ? storage.setItem(QUEUE_KEY, JSON.stringify(queue))
      : storage.removeItem(QUEUE_KEY);
  // On a phone with no room left, pings must still go out from memory.
  await saved.catch((error: unknown) => crashReports.capture(error));
}
