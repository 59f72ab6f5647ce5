import type { Eta } from '@humraah/contract';
import type { Context } from '../../context';
import { findShareLink } from '../../dao/share-link-dao';
import { findSosByToken } from '../../dao/sos-dao';
import { listFrameTiles } from '../../map/streets/frame';
import { Refusal } from '../../refusal/refusal';
import { withPlaceName } from '../places/reverse-place';
import { getStreetTile, type StreetTileInput } from '../places/street-tiles';
import { getTracking } from '../tracking/get-tracking';
import { findOrCreateTripUrl, isShareToken } from '../user/share-links';
import { findOwnTrip, getOwnTrip } from './own-trip';
import { getSharedCar, type SharedCar } from './shared-car';
import { findJourney, type SharedJourney } from './shared-journey';
import { frameMapAround, type SharedMap } from './shared-map';
import { followSos, type SharedSos } from './shared-sos';

/** This is all that someone with the link may know. */
export interface SharedTrip extends Pick<SharedJourney, 'stage' | 'startsAt'>, SharedCar {
  eta: Eta | null;
  /** The map's frame holds the route and the car, however far apart they are. */
  map: SharedMap;
}

/** A link shows no trip for one of these reasons. The last two end the link of an SOS. */
export type NoTrip = 'ended' | 'unknown' | 'busy' | 'safe' | 'expired';

export async function createShareLink(
  ctx: Context,
  userId: string,
  tripRef: string,
): Promise<{ url: string }> {
  await getOwnTrip(ctx.db, userId, tripRef);
  return { url: await findOrCreateTripUrl(ctx, ctx.db, { userId, tripRef }) };
}

export async function followShareLink(
  ctx: Context,
  token: string,
  address: string,
): Promise<SharedTrip | SharedSos | NoTrip> {
  if (!(await isWithinAllowance(ctx, address))) return 'busy';
  if (!isShareToken(token)) return 'unknown';
  const link = await findShareLink(ctx.db, token);
  if (!link) {
    const sos = await findSosByToken(ctx.db, token);
    return sos ? followSos(ctx, sos) : 'unknown';
  }
  // For a driver who has given the trip up, it is over, and so is their link.
  const trip = await findOwnTrip(ctx.db, link.userId, link.tripRef);
  if (!trip || trip.endedAt) return 'ended';
  const found = await findJourney(ctx.db, trip);
  if (!found) return 'ended';

  const { drivenId, vehicleId, stops, route, ...journey } = found;
  const [sharedCar, { location, eta }] = await Promise.all([
    getSharedCar(ctx.db, { isTaxi: trip.kind === 'taxi', driverId: trip.driverId, vehicleId }),
    getTracking(ctx, trip.travellerId ?? link.userId, drivenId),
  ]);
  const car = location && (await withPlaceName(ctx.db, location));
  const framed = await frameMapAround(ctx.db, [...route, ...stops, ...(car ? [car] : [])]);
  // A ride that has started is under way for a passenger only once the car has been seen to come.
  const hasBoarded = eta !== null && eta.target !== 'pickup';
  const isWaitingToBoard = trip.kind === 'booking' && journey.stage === 'under_way' && !hasBoarded;
  return {
    ...journey,
    stage: isWaitingToBoard ? 'carpool_coming' : journey.stage,
    ...sharedCar,
    eta,
    map: { stops, route, car, ...framed },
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
  const shown = typeof trip === 'string' || !trip.map ? [] : listFrameTiles(trip.map.frame);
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
