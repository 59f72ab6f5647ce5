import type { Context } from '../context';
import { answerSeatRequests, listSeatRequests } from '../service/carpool/answer-requests';
import {
  cancelFollowingRides,
  changeFollowingRides,
  countFollowingRides,
} from '../service/carpool/following-rides';
import { addRegular, listRegulars, removeRegular } from '../service/carpool/regulars';
import { extendRideSeries, listRideSeries } from '../service/carpool/ride-series';
import { wakeLegsAfter } from '../service/commutes/own-trips';
import { getSeatSwap } from '../service/trips/seat-swap/find-seats';
import { swapTaxiForSeat } from '../service/trips/seat-swap/swap-taxi';
import { getWayBack } from '../service/trips/way-back';
import type { Serve } from './serve';

export function serveHosting(ctx: Context, serve: Serve): void {
  serve('listRideSeries', ({ userId }) => listRideSeries(ctx, userId));
  serve('extendRideSeries', (call) =>
    extendRideSeries(
      ctx.routing.forPlanning(ctx, call),
      call.userId,
      call.input.id,
      call.idempotencyKey,
    ),
  );
  serve('countFollowingRides', ({ userId, input }) => countFollowingRides(ctx, userId, input.id));
  serve('changeFollowingRides', (call) =>
    changeFollowingRides(ctx.routing.forPlanning(ctx, call), call.userId, call.input),
  );
  serve('cancelFollowingRides', ({ userId, input }) => cancelFollowingRides(ctx, userId, input));

  serve('listSeatRequests', ({ userId }) => listSeatRequests(ctx, userId));
  serve('answerSeatRequests', ({ userId, input }) => answerSeatRequests(ctx, userId, input));
  serve('listRegulars', ({ userId }) => listRegulars(ctx, userId));
  serve('addRegular', ({ userId, input }) =>
    wakeLegsAfter(ctx, input.id, addRegular(ctx, userId, input.id)),
  );
  serve('removeRegular', ({ userId, input }) => removeRegular(ctx, userId, input.id));

  serve('getSeatSwap', ({ userId, input }) => getSeatSwap(ctx, userId, input.id));
  serve('swapTaxiForSeat', (call) =>
    swapTaxiForSeat(ctx, call.userId, call.input, call.idempotencyKey),
  );
  serve('getWayBack', ({ userId, input }) => getWayBack(ctx, userId, input.id));
}
