import { z } from 'zod';
import { matchedRideSchema } from '../schemas/carpool';
import {
  amountPaiseSchema,
  byIdSchema,
  dateSchema,
  emptySchema,
  idSchema,
  pageOf,
} from '../schemas/common';
import { commuteSchema, commuteTermsSchema } from '../schemas/commutes';
import type { Endpoints } from './endpoint';

export const commuteEndpoints = {
  listCommutes: {
    summary: 'The caller’s commutes, each with its legs',
    method: 'get',
    path: '/commutes',
    input: emptySchema,
    reply: pageOf(commuteSchema),
  },
  createCommute: {
    summary: 'Set up a commute, and book the seats that its next seven days can have',
    method: 'post',
    path: '/commutes',
    input: commuteTermsSchema,
    reply: commuteSchema,
    idempotent: true,
    limit: 'booking',
  },
  getCommute: {
    summary: 'A commute with its legs, soonest first',
    method: 'get',
    path: '/commutes/:id',
    input: byIdSchema,
    reply: commuteSchema,
  },
  changeCommute: {
    summary: 'Change a commute, keeping the seats that still fit it',
    method: 'put',
    path: '/commutes/:id',
    input: commuteTermsSchema.extend(byIdSchema.shape),
    reply: commuteSchema,
    limit: 'booking',
  },
  stopCommute: {
    summary: 'Stop a commute, and cancel its seats and taxis that are not under way',
    method: 'delete',
    path: '/commutes/:id',
    input: byIdSchema,
    reply: commuteSchema,
  },
  pauseCommute: {
    summary: 'Pause a commute between two days, by default from today until it is resumed',
    method: 'post',
    path: '/commutes/:id/pause',
    input: byIdSchema.extend({ from: dateSchema.optional(), until: dateSchema.nullish() }),
    reply: commuteSchema,
    limit: 'booking',
  },
  resumeCommute: {
    summary: 'End a commute’s pause, and book its legs again',
    method: 'post',
    path: '/commutes/:id/resume',
    input: byIdSchema,
    reply: commuteSchema,
    limit: 'booking',
  },
  skipCommuteDay: {
    summary: 'Skip both legs of a day',
    method: 'post',
    path: '/commutes/:id/skip-day',
    input: byIdSchema.extend({ date: dateSchema }),
    reply: commuteSchema,
  },
  skipLeg: {
    summary: 'Skip a leg, and cancel its seat or taxi on the usual terms',
    method: 'post',
    path: '/commutes/legs/:id/skip',
    input: byIdSchema.extend({
      /** The skip is refused if cancelling the leg's taxi costs more than this. */
      acceptedFeePaise: z.int().nonnegative().optional(),
    }),
    reply: commuteSchema,
  },
  restoreLeg: {
    summary: 'Book a skipped leg after all',
    method: 'post',
    path: '/commutes/legs/:id/restore',
    input: byIdSchema,
    reply: commuteSchema,
    limit: 'booking',
  },
  listLegSeats: {
    summary: 'The other rides that pass near a leg’s time, best first',
    method: 'get',
    path: '/commutes/legs/:id/seats',
    input: byIdSchema,
    reply: pageOf(matchedRideSchema),
    limit: 'searches',
  },
  swapLegSeat: {
    summary: 'Give up what a leg holds for a seat on this ride',
    method: 'post',
    path: '/commutes/legs/:id/seat',
    input: byIdSchema.extend({
      rideId: idSchema,
      expectedAmountPaise: amountPaiseSchema.optional(),
    }),
    reply: commuteSchema,
    limit: 'booking',
  },
  bookLegTaxi: {
    summary: 'Book a Mini for a leg, giving up its seat if it has one',
    method: 'post',
    path: '/commutes/legs/:id/taxi',
    input: byIdSchema,
    reply: commuteSchema,
    limit: 'booking',
  },
} satisfies Endpoints;
