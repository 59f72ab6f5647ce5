import type { Duty } from '@humraah/contract';
import type { Context } from '../../context';
import { findDuty, saveDutySession } from '../../dao/duty-dao';
import type { Caller } from '../user/sessions';

export async function getDuty(ctx: Context, caller: Caller): Promise<Duty> {
  const { isOnDuty, tripId, isOnAnotherPhone } = await findDuty(ctx.db, caller);
  if (isOnDuty && isOnAnotherPhone) return { isOnDuty: false, tripId: null, isOnAnotherPhone };
  return { isOnDuty, tripId };
}

/** Makes this session the one whose pings count for the user. */
export async function takeDuty(ctx: Context, caller: Caller): Promise<void> {
  const hasMoved = await saveDutySession(ctx.db, caller, ctx.clock.now());
  if (hasMoved) ctx.events.emit(caller.userId, 'duty:moved', {});
}

/**
 * Waits for a step that a driver takes in the car, and then gives the duty to the phone that took
 * it.
 */
export async function takeDutyAfter<Result>(
  ctx: Context,
  caller: Caller,
  step: Promise<Result>,
): Promise<Result> {
  const result = await step;
  await takeDuty(ctx, caller);
  return result;
}
