import { DEFAULT_LANGUAGE } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listUninvolvedStaff, type AlertRow } from '../../dao/safety-alert-dao';
import { listTripParties } from '../../dao/trip-party-dao';
import { queueSms } from '../notifications/sms-outbox';

const MAX_STAFF_TEXTED = 5;

/**
 * Brings an alert to the staff's screens and texts the on-call number. If there is no such number,
 * or it belongs to someone on the trip, the staff's own numbers are texted instead.
 */
export async function summonStaff(ctx: Context, tx: Tx, alert: AlertRow): Promise<void> {
  await emitAlertChanged(ctx, tx, alert);

  const sms = { kind: 'staff_alert', values: { plate: alert.plate ?? undefined } } as const;
  const phone = ctx.config.onCallPhone;
  const parties = await listTripParties(tx, alert.drivenId);
  if (phone && !parties.some((party) => party.phone === phone)) {
    await queueSms(ctx, tx, { ...sms, userId: alert.userId, phone, language: DEFAULT_LANGUAGE });
    return;
  }
  const staff = await listUninvolvedStaff(tx, alert.drivenId);
  for (const { id } of staff.slice(0, MAX_STAFF_TEXTED)) {
    await queueSms(ctx, tx, { ...sms, userId: id });
  }
}

export async function emitAlertChanged(ctx: Context, tx: Tx, alert: AlertRow): Promise<void> {
  const staff = await listUninvolvedStaff(tx, alert.drivenId);
  tx.afterCommit(() => {
    for (const { id } of staff) ctx.events.emit(id, 'alert:changed', { alertId: alert.id });
  });
}
