import type { CarLocation, Directions, Eta, Tracking } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { combineStops } from '@/device/combine-stops';
import type { CarFeed, Unsubscribe } from '@/device/device';
import { useNow } from '@/hooks/use-now';
import { api } from './api';
import { useRules } from './config';
import { notPersisted, queryClient } from './query-client';
import { trackingKeys } from './query-keys';
import { onSocketEvent } from './socket';

/** An older ETA would promise a time that may already have passed. */
const ETA_LASTS_MS = 120_000;

type CarPosition = Pick<Tracking, 'location' | 'eta'>;

/** Each trip's car is kept out of the query cache, which is written to the phone on every change. */
const useCarPositions = create<Partial<Record<string, CarPosition>>>(() => ({}));

export function watchCarPositions(): Unsubscribe {
  return combineStops([
    onSocketEvent('driver:location', (location) => storeCarPosition(location.tripId, { location })),
    onSocketEvent('eta', (eta) => storeCarPosition(eta.tripId, { eta })),
  ]);
}

export function forgetCarPositions(): void {
  useCarPositions.setState({}, true);
}

/** The way ahead of a car that the user is waiting for or riding in, as a polyline. */
export function useWayAhead(tripId: string): UseQueryResult<string | null> {
  return useQuery({
    queryKey: [...trackingKeys.car, tripId],
    async queryFn({ signal }) {
      const { location, eta, polyline } = await api.getTracking({ tripId }, { signal });
      if (location) storeCarPosition(tripId, { location, eta });
      else useCarPositions.setState({ [tripId]: undefined });
      return polyline;
    },
    ...notPersisted,
  });
}

/** Moves a map's car without redrawing the component that asks for it. */
export function useCarFeed(tripId: string): CarFeed {
  const { pingEveryS } = useRules().tracking;
  return useMemo(
    () => ({
      current: () => useCarPositions.getState()[tripId]?.location ?? null,
      subscribe: (onChange) =>
        useCarPositions.subscribe((now, before) => {
          if (now[tripId]?.location !== before[tripId]?.location) onChange();
        }),
      intervalMs: () => pingEveryS * 1000,
    }),
    [tripId, pingEveryS],
  );
}

/** Changes with every ping, so use it in the smallest component that needs it. */
export function useEta(tripId: string): Eta | null {
  useWayAhead(tripId);
  return useCarPositions((positions) => positions[tripId]?.eta ?? null);
}

/** The ETA, for as long as its times can still be believed. */
export function useFreshEta(tripId: string): Eta | null {
  const eta = useEta(tripId);
  const now = useNow(10_000);
  return eta && now.getTime() - Date.parse(eta.at) < ETA_LASTS_MS ? eta : null;
}

/** Seconds since the car was last heard from, or null if it never was. Changes every second. */
export function useSilenceS(tripId: string): number | null {
  useWayAhead(tripId);
  const heardAt = useCarPositions((positions) => positions[tripId]?.location?.at);
  const now = useNow(1000);
  return heardAt ? Math.max(0, Math.floor((now.getTime() - Date.parse(heardAt)) / 1000)) : null;
}

/** Directions start from where the car is when they are fetched, so a refetch reroutes the driver. */
export function useDirections(
  tripId: string,
  stopIdx: number,
  car: CarFeed,
): UseQueryResult<Directions | null> {
  const hasPosition = useSyncExternalStore(car.subscribe, () => car.current() !== null);
  return useQuery({
    queryKey: [...trackingKeys.directions, tripId, stopIdx],
    queryFn() {
      const position = car.current();
      if (!position) return null;
      const { lat, lon, heading } = position;
      return api.getDirections({ tripId, lat, lon, heading: heading ?? undefined });
    },
    enabled: hasPosition,
    // Kept on the phone while in use, for a relaunch with no signal, and not for long after.
    gcTime: notPersisted.gcTime,
  });
}

/** The last directions to this stop, if any have loaded. */
export function readDirections(tripId: string, stopIdx: number): Directions | null | undefined {
  return queryClient.getQueryData([...trackingKeys.directions, tripId, stopIdx]);
}

function storeCarPosition(tripId: string, update: Partial<CarPosition>): void {
  useCarPositions.setState(({ [tripId]: known }) => ({
    [tripId]: {
      location: newer(known?.location, update.location),
      eta: newer(known?.eta, update.eta),
    },
  }));
}

/** A reply can arrive after a later event, so the timestamps decide which one is kept. */
function newer<Update extends CarLocation | Eta>(
  known?: Update | null,
  heard?: Update | null,
): Update | null {
  if (!known || !heard) return heard ?? known ?? null;
  return heard.at >= known.at ? heard : known;
}
