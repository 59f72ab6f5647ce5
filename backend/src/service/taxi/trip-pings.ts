import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Db } from '../../dao/db';
import { isFitToShow, listPings, type Fix } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { CLOCK_SLACK_MS } from '../tracking/plausible';
import { driverOf, startOf } from './trip-rules';

/** Lists the driver's pings on the way to the pickup, as the rider was shown them. */
export async function listApproachPings(db: Db, trip: TaxiTripRow, now: Date): Promise<Fix[]> {
  const pings = await listPingsSince(db, trip, new Date(0), now);
  return pings.filter(isFitToShow);
}

/** Lists every ping since the PIN was entered. */
export function listRidePings(db: Db, trip: TaxiTripRow, now: Date): Promise<Fix[]> {
  return listPingsSince(db, trip, startOf(trip), now);
}

function listPingsSince(db: Db, trip: TaxiTripRow, from: Date, now: Date): Promise<Fix[]> {
  const to = addMilliseconds(now, CLOCK_SLACK_MS);
  return listPings(db, { tripId: trip.id, driverId: driverOf(trip), from, to });
}
