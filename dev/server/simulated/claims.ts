// Simulated people make claims and answer them, so that one person can try either side.
import type { Turn } from './turn';
import type { World } from './world';

const WAIT_FOR_UPI_S = 300;
const ANSWER_AFTER_S = 10;
const CHECK_BANK_AFTER_S = 120;

/** A simulated driver or host says that UPI did not come once it has gone unmarked for a while. */
export async function claimUnpaidUpi({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const payments = await ctx.db.rows<{ id: string; payeeId: string; createdAt: Date }>(
    `SELECT id, payee_id, created_at FROM payments
     WHERE status = 'pending' AND method = 'upi' AND kind IN ('fare', 'seat') AND payee_id = ANY($1)
       AND claim_status IS NULL AND NOT is_due AND created_at > $2::timestamptz - $3 * interval '1 s'
       AND NOT EXISTS (SELECT FROM bookings WHERE id = trip_ref AND ended_at IS NULL)`,
    [ids.everyone, turn.now, ctx.rules.claims.notReceivedWithinS],
  );
  await turn.forEach(payments, async ({ id, payeeId, createdAt }) => {
    if (!turn.isTime(createdAt, WAIT_FOR_UPI_S)) return;
    await (await phoneOf(payeeId)).markNotReceived({ id });
  });
}

/** A simulated driver or host confirms a due a while after its payer says that they paid it. */
export async function confirmDues({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const dues = await ctx.db.rows<{ id: string; payeeId: string; saidAt: Date }>(
    `SELECT id, payee_id, claim_ends_at - $2 * interval '1 s' AS said_at FROM payments
     WHERE status = 'pending' AND marked_by = payer_id AND payee_id = ANY($1)`,
    [ids.everyone, ctx.rules.claims.notReceivedWithinS],
  );
  await turn.forEach(dues, async ({ id, payeeId, saidAt }) => {
    if (!turn.isTime(saidAt, CHECK_BANK_AFTER_S)) return;
    await (await phoneOf(payeeId)).markReceived({ id });
  });
}

/** A simulated payer objects to being told that they did not pay, and accepts any other claim. */
export async function answerClaims({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const claims = await ctx.db.rows<{ id: string; payerId: string; cause: string; madeAt: Date }>(
    `SELECT id, payer_id, claim_cause AS cause, claim_ends_at - $2 * interval '1 s' AS made_at
     FROM payments WHERE status = 'pending' AND claim_status = 'open' AND payer_id = ANY($1)`,
    [ids.everyone, ctx.rules.claims.answerWithinS],
  );
  await turn.forEach(claims, async ({ id, payerId, cause, madeAt }) => {
    if (!turn.isTime(madeAt, ANSWER_AFTER_S)) return;
    const payer = await phoneOf(payerId);
    // A simulated payer keeps only one objection open, because three would stop them from booking.
    const { toPay } = await payer.getWallet();
    const hasObjected = toPay.some(({ claimStatus }) => claimStatus === 'objected');
    if (cause !== 'not_received' || hasObjected) await payer.acceptClaim({ id });
    else await payer.objectToClaim({ id, text: 'I paid before I got out.' });
  });
}
