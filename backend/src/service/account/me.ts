import type { User, UserChanges } from '@humraah/contract';
import type { Context } from '../../context';
import { resetUnclaimedPayouts } from '../../dao/payout-dao';
import { getUser, saveCallConsent, updateProfile } from '../../dao/user-dao';
import { lockExistingUser } from '../user/standing';
import { toUser } from '../user/user-view';
import { reviewNewName } from '../verification/review-again';

export async function getMe(ctx: Context, userId: string): Promise<User> {
  return toUser(await getUser(ctx.db, userId));
}

export function updateMe(ctx: Context, userId: string, changes: UserChanges): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockExistingUser(tx, userId);
    const changed = { ...user, ...changes };
    if (changed.name.toLowerCase() !== user.name.toLowerCase()) await reviewNewName(ctx, tx, user);
    if (changed.upiId !== user.upiId) await resetUnclaimedPayouts(tx, userId);
    if (changes.allowsCalls !== undefined) await saveCallConsent(tx, userId, changes.allowsCalls);
    return toUser(await updateProfile(tx, changed));
  });
}
