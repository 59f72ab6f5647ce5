import { distanceM, type LatLon, type NearbyCar, type SavedPlaceFare } from '@humraah/contract';
import { useState } from 'react';

import { useIsOnline } from '@/api/connection';
import { useNearbyCars, useSavedPlaceFares } from '@/api/home';
import { useSavedPlaces } from '@/api/places';
import { useLiveTrips } from '@/api/trips';
import type { CurrentLocation } from '@/features/places/use-current-location';
import { isOwnJourney } from '@/features/trips/own-journey';
import { useIsInFront } from '@/hooks/use-is-in-front';
import type { BookingDraft } from '@/store/booking-store';
import { useComingUp, type ComingUp } from './use-coming-up';

/** A smaller move changes neither the cars nor the fares enough to ask for them again. */
const ASK_AGAIN_AFTER_M = 200;

export interface HomeDetails extends ComingUp {
  nearbyCars: NearbyCar[];
  fares: SavedPlaceFare[];
}

/** Loads what Home shows from the server. Someone who is on a trip needs no cars or fares. */
export function useHomeDetails(here: CurrentLocation, draft: BookingDraft): HomeDetails {
  const isInFront = useIsInFront();
  const isOnline = useIsOnline();
  const isOnTrip = useLiveTrips().some(isOwnJourney);
  const isWanted = isInFront && isOnline && !isOnTrip;
  const position = useSteadyPosition(here.place);
  const fareInput = {
    pickup: position,
    homeAndWork: useSavedPlaces().data?.filter(({ kind }) => kind !== 'other') ?? [],
    vehicleClass: draft.vehicleClass,
    scheduledAt: draft.scheduledAt ?? undefined,
  };

  return {
    nearbyCars: useNearbyCars(position, isWanted),
    fares: useSavedPlaceFares(fareInput, isWanted),
    ...useComingUp(),
  };
}

function useSteadyPosition(latest: LatLon | undefined): LatLon | undefined {
  const [steady, setSteady] = useState<LatLon>();
  if (latest && (!steady || distanceM(steady, latest) > ASK_AGAIN_AFTER_M)) {
    setSteady({ lat: latest.lat, lon: latest.lon });
  }
  return latest && steady;
}
