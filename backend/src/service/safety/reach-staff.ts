import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listUninvolvedStaff, type AlertRow } from '../../dao/safety-alert-dao';

/** Brings an alert to the staff's screens. */
export async function summonStaff(ctx: Context, tx: Tx, alert: AlertRow): Promise<void> {
  await emitAlertChanged(ctx, tx, alert);
}

export async function emitAlertChanged(ctx: Context, tx: Tx, alert: AlertRow): Promise<void> {
  const staff = await listUninvolvedStaff(tx, alert.drivenId);
  tx.afterCommit(() => {
    for (const { id } of staff) ctx.events.emit(id, 'alert:changed', { alertId: alert.id });
  });
}
