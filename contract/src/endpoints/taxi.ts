import { z } from 'zod';
import { cleanTypedText } from '../rules/typed-text';
import { byIdSchema, emptySchema, idSchema, pageOf, timestampSchema } from '../schemas/common';
import { latLonQuerySchema, placeSchema, stopsSchema } from '../schemas/places';
import { stopsQuoteSchema } from '../schemas/stop-changes';
import {
  cancelReasonSchema,
  driverEarningsSchema,
  driverStateSchema,
  nearbyCarSchema,
  quoteSchema,
  savedPlaceFareSchema,
  taxiOrderSchema,
  taxiTripSchema,
} from '../schemas/taxi';
import { MAX_WAIT_S } from '../schemas/taxi-options';
import { vehicleClassSchema } from '../schemas/verification';
import type { Endpoints } from './endpoint';

export const taxiEndpoints = {
  listNearbyCars: {
    summary: 'Roughly where the free taxis near a position are',
    method: 'get',
    path: '/taxi/nearby-cars',
    input: latLonQuerySchema,
    reply: pageOf(nearbyCarSchema),
  },
  listSavedPlaceFares: {
    summary: 'The time and fare from a position to Home and to Work',
    method: 'get',
    path: '/taxi/saved-place-fares',
    input: latLonQuerySchema.extend({
      vehicleClass: vehicleClassSchema.default('mini'),
      scheduledAt: timestampSchema.optional(),
    }),
    reply: pageOf(savedPlaceFareSchema),
  },
  createQuote: {
    summary: 'Route a trip and price it in each class',
    method: 'post',
    path: '/taxi/quotes',
    input: z.object({
      stops: stopsSchema,
      scheduledAt: timestampSchema.nullish(),
      /** Makes the trip there and back: the car waits this long at the last stop, and returns. */
      waitS: z.int().min(0).max(MAX_WAIT_S).nullish(),
    }),
    reply: quoteSchema,
    limit: 'quotes',
  },
  getQuote: {
    summary: 'A quote that still holds, with the drivers who are near now',
    method: 'get',
    path: '/taxi/quotes/:id',
    input: byIdSchema,
    reply: quoteSchema,
  },
  bookTaxi: {
    summary: 'Book a quote',
    method: 'post',
    path: '/taxi/trips',
    input: taxiOrderSchema,
    reply: taxiTripSchema,
    idempotent: true,
    limit: 'booking',
  },
  getTaxiTrip: {
    summary: 'A trip, for its rider or its driver',
    method: 'get',
    path: '/taxi/trips/:id',
    input: byIdSchema,
    reply: taxiTripSchema,
  },
  changeTaxiTrip: {
    summary: 'Move a scheduled trip to a fresh quote',
    method: 'put',
    path: '/taxi/trips/:id',
    input: taxiOrderSchema.extend({ id: idSchema }),
    reply: taxiTripSchema,
    limit: 'booking',
  },
  quoteStops: {
    summary: 'The estimate of a live trip with other stops; nothing is changed',
    method: 'post',
    path: '/taxi/trips/:id/stops/quote',
    input: byIdSchema.extend({ stops: stopsSchema }),
    reply: stopsQuoteSchema,
    limit: 'quotes',
  },
  changeStops: {
    summary: 'Change the drop-off or the stops ahead; a much longer route waits for the driver',
    method: 'put',
    path: '/taxi/trips/:id/stops',
    input: byIdSchema.extend({ stops: stopsSchema }),
    reply: taxiTripSchema,
    limit: 'booking',
  },
  answerStopRequest: {
    summary: 'The driver agrees to a much longer route, or declines it',
    method: 'post',
    path: '/taxi/trips/:id/stops/answer',
    input: byIdSchema.extend({ requestId: idSchema, agrees: z.boolean() }),
    reply: taxiTripSchema,
  },
  acceptOffer: {
    summary: 'The driver accepts the trip that is on offer to them',
    method: 'post',
    path: '/taxi/trips/:id/accept',
    input: byIdSchema,
    reply: emptySchema,
  },
  declineOffer: {
    summary: 'The driver declines the trip that is on offer to them',
    method: 'post',
    path: '/taxi/trips/:id/decline',
    input: byIdSchema,
    reply: emptySchema,
  },
  arriveAtPickup: {
    summary: 'The driver has reached the pickup',
    method: 'post',
    path: '/taxi/trips/:id/arrive',
    input: byIdSchema,
    reply: taxiTripSchema,
  },
  startTaxiTrip: {
    summary: 'Start with the rider’s PIN',
    method: 'post',
    path: '/taxi/trips/:id/start',
    input: byIdSchema.extend({
      pin: z
        .string('invalid_pin')
        .overwrite(cleanTypedText)
        .regex(/^\d{4}$/, 'invalid_pin'),
    }),
    reply: taxiTripSchema,
  },
  endTaxiTrip: {
    summary: 'End a trip in progress and bill it, as its driver or its rider',
    method: 'post',
    path: '/taxi/trips/:id/end',
    input: byIdSchema.extend({
      /** The driver sends the time that they tapped End, since they may have had no signal then. */
      at: timestampSchema.nullish(),
      /**
       * The rider sends the place where they got out. It counts only if the driver's phone is
       * silent.
       */
      place: placeSchema.nullish(),
      /** The driver sends what they paid for tolls and parking, up to `maxTollsPaise`. */
      tollsPaise: z.int('invalid_amount').min(0, 'invalid_amount').nullish(),
    }),
    reply: taxiTripSchema,
  },
  keepRiding: {
    summary: 'The rider is still riding, so a meter that stopped by itself runs on',
    method: 'post',
    path: '/taxi/trips/:id/still-riding',
    input: byIdSchema,
    reply: taxiTripSchema,
  },
  cancelTaxiTrip: {
    summary: 'Cancel; refused if the fee has risen above `acceptedFeePaise`',
    method: 'post',
    path: '/taxi/trips/:id/cancel',
    input: byIdSchema.extend({
      reason: cancelReasonSchema.default('other'),
      acceptedFeePaise: z.int().min(0).optional(),
    }),
    reply: taxiTripSchema,
  },
  getDriverState: {
    summary: 'Whether the driver is online, and their offer or trip',
    method: 'get',
    path: '/driver',
    input: emptySchema,
    reply: driverStateSchema,
  },
  getDriverEarnings: {
    summary: 'Today’s and this week’s takings',
    method: 'get',
    path: '/driver/earnings',
    input: emptySchema,
    reply: driverEarningsSchema,
  },
} satisfies Endpoints;
