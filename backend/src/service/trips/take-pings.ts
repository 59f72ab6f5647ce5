import type { Ping } from '@humraah/contract';
import type { Context } from '../../context';
import type { Caller } from '../user/sessions';
import { followTaxi } from '../taxi/follow-taxi';
import { checkLatePings } from '../taxi/late-pings';
import { receivePings } from '../tracking/receive-pings';

/** Tracking stores a phone's pings and reports on them, and the trips that they belong to act on that. */
export async function takePings(
  ctx: Context,
  caller: Caller,
  pings: Ping[],
): Promise<{ isDriving: boolean }> {
  const { cars, untrackedPings } = await receivePings(ctx, caller, pings);
  for (const car of cars) {
    if (car.trip.kind === 'taxi') await followTaxi(ctx, car);
  }
  if (untrackedPings.length > 0) await checkLatePings(ctx, caller.userId, untrackedPings);
  return { isDriving: cars.length > 0 };
}
