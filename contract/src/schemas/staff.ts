import { z } from 'zod';
import { normaliseBankReference } from '../rules/bank-reference';
import { publicUserSchema } from './account';
import { seatVerdictSchema } from './carpool';
import { byIdSchema, idSchema, normalised, text, timestampSchema } from './common';
import { paymentSchema, paymentStateSchema, payoutSchema } from './money';
import { stopsSchema } from './places';
import { endedBySchema } from './taxi';
import { tripLinkSchema } from './trip-link';
import { reportSchema, tripSummarySchema } from './trips';
import { vehicleSchema, verificationSchema } from './verification';

export const MAX_STAFF_NOTE_LENGTH = 500;

/** What staff write: the reason for a decision, or the answer to a report. */
export const staffNoteSchema = text(MAX_STAFF_NOTE_LENGTH).min(1, 'required');
export const staffReasonSchema = byIdSchema.extend({ reason: staffNoteSchema });
export const bankReferenceSchema = normalised(normaliseBankReference, 'invalid_reference');

/** How much is waiting in each of the desk's queues. */
export const deskCountsSchema = z.object({
  documents: z.int(),
  reports: z.int(),
  flagged: z.int(),
  suspended: z.int(),
  indebted: z.int(),
  payouts: z.int(),
  commission: z.int(),
});
export type DeskCounts = z.infer<typeof deskCountsSchema>;

/** A document beside the details that it should prove. */
export const documentCaseSchema = verificationSchema.extend({
  user: publicUserSchema,
  vehicle: vehicleSchema.nullable(),
  /** Who else has this plate approved, such as the car's seller. */
  plateHolderName: z.string().nullable(),
});
export type DocumentCase = z.infer<typeof documentCaseSchema>;

/** An `indebted` user owes what a deleted account with their number left unpaid. */
export const standingSchema = z.enum(['flagged', 'suspended', 'indebted']);
export type Standing = z.infer<typeof standingSchema>;

export const userCaseSchema = publicUserSchema.extend({
  suspendedReason: z.string().nullable(),
  earlierDebtPaise: z.int(),
  /** The latest ratings that came with a comment. */
  comments: z.array(z.object({ stars: z.int(), comment: z.string() })),
});
export type UserCase = z.infer<typeof userCaseSchema>;

export const openReportSchema = reportSchema.extend({ reporterName: z.string() });
export type OpenReport = z.infer<typeof openReportSchema>;

/** What one side said about a payment. */
const paymentMarkSchema = z.object({
  name: z.string(),
  mark: z.enum(['paid', 'received', 'not_received', 'accepted', 'objected']),
  at: timestampSchema.nullable(),
});
export type PaymentMark = z.infer<typeof paymentMarkSchema>;

const reportedPaymentSchema = paymentSchema
  .pick({
    id: true,
    kind: true,
    payerName: true,
    amountPaise: true,
    method: true,
    status: true,
    claimCause: true,
    remedy: true,
  })
  .extend({ state: paymentStateSchema, marks: z.array(paymentMarkSchema) });
export type ReportedPayment = z.infer<typeof reportedPaymentSchema>;

export const tripSteps = ['booked', 'assigned', 'arrived', 'started', 'ended'] as const;
export type TripStep = (typeof tripSteps)[number];

const fareBasisSchema = z.object({ farePaise: z.int(), distanceM: z.int(), durationS: z.int() });

/** A problem report beside its trip. */
export const reportCaseSchema = openReportSchema.extend({
  trip: tripLinkSchema.extend({
    status: tripSummarySchema.shape.status,
    startsAt: timestampSchema,
    stops: stopsSchema,
    /** The route as it was quoted or planned, and the one that the pings drew. */
    polyline: z.string(),
    drivenPolyline: z.string().nullable(),
    /** The steps that the trip has been through, in order. */
    times: z.array(z.object({ step: z.enum(tripSteps), at: timestampSchema })),
    /** Null for a whole carpool ride, which has many. */
    traveller: publicUserSchema.nullable(),
    driver: publicUserSchema.nullable(),
    vehicle: vehicleSchema.nullable(),
    /** Who ended a taxi trip. */
    endedBy: endedBySchema.nullable(),
    /** What the trace showed of a booked seat. */
    seatVerdict: seatVerdictSchema.nullable(),
    /** Given for a completed taxi trip. */
    fare: z.object({ quoted: fareBasisSchema, billed: fareBasisSchema }).nullable(),
    /** What closing the trip would do. Null unless it is live. */
    closesBy: z.enum(['ending', 'cancelling']).nullable(),
  }),
  /** The trip's fares, fees and seats, and any repayment that became a claim. */
  payments: z.array(reportedPaymentSchema),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

/** One person's payments of one kind and method, as far as a payout is made of them. */
const payoutSourceSchema = paymentSchema
  .pick({ kind: true, method: true, payerName: true, amountPaise: true })
  .extend({
    count: z.int(),
    /** The payout's owner made these payments, and is getting them back. */
    isRefund: z.boolean(),
  });
export type PayoutSource = z.infer<typeof payoutSourceSchema>;

export const payoutCaseSchema = payoutSchema.extend({
  /** The five largest. */
  sources: z.array(payoutSourceSchema),
  userName: z.string(),
  /** Who of the staff is making the transfer. */
  claimedBy: z.object({ id: idSchema, name: z.string() }).nullable(),
});
export type PayoutCase = z.infer<typeof payoutCaseSchema>;
