import type { LatLon, RideMatch } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { findPlaceNames } from '../places/reverse-place';

/** Returns the matches, in order, with a label on each boarding point that lies between stops. */
export async function nameBoardingPoints(db: Db, matches: RideMatch[]): Promise<RideMatch[]> {
  const unnamed = matches.filter(({ boardingPoint }) => !boardingPoint.label);
  if (unnamed.length === 0) return matches;

  // Rides along one road pass the passenger at one spot, which should have the same name on each.
  const spots = new Map(unnamed.map(({ boardingPoint }) => [spotOf(boardingPoint), boardingPoint]));
  const places = await findPlaceNames(db, [...spots.values()]);
  const names = new Map(places.map((place) => [spotOf(place), place]));
  return matches.map((match) => {
    const { label, lat, lon } = match.boardingPoint;
    if (label) return match;
    return { ...match, boardingPoint: { label, ...names.get(spotOf({ lat, lon })), lat, lon } };
  });
}

function spotOf({ lat, lon }: LatLon): string {
  return `${lat.toFixed(3)},${lon.toFixed(3)}`;
}
