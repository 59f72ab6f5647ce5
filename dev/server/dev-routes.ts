import type { Server } from '@humraah/backend/create-server';
import { parseInput } from '@humraah/backend/refusal/parse-input';
import { latLonQuerySchema, stopsSchema } from '@humraah/contract';
import type { Router } from 'express';
import { z } from 'zod';
import { devUserInputSchema } from './client/dev-user';
import { createUser } from './create-user';
import type { DevClock } from './dev-clock';
import { jumpAhead } from './jump-ahead';
import type { Simulation } from './simulated/simulation';

const advanceSchema = z.object({
  advanceS: z
    .number()
    .min(0)
    .max(400 * 86_400),
});

interface DevParts {
  clock: DevClock;
  simulation?: Simulation;
}

export function addDevRoutes(
  router: Router,
  { ctx, sweeper, io }: Server,
  { clock, simulation }: DevParts,
): void {
  router.post('/dev/clock', async (request, response) => {
    const { advanceS } = parseInput(advanceSchema, request.body);
    if (simulation) await simulation.liveThrough(advanceS);
    else await jumpAhead(ctx, { clock, sweeper }, advanceS);
    await clock.keep?.(ctx.db);
    await sweeper.sweepNow();
    io.emit('clock', { now: clock.now().toISOString() });
    response.set('X-Server-Time', String(clock.now().getTime())).json({ now: clock.now() });
  });

  // This runs before the real route, so that the quote already finds simulated drivers nearby.
  router.post('/taxi/quotes', async (request, _response, next) => {
    const stops = stopsSchema.safeParse(request.body?.stops);
    if (stops.success) await simulation?.expectBooking(stops.data);
    next();
  });

  router.get('/taxi/nearby-cars', async (request, _response, next) => {
    const position = latLonQuerySchema.safeParse(request.query);
    if (position.success) await simulation?.parkDriversAround(position.data);
    next();
  });

  router.post('/dev/users', async (request, response) => {
    response.json(await createUser(ctx, parseInput(devUserInputSchema, request.body ?? {})));
  });
}
