import { decodePolyline, distanceM, hasStopsLeft, type LatLon } from '@humraah/contract';
import { useEffect } from 'react';

import { useIsOnline } from '@/api/connection';
import { readDirections } from '@/api/tracking';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import { useStoredValue } from '@/store/stored-value';
import { ownCar } from './engine/own-car';
import { reachedStops, saveReachedStop } from './engine/reached-stops';
import { tryToSendBacklog } from './engine/send-backlog';

const AT_STOP_M = 100;

interface DrivenTrip {
  id: string;
  stops: LatLon[];
  nextStopIdx: number;
}

interface NextStopOptions {
  /** Pass false while something must happen before the stop, such as picking someone up. */
  isStopNext?: boolean | ((nextStopIdx: number) => boolean);
}

export interface StopProgress {
  /** This is ahead of the trip's own while the server has yet to hear of a stop. */
  nextStopIdx: number;
  reachStop: () => void;
  /** Disable the step's button while this is true, so that a second tap passes no second stop. */
  hasJustMovedOn: boolean;
}

/**
 * Moves a driver or host from stop to stop, with or without a signal. The server passes a stop when
 * a ping shows the car there, and with no signal the phone does the same from its own position.
 */
export function useNextStop(
  trip: DrivenTrip,
  { isStopNext = true }: NextStopOptions = {},
): StopProgress {
  const { id, stops } = trip;
  const reached = useStoredValue(reachedStops).filter(({ tripId }) => tripId === id);
  const nextStopIdx = Math.max(trip.nextStopIdx, ...reached.map(({ stopIdx }) => stopIdx + 1));
  const isDue = typeof isStopNext === 'function' ? isStopNext(nextStopIdx) : isStopNext;
  const shouldWatch = !useIsOnline() && isDue && hasStopsLeft({ nextStopIdx, stops });
  const watchedStop = shouldWatch ? stops[nextStopIdx] : undefined;

  useEffect(() => {
    if (!watchedStop) return undefined;
    const spots = [watchedStop, ...findRoadside(id, nextStopIdx, watchedStop)];
    function passIfThere(): void {
      const car = ownCar.current();
      if (car && spots.some((spot) => distanceM(car, spot) <= AT_STOP_M)) pass(id, nextStopIdx);
    }
    passIfThere();
    return ownCar.subscribe(passIfThere);
  }, [id, nextStopIdx, watchedStop]);

  return {
    nextStopIdx,
    reachStop: () => pass(id, nextStopIdx),
    hasJustMovedOn: useHasJustChanged(nextStopIdx),
  };
}

function pass(tripId: string, stopIdx: number): void {
  void saveReachedStop(tripId, stopIdx).then(tryToSendBacklog);
}

/** A stop's pin can lie inside a campus, so the car is also there where its directions end. */
function findRoadside(tripId: string, stopIdx: number, stop: LatLon): LatLon[] {
  const directions = readDirections(tripId, stopIdx);
  if (!directions || distanceM(directions.stop, stop) > AT_STOP_M) return [];
  return decodePolyline(directions.polyline).slice(-1);
}
