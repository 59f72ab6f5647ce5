import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { insertStaffAction, type StaffAction } from '../../dao/staff-action-dao';
import { Refusal } from '../../refusal/refusal';

/**
 * Logs a staff action, and refuses one on the person's own case. Every staff action must call it.
 */
export async function logAction(ctx: Context, tx: Tx, entry: StaffAction): Promise<void> {
  if (entry.userId === entry.staffId) throw new Refusal('own_case');
  await insertStaffAction(tx, entry, ctx.clock.now());
}
