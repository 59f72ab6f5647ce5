import { z } from 'zod';
import { emptySchema, timestampSchema } from '../schemas/common';
import { latLonSchema, latSchema, lonSchema } from '../schemas/places';
import { sosSchema, tripSafetySchema } from '../schemas/sos';
import { byTripRefSchema } from '../schemas/trip-link';
import type { Endpoints } from './endpoint';

export const sosEndpoints = {
  getTripSafety: {
    summary: 'The car and the other side of a trip, and the caller’s own SOS',
    method: 'get',
    path: '/safety/:tripRef',
    input: byTripRefSchema,
    reply: tripSafetySchema,
  },
  sendSos: {
    summary: 'Alert staff and text the emergency contacts; a host may give their ride’s id',
    method: 'post',
    path: '/sos',
    input: byTripRefSchema.extend({ lat: latSchema.nullish(), lon: lonSchema.nullish() }),
    reply: sosSchema,
  },
  sendSosPosition: {
    summary: 'Say where the caller’s phone is; it is kept only while their SOS is on',
    method: 'post',
    path: '/sos/position',
    input: latLonSchema.extend({ at: timestampSchema.optional() }),
    reply: z.object({ isOn: z.boolean() }),
  },
  endSos: {
    summary: 'Say “I’m safe”, which stops the link of the caller’s SOS',
    method: 'post',
    path: '/sos/safe',
    input: emptySchema,
    reply: emptySchema,
  },
} satisfies Endpoints;
