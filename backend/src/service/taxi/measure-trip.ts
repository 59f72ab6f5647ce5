import { computeFare, type LatLon, type Place, type TripEnding } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import type { Fix, TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { findPlaceName } from '../places/reverse-place';
import { cleanTrace } from '../tracking/clean-trace';
import { readMeter } from '../tracking/meter';
import { drawPaths, estimateUnseenPath, followHops, type Path } from '../tracking/meter-trip';
import type { PassedStop } from '../tracking/stops-in-gaps';
import { estimateDistanceM } from './bill';
import { judgeEnding } from './judge-ending';
import { listPassedStops, listUnseenStops } from './passed-stops';
import { dropOffOf, hasArrived, pickupOf, startOf, stopPointAt } from './trip-rules';

export interface EndRequest {
  by: TripEnding['by'];
  at: Date;
  /** The rider says that they got out here. */
  place?: Place | null;
}

export interface MeterReading extends Pick<TaxiTripRow, 'distanceSource' | 'drivenPolyline'> {
  endedAt: Date;
  endAskedAt: Date;
  ending: TripEnding;
  trackedDistanceM: number;
  trackedDurationS: number;
  finalFarePaise: number;
}

interface BilledPath {
  /** This is null when nothing is known about where the car went. */
  paths: Path[] | null;
  endedAt: Date;
  end: LatLon | Place;
}

interface TrackedPath extends BilledPath {
  end: TimedPoint;
  passedStops: PassedStop[];
}

/**
 * Works out a trip's distance, time and fare if it ends as requested, from its pings up to then. It
 * may have to find routes across gaps.
 */
export async function measureTrip(
  ctx: Context,
  db: Db,
  { trip, pings }: { trip: TaxiTripRow; pings: Fix[] },
  request: EndRequest,
): Promise<MeterReading> {
  const { reason, stopsAt } = judgeEnding(ctx.rules, trip, cleanTrace(pings), request);
  const billedPings = reason === 'as_asked' ? pings : pingsUntil(pings, stopsAt);
  const seen = await measureTrackedPath(ctx, trip, billedPings, stopsAt);

  let driven: BilledPath = seen;
  if (reason === 'billed_by_road') driven = await addRoadToEnd(ctx, trip, seen, request.place);
  if (reason === 'last_seen') driven = await addConfirmedStops(ctx, trip, seen);
  const { paths, endedAt, end } = driven;

  // Another server, whose clock is a moment ahead, may have started the trip.
  const trackedDurationS = Math.max(0, differenceInSeconds(endedAt, startOf(trip)));
  const trackedDistanceM = paths
    ? Math.round(paths.reduce((sumM, path) => sumM + path.distanceM, 0))
    : estimateDistanceM(trip, trackedDurationS);
  const isElsewhere = paths && !hasArrived(ctx.rules, stopPointAt(trip, -1), end);

  return {
    endedAt,
    endAskedAt: request.at,
    ending: { by: request.by, reason, place: isElsewhere ? await toPlace(db, end) : null },
    trackedDurationS,
    trackedDistanceM,
    finalFarePaise: computeFare(trip.rates, trackedDistanceM, trackedDurationS).farePaise,
    distanceSource: paths ? 'meter' : 'quote',
    drivenPolyline: paths && drawPaths(paths),
  };
}

export function pingsUntil(pings: Fix[], moment: Date): Fix[] {
  return pings.filter(({ atMs }) => atMs <= moment.getTime());
}

async function measureTrackedPath(
  ctx: Context,
  trip: TaxiTripRow,
  pings: Fix[],
  endedAt: Date,
): Promise<TrackedPath> {
  const trace = cleanTrace(pings);
  const passedStops = listPassedStops(trip, trace);
  const start = { ...pickupOf(trip), atMs: startOf(trip).getTime() };
  const hops = readMeter(pings, endedAt.getTime() - start.atMs, start, passedStops);
  if (!hops) return { paths: null, end: start, endedAt, passedStops };
  return { paths: await followHops(ctx, hops), end: trace.at(-1) ?? start, endedAt, passedStops };
}

async function addRoadToEnd(
  ctx: Context,
  trip: TaxiTripRow,
  seen: TrackedPath,
  saidPlace?: Place | null,
): Promise<BilledPath> {
  const place = saidPlace ?? dropOffOf(trip);
  const gotOut = hasArrived(ctx.rules, stopPointAt(trip, -1), place) ? 'at_drop_off' : place;
  const stops = listUnseenStops(trip, seen.passedStops, seen.end, gotOut);
  const road = await estimateUnseenPath(ctx, seen.end, [...stops, place], seen.endedAt);
  return {
    paths: [...(seen.paths ?? []), road],
    endedAt: addSeconds(seen.end.atMs, road.durationS),
    end: road.cutShortAt ?? place,
  };
}

async function addConfirmedStops(
  ctx: Context,
  trip: TaxiTripRow,
  seen: TrackedPath,
): Promise<BilledPath> {
  const stops = listUnseenStops(trip, seen.passedStops, seen.end);
  const lastStop = stops.at(-1);
  if (!seen.paths || !lastStop) return seen;
  const road = await estimateUnseenPath(ctx, seen.end, stops, seen.endedAt);
  return { paths: [...seen.paths, road], endedAt: seen.endedAt, end: road.cutShortAt ?? lastStop };
}

async function toPlace(db: Db, end: LatLon | Place): Promise<Place> {
  return 'label' in end ? end : findPlaceName(db, { lat: end.lat, lon: end.lon });
}
