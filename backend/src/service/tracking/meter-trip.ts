import type { Context } from '../../context';
import type { Db } from '../../dao/db';

// No pings are stored yet, so no trip has a trace.

export async function meterTrip(
  _ctx: Context,
  _stretch: { tripId: string; driverId: string; from: Date; to: Date },
): Promise<{ distanceM: number; polyline: string } | null> {
  return null;
}

export async function findLastPing(
  _db: Db,
  _tripId: string,
  _driverId: string,
): Promise<{ at: Date } | undefined> {
  return undefined;
}
