import { z } from 'zod';
import { publicUserSchema } from './account';
import { timestampSchema } from './common';
import { byTripRefSchema } from './trip-link';
import { tripRoleSchema } from './trips';
import { vehicleSchema } from './verification';

export const sosSchema = byTripRefSchema.extend({
  /** This page follows the sender's phone until `endsAt`, or until they say that they are safe. */
  url: z.string(),
  endsAt: timestampSchema,
  /** Names the emergency contacts to whom the server has sent the link. */
  textedNames: z.array(z.string()),
  /** Tells whether a member of staff has taken the alert, and whether they have closed it. */
  alertStatus: z.enum(['waiting', 'taken', 'closed']),
});
export type Sos = z.infer<typeof sosSchema>;

/** Holds what the Safety screen shows about a trip. */
export const tripSafetySchema = z.object({
  role: tripRoleSchema,
  otherUser: publicUserSchema.nullable(),
  vehicle: vehicleSchema.nullable(),
  /** This is the caller's own SOS, while it lasts. */
  sos: sosSchema.nullable(),
});
export type TripSafety = z.infer<typeof tripSafetySchema>;
