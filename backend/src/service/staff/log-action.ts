import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { insertStaffAction, type StaffAction } from '../../dao/staff-action-dao';
import { Refusal } from '../../refusal/refusal';

/** Every staff action passes through here, so one on a person's own case never commits. */
export async function logAction(ctx: Context, tx: Tx, entry: StaffAction): Promise<void> {
  if (entry.userId === entry.staffId) throw new Refusal('own_case');
  await insertStaffAction(tx, entry, ctx.clock.now());
}
