import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { latLonSchema, placeSchema } from './places';

// In this file a `tripId` names whatever is being driven: a taxi trip or a carpool ride.

export const MAX_PINGS_PER_BATCH = 500;

export const pingSchema = latLonSchema.extend({
  /** Null for a driver who is waiting for a trip. */
  tripId: idSchema.nullable().default(null),
  /** Null, or negative as iOS has it, when unknown. */
  heading: z.number().min(-360).max(360).nullable().default(null),
  at: timestampSchema,
  accuracyM: z.number().min(0).max(1_000_000).nullish(),
  mocked: z.boolean().optional(),
});
export type Ping = z.infer<typeof pingSchema>;

/** A user is on duty while online as a driver, driving a taxi trip or hosting a started ride. */
export const dutySchema = z.object({
  isOnDuty: z.boolean(),
  tripId: idSchema.nullable(),
  /** Present when another session of the account has the duty, which leaves this one off duty. */
  isOnAnotherPhone: z.literal(true).optional(),
});
export type Duty = z.infer<typeof dutySchema>;

export const carLocationSchema = latLonSchema.extend({
  tripId: idSchema,
  heading: z.number().nullable(),
  at: timestampSchema,
});
export type CarLocation = z.infer<typeof carLocationSchema>;

/** When the car reaches the next place that matters to the user who is told. */
export const etaSchema = z.object({
  tripId: idSchema,
  target: z.enum(['pickup', 'stop', 'dropoff']),
  etaS: z.int(),
  distanceM: z.int(),
  /** Every stop still ahead. */
  stops: z.array(z.object({ stopIdx: z.int(), etaS: z.int() })),
  /** The moment that the seconds count from. */
  at: timestampSchema,
});
export type Eta = z.infer<typeof etaSchema>;

export const trackingSchema = z.object({
  location: carLocationSchema.nullable(),
  eta: etaSchema.nullable(),
  /** From the car to where the user boards or, once they have, to where they leave. */
  polyline: z.string().nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;

const drivingStepSchema = z.object({
  instruction: z.string(),
  turn: z.enum([
    'start',
    'straight',
    'slight_left',
    'left',
    'sharp_left',
    'slight_right',
    'right',
    'sharp_right',
    'u_turn',
    'roundabout',
    'arrive',
  ]),
  /** From this turn to the next. */
  distanceM: z.int(),
  /** The point of the polyline where the turn is. */
  startIdx: z.int(),
  legIdx: z.int(),
});
export type DrivingStep = z.infer<typeof drivingStepSchema>;

/** From the driver's position to their next stop, or to a boarding point that comes before it. */
export const directionsSchema = z.object({
  stop: placeSchema,
  stopIdx: z.int(),
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  steps: z.array(drivingStepSchema),
});
export type Directions = z.infer<typeof directionsSchema>;
