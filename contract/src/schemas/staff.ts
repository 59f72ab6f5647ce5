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

/** Staff write a note to explain a decision or to answer a report. */
export const staffNoteSchema = text(MAX_STAFF_NOTE_LENGTH).min(1, 'required');
export const staffReasonSchema = byIdSchema.extend({ reason: staffNoteSchema });
export const bankReferenceSchema = normalised(normaliseBankReference, 'invalid_reference');

/** Counts the items that are waiting in each staff queue. */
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

/** Staff see a document together with the details that it should prove. */
export const documentCaseSchema = verificationSchema.extend({
  user: publicUserSchema,
  vehicle: vehicleSchema.nullable(),
  /** Names another user who has this plate approved, such as the car's seller. */
  plateHolderName: z.string().nullable(),
  /** The owner of this ID asks to be recorded as a woman. */
  asksWomanRecord: z.boolean(),
});
export type DocumentCase = z.infer<typeof documentCaseSchema>;

/** An `indebted` user owes what a deleted account with their number left unpaid. */
export const standingSchema = z.enum(['flagged', 'suspended', 'indebted']);
export type Standing = z.infer<typeof standingSchema>;

export const userCaseSchema = publicUserSchema.extend({
  suspendedReason: z.string().nullable(),
  earlierDebtPaise: z.int(),
  /** These are the latest ratings that came with a comment. */
  comments: z.array(z.object({ stars: z.int(), comment: z.string() })),
});
export type UserCase = z.infer<typeof userCaseSchema>;

export const openReportSchema = reportSchema.extend({ reporterName: z.string() });
export type OpenReport = z.infer<typeof openReportSchema>;

/** Records what the payer or the payee said about a payment. */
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

export const reportedUserSchema = publicUserSchema.extend({
  accountState: z.enum(['active', 'suspended', 'deleted']),
});
export type ReportedUser = z.infer<typeof reportedUserSchema>;

/** Staff see a problem report together with the facts of its trip. */
export const reportCaseSchema = openReportSchema.extend({
  trip: tripLinkSchema.extend({
    status: tripSummarySchema.shape.status,
    startsAt: timestampSchema,
    stops: stopsSchema,
    /** This is the quoted or planned route. The next field is the route that the pings drew. */
    polyline: z.string(),
    drivenPolyline: z.string().nullable(),
    /** Lists the steps that the trip has been through, in order. */
    times: z.array(z.object({ step: z.enum(tripSteps), at: timestampSchema })),
    /** It is null for a whole carpool ride, which has several passengers. */
    traveller: reportedUserSchema.nullable(),
    driver: reportedUserSchema.nullable(),
    vehicle: vehicleSchema.nullable(),
    /** Says who ended a taxi trip. */
    endedBy: endedBySchema.nullable(),
    /** Says whether the car's pings show that the passenger was carried. */
    seatVerdict: seatVerdictSchema.nullable(),
    /** It is set only for a completed taxi trip. */
    fare: z.object({ quoted: fareBasisSchema, billed: fareBasisSchema }).nullable(),
    /** Says what happens if staff close the trip. It is null unless the trip is live. */
    closesBy: z.enum(['ending', 'cancelling']).nullable(),
  }),
  /** Lists the trip's fares, fees and seats, and any repayment that became a claim. */
  payments: z.array(reportedPaymentSchema),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

/** Sums the part of a payout that came from one person's payments of one kind and method. */
const payoutSourceSchema = paymentSchema
  .pick({ kind: true, method: true, payerName: true, amountPaise: true })
  .extend({
    count: z.int(),
    /** The payout's owner made these payments, and is getting them back. */
    isRefund: z.boolean(),
  });
export type PayoutSource = z.infer<typeof payoutSourceSchema>;

export const payoutCaseSchema = payoutSchema.extend({
  /** Only the five largest sources are listed. */
  sources: z.array(payoutSourceSchema),
  userName: z.string(),
  /** Names the member of staff who is making the transfer. */
  claimedBy: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** When the cause is `card_refused`, this names the card and the charge that the money came by. */
  refusingCard: z.object({ last4: z.string(), processorRef: z.string() }).nullable(),
});
export type PayoutCase = z.infer<typeof payoutCaseSchema>;

const topUpClaimSchema = paymentSchema
  .pick({ id: true, payerName: true, amountPaise: true })
  .extend({ code: z.string() });

/** Staff look for this payment, which is a due or a top-up, in the operator's bank statement. */
export const upiCaseSchema = paymentSchema.extend({
  topUp: z
    .object({
      code: z.string(),
      reference: z.string(),
      /** Lists the other pending top-ups that give the same reference. */
      rivals: z.array(topUpClaimSchema),
    })
    .nullable(),
});
export type UpiCase = z.infer<typeof upiCaseSchema>;
