import { useEffect, useState, type ReactElement } from 'react';

import { useTaxiTrip } from '@/api/taxi';
import { useLiveTrips } from '@/api/trips';
import { isOwnJourney } from '@/features/trips/own-journey';
import { navigationRef } from '@/router/navigation-ref';
import { isOnHome } from '@/router/open-screens';

/**
 * Opens a rider's live taxi trip if they are on Home, as they are after a relaunch. It also opens
 * the receipt when that trip ends.
 */
export function RiderTripWatcher(): ReactElement | null {
  const liveId = useLiveTrips().find((trip) => trip.role === 'rider' && isOwnJourney(trip))?.id;
  // The id is remembered because a trip leaves the live list just when its receipt is due.
  const [lastLiveId, setLastLiveId] = useState(liveId);
  if (liveId && liveId !== lastLiveId) setLastLiveId(liveId);
  return lastLiveId ? <WatchedTrip key={lastLiveId} tripId={lastLiveId} /> : null;
}

function WatchedTrip({ tripId }: { tripId: string }): null {
  const isComplete = useTaxiTrip(tripId).data?.status === 'completed';

  useEffect(() => {
    if (isOnHome()) navigationRef.navigate('TaxiTrip', { tripId });
  }, [tripId]);

  useEffect(() => {
    if (isComplete && !isTripScreenOpen(tripId)) navigationRef.navigate('Receipt', { tripId });
  }, [isComplete, tripId]);

  return null;
}

/** If the trip's own screen is open, that screen opens the receipt instead. */
function isTripScreenOpen(tripId: string): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.some(({ params }) => params && 'tripId' in params && params.tripId === tripId);
}
