import { useEffect, useState, type ReactElement } from 'react';

import { readTaxiTrip, useTaxiTrip } from '@/api/taxi';
import { useLiveTrips } from '@/api/trips';
import { isOwnJourney } from '@/features/trips/own-journey';
import { navigationRef, onRouteChange } from '@/router/navigation-ref';
import { isOnHome } from '@/router/open-screens';

interface WatchedTripProps {
  tripId: string;
  seenIds: ReadonlySet<string>;
}

/**
 * Opens a rider's live taxi trip if they are on Home, as they are after a relaunch. It also opens
 * the receipt when that trip ends.
 */
export function RiderTripWatcher(): ReactElement | null {
  const liveId = useLiveTrips().find((trip) => trip.role === 'rider' && isOwnJourney(trip))?.id;
  const seenIds = useIdsSeenLive();
  // The id is remembered because a trip leaves the live list just when its receipt is due.
  const [lastLiveId, setLastLiveId] = useState(liveId);
  if (liveId && liveId !== lastLiveId) setLastLiveId(liveId);
  return lastLiveId ? <WatchedTrip key={lastLiveId} tripId={lastLiveId} seenIds={seenIds} /> : null;
}

function WatchedTrip({ tripId, seenIds }: WatchedTripProps): null {
  const isComplete = useTaxiTrip(tripId).data?.status === 'completed';

  useEffect(() => {
    if (isOnHome() && !seenIds.has(tripId)) navigationRef.navigate('TaxiTrip', { tripId });
  }, [seenIds, tripId]);

  useEffect(() => {
    if (isComplete && !isTripScreenOpen(tripId)) navigationRef.navigate('Receipt', { tripId });
  }, [isComplete, tripId]);

  return null;
}

/**
 * Records each trip that the rider has opened since it went live. Booking opens a trip before the
 * live list has it, and a rider who has gone Back by then must not be taken there again.
 */
function useIdsSeenLive(): ReadonlySet<string> {
  const [ids] = useState(() => new Set<string>());
  useEffect(
    () =>
      onRouteChange(() => {
        const route = navigationRef.getCurrentRoute();
        const trip = route?.name === 'TaxiTrip' ? readTaxiTrip(route.params.tripId) : undefined;
        if (trip && trip.status !== 'scheduled') ids.add(trip.id);
      }),
    [ids],
  );
  return ids;
}

/** If the trip's own screen is open, that screen opens the receipt instead. */
function isTripScreenOpen(tripId: string): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.some(({ params }) => params && 'tripId' in params && params.tripId === tripId);
}
