import type { Context } from '@humraah/backend/context';
import { authenticate } from '@humraah/backend/middleware/authenticate';
import { parseInput } from '@humraah/backend/refusal/parse-input';
import { takeDuty } from '@humraah/backend/service/tracking/duty';
import { identifyCaller, openSession } from '@humraah/backend/service/user/sessions';
import type { Router } from 'express';
import { z } from 'zod';
import { TAXI_MISHAPS, type TaxiMishap } from './client/taxi-mishaps';
import type { Simulation } from './simulated/simulation';

const choiceSchema = z.object({ mishap: z.enum(Object.keys(TAXI_MISHAPS) as TaxiMishap[]) });

/** Adds the routes that let one person see what happens when a taxi trip goes wrong. */
export function addMishapRoutes(router: Router, ctx: Context, { taxiDrivers }: Simulation): void {
  router.get('/dev/taxi-mishap', (_request, response) => {
    response.json(taxiDrivers);
  });

  router.post('/dev/taxi-mishap', (request, response) => {
    taxiDrivers.mishap = parseInput(choiceSchema, request.body).mishap;
    response.json(taxiDrivers);
  });

  router.post('/dev/second-phone', async (request, response) => {
    const { userId } = await authenticate(ctx, request);
    const token = await openSession(ctx.db, userId, ctx.clock.now());
    await takeDuty(ctx, await identifyCaller(ctx, token));
    response.json({});
  });
}
