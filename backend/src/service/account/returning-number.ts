import type { Language, Wording } from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  insertKeptNumber,
  mayOweMoney,
  setSuccessor,
  takeKeptSuspension,
} from '../../dao/kept-number-dao';
import { saveRuling } from '../../dao/standing-dao';
import { findOrCreateUser, getUser, type UserRow } from '../../dao/user-dao';
import { keptUntil, returnDebts } from '../money/earlier-debts';
import { notify } from '../notifications/notify';
import { keyedHash } from './keyed-hash';

/** The original reason is erased with its account, since it may name people and places. */
const RETURNED_SUSPENSION: Wording = {
  en: 'An earlier account with this number was suspended. If that was not you, contact support.',
  hi: 'इस नंबर का पिछला खाता निलंबित था। अगर वह आपका नहीं था, तो सहायता टीम से संपर्क करें।',
};

/**
 * Keeps a hash of a deleted user's number, but only if a debt or a suspension may have to follow
 * the number to a new account.
 */
export async function rememberNumber(ctx: Context, tx: Tx, user: UserRow): Promise<void> {
  const isSuspended = user.suspendedReason !== null;
  const disputableSince = subSeconds(ctx.clock.now(), ctx.rules.claims.notReceivedWithinS);
  if (!user.phone || !(isSuspended || (await mayOweMoney(tx, user.id, disputableSince)))) return;

  await insertKeptNumber(tx, {
    userId: user.id,
    phoneHash: hashNumber(ctx, user.phone),
    isSuspended,
    expiresAt: keptUntil(ctx),
  });
}

/**
 * Finds or creates the account for a number. A new account inherits any debt or suspension from the
 * number's deleted ones.
 */
export async function openAccount(
  ctx: Context,
  tx: Tx,
  phone: string,
  language: Language,
): Promise<UserRow> {
  const now = ctx.clock.now();
  const user = await findOrCreateUser(tx, phone, now);
  if (!(await setSuccessor(tx, hashNumber(ctx, phone), user.id, now))) return user;

  await returnDebts(ctx, tx, user.id);
  if (await takeKeptSuspension(tx, user.id)) {
    const reason = RETURNED_SUSPENSION[language];
    await saveRuling(tx, user.id, reason);
    await notify(ctx, tx, { userId: user.id, kind: 'account_suspended', values: { reason } });
  }
  return getUser(tx, user.id);
}

function hashNumber(ctx: Context, phone: string): Buffer {
  return keyedHash(ctx, `deleted account ${phone}`);
}
