import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useDriverState, useFareBeingPaid } from '@/api/driver';
import { useKeepAwake } from '@/features/tracking';
import { navigationRef } from '@/router/navigation-ref';

interface OnDutyProps {
  drivenTripId: string | null;
  openedIds: ReadonlySet<string>;
}

/** Keeps a working driver's screen on, and opens their trip when they accept it or relaunch. */
export function DriverDutyWatcher(): ReactElement | null {
  const state = useDriverState().data;
  const openedIds = useOpenedTripIds();
  if (!state?.online && !state?.tripId) return null;
  return <OnDuty drivenTripId={state.tripId} openedIds={openedIds} />;
}

function OnDuty({ drivenTripId, openedIds }: OnDutyProps): null {
  useKeepAwake();
  const navigation = useNavigation();
  const unpaidTripId = useFareBeingPaid()?.tripRef ?? null;
  const tripId = drivenTripId ?? unpaidTripId;

  // Each trip is opened only once, so that the driver is free to leave its screen.
  useEffect(() => {
    if (!tripId || openedIds.has(tripId)) return;
    navigation.navigate('DriverTrip', { tripId }, { pop: true });
  }, [navigation, openedIds, tripId]);
  return null;
}

/**
 * Records every trip whose screen has been opened. It listens to the navigator, because a link can
 * open a trip before the driver's state has loaded.
 */
function useOpenedTripIds(): ReadonlySet<string> {
  const [ids] = useState(() => new Set<string>());
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const route = navigationRef.getCurrentRoute();
        if (route?.name === 'DriverTrip') ids.add(route.params.tripId);
      }),
    [ids],
  );
  return ids;
}
