import { randomBytes } from 'node:crypto';
import type { Eta, LatLon, Vehicle } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { findSettlementNames, type MapName } from '../../dao/map-name-dao';
import { findOrInsertShareLink, findShareLink } from '../../dao/share-link-dao';
import { getUser } from '../../dao/user-dao';
import { listVehiclesById } from '../../dao/vehicle-dao';
import { frameAround, listFrameTiles, type Frame } from '../../map/streets/frame';
import { fromWorld } from '../../map/streets/tile-grid';
import { Refusal } from '../../refusal/refusal';
import { findPlaceName } from '../places/reverse-place';
import { getStreetTile, type StreetTileInput } from '../places/street-tiles';
import { getTracking } from '../tracking/get-tracking';
import { findOwnTrip, getOwnTrip } from './own-trip';
import { findJourney, type SharedJourney } from './shared-journey';

export const SHARE_PATH = '/share';
const TOKEN_BYTES = 18;
const TOKEN_SHAPE = /^[\w-]{24}$/;
const MAX_LANDMARKS = 100;
/** From further out than this, a city's localities would crowd out the towns around it. */
const LOCALITIES_FROM_ZOOM = 9.5;

/** This is all that someone with the link may know. */
export interface SharedTrip extends SharedJourney {
  isTaxi: boolean;
  driverFirstName: string | null;
  vehicle: Pick<Vehicle, 'colour' | 'make' | 'model' | 'plate'> | null;
  car: (LatLon & { heading: number | null; at: string; placeName: string }) | null;
  eta: Eta | null;
  /** The frame holds the route and the car, however far apart they are. */
  frame: Frame;
  /** These are named places in the frame, with the best known first. */
  landmarks: MapName[];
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
  const [driver, [vehicle = null], { location, eta }] = await Promise.all([
    trip.driverId ? getUser(ctx.db, trip.driverId) : null,
    listVehiclesById(ctx.db, vehicleId ? [vehicleId] : []),
    getTracking(ctx, trip.travellerId ?? link.userId, drivenId),
  ]);
  const frame = frameAround([...journey.route, ...journey.stops, ...(location ? [location] : [])]);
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
    frame,
    landmarks: await listLandmarks(ctx.db, frame),
  };
}

/** A link opens only the tiles that its page shows now, so nobody can walk the map with one. */
export async function getSharedStreetTile(
  ctx: Context,
  token: string,
  address: string,
  input: StreetTileInput,
): Promise<string> {
  const trip = await followShareLink(ctx, token, address);
  const shown = typeof trip === 'string' ? [] : listFrameTiles(trip.frame);
  const isShown = shown.some(({ z, x, y }) => z === input.z && x === input.x && y === input.y);
  if (!isShown) throw new Refusal('not_found');
  return getStreetTile(ctx, input);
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

async function listLandmarks(db: Db, { zoom, northWest, southEast }: Frame): Promise<MapName[]> {
  const names = await findSettlementNames(
    db,
    [fromWorld(northWest), fromWorld(southEast)],
    MAX_LANDMARKS,
  );
  return names.filter(({ kind }) => kind !== 'locality' || zoom >= LOCALITIES_FROM_ZOOM);
}
