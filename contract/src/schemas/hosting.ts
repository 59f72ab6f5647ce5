import { z } from 'zod';
import { bookingSchema, matchedRideSchema, rideSchema } from './carpool';
import { idSchema, timestampSchema } from './common';
import { placeSchema } from './places';

export const MAX_REQUESTS_AT_ONCE = 100;

export const rideSeriesSchema = z.object({
  id: idSchema,
  destination: placeSchema,
  /** 0 is Sunday. */
  weekdays: z.array(z.int()),
  /** Extending the series adds this many weeks. */
  weeks: z.int(),
  lastDepartAt: timestampSchema,
  isAboutToEnd: z.boolean(),
});
export type RideSeries = z.infer<typeof rideSeriesSchema>;

/** Counts what "this and the following" takes in besides the ride itself. */
export const followingRidesSchema = z.object({
  ridesToEdit: z.int(),
  ridesToCancel: z.int(),
  bookingsToCancel: z.int(),
});
export type FollowingRides = z.infer<typeof followingRidesSchema>;

export const seriesEditSchema = z.object({
  ride: rideSchema,
  /** The rides that leave at these times were left as they were, because of their bookings. */
  unchangedDepartures: z.array(timestampSchema),
});
export type SeriesEdit = z.infer<typeof seriesEditSchema>;

export const seatSwapSchema = z.object({
  /** This is the best seat to take instead of the taxi. Its `taxiFarePaise` is the trip's estimate. */
  ride: matchedRideSchema.nullable(),
  /** The rider has asked for this seat, and the taxi stays booked until it is confirmed. */
  request: bookingSchema.nullable(),
});
export type SeatSwap = z.infer<typeof seatSwapSchema>;

export const wayBackSchema = z.object({ stops: z.array(placeSchema), vehicleId: idSchema });
export type WayBack = z.infer<typeof wayBackSchema>;
