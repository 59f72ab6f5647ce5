import { z } from 'zod';
import { publicUserSchema } from '../schemas/account';
import { bookingSchema, rideSchema, seatRequestSchema } from '../schemas/carpool';
import { byIdSchema, emptySchema, idSchema, pageOf } from '../schemas/common';
import {
  followingRidesSchema,
  MAX_REQUESTS_AT_ONCE,
  rideSeriesSchema,
  seatSwapSchema,
  seriesEditSchema,
  wayBackSchema,
} from '../schemas/hosting';
import { carpoolEndpoints } from './carpool';
import type { Endpoints } from './endpoint';

export const hostingEndpoints = {
  listRideSeries: {
    summary: 'The host’s series of repeated rides, until a week after each has ended',
    method: 'get',
    path: '/me/ride-series',
    input: emptySchema,
    reply: pageOf(rideSeriesSchema),
  },
  extendRideSeries: {
    summary: 'Publish a series for as many weeks again',
    method: 'post',
    path: '/me/ride-series/:id/extend',
    input: byIdSchema,
    reply: rideSeriesSchema,
    idempotent: true,
    limit: 'booking',
  },
  countFollowingRides: {
    summary: 'How many rides and bookings follow a ride in its series',
    method: 'get',
    path: '/carpool/rides/:id/following',
    input: byIdSchema,
    reply: followingRidesSchema,
  },
  changeFollowingRides: {
    summary: 'Edit a ride, and make the same changes to the following ones of its series',
    method: 'put',
    path: '/carpool/rides/:id/following',
    input: carpoolEndpoints.changeRide.input,
    reply: seriesEditSchema,
    limit: 'booking',
  },
  cancelFollowingRides: {
    summary: 'Cancel a ride and the following ones of its series',
    method: 'post',
    path: '/carpool/rides/:id/following/cancel',
    input: carpoolEndpoints.cancelRide.input,
    reply: rideSchema,
  },
  listSeatRequests: {
    summary: 'The requests that wait for the host’s answer, on all their rides',
    method: 'get',
    path: '/me/seat-requests',
    input: emptySchema,
    reply: pageOf(bookingSchema),
  },
  answerSeatRequests: {
    summary: 'Accept or reject several requests, passing over those that can no longer be',
    method: 'post',
    path: '/me/seat-requests/answer',
    input: z.object({
      ids: z.array(idSchema).min(1).max(MAX_REQUESTS_AT_ONCE),
      answer: z.enum(['accept', 'reject']),
    }),
    reply: pageOf(bookingSchema),
  },
  listRegulars: {
    summary: 'The passengers whose requests the host accepts without being asked',
    method: 'get',
    path: '/me/regulars',
    input: emptySchema,
    reply: pageOf(publicUserSchema),
  },
  addRegular: {
    summary: 'Make a passenger a regular, which also accepts their waiting requests',
    method: 'put',
    path: '/me/regulars/:id',
    input: byIdSchema,
    reply: emptySchema,
  },
  removeRegular: {
    summary: 'Be asked about a passenger’s requests again',
    method: 'delete',
    path: '/me/regulars/:id',
    input: byIdSchema,
    reply: emptySchema,
  },
  getSeatSwap: {
    summary: 'The seat that a scheduled taxi could be swapped for, or the request that is waiting',
    method: 'get',
    path: '/taxi/trips/:id/swap',
    input: byIdSchema,
    reply: seatSwapSchema,
    limit: 'searches',
  },
  swapTaxiForSeat: {
    summary: 'Book a seat in place of a scheduled taxi, which is cancelled once it is confirmed',
    method: 'post',
    path: '/taxi/trips/:id/swap',
    input: seatRequestSchema
      .pick({ expectedAmountPaise: true, expectedBoardAt: true, expectedEnds: true })
      .extend({ id: idSchema, rideId: idSchema }),
    reply: bookingSchema,
    idempotent: true,
    limit: 'booking',
  },
  getWayBack: {
    summary: 'The ride that a driver could offer on the way back from a long trip',
    method: 'get',
    path: '/taxi/trips/:id/way-back',
    input: byIdSchema,
    reply: wayBackSchema,
    limit: 'quotes',
  },
} satisfies Endpoints;
