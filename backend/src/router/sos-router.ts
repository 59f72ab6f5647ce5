import type { Context } from '../context';
import { endSos, sendSos, sendSosPosition } from '../service/safety/sos';
import { getTripSafety } from '../service/safety/sos-view';
import type { Serve } from './serve';

export function serveSos(ctx: Context, serve: Serve): void {
  serve('getTripSafety', ({ userId, input }) => getTripSafety(ctx, userId, input.tripRef));
  serve('sendSos', ({ userId, input }) => sendSos(ctx, userId, input));
  serve('sendSosPosition', ({ userId, input }) => sendSosPosition(ctx, userId, input));
  serve('endSos', ({ userId }) => endSos(ctx, userId));
}
