import { z } from 'zod';
import { publicUserSchema } from './account';
import { bookingSchema, bookingStatusSchema, rideSchema, rideStatusSchema } from './carpool';
import { idSchema, text, timestampSchema } from './common';
import { stopsSchema } from './places';
import { giveUpReasonSchema, taxiStatusSchema, taxiTripSchema } from './taxi';
import { byTripRefSchema, tripLinkSchema } from './trip-link';
import { vehicleClassSchema, vehicleSchema } from './verification';

export const tripRoleSchema = z.enum(['rider', 'passenger', 'driver', 'host']);
export type TripRole = z.infer<typeof tripRoleSchema>;

export const tripStatusSchema = z.union([taxiStatusSchema, bookingStatusSchema, rideStatusSchema]);
export type TripStatus = z.infer<typeof tripStatusSchema>;

/** Holds what one card on the Trips tab shows. */
export const tripSummarySchema = tripLinkSchema.extend({
  status: tripStatusSchema,
  role: tripRoleSchema,
  /** Names the carpool ride that a booking is on. */
  rideId: idSchema.nullable(),
  isLive: z.boolean(),
  startsAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  stops: stopsSchema,
  durationS: z.int(),
  /**
   * This is the fare with any tolls, the estimate, a cancelled trip's fee, the seats' price, or a host's
   * earnings. It leaves out anything that was refunded or waived.
   */
  amountPaise: z.int(),
  refundedPaise: z.int(),
  waivedPaise: z.int(),
  /** Counts the seats that are booked. */
  seats: z.int().nullable(),
  /** Names who travels on a taxi trip that was booked for someone else. */
  guestName: z.string().nullable(),
  isBusiness: z.boolean(),
  otherUser: publicUserSchema.nullable(),
  vehicleClass: vehicleClassSchema,
  vehicle: vehicleSchema.nullable(),
  /**
   * It is set for a driver who cancelled. The trip went on without them, so they see only this
   * summary.
   */
  giveUpReason: giveUpReasonSchema.nullable(),
  openRequests: z.int(),
  nextAction: z.enum(['track', 'pay', 'collect', 'rate', 'answer_requests']).nullable(),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const MAX_COMMENT_LENGTH = 300;

export const newRatingSchema = byTripRefSchema.extend({
  stars: z.int('invalid_stars').min(1, 'invalid_stars').max(5, 'invalid_stars'),
  comment: text(MAX_COMMENT_LENGTH, 'comment_too_long').nullish(),
});

export const ratingSchema = byTripRefSchema.extend({
  id: idSchema,
  raterId: idSchema,
  rateeId: idSchema,
  stars: z.int(),
  comment: z.string().nullable(),
});
export type Rating = z.infer<typeof ratingSchema>;

export const ratingStateSchema = z.object({
  given: ratingSchema.nullable(),
  canRate: z.boolean(),
  /** It is null until the trip is completed. */
  closesAt: timestampSchema.nullable(),
  ratee: publicUserSchema.nullable(),
});
export type RatingState = z.infer<typeof ratingStateSchema>;

export const MAX_MESSAGE_LENGTH = 500;

export const newMessageSchema = byTripRefSchema.extend({
  text: text(MAX_MESSAGE_LENGTH, 'message_too_long').min(1, 'required'),
  /** The phone chooses this id, so that a message sent twice is stored once. */
  clientId: text(64).min(1).optional(),
  /**
   * Names the intended reader, so that a message written offline never reaches a replacement
   * driver.
   */
  recipientId: idSchema.optional(),
});

export const messageSchema = byTripRefSchema.extend({
  id: idSchema,
  clientId: z.string().nullable(),
  senderId: idSchema,
  text: z.string(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const chatSchema = z.object({
  otherUser: publicUserSchema.nullable(),
  myRole: tripRoleSchema,
  isOpen: z.boolean(),
  unreadCount: z.int(),
});
export type Chat = z.infer<typeof chatSchema>;

export const MAX_REPORT_LENGTH = 1000;

export const reportTopics = ['safety', 'fare', 'payment', 'lost_item'] as const;

export const newReportSchema = byTripRefSchema.extend({
  topic: z.enum(reportTopics),
  text: text(MAX_REPORT_LENGTH).min(1, 'required'),
});

/** A payer may add this text to an objection. It becomes the text of the case that staff see. */
export const objectionTextSchema = text(MAX_REPORT_LENGTH);

/**
 * Says why the server opened a case. The app writes each cause's message from the case's figures.
 */
const caseCauseSchema = z.enum([
  'late_pings', // Pings that came after the end put the fare far from what was billed.
  'claim_objection', // A payer objects to a claim.
  'never_received', // Someone who is asked to repay money says that it never came.
  'did_not_ride', // A passenger says so, and their word alone does not settle it.
  'staff_review', // Staff found the trip by searching, and opened the case themselves.
]);
export type CaseCause = z.infer<typeof caseCauseSchema>;

const caseFiguresSchema = z.object({
  billedPaise: z.int(),
  /** For `late_pings`, this is the fare that the whole trace would have given. */
  meteredPaise: z.int().optional(),
});
export type CaseFigures = z.infer<typeof caseFiguresSchema>;

export const reportSchema = newReportSchema.extend({
  id: idSchema,
  reporterId: idSchema,
  /** The text is empty if the user wrote nothing, or once their account is deleted. */
  text: z.string(),
  /** These two are null in a report that a user wrote. */
  cause: caseCauseSchema.nullable(),
  figures: caseFiguresSchema.nullable(),
  status: z.enum(['open', 'answered']),
  answer: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const MAX_DETAILED_TRIPS = 20;

/** Holds all that one trip's screen shows, each part as its own endpoint gives it. */
export const tripDetailsSchema = z.object({
  id: idSchema,
  /** A driver who gave the trip up gets only their reports. */
  taxiTrip: taxiTripSchema.optional(),
  booking: bookingSchema.optional(),
  ride: rideSchema.optional(),
  /** Only a ride's host gets these. */
  rideBookings: z.array(bookingSchema).optional(),
  ratings: z.array(ratingStateSchema.extend(byTripRefSchema.shape)),
  reports: z.array(reportSchema),
});
export type TripDetails = z.infer<typeof tripDetailsSchema>;
