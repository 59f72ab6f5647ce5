import {
  decodePolyline,
  distanceM,
  hasWayBack,
  locateOnLine,
  measureLine,
  pointAlong,
  type LatLon,
  type Place,
  type WayBack,
} from '@humraah/contract';
import type { Context } from '../../context';
import { findTaxiTrip } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { findNeighbours, isTransitStop, nameKerb } from '../carpool/name-kerb';
import { toPlace } from '../places/to-place';
import { dropOffOf } from '../taxi/trip-rules';

/** A ride is public, so its ends keep this far along the road from the rider's own doors. */
const AWAY_FROM_DOOR_M = 500;
const NEAR_TRANSIT_STOP_M = 300;

export async function getWayBack(ctx: Context, driverId: string, id: string): Promise<WayBack> {
  const trip = await findTaxiTrip(ctx.db, id);
  if (trip?.driverId !== driverId || !trip.vehicleId) throw new Refusal('not_found');
  if (!hasWayBack(trip)) throw new Refusal('no_way_back');

  const line = measureLine(decodePolyline(trip.polyline));
  const endM = locateOnLine(line, trip.ending?.place ?? dropOffOf(trip)).alongM;
  const ends = [endM - AWAY_FROM_DOOR_M, AWAY_FROM_DOOR_M].map((alongM) =>
    pointAlong(line, alongM),
  );
  const stops = await Promise.all(ends.map((end) => findPublicPlace(ctx, end)));
  return { stops, vehicleId: trip.vehicleId };
}

async function findPublicPlace({ db, roads }: Context, point: LatLon): Promise<Place> {
  const { lat, lon } = (await roads.findRoadside(point)) ?? point;
  const [around = []] = await findNeighbours(db, [{ lat, lon }]);
  const transitStop = around.find(
    (place) => isTransitStop(place) && distanceM(place, point) <= NEAR_TRANSIT_STOP_M,
  );
  return toPlace(transitStop ?? { ...nameKerb({ lat, lon }, around), lat, lon });
}
