import { z } from 'zod';
import { publicUserSchema } from './account';
import { idSchema, timestampSchema } from './common';
import { paymentChoiceSchema, paymentMethodSchema, paymentSchema } from './money';
import { latLonSchema, pickupNoteSchema, placeSchema, stopsSchema } from './places';
import { businessTagSchema } from './receipts';
import { stopChangeSchema, stopRequestSchema } from './stop-changes';
import { guestSchema, tripGuestSchema, waitSchema } from './taxi-options';
import { vehicleClassSchema, vehicleSchema } from './verification';

/** Gives, for each stop, the nearest place where a car may stop. */
const roadsidePointsSchema = z.array(latLonSchema);

export const quoteSchema = z.object({
  id: idSchema,
  stops: stopsSchema,
  scheduledAt: timestampSchema.nullable(),
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  /** The duration and the fares include this wait. */
  wait: waitSchema.nullable(),
  roadsidePoints: roadsidePointsSchema,
  /** Whether the route uses a toll road. Tolls are not part of the fares. */
  hasTolls: z.boolean(),
  fares: z.array(
    z.object({
      vehicleClass: vehicleClassSchema,
      fareEstimatePaise: z.int(),
      nearestDriver: z.object({ distanceM: z.int(), etaS: z.int() }).nullable(),
    }),
  ),
  /** This trip will collect these earlier dues on top of its fare. */
  duesPaise: z.int(),
  expiresAt: timestampSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

/** The position and the heading stand for a square of the map, and are not the car's own. */
export const nearbyCarSchema = latLonSchema.extend({ heading: z.int() });
export type NearbyCar = z.infer<typeof nearbyCarSchema>;

export const savedPlaceFareSchema = z.object({
  savedPlaceId: idSchema,
  durationS: z.int(),
  fareEstimatePaise: z.int(),
});
export type SavedPlaceFare = z.infer<typeof savedPlaceFareSchema>;

export const taxiOrderSchema = paymentChoiceSchema.extend({
  quoteId: idSchema,
  vehicleClass: vehicleClassSchema,
  pickupNote: pickupNoteSchema.optional(),
  /** Only women are offered the trip. A change that leaves this out keeps the earlier choice. */
  womanDriver: z.boolean().optional(),
  /** When a scheduled trip is changed, these two stay as they were unless they are sent. */
  guest: guestSchema.nullish(),
  keepSearching: z.boolean().optional(),
});
export type TaxiOrder = z.infer<typeof taxiOrderSchema>;

export const taxiStatusSchema = z.enum([
  'requested',
  'scheduled',
  'assigned',
  'arriving',
  'in_progress',
  'completed',
  'cancelled',
  'no_driver',
]);
export type TaxiStatus = z.infer<typeof taxiStatusSchema>;

export const riderCancelReasons = [
  'plans_changed',
  'wait_too_long',
  'wrong_pickup',
  'driver_asked',
  'other',
] as const;
export const driverCancelReasons = [
  'rider_no_show',
  'cannot_reach_pickup',
  'vehicle_trouble',
  'rider_asked',
  'other',
] as const;
export const cancelReasonSchema = z.enum([...riderCancelReasons, ...driverCancelReasons]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

/**
 * Says why a driver left a trip that they had accepted. The driver or the server gives the reason.
 */
export const giveUpReasonSchema = z.enum([
  ...cancelReasonSchema.options,
  'driver_silent',
  'driver_not_coming',
]);
export type GiveUpReason = z.infer<typeof giveUpReasonSchema>;

const meterStopSchema = z.object({
  reason: z.enum(['left_drop_off', 'stayed_at_drop_off']),
  at: timestampSchema,
  /** The server ends the trip at this time, unless the rider says that they are still riding. */
  endsAt: timestampSchema,
});
export type MeterStop = z.infer<typeof meterStopSchema>;

export const endedBySchema = z.enum(['driver', 'rider', 'staff', 'server']);

const tripEndingSchema = z.object({
  by: endedBySchema,
  /**
   * Says how far the trip is billed. `as_asked` bills up to where the car was when the trip was
   * ended. If the driver's phone was silent, `last_seen` bills up to its last ping, and
   * `billed_by_road` adds the road distance from there.
   */
  reason: z.enum([
    'as_asked',
    'last_seen',
    'billed_by_road',
    ...meterStopSchema.shape.reason.options,
  ]),
  /** It is set when the trip ended somewhere other than its drop-off. */
  place: placeSchema.nullable(),
  /** The car came to the drop-off without going to these stops. */
  skippedStopIdxs: z.array(z.int()).optional(),
});
export type TripEnding = z.infer<typeof tripEndingSchema>;

const billSchema = z.object({
  basePaise: z.int(),
  distancePaise: z.int(),
  timePaise: z.int(),
  roundingPaise: z.int(),
  /** Staff added this to the metered fare. It is negative when they took something off. */
  correctionPaise: z.int(),
  farePaise: z.int(),
  /** The driver paid this for tolls and parking. It is outside the fare and inside the total. */
  tollsPaise: z.int(),
  /** This trip collects these earlier debts with its fare. */
  duesPaise: z.int(),
  /** A later trip collects this part of the fare and tolls, so it counts in that trip's total instead. */
  carriedOverPaise: z.int(),
  totalPaise: z.int(),
  /** It is `quote` when the driver's phone left no usable trace. */
  distanceSource: z.enum(['meter', 'quote']),
  /** Explains a fare that is far from its quote. Negative numbers mean shorter and cheaper. */
  difference: z
    .object({ distanceM: z.int(), distancePaise: z.int(), durationS: z.int(), timePaise: z.int() })
    .nullable(),
});
export type Bill = z.infer<typeof billSchema>;

export const taxiTripSchema = z.object({
  id: idSchema,
  status: taxiStatusSchema,
  riderId: idSchema,
  /** The driver of a guest's trip gets the guest's name here, since that is whom they meet. */
  rider: publicUserSchema,
  guest: tripGuestSchema.nullable(),
  driverId: idSchema.nullable(),
  driver: publicUserSchema.nullable(),
  vehicle: vehicleSchema.nullable(),
  vehicleClass: vehicleClassSchema,
  stops: stopsSchema,
  roadsidePoints: roadsidePointsSchema,
  /** Gives the time that the car reached each stop, or on a scheduled trip the expected time. */
  stopTimes: z.array(timestampSchema.nullable()),
  pickupNote: z.string(),
  /** The rider asked for a woman driver. It is false for anyone else who sees the trip. */
  womanDriver: z.boolean(),
  /** The car is heading for this stop. It is 0 until the trip starts. */
  nextStopIdx: z.int(),
  distanceM: z.int(),
  durationS: z.int(),
  polyline: z.string(),
  /** The duration and the estimate include this wait. */
  wait: waitSchema.nullable(),
  /** Lists the changes of stops since a driver accepted, oldest first. */
  stopChanges: z.array(stopChangeSchema),
  stopRequest: stopRequestSchema.nullable(),
  /** Only the rider receives the PIN. */
  pin: z.string().optional(),
  pinLockedUntil: timestampSchema.nullable(),

  createdAt: timestampSchema,
  scheduledAt: timestampSchema.nullable(),
  /** The search for a scheduled trip's driver begins at this time. */
  dispatchAt: timestampSchema.nullable(),
  search: z
    .object({
      endsAt: timestampSchema,
      driversAsked: z.int(),
      isAskingDriver: z.boolean(),
      hasLostDriver: z.boolean(),
    })
    .nullable(),
  /** Whether a scheduled trip that finds no driver is booked again by itself. */
  keepSearching: z.boolean(),
  /** Names the trip that took this one's place when it was booked again. */
  rebookedAsId: idSchema.nullable(),
  assignedAt: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
  /** Whether the car's position shows it at the pickup. A tap on "I've arrived" does not. */
  isDriverAtPickup: z.boolean(),
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  /**
   * It is set once the meter has stopped by itself, because the driver did not tap End at the
   * drop-off.
   */
  meterStop: meterStopSchema.nullable(),
  ending: tripEndingSchema.nullable(),

  freeCancelUntil: timestampSchema.nullable(),
  /** From this time, the waiting driver may cancel because the rider did not come. */
  noShowFrom: timestampSchema.nullable(),
  cancellation: z
    .object({
      by: z.enum(['rider', 'driver', 'staff']),
      reason: z.enum([...cancelReasonSchema.options, 'swapped_for_seat']),
      feePaise: z.int(),
    })
    .nullable(),
  /**
   * These drivers accepted the trip and then left it. Only the rider sees them, once the trip is
   * over.
   */
  lostDrivers: z.array(z.object({ name: z.string(), reason: giveUpReasonSchema })),

  paymentMethod: paymentMethodSchema,
  cardId: idSchema.nullable(),
  fareEstimatePaise: z.int(),
  duesPaise: z.int(),
  /** The driver may still add up to this much for tolls and parking. It is 0 on most trips. */
  maxTollsPaise: z.int(),
  finalFarePaise: z.int().nullable(),
  trackedDistanceM: z.int().nullable(),
  trackedDurationS: z.int().nullable(),
  drivenPolyline: z.string().nullable(),
  bill: billSchema.nullable(),
  /** Only the rider receives this. */
  business: businessTagSchema.nullable(),
  payments: z.array(paymentSchema),
});
export type TaxiTrip = z.infer<typeof taxiTripSchema>;

export const offerSchema = z.object({
  tripId: idSchema,
  expiresAt: timestampSchema,
  rider: publicUserSchema,
  stops: stopsSchema,
  scheduledAt: timestampSchema.nullable(),
  /** This is by road, or in a straight line if the router was busy or found no road. */
  pickupDistanceM: z.int(),
  /** This is null only in an offer that was made before an upgrade. */
  pickupDurationS: z.int().nullable(),
  distanceM: z.int(),
  durationS: z.int(),
  wait: waitSchema.nullable(),
  fareEstimatePaise: z.int(),
  paymentMethod: paymentMethodSchema,
});
export type Offer = z.infer<typeof offerSchema>;

export const driverStateSchema = z.object({
  online: z.boolean(),
  vehicleId: idSchema.nullable(),
  /** The driver may go online in these vehicles. The list is empty until the driver is approved. */
  vehicles: z.array(vehicleSchema),
  offer: offerSchema.nullable(),
  /** Names the taxi trip that the driver is on. */
  tripId: idSchema.nullable(),
});
export type DriverState = z.infer<typeof driverStateSchema>;

const takingsSchema = z.object({
  trips: z.int(),
  totalPaise: z.int(),
  byMethod: z.record(paymentMethodSchema, z.int()),
});
export const driverEarningsSchema = z.object({ today: takingsSchema, week: takingsSchema });
export type DriverEarnings = z.infer<typeof driverEarningsSchema>;
