import { z } from 'zod';
import { publicUserSchema } from './account';
import { amountPaiseSchema, dateSchema, idSchema, text, timestampSchema } from './common';
import { coPassengerSchema } from './companions';
import { paymentChoiceSchema, paymentMethodSchema, paymentSchema } from './money';
import { inQuery, latLonSchema, latSchema, lonSchema, placeSchema, stopsSchema } from './places';
import { businessTagSchema } from './receipts';
import { vehicleSchema } from './verification';

export const MAX_SEATS = 6;
export const MAX_REPEAT_WEEKS = 4;
export const MAX_TAXI_FARE_TIMES = 200;
export const MAX_RIDE_NOTE_LENGTH = 300;
export const MAX_RIDE_CANCEL_REASON_LENGTH = 200;

export const seatsSchema = z
  .int('invalid_seats')
  .min(1, 'invalid_seats')
  .max(MAX_SEATS, 'invalid_seats');

/** A host sees this plan of a route before publishing the ride. */
export const ridePlanSchema = z.object({
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  /** These prices are whole rupees inside the allowed range. */
  price: z.object({ minPaise: z.int(), maxPaise: z.int(), suggestedPaise: z.int() }),
  /** `insertAt` is the index in `stops` that keeps the route in order. */
  suggestedStops: z.array(z.object({ place: placeSchema, insertAt: z.int() })),
  /** These fill the stops that the host has not used. They are in the order of the route. */
  recommendedStops: z.array(placeSchema),
  /** Lists the host's own stops and the recommended ones together, ready to publish. */
  stopsWithRecommended: z.array(placeSchema),
});
export type RidePlan = z.infer<typeof ridePlanSchema>;

export const rideDetailsSchema = z.object({
  stops: stopsSchema,
  departAt: timestampSchema,
  seatsTotal: seatsSchema,
  pricePerSeatPaise: amountPaiseSchema,
  vehicleId: idSchema,
  instantBook: z.boolean(),
  note: text(MAX_RIDE_NOTE_LENGTH).default(''),
  verifiedOnly: z.boolean().default(false),
  /** If this is left out, a new ride is open to all, and an edited one stays as it was. */
  womenOnly: z.boolean().optional(),
});
export type RideDetails = z.infer<typeof rideDetailsSchema>;

export const rideOfferSchema = rideDetailsSchema.extend({
  /**
   * Runs the ride on these weekdays only (0 is Sunday), for this many weeks from `departAt`.
   */
  repeat: z
    .object({
      weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
      weeks: z.int().min(1).max(MAX_REPEAT_WEEKS),
    })
    .optional(),
  /** Adds a return ride with the stops reversed. Repeated rides return after the same interval. */
  returnAt: timestampSchema.optional(),
  /** The return takes these stops instead, for when the way back follows other roads. */
  returnStops: stopsSchema.optional(),
});
export type RideOffer = z.infer<typeof rideOfferSchema>;

/** Describes how one passenger's journey fits a ride. */
const rideMatchSchema = z.object({
  pickupIdx: z.int(),
  dropIdx: z.int(),
  boardingPoint: placeSchema,
  boardAt: timestampSchema,
  dropAt: timestampSchema,
  /** This is the distance from the passenger's origin to the boarding point. */
  toBoardingM: z.int(),
  /** This is the distance from the stop where they get out to their destination. */
  fromDropM: z.int(),
  /**
   * This is what a Mini taxi is quoted for the passenger's journey at `boardAt`. It is 0 when no
   * taxi can be quoted, or the search skipped it.
   */
  taxiFarePaise: z.int(),
});
export type RideMatch = z.infer<typeof rideMatchSchema>;

export const rideStatusSchema = z.enum(['open', 'full', 'started', 'completed', 'cancelled']);
export type RideStatus = z.infer<typeof rideStatusSchema>;

export const rideSchema = rideDetailsSchema.extend({
  id: idSchema,
  status: rideStatusSchema,
  hostId: idSchema,
  host: publicUserSchema,
  vehicle: vehicleSchema,
  seatsLeft: z.int(),
  womenOnly: z.boolean(),
  /** These are the others who have seats. A ride in a list has null here. */
  coPassengers: z.array(coPassengerSchema).nullable(),
  /** A seat can be paid by UPI only if the host has a UPI ID. */
  acceptsUpi: z.boolean(),
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  /** Gives the time that the car is expected at each stop. */
  stopTimes: z.array(timestampSchema),
  nextStopIdx: z.int(),
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  drivenPolyline: z.string().nullable(),
  cancellation: z
    .object({ by: z.enum(['host', 'staff', 'not_started']), reason: z.string() })
    .nullable(),
  /** It is set when the caller named an origin and a destination that fit the ride. */
  match: rideMatchSchema.nullable(),
  /** Only the host is told which series a repeated ride belongs to. */
  seriesId: idSchema.nullable(),
  /** Only the host receives these details. */
  hosting: z
    .object({
      openRequests: z.int(),
      /** Route, time and price are fixed while someone has a live booking. */
      canEditRoute: z.boolean(),
      grossPaise: z.int(),
      commissionPaise: z.int(),
      earningsPaise: z.int(),
    })
    .nullable(),
});
export type CarpoolRide = z.infer<typeof rideSchema>;

