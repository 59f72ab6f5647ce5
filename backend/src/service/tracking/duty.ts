import type { Duty } from '@humraah/contract';
import type { Context } from '../../context';
import { findDuty, saveDutySession } from '../../dao/duty-dao';
import type { Caller } from '../user/sessions';

export async function getDuty(ctx: Context, caller: Caller): Promise<Duty> {
  const { isOnDuty, tripId, isOnAnotherPhone } = await findDuty(ctx.db, caller);
  if (isOnDuty && isOnAnotherPhone) return { isOnDuty: false, tripId: null, isOnAnotherPhone };
  return { isOnDuty, tripId };
}

/** From now on, only this session's pings count. */
export async function takeDuty(ctx: Context, caller: Caller): Promise<void> {
  const hasMoved = await saveDutySession(ctx.db, caller, ctx.clock.now());
  if (hasMoved) ctx.events.emit(caller.userId, 'duty:moved', {});
}

/** For a step that is taken in the car: once it succeeds, the phone that took it has the duty. */
export async function takeDutyAfter<Result>(
  ctx: Context,
  caller: Caller,
  step: Promise<Result>,
): Promise<Result> {
  const result = await step;
  await takeDuty(ctx, caller);
  return result;
}
