import type { Sos, TripSafety } from '@humraah/contract';
import type { Context } from '../../context';
import { listContactsOf } from '../../dao/contact-dao';
import type { Db } from '../../dao/db';
import { getAlert, type AlertRow } from '../../dao/safety-alert-dao';
import { findLatestSos, type SosRow } from '../../dao/sos-dao';
import { getUser } from '../../dao/user-dao';
import { findVehicle } from '../../dao/vehicle-dao';
import { toShareUrl } from '../user/share-links';
import { toPublicUser } from '../user/user-view';
import { requireSafetyTrip } from './safety-trip';

export async function getTripSafety(
  ctx: Context,
  userId: string,
  tripRef: string,
): Promise<TripSafety> {
  const { role, otherUserId, vehicleId } = await requireSafetyTrip(ctx.db, userId, tripRef);
  const [otherUser, vehicle, sos] = await Promise.all([
    otherUserId ? getUser(ctx.db, otherUserId) : null,
    findVehicle(ctx.db, vehicleId),
    findLatestSos(ctx.db, userId, tripRef),
  ]);
  return {
    role,
    otherUser: otherUser && toPublicUser(otherUser),
    vehicle,
    sos: sos && isSosOn(sos, ctx.clock.now()) ? await toSos(ctx, ctx.db, sos) : null,
  };
}

export function isSosOn({ safeAt, endsAt }: SosRow, now: Date): boolean {
  return !safeAt && now < endsAt;
}

export async function toSos(ctx: Context, db: Db, sos: SosRow): Promise<Sos> {
  const contacts = await listContactsOf(db, sos.userId);
  const texted = contacts.filter(({ phone }) => sos.textedPhones.includes(phone));
  return {
    tripRef: sos.tripRef,
    url: toShareUrl(ctx, sos.token),
    endsAt: sos.endsAt.toISOString(),
    textedNames: texted.map(({ name }) => name),
    alertStatus: statusOf(await getAlert(db, sos.alertId)),
  };
}

function statusOf({ closedAt, takenBy }: AlertRow): Sos['alertStatus'] {
  if (closedAt) return 'closed';
  return takenBy ? 'taken' : 'waiting';
}
