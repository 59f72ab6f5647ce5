import { z } from 'zod';
import { text } from './common';

export const MAX_STOPS_BETWEEN = 3;

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });

/** Reads a number from a query string, where an empty value must not count as zero. */
export function inQuery(number: z.ZodNumber): z.ZodType<number, number | string> {
  return z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(number);
}

export const latLonQuerySchema = z.object({ lat: inQuery(latSchema), lon: inQuery(lonSchema) });

export const placeSchema = latLonSchema.extend({
  label: text(200).min(1, 'required'),
  /** The area tells places with the same name apart, as in "Indiranagar, Bengaluru". */
  area: text(200).optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const MAX_PICKUP_NOTE_LENGTH = 120;
export const pickupNoteSchema = text(MAX_PICKUP_NOTE_LENGTH);

/** A pasted map link can be this long. */
export const MAX_SEARCH_LENGTH = 1000;

const placeCategorySchema = z.enum([
  'town',
  'area',
  'street',
  'airport',
  'railway',
  'metro',
  'bus',
  'hospital',
  'education',
  'shop',
  'food',
  'hotel',
  'park',
  'sight',
  'building',
  'other',
]);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const placeMatchSchema = placeSchema.extend({
  category: placeCategorySchema,
  /** Only the street or the area of an address was found, so the user should place a pin. */
  isApproximate: z.boolean(),
});
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

/** The pickup comes first and the drop-off comes last. */
export const stopsSchema = z
  .array(placeSchema)
  .min(2, 'invalid_stops')
  .max(MAX_STOPS_BETWEEN + 2, 'invalid_stops');
