import { MAX_EMERGENCY_CONTACTS, touchesNightInIndia } from '@humraah/contract';
import type { Context } from '../../context';
import { listContactsOf } from '../../dao/contact-dao';
import type { Tx } from '../../dao/db';
import { countValidSms } from '../../dao/sms-dao';
import { getUser } from '../../dao/user-dao';
import { findVehicle } from '../../dao/vehicle-dao';
import { queueSms } from '../notifications/sms-outbox';
import { findOrCreateTripUrl } from '../user/share-links';

/** Without a limit, starting and cancelling empty rides would flood a stranger's phone. */
const MAX_RECENT_TEXTS = 4 * MAX_EMERGENCY_CONTACTS;

interface StartedTrip {
  userId: string;
  tripRef: string;
  vehicleId: string | null;
  arriveAt: Date;
}

/** Call this as a trip starts. It texts the live link to the contacts whom the user has marked. */
export async function shareWithContacts(ctx: Context, tx: Tx, trip: StartedTrip): Promise<void> {
  const { userId, tripRef, vehicleId, arriveAt } = trip;
  const isAtNight = touchesNightInIndia(ctx.clock.now(), arriveAt);
  const contacts = (await listContactsOf(tx, userId)).filter(
    ({ autoShare }) => autoShare === 'always' || (autoShare === 'night' && isAtNight),
  );
  if (contacts.length === 0) return;
  if ((await countValidSms(tx, userId, 'trip_link', ctx.clock.now())) >= MAX_RECENT_TEXTS) return;

  const { name } = await getUser(tx, userId);
  const vehicle = await findVehicle(tx, vehicleId);
  const url = await findOrCreateTripUrl(ctx, tx, { userId, tripRef });
  const values = { name, plate: vehicle?.plate, url };
  for (const { phone } of contacts)
    await queueSms(ctx, tx, { kind: 'trip_link', userId, phone, values });
}
