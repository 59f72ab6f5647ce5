import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useDriverState, useFareToCollect } from '../../api/driver';
import { serverNow } from '../../api/server-clock';
import { useKeepAwake } from '../../components/tracking';

/** For this long after a trip, its rider may still be at the car, waiting to pay. */
const COLLECTING_MS = 10 * 60_000;

/** Keeps a working driver's screen on, and opens their trip: on accepting, and after a relaunch. */
export function WhileOnDuty(): ReactElement | null {
  const state = useDriverState().data;
  return state?.online || state?.tripId ? <OnDuty drivenTripId={state.tripId} /> : null;
}

function OnDuty({ drivenTripId }: { drivenTripId: string | null }): null {
  useKeepAwake();
  const unpaidTripId = useTripBeingPaid();
  useOpenTrip(drivenTripId ?? unpaidTripId);
  return null;
}

function useTripBeingPaid(): string | null {
  const fare = useFareToCollect();
  const isRecent = fare && serverNow().getTime() - Date.parse(fare.createdAt) < COLLECTING_MS;
  return isRecent ? fare.tripRef : null;
}

/** Once for each trip, so that the driver is free to leave its screen. */
function useOpenTrip(tripId: string | null): void {
  const navigation = useNavigation();
  const [openedIds] = useState(() => new Set<string>());

  useEffect(() => {
    if (!tripId || openedIds.has(tripId)) return;
    openedIds.add(tripId);
    navigation.navigate('DriverTrip', { tripId }, { pop: true });
  }, [navigation, openedIds, tripId]);
}
