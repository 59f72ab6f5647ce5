import { parseRupees, rideOfferSchema, type RideOffer, type RidePlan } from '@humraah/contract';
import { z } from 'zod';

import { t } from '@/i18n';
import type { RideDraft } from '@/store/stored-shapes';
import { describeRange, isInRange, showPrice } from './price-range';

/** Turns a draft into an offer. With a `range`, the price must lie in it. */
export function rideDraftSchema(
  range: RidePlan['price'] | undefined,
): z.ZodType<RideOffer, RideDraft> {
  const { departAt, vehicleId, seatsTotal, instantBook, verifiedOnly, womenOnly, note } =
    rideOfferSchema.shape;
  const paiseSchema = z.number('invalid_amount').superRefine((pricePaise, context) => {
    if (range && !isInRange(pricePaise, range))
      context.addIssue(t('hosting.price.outOfRange', describeRange(range)));
  });

  return z
    .object({
      stops: z
        .custom<RideDraft['stops']>()
        .refine((stops) => !stops.includes(null), t('hosting.route.missing'))
        .refine(() => range?.maxPaise !== 0, t('hosting.route.tooShort')),
      departAt,
      repeat: z
        .custom<RideDraft['repeat']>()
        .refine((repeat) => repeat?.weekdays.length !== 0, t('hosting.when.noWeekday')),
      returnAt: departAt.nullable(),
      vehicleId,
      seatsTotal,
      price: z
        .string()
        .nullable()
        .transform((price) => parseRupees(showPrice(price, range)))
        .pipe(paiseSchema),
      instantBook,
      verifiedOnly: verifiedOnly.unwrap(),
      womenOnly,
      note: note.unwrap(),
    })
    .transform(({ stops, price, repeat, returnAt, ...terms }) => ({
      ...terms,
      stops: stops.filter((stop) => stop !== null),
      pricePerSeatPaise: price,
      repeat: repeat ?? undefined,
      returnAt: returnAt ?? undefined,
    }));
}
