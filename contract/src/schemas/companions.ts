import { z } from 'zod';
import { publicUserSchema } from './account';
import { dateSchema } from './common';

/** A month is given as its first day. An exact date would tell who wrote a comment. */
const monthSchema = dateSchema;

export const hostProfileSchema = z.object({
  host: publicUserSchema,
  /** Counts the completed rides that had a passenger. */
  ridesGiven: z.int(),
  memberSince: monthSchema,
  /** These are the latest comments from the host's passengers, newest first. */
  comments: z.array(z.object({ stars: z.int(), comment: z.string(), month: monthSchema })),
});
export type HostProfile = z.infer<typeof hostProfileSchema>;

/** This is all that anyone but the host may know about someone who has seats on a ride. */
export const coPassengerSchema = publicUserSchema
  .pick({ ratingAvg: true, ratingCount: true, idVerified: true })
  .extend({
    seats: z.int(),
    /** Only the others on the ride get it, and only once the ride has started. */
    firstName: z.string().nullable(),
  });
export type CoPassenger = z.infer<typeof coPassengerSchema>;
