import type { Context } from '../context';
import { wakeLegsAfter } from '../service/commutes/own-trips';
import { acceptOffer, declineOffer } from '../service/taxi/answer-offer';
import { answerStopRequest } from '../service/taxi/answer-stop-request';
import { arriveAtPickup } from '../service/taxi/arrive';
import { bookTaxi, changeTaxiTrip } from '../service/taxi/book-taxi';
import { cancelTaxiTrip } from '../service/taxi/cancel-trip';
import { changeStops, quoteStops } from '../service/taxi/change-stops';
import { listDemand } from '../service/taxi/demand';
import { getDriverEarnings, getEarningsWeek } from '../service/taxi/earnings';
import { endTaxiTrip } from '../service/taxi/end-trip';
import { keepRiding } from '../service/taxi/forgotten-end';
import { listNearbyCars } from '../service/taxi/nearby-cars';
import { getOfferRoutes } from '../service/taxi/offer-routes';
import { getDriverState } from '../service/taxi/presence';
import { getQuote, createQuote } from '../service/taxi/quote-trip';
import { listSavedPlaceFares } from '../service/taxi/saved-place-fares';
import { startTaxiTrip } from '../service/taxi/start-trip';
import { getTaxiTrip } from '../service/taxi/trip-view';
import { takeDutyAfter } from '../service/tracking/duty';
import type { Serve } from './serve';

export function serveTaxi(ctx: Context, serve: Serve): void {
  serve('listNearbyCars', ({ userId, input }) => listNearbyCars(ctx, userId, input));
  serve('listSavedPlaceFares', (call) =>
    listSavedPlaceFares(ctx.routing.forPlanning(ctx, call), call.userId, call.input),
  );
  serve('createQuote', (call) =>
    createQuote(ctx.routing.forPlanning(ctx, call), call.userId, call.input),
  );
  serve('getQuote', (call) =>
    getQuote(ctx.routing.forPlanning(ctx, call), call.userId, call.input.id),
  );
  serve('bookTaxi', ({ userId, input, idempotencyKey }) =>
    wakeLegsAfter(ctx, userId, bookTaxi(ctx, userId, input, idempotencyKey)),
  );
  serve('getTaxiTrip', ({ userId, input }) => getTaxiTrip(ctx, userId, input.id));
  serve('changeTaxiTrip', ({ userId, input }) =>
    wakeLegsAfter(ctx, userId, changeTaxiTrip(ctx, userId, input)),
  );
  serve('quoteStops', (call) =>
    quoteStops(ctx.routing.forLiveTrip(ctx, call), call.userId, call.input),
  );
  serve('changeStops', (call) =>
    changeStops(ctx.routing.forLiveTrip(ctx, call), call.userId, call.input),
  );
  serve('answerStopRequest', ({ userId, input }) => answerStopRequest(ctx, userId, input));
  serve('acceptOffer', (call) =>
    takeDutyAfter(ctx, call, acceptOffer(ctx, call.userId, call.input.id)),
  );
  serve('declineOffer', ({ userId, input }) => declineOffer(ctx, userId, input.id));
  serve('arriveAtPickup', ({ userId, input }) => arriveAtPickup(ctx, userId, input.id));
  serve('startTaxiTrip', (call) =>
    takeDutyAfter(ctx, call, startTaxiTrip(ctx, call.userId, call.input)),
  );
  serve('endTaxiTrip', (call) =>
    endTaxiTrip(ctx.routing.forLiveTrip(ctx, call), call.userId, call.input),
  );
  serve('keepRiding', ({ userId, input }) => keepRiding(ctx, userId, input.id));
  serve('cancelTaxiTrip', ({ userId, input }) => cancelTaxiTrip(ctx, userId, input));
  serve('getDriverState', ({ userId }) => getDriverState(ctx, userId));
  serve('getDriverEarnings', ({ userId }) => getDriverEarnings(ctx, userId));
  serve('getEarningsWeek', ({ userId, input }) => getEarningsWeek(ctx, userId, input.date));
  serve('listDemand', ({ userId, input }) => listDemand(ctx, userId, input));
  serve('getOfferRoutes', (call) =>
    getOfferRoutes(ctx.routing.forLiveTrip(ctx, call), call.userId, call.input.id),
  );
}
