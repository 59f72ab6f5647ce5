import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const rideCheckReasonSchema = z.enum([
  'off_route',
  'long_stop',
  'silent',
  'ended_short',
  'ended_moving',
]);
export type RideCheckReason = z.infer<typeof rideCheckReasonSchema>;

/** A ride check asks a rider or passenger "Is everything OK?". Only they ever see it. */
export const rideCheckSchema = z.object({
  id: idSchema,
  tripRef: idSchema,
  reason: rideCheckReasonSchema,
  /** The booker is asked about a taxi that they booked for this person. */
  guestName: z.string().nullable(),
  askedAt: timestampSchema,
  /** Staff are alerted at this moment unless the answer is "I'm fine". It is null by day. */
  alertsStaffAt: timestampSchema.nullable(),
});
export type RideCheck = z.infer<typeof rideCheckSchema>;

export const rideCheckAnswerSchema = z.object({ id: idSchema, answer: z.enum(['fine', 'help']) });
export type RideCheckAnswer = z.infer<typeof rideCheckAnswerSchema>;
