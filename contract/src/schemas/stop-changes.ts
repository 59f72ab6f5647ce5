import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { stopsSchema } from './places';
import { waitSchema } from './taxi-options';

/** Describes a live taxi trip as it would be with other stops, from its pickup to its end. */
export const stopsQuoteSchema = z.object({
  stops: stopsSchema,
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  wait: waitSchema.nullable(),
  hasTolls: z.boolean(),
  fareEstimatePaise: z.int(),
  mustDriverAgree: z.boolean(),
});
export type StopsQuote = z.infer<typeof stopsQuoteSchema>;

/** A stop request is a change of stops that takes effect only if the driver agrees. */
export const stopRequestSchema = z.object({
  id: idSchema,
  status: z.enum(['open', 'declined', 'unanswered']),
  endsAt: timestampSchema,
  stops: stopsSchema,
  addedM: z.int(),
  fareEstimatePaise: z.int(),
});
export type StopRequest = z.infer<typeof stopRequestSchema>;

export const stopChangeSchema = z.object({
  at: timestampSchema,
  previousStops: stopsSchema,
  stops: stopsSchema,
  previousEstimatePaise: z.int(),
  fareEstimatePaise: z.int(),
});
export type StopChange = z.infer<typeof stopChangeSchema>;
