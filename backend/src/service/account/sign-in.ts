import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Language, Session } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import { deleteCode, lockCode, saveCode, spendAttempt } from '../../dao/sign-in-code-dao';
import { saveUserLanguage } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { openSession } from '../user/sessions';
import { toUser } from '../user/user-view';
import { refundAllowances, spendCodeAllowances } from './code-allowances';
import { keyedHash } from './keyed-hash';
import { openAccount } from './returning-number';

export async function requestCode(
  ctx: Context,
  phone: string,
  address: string,
): Promise<{ resendAt: string }> {
  await ctx.limiter.spend('codesPerAddressPerMinute', address);
  const spent = await spendCodeAllowances(ctx, phone, address);

  const { codeAttempts, codeExpiryS, resendAfterS } = ctx.rules.signIn;
  const now = ctx.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    phone,
    codeHash: keyedHash(ctx, phone + code),
    attemptsLeft: codeAttempts,
    resendAt: addSeconds(now, resendAfterS),
    expiresAt: addSeconds(now, codeExpiryS),
  };
  if (!(await saveCode(ctx.db, stored, now))) {
    await refundAllowances(ctx, spent);
    throw new Refusal('code_just_sent', { seconds: resendAfterS });
  }

  try {
    await ctx.sms.sendSignInCode(phone, code);
  } catch (error) {
    ctx.log.error({ err: error }, 'the SMS gateway did not take a sign-in code');
    const unsent = await deleteCode(ctx.db, phone);
    // A code that someone guessed at still counts, or an outage would allow unlimited guesses.
    if (unsent?.attemptsLeft === codeAttempts) await refundAllowances(ctx, spent);
    throw new Refusal('sms_unavailable');
  }
  return { resendAt: stored.resendAt.toISOString() };
}

export async function verifyCode(
  ctx: Context,
  { phone, code }: { phone: string; code: string },
  address: string,
  language: Language,
): Promise<Session> {
  await ctx.limiter.spend('signInsPerAddress', address);
  const now = ctx.clock.now();

  // A wrong code's refusal is returned, not thrown, so that the spent attempt commits.
  const outcome = await ctx.db.transaction(async (tx) => {
    const stored = await lockCode(tx, phone);
    if (!stored || stored.expiresAt < now) throw new Refusal('code_expired');
    if (stored.attemptsLeft === 0) throw new Refusal('too_many_attempts');

    if (!timingSafeEqual(stored.codeHash, keyedHash(ctx, phone + code))) {
      await spendAttempt(tx, phone);
      const triesLeft = stored.attemptsLeft - 1;
      return new Refusal(triesLeft > 0 ? 'wrong_code' : 'too_many_attempts', { triesLeft });
    }

    await deleteCode(tx, phone);
    const user = await openAccount(ctx, tx, phone, language);
    await saveUserLanguage(tx, user.id, language);
    return { token: await openSession(tx, user.id, now), user: toUser(user) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
