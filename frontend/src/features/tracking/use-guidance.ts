import {
  decodePolyline,
  measureLine,
  type Directions,
  type LatLon,
  type RouteLine,
} from '@humraah/contract';
import { useEffect, useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useDirections } from '@/api/tracking';
import { followRoute } from './engine/follow-route';
import { findNextTurn, type NextTurn } from './engine/next-turn';
import { ownCar } from './engine/own-car';
import { useKeepAwake } from './use-keep-awake';

interface Progress extends NextTurn {
  line: RouteLine;
  alongM: number;
  car: LatLon;
}

export interface Guidance {
  stopIdx: number;
  directions: Directions | null;
  failure: Error | null;
  retry: () => void;
  /** Read this through `useProgress`, so that a new position redraws only the parts that show it. */
  progress: StoreApi<Progress | null>;
}

/** Leads a driver or a host to their next stop, and keeps the screen on meanwhile. */
export function useGuidance({ tripId, stopIdx }: { tripId: string; stopIdx: number }): Guidance {
  useKeepAwake();
  const { data, error, refetch } = useDirections(tripId, stopIdx, ownCar);
  // Until the server hears that a stop was passed, its directions lead back to that stop.
  const directions = data && data.stopIdx >= stopIdx ? data : null;
  const [progress] = useState(() => createStore<Progress | null>(() => null));

  useEffect(() => {
    if (!directions) return progress.setState(null, true);
    const line = measureLine(decodePolyline(directions.polyline));
    return followRoute(ownCar, line, {
      onMove: ({ alongM }, car) =>
        progress.setState({ ...findNextTurn(directions, line, alongM), line, alongM, car }, true),
      onLeave: () => void refetch({ cancelRefetch: false }),
    });
  }, [directions, progress, refetch]);

  return useMemo(
    () => ({ stopIdx, directions, failure: error, retry: () => void refetch(), progress }),
    [stopIdx, directions, error, refetch, progress],
  );
}

export function useProgress(guidance: Guidance): Progress | null {
  return useStore(guidance.progress);
}
