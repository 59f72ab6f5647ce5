import { parseInput } from '@humraah/backend/refusal/parse-input';
import type { Router } from 'express';
import { z } from 'zod';
import type { Simulation } from './simulated/simulation';

const choiceSchema = z.object({ goFar: z.boolean() });

/** Adds the routes that let a lone driver get a trip that is long enough to offer the way back. */
export function addLongTripRoutes(router: Router, { taxiRiders }: Simulation): void {
  router.get('/dev/long-trips', (_request, response) => {
    response.json(taxiRiders);
  });

  router.post('/dev/long-trips', (request, response) => {
    taxiRiders.goFar = parseInput(choiceSchema, request.body).goFar;
    response.json(taxiRiders);
  });
}
