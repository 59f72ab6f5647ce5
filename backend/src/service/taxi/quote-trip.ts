import {
  computeFare,
  judgePickupTime,
  vehicleClassSchema,
  type ParsedInputOf,
  type Quote,
  type Rules,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { FreeDriver } from '../../dao/driver-dao';
import { claimExpiredQuote, deleteExpiredQuotes, insertQuote } from '../../dao/taxi-quote-dao';
import type { Route } from '../../map/route';
import { secondsAt } from '../../map/timeline';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { sumOpenDues } from '../money/dues';
import { routeTrip } from '../shared/route-trip';
import { findNearestDrivers } from './nearest-drivers';
import { pickupOf } from './trip-rules';

const ROAD_PER_STRAIGHT_LINE = 1.35;
// Exact distances from three quotes would tell anyone where a waiting driver is parked.
const DISTANCE_STEP_M = 100;

export async function quoteTrip(
  ctx: Context,
  riderId: string,
  wish: ParsedInputOf<'createQuote'>,
): Promise<Quote> {
  const { stops } = wish;
  const now = ctx.clock.now();
  const scheduledAt = wish.scheduledAt ? new Date(wish.scheduledAt) : null;
  if (scheduledAt) requirePickupTime(ctx.rules, scheduledAt, now);

  const classes = vehicleClassSchema.options;
  const [route, nearest, duesPaise] = await Promise.all([
    routeTrip(ctx, stops, scheduledAt ?? now),
    scheduledAt
      ? []
      : findNearestDrivers(ctx, ctx.db, { centre: pickupOf(wish), classes, exceptIds: [riderId] }),
    sumOpenDues(ctx.db, riderId),
  ]);

  const rates = ctx.rules.fares;
  const expiresAt = addSeconds(now, ctx.rules.taxi.quoteHoldS);
  const id = await insertQuote(ctx.db, { ...route, riderId, stops, scheduledAt, rates, expiresAt });

  const { distanceM, durationS, polyline } = route;
  return {
    id,
    stops,
    scheduledAt: scheduledAt?.toISOString() ?? null,
    distanceM,
    durationS,
    polyline,
    fares: classes.map((vehicleClass) => {
      const driver = nearest.find((free) => free.vehicleClass === vehicleClass);
      return {
        vehicleClass,
        fareEstimatePaise: computeFare(rates[vehicleClass], distanceM, durationS).farePaise,
        nearestDriver: driver ? estimateApproach(driver, route) : null,
      };
    }),
    duesPaise,
    expiresAt: expiresAt.toISOString(),
  };
}

export const quoteExpiry: Deadline = {
  name: 'quote expiry',
  claim: claimExpiredQuote,
  fire: (ctx, tx) => deleteExpiredQuotes(tx, ctx.clock.now()),
};

function requirePickupTime(rules: Rules, pickupAt: Date, now: Date): void {
  const verdict = judgePickupTime(rules, pickupAt, now);
  if (verdict === 'ok') return;
  throw new Refusal(`pickup_${verdict}`, {
    minutes: Math.ceil(rules.taxi.scheduleMinAheadS / 60),
    days: Math.floor(rules.taxi.scheduleMaxAheadS / 86_400),
  });
}

/** Spares a route per class: the driver is taken to come at the pace of the trip's first stretch. */
function estimateApproach(driver: FreeDriver, route: Route): { distanceM: number; etaS: number } {
  const distanceM = Math.max(1, Math.round(driver.distanceM / DISTANCE_STEP_M)) * DISTANCE_STEP_M;
  const roadM = distanceM * ROAD_PER_STRAIGHT_LINE;
  const stretchM = Math.min(roadM, route.distanceM);
  const etaS = Math.round((secondsAt(route.timeline, stretchM) * roadM) / stretchM);
  return { distanceM, etaS };
}
