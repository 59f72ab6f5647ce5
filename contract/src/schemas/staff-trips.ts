import { z } from 'zod';
import { idSchema, text, timestampSchema } from './common';
import { latLonSchema, stopsSchema } from './places';
import { reportedUserSchema } from './staff';
import { tripLinkSchema } from './trip-link';
import { tripRoleSchema, tripSummarySchema } from './trips';
import { vehicleSchema } from './verification';

export const namedUserSchema = z.object({ id: idSchema, name: z.string() });

export const lastSeenSchema = latLonSchema.extend({ at: timestampSchema, placeName: z.string() });
export type LastSeenAt = z.infer<typeof lastSeenSchema>;

const tripPersonSchema = reportedUserSchema.extend({
  role: tripRoleSchema,
  /** This is true of a driver who gave the trip up, and of a passenger whose seat was cancelled. */
  hasLeft: z.boolean(),
  /** A deleted account has a number only while it is kept for someone else's safety alert. */
  hasPhone: z.boolean(),
});
export type TripPerson = z.infer<typeof tripPersonSchema>;

const foundTripSchema = tripLinkSchema.extend({
  status: tripSummarySchema.shape.status,
  isLive: z.boolean(),
  startsAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  stops: stopsSchema,
});
export type FoundTrip = z.infer<typeof foundTripSchema>;

/** Staff see this of a trip. It holds no number and no chat, since each look at those is logged. */
export const staffTripSchema = foundTripSchema.extend({
  polyline: z.string(),
  drivenPolyline: z.string().nullable(),
  car: lastSeenSchema.extend({ heading: z.number().nullable() }).nullable(),
  vehicle: vehicleSchema.nullable(),
  people: z.array(tripPersonSchema),
  /** Names the person in the car, if the rider booked the taxi for someone else. */
  guestName: z.string().nullable(),
});
export type StaffTrip = z.infer<typeof staffTripSchema>;

export const staffMessageSchema = z.object({
  id: idSchema,
  senderName: z.string(),
  recipientName: z.string(),
  text: z.string(),
  sentAt: timestampSchema,
});
export type StaffMessage = z.infer<typeof staffMessageSchema>;

/** The query is a phone number, a number plate or a receipt's reference. */
export const deskSearchSchema = z.object({ query: text(80).min(1, 'required') });

const foundPersonSchema = reportedUserSchema.extend({ vehicles: z.array(vehicleSchema) });
export type FoundPerson = z.infer<typeof foundPersonSchema>;

export const deskResultsSchema = z.object({
  people: z.array(foundPersonSchema),
  trips: z.array(foundTripSchema),
});
export type DeskResults = z.infer<typeof deskResultsSchema>;

export const todayCountsSchema = z.object({
  liveTrips: z.int(),
  driversOnline: z.int(),
  /** Counts the taxi searches that have found no driver since midnight in India. */
  failedSearches: z.int(),
});
export type TodayCounts = z.infer<typeof todayCountsSchema>;
