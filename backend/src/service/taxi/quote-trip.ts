import {
  computeFare,
  judgePickupTime,
  pickupTimeLimits,
  vehicleClassSchema,
  type ParsedInputOf,
  type Quote,
  type Rules,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { FreeDriver } from '../../dao/driver-dao';
import {
  claimExpiredQuote,
  deleteExpiredQuotes,
  findHeldQuote,
  insertQuote,
  type QuoteRow,
} from '../../dao/taxi-quote-dao';
import { secondsAt } from '../../map/timeline';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { sumOpenDues } from '../money/dues';
import { routeTrip } from '../places/route-trip';
import { findNearestDrivers } from './nearest-drivers';
import { pickupOf } from './trip-rules';

const ROAD_PER_STRAIGHT_LINE = 1.35;
// Exact distances from three quotes would tell anyone where a waiting driver is parked.
const DISTANCE_STEP_M = 100;

/**
 * A quote's route and fares are fixed, while these details are loaded again each time it is shown.
 */
interface LiveDetails {
  nearest: FreeDriver[];
  duesPaise: number;
}

export async function createQuote(
  ctx: Context,
  riderId: string,
  input: ParsedInputOf<'createQuote'>,
): Promise<Quote> {
  const { stops } = input;
  const now = ctx.clock.now();
  const scheduledAt = input.scheduledAt ? new Date(input.scheduledAt) : null;
  if (scheduledAt) requirePickupTime(ctx.rules, scheduledAt, now);

  const [route, liveDetails] = await Promise.all([
    routeTrip(ctx, stops, scheduledAt ?? now),
    loadLiveDetails(ctx, { riderId, stops, scheduledAt }),
  ]);
  const expiresAt = addSeconds(now, ctx.rules.taxi.quoteHoldS);
  const quote = { ...route, riderId, stops, scheduledAt, rates: ctx.rules.fares, expiresAt };
  return toQuote({ ...quote, id: await insertQuote(ctx.db, quote) }, liveDetails);
}

export async function getQuote(ctx: Context, riderId: string, id: string): Promise<Quote> {
  const quote = await findHeldQuote(ctx.db, riderId, id, ctx.clock.now());
  if (!quote) throw new Refusal('not_found');
  return toQuote(quote, await loadLiveDetails(ctx, quote));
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
  quote: Pick<QuoteRow, 'riderId' | 'stops' | 'scheduledAt'>,
): Promise<LiveDetails> {
  const { riderId, scheduledAt } = quote;
  const classes = vehicleClassSchema.options;
  const wanted = { centre: pickupOf(quote), classes, exceptIds: [riderId] };
  const [nearest, duesPaise] = await Promise.all([
    scheduledAt ? [] : findNearestDrivers(ctx, ctx.db, wanted),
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
    fares: vehicleClassSchema.options.map((vehicleClass) => {
      const driver = nearest.find((free) => free.vehicleClass === vehicleClass);
      return {
        vehicleClass,
        fareEstimatePaise: computeFare(rates[vehicleClass], distanceM, durationS).farePaise,
        nearestDriver: driver ? estimateApproach(driver, quote) : null,
      };
    }),
    duesPaise,
    expiresAt: quote.expiresAt.toISOString(),
  };
}

/**
 * Estimates the driver's time to the pickup without routing, at the pace of the first part of the
 * trip.
 */
function estimateApproach(
  driver: FreeDriver,
  quote: QuoteRow,
): { distanceM: number; etaS: number } {
  const distanceM = Math.max(1, Math.round(driver.distanceM / DISTANCE_STEP_M)) * DISTANCE_STEP_M;
  const roadM = distanceM * ROAD_PER_STRAIGHT_LINE;
  const stretchM = Math.min(roadM, quote.distanceM);
  const etaS = Math.round((secondsAt(quote.timeline, stretchM) * roadM) / stretchM);
  return { distanceM, etaS };
}
