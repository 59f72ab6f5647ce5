import type { Tx } from './db';

export interface StaffAction {
  /** This is null for a command that was run on the server. */
  staffId: string | null;
  action:
    | 'grant_role'
    | 'revoke_role'
    | 'approve_document'
    | 'reject_document'
    | 'release_plate'
    | 'clear_user'
    | 'clear_debt'
    | 'suspend_user'
    | 'restore_user'
    | 'answer_report'
    | 'refund_payment'
    | 'uphold_claim'
    | 'correct_fare'
    | 'close_trip'
    | 'claim_payout'
    | 'send_payout'
    | 'redirect_payout'
    | 'confirm_commission'
    | 'confirm_top_up'
    | 'reject_top_up';
  /** The action concerned this user. */
  userId: string;
  subjectId?: string;
  note?: string | null;
}

export async function insertStaffAction(tx: Tx, entry: StaffAction, now: Date): Promise<void> {
  await tx.run(
    `INSERT INTO staff_actions (staff_id, action, user_id, subject_id, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [entry.staffId, entry.action, entry.userId, entry.subjectId, entry.note, now],
  );
}

/** A note may name the user or hold their UPI ID. Who did what, and when, stays. */
export async function eraseStaffNotesAbout(tx: Tx, userId: string): Promise<void> {
  await tx.run('UPDATE staff_actions SET note = NULL WHERE user_id = $1', [userId]);
}
