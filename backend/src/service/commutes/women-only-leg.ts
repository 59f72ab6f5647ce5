import type { Db } from '../../dao/db';
import { findLatestLegTaxi } from '../../dao/leg-trip-dao';
import type { LegOfCommute } from './leg-status';

/** A wish for a woman driver on a taxi that was booked by hand also holds for what replaces it. */
export async function isWomenOnlyLeg(db: Db, { commute, leg }: LegOfCommute): Promise<boolean> {
  if (commute.womenOnly) return true;
  return (await findLatestLegTaxi(db, leg.id))?.womanDriver ?? false;
}
