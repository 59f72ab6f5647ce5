import { distanceM, type LatLon, type Place } from '@humraah/contract';
import type { Neighbour } from '../../dao/place-dao';
import type { PlaceKind } from './map-place';

/**
 * A position within this distance takes the place's name. A position farther away is called "Near"
 * the place.
 */
const AT_PLACE_M: Record<PlaceKind, number> = {
  city: 5000,
  town: 2000,
  locality: 1200,
  airport: 1200,
  village: 700,
  neighbourhood: 300,
  station: 120,
  street: 50,
  'bus-stop': 40,
  spot: 40,
};

const NEAR_PLACE_M = 40_000;

/**
 * A phone's position is seldom more accurate than this, so smaller differences in distance count
 * for little.
 */
const GPS_ERROR_M = 15;

/**
 * Names a position after the nearby place that a driver is most likely to know. The coordinates
 * stay unchanged.
 */
export function namePosition({ lat, lon }: LatLon, neighbours: Neighbour[]): Place {
  const [best] = neighbours
    .map((place) => ({ place, awayM: distanceM({ lat, lon }, place) }))
    .filter(({ awayM }) => awayM <= NEAR_PLACE_M)
    .sort((a, b) => obscurity(a) - obscurity(b));
  if (!best) return { label: `${lat.toFixed(4)}, ${lon.toFixed(4)}`, lat, lon };

  const { place, awayM } = best;
  const isAtPlace = awayM <= AT_PLACE_M[place.kind];
  const label = isAtPlace ? place.label : `Near ${place.label}`;
  const area = isAtPlace ? place.area : place.area.replace(/^Near [^,]*(, )?/, '');
  return area ? { label, area, lat, lon } : { label, lat, lon };
}

/**
 * Weighs distance against importance, and the lowest value wins. A mall beats a shop that is up to
 * about seven times nearer.
 */
function obscurity({ place, awayM }: { place: Neighbour; awayM: number }): number {
  return (awayM + GPS_ERROR_M) / Math.min(place.importance, 0.6) ** 2;
}
