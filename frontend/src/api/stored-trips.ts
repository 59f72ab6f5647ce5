// The phone keeps every upcoming trip and the latest past ones in full, to be read with no signal.
// The lists decide: when a trip's card changes, its stored details are dropped and fetched again.
import { MAX_DETAILED_TRIPS, type TripSummary } from '@humraah/contract';
import { hashKey } from '@tanstack/react-query';

import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { queryClient } from './query-client';
import { carpoolKeys, taxiKeys, tripKeys } from './query-keys';
import { onSocketEvent } from './socket';
import { fetchMissingDetails, listDetailKeys, mainKeyOf } from './trip-details';
import { isNarrowed, onTripsFetched, prefetchPastTrips, type FetchedTrips } from './trips';

type StoredTrip = Pick<TripSummary, 'id' | 'status' | 'endedAt'>;

export function keepTripsStored(): Unsubscribe {
  const session = new AbortController();
  let lastTurn = Promise.resolve();

  // Lists take turns, or a slow reply could put back what a later list has dropped. Whatever fails
  // to load is still missing when the next list comes, and is asked for again then.
  const stopFollowing = onTripsFetched((list) => {
    lastTurn = lastTurn.then(() => follow(list, session.signal)).catch(() => undefined);
  });
  return combineStops([stopFollowing, keepPastListFresh(), () => session.abort()]);
}

/** Fetches the past list when a trip leaves the upcoming one, and after any time with no socket. */
function keepPastListFresh(): Unsubscribe {
  let upcoming: TripSummary[] = [];
  return combineStops([
    onSocketEvent('connect', () => void prefetchPastTrips()),
    onTripsFetched(({ when, trips }) => {
      if (when !== 'upcoming') return;
      if (upcoming.some((trip) => !isListed(trip, trips))) void prefetchPastTrips();
      upcoming = trips;
    }),
  ]);
}

async function follow(list: FetchedTrips, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  const { when, trips, isWhole } = list;
  if (when === 'upcoming' && isWhole) dropThoseThatEnded(trips);
  await Promise.all(trips.map(dropIfCardChanged));
  if (isNarrowed(list)) return;
  await fetchMissingDetails(when === 'past' ? trips.slice(0, MAX_DETAILED_TRIPS) : trips, signal);
}

/** A trip that the upcoming list lacks has ended, even if the past list has not come to say so. */
function dropThoseThatEnded(upcoming: TripSummary[]): void {
  for (const queryKey of [taxiKeys.trip, carpoolKeys.booking]) {
    for (const [key, stored] of queryClient.getQueriesData<StoredTrip>({ queryKey })) {
      if (stored && !stored.endedAt && !isListed(stored, upcoming)) {
        queryClient.removeQueries({ queryKey: key, type: 'inactive' });
      }
    }
  }
}

async function dropIfCardChanged(trip: TripSummary): Promise<void> {
  const cardKey = [...tripKeys.card, trip.id];
  const card = describeCard(trip);
  if (queryClient.getQueryData(cardKey) === card) return;

  queryClient.setQueryData(cardKey, card);
  for (const queryKey of listDetailKeys(trip)) {
    queryClient.removeQueries({ queryKey, exact: true, type: 'inactive' });
  }
  await correctOpenScreen(trip);
}

/** An open screen gets one chance to catch up, and is emptied only if that fails. */
async function correctOpenScreen(trip: TripSummary): Promise<void> {
  const filter = { queryKey: mainKeyOf(trip), exact: true };
  const before = queryClient.getQueryState<StoredTrip>(filter.queryKey);
  if (!before?.data || before.data.status === trip.status) return;

  await queryClient.refetchQueries(filter, { cancelRefetch: false });
  const after = queryClient.getQueryState(filter.queryKey);
  const hasFailed =
    after?.dataUpdatedAt === before.dataUpdatedAt && after.fetchStatus !== 'fetching';
  if (hasFailed) void queryClient.resetQueries(filter);
}

/** A live trip's steps count as no change, since a lost signal must not take its PIN or route away. */
function describeCard(trip: TripSummary): string {
  if (trip.isLive) return 'live';
  const { status, startsAt, stops, amountPaise, refundedPaise, seats, openRequests } = trip;
  const { nextAction, otherUser, vehicle, vehicleClass } = trip;
  return hashKey([
    [status, nextAction, startsAt, stops.map(({ label }) => label)],
    [amountPaise, refundedPaise, seats, openRequests],
    [otherUser?.name, vehicle?.plate, vehicleClass],
  ]);
}

function isListed({ id }: { id: string }, trips: TripSummary[]): boolean {
  return trips.some((trip) => trip.id === id);
}
