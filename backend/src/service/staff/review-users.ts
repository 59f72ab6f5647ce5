import {
  idSchema,
  timestampSchema,
  type Page,
  type ParsedInputOf,
  type UserCase,
} from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockTripsOf } from '../../dao/lock-order';
import { listUserCasesAfter, lockUndeletedUser, saveRuling } from '../../dao/standing-dao';
import type { UserRow } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { leaveCarpools } from '../carpool/leave-carpools';
import { suspendCommutes } from '../commutes/pause-commute';
import { waiveEarlierDebts } from '../money/earlier-debts';
import { notify } from '../notifications/notify';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { cancelScheduledTrips } from '../taxi/leave-taxis';
import { takeDriverOffline } from '../taxi/presence';
import { toPublicUser } from '../user/user-view';
import { logAction } from './log-action';

type Ruling = ParsedInputOf<'suspendUser'>;

const BEFORE_EVERYONE: [string, string] = ['-infinity', '00000000-0000-0000-0000-000000000000'];

export async function listUserCases(
  ctx: Context,
  staffId: string,
  { standing, cursor }: ParsedInputOf<'listUserCases'>,
): Promise<Page<UserCase>> {
  const after = readCursor(cursor, z.tuple([timestampSchema, idSchema])) ?? BEFORE_EVERYONE;
  const rows = await listUserCasesAfter(ctx.db, staffId, standing, after, ROWS_TO_FETCH);
  const page = toPage(rows, ({ listedAt, id }) => [listedAt, id]);
  const items = page.items.map((row) => ({
    ...toPublicUser(row),
    suspendedReason: row.suspendedReason,
    earlierDebtPaise: row.earlierDebtPaise,
    comments: row.comments,
  }));
  return { ...page, items };
}

export function clearUser(ctx: Context, staffId: string, { id, reason }: Ruling): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockCase(tx, id);
    await logAction(ctx, tx, { staffId, action: 'clear_user', userId: id, note: reason });
    if (!user.flaggedAt || user.suspendedReason) throw new Refusal('already_decided');

    await saveRuling(tx, id, null);
  });
}

/** A trip that is under way is left to finish, so that nobody is stranded. */
export function suspendUser(ctx: Context, staffId: string, { id, reason }: Ruling): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockTripsOf(tx, id);
    const user = await lockCase(tx, id);
    await logAction(ctx, tx, { staffId, action: 'suspend_user', userId: id, note: reason });
    if (user.suspendedReason) throw new Refusal('already_decided');

    await saveRuling(tx, id, reason);
    await takeDriverOffline(ctx, tx, id);
    await cancelScheduledTrips(ctx, tx, id, 'staff');
    await leaveCarpools(ctx, tx, id, 'staff');
    await suspendCommutes(ctx, tx, id);
    await notify(ctx, tx, { userId: id, kind: 'account_suspended', values: { reason } });
  });
}

export function restoreUser(ctx: Context, staffId: string, { id, reason }: Ruling): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockCase(tx, id);
    await logAction(ctx, tx, { staffId, action: 'restore_user', userId: id, note: reason });
    if (!user.suspendedReason) throw new Refusal('already_decided');

    await saveRuling(tx, id, null);
    await notify(ctx, tx, { userId: id, kind: 'account_restored' });
  });
}

/**
 * Staff use this when a number has passed to someone else, or when its debt was never really owed.
 */
export function clearEarlierDebt(
  ctx: Context,
  staffId: string,
  { id, reason }: Ruling,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockCase(tx, id);
    await logAction(ctx, tx, { staffId, action: 'clear_debt', userId: id, note: reason });
    await waiveEarlierDebts(ctx, tx, id);
  });
}

async function lockCase(tx: Tx, id: string): Promise<UserRow> {
  const user = await lockUndeletedUser(tx, id);
  if (!user) throw new Refusal('not_found');
  return user;
}
