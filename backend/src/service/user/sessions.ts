import { hash, randomBytes } from 'node:crypto';
import type { Language } from '@humraah/contract';
import { addDays } from 'date-fns/addDays';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { fillVacantDuty } from '../../dao/duty-dao';
import { extendSession, insertSession, saveSessionLanguage } from '../../dao/session-dao';
import { saveUserLanguage } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';

/** A session ends when it has not been used for this long. */
const SESSION_DAYS = 90;

export interface Caller {
  userId: string;
  sessionId: string;
}

export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, userId, hashToken(token), addDays(now, SESSION_DAYS));
  // A driver who signs out in the middle of a trip carries on by signing in again.
  await fillVacantDuty(db, hashToken(token));
  return token;
}

/** The caller's language is stored, so that messages that the server sends later can be in it. */
export async function identifyCaller(
  ctx: Context,
  token: unknown,
  language?: Language,
): Promise<Caller> {
  const now = ctx.clock.now();
  const session = typeof token === 'string' && (await ctx.findSession(hashToken(token)));
  if (!session || session.expiresAt <= now) throw new Refusal('signed_out');

  // A session is extended at most once a day, so that most requests write nothing.
  if (session.expiresAt < addDays(now, SESSION_DAYS - 1)) {
    await extendSession(ctx.db, session.id, addDays(now, SESSION_DAYS));
  }
  if (language && language !== session.language) {
    await saveUserLanguage(ctx.db, session.userId, language);
    await saveSessionLanguage(ctx.db, session.id, language);
  }
  return { userId: session.userId, sessionId: session.id };
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
