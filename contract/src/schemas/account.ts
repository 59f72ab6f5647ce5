import { z } from 'zod';
import { matchesWording, type Wording } from '../languages';
import { toWesternDigits } from '../rules/digits';
import { normalisePhone } from '../rules/phone';
import { rulesSchema } from '../rules/rules';
import { idSchema, normalised, text, timestampSchema } from './common';
import { paymentMethodSchema } from './money';
import { pickupNoteSchema, placeSchema } from './places';

export const phoneSchema = normalised(normalisePhone, 'invalid_phone');

export const signInCodeSchema = normalised((typed) => {
  const digits = toWesternDigits(typed).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : null;
}, 'invalid_code');

/** A deleted account has this name on other people's trips and receipts. */
export const DELETED_USER_NAME = 'Deleted user';
export const deletedUserWording: Wording = { en: DELETED_USER_NAME, hi: 'हटाया गया खाता' };

export const nameSchema = text(60, 'invalid_name')
  .min(1, 'invalid_name')
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .refine((name) => !matchesWording(name, deletedUserWording), 'reserved_name');

export const upiIdSchema = normalised((typed) => {
  const upiId = toWesternDigits(typed)
    .replace(/\s*@\s*/, '@')
    .toLowerCase();
  return /^[a-z0-9._-]{2,256}@[a-z0-9]{2,63}$/.test(upiId) ? upiId : null;
}, 'invalid_upi_id');

/** This is all that one user may know about another. It never holds a phone number. */
export const publicUserSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** This is a path on the server, and fetching it needs the session's token. */
  photoUrl: z.string().nullable(),
  /** The average is 0 until the first rating. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  idVerified: z.boolean(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

export const verificationStatusSchema = z.enum(['none', 'pending', 'approved', 'rejected']);
export type VerificationStatus = z.infer<typeof verificationStatusSchema>;

/** Describes the signed-in user. `name` is empty until a new user has entered one. */
export const userSchema = publicUserSchema.extend({
  phone: z.string(),
  roles: z.array(z.enum(['rider', 'passenger', 'driver', 'host', 'verifier'])),
  verificationStatus: verificationStatusSchema,
  walletBalancePaise: z.int(),
  upiId: z.string().nullable(),
  defaultPaymentMethod: paymentMethodSchema,
  /** The other side of a trip may have this user's number to call. It is null until they answer. */
  allowsCalls: z.boolean().nullable(),
  /** Once `approved`, this unlocks women-only rides and asking for a woman driver. */
  womanRecord: verificationStatusSchema,
  suspendedReason: z.string().nullable(),
  deletedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z.object({
  name: nameSchema.optional(),
  upiId: upiIdSchema.nullable().optional(),
  allowsCalls: z.boolean().optional(),
});
export type UserChanges = z.infer<typeof userChangesSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The server has a web page at each of these paths, which anyone may read. */
export const LEGAL_PAGES = ['privacy', 'terms', 'delete-account'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const appConfigSchema = z.object({
  rules: rulesSchema,
  support: z.object({ phone: z.string(), email: z.string() }),
  /** This contact hears complaints about personal data, and those that support did not settle. */
  grievance: z.object({ name: z.string().nullable(), email: z.string() }).nullable(),
  operatorUpiId: z.string(),
  acceptsCards: z.boolean(),
  /** The server can text a rider whether their scheduled taxi has found a driver. */
  textsScheduledTrips: z.boolean(),
  /** This is false until the operator has registered the text that gives a guest their PIN. */
  textsGuests: z.boolean(),
  /** While this is false, an SOS reaches the emergency contacts only through the phone's SMS app. */
  textsSos: z.boolean(),
  /** The server can text an emergency contact the live link as a trip starts. */
  textsTripLinks: z.boolean(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

export const userStatsSchema = z.object({ tripsTaken: z.int(), savedBySharingPaise: z.int() });
export type UserStats = z.infer<typeof userStatsSchema>;

export const placeNameSchema = text(40);

export const newSavedPlaceSchema = z.object({
  kind: z.enum(['home', 'work', 'other']),
  /** This is the user's own name for a place of the kind "other". */
  name: placeNameSchema.default(''),
  place: placeSchema,
  /** This flat or gate line becomes the pickup note of a taxi that is booked from the place. */
  pickupNote: pickupNoteSchema.default(''),
});
export const savedPlaceSchema = newSavedPlaceSchema.extend({
  id: idSchema,
  name: z.string(),
  pickupNote: z.string(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const MAX_EMERGENCY_CONTACTS = 5;

export const newContactSchema = z.object({ name: nameSchema, phone: phoneSchema });

/** Says on which trips a contact is texted the live link without the user asking. */
export const AUTO_SHARE_CHOICES = ['never', 'night', 'always'] as const;
export type AutoShare = (typeof AUTO_SHARE_CHOICES)[number];

export const contactSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  autoShare: z.enum(AUTO_SHARE_CHOICES),
});
export type EmergencyContact = z.infer<typeof contactSchema>;

/** Describes money that is still on its way. `held` means earnings that cannot be paid out yet. */
const pendingMoneySchema = z.object({
  kind: z.enum(['to_receive', 'to_pay', 'top_up', 'payout', 'held']),
  /** Names the other person in a payment. It is empty for any other kind of money. */
  name: z.string(),
  amountPaise: z.int(),
});
export type PendingMoney = z.infer<typeof pendingMoneySchema>;

/** Describes what deleting the account would do right now. */
export const deletionPlanSchema = z.object({
  hasActiveTrip: z.boolean(),
  upcomingTrips: z.int(),
  pending: z.array(pendingMoneySchema),
  duesPaidPaise: z.int(),
  /**
   * The wallet cannot cover these dues. They come back, as does a suspension, if the same number
   * signs up again within `keptForDays`.
   */
  duesWrittenOffPaise: z.int(),
  isSuspended: z.boolean(),
  keptForDays: z.int(),
  /** Unspent top-ups go back to these cards. */
  cardRefunds: z.array(z.object({ cardLast4: z.string(), amountPaise: z.int() })),
  payoutPaise: z.int(),
  upiId: z.string().nullable(),
});
export type DeletionPlan = z.infer<typeof deletionPlanSchema>;
