import { z } from 'zod';
import { alertCaseSchema, safetyAlertSchema } from '../schemas/alerts';
import { byIdSchema, emptySchema, idSchema, pageOf, pageQuerySchema } from '../schemas/common';
import { staffNoteSchema } from '../schemas/staff';
import { staffLogEntrySchema } from '../schemas/staff-log';
import {
  deskResultsSchema,
  deskSearchSchema,
  staffMessageSchema,
  staffTripSchema,
  todayCountsSchema,
} from '../schemas/staff-trips';
import { byTripRefSchema } from '../schemas/trip-link';
import type { Endpoints } from './endpoint';

export const staffSafetyEndpoints = {
  listOpenAlerts: {
    summary: 'Open safety alerts: those that nobody has taken first, then newest first',
    method: 'get',
    path: '/staff/alerts',
    input: pageQuerySchema,
    reply: pageOf(safetyAlertSchema),
    access: 'staff',
  },
  getAlertCase: {
    summary: 'A safety alert beside its trip',
    method: 'get',
    path: '/staff/alerts/:id',
    input: byIdSchema,
    reply: alertCaseSchema,
    access: 'staff',
  },
  takeAlert: {
    summary: 'Take on an alert, so that colleagues know who is handling it',
    method: 'post',
    path: '/staff/alerts/:id/take',
    input: byIdSchema.extend({ takeOverFrom: idSchema.optional() }),
    reply: emptySchema,
    access: 'staff',
  },
  closeAlert: {
    summary: 'Close an alert that the caller has taken, with a note that only staff read',
    method: 'post',
    path: '/staff/alerts/:id/close',
    input: byIdSchema.extend({ note: staffNoteSchema }),
    reply: emptySchema,
    access: 'staff',
  },
  getTodayCounts: {
    summary: 'Live trips, drivers online, and today’s searches that found no driver',
    method: 'get',
    path: '/staff/today',
    input: emptySchema,
    reply: todayCountsSchema,
    access: 'staff',
  },
  searchDesk: {
    summary: 'Find people and trips by phone number, plate or receipt reference',
    method: 'post',
    path: '/staff/search',
    input: deskSearchSchema,
    reply: deskResultsSchema,
    access: 'staff',
    limit: 'searches',
  },
  getStaffTrip: {
    summary: 'A trip’s people, car, and planned and driven lines',
    method: 'get',
    path: '/staff/trips/:tripRef',
    input: byTripRefSchema,
    reply: staffTripSchema,
    access: 'staff',
  },
  openTripCase: {
    summary: 'Open a case about a trip, from which it can be refunded, corrected or ended',
    method: 'post',
    path: '/staff/trips/:tripRef/case',
    input: byTripRefSchema.extend({ reason: staffNoteSchema }),
    reply: byIdSchema,
    access: 'staff',
  },
  viewTripChat: {
    summary: 'A trip’s latest messages, oldest first; the look is logged',
    method: 'post',
    path: '/staff/trips/:tripRef/chat',
    input: byTripRefSchema,
    reply: pageOf(staffMessageSchema),
    access: 'staff',
  },
  viewPhone: {
    summary: 'The number of a user, or of their guest on the given trip; the look is logged',
    method: 'post',
    path: '/staff/users/:id/phone',
    input: byIdSchema.extend({ tripRef: idSchema.optional(), ofGuest: z.boolean().default(false) }),
    reply: z.object({ phone: z.string() }),
    access: 'staff',
  },
  listStaffLog: {
    summary: 'What staff have done and looked at, newest first',
    method: 'get',
    path: '/staff/log',
    input: pageQuerySchema.extend({ show: z.enum(['all', 'looks']).default('all') }),
    reply: pageOf(staffLogEntrySchema),
    access: 'staff',
  },
} satisfies Endpoints;
