import { z } from 'zod';
import { emptySchema, idSchema, timestampSchema } from '../schemas/common';
import { notificationSchema } from '../schemas/notifications';
import { inQuery, latLonQuerySchema, MAX_STOPS_BETWEEN } from '../schemas/places';
import { offerSchema } from '../schemas/taxi';
import {
  directionsSchema,
  dutySchema,
  MAX_PINGS_PER_BATCH,
  pingSchema,
  trackingSchema,
} from '../schemas/tracking';
import type { Endpoints } from './endpoint';

export const trackingEndpoints = {
  sendPings: {
    summary: 'Deliver queued pings, and learn of any open offer',
    method: 'post',
    path: '/pings',
    input: z.object({
      // An invalid ping is read as null, so that the rest of its batch is still accepted.
      pings: z
        .array(pingSchema.nullable().catch(null))
        .max(MAX_PINGS_PER_BATCH)
        .refine((pings) => pings.length === 0 || pings.some((ping) => ping !== null)),
    }),
    reply: z.object({
      offer: offerSchema.nullable(),
      /** This is present when the rider has just changed the stops, or has asked to. */
      notification: notificationSchema.optional(),
    }),
  },
  getDuty: {
    summary: 'Whether the user’s phone should be sending pings, and for which trip',
    method: 'get',
    path: '/me/duty',
    input: emptySchema,
    reply: dutySchema,
  },
  takeDuty: {
    summary: 'Make this phone the one whose pings count',
    method: 'post',
    path: '/me/duty',
    input: emptySchema,
    reply: emptySchema,
  },
  getTracking: {
    summary: 'Where the car of a taxi trip or a carpool ride is, and its ETA',
    method: 'get',
    path: '/tracking/:tripId',
    input: z.object({ tripId: idSchema }),
    reply: trackingSchema,
  },
  getDirections: {
    summary: 'Driving steps to the next stop',
    method: 'get',
    path: '/tracking/:tripId/directions',
    input: latLonQuerySchema.extend({
      tripId: idSchema,
      heading: inQuery(z.number().min(0).max(360)).optional(),
    }),
    reply: directionsSchema,
  },
  reachStop: {
    summary: 'The driver or host has reached a stop',
    method: 'post',
    path: '/tracking/:tripId/reached',
    input: z.object({
      tripId: idSchema,
      stopIdx: z.int().min(0).max(MAX_STOPS_BETWEEN),
      /** A phone that had no signal at the stop says when it was there. */
      at: timestampSchema.optional(),
    }),
    reply: emptySchema,
  },
} satisfies Endpoints;
