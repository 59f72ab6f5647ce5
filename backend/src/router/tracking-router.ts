import type { Context } from '../context';
import { findOpenOffer } from '../service/taxi/offer-view';
import { getDirections } from '../service/tracking/get-directions';
import { getDuty, getTracking } from '../service/tracking/get-tracking';
import { reachStop } from '../service/tracking/reach-stop';
import { receivePings } from '../service/tracking/receive-pings';
import type { Serve } from './serve';

export function serveTracking(ctx: Context, serve: Serve): void {
  serve('sendPings', async ({ userId, input }) => {
    const pings = input.pings.filter((ping) => ping !== null);
    const { isDriving } = await receivePings(ctx, userId, pings);
    return { offer: isDriving ? null : await findOpenOffer(ctx, userId) };
  });
  serve('getDuty', ({ userId }) => getDuty(ctx, userId));
  serve('getTracking', ({ userId, input }) => getTracking(ctx, userId, input.tripId));
  serve('getDirections', ({ userId, input, language }) =>
    getDirections(ctx, userId, input, language),
  );
  serve('reachStop', ({ userId, input }) => reachStop(ctx, userId, input));
}
