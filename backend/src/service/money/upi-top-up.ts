import { randomInt } from 'node:crypto';

import type { ParsedInputOf, Payment, UpiTopUp } from '@humraah/contract';

import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listPendingPaymentsBy } from '../../dao/payment-dao';
import { isBankReferenceUsed } from '../../dao/payout-dao';
import {
  deleteStartedTopUp,
  findClaimByCode,
  insertTopUpClaim,
  listPendingClaims,
  saveStartedTopUp,
} from '../../dao/upi-top-up-dao';
import type { UserRow } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { lockExistingUser } from '../user/standing';
import { getPayment } from './payment-view';
import { createTopUp, requireRoomFor } from './top-up';

/** Staff read a code in a bank statement, so it has no characters that look alike, such as 0 and O. */
const CODE_CHARACTERS = '23456789ACDEFGHJKMNPQRTUVWXY';
const CODE_LENGTH = 5;
/** This keeps one account from filling the staff's queue with made-up references. */
const MAX_PENDING_TOP_UPS = 20;

/** Checks the amount before the user pays, and gives them the code for the transfer's note. */
export function startUpiTopUp(
  ctx: Context,
  userId: string,
  amountPaise: number,
): Promise<UpiTopUp> {
  return ctx.db.transaction(async (tx) => {
    await requireWithinLimits(ctx, tx, await lockExistingUser(tx, userId), amountPaise);
    const topUp = { code: makeCode(), amountPaise };
    const started = await saveStartedTopUp(tx, userId, topUp, ctx.clock.now());
    return { ...started, status: 'started', reference: null, rejectionReason: null };
  });
}

/** Records that the user says they have paid. Nothing is credited until staff confirm it. */
export async function claimUpiTopUp(
  ctx: Context,
  userId: string,
  { amountPaise, reference, code: sentCode }: ParsedInputOf<'claimUpiTopUp'>,
): Promise<Payment> {
  const id = await ctx.db.transaction(async (tx) => {
    const user = await lockExistingUser(tx, userId);
    const repeated = (await listPendingClaims(tx, [reference])).find(
      (claim) => claim.payerId === userId && claim.amountPaise === amountPaise,
    );
    if (repeated) return repeated.id;
    if (await isBankReferenceUsed(tx, reference)) throw new Refusal('reference_used');

    const { code, checkedPaise } = await takeCode(tx, userId, sentCode);
    // If the wallet has filled since the amount was checked, the excess becomes a payout.
    if (amountPaise !== checkedPaise) await requireWithinLimits(ctx, tx, user, amountPaise);

    const payment = await createTopUp(ctx, tx, userId, { amountPaise, method: 'upi' });
    await insertTopUpClaim(tx, { id: payment.id, code, reference });
    return payment.id;
  });
  return getPayment(ctx, userId, id);
}

/**
 * Returns the code for a claim, with any amount that was checked before the user paid it. Only a
 * code that was given to this user is taken, or anyone who saw a receipt could claim its transfer.
 */
async function takeCode(
  tx: Tx,
  userId: string,
  sentCode?: string,
): Promise<{ code: string; checkedPaise?: number }> {
  const earlier = sentCode && (await findClaimByCode(tx, userId, sentCode));
  if (earlier) {
    const wasRejected = earlier.status === 'failed';
    return { code: sentCode, checkedPaise: wasRejected ? earlier.amountPaise : undefined };
  }
  const started = await deleteStartedTopUp(tx, userId);
  return { code: started?.code ?? makeCode(), checkedPaise: started?.amountPaise };
}

async function requireWithinLimits(
  ctx: Context,
  tx: Tx,
  user: UserRow,
  amountPaise: number,
): Promise<void> {
  await requireRoomFor(ctx, tx, user, amountPaise);
  const pending = await listPendingPaymentsBy(tx, user.id);
  const count = pending.filter(({ kind }) => kind === 'topup').length;
  if (count >= MAX_PENDING_TOP_UPS) throw new Refusal('too_many_top_ups', { count });
}

function makeCode(): string {
  const pick = (): string => CODE_CHARACTERS.charAt(randomInt(CODE_CHARACTERS.length));
  return Array.from({ length: CODE_LENGTH }, pick).join('');
}
