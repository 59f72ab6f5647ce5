import { useEffect, useState, type ReactElement } from 'react';

import { useTaxiTrip } from '@/api/taxi';
import { useLiveTrips } from '@/api/trips';
import { navigationRef } from '@/router/navigation-ref';

/** Takes a rider from Home to their live taxi trip, as after a relaunch, and to its receipt when it ends. */
export function RiderTripWatcher(): ReactElement | null {
  const liveId = useLiveTrips().find(({ role }) => role === 'rider')?.id;
  // A trip leaves the live list as it ends, which is just when it is needed.
  const [lastLiveId, setLastLiveId] = useState(liveId);
  if (liveId && liveId !== lastLiveId) setLastLiveId(liveId);
  return lastLiveId ? <Watch key={lastLiveId} tripId={lastLiveId} /> : null;
}

function Watch({ tripId }: { tripId: string }): null {
  const isComplete = useTaxiTrip(tripId).data?.status === 'completed';

  useEffect(() => {
    if (navigationRef.getCurrentRoute()?.name === 'Taxi')
      navigationRef.navigate('TaxiTrip', { tripId });
  }, [tripId]);

  useEffect(() => {
    if (isComplete && !hasScreenOpenFor(tripId)) navigationRef.navigate('Receipt', { tripId });
  }, [isComplete, tripId]);

  return null;
}

/** The trip's own screen goes on to the receipt by itself. */
function hasScreenOpenFor(tripId: string): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.some(({ params }) => params && 'tripId' in params && params.tripId === tripId);
}
