import { z } from 'zod';
import { emptySchema, idSchema, monthSchema, pageOf, pageQuerySchema } from '../schemas/common';
import { tripTagSchema } from '../schemas/receipts';
import { byTripRefSchema } from '../schemas/trip-link';
import {
  chatSchema,
  MAX_DETAILED_TRIPS,
  messageSchema,
  newRatingSchema,
  newReportSchema,
  ratingSchema,
  ratingStateSchema,
  reportSchema,
  tripDetailsSchema,
  tripRoleSchema,
  tripSummarySchema,
} from '../schemas/trips';
import type { Endpoints } from './endpoint';

export const tripEndpoints = {
  listTrips: {
    summary: 'Taxi and carpool trips together',
    method: 'get',
    path: '/trips',
    input: pageQuerySchema.extend({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
      role: tripRoleSchema.optional(),
      /** A past trip belongs to the month in which it ended. */
      month: monthSchema.optional(),
      tag: tripTagSchema.optional(),
    }),
    reply: pageOf(tripSummarySchema),
  },
  getLiveTrips: {
    summary: 'What the user is riding in or driving right now',
    method: 'get',
    path: '/trips/live',
    input: emptySchema,
    reply: pageOf(tripSummarySchema),
  },
  listTripDetails: {
    summary: 'Several of the user’s trips in full, for reading offline; other ids are left out',
    method: 'post',
    path: '/trips/details',
    input: z.object({ ids: z.array(idSchema).max(MAX_DETAILED_TRIPS) }),
    reply: pageOf(tripDetailsSchema),
  },
  rateTrip: {
    summary: 'Rate the other side of a completed trip',
    method: 'post',
    path: '/ratings',
    input: newRatingSchema,
    reply: ratingSchema,
  },
  getRating: {
    summary: 'The user’s rating of a trip, or whether they can still give one',
    method: 'get',
    path: '/ratings/:tripRef',
    input: byTripRefSchema,
    reply: ratingStateSchema,
  },
  getChat: {
    summary: 'Who a chat is with, and what is unread',
    method: 'get',
    path: '/chats/:tripRef',
    input: byTripRefSchema,
    reply: chatSchema,
  },
  listMessages: {
    summary: 'Messages, newest first',
    method: 'get',
    path: '/chats/:tripRef/messages',
    input: byTripRefSchema.extend(pageQuerySchema.shape),
    reply: pageOf(messageSchema),
  },
  markChatRead: {
    summary: 'Clear a chat’s unread count',
    method: 'post',
    path: '/chats/:tripRef/read',
    input: byTripRefSchema,
    reply: emptySchema,
  },
  createShareLink: {
    summary: 'A link that shows a trip live, with no sign-in; a host may give their ride’s id',
    method: 'post',
    path: '/share-links',
    input: byTripRefSchema,
    reply: z.object({ url: z.string() }),
    limit: 'writing',
  },
  reportProblem: {
    summary: 'Tell staff of a problem on a trip; a host may give their ride’s id',
    method: 'post',
    path: '/reports',
    input: newReportSchema,
    reply: reportSchema,
    idempotent: true,
    limit: 'writing',
  },
  listReports: {
    summary: 'The user’s reports on a trip',
    method: 'get',
    path: '/reports',
    input: byTripRefSchema,
    reply: pageOf(reportSchema),
  },
} satisfies Endpoints;
