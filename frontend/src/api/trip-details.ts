// These functions read and write, for a whole trip at once, the queries that its screen shows.
import { MAX_DETAILED_TRIPS, type TripDetails, type TripSummary } from '@humraah/contract';
import type { QueryKey } from '@tanstack/react-query';

import { api } from './api';
import { queryClient } from './query-client';
import { carpoolKeys, taxiKeys, tripKeys } from './query-keys';

/** This query holds the trip itself, with its status. */
export function mainKeyOf({ kind, id }: Pick<TripSummary, 'kind' | 'id'>): QueryKey {
  if (kind === 'ride') return [...carpoolKeys.ride, { id }];
  return [...(kind === 'taxi' ? taxiKeys.trip : carpoolKeys.booking), id];
}

export function listDetailKeys(trip: TripSummary): QueryKey[] {
  const { kind, id, rideId, isLive, giveUpReason } = trip;
  if (giveUpReason) return [[...tripKeys.reports, id]];

  const keys = [mainKeyOf(trip)];
  if (kind === 'booking') keys.push([...carpoolKeys.ride, { id: rideId }]);
  if (kind === 'ride') keys.push([...carpoolKeys.rideBookings, id]);
  if (!isLive) keys.push([...tripKeys.reports, id]);
  if (!isLive && kind !== 'ride') keys.push([...tripKeys.rating, id]);
  return keys;
}

/** Fetches and caches the details of those trips that the phone could not show in full. */
export async function fetchMissingDetails(
  trips: TripSummary[],
  signal: AbortSignal,
): Promise<void> {
  const ids = trips
    .filter((trip) => listDetailKeys(trip).some((key) => !queryClient.getQueryData(key)))
    .map(({ id }) => id);

  while (ids.length > 0) {
    const askedAtMs = Date.now();
    const { items } = await api.listTripDetails(
      { ids: ids.splice(0, MAX_DETAILED_TRIPS) },
      { signal },
    );
    for (const [key, data] of items.flatMap(toCacheEntries)) {
      // A screen may have fetched something newer in the meantime.
      const updatedAtMs = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
      if (updatedAtMs < askedAtMs) queryClient.setQueryData(key, data);
    }
  }
}

function toCacheEntries(details: TripDetails): [QueryKey, object][] {
  const { id, taxiTrip, booking, ride, rideBookings, ratings, reports } = details;
  const asPage = (items: object[]): object => ({ items, nextCursor: null });

  const entries: [QueryKey, object][] = [[[...tripKeys.reports, id], asPage(reports)]];
  if (taxiTrip) entries.push([mainKeyOf({ kind: 'taxi', id }), taxiTrip]);
  if (booking) entries.push([mainKeyOf({ kind: 'booking', id }), booking]);
  if (ride) entries.push([mainKeyOf({ kind: 'ride', id: ride.id }), ride]);
  if (rideBookings) entries.push([[...carpoolKeys.rideBookings, id], asPage(rideBookings)]);
  for (const { tripRef, ...rating } of ratings)
    entries.push([[...tripKeys.rating, tripRef], rating]);
  return entries;
}
