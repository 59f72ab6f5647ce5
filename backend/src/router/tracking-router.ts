import type { Context } from '../context';
import { getDuty, takeDuty } from '../service/tracking/duty';
import { getDirections } from '../service/tracking/get-directions';
import { getTracking } from '../service/tracking/get-tracking';
import { reachStop } from '../service/trips/reach-stop';
import { sendPings } from '../service/trips/take-pings';
import type { Serve } from './serve';

export function serveTracking(ctx: Context, serve: Serve): void {
  serve('sendPings', ({ userId, sessionId, input }) =>
    sendPings(ctx, { userId, sessionId }, input),
  );
  serve('getDuty', (caller) => getDuty(ctx, caller));
  serve('takeDuty', (caller) => takeDuty(ctx, caller));
  serve('getTracking', ({ userId, input }) => getTracking(ctx, userId, input.tripId));
  serve('getDirections', (call) =>
    getDirections(ctx.routing.forLiveTrip(ctx, call), call.userId, call.input, call.language),
  );
  serve('reachStop', ({ userId, input }) => reachStop(ctx, userId, input));
}
