import { addIstDays, distanceM, isLegOpen, istDate, type Rules } from '@humraah/contract';
import { isEqual } from 'date-fns/isEqual';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import type { Context } from '../../context';
import { saveCommute, type CommuteRow } from '../../dao/commute-dao';
import {
  deleteLeg,
  insertMissingLegs,
  listRecentLegs,
  type LegPlan,
  type LegRow,
} from '../../dao/commute-leg-dao';
import type { Tx } from '../../dao/db';
import { emitCommuteChanged, moveLeg, type LegOfCommute } from './leg-status';
import { DAYS_BOOKED, isPausedOn, planDay, planWeek, seatWindow } from './leg-times';
import { cancelHeldTrip, isTravelled, isUnderWay, lockHeldTrip, type HeldTrip } from './leg-trips';

/** Saves a locked commute, adds the legs that its next seven days lack, and returns those legs. */
export async function extendCommute(ctx: Context, tx: Tx, commute: CommuteRow): Promise<LegRow[]> {
  const now = ctx.clock.now();
  await saveCommute(tx, { ...commute, planAt: nextPlanAt(commute, now) });
  emitCommuteChanged(ctx, tx, commute.userId);
  if (commute.stoppedAt) return [];

  return insertMissingLegs(
    tx,
    commute.id,
    planWeek(commute, now).map((plan) => ({
      ...plan,
      status: isPausedOn(commute, plan.date) ? 'paused' : 'looking',
    })),
  );
}

/**
 * Saves a commute that was edited, paused, resumed or stopped, and makes its legs agree with it. The
 * caller has called `lockTripsOf`.
 */
export async function replanCommute(ctx: Context, tx: Tx, commute: CommuteRow): Promise<void> {
  for (const leg of await listRecentLegs(tx, commute.id, istDate(ctx.clock.now()))) {
    if (leg.status !== 'travelled' && leg.status !== 'missed')
      await replanLeg(ctx, tx, { commute, leg });
  }
  await extendCommute(ctx, tx, commute);
}

/** Returns when the next leg comes within seven days, or null if no further leg is wanted. */
function nextPlanAt(commute: CommuteRow, now: Date): Date | null {
  const [next] = planWeek(commute, addIstDays(now, DAYS_BOOKED));
  if (!next || commute.stoppedAt) return null;
  const waitsToBeResumed = isPausedOn(commute, next.date) && !commute.pause?.until;
  return waitsToBeResumed ? null : addIstDays(next.at, -DAYS_BOOKED);
}

async function replanLeg(ctx: Context, tx: Tx, locked: LegOfCommute): Promise<void> {
  const { commute, leg } = locked;
  const now = ctx.clock.now();
  const held = await lockHeldTrip(tx, leg);
  if (isUnderWay(held) || isTravelled(held)) return;

  const plan = planDay(commute, leg.date).find(({ direction }) => direction === leg.direction);
  const hasMovedIntoPast = plan && plan.at <= now && !isEqual(plan.at, leg.at);
  const suitsPlan = plan && stillSuits(ctx.rules, locked, held, plan);
  if (!plan || commute.stoppedAt || (hasMovedIntoPast && !suitsPlan)) {
    await cancelHeldTrip(ctx, tx, held);
    return deleteLeg(tx, leg.id);
  }

  const isPaused = isPausedOn(commute, leg.date);
  const staysClosed = leg.status === 'skipped' || (!isLegOpen(leg) && plan.at <= now);
  const staysOpen = isLegOpen(leg) && !isPaused && suitsPlan;
  const taxiFarePaise = hasSamePlaces(leg, plan) ? leg.taxiFarePaise : 0;
  if (staysClosed || staysOpen) return moveLeg(ctx, tx, locked, { ...leg, ...plan, taxiFarePaise });

  await cancelHeldTrip(ctx, tx, held);
  await moveLeg(ctx, tx, locked, {
    ...plan,
    taxiFarePaise: 0,
    status: isPaused ? 'paused' : 'looking',
  });
}

function stillSuits(
  rules: Rules,
  { commute, leg }: LegOfCommute,
  { seat, taxi }: HeldTrip,
  plan: LegPlan,
): boolean {
  if (!hasSamePlaces(leg, plan)) return false;
  if (commute.womenOnly && taxi?.womanDriver === false) return false;
  if (!seat) return isEqual(leg.at, plan.at);

  const { match, amountPaise, status, paymentMethod, cardId, isAutomatic } = seat.booking;
  const passesInTime = isWithinInterval(match.boardAt, seatWindow(rules, plan));
  if (!isAutomatic) return passesInTime || isEqual(leg.at, plan.at);
  if (commute.womenOnly && !seat.ride.womenOnly) return false;
  // A request is charged when it is accepted, which must not be by a method that was given up.
  const isPaidRight =
    status === 'confirmed' ||
    (paymentMethod === commute.paymentMethod && cardId === commute.cardId);
  return passesInTime && isPaidRight && amountPaise <= commute.maxSeatPricePaise;
}

function hasSamePlaces(leg: LegPlan, plan: LegPlan): boolean {
  return distanceM(leg.origin, plan.origin) + distanceM(leg.destination, plan.destination) < 1;
}
