import {
  formatRupees,
  type Page,
  type Payout,
  type PayoutCase,
  type PayoutSource,
} from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  getPayout,
  insertBankReference,
  listPayoutsBefore,
  listPayoutSources,
  listUnsentPayoutsAfter,
  lockPayout,
  setPayoutClaim,
  updatePayout,
  type PayoutRow,
} from '../../dao/payout-dao';
import { getWalletRow } from '../../dao/wallet-dao';
import { Refusal } from '../../refusal/refusal';
import { notify } from '../notifications/notify';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { readCursor, readSeqCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { lockExistingUser } from '../user/standing';
import { splitEarnings } from './earning-holds';
import { payOut } from './move-wallet-money';

const MAX_SOURCES_SHOWN = 5;

export async function withdraw(
  ctx: Context,
  userId: string,
  amountPaise: number,
  key?: IdempotencyKey,
): Promise<Payout> {
  const id = await createOnce(ctx, key, async (tx) => {
    const user = await lockExistingUser(tx, userId);
    const wallet = await getWalletRow(tx, userId);
    const { minPayoutPaise } = ctx.rules.wallet;
    if (amountPaise < minPayoutPaise) {
      throw new Refusal('payout_too_small', { min: formatRupees(minPayoutPaise) });
    }
    const { withdrawablePaise } = await splitEarnings(tx, wallet);
    if (amountPaise > withdrawablePaise) {
      throw new Refusal('over_withdrawable', { max: formatRupees(withdrawablePaise) });
    }
    if (!user.upiId) throw new Refusal('upi_id_needed');
    return payOut(ctx, tx, wallet, { amountPaise, cause: 'withdrawal' });
  });
  return toPayout(await getPayout(ctx.db, id));
}

export async function listPayouts(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Payout>> {
  const rows = await listPayoutsBefore(ctx.db, userId, readSeqCursor(cursor), ROWS_TO_FETCH);
  const { items, nextCursor } = toPage(rows, ({ seq }) => seq);
  return { items: items.map(toPayout), nextCursor };
}

/** Lists the transfers that staff have to make, oldest first. */
export async function listPayoutsToSend(ctx: Context, cursor?: string): Promise<Page<PayoutCase>> {
  const rows = await listUnsentPayoutsAfter(
    ctx.db,
    readCursor(cursor, z.int()) ?? 0,
    ROWS_TO_FETCH,
  );
  const { items, nextCursor } = toPage(rows, ({ seq }) => seq);
  const sources = await listPayoutSources(
    ctx.db,
    items.map(({ id }) => id),
  );
  const sourcesOf = ({ id }: PayoutRow): PayoutSource[] =>
    sources.flatMap(({ payoutId, ...source }) => (payoutId === id ? source : []));
  return { items: items.map((row) => toPayoutCase(row, sourcesOf(row))), nextCursor };
}

/**
 * Assigns a payout to the member of staff who will send it, and fixes its UPI ID. The assignment
 * never lapses, since they may have sent the money and not yet recorded it.
 */
export async function assignPayout(
  ctx: Context,
  tx: Tx,
  staffId: string,
  { id, takeOverFrom }: { id: string; takeOverFrom?: string },
): Promise<Payout> {
  const payout = await lockUnsentPayout(tx, id);
  if (!payout.upiId) throw new Refusal('upi_id_needed');
  const colleagueId = findColleagueSending(payout, staffId);
  if (colleagueId) {
    if (colleagueId !== takeOverFrom) throw new Refusal('payout_claimed');
    const values = { amountPaise: payout.amountPaise };
    await notify(ctx, tx, { userId: colleagueId, kind: 'payout_taken_over', values });
  }
  await setPayoutClaim(tx, payout, staffId);
  return toPayout(payout);
}

/** A deleted user's UPI ID was kept only for this transfer, so it is erased here. */
export async function recordPayoutSent(
  ctx: Context,
  tx: Tx,
  staffId: string,
  { id, reference }: { id: string; reference: string },
): Promise<Payout> {
  const payout = await lockUnsentPayout(tx, id);
  if (!payout.upiId) throw new Refusal('upi_id_needed');
  if (payout.userId === staffId) throw new Refusal('own_case');
  if (!payout.claimedBy) throw new Refusal('payout_not_claimed');
  if (findColleagueSending(payout, staffId)) throw new Refusal('payout_claimed');
  if (!(await insertBankReference(tx, reference))) throw new Refusal('reference_used');

  const { userId, amountPaise, isUserDeleted } = payout;
  const upiId = isUserDeleted ? null : payout.upiId;
  const sent = { ...payout, upiId, reference, sentAt: ctx.clock.now() };
  await updatePayout(tx, sent);
  if (!isUserDeleted) {
    await notify(ctx, tx, { userId, kind: 'payout_sent', values: { amountPaise } });
  }
  return toPayout(sent);
}

/** Staff use this when a UPI ID was mistyped, or when a deleted user gives theirs to support. */
export async function changePayoutUpiId(
  tx: Tx,
  staffId: string,
  { id, upiId }: { id: string; upiId: string },
): Promise<Payout> {
  const redirected = { ...(await lockUnsentPayout(tx, id)), upiId };
  if (findColleagueSending(redirected, staffId)) throw new Refusal('payout_claimed');
  await updatePayout(tx, redirected);
  return toPayout(redirected);
}

async function lockUnsentPayout(tx: Tx, id: string): Promise<PayoutRow> {
  const payout = await lockPayout(tx, id);
  if (!payout) throw new Refusal('not_found');
  if (payout.sentAt) throw new Refusal('payout_already_sent');
  return payout;
}

function findColleagueSending({ claimedBy }: PayoutRow, staffId: string): string | undefined {
  return claimedBy?.id === staffId ? undefined : claimedBy?.id;
}

function toPayoutCase(row: PayoutRow, sources: PayoutSource[]): PayoutCase {
  const { userName, claimedBy, refusingCard } = row;
  return {
    ...toPayout(row),
    userName,
    claimedBy,
    refusingCard,
    sources: sources.slice(0, MAX_SOURCES_SHOWN),
  };
}

function toPayout(row: PayoutRow): Payout {
  const { id, userId, amountPaise, cause, upiId, reference } = row;
  const unsentStatus = upiId ? 'pending' : 'needs_upi_id';
  const status = row.sentAt ? 'sent' : unsentStatus;
  return {
    id,
    userId,
    amountPaise,
    cause,
    status,
    upiId,
    reference,
    createdAt: row.createdAt.toISOString(),
  };
}
