import { z } from 'zod';
import type { LatLon } from '../rules/geo';
import { idSchema, timestampSchema } from './common';
import { latLonSchema, placeSchema } from './places';

// In this file a `tripId` names whatever is being driven: a taxi trip or a carpool ride.

export const MAX_PINGS_PER_BATCH = 500;

export const pingSchema = latLonSchema.extend({
  /** It is null for a driver who is waiting for a trip. */
  tripId: idSchema.nullable().default(null),
  /** An unknown heading is null, or negative as iOS reports it. */
  heading: z.number().min(-360).max(360).nullable().default(null),
  at: timestampSchema,
  accuracyM: z.number().min(0).max(1_000_000).nullish(),
  mocked: z.boolean().optional(),
});
export type Ping = z.infer<typeof pingSchema>;

/** A ping needs only six decimals, which is about 11 cm. The rest of what GPS gives is noise. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** A user is on duty while online as a driver, driving a taxi trip or hosting a started ride. */
export const dutySchema = z.object({
  isOnDuty: z.boolean(),
  tripId: idSchema.nullable(),
  /** It is present when the account is on duty on another phone, which leaves this one off duty. */
  isOnAnotherPhone: z.literal(true).optional(),
});
export type Duty = z.infer<typeof dutySchema>;

export const carLocationSchema = latLonSchema.extend({
  tripId: idSchema,
  heading: z.number().nullable(),
  at: timestampSchema,
});
export type CarLocation = z.infer<typeof carLocationSchema>;

/** Says when the car reaches the next place that matters to the user who receives it. */
export const etaSchema = z.object({
  tripId: idSchema,
  target: z.enum(['pickup', 'stop', 'dropoff']),
  etaS: z.int(),
  distanceM: z.int(),
  /** Lists every stop that is still ahead. */
  stops: z.array(z.object({ stopIdx: z.int(), etaS: z.int() })),
  /** The seconds are counted from this moment. */
  at: timestampSchema,
});
export type Eta = z.infer<typeof etaSchema>;

export const trackingSchema = z.object({
  location: carLocationSchema.nullable(),
  eta: etaSchema.nullable(),
  /** Runs from the car to where the user boards, or after boarding to where they get out. */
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
  /** This is the distance from this turn to the next. */
  distanceM: z.int(),
  /** The turn is at the polyline's point with this index. */
  startIdx: z.int(),
  legIdx: z.int(),
});
export type DrivingStep = z.infer<typeof drivingStepSchema>;

/**
 * Directions lead from the driver's position to the next stop, or to a boarding point before it.
 */
export const directionsSchema = z.object({
  stop: placeSchema,
  stopIdx: z.int(),
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  steps: z.array(drivingStepSchema),
});
export type Directions = z.infer<typeof directionsSchema>;
