import type { Context } from '@humraah/backend/context';
import type { TaxiTripRow } from '@humraah/backend/dao/taxi-trip-dao';
import { authenticate } from '@humraah/backend/middleware/authenticate';
import { parseInput } from '@humraah/backend/refusal/parse-input';
import { Refusal } from '@humraah/backend/refusal/refusal';
import { changeStops, quoteStops } from '@humraah/backend/service/taxi/change-stops';
import { requireTrip } from '@humraah/backend/service/taxi/trip-access';
import { dropOffOf } from '@humraah/backend/service/taxi/trip-rules';
import { distanceM, type Place } from '@humraah/contract';
import type { Router } from 'express';
import { z } from 'zod';
import { RIDER_PLANS, type RiderPlan } from './client/rider-plans';
import { places } from './samples/places';
import type { Simulation } from './simulated/simulation';

const planSchema = z.object({ plan: z.enum(Object.keys(RIDER_PLANS) as RiderPlan[]) });
const changeSchema = z.object({ isFar: z.boolean() });
/** A new drop-off that was nearer than this to one of the stops would hardly show. */
const APART_M = 1000;

/** Adds the routes that let one person drive riders who have other plans than a one-way trip. */
export function addRiderRoutes(router: Router, ctx: Context, { taxiRiders }: Simulation): void {
  router.get('/dev/rider-plan', (_request, response) => {
    response.json(taxiRiders);
  });

  router.post('/dev/rider-plan', (request, response) => {
    taxiRiders.plan = parseInput(planSchema, request.body).plan;
    response.json(taxiRiders);
  });

  router.post('/dev/new-drop-off', async (request, response) => {
    const { userId } = await authenticate(ctx, request);
    await moveDropOff(ctx, userId, parseInput(changeSchema, request.body).isFar);
    response.json({});
  });
}

/** Has a driver's rider choose the nearest sample place that does, or does not, need a yes. */
async function moveDropOff(ctx: Context, driverId: string, isFar: boolean): Promise<unknown> {
  const trip = requireTrip(
    await ctx.db.row<TaxiTripRow>(
      'SELECT * FROM taxi_trips WHERE driver_id = $1 AND ended_at IS NULL',
      [driverId],
    ),
  );
  const dropOff = dropOffOf(trip);
  const candidates = Object.values<Place>(places)
    .filter((place) => trip.stops.every((stop) => distanceM(stop, place) >= APART_M))
    .sort((a, b) => distanceM(a, dropOff) - distanceM(b, dropOff));

  for (const place of candidates) {
    const change = { id: trip.id, stops: trip.stops.with(-1, place) };
    const { mustDriverAgree } = await quoteStops(ctx, trip.riderId, change);
    if (mustDriverAgree === isFar) return changeStops(ctx, trip.riderId, change);
  }
  throw new Refusal('no_route');
}
