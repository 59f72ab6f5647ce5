import type { Context } from '../context';
import { arriveAtPickup } from '../service/taxi/arrive';
import { bookTrip, changeTrip } from '../service/taxi/book-taxi';
import { cancelTrip } from '../service/taxi/cancel-trip';
import { getEarnings } from '../service/taxi/earnings';
import { endTrip } from '../service/taxi/end-trip';
import { keepRiding } from '../service/taxi/forgotten-end';
import { getDriverState } from '../service/taxi/presence';
import { getQuote, quoteTrip } from '../service/taxi/quote-trip';
import { startTrip } from '../service/taxi/start-trip';
import { getTrip } from '../service/taxi/trip-view';
import { takeDutyAfter } from '../service/tracking/duty';
import type { Serve } from './serve';

export function serveTaxi(ctx: Context, serve: Serve): void {
  serve('createQuote', ({ userId, input }) => quoteTrip(ctx, userId, input));
  serve('getQuote', ({ userId, input }) => getQuote(ctx, userId, input.id));
  serve('bookTaxi', ({ userId, input, idempotencyKey }) =>
    bookTrip(ctx, userId, input, idempotencyKey),
  );
  serve('getTaxiTrip', ({ userId, input }) => getTrip(ctx, userId, input.id));
  serve('changeTaxiTrip', ({ userId, input }) => changeTrip(ctx, userId, input));
  serve('arriveAtPickup', ({ userId, input }) => arriveAtPickup(ctx, userId, input.id));
  serve('startTaxiTrip', (call) =>
    takeDutyAfter(ctx, call, startTrip(ctx, call.userId, call.input)),
  );
  serve('endTaxiTrip', ({ userId, input }) => endTrip(ctx, userId, input));
  serve('keepRiding', ({ userId, input }) => keepRiding(ctx, userId, input.id));
  serve('cancelTaxiTrip', ({ userId, input }) => cancelTrip(ctx, userId, input));
  serve('getDriverState', ({ userId }) => getDriverState(ctx, userId));
  serve('getDriverEarnings', ({ userId }) => getEarnings(ctx, userId));
}
