import type { ParsedInputOf, Ping, ReplyOf } from '@humraah/contract';
import type { Context } from '../../context';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { followTaxi } from '../taxi/follow-taxi';
import { checkLatePings } from '../taxi/late-pings';
import { findOpenOffer } from '../taxi/offer-view';
import { findStopNews } from '../taxi/stop-news';
import { movesSinceStart } from '../tracking/follow-car';
import { receivePings } from '../tracking/receive-pings';
import type { Caller } from '../user/sessions';
import { actOnProgress } from './reach-stop';
import { wakeWatch } from './wake-watch';

/** Hands a phone's pings to tracking, and then lets each trip act on what its car has done. */
export async function takePings(
  ctx: Context,
  caller: Caller,
  pings: Ping[],
): Promise<{ driven: TrackedTrip | undefined }> {
  const { cars, untrackedPings } = await receivePings(ctx, caller, pings);
  for (const car of cars) {
    await actOnProgress(ctx, car, movesSinceStart(car.trip, car.moves));
    if (car.trip.kind === 'taxi') await followTaxi(ctx, car);
    await wakeWatch(ctx, car);
  }
  if (untrackedPings.length > 0) await checkLatePings(ctx, caller.userId, untrackedPings);
  return { driven: cars[0]?.trip };
}

/**
 * Takes pings over HTTP. The reply carries any open offer or change of stops, since a phone in the
 * background has no socket.
 */
export async function sendPings(
  ctx: Context,
  caller: Caller,
  input: ParsedInputOf<'sendPings'>,
): Promise<ReplyOf<'sendPings'>> {
  const pings = input.pings.filter((ping) => ping !== null);
  const { driven } = await takePings(ctx, caller, pings);
  if (driven) return { offer: null, notification: await findStopNews(ctx, driven) };
  return { offer: await findOpenOffer(ctx, caller.userId) };
}
