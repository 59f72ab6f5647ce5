import type { LatLon } from '@humraah/contract';
import type { Db } from '../../dao/db';
import type { JourneyMatch } from './match-journey';
import { findNeighbours, nameKerb } from './name-kerb';

/** Returns the matches, in order, with a label on each boarding point that lies between stops. */
export async function nameBoardingPoints(db: Db, matches: JourneyMatch[]): Promise<JourneyMatch[]> {
  const unnamed = matches.filter(({ boardingPoint }) => !boardingPoint.label);
  if (unnamed.length === 0) return matches;

  // Rides along one road pass the passenger at one spot, which should have the same name on each.
  const spots = new Map(unnamed.map(({ boardingPoint }) => [spotOf(boardingPoint), boardingPoint]));
  const points = [...spots.values()];
  const neighbours = await findNeighbours(db, points);
  const names = new Map(
    points.map((point, idx) => [spotOf(point), nameKerb(point, neighbours[idx])]),
  );
  return matches.map((match) => {
    const { label, lat, lon } = match.boardingPoint;
    if (label) return match;
    return { ...match, boardingPoint: { label, ...names.get(spotOf({ lat, lon })), lat, lon } };
  });
}

function spotOf({ lat, lon }: LatLon): string {
  return `${lat.toFixed(3)},${lon.toFixed(3)}`;
}
