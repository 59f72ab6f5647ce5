// A server that dies just after a change never sends its event, so live trips are also polled.
import type { Eta, TripSummary } from '@humraah/contract';
import { focusManager } from '@tanstack/react-query';

import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { api } from './api';
import { isOnline } from './connection';
import { LIVE_TRIP_POLL_MS, refreshQueries } from './query-client';
import { onSocketEvent } from './socket';
import { readLiveTrips } from './trips';

/** Polls while there is a live trip, unless ETAs keep showing that it is as the phone has it. */
export function watchForMissedChanges(): Unsubscribe {
  let etas: Eta[] = [];

  const timer = setInterval(() => {
    const isInDoubt = readLiveTrips().some((trip) => !etas.some((eta) => confirms(eta, trip)));
    etas = [];
    // A poll that fails is simply made again at the next turn.
    if (isInDoubt && isOnline() && focusManager.isFocused()) poll().catch(() => undefined);
  }, LIVE_TRIP_POLL_MS);

  const keepLatest = (eta: Eta): void => {
    etas = [...etas.filter(({ tripId }) => tripId !== eta.tripId), eta];
  };
  return combineStops([onSocketEvent('eta', keepLatest), () => clearInterval(timer)]);
}

/** ETAs begin when a trip gets its driver, lead to the pickup until it starts, and stop at its end. */
function confirms({ tripId, target }: Eta, { kind, id, rideId, status }: TripSummary): boolean {
  if (kind === 'booking') return tripId === rideId;
  if (tripId !== id || status === 'requested') return false;
  return status === 'in_progress' ? target !== 'pickup' : target === 'pickup';
}

async function poll(): Promise<void> {
  const { items } = await api.getLiveTrips();
  if (listStatuses(items) !== listStatuses(readLiveTrips())) await refreshQueries();
}

function listStatuses(trips: TripSummary[]): string {
  return trips
    .map(({ id, status, otherUser, stops }) =>
      JSON.stringify([id, status, otherUser?.id, stops.map(({ label }) => label)]),
    )
    .sort()
    .join();
}
