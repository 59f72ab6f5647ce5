import type { Context } from '../context';
import { getMe, updateMe } from '../service/account/me';
import { requestCode, verifyCode } from '../service/account/sign-in';
import { signOut } from '../service/account/sign-out';
import { getAttempt } from '../service/requests/create-once';
import type { Serve } from './serve';

export function serveAccount(ctx: Context, serve: Serve): void {
  serve('requestCode', ({ input, address }) => requestCode(ctx, input.phone, address));
  serve('verifyCode', ({ input, address, language }) => verifyCode(ctx, input, address, language));
  serve('signOut', (caller) => signOut(ctx, caller));
  serve('getMe', ({ userId }) => getMe(ctx, userId));
  serve('updateMe', ({ userId, input }) => updateMe(ctx, userId, input));
  serve('getAttempt', ({ userId, input }) => getAttempt(ctx, userId, input.key));
}
