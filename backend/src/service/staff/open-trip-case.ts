import { sumPaise, type ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import { listTripCharges } from '../../dao/payment-view-dao';
import { openCase } from '../cases/open-case';
import { logAction } from './log-action';
import { ownerOf, requireOthersTrip } from './staff-trip';

/** Staff refund, correct and end trips from a case, so they open one for a trip nobody reported. */
export function openTripCase(
  ctx: Context,
  staffId: string,
  { tripRef, reason }: ParsedInputOf<'openTripCase'>,
): Promise<{ id: string }> {
  return ctx.db.transaction(async (tx) => {
    const trip = await requireOthersTrip(tx, staffId, tripRef);
    const userId = ownerOf(trip);
    const charges = await listTripCharges(tx, [tripRef]);
    const figures = { billedPaise: sumPaise(charges) };

    const id = await openCase(ctx, tx, {
      trip,
      userId,
      cause: 'staff_review',
      figures,
      text: reason,
    });
    const entry = { staffId, userId, subjectId: id, tripRef, note: reason };
    await logAction(ctx, tx, { ...entry, action: 'open_case' });
    return { id };
  });
}
