import { z } from 'zod';
import { hasKnownState, hasLetterForDigit, normalisePlate } from '../rules/plate';
import { toIsoDate } from '../rules/typed-date';
import { cleanTypedText } from '../rules/typed-text';
import { verificationStatusSchema } from './account';
import { dateSchema, idSchema, normalised, text, timestampSchema } from './common';

export const vehicleClassSchema = z.enum(['mini', 'sedan', 'suv']);
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

export const MAX_VEHICLES = 5;
/** These counts include the driver's seat. */
export const VEHICLE_SEATS = { min: 2, max: 8 };

const plateSchema = z
  .string('invalid_plate')
  .max(320, { error: 'invalid_plate', abort: true })
  .overwrite(cleanTypedText)
  .refine((typed) => !hasLetterForDigit(typed), 'plate_letter_for_digit')
  .pipe(normalised(normalisePlate, 'invalid_plate'))
  .refine(hasKnownState, 'plate_unknown_state');

export const vehicleDetailsSchema = z.object({
  make: text(40).min(1, 'required'),
  model: text(40).min(1, 'required'),
  plate: plateSchema,
  colour: text(30).min(1, 'required'),
  seats: z.int().min(VEHICLE_SEATS.min).max(VEHICLE_SEATS.max),
  class: vehicleClassSchema,
});
export type VehicleDetails = z.infer<typeof vehicleDetailsSchema>;

export const vehicleSchema = vehicleDetailsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /**
   * This follows the review of its registration certificate. Only an approved vehicle carries
   * people.
   */
  status: verificationStatusSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const docTypeSchema = z.enum(['id', 'licence', 'vehicle_rc']);
export type DocType = z.infer<typeof docTypeSchema>;

/** A document's owner is reminded this many days before it expires. */
export const EXPIRY_REMINDER_DAYS = [30, 7] as const;

export const expiryDateSchema = normalised(
  (typed) => dateSchema.safeParse(toIsoDate(typed)).data ?? null,
  'invalid_date',
);

export const verificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  docType: docTypeSchema,
  vehicleId: idSchema.nullable(),
  imageUrl: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.string().nullable(),
  reviewedBy: idSchema.nullable(),
  /** A licence or RC is valid to the end of this day. A rejected one with a date has expired. */
  expiresOn: dateSchema.nullable(),
  createdAt: timestampSchema,
});
export type Verification = z.infer<typeof verificationSchema>;

/** Whether this is a licence or an RC that was approved without its expiry date. */
export function isUndated(
  document?: Pick<Verification, 'docType' | 'status' | 'expiresOn'>,
): boolean {
  return document?.status === 'approved' && document.docType !== 'id' && !document.expiresOn;
}
