import { randomBytes } from 'node:crypto';
import {
  measureLine,
  pointAlong,
  type Eta,
  type LatLon,
  type Place,
  type Vehicle,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { findSettlementsAround } from '../../dao/place-dao';
import { findOrInsertShareLink, findShareLink } from '../../dao/share-link-dao';
import { getUser } from '../../dao/user-dao';
import { listVehiclesById } from '../../dao/vehicle-dao';
import { Refusal } from '../../refusal/refusal';
import { findPlaceName } from '../places/reverse-place';
import { getTracking } from '../tracking/get-tracking';
import { findOwnTrip, getOwnTrip } from './own-trip';
import { findJourney, type SharedJourney } from './shared-journey';

export const SHARE_PATH = '/share';
const TOKEN_BYTES = 18;
const TOKEN_SHAPE = /^[\w-]{24}$/;
/**
 * The map looks for the names of neighbourhoods and towns at these shares of the route's length.
 */
const LANDMARK_SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];

/** This is all that someone with the link may know. */
export interface SharedTrip extends SharedJourney {
  isTaxi: boolean;
  driverFirstName: string | null;
  vehicle: Pick<Vehicle, 'colour' | 'make' | 'model' | 'plate'> | null;
  car: (LatLon & { heading: number | null; at: string; placeName: string }) | null;
  eta: Eta | null;
  /** These are named places around the route, with the best known first. */
  landmarks: Place[];
}

/** A link shows no trip for one of these reasons. */
export type NoTrip = 'ended' | 'unknown' | 'busy';

export async function createShareLink(
  ctx: Context,
  userId: string,
  tripRef: string,
): Promise<{ url: string }> {
  await getOwnTrip(ctx.db, userId, tripRef);
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const link = await findOrInsertShareLink(ctx.db, { token, tripRef, userId });
  return { url: `${ctx.config.publicUrl}${SHARE_PATH}/${link.token}` };
}

export async function followShareLink(
  ctx: Context,
  token: string,
  address: string,
): Promise<SharedTrip | NoTrip> {
  if (!(await isWithinAllowance(ctx, address))) return 'busy';
  const link = TOKEN_SHAPE.test(token) && (await findShareLink(ctx.db, token));
  if (!link) return 'unknown';
  // For a driver who has given the trip up, it is over, and so is their link.
  const trip = await findOwnTrip(ctx.db, link.userId, link.tripRef);
  if (!trip || trip.endedAt) return 'ended';
  const found = await findJourney(ctx.db, trip);
  if (!found) return 'ended';

  const { drivenId, vehicleId, ...journey } = found;
  const [driver, [vehicle = null], { location, eta }, landmarks] = await Promise.all([
    trip.driverId ? getUser(ctx.db, trip.driverId) : null,
    listVehiclesById(ctx.db, vehicleId ? [vehicleId] : []),
    getTracking(ctx, trip.travellerId ?? link.userId, drivenId),
    listLandmarks(ctx.db, journey.route),
  ]);
  // A ride that has started is under way for a passenger only once the car has been seen to come.
  const hasBoarded = eta !== null && eta.target !== 'pickup';
  const isWaitingToBoard = trip.kind === 'booking' && journey.stage === 'under_way' && !hasBoarded;
  return {
    ...journey,
    stage: isWaitingToBoard ? 'carpool_coming' : journey.stage,
    isTaxi: trip.kind === 'taxi',
    driverFirstName: driver?.name.split(' ')[0] ?? null,
    vehicle,
    car: location && { ...location, placeName: (await findPlaceName(ctx.db, location)).label },
    eta,
    landmarks,
  };
}

async function isWithinAllowance(ctx: Context, address: string): Promise<boolean> {
  try {
    await ctx.limiter.spend('sharePagesPerAddress', address);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

async function listLandmarks(db: Db, route: readonly LatLon[]): Promise<Place[]> {
  const line = measureLine(route);
  const lengthM = line.at(-1)?.alongM ?? 0;
  const points = LANDMARK_SHARES.map((share) => pointAlong(line, share * lengthM));
  return (await findSettlementsAround(db, points)).sort((a, b) => b.importance - a.importance);
}
