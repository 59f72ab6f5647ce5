import type { Context } from '../context';
import { findOpenOffer } from '../service/taxi/offer-view';
import { getDuty, takeDuty } from '../service/tracking/duty';
import { getDirections } from '../service/tracking/get-directions';
import { getTracking } from '../service/tracking/get-tracking';
import { reachStop } from '../service/tracking/progress';
import { takePings } from '../service/trips/take-pings';
import type { Serve } from './serve';

export function serveTracking(ctx: Context, serve: Serve): void {
  serve('sendPings', async ({ userId, sessionId, input }) => {
    const pings = input.pings.filter((ping) => ping !== null);
    const { isDriving } = await takePings(ctx, { userId, sessionId }, pings);
    return { offer: isDriving ? null : await findOpenOffer(ctx, userId) };
  });
  serve('getDuty', (caller) => getDuty(ctx, caller));
  serve('takeDuty', (caller) => takeDuty(ctx, caller));
  serve('getTracking', ({ userId, input }) => getTracking(ctx, userId, input.tripId));
  serve('getDirections', ({ userId, input, language }) =>
    getDirections(ctx, userId, input, language),
  );
  serve('reachStop', ({ userId, input }) => reachStop(ctx, userId, input));
}
