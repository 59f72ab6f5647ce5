import { MAX_EMERGENCY_CONTACTS } from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import { listContactsOf } from '../../dao/contact-dao';
import type { Tx } from '../../dao/db';
import type { AlertRow } from '../../dao/safety-alert-dao';
import { countSosSince, type SosRow } from '../../dao/sos-dao';
import { listTripParties } from '../../dao/trip-party-dao';
import { queueSms } from '../notifications/sms-outbox';
import { toShareUrl } from '../user/share-links';

/** This is enough to text a full list of contacts three times within the life of one SOS. */
const MAX_RECENT_TEXTS = 3 * MAX_EMERGENCY_CONTACTS;

/**
 * Texts an SOS to each emergency contact who has not had it yet, and returns their numbers. Only
 * repeats are limited, so that the button cannot be used to flood a stranger's phone.
 */
export async function textSosToContacts(
  ctx: Context,
  tx: Tx,
  { sos, alert, isFirstOnTrip }: { sos: SosRow; alert: AlertRow; isFirstOnTrip: boolean },
): Promise<string[]> {
  const { userId } = sos;
  const since = subSeconds(ctx.clock.now(), ctx.rules.sos.lastsS);
  const recent = await countSosSince(tx, userId, since);
  if (!isFirstOnTrip && recent.texts >= MAX_RECENT_TEXTS) return [];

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
