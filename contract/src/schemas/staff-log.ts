import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

/** These actions change nothing, but show staff something private. */
export const STAFF_LOOKS = ['view_phone', 'search_phone', 'view_chat'] as const;

const staffActionKindSchema = z.enum([
  ...STAFF_LOOKS,
  'take_alert',
  'close_alert',
  'open_case',
  'grant_role',
  'revoke_role',
  'approve_document',
  'reject_document',
  'release_plate',
  'clear_user',
  'clear_debt',
  'suspend_user',
  'restore_user',
  'answer_report',
  'refund_payment',
  'uphold_claim',
  'correct_fare',
  'close_trip',
  'claim_payout',
  'send_payout',
  'redirect_payout',
  'confirm_commission',
  'reject_commission',
  'confirm_top_up',
  'reject_top_up',
]);
export type StaffActionKind = z.infer<typeof staffActionKindSchema>;

export const staffLogEntrySchema = z.object({
  id: z.string(),
  action: staffActionKindSchema,
  /** It is null for a command that was run on the server. */
  staffName: z.string().nullable(),
  userName: z.string(),
  tripRef: idSchema.nullable(),
  note: z.string().nullable(),
  at: timestampSchema,
});
export type StaffLogEntry = z.infer<typeof staffLogEntrySchema>;
