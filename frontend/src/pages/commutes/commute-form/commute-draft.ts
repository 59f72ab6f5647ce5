import {
  amountPaiseSchema,
  commuteTermsSchema,
  istParts,
  parseRupees,
  placeSchema,
  toTimeOfDay,
  type Commute,
  type CommuteTerms,
  type PaymentChoice,
  type Place,
  type SavedPlace,
} from '@humraah/contract';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { z } from 'zod';

import { WORKING_DAYS } from '@/features/carpool/weekday-picker';
import { toTypedRupees } from '@/features/money/amount-schema';
import type { TripToRepeat } from '@/router/routes';

/** A seat is suggested at up to this share of the taxi's fare, and a taxi at a little over it. */
const SHARES_OF_FARE = { maxSeatPrice: 0.5, maxTaxiFare: 1.2 };
const ROUND_TO_PAISE = 1000;

export type LimitName = keyof typeof SHARES_OF_FARE;

/** A limit is null until it is typed, and follows the suggestion meanwhile. */
export interface CommuteDraft extends Record<LimitName, string | null> {
  origin: Place | null;
  destination: Place | null;
  weekdays: number[];
  leaveAt: string;
  returnAt: string | null;
  fallback: CommuteTerms['fallback'];
  womenOnly: boolean;
  /** This is null while the user's usual way to pay applies. */
  payment: PaymentChoice | null;
}

export type CheckedDraft = Omit<CommuteTerms, keyof PaymentChoice>;

const BLANK = {
  weekdays: WORKING_DAYS,
  leaveAt: '09:00',
  returnAt: null,
  maxSeatPrice: null,
  maxTaxiFare: null,
  fallback: 'ask',
  womenOnly: false,
  payment: null,
} as const;

export function draftFromSavedPlaces(saved: SavedPlace[]): CommuteDraft {
  const placeOf = (wanted: SavedPlace['kind']): Place | null =>
    saved.find(({ kind }) => kind === wanted)?.place ?? null;
  return { ...BLANK, origin: placeOf('home'), destination: placeOf('work') };
}

export function draftFromTrip({
  origin,
  destination,
  at,
  paymentMethod,
  womenOnly,
}: TripToRepeat): CommuteDraft {
  const { weekday } = istParts(new Date(at));
  return {
    ...BLANK,
    origin,
    destination,
    weekdays: WORKING_DAYS.includes(weekday) ? WORKING_DAYS : [weekday],
    leaveAt: toTimeOfDay(roundToNearestMinutes(at, { nearestTo: 5 })),
    womenOnly,
    payment: { paymentMethod },
  };
}

export function draftFromCommute(commute: Commute): CommuteDraft {
  const {
    origin,
    destination,
    weekdays,
    leaveAt,
    returnAt = null,
    fallback,
    paymentMethod,
    cardId,
  } = commute;
  return {
    origin,
    destination,
    weekdays,
    leaveAt,
    returnAt,
    fallback,
    womenOnly: commute.womenOnly ?? false,
    maxSeatPrice: toTypedRupees(commute.maxSeatPricePaise),
    maxTaxiFare: commute.maxTaxiFarePaise ? toTypedRupees(commute.maxTaxiFarePaise) : null,
    payment: { paymentMethod, cardId },
  };
}

/** Returns an empty text while the taxi's fare is not known. */
export function suggestLimit(name: LimitName, taxiFarePaise: number): string {
  const limitPaise =
    Math.ceil((taxiFarePaise * SHARES_OF_FARE[name]) / ROUND_TO_PAISE) * ROUND_TO_PAISE;
  return limitPaise > 0 ? toTypedRupees(limitPaise) : '';
}

export function commuteDraftSchema(
  fallback: CommuteDraft['fallback'],
  taxiFarePaise: number,
): z.ZodType<CheckedDraft, CommuteDraft> {
  const place = placeSchema.nullable().pipe(z.custom<Place>(Boolean, 'required'));
  const typed = z.string().nullable();
  const limit = (name: LimitName): z.ZodType<number, string | null> =>
    typed
      .transform((text) => parseRupees(text ?? suggestLimit(name, taxiFarePaise)))
      .pipe(amountPaiseSchema);
  const { weekdays, leaveAt } = commuteTermsSchema.shape;

  return z
    .object({
      origin: place,
      destination: place,
      weekdays,
      leaveAt,
      returnAt: leaveAt.nullable(),
      fallback: z.literal(fallback),
      womenOnly: z.boolean(),
      payment: z.custom<CommuteDraft['payment']>(),
      maxSeatPrice: limit('maxSeatPrice'),
      maxTaxiFare: fallback === 'taxi' ? limit('maxTaxiFare') : typed.transform(() => null),
    })
    .transform(({ maxSeatPrice, maxTaxiFare, payment: _chosenApart, ...terms }) => ({
      ...terms,
      maxSeatPricePaise: maxSeatPrice,
      maxTaxiFarePaise: maxTaxiFare,
    }));
}
