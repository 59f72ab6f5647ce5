import type { LatLon, RideMatch } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { findPlaceNames } from '../places/reverse-place';

/** Labels, in place, the boarding points that lie between stops. */
export async function nameBoardingPoints(db: Db, matches: RideMatch[]): Promise<void> {
  const unnamed = matches.filter(({ boardingPoint }) => !boardingPoint.label);
  if (unnamed.length === 0) return;

  // Rides along one road pass the passenger at one spot, which is looked up once.
  const spots = new Map(unnamed.map(({ boardingPoint }) => [spotOf(boardingPoint), boardingPoint]));
  const places = await findPlaceNames(db, [...spots.values()]);
  const names = new Map(places.map((place) => [spotOf(place), place]));

  for (const { boardingPoint } of unnamed) {
    const { lat, lon } = boardingPoint;
    Object.assign(boardingPoint, names.get(spotOf(boardingPoint)), { lat, lon });
  }
}

function spotOf({ lat, lon }: LatLon): string {
  return `${lat.toFixed(3)},${lon.toFixed(3)}`;
}
