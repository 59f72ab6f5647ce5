import {
  decodePolyline,
  encodePolyline,
  locateOnLine,
  measureLine,
  sliceLine,
  type CarpoolRide,
  type RideMatch,
} from '@humraah/contract';
import { useMemo, type ReactElement } from 'react';

import { RouteMap } from '@/features/places/route-map';
import { stopsOfMatch } from './describe-match';

const HEIGHT = 170;

interface MatchMapProps {
  ride: CarpoolRide;
  match: RideMatch | null;
  /** When the driven route is given, it is shown in place of the planned one. */
  driven?: string | null;
}

/** Draws a still map of the passenger's part, or of the whole ride when there is no match. */
export function MatchMap({ ride, match, driven }: MatchMapProps): ReactElement {
  const route = useMemo(
    () =>
      match
        ? { stops: stopsOfMatch(ride, match), polyline: driven ?? traceMatch(ride, match) }
        : ride,
    [ride, match, driven],
  );
  return <RouteMap stops={route.stops} polyline={route.polyline} height={HEIGHT} />;
}

export function traceMatch(ride: CarpoolRide, match: RideMatch): string {
  const line = measureLine(decodePolyline(ride.polyline));
  // The distance is measured stop by stop, because a route can pass the same place twice.
  const measureTo = (stopIdx: number): number =>
    ride.stops
      .slice(1, stopIdx + 1)
      .reduce((fromM, stop) => locateOnLine(line, stop, { fromM }).alongM, 0);
  const [fromM, toM] = [measureTo(match.pickupIdx), measureTo(match.dropIdx)];
  const boardM = locateOnLine(line, match.boardingPoint, { fromM, toM }).alongM;
  return encodePolyline(sliceLine(line, boardM, toM));
}
