import type { Context } from '../../context';
import { findDuty } from '../../dao/duty-dao';
import { deleteSession } from '../../dao/session-dao';
import { takeDriverOffline } from '../taxi/presence';
import type { Caller } from '../user/sessions';

export async function signOut(ctx: Context, { userId, sessionId }: Caller): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const { isOnAnotherPhone } = await findDuty(tx, { userId, sessionId });
    // A driver who stayed online would be tracked again, unasked, at their next sign-in.
    if (!isOnAnotherPhone) await takeDriverOffline(ctx, tx, userId);
    await deleteSession(tx, sessionId);
  });
  ctx.events.disconnectSession(sessionId);
}
