import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useDriverState, useFareBeingPaid } from '../../api/driver';
import { useKeepAwake } from '../../components/tracking';

/** Keeps a working driver's screen on, and opens their trip: on accepting, and after a relaunch. */
export function WhileOnDuty(): ReactElement | null {
  const state = useDriverState().data;
  return state?.online || state?.tripId ? <OnDuty drivenTripId={state.tripId} /> : null;
}

function OnDuty({ drivenTripId }: { drivenTripId: string | null }): null {
  useKeepAwake();
  const unpaidTripId = useFareBeingPaid()?.tripRef ?? null;
  useOpenTrip(drivenTripId ?? unpaidTripId);
  return null;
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
