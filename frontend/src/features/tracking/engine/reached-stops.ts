// A stop is passed on the phone first, so that the trip moves on with no signal.
import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { serverNow } from '@/clock/server-clock';
import { accountStorage } from '@/store/storage';
import type { ReachedStop } from '@/store/stored-shapes';
import { createStoredValue } from '@/store/stored-value';

/** A sent stop stays until the next trip, because the signal may go before the trip is refetched. */
export const reachedStops = createStoredValue(accountStorage, 'tracking.reachedStops', []);

let sending: Promise<void> | undefined;

export function saveReachedStop(tripId: string, stopIdx: number): Promise<void> {
  const kept = reachedStops.get().filter((stop) => stop.tripId === tripId || !stop.isSent);
  const at = serverNow().toISOString();
  return reachedStops.set([...kept, { tripId, stopIdx, at, isSent: false }]);
}

/** Resolves once the server has every stop. If it rejects, the unsent stops stay on the phone. */
export async function sendReachedStops(): Promise<void> {
  const next = reachedStops.get().find(({ isSent }) => !isSent);
  if (!next) return;
  sending ??= send(next).finally(() => (sending = undefined));
  await sending;
  await sendReachedStops();
}

async function send(stop: ReachedStop): Promise<void> {
  const { tripId, stopIdx, at } = stop;
  const others = (): ReachedStop[] => reachedStops.get().filter((other) => other !== stop);
  try {
    await api.reachStop({ tripId, stopIdx, at });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // A refused stop is dropped, or it would hold back the End that is sent after it.
    return reachedStops.set(others());
  }
  await reachedStops.set([...others(), { ...stop, isSent: true }]);
}
