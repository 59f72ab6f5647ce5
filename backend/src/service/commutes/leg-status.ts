import type { Context } from '../../context';
import { findCommute, lockCommute, type CommuteRow } from '../../dao/commute-dao';
import { findLeg, lockLeg, updateLeg, type LegRow } from '../../dao/commute-leg-dao';
import type { Db, Tx } from '../../dao/db';

export interface LegOfCommute {
  commute: CommuteRow;
  leg: LegRow;
}

/** A review throws this when its leg has changed since it was read, and then starts again. */
export class LegChanged extends Error {}

/** A leg that gets a new status loses all of these, unless the change sets them again. */
const CLEARED = {
  bookingId: null,
  taxiTripId: null,
  question: null,
  obstacle: null,
  wantedSeatPaise: null,
  reviewAt: null,
};

export async function findLegOfCommute(db: Db, legId: string): Promise<LegOfCommute | undefined> {
  // The leg is read first. A change to its commute also raises its version, so none is missed.
  const leg = await findLeg(db, legId);
  const commute = leg && (await findCommute(db, leg.commuteId));
  return leg && commute && { commute, leg };
}

export async function lockLegOfCommute(
  tx: Tx,
  { id, commuteId }: LegRow,
): Promise<LegOfCommute | undefined> {
  const commute = await lockCommute(tx, commuteId);
  const leg = await lockLeg(tx, id);
  return leg && commute && { commute, leg };
}

/**
 * Runs `work` in a transaction that has locked the leg, if the leg is still as it was read. Searching
 * and routing are too slow to do under the lock, so a review decides first and checks here.
 */
export function ifUnchanged(
  ctx: Context,
  seen: LegOfCommute,
  work: (tx: Tx, locked: LegOfCommute) => Promise<void>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const locked = await lockLegOfCommute(tx, seen.leg);
    if (locked?.leg.version !== seen.leg.version) throw new LegChanged();
    await work(tx, locked);
  });
}

type LegChanges = Pick<LegRow, 'status'> & Partial<LegRow>;

/** Gives a locked leg a new state, and tells the passenger's phones if they can see a difference. */
export async function moveLeg(
  ctx: Context,
  tx: Tx,
  { commute, leg }: LegOfCommute,
  changes: LegChanges,
): Promise<void> {
  const moved = { ...leg, ...CLEARED, ...changes };
  await updateLeg(tx, moved);
  const shown = ['status', 'bookingId', 'taxiTripId', 'question', 'obstacle'] as const;
  if (shown.some((field) => moved[field] !== leg[field]))
    emitCommuteChanged(ctx, tx, commute.userId);
}

export function moveLegIfUnchanged(
  ctx: Context,
  seen: LegOfCommute,
  changes: LegChanges,
): Promise<void> {
  return ifUnchanged(ctx, seen, (tx) => moveLeg(ctx, tx, seen, changes));
}

export function emitCommuteChanged(ctx: Context, tx: Tx, userId: string): void {
  tx.afterCommit(() => ctx.events.emit(userId, 'commute:changed', {}));
}
