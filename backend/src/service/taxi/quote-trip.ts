import {
  computeFare,
  distanceM,
  judgePickupTime,
  pickupTimeLimits,
  vehicleClassSchema,
  type ParsedInputOf,
  type Quote,
  type Rules,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import {
  claimExpiredQuote,
  deleteExpiredQuotes,
  findHeldQuote,
  insertQuote,
  type QuoteRow,
} from '../../dao/taxi-quote-dao';
import type { Approach } from '../../map/approaches';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { sumOpenDues } from '../money/dues';
import { requireStopsApart } from '../places/route-trip';
import { listRoadsidePoints, type StopPoint } from '../tracking/stop-point';
import { findNearestDrivers, type NearDriver } from './nearest-drivers';
import { addWayBack } from './there-and-back';
import { pickupOf, stopPointAt } from './trip-rules';

/** A quote covers every class, so it compares fewer drivers of each than dispatch does. */
const DRIVERS_COMPARED = 3;
// A blurred position supports no finer figures than these.
const DISTANCE_STEP_M = 100;
const TIME_STEP_S = 30;
/** The two sides of a divided road are farther apart than this. */
const SAME_SIDE_M = 2;

/**
 * A quote's route and fares are fixed, while these details are loaded again each time it is shown.
 */
interface LiveDetails {
  nearest: NearDriver[];
  duesPaise: number;
}

export async function createQuote(
  ctx: Context,
  riderId: string,
  input: ParsedInputOf<'createQuote'>,
): Promise<Quote> {
  const { stops, wait } =
    typeof input.waitS === 'number'
      ? addWayBack(input.stops, input.waitS)
      : { stops: input.stops, wait: null };
  const now = ctx.clock.now();
  const scheduledAt = input.scheduledAt ? new Date(input.scheduledAt) : null;
  if (scheduledAt) requirePickupTime(ctx.rules, scheduledAt, now);
  requireStopsApart(stops);

  // Measuring the drivers takes nearly as long as a short route, so the two run side by side. They
  // are measured again if the route starts on the other side of a divided road.
  const place = pickupOf({ stops });
  const located = await ctx.roads.locateStops(stops);
  const roadside = located[0]?.roadside ?? place;
  const [route, early] = await Promise.all([
    ctx.roads.route(located, { departAt: scheduledAt ?? now }),
    loadLiveDetails(ctx, { riderId, scheduledAt }, { place, roadside }),
  ]);
  const expiresAt = addSeconds(now, ctx.rules.taxi.quoteHoldS);
  const durationS = route.durationS + (wait?.durationS ?? 0);
  const journey = { ...route, stops, wait, durationS, scheduledAt };
  const quote = { ...journey, riderId, rates: ctx.rules.fares, expiresAt };
  const pickup = stopPointAt(quote, 0);
  const isSameSide = distanceM(roadside, pickup.roadside ?? place) <= SAME_SIDE_M;
  const [id, liveDetails] = await Promise.all([
    insertQuote(ctx.db, quote),
    isSameSide ? early : loadLiveDetails(ctx, quote, pickup),
  ]);
  return toQuote({ ...quote, id }, liveDetails);
}

export async function getQuote(ctx: Context, riderId: string, id: string): Promise<Quote> {
  const quote = await findHeldQuote(ctx.db, riderId, id, ctx.clock.now());
  if (!quote) throw new Refusal('not_found');
  return toQuote(quote, await loadLiveDetails(ctx, quote, stopPointAt(quote, 0)));
}

export const quoteExpiry: Deadline = {
  name: 'quote expiry',
  claim: claimExpiredQuote,
  fire: (ctx, tx) => deleteExpiredQuotes(tx, ctx.clock.now()),
};

function requirePickupTime(rules: Rules, pickupAt: Date, now: Date): void {
  const verdict = judgePickupTime(rules, pickupAt, now);
  if (verdict === 'ok') return;
  throw new Refusal(`pickup_${verdict}`, pickupTimeLimits(rules));
}

async function loadLiveDetails(
  ctx: Context,
  { riderId, scheduledAt }: Pick<QuoteRow, 'riderId' | 'scheduledAt'>,
  pickup: StopPoint,
): Promise<LiveDetails> {
  const wanted = {
    riderId,
    classes: vehicleClassSchema.options,
    perClass: DRIVERS_COMPARED,
    // Rounding alone would not hide a parked driver: a caller could move the pickup until a figure
    // changes, and do that from three sides.
    isBlurred: true,
  };
  const [nearest, duesPaise] = await Promise.all([
    scheduledAt ? [] : findNearestDrivers(ctx, pickup, wanted),
    sumOpenDues(ctx.db, riderId),
  ]);
  return { nearest, duesPaise };
}

function toQuote(quote: QuoteRow, { nearest, duesPaise }: LiveDetails): Quote {
  const { id, stops, scheduledAt, distanceM, durationS, polyline, rates } = quote;
  return {
    id,
    stops,
    scheduledAt: scheduledAt?.toISOString() ?? null,
    distanceM,
    durationS,
    polyline,
    wait: quote.wait,
    roadsidePoints: listRoadsidePoints(quote),
    hasTolls: quote.legs.some((leg) => leg.hasTolls),
    fares: vehicleClassSchema.options.map((vehicleClass) => {
      const driver = nearest.find((free) => free.vehicleClass === vehicleClass);
      return {
        vehicleClass,
        fareEstimatePaise: computeFare(rates[vehicleClass], distanceM, durationS).farePaise,
        nearestDriver: driver ? roundApproach(driver.approach) : null,
      };
    }),
    duesPaise,
    expiresAt: quote.expiresAt.toISOString(),
  };
}

function roundApproach({ distanceM, durationS }: Approach): { distanceM: number; etaS: number } {
  const roundTo = (step: number, value: number): number =>
    Math.max(1, Math.round(value / step)) * step;
  return { distanceM: roundTo(DISTANCE_STEP_M, distanceM), etaS: roundTo(TIME_STEP_S, durationS) };
}
