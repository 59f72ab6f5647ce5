import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { latLonSchema } from './places';

/** Counts the riders of one area in one hour. The position is the area's middle, and no rider's. */
export const demandSchema = latLonSchema.extend({
  kind: z.enum(['no_driver', 'scheduled']),
  areaName: z.string(),
  /** The hour begins at this time. */
  hourAt: timestampSchema,
  riders: z.int(),
});
export type Demand = z.infer<typeof demandSchema>;

export const offerRoutesSchema = z.object({
  /** It is null if no road was found from the car. */
  pickupPolyline: z.string().nullable(),
  tripPolyline: z.string(),
});
export type OfferRoutes = z.infer<typeof offerRoutesSchema>;

const figuresSchema = z.object({
  /** Counts fares and fees as the console's takings do. Tolls are not earnings. */
  earnedPaise: z.int(),
  tollsPaise: z.int(),
  /** The driver has marked this cash as received, including tolls and any dues that came with it. */
  cashPaise: z.int(),
  /** Riders still owe this, or the driver has not marked it as received. */
  toCollectPaise: z.int(),
  /** The car drove this far with a rider in it. */
  distanceM: z.int(),
});

const earningsTripSchema = figuresSchema.extend({
  id: idSchema,
  billedAt: timestampSchema,
  destination: z.string(),
  isCancelled: z.boolean(),
});
export type EarningsTrip = z.infer<typeof earningsTripSchema>;

const earningsTotalsSchema = figuresSchema.extend({ tripCount: z.int(), onlineS: z.int() });
export type EarningsTotals = z.infer<typeof earningsTotalsSchema>;

const earningsDaySchema = earningsTotalsSchema.extend({
  date: z.iso.date(),
  trips: z.array(earningsTripSchema),
});
export type EarningsDay = z.infer<typeof earningsDaySchema>;

export const earningsWeekSchema = earningsTotalsSchema.extend({
  /** Lists all seven days, from Monday. */
  days: z.array(earningsDaySchema),
});
export type EarningsWeek = z.infer<typeof earningsWeekSchema>;
