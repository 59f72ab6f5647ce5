import { z } from 'zod';
import { publicUserSchema } from './account';
import { amountPaiseSchema, dateSchema, idSchema, timestampSchema } from './common';
import { paymentChoiceSchema } from './money';
import { placeSchema } from './places';

export const MAX_COMMUTES = 3;

/** This is a time on India's clocks, like `08:30`. */
const timeOfDaySchema = z.iso.time({ precision: -1, error: 'invalid_time' }).max(5, 'invalid_time');

export const commuteTermsSchema = paymentChoiceSchema.extend({
  origin: placeSchema,
  destination: placeSchema,
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'no_weekdays').max(7),
  leaveAt: timeOfDaySchema,
  /** A return that is earlier in the day than `leaveAt` is on the next day, as after a night shift. */
  returnAt: timeOfDaySchema.nullish(),
  maxSeatPricePaise: amountPaiseSchema,
  /** A leg that has no seat in time either asks the passenger, or books a Mini by itself. */
  fallback: z.enum(['ask', 'taxi']).default('ask'),
  /** A Mini whose estimate is above this is never booked without asking. */
  maxTaxiFarePaise: amountPaiseSchema.nullish(),
  /** It takes only women-only rides and women drivers. An edit that leaves this out keeps it. */
  womenOnly: z.boolean().optional(),
});
export type CommuteTerms = z.infer<typeof commuteTermsSchema>;

const legStatusSchema = z.enum([
  'looking',
  'asking',
  'seat',
  'taxi',
  'skipped',
  'paused',
  'travelled',
  'missed',
  'lapsed',
]);
export type LegStatus = z.infer<typeof legStatusSchema>;

/** Says why the passenger is being asked whether to take a taxi. */
const legQuestionSchema = z.enum(['no_seat', 'above_limit', 'no_driver', 'host_late']);
export type LegQuestion = z.infer<typeof legQuestionSchema>;

/** Says what keeps a leg from being booked, where the passenger can do something about it. */
const legObstacleSchema = z.enum([
  'wallet_short',
  'card_failed',
  'dues',
  'other_plans',
  'seats_cost_more',
]);
export type LegObstacle = z.infer<typeof legObstacleSchema>;

/** A leg is one journey of a commute, in one direction on one day. */
const commuteLegSchema = z.object({
  id: idSchema,
  /** A return after midnight has the date of its outward leg. */
  date: dateSchema,
  direction: z.enum(['outward', 'return']),
  at: timestampSchema,
  origin: placeSchema,
  destination: placeSchema,
  status: legStatusSchema,
  /** Each of these two is null unless the leg has such a live booking or trip. */
  bookingId: idSchema.nullable(),
  taxiTripId: idSchema.nullable(),
  seat: z
    .object({
      host: publicUserSchema,
      isConfirmed: z.boolean(),
      boardAt: timestampSchema,
      boardingPoint: placeSchema,
      toBoardingM: z.int(),
      savedPaise: z.int(),
    })
    .nullable(),
  /** This is the seat's price, or the estimate of the booked taxi. */
  pricePaise: z.int().nullable(),
  /** A Mini would cost about this much. It is 0 until one has been quoted. */
  taxiFarePaise: z.int(),
  question: legQuestionSchema.nullable(),
  obstacle: legObstacleSchema.nullable(),
  /** This is the price of the cheapest fitting seat that the wallet could not pay for. */
  wantedSeatPaise: z.int().nullable(),
});
export type CommuteLeg = z.infer<typeof commuteLegSchema>;

const commutePauseSchema = z.object({
  reason: z.enum(['holiday', 'missed', 'suspended']),
  from: dateSchema,
  /** This is the last day of the pause, or null if it lasts until the commute is resumed. */
  until: dateSchema.nullable(),
});
export type CommutePause = z.infer<typeof commutePauseSchema>;

export const commuteSchema = commuteTermsSchema.extend({
  id: idSchema,
  pause: commutePauseSchema.nullable(),
  stoppedAt: timestampSchema.nullable(),
  /** Lists the legs that are under way or still to come, soonest first. */
  legs: z.array(commuteLegSchema),
  /** The seats that were ridden so far cost this much less than taxis would have. */
  savedPaise: z.int(),
  /** The wallet lacks this much for the legs of today and tomorrow. */
  walletShortPaise: z.int(),
  /** A taxi that the passenger books with a tap also collects these dues. */
  duesPaise: z.int(),
});
export type Commute = z.infer<typeof commuteSchema>;
