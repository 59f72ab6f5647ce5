// A number or a chat leaves the server only in the transaction that logs who looked at it.
import type { Page, ParsedInputOf, StaffMessage } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { listTripMessages } from '../../dao/message-dao';
import { hasOpenAlert } from '../../dao/safety-alert-dao';
import { haveSharedTrip } from '../../dao/trip-party-dao';
import { listUsers } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { logAction } from './log-action';
import { ownerOf, requireOthersTrip } from './staff-trip';

const MAX_MESSAGES = 300;

export function viewPhone(
  ctx: Context,
  staffId: string,
  input: ParsedInputOf<'viewPhone'>,
): Promise<{ phone: string }> {
  const { id, tripRef } = input;
  return ctx.db.transaction(async (tx) => {
    const phone = await findPhone(tx, staffId, input);
    if (!phone) throw new Refusal('not_found');
    // In an emergency there may be no colleague to hand the call to.
    const isEmergency = tripRef !== undefined && (await hasOpenAlert(tx, tripRef));
    if (!isEmergency) await requireNoSharedTrip(tx, staffId, id);

    await logAction(ctx, tx, { staffId, action: 'view_phone', userId: id, tripRef });
    return { phone };
  });
}

export function viewTripChat(
  ctx: Context,
  staffId: string,
  tripRef: string,
): Promise<Page<StaffMessage>> {
  return ctx.db.transaction(async (tx) => {
    const trip = await requireOthersTrip(tx, staffId, tripRef);
    await logAction(ctx, tx, { staffId, action: 'view_chat', userId: ownerOf(trip), tripRef });

    // A whole carpool ride has a chat for each of its bookings.
    const chatRefs = trip.kind === 'ride' ? trip.parties.map((party) => party.tripRef) : [tripRef];
    const messages = await listTripMessages(tx, chatRefs, MAX_MESSAGES);
    const names = new Map(trip.parties.map(({ id, name }) => [id, name]));
    return onePage(
      messages.map(({ id, senderId, recipientId, text, sentAt }) => ({
        id,
        senderName: names.get(senderId) ?? '',
        recipientName: names.get(recipientId) ?? '',
        text,
        sentAt: sentAt.toISOString(),
      })),
    );
  });
}

/** Staff also ride and drive, and must not use the desk to trace someone they met that way. */
export async function requireNoSharedTrip(db: Db, staffId: string, userId: string): Promise<void> {
  if (userId === staffId) throw new Refusal('own_case');
  if (await haveSharedTrip(db, staffId, userId)) throw new Refusal('own_companion');
}

async function findPhone(
  db: Db,
  staffId: string,
  { id, tripRef, ofGuest }: ParsedInputOf<'viewPhone'>,
): Promise<string | null | undefined> {
  const trip = tripRef ? await requireOthersTrip(db, staffId, tripRef) : null;
  if (ofGuest) return trip?.travellerId === id ? trip.guest?.phone : null;
  const users = trip?.parties ?? (await listUsers(db, [id]));
  return users.find((user) => user.id === id)?.phone;
}