export const matchedRideSchema = rideSchema.extend({
  match: rideMatchSchema,
  /** Says whether the caller has asked for a seat on this ride, has one, or was turned down. */
  ownBooking: z.enum(['requested', 'confirmed', 'rejected']).nullable(),
});
export type MatchedRide = z.infer<typeof matchedRideSchema>;

/** A search lists the rides that leave on its day. This says what it leaves out. */
export const otherRideDaysSchema = z.object({
  /** This is the nearest day on which a fitting ride leaves, which may be the searched day. */
  nearestDate: dateSchema.nullable(),
  /** These rides leave before the searched day, and reach the passenger on it. */
  overnightRides: z.array(matchedRideSchema),
});
export type OtherRideDays = z.infer<typeof otherRideDaysSchema>;

export const journeyQuerySchema = z.object({
  fromLat: inQuery(latSchema),
  fromLon: inQuery(lonSchema),
  toLat: inQuery(latSchema),
  toLon: inQuery(lonSchema),
});

export const seatRequestSchema = paymentChoiceSchema.extend({
  seats: seatsSchema,
  origin: placeSchema,
  destination: placeSchema,
  /** The passenger saw this total. The booking is refused if the host has changed it since. */
  expectedAmountPaise: amountPaiseSchema.optional(),
  /** The passenger saw this boarding time. The booking is refused if it has changed since. */
  expectedBoardAt: timestampSchema.optional(),
  /** The passenger saw these two ends. The booking is refused if either has moved since. */
  expectedEnds: z.object({ boardingPoint: latLonSchema, dropStop: latLonSchema }).optional(),
});
export type SeatRequest = z.infer<typeof seatRequestSchema>;

export const bookingStatusSchema = z.enum([
  'requested',
  'confirmed',
  'rejected',
  'cancelled',
  'completed',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** Says why a booking was rejected or cancelled. */
const bookingReasonSchema = z.enum([
  'host_rejected',
  'expired',
  'no_seats',
  'payment_failed',
  'ride_started',
  'passenger_cancelled',
  'staff_cancelled',
  'host_cancelled',
  'ride_not_started',
  'not_picked_up',
  'never_came',
  'host_late',
  'did_not_ride',
]);
export type BookingReason = z.infer<typeof bookingReasonSchema>;

/** A verdict says whether the car's pings show that a booking's passenger was carried. */
export const seatVerdictSchema = z.enum(['carried', 'never_came', 'unknown']);
export type SeatVerdict = z.infer<typeof seatVerdictSchema>;

export const liveSeatVerdictSchema = z.object({
  bookingId: idSchema,
  /** This would be the verdict if the ride ended now. */
  verdict: seatVerdictSchema,
  /** The car has been at the boarding point, whether or not it stopped. */
  hasComeBy: z.boolean(),
});
export type LiveSeatVerdict = z.infer<typeof liveSeatVerdictSchema>;

export const bookingSchema = rideMatchSchema.extend({
  id: idSchema,
  status: bookingStatusSchema,
  reason: bookingReasonSchema.nullable(),
  rideId: idSchema,
  passengerId: idSchema,
  passenger: publicUserSchema,
  seats: z.int(),
  dropStop: placeSchema,
  /** The passenger searched for this journey. The host does not receive it. */
  journey: z.object({ origin: placeSchema, destination: placeSchema }).nullable(),
  /** It is set once the booking is completed, or refunded when the ride completes. */
  verdict: seatVerdictSchema.nullable(),
  /** Says where the car was, if the ride was cancelled after this passenger had boarded. */
  strandedPlace: placeSchema.nullable(),
  /** The passenger said "I didn't ride" at this time. The host does not receive it. */
  deniedAt: timestampSchema.nullable(),
  /** The seat was asked for in place of this scheduled taxi. The host does not receive it. */
  replacesTripId: idSchema.nullable(),
  /** Only the passenger receives this. */
  business: businessTagSchema.nullable(),
  amountPaise: z.int(),
  paymentMethod: paymentMethodSchema,
  payments: z.array(paymentSchema),
  /** While a card charge has no outcome, the booking stays `requested` and its seats are held. */
  isCharging: z.boolean(),
  /** An unanswered request, or a hold on seats, expires at this time. */
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const newRideAlertSchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  date: dateSchema,
  seats: seatsSchema,
  womenOnly: z.boolean().default(false),
});
export const rideAlertSchema = newRideAlertSchema.extend({ id: idSchema });
export type RideAlert = z.infer<typeof rideAlertSchema>;
