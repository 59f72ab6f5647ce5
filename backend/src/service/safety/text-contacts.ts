import { MAX_EMERGENCY_CONTACTS } from '@humraah/contract';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context';
import { listContactsOf } from '../../dao/contact-dao';
import type { Tx } from '../../dao/db';
import type { AlertRow } from '../../dao/safety-alert-dao';
import { countSosSince, type SosRow } from '../../dao/sos-dao';
import { listTripParties } from '../../dao/trip-party-dao';
import { queueSms } from '../notifications/sms-outbox';
import { toShareUrl } from '../user/share-links';

/**
 * An account's SOS texts stop at this many in 24 hours, and the phone's SMS app takes over. Repeats
 * stop much sooner, so that they never use up the texts for the first SOS of a later trip.
 */
const MAX_TEXTS_A_DAY = {
  firstOnTrip: 20 * MAX_EMERGENCY_CONTACTS,
  repeat: 3 * MAX_EMERGENCY_CONTACTS,
};

/** Texts an SOS to each emergency contact who has not had it yet, and returns their numbers. */
export async function textSosToContacts(
  ctx: Context,
  tx: Tx,
  { sos, alert, isFirstOnTrip }: { sos: SosRow; alert: AlertRow; isFirstOnTrip: boolean },
): Promise<string[]> {
  const { userId } = sos;
  const { texts } = await countSosSince(tx, userId, subHours(ctx.clock.now(), 24));
  if (texts >= MAX_TEXTS_A_DAY[isFirstOnTrip ? 'firstOnTrip' : 'repeat']) return [];

  const skipped = [...sos.textedPhones, ...(await listOtherSidesPhones(tx, alert))];
  const values = {
    name: alert.userName,
    plate: alert.plate ?? undefined,
    url: toShareUrl(ctx, sos.token),
  };
  const texted: string[] = [];
  for (const { phone } of await listContactsOf(tx, userId)) {
    if (skipped.includes(phone)) continue;
    if (await queueSms(ctx, tx, { kind: 'sos', userId, phone, values })) texted.push(phone);
  }
  return texted;
}

/** The other side is never told, even when they are an emergency contact, as a regular host may be. */
async function listOtherSidesPhones(tx: Tx, alert: AlertRow): Promise<(string | null)[]> {
  const parties = await listTripParties(tx, alert.drivenId);
  return parties.filter(({ role }) => role !== alert.role).map(({ phone }) => phone);
}
