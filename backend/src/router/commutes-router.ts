import type { Context } from '../context';
import { bookLegTaxi, restoreLeg, skipCommuteDay, skipLeg } from '../service/commutes/change-leg';
import { getCommute, listCommutes } from '../service/commutes/commute-view';
import { pauseCommute, resumeCommute, stopCommute } from '../service/commutes/pause-commute';
import { changeCommute, createCommute } from '../service/commutes/set-up-commute';
import type { RoutingCaller } from '../service/requests/routing-queue';
import { listLegSeats, swapLegSeat } from '../service/trips/seat-swap/swap-leg';
import type { Serve } from './serve';

export function serveCommutes(ctx: Context, serve: Serve): void {
  // Legs are still priced and booked after the caller has hung up, since the commute stands.
  const inTurn = ({ userId }: RoutingCaller): Context =>
    ctx.routing.forPlanning(ctx, { userId, hasHungUp: () => false });

  serve('listCommutes', ({ userId }) => listCommutes(ctx, userId));
  serve('createCommute', (call) =>
    createCommute(inTurn(call), call.userId, call.input, call.idempotencyKey),
  );
  serve('getCommute', ({ userId, input }) => getCommute(ctx, userId, input.id));
  serve('changeCommute', (call) => changeCommute(inTurn(call), call.userId, call.input));
  serve('stopCommute', ({ userId, input }) => stopCommute(ctx, userId, input.id));
  serve('pauseCommute', (call) => pauseCommute(inTurn(call), call.userId, call.input));
  serve('resumeCommute', (call) => resumeCommute(inTurn(call), call.userId, call.input.id));
  serve('skipCommuteDay', ({ userId, input }) => skipCommuteDay(ctx, userId, input));

  serve('skipLeg', ({ userId, input }) => skipLeg(ctx, userId, input));
  serve('restoreLeg', (call) => restoreLeg(inTurn(call), call.userId, call.input.id));
  serve('listLegSeats', (call) => listLegSeats(inTurn(call), call.userId, call.input.id));
  serve('swapLegSeat', ({ userId, input }) => swapLegSeat(ctx, userId, input));
  serve('bookLegTaxi', (call) => bookLegTaxi(inTurn(call), call.userId, call.input.id));
}
