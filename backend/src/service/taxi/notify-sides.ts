import type { NotificationKind } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { NewNotification } from '../../dao/notification-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { emitTripStatus, notify } from '../notifications/notify';
import { chooseRiderSms } from './rider-sms';

type Values = NewNotification['values'];

export function emitTaxiStatus(ctx: Context, tx: Tx, trip: TaxiTripRow): void {
  const { id, status, riderId, driverId } = trip;
  emitTripStatus(ctx, tx, [riderId, driverId], { kind: 'taxi', id, status });
}

export async function notifyRider(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  kind: NotificationKind,
  values?: Values,
): Promise<void> {
  await notify(ctx, tx, {
    userId: trip.riderId,
    aboutUserId: trip.driverId,
    kind,
    values,
    trip: { kind: 'taxi', id: trip.id },
    sms: chooseRiderSms(trip, kind, values),
  });
}

/** Does nothing for a trip that has no driver. */
export async function notifyDriver(
  ctx: Context,
  tx: Tx,
  { id, riderId, driverId }: TaxiTripRow,
  kind: NotificationKind,
  values?: Values,
): Promise<void> {
  if (!driverId) return;
  const trip = { kind: 'taxi', id } as const;
  await notify(ctx, tx, { userId: driverId, aboutUserId: riderId, kind, values, trip });
}
