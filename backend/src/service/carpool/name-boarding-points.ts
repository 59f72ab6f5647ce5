import type { Place, RideMatch } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { findPlaceName } from '../places/reverse-place';

/** Labels, in place, the boarding points that lie between stops. */
export async function nameBoardingPoints(db: Db, matches: RideMatch[]): Promise<void> {
  // Rides along one road pass the passenger at one spot, which is looked up once.
  const names = new Map<string, Place>();
  for (const match of matches) {
    const { label, lat, lon } = match.boardingPoint;
    if (label) continue;
    const spot = `${lat.toFixed(3)},${lon.toFixed(3)}`;
    const named = names.get(spot) ?? (await findPlaceName(db, { lat, lon }));
    names.set(spot, named);
    match.boardingPoint = { ...named, lat, lon };
  }
}
