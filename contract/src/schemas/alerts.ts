import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { rideCheckReasonSchema } from './ride-checks';
import { lastSeenSchema, namedUserSchema, staffTripSchema } from './staff-trips';
import { byTripRefSchema } from './trip-link';
import { tripRoleSchema } from './trips';

const alertCauseSchema = z.enum([
  'sos',
  'safety_report',
  // The rest are ride checks that got no answer.
  ...rideCheckReasonSchema.options,
]);
export type AlertCause = z.infer<typeof alertCauseSchema>;

/** An alert tells staff that someone on a trip may need help. */
export const safetyAlertSchema = byTripRefSchema.extend({
  id: idSchema,
  user: namedUserSchema,
  role: tripRoleSchema,
  plate: z.string().nullable(),
  /** Lists all that has happened since the alert was raised, in order. */
  causes: z.array(alertCauseSchema),
  raisedAt: timestampSchema,
  takenBy: namedUserSchema.nullable(),
  closedAt: timestampSchema.nullable(),
});
export type SafetyAlert = z.infer<typeof safetyAlertSchema>;

export const alertCaseSchema = safetyAlertSchema.extend({
  trip: staffTripSchema,
  /** This is the person's latest SOS on the trip. `position` is that of their own phone. */
  sos: z
    .object({
      position: lastSeenSchema.nullable(),
      textedCount: z.int(),
      safeAt: timestampSchema.nullable(),
    })
    .nullable(),
  /**
   * This is the answer to the latest ride check. It is null if the alert has an SOS or a report.
   */
  checkAnswer: z.enum(['none', 'fine', 'help']).nullable(),
  /** Holds what the person wrote in their safety reports about the trip, newest first. */
  reportTexts: z.array(z.string()),
  closingNote: z.string().nullable(),
});
export type AlertCase = z.infer<typeof alertCaseSchema>;
