import { z } from 'zod';
import { emptySchema } from '../schemas/common';
import { rideCheckAnswerSchema, rideCheckSchema } from '../schemas/ride-checks';
import type { Endpoints } from './endpoint';

export const rideCheckEndpoints = {
  getOpenRideCheck: {
    summary: 'The latest ride check that waits for this user’s answer, if there is one',
    method: 'get',
    path: '/ride-checks/open',
    input: emptySchema,
    reply: z.object({ check: rideCheckSchema.nullable() }),
  },
  answerRideCheck: {
    summary: 'Answer a ride check, and any earlier one on the same trip',
    method: 'post',
    path: '/ride-checks/:id/answer',
    input: rideCheckAnswerSchema,
    reply: emptySchema,
  },
} satisfies Endpoints;
