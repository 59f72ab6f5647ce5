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
  { id, tripRef }: ParsedInputOf<'viewPhone'>,
): Promise<{ phone: string }> {
  return ctx.db.transaction(async (tx) => {
    const candidates = tripRef
      ? (await requireOthersTrip(tx, staffId, tripRef)).parties
      : await listUsers(tx, [id]);
    const phone = candidates.find((user) => user.id === id)?.phone;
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
    return onePage(
      messages.map(({ id, senderName, recipientName, text, sentAt }) => ({
        id,
        senderName,
        recipientName,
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
