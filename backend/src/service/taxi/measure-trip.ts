import { computeFare, type LatLon, type Place, type TripEnding } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { min } from 'date-fns/min';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import type { Fix, TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { findPlaceName } from '../places/reverse-place';
import { cleanTrace } from '../tracking/clean-trace';
import { readMeter } from '../tracking/meter';
import { drawPaths, estimateUnseenPath, followHops, type Path } from '../tracking/meter-trip';
import { toRouteStop } from '../tracking/stop-point';
import type { PassedStop } from '../tracking/stops-in-gaps';
import { estimateDistanceM } from './bill';
import { leaveOutErrands } from './errands';
import { judgeEnding } from './judge-ending';
import {
  findSilenceOverEnd,
  listStopsLeft,
  measureUnbilledS,
  startPointOf,
  sumUnbilledS,
} from './long-silences';
import { listPassedStops, listSkippedStopIdxs, listUnseenStops } from './passed-stops';
import { isNearWait, measureWaitLeftS } from './there-and-back';
import { dropOffOf, hasArrived, startOf, stopPointAt } from './trip-rules';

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
  skippedStopIdxs: number[];
  /** This much of the time before `end` passed in silences that the road does not explain. */
  unbilledS: number;
}

/**
 * Works out a trip's distance, time and fare if it ends as requested, from its pings up to then. It
 * may have to find routes across gaps, so it must not be called inside a transaction.
 */
export async function measureTrip(
  ctx: Context,
  { trip, pings }: { trip: TaxiTripRow; pings: Fix[] },
  request: EndRequest,
): Promise<MeterReading> {
  const { reason, stopsAt, billedPings } = await findMeterStop(ctx, trip, pings, request);
  const seen = await measureTrackedPath(ctx, trip, billedPings, stopsAt);

  let driven: BilledPath = seen;
  if (reason === 'billed_by_road') driven = await addRoadToEnd(ctx, trip, seen, request.place);
  if (reason === 'last_seen') driven = await addConfirmedStops(ctx, trip, seen);
  const { paths, end } = driven;

  const stopsLeft = listStopsLeft(trip, seen.passedStops, seen.end);
  const unbilledAtEndS =
    reason === 'billed_by_road'
      ? 0
      : await measureUnbilledS(ctx, trip, seen.end, stopsLeft, stopsAt);

  // Another server, whose clock is a moment ahead, may have started the trip.
  const elapsedS = Math.max(0, differenceInSeconds(driven.endedAt, startOf(trip)));
  const trackedDurationS = Math.max(0, elapsedS - seen.unbilledS - unbilledAtEndS);
  const trackedDistanceM = paths
    ? Math.round(paths.reduce((sumM, path) => sumM + path.distanceM, 0))
    : estimateDistanceM(trip, elapsedS);
  const isElsewhere = paths && !hasArrived(ctx.rules, stopPointAt(trip, -1), end);
  const place = isElsewhere ? await nameEndPlace(ctx.db, end) : null;
  const ending: TripEnding = { by: request.by, reason, place };
  const wasSeenToDropOff = !place && reason !== 'billed_by_road';
  if (wasSeenToDropOff && seen.skippedStopIdxs.length > 0) {
    ending.skippedStopIdxs = seen.skippedStopIdxs;
  }

  return {
    endedAt: subSeconds(driven.endedAt, unbilledAtEndS),
    endAskedAt: request.at,
    ending,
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

/** Decides why and when the meter stops, and which pings belong to the trip. */
async function findMeterStop(
  ctx: Context,
  trip: TaxiTripRow,
  pings: Fix[],
  request: EndRequest,
): Promise<{ reason: TripEnding['reason']; stopsAt: Date; billedPings: Fix[] }> {
  const { reason, stopsAt } = judgeEnding(ctx.rules, trip, cleanTrace(pings), request);
  const billedPings = reason === 'as_asked' ? pings : pingsUntil(pings, stopsAt);

  const silentFrom = await findSilenceOverEnd(ctx, trip, cleanTrace(billedPings));
  if (!silentFrom) return { reason, stopsAt, billedPings };
  return { reason: 'billed_by_road', stopsAt, billedPings: pingsUntil(pings, silentFrom) };
}

async function measureTrackedPath(
  ctx: Context,
  trip: TaxiTripRow,
  pings: Fix[],
  endedAt: Date,
): Promise<TrackedPath> {
  const trace = cleanTrace(pings);
  const passedStops = listPassedStops(trip, trace);
  const start = startPointOf(trip);
  const hops = readMeter(pings, endedAt.getTime() - start.atMs, start, passedStops);
  if (!hops) {
    return { paths: null, end: start, endedAt, passedStops, skippedStopIdxs: [], unbilledS: 0 };
  }
  return {
    paths: await followHops(ctx, leaveOutErrands(trip, hops, passedStops)),
    end: trace.at(-1) ?? start,
    endedAt,
    passedStops,
    skippedStopIdxs: listSkippedStopIdxs(trip, [start, ...trace]),
    unbilledS: await sumUnbilledS(ctx, trip, hops, trace),
  };
}

async function addRoadToEnd(
  ctx: Context,
  trip: TaxiTripRow,
  seen: TrackedPath,
  saidPlace?: Place | null,
): Promise<BilledPath> {
  const place = saidPlace ?? dropOffOf(trip);
  const dropOff = stopPointAt(trip, -1);
  const gotOut = hasArrived(ctx.rules, dropOff, place) ? 'at_drop_off' : place;
  const end = toRouteStop(gotOut === 'at_drop_off' ? dropOff : { place });
  const stops = listUnseenStops(trip, seen.passedStops, seen.end, gotOut);
  const road = await estimateUnseenPath(ctx, seen.end, [...stops, end], seen.endedAt);
  // A rider who got out where the car was to wait did not keep it waiting.
  const hasWaited = gotOut === 'at_drop_off' || !isNearWait(trip, gotOut);
  const waitS = hasWaited ? measureWaitLeftS(trip, seen.end, stops) : 0;
  return {
    paths: [...(seen.paths ?? []), road],
    endedAt: min([addSeconds(seen.end.atMs, road.durationS + waitS), seen.endedAt]),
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

async function nameEndPlace(db: Db, end: LatLon | Place): Promise<Place> {
  return 'label' in end ? end : findPlaceName(db, { lat: end.lat, lon: end.lon });
}
