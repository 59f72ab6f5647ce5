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
import { stopsOfLeg } from './leg';

const HEIGHT = 170;

interface LegMapProps {
  ride: CarpoolRide;
  leg: RideMatch | null;
  /** When the driven route is given, it is shown in place of the planned one. */
  driven?: string | null;
}

/** Draws a still map of the passenger's leg, or of the whole ride when there is no leg. */
export function LegMap({ ride, leg, driven }: LegMapProps): ReactElement {
  const route = useMemo(
    () => (leg ? { stops: stopsOfLeg(ride, leg), polyline: driven ?? traceLeg(ride, leg) } : ride),
    [ride, leg, driven],
  );
  return <RouteMap stops={route.stops} polyline={route.polyline} height={HEIGHT} />;
}

export function traceLeg(ride: CarpoolRide, leg: RideMatch): string {
  const line = measureLine(decodePolyline(ride.polyline));
  // The distance is measured stop by stop, because a route can pass the same place twice.
  const measureTo = (stopIdx: number): number =>
    ride.stops
      .slice(1, stopIdx + 1)
      .reduce((fromM, stop) => locateOnLine(line, stop, { fromM }).alongM, 0);
  const [fromM, toM] = [measureTo(leg.pickupIdx), measureTo(leg.dropIdx)];
  const boardM = locateOnLine(line, leg.boardingPoint, { fromM, toM }).alongM;
  return encodePolyline(sliceLine(line, boardM, toM));
}
